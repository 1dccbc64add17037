import type { ExerciseId } from '@/content/types';

export interface SoundClip {
  /** The asset id that `require()` returns for a bundled audio file. */
  source: number;
  durationMs: number;
}

export type ToneId = 'holdStart' | 'holdEnd';

/** A rep number from 1 to 50, an exercise whose title is spoken, or a cue. */
export type VoiceClipId = number | ExerciseId | 'getReady' | 'otherSide' | 'done';
