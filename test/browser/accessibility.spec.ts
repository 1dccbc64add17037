import { expect } from '@playwright/test';
import { source as axeSource } from 'axe-core';

import { press } from '@/scripts/browser/page-actions';

import { completeOnboarding, test } from './fixtures';
import { visitAllScreens } from './visit-all-screens';

async function listViolations(page) {
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no violation on any screen in ${colorScheme} mode`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(axeSource);

    await visitAllScreens(page, 'en', async (screenName) => {
      expect.soft(await listViolations(page), screenName).toEqual([]);
    });
  });
}

test('the ring moves once per second with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await completeOnboarding(page);
  await press(page, 'Start session');
  await page.locator('circle[stroke-dashoffset]').evaluate((arc) => {
    window.arcOffsets = new Set();
    const observer = new MutationObserver(() =>
      window.arcOffsets.add(arc.getAttribute('stroke-dashoffset')),
    );
    observer.observe(arc, { attributes: true });
  });

  await press(page, 'Start');
  await page.getByText('1/3').waitFor();

  // A hold of 10 seconds has at most 11 positions.
  const positionCount = await page.evaluate(() => window.arcOffsets.size);
  expect(positionCount).toBeGreaterThan(1);
  expect(positionCount).toBeLessThanOrEqual(11);
});
