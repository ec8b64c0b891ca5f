import {
  callApi,
  createItem,
  createLeader,
  createMember,
  createUser,
  setSubscription,
} from './support/api';
import {expect, getField, getVisibleText, pressButton, test} from './support/app';
import {
  enterJoinCode,
  findTeam,
  openInviteLink,
  openTeamSettings,
  signUp,
  subscribeAndCreateTeam,
} from './support/teams';

function getTab(app, name) {
  return app.getByRole('tab', {name, exact: true});
}

async function subscribeAndJoin(app) {
  await getVisibleText(app, 'Led by Jordan Okafor').waitFor();
  await pressButton(app, 'Continue');
  await pressButton(app, 'Subscribe and join');
}

test('acceptance 1: an invalid code shows "Code not found" and does not open Subscribe', async ({
  openApp,
}) => {
  const app = await openApp(await createUser());
  await findTeam(app, 'ABC12Z');
  await expect(getVisibleText(app, 'Code not found')).toBeVisible();
  await expect(app.getByRole('heading', {name: 'Subscribe'})).toHaveCount(0);
});

test('acceptance 11: an expired subscription shows Subscribe and no Library', async ({openApp}) => {
  const member = await createMember(await createLeader());
  await setSubscription(member, 'expired');
  const app = await openApp(member);
  await expect(app.getByRole('heading', {name: 'Subscribe', exact: true})).toBeVisible();
  await expect(getTab(app, 'Library')).toHaveCount(0);
  await expect(callApi(member, 'GET', '/library')).rejects.toThrow('402');
});

test('acceptance 12: after regeneration the old code fails and the new code joins', async ({
  openApp,
}) => {
  const leader = await createLeader();
  const leaderApp = await openApp(leader);
  await openTeamSettings(leaderApp);
  await pressButton(leaderApp, 'Get a new code');
  await pressButton(leaderApp, 'Replace them');
  await getVisibleText(leaderApp, 'You have a new code and link.').waitFor();
  const newCode = await getVisibleText(leaderApp, /^[A-Z2-9]{6}$/).textContent();

  const app = await openApp(await createUser());
  await findTeam(app, leader.team.joinCode);
  await expect(getVisibleText(app, 'Code not found')).toBeVisible();
  await enterJoinCode(app, newCode);
  await subscribeAndJoin(app);
  await expect(getTab(app, 'Home')).toHaveAttribute('aria-selected', 'true');
});

test('an invite link survives sign-up and purchase', async ({openApp}) => {
  const {team} = await createLeader();
  const app = await openApp();
  await openInviteLink(app, team.inviteUrl);
  await signUp(app);
  await subscribeAndJoin(app);
  await expect(getTab(app, 'Library')).toBeVisible();
});

test('a code that is regenerated during the purchase is replaced without a second payment', async ({
  openApp,
}) => {
  const leader = await createLeader();
  const app = await openApp(await createUser());
  await findTeam(app, leader.team.joinCode);
  await pressButton(app, 'Continue');
  const {joinCode} = await callApi(leader, 'POST', '/team/join-code');
  await pressButton(app, 'Subscribe and join');
  await getVisibleText(app, /That invite no longer works.*won't pay again/).waitFor();
  await enterJoinCode(app, joinCode);
  await pressButton(app, 'Join team');
  await expect(getTab(app, 'Library')).toBeVisible();
});

test('a new leader lands on the Library tab', async ({openApp}) => {
  const app = await openApp(await createUser());
  await subscribeAndCreateTeam(app);
  await expect(getTab(app, 'Library')).toHaveAttribute('aria-selected', 'true');
});

test("removal moves the member's open app to Welcome", async ({openApp}) => {
  const leader = await createLeader();
  const memberApp = await openApp(await createMember(leader));
  await getTab(memberApp, 'Library').waitFor();
  const leaderApp = await openApp(leader);
  await openTeamSettings(leaderApp);
  await pressButton(leaderApp, /^Members/);
  await pressButton(leaderApp, 'Remove Maya Rivera');
  await pressButton(leaderApp, 'Remove from team');
  await expect(getVisibleText(memberApp, "You're no longer on Team Summit.")).toBeVisible();
});

test('expiry during use shows Subscribe, and renewing brings the library back', async ({
  openApp,
}) => {
  const leader = await createLeader();
  await createItem(leader);
  const app = await openApp(leader);
  await getTab(app, 'Library').waitFor();
  await setSubscription(leader, 'expired');
  await pressButton(app, 'Renew subscription');
  await getTab(app, 'Library').click();
  await expect(app.getByRole('button', {name: 'Just curious'})).toBeVisible();
});

test('a leader hands the team over and then deletes their account', async ({openApp}) => {
  const leader = await createLeader();
  const member = await createMember(leader);
  const app = await openApp(leader);
  await openTeamSettings(app);
  await pressButton(app, /^Hand over the team/);
  await pressButton(app, 'Choose Maya Rivera');
  await pressButton(app, 'Hand over');
  await getVisibleText(app, "You're a member").waitFor();
  await pressButton(app, 'Delete account');
  await pressButton(app, 'Delete my account');
  await expect(getField(app, 'Email')).toBeVisible();
  expect((await callApi(member, 'GET', '/me')).membership.role).toBe('leader');
});

test("the invite page's button copies the code", async ({page, context}) => {
  const {team} = await createLeader();
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(team.inviteUrl);
  await pressButton(page, 'Copy code');
  await page.getByText('Copied').waitFor();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(team.joinCode);
});
