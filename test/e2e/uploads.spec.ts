import {callApi, createItem, createLeader, createMember} from './support/api';
import {expect, getVisibleText, openItem, pressButton, test} from './support/app';
import {
  chooseFile,
  generatePdf,
  getItemByTitle,
  openCategory,
  stallAfterFirstChunk,
  startNewItem,
} from './support/library';
import {generateMedia} from './support/media';

const MULTI_CHUNK_BYTES = 9 * 1024 * 1024;
const PROCESSING = {timeout: 60_000};

async function openLeaderApp(openApp) {
  const leader = await createLeader();
  await createItem(leader);
  return {leader, app: await openApp(leader)};
}

async function savePdf(app, content) {
  await startNewItem(app, 'PDF', 'Price guide');
  await chooseFile(app, 'Choose a PDF', 'prices.pdf', content);
  await pressButton(app, 'Save');
}

async function startStalledUpload(app, content) {
  await stallAfterFirstChunk(app);
  await savePdf(app, content);
  await getVisibleText(app, 'Uploading 44%').waitFor();
}

test("a video from the editor plays on a member's device", async ({openApp}) => {
  const {leader, app} = await openLeaderApp(openApp);
  const video = await generateMedia('testsrc=s=320x180:r=5:d=3', 'video.mov');
  await startNewItem(app, 'Video', 'Customer story');
  await pressButton(app, 'Choose a video');
  await chooseFile(app, 'Photos', 'Łódź #1.mov', video);
  await pressButton(app, 'Save');
  await app.getByRole('button', {name: 'Watch the video'}).waitFor(PROCESSING);

  const memberApp = await openApp(await createMember(leader));
  await openItem(memberApp, 'Just curious', 'Customer story');
  await pressButton(memberApp, 'Watch the video');

  await expect(memberApp.locator('video')).toHaveJSProperty('ended', true);
});

test('a PDF from the editor opens in the app', async ({openApp, page}) => {
  const {app} = await openLeaderApp(openApp);
  await savePdf(app, await generatePdf(page));

  await app.getByRole('button', {name: 'Read the PDF'}).click(PROCESSING);

  await expect(app.locator('iframe[title="Price guide"]')).toBeVisible();
});

test('an upload cut off by a restart resumes to an identical file', async ({openApp, page}) => {
  const {leader, app} = await openLeaderApp(openApp);
  const pdf = await generatePdf(page, MULTI_CHUNK_BYTES);
  await startStalledUpload(app, pdf);
  await app.goto('about:blank');
  await app.unrouteAll({behavior: 'ignoreErrors'});
  const firstChunk = app.waitForRequest(request => request.method() === 'PATCH');

  await app.goto(process.env.PITCHKEY_PREVIEW_URL);

  expect((await firstChunk).headers()['upload-offset']).toBe(String(4 * 1024 * 1024));
  const getMediaPath = async () => (await getItemByTitle(leader, 'Price guide')).mediaPath;
  await expect.poll(getMediaPath, PROCESSING).not.toBeNull();
  const {url} = await callApi(leader, 'POST', '/media-urls', {path: await getMediaPath()});
  expect(Buffer.from(await (await fetch(url)).arrayBuffer()).equals(pdf)).toBe(true);
});

test('a cancelled upload leaves a draft', async ({openApp, page}) => {
  const {app} = await openLeaderApp(openApp);
  await startStalledUpload(app, await generatePdf(page, MULTI_CHUNK_BYTES));

  await pressButton(app, 'Cancel upload');
  await pressButton(app, 'Stop uploading');

  await expect(getVisibleText(app, 'Draft')).toBeVisible();
});

test('a failed upload can be retried', async ({openApp, page}) => {
  const {app} = await openLeaderApp(openApp);
  await app.route(/\/media$/, route => route.abort());
  await savePdf(app, await generatePdf(page));
  await getVisibleText(app, 'Upload failed').waitFor();
  await app.unrouteAll();

  await pressButton(app, 'Try again');

  await expect(app.getByRole('button', {name: 'Read the PDF'})).toBeVisible(PROCESSING);
});

test("a mislabeled file shows the server's reason", async ({openApp}) => {
  const {leader, app} = await openLeaderApp(openApp);

  await savePdf(app, Buffer.from('These are not the bytes of a PDF.'));

  await getVisibleText(app, 'Upload failed').waitFor(PROCESSING);
  const {upload} = await getItemByTitle(leader, 'Price guide');
  await expect(getVisibleText(app, upload.errorMessage)).toBeVisible();
});

test("a draft is not in a member's library", async ({openApp}) => {
  const {leader, app} = await openLeaderApp(openApp);
  await startNewItem(app, 'Video', 'Customer story');
  await pressButton(app, 'Save as draft');
  await getVisibleText(app, 'Draft').waitFor();

  const memberApp = await openApp(await createMember(leader));
  await openCategory(memberApp);

  await getVisibleText(memberApp, 'First hello').waitFor();
  await expect(getVisibleText(memberApp, 'Customer story')).toBeHidden();
});

test('a picture can be added and removed again', async ({openApp}) => {
  const {app} = await openLeaderApp(openApp);
  const picture = await generateMedia('testsrc=s=320x180:r=1:d=1', 'picture.png');
  const thumbnail = app.locator('img[src*="signature="]');
  await openItem(app);
  await pressButton(app, 'Edit item');
  await chooseFile(app, 'Add a picture', 'cover.png', picture);
  await pressButton(app, 'Save');
  await expect(thumbnail.first()).toBeAttached();

  await pressButton(app, 'Edit item');
  await pressButton(app, 'Remove the picture');
  await pressButton(app, 'Save');

  await expect(thumbnail).toHaveCount(0);
});
