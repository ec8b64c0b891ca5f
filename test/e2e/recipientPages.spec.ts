import AxeBuilder from '@axe-core/playwright';
import {callApi, createItem, createLeader, createShare, serverUrl} from './support/api';
import {expect, getVisibleText, openTab, test} from './support/app';
import {createVideoItem, generateMedia, shareDemoItem} from './support/media';

async function shareNewVideo() {
  const leader = await createLeader();
  const item = await createVideoItem(leader, await generateMedia('testsrc=s=64x36:r=10:d=100'));
  const share = await createShare(leader, item, {recipientName: 'Dana'});
  return {leader, share, getShare: () => callApi(leader, 'GET', `/shares/${share.id}`)};
}

/** Plays from `startSec` and pauses at `endSec`. It slows down so that a 2 s stall cannot overshoot. */
function playRange(page, startSec: number, endSec: number) {
  return page.locator('video').evaluate(
    async (video, [start, end]) => {
      video.currentTime = start;
      await video.play();
      while (video.currentTime < end && !video.ended) {
        video.playbackRate = Math.min(8, Math.max(0.25, (end - video.currentTime) / 3));
        await new Promise(resolve => requestAnimationFrame(resolve));
      }
      video.pause();
    },
    [startSec, endSec],
  );
}

async function openPlayer(page, share) {
  await page.goto(share.url);
  await page.getByRole('button', {name: 'Play video, 1:40'}).click();
}

test('acceptance 6: 42 s of a 100 s video shows "Watched 42%", and a 10 s replay keeps it', async ({
  openApp,
  page,
}) => {
  const {leader, share, getShare} = await shareNewVideo();
  const app = await openApp(leader);
  await openTab(app, 'Shares');

  await openPlayer(page, share);
  await playRange(page, 0, 42);
  await expect(getVisibleText(app, 'Watched 42%')).toBeVisible();

  await openPlayer(page, share);
  await playRange(page, 0, 10);
  await expect
    .poll(getShare)
    .toMatchObject({maxWatchPct: 42, events: [{watchPct: 10}, {watchPct: 42}]});
  await expect(getVisibleText(app, 'Watched 42%')).toBeVisible();
});

test('skipped and repeated seconds do not count', async ({page}) => {
  const {share, getShare} = await shareNewVideo();
  await openPlayer(page, share);

  await playRange(page, 0, 10);
  await playRange(page, 5, 10);
  await playRange(page, 90, 100);

  await expect.poll(getShare).toMatchObject({maxWatchPct: 20});
});

test('progress is reported every 10 s of playback', async ({page}) => {
  const {share, getShare} = await shareNewVideo();
  await page.clock.install();
  await openPlayer(page, share);
  await page.waitForFunction(() => document.querySelector('video').currentTime > 1);

  await page.clock.runFor(10_000);

  await expect.poll(getShare).toMatchObject({status: 'watched'});
});

test('leaving the page reports progress', async ({page}) => {
  const {share, getShare} = await shareNewVideo();
  await openPlayer(page, share);
  await page.waitForFunction(() => document.querySelector('video').currentTime > 1);

  await page.goto(`${serverUrl}/privacy`);

  await expect.poll(getShare).toMatchObject({status: 'watched'});
});

test('a video that failed to load plays on a second try', async ({page}) => {
  await page.route(/video\.mp4/, route => route.abort());
  await page.goto((await shareDemoItem('video')).url);
  await expect(page.getByRole('alert')).toContainText("The video couldn't load");
  await page.unrouteAll();

  await page.getByRole('button', {name: 'Play video'}).click();

  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0);
});

test('"Open PDF" works without JavaScript', async ({browser, request}) => {
  const page = await browser.newPage({javaScriptEnabled: false});
  await page.goto((await shareDemoItem('pdf')).url);

  const path = await page.getByRole('link', {name: 'Open PDF'}).getAttribute('href');

  expect((await request.get(serverUrl + path)).headers()['content-type']).toBe('application/pdf');
  await page.close();
});

async function getRemovedItemUrl() {
  const leader = await createLeader();
  const item = await createItem(leader);
  const share = await createShare(leader, item);
  await callApi(leader, 'DELETE', `/items/${item.id}`);
  return share.url;
}

const itemTypes = ['script', 'video', 'guide', 'pdf'];

for (const type of itemTypes) {
  test(`the ${type} page loads only from its own origin, without errors`, async ({page}) => {
    const {url} = await shareDemoItem(type);
    const origins = new Set();
    const errors = [];
    page.on('request', request => origins.add(new URL(request.url()).origin));
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));

    await page.goto(url, {waitUntil: 'networkidle'});

    expect({origins: [...origins], errors}).toEqual({origins: [new URL(url).origin], errors: []});
  });
}

test('a link that the browser prefetched counts one open when it is followed', async ({page}) => {
  const leader = await createLeader();
  const share = await createShare(leader, await createItem(leader));
  const rules = JSON.stringify({prefetch: [{urls: [share.url]}]});
  await page.goto(`${serverUrl}/dev/push-notifications`);
  const prefetch = page.waitForResponse(share.url);
  await page.setContent(
    `<script type="speculationrules">${rules}</script><a href="${share.url}">Link</a>`,
  );
  await prefetch;

  await page.getByRole('link').click();
  await expect(page.getByRole('heading', {level: 1})).toBeVisible();

  expect(await callApi(leader, 'GET', `/shares/${share.id}`)).toMatchObject({openCount: 1});
});

const urlGetters = {
  ...Object.fromEntries(itemTypes.map(type => [type, async () => (await shareDemoItem(type)).url])),
  removed: getRemovedItemUrl,
  'not found': async () => `${serverUrl}/s/AAAAAAAA`,
};

for (const [name, getUrl] of Object.entries(urlGetters)) {
  test(`axe finds nothing on the ${name} page in either theme`, async ({page}) => {
    await page.goto(await getUrl(), {waitUntil: 'networkidle'});

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({colorScheme});
      expect((await new AxeBuilder({page}).analyze()).violations).toEqual([]);
    }
  });
}
