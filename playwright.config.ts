import { defineConfig } from '@playwright/test';

import { BROWSER_CONTEXT_OPTIONS, getLaunchOptions } from './scripts/browser/chromium';

const PORT = 4173;

export default defineConfig({
  testDir: 'test/browser',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    ...BROWSER_CONTEXT_OPTIONS,
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
  },
  webServer: { command: `sirv dev/dist --host 127.0.0.1 --port ${PORT} --quiet`, port: PORT },
});
