import {
  callApi,
  createItem,
  createLeader,
  createMember,
  createShare,
  getDemoUser,
} from '../e2e/support/api';
import {getField, getVisibleText, openItem, openTab, pressButton, test} from '../e2e/support/app';
import {
  chooseFile,
  generatePdf,
  openCategory,
  stallAfterFirstChunk,
  startNewItem,
} from '../e2e/support/library';
import {captureScreen, captureWithText, failRequests, stallRequests} from './support/capture';

const LONG_TITLE =
  '“I would need to talk it over with my partner and my accountant before deciding”';

test('browsing', async ({openApp}) => {
  const app = await openApp(await getDemoUser('member'));
  await openTab(app, 'Library');
  await app
    .getByRole('button', {name: /^Recent:/})
    .first()
    .waitFor();
  await captureScreen(app, 'library');
  await app.getByRole('searchbox').fill('price');
  await captureScreen(app, 'library-search');
  await app.getByRole('searchbox').fill('zebra');
  await captureScreen(app, 'library-search-empty');
  await pressButton(app, 'Clear search');

  await openCategory(app, 'Asking about price');
  await captureScreen(app, 'category');
  await pressButton(app, /It costs too much/);
  await getVisibleText(app, 'Results across your team').waitFor();
  await captureScreen(app, 'item-detail');
  await pressButton(app, /Results across your team/);
  await captureScreen(app, 'item-detail-results', getVisibleText(app, 'Results across your team'));
  await app.getByRole('tab', {name: /^Dana ·/}).click();
  await pressButton(app, 'Add to favorites');
  await captureScreen(app, 'item-detail-named');
  await pressButton(app, 'Remove from favorites');
  await pressButton(app, 'Back');
  await pressButton(app, /Starter plan/);
  await captureScreen(app, 'item-detail-link');
  await pressButton(app, 'Back');
  await app.getByRole('searchbox', {name: 'Search this category'}).fill('you');
  await captureScreen(app, 'category-search');
});

test('previews', async ({openApp}) => {
  const app = await openApp(await getDemoUser('member'));
  await openItem(app, 'Skeptical', 'Customer story');
  await captureScreen(app, 'item-detail-video');
  await pressButton(app, 'Watch the video');
  await app.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  await captureScreen(app, 'item-preview-video');

  await app.reload();
  await openItem(app, 'Just curious', 'How it works');
  await pressButton(app, 'Read the guide');
  await captureScreen(app, 'item-preview-guide');

  for (const [state, interceptRequests, placeholder] of [
    ['loading', stallRequests, app.getByRole('progressbar', {name: 'Loading'})],
    ['error', failRequests, getVisibleText(app, "That didn't load")],
  ]) {
    await interceptRequests(app, /\/media-urls/);
    await app.reload();
    await openItem(app, 'Asking about price', 'Price guide');
    await pressButton(app, 'Read the PDF');
    await placeholder.waitFor();
    await captureScreen(app, `item-preview-${state}`);
  }
});

test('organizing', async ({openApp}) => {
  const app = await openApp(await getDemoUser('leader'));
  await openTab(app, 'Library');
  await pressButton(app, 'Add to library');
  await captureScreen(app, 'library-menu');
  await app.getByRole('button', {name: 'Close'}).click();
  await pressButton(app, 'Reorder categories');
  await captureScreen(app, 'reorder');
  await pressButton(app, 'Back');

  await openItem(app, 'Asking about price', 'It costs too much');
  await pressButton(app, 'Edit item');
  await captureScreen(app, 'item-editor');
  await captureScreen(app, 'item-editor-end', getVisibleText(app, 'Choose a script'));
  await pressButton(app, 'Choose a script');
  await captureScreen(app, 'item-editor-follow-up');
  await pressButton(app, 'Close');
  await pressButton(app, 'Delete this item');
  await captureWithText(app, 'Delete this item?', 'item-editor-delete');
  await pressButton(app, 'Cancel');
  await pressButton(app, 'Back');
  await pressButton(app, 'Back');
  await pressButton(app, 'Category options');
  await captureScreen(app, 'category-menu');
  await pressButton(app, 'Delete');
  await getVisibleText(app, /Where should/).waitFor();
  await captureScreen(app, 'category-delete');
});

test('uploading', async ({openApp, page}) => {
  const leader = await createLeader();
  await createItem(leader);
  const app = await openApp(leader);
  await stallAfterFirstChunk(app);
  await startNewItem(app, 'PDF', 'Price guide');
  const pdf = await generatePdf(page, 9 * 1024 * 1024);
  await chooseFile(app, 'Choose a PDF', 'Prices for spring and summer, final version.pdf', pdf);
  await getVisibleText(app, /Uploads when you save/).waitFor();
  await captureScreen(app, 'item-editor-file', getVisibleText(app, 'Choose another PDF'));
  await pressButton(app, 'Save');
  await getVisibleText(app, 'Uploading 44%').waitFor();
  await captureScreen(app, 'item-detail-uploading');
  await pressButton(app, 'Back');
  await captureScreen(app, 'category-uploading');
});

test('a draft and a failed upload', async ({openApp}) => {
  const leader = await createLeader();
  await createItem(leader, {type: 'pdf', title: 'Price guide', versions: []});
  const app = await openApp(leader);
  await openItem(app, 'Just curious', 'Price guide');
  await captureScreen(app, 'item-detail-draft');
  await pressButton(app, 'Choose a file');
  await chooseFile(app, 'Choose a PDF', 'Prices.pdf', Buffer.from('Not a PDF'));
  await getVisibleText(app, /Uploads when you save/).waitFor();
  await pressButton(app, 'Save');
  await captureWithText(app, 'Upload failed', 'item-detail-upload-failed');
});

