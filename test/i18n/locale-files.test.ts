import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { EXERCISES } from '@/content/exercises';
import { WINTER_PROGRAM } from '@/content/winter-program';
import { LANGUAGES } from '@/lib/i18n/languages';
import { TRANSLATION_LOADERS } from '@/lib/i18n/translations';

import SAME_AS_ENGLISH from './same-as-english.json';

const SOURCE_DIRECTORIES = ['app', 'components', 'content', 'db', 'hooks', 'lib'];

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

const loadTexts = (language) => Object.fromEntries(flattenTexts(TRANSLATION_LOADERS[language]()));
const listPlaceholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort().join();

const ENGLISH_TEXTS = loadTexts('en');
const KEYS = Object.keys(ENGLISH_TEXTS);

function readSourceCode() {
  return SOURCE_DIRECTORIES.map((directory) => join(__dirname, '../..', directory))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((name) => join(directory, name)),
    )
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}

it('has no unused key', () => {
  const source =
    readSourceCode() + JSON.stringify([EXERCISES, WINTER_PROGRAM]).replaceAll('"', "'");

  // A key is used if it is written out, or if a template has its prefix and the code its last part.
  const unusedKeys = KEYS.filter((key) => {
    const [, prefix, lastPart] = key.replace(/_(one|other)$/, '').match(/^(.*\.)(.*)$/);
    const isTemplated =
      source.includes(`\`${prefix}\${`) &&
      (source.includes(`'${lastPart}'`) || /^\d$/.test(lastPart));
    return (
      !source.includes(`'${prefix}${lastPart}'`) &&
      !source.includes(`"${prefix}${lastPart}"`) &&
      !isTemplated
    );
  });

  expect(unusedKeys).toEqual([]);
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const texts = loadTexts(language);

  it('has exactly the English keys', () => {
    expect(Object.keys(texts).sort()).toEqual([...KEYS].sort());
  });

  it('has the English placeholders in each text', () => {
    expect(
      KEYS.filter((key) => listPlaceholders(texts[key]) !== listPlaceholders(ENGLISH_TEXTS[key])),
    ).toEqual([]);
  });

  it('has no empty text', () => {
    expect(KEYS.filter((key) => texts[key].trim() === '')).toEqual([]);
  });

  it('has no untranslated text', () => {
    const identicalTexts = KEYS.map((key) => ENGLISH_TEXTS[key]).filter(
      (text, index) => text === texts[KEYS[index]],
    );
    expect([...new Set(identicalTexts)].sort()).toEqual(SAME_AS_ENGLISH[language]);
  });
});
