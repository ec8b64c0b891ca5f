import {callApi} from './support/api';
import {expect, getField, getVisibleText, openItem, pressButton, test} from './support/app';
import {createLibrary, getItemByTitle, openCategory, startNewItem} from './support/library';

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

test('a message over 1,000 characters gets a warning', async ({openApp}) => {
  const app = await openApp((await createLibrary()).leader);
  await openItem(app);
  await pressButton(app, 'Edit item');
  await getField(app, 'Message').fill('a'.repeat(1_001));
  await expect(getVisibleText(app, /^1,001 of 2,000.*Some messaging apps cut/)).toBeVisible();
});

test('a chip adds its placeholder at the cursor', async ({openApp}) => {
  const app = await openApp((await createLibrary()).leader);
  await openCategory(app);
  await pressButton(app, 'New item');
  await getField(app, 'Message').pressSequentially('Hi !');
  await getField(app, 'Message').press('ArrowLeft');
  await app.getByRole('button', {name: 'Insert Their name'}).first().click();
  await expect(getField(app, 'Message')).toHaveValue('Hi {first_name}!');
});

test('saving normalizes the name token and keeps the version ID', async ({openApp}) => {
  const {leader, item} = await createLibrary();
  const app = await openApp(leader);
  await openItem(app);
  await pressButton(app, 'Edit item');
  await getField(app, 'Message').fill('Hey { First Name }!');

  await pressButton(app, 'Save');

  await expect(getVisibleText(app, 'Hey {first_name}!')).toBeVisible();
  expect((await getItemByTitle(leader, item.title)).versions[0].id).toBe(item.versions[0].id);
});

test('a title of 80 emoji is saved whole', async ({openApp}) => {
  const title = '😀'.repeat(80);
  const app = await openApp((await createLibrary()).leader);
  await openItem(app);
  await pressButton(app, 'Edit item');
  await getField(app, 'Title').fill(title);

  await pressButton(app, 'Save');

  await expect(app.getByRole('heading', {name: title})).toBeVisible();
});

test('a sixth version cannot be added', async ({openApp}) => {
  const app = await openApp((await createLibrary()).leader);
  await openItem(app);
  await pressButton(app, 'Edit item');

  for (let versionCount = 1; versionCount < 5; versionCount += 1) {
    await pressButton(app, 'Add a version');
  }

  await expect(getField(app, 'Message')).toHaveCount(5);
  await expect(app.getByRole('button', {name: 'Add a version'})).toBeHidden();
});

test('deleting an item returns to its category', async ({openApp}) => {
  const app = await openApp((await createLibrary()).leader);
  await openItem(app);
  await pressButton(app, 'Edit item');

  await pressButton(app, 'Delete this item');
  await pressButton(app, 'Delete item');

  await expect(getVisibleText(app, /hello$/)).toHaveText(['Second hello']);
});
