import {expect, type Locator, type Page} from '@playwright/test';
import {getVisibleText} from '../../e2e/support/app';
import {findBrokenWords, findControlFaults, listConsoleWarnings} from './checks';
import {setColorScheme, setTextScale, waitForPaint} from './emulation';

const SMALL_PHONE = {width: 320, height: 568, insets: {top: 20, bottom: 0}};
const DEFAULT_PHONE = {width: 390, height: 844, insets: {top: 47, bottom: 34}};
/** Taller than a phone, so that the picture shows most of what the enlarged text pushes down. */
const LARGE_TEXT_PHONE = {width: 375, height: 1300, insets: {top: 20, bottom: 0}};

/**
 * Saves `screenshots/<name>.<theme>.<width>.png` for both themes and both phone sizes, and
 * `<name>.large-text.png` at 200% text size. Fails the test if the page has logged a warning, has
 * a control that is unnamed or too small, or breaks a word. Ends on the default size and theme.
 * Every picture is scrolled to `scrollTarget`.
 */
export async function captureScreen(page: Page, name: string, scrollTarget?: Locator) {
  const session = await page.context().newCDPSession(page);

  async function setPhone({width, height, insets}) {
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.setViewportSize({width, height});
  }
  async function saveScreenshot(variant: string) {
    await waitForPaint(page);
    await scrollTarget?.evaluate(element => element.scrollIntoView({block: 'center'}));
    await page.screenshot({path: `screenshots/${name}.${variant}.png`, animations: 'disabled'});
    expect.soft(await findBrokenWords(page), `broken words in ${name}.${variant}`).toEqual([]);
  }

  await setPhone(SMALL_PHONE);
  await saveScreenshot('light.320');
  expect.soft(await findControlFaults(page), `controls of ${name}`).toEqual([]);
  await setColorScheme(page, 'dark');
  await saveScreenshot('dark.320');
  await setPhone(DEFAULT_PHONE);
  await saveScreenshot('dark.390');
  await setColorScheme(page, 'light');
  await saveScreenshot('light.390');

  await setTextScale(page, 2, () => setPhone(LARGE_TEXT_PHONE));
  await saveScreenshot('large-text');
  await setTextScale(page, 1, () => setPhone(DEFAULT_PHONE));
  expect.soft(await listConsoleWarnings(page), `console of ${name}`).toEqual([]);
}

/** Captures the screen once it shows `text`. */
export async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

/** Leaves matching API requests pending, for a loading state. */
export function stallRequests(page: Page, urlPattern: RegExp) {
  return page.route(urlPattern, () => undefined);
}

export function failRequests(page: Page, urlPattern: RegExp) {
  return page.route(urlPattern, route => route.abort());
}
