import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import type { Language } from '@/lib/i18n/languages';

import { decodeFile, getDurationMs, writeMp3 } from './ffmpeg';
import type { VoiceClipEntry } from './manifest';
import { limitDuration, normalizeLoudness, trimSpeech } from './speech-filters';
import { synthesizeSpeech } from './synthesize-speech';
import { readUtterances, type Utterance } from './utterances';

/** A number must end within the shortest hold, which is 1 s. */
const MAX_NUMBER_DURATION_MS = 950;

function isNumberId(id: string): boolean {
  return /^\d+$/.test(id);
}

/** Returns `id` in snake case, because Android resource names keep only `a-z0-9_`. */
function getBaseName(id: string): string {
  if (isNumberId(id)) return id.padStart(2, '0');
  return id.replaceAll('-', '_').replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function buildVoiceClip(
  utterance: Utterance,
  language: Language,
  outputDirectory: string,
): VoiceClipEntry {
  const wavPath = path.join(outputDirectory, 'speech.wav');
  synthesizeSpeech(utterance.respelling ?? utterance.text, language, wavPath);
  let samples = trimSpeech(decodeFile(wavPath));
  rmSync(wavPath);

  if (isNumberId(utterance.id)) samples = limitDuration(samples, MAX_NUMBER_DURATION_MS);
  samples = normalizeLoudness(samples);

  const file = `${language}/${getBaseName(utterance.id)}.mp3`;
  writeMp3(samples, path.join(outputDirectory, file));
  return { ...utterance, file, durationMs: getDurationMs(samples) };
}

export function buildVoiceClips(language: Language, outputDirectory: string): VoiceClipEntry[] {
  mkdirSync(path.join(outputDirectory, language));
  return readUtterances(language).map((utterance) =>
    buildVoiceClip(utterance, language, outputDirectory),
  );
}
