import type { ToneId, VoiceClipId } from './clips';

/** Feedback for one runner event: the tone sounds first, then each clip of `speech` in order. */
export interface Cue {
  tone?: ToneId;
  speech: VoiceClipId[];
  vibrate?: boolean;
}
