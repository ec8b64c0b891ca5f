import {callApi, createItem, createLeader, createShare} from './support/api';
import {
  expect,
  getField,
  getVisibleText,
  openTab,
  pressButton,
  readShareSheet,
  test,
} from './support/app';
import {doubleTap} from './support/taps';

let leader;
let item;
test.beforeEach(async () => {
  leader = await createLeader();
  item = await createItem(leader);
});

async function createOpenedShare(recipientPage, recipientName, details = {}) {
  const share = await createShare(leader, item, {recipientName});
  await callApi(leader, 'PATCH', `/contacts/${share.contactId}`, details);
  await recipientPage.goto(share.url);
  return share;
}

async function listFollowUps() {
  return (await callApi(leader, 'GET', '/suggestions?timeZone=UTC')).followUps;
}

async function openPeople(openApp) {
  const app = await openApp(leader);
  await openTab(app, 'Shares');
  await openTab(app, 'People');
  return app;
}

test("the team's script follows up one Maria and leaves the other", async ({openApp, page}) => {
  await createItem(leader, {
    categoryId: item.categoryId,
    title: 'Checking in',
    versions: [{label: 'Short', body: 'Any questions, {first_name}?'}],
  });
  await createOpenedShare(page, 'Maria', {label: 'from yoga'});
  const other = await createOpenedShare(page, 'Maria');
  const app = await openApp(leader);
  await pressButton(app, /^Profile/);
  await pressButton(app, /^Team settings/);
  await pressButton(app, /^Follow-up script/);
  await pressButton(app, /Checking in/);
  await app.getByRole('button', {name: /^Follow-up script.*Checking in/}).waitFor();
  await pressButton(app, 'Back');
  await pressButton(app, 'Back');

  await pressButton(app, 'Follow up with Maria, from yoga');

  expect(await readShareSheet(app)).toMatch(/^Any questions, Maria\?\n/);
  await expect.poll(listFollowUps).toMatchObject([{contactId: other.contactId}]);
});

test('a double tap on Dismiss dismisses one person', async ({openApp, page}) => {
  await createOpenedShare(page, 'Sam');
  await createOpenedShare(page, 'Dana');
  const app = await openApp(leader);

  await doubleTap(app.getByRole('button', {name: 'Dismiss Dana'}));

  await expect(getVisibleText(app, 'Dana was dismissed.')).toBeVisible();
  expect(await listFollowUps()).toMatchObject([{recipientName: 'Sam'}]);
});

test('a double tap on "Send a follow-up" does not switch tabs', async ({openApp, page}) => {
  await createOpenedShare(page, 'Dana');
  const app = await openApp(leader);
  await pressButton(app, /^Dana.*Opened once/);

  await doubleTap(app.getByRole('button', {name: 'Send a follow-up'}));

  await expect(getVisibleText(app, 'Choose what to send Dana')).toBeVisible();
});

test('Undo brings a dismissed person back with their reminder', async ({openApp, page}) => {
  await createOpenedShare(page, 'Dana', {reminderDate: '2020-01-01'});
  const expectedFollowUps = await listFollowUps();
  const app = await openApp(leader);
  await pressButton(app, 'Dismiss Dana');
  await expect.poll(listFollowUps).toEqual([]);

  await pressButton(app, 'Undo');

  await expect(getVisibleText(app, 'Due since Jan 1')).toBeVisible();
  expect(await listFollowUps()).toEqual(expectedFollowUps);
});

test('three people are on a small Home without scrolling', async ({openApp, page}) => {
  for (const name of ['Priya', 'Sam', 'Dana']) {
    await createOpenedShare(page, name);
  }
  const app = await openApp(leader, {viewport: {width: 320, height: 568}});
  const thirdRow = await app.getByRole('button', {name: 'Dismiss Priya'}).boundingBox();
  const tabBar = await app.getByRole('tab', {name: 'Home'}).boundingBox();
  expect(thirdRow.y + thirdRow.height).toBeLessThan(tabBar.y);
});

test('a person whose saving lost its reply is added once', async ({openApp}) => {
  const app = await openPeople(openApp);
  await app.route(/\/contacts$/, async route => {
    if (route.request().method() !== 'POST') {
      return route.fallback();
    }
    await route.fetch();
    await route.abort();
  });
  await pressButton(app, 'Add a person');
  await getField(app, 'Name').fill('Rosa');
  await pressButton(app, 'Save');
  await getVisibleText(app, /can't reach Pitchkey/).waitFor();
  await app.unrouteAll();

  await pressButton(app, 'Save');

  await expect(app.getByRole('button', {name: /Rosa.*Added today/})).toHaveCount(1);
});

test('a person is found by their label, and merged with their namesake', async ({
  openApp,
  page,
}) => {
  await createOpenedShare(page, 'Maria', {label: 'from yoga'});
  await createShare(leader, item, {recipientName: 'María'});
  const app = await openPeople(openApp);
  await app.getByRole('searchbox', {name: 'Search people'}).fill('yoga');
  await expect(app.getByRole('button', {name: /Last sent/})).toHaveCount(1);
  await pressButton(app, /from yoga · Last sent/);

  await pressButton(app, /^Merge with María/);
  await pressButton(app, 'Merge');

  await expect(getVisibleText(app, 'from yoga · 2 shares')).toBeVisible();
});

test("an open appears live on the person's timeline", async ({openApp, page}) => {
  const share = await createShare(leader, item, {recipientName: 'Maria'});
  const app = await openPeople(openApp);
  await pressButton(app, /Maria.*Last sent/);
  await getVisibleText(app, 'You sent First hello').waitFor();

  await page.goto(share.url);

  await expect(app.getByRole('button', {name: /^Opened First hello/})).toBeVisible();
});
