import {callApi, createMember} from './support/api';
import {
  expect,
  getField,
  getVisibleText,
  openItem,
  openTab,
  pressButton,
  test,
} from './support/app';
import {createLibrary, openCategory} from './support/library';

function getSearchField(app) {
  return app.getByRole('searchbox').filter({visible: true});
}

async function listCategoryNames(leader) {
  return (await callApi(leader, 'GET', '/library')).categories.map(category => category.name);
}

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
