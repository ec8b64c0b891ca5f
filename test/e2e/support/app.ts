import {test as baseTest, expect, type Page} from '@playwright/test';
import {preventDoubleTaps} from './taps';

export {expect};

/** `openApp(user)` opens the preview on a device of its own. An uncaught error fails the test. */
export const test = baseTest.extend({
  async openApp({browser}, provideFixture) {
    const contexts = [];
    const uncaughtErrors = [];
    await provideFixture(async (user?, contextOptions = {}) => {
      const previewUrl = new URL(process.env.PITCHKEY_PREVIEW_URL);
      const localStorage = user ? [{name: 'token', value: user.token}] : [];
      const context = await browser.newContext({
        storageState: {cookies: [], origins: [{origin: previewUrl.origin, localStorage}]},
        ...contextOptions,
      });
      contexts.push(context);
      await preventDoubleTaps(context);
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      await page.goto(previewUrl.href);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

/** A string matches the whole label. Use a pattern for a row, whose label is all of its text. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true}).click();
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

/** Ignores the screens that stay mounted behind the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  const outsideInactiveTabs = page.locator(':not([aria-hidden="true"] *)');
  return page.getByText(text, {exact: true}).filter({visible: true}).and(outsideInactiveTabs);
}

/** The Feed tab's name can end with a count, as in "Feed, 2 unread". */
export function openTab(page: Page, name: string) {
  const tabWithCount = page.getByRole('tab', {name: `${name}, `});
  return page.getByRole('tab', {name, exact: true}).or(tabWithCount).click();
}

export async function openItem(page: Page, categoryName = 'Just curious', title = 'First hello') {
  await openTab(page, 'Library');
  await page.getByRole('button', {name: categoryName}).click();
  await page.getByRole('button', {name: title}).click();
}

/** Returns the text that the app handed to the share sheet, and closes the sheet. */
export async function readShareSheet(page: Page) {
  const sheet = page.getByRole('dialog', {name: 'Share sheet'});
  const text = await sheet.locator('p').textContent();
  await sheet.getByRole('button').click();
  return text;
}
