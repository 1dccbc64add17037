/** Regenerates assets/sounds. See docs/voice.md. */
import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LANGUAGES } from '@/lib/i18n/languages';

import { buildTones } from './build-tones';
import { buildVoiceClips } from './build-voice-clips';
import { writeIndexes } from './write-indexes';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/sounds');

/** Builds in a staging directory, so that a failed run leaves `OUTPUT_DIRECTORY` unchanged. */
async function buildSounds(): Promise<void> {
  const stagingDirectory = mkdtempSync(path.join(tmpdir(), 'kavio-sounds-'));
  try {
    const tones = buildTones(stagingDirectory);
    const voices = LANGUAGES.map((language) => {
      console.log(`Building voice clips for "${language}"`);
      return { language, clips: buildVoiceClips(language, stagingDirectory) };
    });
    await writeIndexes({ tones, voices }, stagingDirectory);

    rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    cpSync(stagingDirectory, OUTPUT_DIRECTORY, { recursive: true });
  } finally {
    rmSync(stagingDirectory, { recursive: true });
  }
}

buildSounds().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
