import type { Page } from '@playwright/test';

import { openExportedApp } from './browser/exported-app';
import { press, pressInDevPanel } from './browser/page-actions';

const OUTPUT_PATH = 'docs/screenshots.png';
const SETTLE_DELAY_MS = 800;

async function captureScreens(page: Page): Promise<Buffer[]> {
  const screenshots: Buffer[] = [];

  async function captureScreen(delayMs = SETTLE_DELAY_MS): Promise<void> {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(delayMs);
    screenshots.push(
      await page.screenshot({ style: '[aria-label="Developer panel"] { opacity: 0 }' }),
    );
  }

  await press(page, 'I understand');
  await pressInDevPanel(page, 'Load demo data');
  for (const tab of ['Today', 'Library', 'Plan']) {
    await press(page, tab, 'tab');
    await captureScreen();
  }
  await press(page, 'Logbook', 'tab');
  await press(page, 'Progress');
  await captureScreen();

  await page.emulateMedia({ colorScheme: 'dark' });
  await press(page, 'Back');
  await press(page, 'Programs', 'tab');
  for (const name of [/^First stretches/, 'Next', 'Start']) await press(page, name);
  await captureScreen(13_000);
  return screenshots;
}

/** Writes the README's strip of screenshots, taken from the exported app with demo data. */
async function writeScreenshotStrip(): Promise<void> {
  const page = await openExportedApp({});
  const images = (await captureScreens(page)).map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );

  const stripPage = await page.context().newPage();
  await stripPage.setContent(`
    <style>
      main { display: flex; gap: 16px; width: max-content; padding: 16px; background: #E2E8F0 }
      img { border-radius: 20px }
    </style>
    <main>${images.join('')}</main>`);
  await stripPage.locator('main').screenshot({ path: OUTPUT_PATH });
  await page.context().close();
}

void writeScreenshotStrip();
