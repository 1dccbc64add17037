/** FFmpeg operations. Every `samples` buffer holds mono 32-bit float PCM at `SAMPLE_RATE_HZ`. */
import { runCommand } from './run-command';

export const SAMPLE_RATE_HZ = 22050;

const PCM_FORMAT = ['-f', 'f32le', '-ac', '1', '-ar', `${SAMPLE_RATE_HZ}`];
const PCM_INPUT = [...PCM_FORMAT, '-i', 'pipe:0'];
const PCM_OUTPUT = [...PCM_FORMAT, 'pipe:1'];
const MP3_ENCODING = ['-codec:a', 'libmp3lame', '-abr', '1', '-b:a', '28k', '-id3v2_version', '0'];

export function decodeFile(inputPath: string): Buffer {
  return runCommand('ffmpeg', ['-i', inputPath, ...PCM_OUTPUT]).stdout;
}

/** Renders a filter graph that starts with an audio source. */
export function generateSamples(filters: string[]): Buffer {
  return runCommand('ffmpeg', ['-f', 'lavfi', '-i', filters.join(','), ...PCM_OUTPUT]).stdout;
}

export function applyFilters(samples: Buffer, filters: string[]): Buffer {
  const args = [...PCM_INPUT, '-af', filters.join(','), ...PCM_OUTPUT];
  return runCommand('ffmpeg', args, samples).stdout;
}

export function getDurationMs(samples: Buffer): number {
  const sampleCount = samples.length / Float32Array.BYTES_PER_ELEMENT;
  return Math.round((sampleCount / SAMPLE_RATE_HZ) * 1000);
}

/** Loops `samples` while measuring, because EBU R 128 ignores input shorter than 400 ms. */
export function measureLoudnessLufs(samples: Buffer): number {
  const filters = `aloop=loop=7:size=${10 * SAMPLE_RATE_HZ},ebur128=framelog=verbose`;
  const args = [...PCM_INPUT, '-af', filters, '-f', 'null', '-'];
  const { stderr } = runCommand('ffmpeg', args, samples);
  const match = /Integrated loudness:\s+I:\s+(-?[\d.]+) LUFS/.exec(stderr);
  if (!match) throw new Error(`FFmpeg reported no integrated loudness:\n${stderr}`);
  return Number(match[1]);
}

export function writeMp3(samples: Buffer, outputPath: string): void {
  runCommand('ffmpeg', [...PCM_INPUT, ...MP3_ENCODING, '-bitexact', outputPath], samples);
}

export function writeWav(samples: Buffer, outputPath: string): void {
  runCommand('ffmpeg', [...PCM_INPUT, '-codec:a', 'pcm_s16le', '-bitexact', outputPath], samples);
}
