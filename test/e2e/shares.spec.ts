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

let leader;
let item;
let share;
test.beforeEach(async () => {
  leader = await createLeader();
  item = await createItem(leader);
  share = await createShare(leader, item, {recipientName: 'Dana'});
});

function getShare() {
  return callApi(leader, 'GET', `/shares/${share.id}`);
}

async function openShareDetail(openApp, contextOptions?) {
  const app = await openApp(leader, contextOptions);
  await openTab(app, 'Shares');
  await pressButton(app, /Dana.*First hello/);
  await getVisibleText(app, 'You sent it').waitFor();
  return app;
}

async function chooseMenuAction(app, label: RegExp) {
  await pressButton(app, 'More actions');
  await pressButton(app, label);
}

test('acceptance 5: a bot leaves a share unopened; a browser opens it and pushes', async ({
  openApp,
  page: recipientPage,
}) => {
  const app = await openApp(leader);
  await openTab(app, 'Shares');
  const row = app.getByRole('button', {name: /Dana.*First hello/});
  await expect(row).toContainText('Sent');

  await fetch(share.url, {
    headers: {'User-Agent': 'facebookexternalhit/1.1 Facebot Twitterbot/1.0'},
  });
  expect((await getShare()).openCount).toBe(0);
  await recipientPage.goto(share.url);

  await expect(row).toContainText('Opened');
  await expect
    .poll(async () =>
      (await callApi(null, 'GET', '/dev/push-notifications')).filter(
        message => message.userId === leader.userId,
      ),
    )
    .toMatchObject([{shareId: share.id, title: 'Dana opened your message'}]);
});

test('search finds a recipient without the accent', async ({openApp}) => {
  await createShare(leader, item, {recipientName: 'Zoë'});
  const app = await openApp(leader);
  await openTab(app, 'Shares');

  await pressButton(app, 'Search shares');
  await app.getByRole('searchbox', {name: 'Search by name'}).fill('ZOE');

  await expect(app.getByRole('button', {name: /First hello/})).toHaveText([/Zoë/]);
});

test('scrolling loads the older shares', async ({openApp}) => {
  await Promise.all(Array.from({length: 35}, () => createShare(leader, item)));
  const app = await openApp(leader);
  await openTab(app, 'Shares');
  await getVisibleText(app, 'No name').first().hover();

  await expect(async () => {
    await app.mouse.wheel(0, 600);
    await expect(getVisibleText(app, 'Dana')).toBeInViewport({timeout: 200});
  }).toPass({intervals: [50], timeout: 20_000});
});

test('a follow-up takes the share out of "Needs follow-up"', async ({
  openApp,
  page: recipientPage,
}) => {
  await recipientPage.goto(share.url);
  const app = await openApp(leader);
  await openTab(app, 'Shares');
  await openTab(app, 'Needs follow-up · 1');
  await pressButton(app, /Dana.*First hello/);

  await pressButton(app, 'Mark followed up');
  await getVisibleText(app, 'You followed up').waitFor();
  await pressButton(app, 'Back');

  await expect(getVisibleText(app, "You're all caught up")).toBeVisible();
});

test('a conversion can be undone on the same day', async ({openApp}) => {
  const app = await openShareDetail(openApp);

  await pressButton(app, 'Mark converted');
  await pressButton(app, 'Undo conversion');

  await expect(app.getByRole('button', {name: 'Mark converted'})).toBeEnabled();
  expect((await getShare()).convertedAt).toBeNull();
});

test('"That was me" removes an open that appeared live', async ({openApp, page: recipientPage}) => {
  const app = await openShareDetail(openApp);
  await recipientPage.goto(share.url);

  await pressButton(app, /^Opened/);
  await pressButton(app, 'That was me');

  await expect(getVisibleText(app, /^Not opened yet/)).toBeVisible();
});

test('"Send again" uses the new name and the same link', async ({openApp}) => {
  const app = await openShareDetail(openApp);
  await chooseMenuAction(app, /Change name/);
  await getField(app, 'Name').fill('Dani');
  await pressButton(app, 'Save name');
  await app.getByRole('heading', {name: 'Dani'}).waitFor();

  await chooseMenuAction(app, /Send again/);

  expect(await readShareSheet(app)).toBe(`Hi Dani, good to meet you.\n\n${share.url}`);
});

test('"Copy link" copies the tracked link', async ({openApp}) => {
  const app = await openShareDetail(openApp, {permissions: ['clipboard-read', 'clipboard-write']});

  await chooseMenuAction(app, /Copy link/);

  await expect.poll(() => app.evaluate(() => navigator.clipboard.readText())).toBe(share.url);
});

test('"I didn\'t send this" removes the share', async ({openApp}) => {
  const app = await openShareDetail(openApp);

  await chooseMenuAction(app, /I didn't send this/);
  await pressButton(app, 'Remove share');

  await expect(getVisibleText(app, 'No shares yet')).toBeVisible();
});
