import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { sync as findExecutable } from 'which';

export const BROWSER_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Stockholm',
} satisfies BrowserContextOptions;

export function getLaunchOptions(): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH ?? findExecutable('chromium') };
}
