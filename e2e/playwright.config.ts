import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = [
  process.env.CHROMIUM_PATH,
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const executablePath = CHROMIUM_COMMANDS.map((command) => command && which.sync(command, { nothrow: true })).find(
  Boolean,
);
if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');

export default defineConfig({
  globalSetup: './support/exportPreview.ts',
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: true,
  workers: Math.min(3, availableParallelism()),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Stockholm',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: ['--disable-quic'] },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'screenshots', testDir: 'screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
