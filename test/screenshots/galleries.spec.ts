import {writeFile} from 'node:fs/promises';
import {callApi, createItem, createLeader, createShare, getDemoUser} from '../e2e/support/api';
import {getVisibleText, openItem, openTab, pressButton, test} from '../e2e/support/app';
import {
  generatePdf,
  getItemByTitle,
  openCategory,
  stallAfterFirstChunk,
} from '../e2e/support/library';
import {chooseFiles, generatePicture} from '../e2e/support/pictures';
import {captureScreen, captureWithText} from './support/capture';

test('a gallery in the app', async ({openApp}) => {
  const app = await openApp(await getDemoUser('leader'));
  await openTab(app, 'Library');
  await captureWithText(app, 'What do they need?', 'library-leader');
  await openCategory(app, 'Skeptical');
  await captureScreen(app, 'category-media');
  await pressButton(app, 'Category options');
  await pressButton(app, /^Select items/);
  await app.getByRole('checkbox', {name: 'The starter kit'}).click();
  await captureScreen(app, 'category-selection');

  await app.reload();
  await openItem(app, 'Skeptical', 'The starter kit');
  await captureScreen(app, 'item-detail-gallery');
  await pressButton(app, 'Open photo 1 of 4');
  await captureScreen(app, 'item-preview-gallery');
  await pressButton(app, 'Back');
  await pressButton(app, 'Edit item');
  await captureScreen(app, 'item-editor-gallery', getVisibleText(app, 'Cover'));
});

test("a gallery on the recipient's page", async ({page}) => {
  const member = await callApi(null, 'POST', '/dev/sessions?email=noor@example.com');
  const item = await getItemByTitle(member, 'The starter kit');
  const {url} = await createShare(member, item, {recipientName: 'Lupe'});
  await page.goto(url, {waitUntil: 'networkidle'});
  await captureScreen(page, 'recipient-image');
  const cardUrl = await page.locator('meta[property="og:image"]').getAttribute('content');
  await writeFile('screenshots/card-image.jpg', await (await page.request.get(cardUrl)).body());
});

test('adding files', async ({openApp, page}) => {
  const leader = await createLeader();
  await createItem(leader);
  const app = await openApp(leader);
  await openTab(app, 'Library');
  await pressButton(app, 'Add to library');
  await pressButton(app, /^Add files/);
  await captureScreen(app, 'add-files');

  await stallAfterFirstChunk(app);
  await openTab(app, 'One gallery');
  await chooseFiles(app, 'Choose from Files', {
    'Before and after.png': await generatePicture(),
    'IMG_2041.heic': Buffer.from('Not a picture'),
    'Prices for spring and summer, final version.pdf': await generatePdf(page, 9 * 1024 * 1024),
    'rosa_first_90_days.mp4': Buffer.from('A video that waits'),
    'Call notes.docx': Buffer.from('Notes'),
  });
  await getVisibleText(app, 'Uploading 44%').waitFor({timeout: 60_000});
  await captureScreen(app, 'add-files-list', getVisibleText(app, '1 photo failed'));
  await pressButton(app, 'Back');
  await captureScreen(app, 'library-adding');
});
