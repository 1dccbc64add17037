import path from 'node:path';

import type { ToneId } from '@/lib/sound/clips';

import { generateSamples, getDurationMs, SAMPLE_RATE_HZ, writeWav } from './ffmpeg';
import type { ClipEntry } from './manifest';

interface Note {
  frequencyHz: number;
  durationMs: number;
}

const FADE_IN_MS = 5;
const FADE_OUT_MS = 30;

/**
 * The tones differ in both pitch and rhythm. They lie above wind noise, in the range where phone
 * speakers are loudest. WAV has no decoder delay, so a tone starts on time.
 */
const TONES: Record<ToneId, { file: string; notes: Note[] }> = {
  holdStart: {
    file: 'hold_start.wav',
    notes: [
      { frequencyHz: 880, durationMs: 90 },
      { frequencyHz: 1175, durationMs: 90 },
    ],
  },
  holdEnd: { file: 'hold_end.wav', notes: [{ frequencyHz: 1976, durationMs: 220 }] },
};

/** Generates a sine wave with its second harmonic. The fades prevent clicks. */
function generateNote({ frequencyHz, durationMs }: Note): Buffer {
  const waveform = `0.6*sin(2*PI*${frequencyHz}*t)+0.2*sin(2*PI*${2 * frequencyHz}*t)`;
  return generateSamples([
    `aevalsrc=${waveform}:sample_rate=${SAMPLE_RATE_HZ}:duration=${durationMs}ms`,
    `afade=type=in:duration=${FADE_IN_MS}ms`,
    `afade=type=out:start_time=${durationMs - FADE_OUT_MS}ms:duration=${FADE_OUT_MS}ms`,
  ]);
}

export function buildTones(outputDirectory: string): ClipEntry[] {
  return Object.entries(TONES).map(([id, { file, notes }]) => {
    const samples = Buffer.concat(notes.map(generateNote));
    writeWav(samples, path.join(outputDirectory, file));
    return { id, file, durationMs: getDurationMs(samples) };
  });
}
