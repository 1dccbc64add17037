import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import manifest from '@/assets/sounds/manifest.json';
import { TONES } from '@/assets/sounds/tones';
import { getVoiceClips } from '@/assets/sounds/voice-clips';
import { EXERCISES } from '@/content/exercises';
import { LANGUAGES } from '@/lib/i18n/languages';
import { readUtterances } from '@/scripts/sounds/utterances';

const SOUNDS_DIRECTORY = path.join(__dirname, '../../assets/sounds');
const SIZE_BUDGET_BYTES = 2_400_000;
const REP_NUMBERS = Array.from({ length: 50 }, (_, index) => index + 1);

function listAudioFiles() {
  return readdirSync(SOUNDS_DIRECTORY, { recursive: true })
    .filter((file) => /\.(mp3|wav)$/.test(file))
    .map((file) => file.replaceAll(path.sep, '/'));
}

function getAndroidResourceName(file) {
  return file
    .replace(/\.\w+$/, '')
    .toLowerCase()
    .replaceAll('/', '_')
    .replace(/[^a-z0-9_]/g, '');
}

describe.each(LANGUAGES)('voice clips in %s', (language) => {
  it('cover the numbers 1 to 50, every exercise and the cues', () => {
    const expectedIds = [
      ...REP_NUMBERS.map(String),
      ...EXERCISES.map((exercise) => exercise.id),
      'getReady',
      'otherSide',
      'done',
    ];

    expect(Object.keys(getVoiceClips(language)).sort()).toEqual(expectedIds.sort());
  });

  it('match the current texts (on failure, run `npm run generate:sounds`)', () => {
    const { clips } = manifest.voices.find((voice) => voice.language === language);
    const recordedUtterances = clips.map(({ id, text, respelling }) => ({ id, text, respelling }));

    expect(recordedUtterances).toEqual(readUtterances(language));
  });

  it('use every respelling in voice.json', () => {
    const { respellings = {} } = jest.requireActual(`@/locales/${language}/voice.json`);
    const texts = readUtterances(language).map((utterance) => utterance.text);

    expect(Object.keys(respellings).filter((text) => !texts.includes(text))).toEqual([]);
  });

  it('speak each number in under 1 s', () => {
    const clips = getVoiceClips(language);

    expect(REP_NUMBERS.filter((number) => clips[number].durationMs >= 1000)).toEqual([]);
  });
});

describe('tones', () => {
  it.each(['holdStart', 'holdEnd'])('%s lasts at most 250 ms', (toneId) => {
    expect(TONES[toneId].durationMs).toBeLessThanOrEqual(250);
  });
});

describe('audio files', () => {
  it('are exactly those in the manifest', () => {
    const clips = [...manifest.tones, ...manifest.voices.flatMap((voice) => voice.clips)];

    expect(listAudioFiles().sort()).toEqual(clips.map((clip) => clip.file).sort());
  });

  it('have unique Android resource names', () => {
    const resourceNames = listAudioFiles().map(getAndroidResourceName);

    expect(resourceNames).toEqual([...new Set(resourceNames)]);
  });

  it('fit the size budget', () => {
    const sizes = listAudioFiles().map((file) => statSync(path.join(SOUNDS_DIRECTORY, file)).size);
    const totalBytes = sizes.reduce((sum, size) => sum + size, 0);

    expect(totalBytes).toBeLessThanOrEqual(SIZE_BUDGET_BYTES);
  });
});
