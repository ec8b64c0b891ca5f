import {writeFile} from 'node:fs/promises';
import {callApi, createItem, createLeader, createShare, serverUrl} from '../e2e/support/api';
import {expect, test} from '../e2e/support/app';
import {
  createVideoItem,
  generateMedia,
  getDemoPreviewUrl,
  shareDemoItem,
  uploadFile,
} from '../e2e/support/media';
import {captureScreen, failRequests} from './support/capture';

async function capturePage(page, url: string, name: string) {
  await page.goto(url, {waitUntil: 'networkidle'});
  await expect(page.getByRole('heading', {level: 1})).toBeVisible();
  await captureScreen(page, `recipient-${name}`);
}

async function capturePageAndCard(page, url: string, name: string) {
  await capturePage(page, url, name);
  const cardUrl = await page.locator('meta[property="og:image"]').getAttribute('content');
  await writeFile(`screenshots/card-${name}.jpg`, await (await page.request.get(cardUrl)).body());
}

for (const type of ['script', 'video', 'guide', 'pdf']) {
  test(`recipient page: ${type}`, async ({page}) => {
    await capturePageAndCard(page, (await shareDemoItem(type)).url, type);
  });
}

test('recipient page: long names and a portrait video', async ({page}) => {
  const leader = await createLeader(
    'Maximiliana-Alexandrina Featherstonehaugh',
    'The International Association of Łódź Coffee Ambassadors',
  );
  const video = await generateMedia('gradients=s=360x640:r=1:d=3:seed=1');
  const title = 'Everything you wanted to know about getting started, and a few things you didn’t';
  const share = await createShare(leader, await createVideoItem(leader, video, {title}));
  await capturePageAndCard(page, share.url, 'long-names');
});

test('recipient page: thumbnail', async ({page}) => {
  const leader = await createLeader();
  const item = await createItem(leader, {recipientTitle: 'A message for you'});
  const image = await generateMedia(
    'gradients=s=800x600:r=1:d=1:c0=orange:c1=brown:seed=1',
    'image.png',
  );
  await uploadFile(leader, {uploadType: 'thumbnail', itemId: item.id}, image);
  await capturePageAndCard(page, (await createShare(leader, item)).url, 'thumbnail');
});

test('recipient page: preview with a video that fails to load', async ({page}) => {
  await failRequests(page, /video\.mp4/);
  await capturePage(page, await getDemoPreviewUrl('video'), 'preview-error');
});

test('recipient page: a link, for a visitor who looks like a bot', async ({browser}) => {
  const page = await browser.newPage({userAgent: 'WhatsApp/2.24'});
  // Status 204 cancels the page's own redirect.
  await page.route('https://example.com/**', route => route.fulfill({status: 204}));
  await capturePage(page, (await shareDemoItem('link')).url, 'link');
  await page.close();
});

test('recipient page: a playing video', async ({page}) => {
  await page.goto((await shareDemoItem('video')).url);
  await page.getByRole('button', {name: /^Play video/}).click();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await captureScreen(page, 'recipient-video-playing');
});

test('recipient page: a PDF that fails to load', async ({page}) => {
  await failRequests(page, /\.webp/);
  await page.goto((await shareDemoItem('pdf')).url);
  await expect(page.locator('#page-1')).toHaveAttribute('data-status');
  await captureScreen(page, 'recipient-pdf-error');
});

test('recipient page: an expired preview', async ({page}) => {
  const url = new URL(await getDemoPreviewUrl('script'));
  url.searchParams.set('expires', '1');
  await capturePage(page, url.href, 'preview-expired');
});

test('recipient page: a malformed address', async ({page}) => {
  await capturePage(page, `${serverUrl}/previews/%E0/%E0`, 'error');
});

test('recipient page: item removed', async ({page}) => {
  const leader = await createLeader();
  const item = await createItem(leader);
  const share = await createShare(leader, item);
  await callApi(leader, 'DELETE', `/items/${item.id}`);
  await capturePage(page, share.url, 'removed');
});

test('recipient page: not found, then rate limited', async ({page, request}) => {
  const url = `${serverUrl}/s/AAAAAAAA`;
  await capturePage(page, url, 'not-found');
  await Promise.all(Array.from({length: 600}, () => request.head(url)));
  await capturePage(page, url, 'rate-limited');
});
