import {pressButton, test as appTest} from './app';

/** Chromium's synthetic microphone beeps. Pass `WITH_MICROPHONE` to `openApp` to allow it. */
export const test = appTest.extend({
  launchOptions: [
    ({launchOptions}, provideFixture) =>
      provideFixture({...launchOptions, args: ['--use-fake-device-for-media-stream']}),
    {scope: 'worker'},
  ],
});

export const WITH_MICROPHONE = {permissions: ['microphone']};

/** Records from the Feed until the timer shows `elapsedText`, such as "0:20". */
export async function recordUntil(page, elapsedText: string) {
  await pressButton(page, 'Record a voice note');
  await page.waitForFunction(
    text => document.querySelector('[role=timer]')?.textContent >= text,
    elapsedText,
    {timeout: 60_000},
  );
}
