// Builds docs/images/ from the output of `npm run capture:screenshots`.
import {chromium} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {findChromium} from './findChromium';

const screenshotNamesByImage = {
  screens: ['people-home.light', 'category-media.light', 'sending-contacts.light', 'contact.light'],
  'more-screens': [
    'home-leader-team.light',
    'feed-pinned.dark',
    'recipient-video.light',
    'recipient-thanks.light',
  ],
};

async function buildImageTag(screenshotName: string): Promise<string> {
  const base64 = await readFile(`screenshots/${screenshotName}.390.png`, 'base64');
  return `<img src="data:image/png;base64,${base64}" style="border-radius: 32px">`;
}

const browser = await chromium.launch({executablePath: findChromium()});
const page = await browser.newPage();
for (const [imageName, screenshotNames] of Object.entries(screenshotNamesByImage)) {
  const imageTags = await Promise.all(screenshotNames.map(buildImageTag));
  await page.setContent(
    `<main style="display: inline-flex; gap: 24px; padding: 24px; background: #d9e0ea">${imageTags.join('')}</main>`,
  );
  await page.locator('main').screenshot({path: `docs/images/${imageName}.png`});
}
await browser.close();
