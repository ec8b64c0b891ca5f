import {callApi, createItem, createLeader, createMember} from './support/api';
import {
  expect,
  getField,
  getVisibleText,
  openItem,
  openTab,
  pressButton,
  readShareSheet,
  test,
} from './support/app';
import {getItemByTitle, openCategory, startNewItem} from './support/library';

/** "Just curious" holds "First hello" and "Second hello"; "Pricing" holds "Café budget". */
async function createLibrary() {
  const leader = await createLeader();
  const item = await createItem(leader);
  await createItem(leader, {categoryId: item.categoryId, title: 'Second hello'});
  const category = await callApi(leader, 'POST', '/categories', {name: 'Pricing'});
  await createItem(leader, {categoryId: category.id, title: 'Café budget'});
  return {leader, item};
}

function getSearchField(app) {
  return app.getByRole('searchbox').filter({visible: true});
}

async function listCategoryNames(leader) {
  return (await callApi(leader, 'GET', '/library')).categories.map(category => category.name);
}

test.describe('editor', () => {
  test('a guide is saved and read in the app', async ({openApp}) => {
    const app = await openApp((await createLibrary()).leader);
    await startNewItem(app, 'Guide', 'How it works');
    await getField(app, 'Guide').fill('## Three steps\n\n1. **Pick** a roast');
    await pressButton(app, 'Save');

    await pressButton(app, /How it works/);
    await pressButton(app, 'Read the guide');

    await expect(app.getByRole('heading', {name: 'Three steps'})).toBeVisible();
  });

  test("a link that is not a web address shows the server's error", async ({openApp}) => {
    const app = await openApp((await createLibrary()).leader);
    await startNewItem(app, 'Link', 'Starter plan');
    await getField(app, 'Web address').fill('ftp://example.com');

    await pressButton(app, 'Save');

    await expect(getVisibleText(app, /Enter a web address/)).toBeVisible();
  });

  test('a link without a scheme gets https', async ({openApp}) => {
    const app = await openApp((await createLibrary()).leader);
    await startNewItem(app, 'Link', 'Starter plan');
    await getField(app, 'Web address').fill('example.com/page');
    await pressButton(app, 'Save');

    await pressButton(app, /Starter plan/);

    await expect(getVisibleText(app, 'Opens https://example.com/page')).toBeVisible();
  });

  async function causeConflict(openApp) {
    const {leader, item} = await createLibrary();
    const app = await openApp(leader);
    await openItem(app);
    await pressButton(app, 'Edit item');
    await getField(app, 'Title').fill('My title');
    await callApi(leader, 'PUT', `/items/${item.id}`, {...item, title: 'Their title'});
    await pressButton(app, 'Save');
    return app;
  }

  test('after a conflict the leader can save over the other change', async ({openApp}) => {
    const app = await causeConflict(openApp);
    await pressButton(app, 'Save mine over it');
    await expect(app.getByRole('heading', {name: 'My title'})).toBeVisible();
  });

  test('after a conflict the leader can load the other change', async ({openApp}) => {
    const app = await causeConflict(openApp);
    await pressButton(app, 'Load the other change');
    await pressButton(app, 'Discard and load');
    await expect(getField(app, 'Title')).toHaveValue('Their title');
  });
});

