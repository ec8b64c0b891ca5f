import {defineConfig, devices} from '@playwright/test';
import {findChromium} from './scripts/findChromium';
import {MIDDAY_TIME_ZONE} from './test/e2e/support/timeZone';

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
