import type {Page} from '@playwright/test';
import {openTab, pressButton} from './app';

export async function openImport(page: Page) {
  await openTab(page, 'Library');
  await pressButton(page, 'Add to library');
  await pressButton(page, /Import or export/);
}

export async function chooseSpreadsheet(
  page: Page,
  content: string | Buffer,
  name = 'scripts.csv',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await fileChooser).setFiles({name, mimeType: 'text/csv', buffer: Buffer.from(content)});
}