test.describe('categories', () => {
  test("a new name reaches a member's open screen", async ({openApp}) => {
    const {leader} = await createLibrary();
    const memberApp = await openApp(await createMember(leader));
    await openTab(memberApp, 'Library');
    const app = await openApp(leader);
    await openCategory(app);

    await pressButton(app, 'Category options');
    await pressButton(app, 'Change name or icon');
    await getField(app, 'Category name').fill('New here');
    await pressButton(app, 'Save category');

    await expect(getVisibleText(memberApp, 'New here')).toBeVisible();
  });

  test('deleting one moves its items to the chosen category', async ({openApp}) => {
    const app = await openApp((await createLibrary()).leader);
    await openCategory(app);

    await pressButton(app, 'Category options');
    await pressButton(app, 'Delete');
    await pressButton(app, 'Pricing');
    await pressButton(app, 'Delete category');

    await expect(app.getByRole('button', {name: 'Pricing 3 items'})).toBeVisible();
  });

  test('dragging reorders them', async ({openApp}) => {
    const {leader} = await createLibrary();
    const app = await openApp(leader);
    await openTab(app, 'Library');
    await pressButton(app, 'Reorder categories');
    await app.getByRole('button', {name: 'Move Pricing up'}).waitFor();
    const row = getVisibleText(app, 'Just curious');
    const {x, y, width} = await row.boundingBox();

    await app.mouse.move(x + 10, y + 10);
    await app.mouse.down();
    // A lifted row grows slightly.
    await expect.poll(async () => (await row.boundingBox()).width).toBeGreaterThan(width * 1.02);
    await app.mouse.move(x + 10, y + 100, {steps: 10});
    await app.mouse.up();
    await pressButton(app, 'Save order');

    await expect.poll(() => listCategoryNames(leader)).toEqual(['Pricing', 'Just curious']);
  });

  test('the arrows reorder items', async ({openApp}) => {
    const app = await openApp((await createLibrary()).leader);
    await openCategory(app);
    await pressButton(app, 'Category options');
    await pressButton(app, 'Reorder items');

    await pressButton(app, 'Move Second hello up');
    await pressButton(app, 'Save order');

    await app.getByRole('button', {name: 'Category options'}).waitFor();
    await expect(getVisibleText(app, /hello$/)).toHaveText(['Second hello', 'First hello']);
  });
});

test.describe('search', () => {
  test('the typed text and its results outlast other screens', async ({openApp}) => {
    const app = await openApp((await createLibrary()).leader);
    await openTab(app, 'Library');
    await getSearchField(app).pressSequentially('CAFE');

    await pressButton(app, /Café budget/);
    await pressButton(app, 'Back');
    await openTab(app, 'Shares');
    await openTab(app, 'Library');

    await expect(getSearchField(app)).toHaveValue('CAFE');
    await expect(getVisibleText(app, '1 match')).toBeVisible();
  });

  test('a search in a category also offers matches from the others', async ({openApp}) => {
    const app = await openApp((await createLibrary()).leader);
    await openCategory(app);

    await getSearchField(app).pressSequentially('budget');

    await expect(getVisibleText(app, 'In other categories')).toBeVisible();
    await expect(getVisibleText(app, 'Café budget')).toBeVisible();
  });
});

test('previewing the recipient page creates no share', async ({openApp}) => {
  const {leader} = await createLibrary();
  const app = await openApp(leader);
  await openItem(app);
  const newPage = app.context().waitForEvent('page');

  await pressButton(app, 'Preview their page');

  await expect((await newPage).getByRole('heading', {name: 'First hello'})).toBeVisible();
  expect((await callApi(leader, 'GET', '/shares')).shares).toEqual([]);
});

test.describe('offline', () => {
  async function queueShareOffline(app) {
    await openItem(app);
    await app.context().setOffline(true);
    await getField(app, 'Who is it for?').fill('Dana');
    await pressButton(app, 'Share with Dana');
    await getVisibleText(app, 'Waiting for a connection').waitFor();
    await pressButton(app, 'Back');
    await openTab(app, 'Shares');
  }

  test('acceptance 10: offline, the library still lists items', async ({openApp}) => {
    const app = await openApp((await createLibrary()).leader);
    await openTab(app, 'Library');
    await getVisibleText(app, 'Pricing').waitFor();

    await app.context().setOffline(true);
    await openCategory(app);

    await expect(getVisibleText(app, /You're offline/)).toBeVisible();
    await expect(getVisibleText(app, 'First hello')).toBeVisible();
  });

  test('a queued share gets its link on reconnect', async ({openApp}) => {
    const app = await openApp((await createLibrary()).leader);
    await queueShareOffline(app);

    await app.context().setOffline(false);
    await pressButton(app, 'Send now');

    expect(await readShareSheet(app)).toMatch(/^Hi Dana, .+\n\nhttp.+\/s\/\w{8}$/);
    await expect(getVisibleText(app, 'Not sent yet')).toBeHidden();
  });

  test('a queued share says so when its item is gone', async ({openApp}) => {
    const {leader} = await createLibrary();
    const app = await openApp(leader);
    await queueShareOffline(app);
    await callApi(leader, 'DELETE', `/items/${(await getItemByTitle(leader, 'First hello')).id}`);

    await app.context().setOffline(false);

    await expect(getVisibleText(app, 'That item is no longer in the library.')).toBeVisible();
  });
});
