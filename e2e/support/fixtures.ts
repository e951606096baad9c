import { test as baseTest, expect } from '@playwright/test';
import { startBackendProcess } from '../../backend/test/support/backendProcess.ts';
import { PREVIEW_EXPORT_DIRECTORY } from './exportPreview.ts';

// Chromium itself logs every 4xx response and every request that fails offline.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection/;

async function createStorageState(origin, user, storedValues) {
  const session = user && { sessionToken: user.token, currentUser: (await user.get('/me')).text };
  const localStorage = Object.entries({ ...session, ...storedValues }).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const test = baseTest.extend({
  /** Options of `startBackendProcess`. Files with equal options share a backend within a worker. */
  backendOptions: [{ hasMapData: true }, { scope: 'worker', option: true }],

  backend: [
    async ({ backendOptions }, use) => {
      const backend = await startBackendProcess({ ...backendOptions, previewDirectory: PREVIEW_EXPORT_DIRECTORY });
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  /**
   * `openApp({ user })` opens the preview in its own browser context, signed in as `user` if given. `preparePage` runs
   * before the app loads, and `storedValues` is added to localStorage. A console error fails the test.
   */
  openApp: async ({ browser, backend }, use) => {
    const contexts = [];
    const errorMessages = [];

    await use(async ({ user, path = '/', storedValues, preparePage, ...contextOptions } = {}) => {
      const storageState = await createStorageState(backend.baseUrl, user, storedValues);
      const context = await browser.newContext({ baseURL: backend.baseUrl, storageState, ...contextOptions });
      contexts.push(context);

      const page = await context.newPage();
      page.on('pageerror', (error) => errorMessages.push(error.stack));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) errorMessages.push(message.text());
      });
      await preparePage?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    await backend.setClockOffset(0);
    expect(errorMessages).toEqual([]);
  },
});

export { expect };
