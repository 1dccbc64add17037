import { test as baseTest, expect } from '@playwright/test';

import { press } from '@/scripts/browser/page-actions';

/** Every browser test also fails on a console error or a request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const errors = [];
    const foreignUrls = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.context().on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) foreignUrls.push(url.href);
    });
    await page.goto('/');

    await runTest(page);

    expect(errors).toEqual([]);
    expect(foreignUrls).toEqual([]);
  },
});

export async function completeOnboarding(page) {
  await press(page, 'I understand');
  await page.getByLabel('Name').fill('Birk');
  await press(page, 'Topline', 'checkbox');
  await press(page, 'Save');
}

export async function saveLogEntry(page) {
  await press(page, /^Mood 4/, 'radio');
  await press(page, 'Save');
}

export async function openTodayInPlan(page) {
  const today = await page.evaluate(() =>
    new Date().toLocaleDateString('en-GB', { weekday: 'short' }),
  );
  await press(page, new RegExp(`^${today}`));
}
