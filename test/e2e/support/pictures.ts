import type {Page} from '@playwright/test';
import {pressButton} from './app';
import {generateMedia} from './media';

export function generatePicture(size = '320x180') {
  return generateMedia(`testsrc=s=${size}:r=1:d=1`, 'picture.png');
}

/** Answers the picker that `buttonName` opens with several files, by name. */
export async function chooseFiles(page: Page, buttonName: string, files: Record<string, Buffer>) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const mimeType = 'application/octet-stream';
  await (
    await fileChooser
  ).setFiles(Object.entries(files).map(([name, buffer]) => ({name, mimeType, buffer})));
}
