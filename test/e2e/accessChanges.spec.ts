import {randomUUID} from 'node:crypto';
import {
  callApi,
  createItem,
  createLeader,
  createMember,
  createShare,
  setSubscription,
} from './support/api';
import {expect, getVisibleText, openTab, pressButton, test} from './support/app';
import {findTeam, openTeamSettings, signIn} from './support/teams';

const TEAM_TEXT = /First hello|Just curious|Good morning/;

let leader;
let member;
let item;

test.beforeEach(async () => {
  leader = await createLeader();
  member = await createMember(leader);
  item = await createItem(leader, {recipientTitle: 'A message for you'});
  await callApi(leader, 'POST', '/posts', {id: randomUUID(), text: 'Good morning'});
  await createShare(member, item, {recipientName: 'Dana'});
});

/** Everything that the device keeps: the app's storage and the keyboard's cache. */
function readStoredText(app) {
  return app.evaluate(() => JSON.stringify([localStorage, window.platform.keyboardBridge.cache]));
}

async function openMemberApp(openApp) {
  const app = await openApp(member);
  await expect.poll(() => readStoredText(app)).toContain('First hello');
  await expect.poll(() => readStoredText(app)).toContain('Good morning');
  return app;
}

async function signOut(app) {
  await pressButton(app, 'Profile');
  await pressButton(app, 'Sign out');
  await pressButton(app, 'Yes, sign out');
}

const accessChanges = {
  removal: () => callApi(leader, 'DELETE', `/team/members/${member.userId}`),
  expiry: () => setSubscription(member, 'expired'),
  'team deletion': () => callApi(leader, 'DELETE', '/team'),
  'sign-out': signOut,
};

for (const [name, changeAccess] of Object.entries(accessChanges)) {
  test(`${name} clears the team's content from the device`, async ({openApp}) => {
    const app = await openMemberApp(openApp);
    await changeAccess(app);
    await expect.poll(() => readStoredText(app)).not.toMatch(TEAM_TEXT);
  });
}

test("the next user of a device sees none of the previous user's shares", async ({openApp}) => {
  const app = await openMemberApp(openApp);
  await openTab(app, 'Shares');
  await getVisibleText(app, 'Dana').waitFor();
  await signOut(app);
  await signIn(app, leader.email);
  await openTab(app, 'Shares');
  await expect(getVisibleText(app, 'No shares yet')).toBeVisible();
});

test('a member who switches teams sees nothing private of the first team', async ({openApp}) => {
  const {joinCode} = (await createLeader('Inês Carvalho', 'North Star')).team;
  const app = await openMemberApp(openApp);
  await pressButton(app, 'Profile');
  await pressButton(app, 'Leave team');
  await pressButton(app, 'Leave the team');
  await findTeam(app, `${joinCode.slice(0, 3)}-${joinCode.slice(3)} `.toLowerCase());
  await pressButton(app, 'Join team');

  for (const [tabName, expectedText] of [
    ['Library', 'Nothing here yet'],
    ['Feed', 'No posts yet'],
    ['Shares', 'Dana'],
  ]) {
    await openTab(app, tabName);
    await getVisibleText(app, expectedText).waitFor();
  }
  await expect(app.getByText(TEAM_TEXT)).toHaveCount(0);
});

test("a new leader's open app shows the drafts", async ({openApp}) => {
  await createItem(leader, {categoryId: item.categoryId, type: 'video', title: 'Customer story'});
  const app = await openMemberApp(openApp);
  await openTab(app, 'Library');
  await pressButton(app, /Just curious/);
  await callApi(leader, 'PUT', '/team/leader', {userId: member.userId});
  await expect(app.getByRole('button', {name: /Customer story.*Draft/})).toBeVisible();
});

test("a previous leader's device drops the drafts", async ({openApp}) => {
  await createItem(leader, {categoryId: item.categoryId, type: 'video', title: 'Customer story'});
  const app = await openApp(leader);
  await expect.poll(() => readStoredText(app)).toContain('Customer story');
  await callApi(leader, 'PUT', '/team/leader', {userId: member.userId});
  await expect.poll(() => readStoredText(app)).not.toContain('Customer story');
});

test('an expired leader can delete the team', async ({openApp}) => {
  await setSubscription(leader, 'expired');
  const app = await openApp(leader);
  await openTeamSettings(app);
  await pressButton(app, 'Delete team');
  await pressButton(app, 'Delete the team');
  await expect(app.getByRole('button', {name: 'Create a team'})).toBeVisible();
});

test("a former leader's post leaves an open feed when their account is deleted", async ({
  openApp,
}) => {
  const app = await openApp(await createMember(leader));
  await callApi(leader, 'PUT', '/team/leader', {userId: member.userId});
  await openTab(app, 'Feed');
  await getVisibleText(app, /^Former leader/).waitFor();
  await callApi(leader, 'DELETE', '/me');
  await expect(getVisibleText(app, 'No posts yet')).toBeVisible();
});
