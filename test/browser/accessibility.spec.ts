import { expect } from '@playwright/test';
import { source as axeSource } from 'axe-core';

import { test } from './fixtures';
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
