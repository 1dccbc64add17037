import { screen } from '@testing-library/react-native';

import { LANGUAGES, selectLanguage } from '@/lib/i18n/languages';
import { TRANSLATION_LOADERS } from '@/lib/i18n/translations';
import { killAndRelaunch, startApp, startFreshInstall } from '@/test/support/device';
import { buildLog } from '@/test/support/records';
import {
  advanceSeconds,
  enterText,
  openTab,
  press,
  pressInOrder,
  selectOption,
} from '@/test/support/user-actions';

const SWEDISH = TRANSLATION_LOADERS.sv();
const SWEDISH_LOCALES = [{ languageCode: 'sv' }];

it.each([
  [['fr', 'de', 'en'], 'de'],
  [['no'], 'nb'],
  [['nn', 'sv'], 'nb'],
  [['ja', null], 'en'],
])('selects for device languages %p the language %s', (deviceLanguages, expectedLanguage) => {
  expect(selectLanguage(deviceLanguages)).toBe(expectedLanguage);
});

it.each(LANGUAGES)('runs from first launch to the logbook in %s', async (language) => {
  const texts = TRANSLATION_LOADERS[language]();
  const device = await startFreshInstall({ locales: [{ languageCode: language }] });

  await press(texts.disclaimer.accept);
  await enterText(texts.horse.name, 'Birk');
  await pressInOrder(texts.common.save, texts.today.start, texts.runner.start);
  await advanceSeconds(61);
  await pressInOrder(texts.runner.leave, texts.runner.logNow);
  await selectOption(texts.moods[4]);
  await press(texts.common.save);

  expect(
    screen.getByText(`${texts.exercises['walk-warm-up'].title} ×1`, { exact: false }),
  ).toBeVisible();
  expect(device.audio.playbacks.at(-1).source).toBe(`${language}/01.mp3`);
});

it('changes the language at once', async () => {
  await startApp();
  await press('Settings');

  await selectOption('Svenska');
  await press(SWEDISH.common.back);

  expect(screen.getByText('tisdag 12 januari')).toBeVisible();
  expect(screen.getByText(SWEDISH.today.start)).toBeVisible();
});

it("prefers the chosen language to the device's after a restart", async () => {
  const device = await startApp();
  await press('Settings');
  await selectOption('Svenska');

  await killAndRelaunch(device);

  expect(screen.getByText(SWEDISH.today.start)).toBeVisible();
});

it('finds a Swedish title typed without its accents', async () => {
  await startApp({ locales: SWEDISH_LOCALES });
  await openTab(SWEDISH.tabs.library);

  await enterText(SWEDISH.library.search, 'sanka huvudet');

  expect(screen.getByText('Sänka huvudet')).toBeVisible();
});

it('writes the average mood with a decimal comma in Swedish', async () => {
  await startApp({
    locales: SWEDISH_LOCALES,
    isPurchased: true,
    logs: [buildLog('2027-01-11T18:00')],
  });

  await openTab(SWEDISH.tabs.logbook);
  await press(SWEDISH.progress.title);

  expect(screen.getByText('3,0')).toBeVisible();
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;

  beforeEach(() => {
    delete Intl.PluralRules;
  });

  afterEach(() => {
    Intl.PluralRules = PluralRules;
  });

  it.each([
    [1, /1 logbook entry,/],
    [2, /2 logbook entries,/],
  ])('inflects a count of %i', async (logCount, expectedText) => {
    await startApp({
      logs: [buildLog('2027-01-10T18:00'), buildLog('2027-01-11T18:00')].slice(0, logCount),
    });

    await pressInOrder('Profile: Birk', 'Delete horse');

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