test('writing a guide, across a restart', async ({openApp}) => {
  const leader = await createLeader();
  await createItem(leader);
  const app = await openApp(leader);
  await startNewItem(app, 'Guide', 'How it works');
  await getField(app, 'Guide').fill('## Three steps\n\n1. **Pick** a roast\n2. Brew it');
  await openTab(app, 'Preview');
  await captureScreen(app, 'item-editor-guide', getVisibleText(app, 'Three steps'));

  await app.reload();
  await openCategory(app);
  await pressButton(app, 'New item');
  await captureWithText(app, 'We kept your unsaved text.', 'item-editor-restored');
  await app.context().setOffline(true);
  await pressButton(app, 'Save');
  await captureWithText(app, /can't reach Pitchkey/, 'item-editor-offline');
});

test('reordering long titles offline', async ({openApp}) => {
  const leader = await createLeader();
  const {categoryId} = await createItem(leader, {title: LONG_TITLE});
  await createItem(leader, {categoryId});
  const app = await openApp(leader);
  await openCategory(app);
  await pressButton(app, 'Category options');
  await pressButton(app, 'Reorder items');
  await pressButton(app, 'Move First hello up');
  await app.context().setOffline(true);
  await captureScreen(app, 'reorder-long-offline');
});

test('choosing a follow-up', async ({openApp, page: recipientPage}) => {
  const leader = await createLeader();
  const share = await createShare(leader, await createItem(leader), {recipientName: 'Dana'});
  await recipientPage.goto(share.url);
  const app = await openApp(leader);
  await openTab(app, 'Home');
  await pressButton(app, /Follow up with Dana/);
  await captureWithText(app, 'Choose what to send Dana', 'library-follow-up');
});

test("a new member's empty library", async ({openApp}) => {
  const app = await openApp(await createMember(await createLeader()));
  await openTab(app, 'Library');
  await captureWithText(app, 'Nothing here yet', 'library-empty-member');
});

test('long names, a conflict and offline', async ({openApp}) => {
  const leader = await createLeader();
  const name = 'People who asked a friend of a friend';
  const category = await callApi(leader, 'POST', '/categories', {name});
  const item = await createItem(leader, {categoryId: category.id, title: LONG_TITLE});
  const app = await openApp(leader);
  await openItem(app, name, LONG_TITLE);
  await pressButton(app, 'Edit item');
  await pressButton(app, 'Choose a script');
  await captureScreen(app, 'item-editor-follow-up-empty');
  await app.getByRole('button', {name: 'Close'}).click();
  await callApi(leader, 'PUT', `/items/${item.id}`, {...item, recipientTitle: 'For you'});
  await pressButton(app, 'Save');
  await getVisibleText(app, 'Save mine over it').waitFor();
  await captureScreen(app, 'item-editor-conflict');
  await pressButton(app, 'Back');

  await app.context().setOffline(true);
  await getField(app, 'Who is it for?').fill('Maximiliana Featherstonehaugh-Cholmondeley');
  await captureScreen(app, 'item-detail-long-offline');
  await pressButton(app, /^Share with/);
  await captureScreen(app, 'item-detail-queued', getVisibleText(app, 'Not sent yet'));
  await pressButton(app, 'Back');
  await captureScreen(app, 'category-long-offline');
  await pressButton(app, 'Back');
  await captureScreen(app, 'library-long-offline');
  await openTab(app, 'Shares');
  await captureScreen(app, 'shares-queued');
  await app.context().setOffline(false);
  await getVisibleText(app, 'Send now').waitFor();
  await captureScreen(app, 'shares-queued-ready');
});

test('a removed item, an empty category and a new item', async ({openApp}) => {
  const leader = await createLeader();
  const item = await createItem(leader);
  const app = await openApp(leader);
  await openItem(app);
  await callApi(leader, 'DELETE', `/items/${item.id}`);
  await captureWithText(app, 'Item removed', 'item-detail-removed');
  await pressButton(app, 'Go back');
  await captureWithText(app, 'Nothing here yet', 'category-empty');

  await pressButton(app, 'Add an item');
  await app.getByLabel('Type', {exact: true}).click();
  await getVisibleText(app, 'Guide').last().click();
  await pressButton(app, 'Save');
  await captureWithText(app, /^Please check/, 'item-editor-invalid');
  await pressButton(app, 'Back');
  await captureWithText(app, 'Keep editing', 'item-editor-discard');
});

test('loading, error and empty', async ({openApp}) => {
  const app = await openApp(await createLeader());
  await openTab(app, 'Library');
  await getVisibleText(app, 'Build your library').waitFor();
  await captureScreen(app, 'library-empty');
  await pressButton(app, 'Add a category');
  await pressButton(app, 'Save category');
  await captureScreen(app, 'category-form-invalid');

  for (const [state, interceptRequests] of Object.entries({
    loading: stallRequests,
    error: failRequests,
  })) {
    await interceptRequests(app, /\/library$/);
    await app.evaluate(() => localStorage.removeItem('persist:library'));
    await app.reload();
    await openTab(app, 'Library');
    await captureScreen(app, `library-${state}`);
  }
});
