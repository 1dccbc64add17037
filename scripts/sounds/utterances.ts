import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Language } from '@/lib/i18n/languages';

const LOCALES_DIRECTORY = path.join(__dirname, '../../locales');

interface VoiceFile {
  cues: Record<string, string>;
  numbers: Record<string, string>;
  /** Maps a text that the synthesiser misreads to the input that it gets instead. */
  respellings?: Record<string, string>;
}

interface ContentFile {
  exercises: Record<string, { title: string }>;
}

export interface Utterance {
  id: string;
  text: string;
  respelling?: string;
}

function readLocaleFile<Contents>(language: Language, fileName: string): Contents {
  return JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, language, fileName), 'utf8'));
}

/** Returns every text that the app speaks in `language`, with its clip id. */
export function readUtterances(language: Language): Utterance[] {
  const { cues, numbers, respellings } = readLocaleFile<VoiceFile>(language, 'voice.json');
  const { exercises } = readLocaleFile<ContentFile>(language, 'content.json');
  const titles = Object.entries(exercises).map(([id, { title }]) => [id, title] as const);

  return [...Object.entries(numbers), ...titles, ...Object.entries(cues)].map(([id, text]) => ({
    id,
    text,
    respelling: respellings?.[text],
  }));
}
