import { applyFilters, getDurationMs, measureLoudnessLufs } from './ffmpeg';

const TARGET_LOUDNESS_LUFS = -16;
/** Linear amplitude. The headroom absorbs the overshoot of MP3 encoding. */
const PEAK_LIMIT = 0.75;
const TRIM_START_FILTER = 'silenceremove=start_periods=1:start_threshold=-50dB:start_silence=0.02';

/** Removes leading and trailing silence, and frequencies too low for a phone speaker. */
export function trimSpeech(samples: Buffer): Buffer {
  return applyFilters(samples, [
    'highpass=f=100',
    TRIM_START_FILTER,
    'areverse',
    TRIM_START_FILTER,
    'areverse',
  ]);
}

/** Speeds up speech longer than `maxDurationMs` to about that length, at the same pitch. */
export function limitDuration(samples: Buffer, maxDurationMs: number): Buffer {
  const tempo = getDurationMs(samples) / maxDurationMs;
  return tempo > 1 ? applyFilters(samples, [`atempo=${tempo}`]) : samples;
}

function applyTargetGain(samples: Buffer): Buffer {
  const gainDb = TARGET_LOUDNESS_LUFS - measureLoudnessLufs(samples);
  return applyFilters(samples, [
    `volume=${gainDb}dB`,
    `alimiter=limit=${PEAK_LIMIT}:level=false:latency=true`,
  ]);
}

/** Takes two passes: the second restores the loudness that the limiter removes in the first. */
export function normalizeLoudness(samples: Buffer): Buffer {
  return applyTargetGain(applyTargetGain(samples));
}
