import {createItem, createLeader, createMember, createShare} from './support/api';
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
import {signUp, subscribeAndCreateTeam} from './support/teams';

async function addCategoryWithScript(app) {
  await pressButton(app, 'Add a category');
  await getField(app, 'Category name').fill('Skeptical');
  await pressButton(app, 'Save category');
  await pressButton(app, /Skeptical/);
  await pressButton(app, 'Add an item');
  await getField(app, 'Title').fill('Is it worth it?');
  await getField(app, 'Message').fill('Hi {first_name}, fair question.');
  await pressButton(app, 'Add a version');
  await getField(app, 'Version name').last().fill('Direct');
  await getField(app, 'Message').last().fill('Yes, {first_name}.');
  await pressButton(app, 'Save');
}

async function openNewScript(openApp) {
  const leader = await createLeader();
  await createItem(leader);
  const app = await openApp(leader);
  await openItem(app);
  return app;
}

test('a new leader goes from sign-in to an opened link', async ({openApp, page: recipientPage}) => {
  const app = await openApp();
  await signUp(app, 'Jordan Okafor');
  await subscribeAndCreateTeam(app);
  await addCategoryWithScript(app);
  await pressButton(app, /Is it worth it/);
  await getField(app, 'Who is it for?').fill('Dana');
  await pressButton(app, 'Share with Dana');
  const link = (await readShareSheet(app)).split('\n').at(-1);
  await pressButton(app, 'Back');
  await openTab(app, 'Shares');
  await getVisibleText(app, 'Sent').waitFor();

  await recipientPage.goto(link);

  await expect(app.getByRole('img', {name: 'Needs follow-up'})).toBeVisible();
});

test("acceptance 2: a new script's two versions reach a member's device", async ({openApp}) => {
  const leader = await createLeader();
  const memberApp = await openApp(await createMember(leader));
  const leaderApp = await openApp(leader);
  await openTab(leaderApp, 'Library');

  await addCategoryWithScript(leaderApp);

  await openItem(memberApp, 'Skeptical', 'Is it worth it?');
  await expect(getVisibleText(memberApp, 'Hi {first_name}, fair question.')).toBeVisible();
  await memberApp.getByRole('tab', {name: 'Direct'}).click();
  await expect(getVisibleText(memberApp, 'Yes, {first_name}.')).toBeVisible();
});

test('acceptance 3: sharing with a name sends it with a tracked link, as Sent', async ({
  openApp,
}) => {
  const app = await openNewScript(openApp);

  await getField(app, 'Who is it for?').fill('Dana');
  await pressButton(app, 'Share with Dana');

  expect(await readShareSheet(app)).toMatch(/^Hi Dana, good to meet you\.\n\nhttp.+\/s\/\w{8}$/);
  await pressButton(app, 'Back');
  await openTab(app, 'Shares');
  await expect(getVisibleText(app, 'Sent')).toBeVisible();
});

test('acceptance 4: a blank name leaves no brace', async ({openApp}) => {
  const app = await openNewScript(openApp);

  await pressButton(app, 'Share');

  expect(await readShareSheet(app)).toMatch(/^Hi, good to meet you\.\n\n[^{}]+$/);
});

test('a browser open shows Opened without a refresh', async ({openApp, page: recipientPage}) => {
  const leader = await createLeader();
  const share = await createShare(leader, await createItem(leader), {recipientName: 'Dana'});
  const app = await openApp(leader);
  await openTab(app, 'Shares');
  await getVisibleText(app, 'Sent').waitFor();

  await recipientPage.goto(share.url);

  // The filter's chip is the other match.
  await expect(getVisibleText(app, 'Opened')).toHaveCount(2);
});
