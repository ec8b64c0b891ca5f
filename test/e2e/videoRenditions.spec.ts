import {callApi, createLeader, createShare} from './support/api';
import {expect, test} from './support/app';
import {createVideoItem, generateMedia, uploadFile} from './support/media';

const LARGE_VIDEO_URL = /video\.mp4/;

async function waitForMediaPath(leader, pattern) {
  await expect
    .poll(async () => (await callApi(leader, 'GET', '/library')).items[0].mediaPath)
    .toEqual(pattern);
}

/** A video of 10 seconds with both renditions. */
async function shareVideo(size = '1280x720') {
  const leader = await createLeader();
  const item = await createVideoItem(leader, await generateMedia(`testsrc=s=${size}:r=1:d=10`));
  await waitForMediaPath(leader, expect.stringMatching(LARGE_VIDEO_URL));
  const share = await createShare(leader, item);
  return {leader, item, share, getShare: () => callApi(leader, 'GET', `/shares/${share.id}`)};
}

async function playToEnd(page) {
  await page.locator('video').evaluate(video => {
    video.playbackRate = 4;
  });
  await page.getByRole('button', {name: /^Play video/}).click();
}

test('a fast connection gets 720p', async ({page}) => {
  await page.goto((await shareVideo()).share.url);

  await expect(page.locator('video')).toHaveJSProperty('videoHeight', 720);
});

test('a slow connection keeps the small rendition', async ({page}) => {
  const {share} = await shareVideo();
  await page.route(LARGE_VIDEO_URL, () => undefined);
  const abandonedSample = page.waitForEvent('requestfailed', request =>
    LARGE_VIDEO_URL.test(request.url()),
  );

  await page.goto(share.url);
  await abandonedSample;

  await expect(page.locator('video')).toHaveJSProperty('videoHeight', 360);
});

test('a stall switches to the small rendition, and the whole viewing counts', async ({page}) => {
  const {share, getShare} = await shareVideo();
  await page.goto(share.url);
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('videoHeight', 720);
  await page.getByRole('button', {name: /^Play video/}).click();
  await page.waitForFunction(() => document.querySelector('video').currentTime > 2);

  await video.dispatchEvent('waiting');

  await expect(video).toHaveJSProperty('videoHeight', 360);
  await expect.poll(getShare).toMatchObject({maxWatchPct: 100});
});

test('a video that is replaced during a full viewing still reads 100%', async ({page}) => {
  const {leader, item, share, getShare} = await shareVideo('64x36');
  await page.goto(share.url);
  const {mediaPath} = (await callApi(leader, 'GET', '/library')).items[0];
  const longVideo = await generateMedia('testsrc=s=64x36:r=1:d=100');
  await uploadFile(leader, {uploadType: 'item', itemId: item.id}, longVideo);
  await waitForMediaPath(leader, expect.not.stringContaining(mediaPath));

  await playToEnd(page);

  await expect.poll(getShare).toMatchObject({maxWatchPct: 100});
});

test('a portrait video fills its frame', async ({page}) => {
  await page.goto((await shareVideo('90x160')).share.url);

  const {width, height} = await page.locator('video').boundingBox();

  expect(width / height).toBeCloseTo(9 / 16, 2);
});
