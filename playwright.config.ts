import {existsSync} from 'node:fs';
import path from 'node:path';
import {defineConfig, devices} from '@playwright/test';
import {MIDDAY_TIME_ZONE} from './test/e2e/support/timeZone';

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export default defineConfig({
  globalSetup: './test/e2e/support/servePreview.ts',
  projects: [
    {name: 'e2e', testDir: 'test/e2e', use: {timezoneId: MIDDAY_TIME_ZONE}},
    {name: 'screenshots', testDir: 'test/screenshots'},
  ],
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    // A phone's User-Agent, because the server classifies HeadlessChrome as a bot.
    ...devices['Pixel 7'],
    viewport: {width: 390, height: 844},
    deviceScaleFactor: 1,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
});
