import type { Language } from '@/lib/i18n/languages';

import { runCommand } from './run-command';

interface Voice {
  engine: 'espeak-ng' | 'festival';
  name: string;
}

/** docs/voice.md lists the licence and credit of each voice. */
const VOICES: Record<Language, Voice> = {
  sv: { engine: 'espeak-ng', name: 'sv' },
  da: { engine: 'espeak-ng', name: 'da' },
  en: { engine: 'festival', name: 'cmu_us_slt_arctic_hts' },
  fi: { engine: 'festival', name: 'suo_fi_lj_diphone' },
  nl: { engine: 'espeak-ng', name: 'nl' },
  nb: { engine: 'espeak-ng', name: 'nb' },
  de: { engine: 'espeak-ng', name: 'de' },
};

const ESPEAK_WORDS_PER_MINUTE = 155;

/** Writes `text`, spoken in `language`, to the WAV file at `outputPath`. */
export function synthesizeSpeech(text: string, language: Language, outputPath: string): void {
  const { engine, name } = VOICES[language];
  if (engine === 'espeak-ng') {
    runCommand('espeak-ng', [
      '-v',
      name,
      '-s',
      `${ESPEAK_WORDS_PER_MINUTE}`,
      '-w',
      outputPath,
      text,
    ]);
    return;
  }
  // Festival reads ISO-8859-1, and exits with status 0 after a Scheme error such as a missing voice.
  const args = ['-eval', `(voice_${name})`, '-o', outputPath];
  const { stderr } = runCommand('text2wave', args, Buffer.from(text, 'latin1'));
  if (stderr.includes('SIOD ERROR')) {
    throw new Error(`Festival voice "${name}" failed on "${text}":\n${stderr}`);
  }
}
