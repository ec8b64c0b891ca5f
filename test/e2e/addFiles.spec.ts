import {callApi, createItem, createLeader, createMember} from './support/api';
import {expect, getField, getVisibleText, openTab, pressButton, test} from './support/app';
import {generatePdf, getItemByTitle, openCategory, stallAfterFirstChunk} from './support/library';
import {generateMedia} from './support/media';
import {chooseFiles, generatePicture} from './support/pictures';

const PROCESSING = {timeout: 90_000};

async function openAddFiles(openApp) {
  const leader = await createLeader();
  await createItem(leader);
  const app = await openApp(leader);
  await openTab(app, 'Library');
  await pressButton(app, 'Add to library');
  await pressButton(app, /^Add files/);
  return {leader, app};
}

test('mixed files arrive across a restart, and a bad one stops no other', async ({
  openApp,
  page,
}) => {
  test.slow();
  const {leader, app} = await openAddFiles(openApp);
  await stallAfterFirstChunk(app);
  await openTab(app, 'One gallery');
  await chooseFiles(app, 'Choose from Files', {
    'damaged.mp4': Buffer.from('These are not the bytes of a video.'),
    'price-guide.pdf': await generatePdf(page, 9 * 1024 * 1024),
    'before.png': await generatePicture('320x180'),
    'rosa_story.mov': await generateMedia('testsrc=s=160x90:r=5:d=1', 'video.mov'),
    'after.png': await generatePicture('180x320'),
  });
  await getVisibleText(app, 'Uploading 44%').waitFor();
  await pressButton(app, 'Rename Before');
  await getField(app, 'Title').fill('Before and after');
  await pressButton(app, 'Save');
  await app.getByRole('button', {name: 'Rename Before and after'}).waitFor();

  await app.goto('about:blank');
  await app.unrouteAll({behavior: 'ignoreErrors'});
  await app.goto(process.env.PITCHKEY_PREVIEW_URL);
  await openTab(app, 'Library');
  await pressButton(app, 'View added files');

  await app.getByRole('heading', {name: '3 of 4 added · 1 problem'}).waitFor(PROCESSING);
  const {upload} = await getItemByTitle(leader, 'Damaged');
  await expect(getVisibleText(app, upload.errorMessage)).toBeVisible();
  expect((await callApi(await createMember(leader), 'GET', '/library')).items).toMatchObject([
    {title: 'First hello'},
    {title: 'Price guide', type: 'pdf'},
    {title: 'Before and after', pictures: [{width: 320}, {width: 180}]},
    {title: 'Rosa story', type: 'video'},
  ]);
});

test('selected items move to another category', async ({openApp}) => {
  const leader = await createLeader();
  const {categoryId} = await createItem(leader);
  await createItem(leader, {categoryId, title: 'Second hello'});
  await createItem(leader, {categoryId, title: 'Third hello'});
  await callApi(leader, 'POST', '/categories', {name: 'Pricing'});
  const app = await openApp(leader);
  await openCategory(app);
  await pressButton(app, 'Category options');
  await pressButton(app, /^Select items/);

  await app.getByRole('checkbox', {name: 'First hello'}).click();
  await app.getByRole('checkbox', {name: 'Third hello'}).click();
  await pressButton(app, 'Move selected items');
  await pressButton(app, 'Pricing');
  await pressButton(app, 'Move 2 items');

  await expect(getVisibleText(app, /hello$/)).toHaveText(['Second hello']);
});
