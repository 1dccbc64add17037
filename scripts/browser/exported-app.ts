import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import sirv from 'sirv';

import { BROWSER_CONTEXT_OPTIONS, getLaunchOptions } from './chromium';

/**
 * Serves dev/dist on the loopback interface and opens it in a new, empty Chromium profile.
 * Closing the page's context also stops the server.
 */
export async function openExportedApp(contextOptions: BrowserContextOptions): Promise<Page> {
  const server = createServer(sirv('dev/dist', { maxAge: 3600, immutable: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // A profile on disk, unlike an incognito one, makes SQLite write to a real file.
  const context = await chromium.launchPersistentContext('', {
    ...getLaunchOptions(),
    ...BROWSER_CONTEXT_OPTIONS,
    ...contextOptions,
  });
  context.on('close', () => server.close());

  const [page] = context.pages();
  await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  return page;
}
