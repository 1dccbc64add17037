import type { Language } from '@/lib/i18n/languages';

import type { Utterance } from './utterances';

export interface ClipEntry {
  id: string;
  /** Path relative to assets/sounds. */
  file: string;
  durationMs: number;
}

export type VoiceClipEntry = ClipEntry & Utterance;

/** The contents of assets/sounds/manifest.json. Tests read it; the app does not. */
export interface Manifest {
  tones: ClipEntry[];
  voices: { language: Language; clips: VoiceClipEntry[] }[];
}
