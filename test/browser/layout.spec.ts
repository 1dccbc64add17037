import { expect } from '@playwright/test';

import { chooseFile, getControl, press, pressInDevPanel } from '@/scripts/browser/page-actions';
import { buildBackup, buildHorse, buildPlanDay, buildPlanItem } from '@/test/support/records';

import { test } from './fixtures';
import { applyFontScale, findClippedTexts, findSmallTargets } from './layout-checks';
import { readTexts, visitAllScreens } from './visit-all-screens';

const NARROW_VIEWPORT = { width: 320, height: 640 };

/** Opens the runner with the longest hold, the most reps and the vet banner. */
async function openLargestStep(page, texts) {
  const today = await page.evaluate(() => new Date().toLocaleDateString('sv'));
  const backup = buildBackup({
    horses: [buildHorse({ healthFlag: true })],
    planDays: [
      buildPlanDay(today, {
        items: [buildPlanItem('chin-to-girth', 50, 120), buildPlanItem('rein-back', 4, 0)],
      }),
    ],
  });
  await press(page, texts.disclaimer.accept);
  await pressInDevPanel(page, 'owned', 'radio');
  await press(page, texts.restore.title);
  await chooseFile(page, texts.restore.chooseFile, Buffer.from(JSON.stringify(backup)));
  await press(page, texts.restore.action);
  await press(page, texts.today.start);
  await page.getByRole('timer').waitFor();
}

async function expectRunnerInViewport(page, { runner }) {
  await expect(page.getByText('120', { exact: true })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('0/50')).toBeInViewport({ ratio: 1 });
  for (const name of [runner.start, runner.reset, runner.next, runner.skip]) {
    await expect(getControl(page, name)).toBeInViewport({ ratio: 1 });
  }
}

for (const language of ['de', 'fi']) {
  test.describe(`in ${language} at 320 wide`, () => {
    test.use({ locale: language, viewport: NARROW_VIEWPORT });

    test('no screen clips a text, splits a word or has a target under 48', async ({ page }) => {
      await visitAllScreens(page, language, async (screenName) => {
        expect
          .soft(await page.evaluate(findClippedTexts, { reportsSplitWords: true }), screenName)
          .toEqual([]);
        expect.soft(await page.evaluate(findSmallTargets), screenName).toEqual([]);
      });
    });

    test('no screen clips a text at 200%', async ({ page }) => {
      await visitAllScreens(page, language, async (screenName) => {
        await page.evaluate(applyFontScale, 2);
        expect
          .soft(await page.evaluate(findClippedTexts, { reportsSplitWords: false }), screenName)
          .toEqual([]);
      });
    });

    test('the timer and its controls stay in sight at 200%', async ({ page }) => {
      await openLargestStep(page, readTexts(language));

      await page.evaluate(applyFontScale, 2);

      await expectRunnerInViewport(page, readTexts(language));
    });
  });
}

test('the drawing, the timer and its controls are in sight at 360 × 640', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });

  await openLargestStep(page, readTexts('en'));

  await expect(page.getByRole('img', { name: 'Chin to girth' })).toBeInViewport({ ratio: 1 });
  await expectRunnerInViewport(page, readTexts('en'));
});
