import {callApi, createLeader, createMember, createUser, setSubscription} from '../e2e/support/api';
import {expect, getField, pressButton, test} from '../e2e/support/app';
import {
  configureBilling,
  enterJoinCode,
  findTeam,
  openInviteLink,
  openTeamSettings,
} from '../e2e/support/teams';
import {captureScreen, captureWithText, failRequests, stallRequests} from './support/capture';

const LONG_NAME = 'Maximiliana Wolkenstein-Featherstonehaugh de la Cruz Santos';
const LONG_TEAM_NAME = 'The Greater Northwestern Wellness and Nutrition Collective';

async function openSubscribe(openApp, billingSettings = {}) {
  const app = await openApp(await createUser());
  await findTeam(app, (await createLeader()).team.joinCode);
  await configureBilling(app, billingSettings);
  await pressButton(app, 'Continue');
  return app;
}

test('joining', async ({openApp}) => {
  const app = await openApp(await createUser());
  await captureWithText(app, 'I was invited', 'welcome');
  await pressButton(app, 'Profile');
  await captureWithText(app, 'None', 'profile-no-team');
  await pressButton(app, 'Back');
  await findTeam(app, 'ABC12Z');
  await captureWithText(app, 'Code not found', 'join-not-found');
  await enterJoinCode(app, (await createLeader()).team.joinCode);
  await captureWithText(app, 'Led by Jordan Okafor', 'join-preview');
  await pressButton(app, 'Continue');
  await captureWithText(app, '$79.99', 'subscribe');
  await configureBilling(app, {outcome: 'refuse'});
  await pressButton(app, 'Subscribe and join');
  await captureWithText(app, /declined/, 'subscribe-refused');
  await configureBilling(app, {outcome: 'pending'});
  await pressButton(app, 'Subscribe and join');
  await captureWithText(app, /waiting for approval/, 'subscribe-pending');
  await configureBilling(app, {outcome: 'succeed'});
  await failRequests(app, /subscription\/verify/);
  await pressButton(app, 'Subscribe and join');
  await captureWithText(app, /can't reach/, 'subscribe-unconfirmed');
  await app.unrouteAll();
  await failRequests(app, /memberships/);
  await pressButton(app, 'Try again');
  await captureWithText(app, "You're subscribed", 'subscribe-paid');
});

test('invite links', async ({openApp}) => {
  const leader = await createLeader(LONG_NAME, LONG_TEAM_NAME);
  const app = await openApp(await createUser());
  await stallRequests(app, /invites\/lookup/);
  await openInviteLink(app, leader.team.inviteUrl);
  await captureWithText(app, "You're invited", 'join-loading');
  await failRequests(app, /invites\/lookup/);
  await app.reload();
  await captureWithText(app, "That didn't load", 'join-error');
  await app.unrouteAll({behavior: 'ignoreErrors'});
  await app.reload();
  await captureWithText(app, LONG_TEAM_NAME, 'join-long-names');
  await callApi(leader, 'POST', '/team/join-code');
  await app.reload();
  await captureWithText(app, /no longer works/, 'join-outdated');
});

test('creating a team', async ({openApp}) => {
  const app = await openApp(await createUser());
  await pressButton(app, 'Create a team');
  await captureWithText(app, 'Name your team', 'create-team');
  await app.context().setOffline(true);
  await pressButton(app, 'Continue');
  await captureWithText(app, /You're offline/, 'create-team-offline');
  await app.context().setOffline(false);
  await getField(app, 'Team name').fill(LONG_TEAM_NAME);
  await pressButton(app, 'Continue');
  await captureWithText(app, '$79.99', 'subscribe-create');
});

test('a removed member with a long name', async ({openApp}) => {
  const leader = await createLeader('Jordan Okafor', LONG_TEAM_NAME);
  const member = await createMember(leader, LONG_NAME);
  const app = await openApp(member);
  await expect(app.getByRole('tab', {name: 'Library'})).toBeVisible();
  await callApi(leader, 'DELETE', `/team/members/${member.userId}`);
  await captureWithText(app, /no longer on/, 'welcome-removed');
});

test('subscribing without a store', async ({openApp}) => {
  const app = await openSubscribe(openApp, {canPurchase: false});
  await captureWithText(app, 'Check again', 'subscribe-unavailable');
});

test('subscribing while the store is slow', async ({openApp}) => {
  const app = await openSubscribe(openApp, {outcome: 'timeout', timeoutMs: 600_000});
  await captureWithText(app, 'Join Team Summit', 'subscribe-loading');
});

test('an expired leader with long names', async ({openApp}) => {
  const leader = await createLeader(LONG_NAME, LONG_TEAM_NAME);
  await setSubscription(leader, 'expired');
  const app = await openApp(leader);
  await captureWithText(app, '$79.99', 'subscribe-expired');
  await pressButton(app, 'Profile');
  await captureWithText(app, 'Ended', 'profile-expired');
  await pressButton(app, /^Team settings/);
  await captureWithText(app, 'Delete team', 'team-settings-expired');
});

test('profile', async ({openApp}) => {
  const app = await openApp(await createMember(await createLeader()));
  await pressButton(app, 'Profile');
  await captureWithText(app, 'Manage subscription', 'profile');
  await pressButton(app, 'Delete account');
  await captureWithText(app, 'Delete my account', 'profile-delete');
  await pressButton(app, 'Cancel');
  await app.context().setOffline(true);
  await captureWithText(app, /You're offline/, 'profile-offline');
});

test('profile while a payment is due', async ({openApp}) => {
  const member = await createMember(await createLeader());
  await setSubscription(member, 'grace');
  const app = await openApp(member);
  await pressButton(app, 'Profile');
  await captureWithText(app, 'Unpaid', 'profile-grace');
  await pressButton(app, 'Edit your name');
  await getField(app, 'Your name').fill(`${LONG_NAME} the Third`);
  await pressButton(app, 'Save');
  await captureWithText(app, /at most 60/, 'profile-name-invalid');
});

test('team settings with a long name, offline', async ({openApp}) => {
  const app = await openApp(await createLeader('Jordan Okafor', LONG_TEAM_NAME));
  await openTeamSettings(app);
  await pressButton(app, /^Hand over the team/);
  await captureWithText(app, 'Nobody to hand over to', 'team-transfer-empty');
  await pressButton(app, 'Back');
  await app.context().setOffline(true);
  await captureWithText(app, /You're offline/, 'team-settings-long-offline');
  await pressButton(app, 'Delete team');
  await captureWithText(app, 'Delete the team', 'team-delete');
});

test('team settings', async ({openApp}) => {
  const leader = await createLeader();
  for (const name of ['Noor Haddad', LONG_NAME, 'Inês Carvalho', 'Maya Rivera']) {
    await createMember(leader, name);
  }
  await setSubscription(await createMember(leader, 'Felix Brandt'), 'expired');
  await callApi(
    leader,
    'DELETE',
    `/team/members/${(await createMember(leader, 'Sam Lee')).userId}`,
  );
  const app = await openApp(leader);
  await openTeamSettings(app);
  await captureWithText(app, '6 people', 'team-settings');
  await pressButton(app, /^Daily goals/);
  await captureWithText(app, 'Shares a day', 'team-goals');
  await pressButton(app, 'Cancel');
  await pressButton(app, /^Hand over the team/);
  await captureWithText(app, 'Noor Haddad', 'team-transfer');
  await pressButton(app, 'Back');
  await pressButton(app, /^Members/);
  await captureWithText(app, 'Noor Haddad', 'members');
  await app.getByRole('tab', {name: /^Removed/}).click();
  await captureWithText(app, 'Sam Lee', 'members-removed');
});

test('member list states', async ({openApp}) => {
  const app = await openApp(await createLeader());
  const searchBox = app.getByRole('searchbox', {name: 'Search by name'});
  await openTeamSettings(app);
  await pressButton(app, /^Members/);
  await captureWithText(app, "It's just you so far", 'members-empty');
  await searchBox.fill('Xavier');
  await captureWithText(app, 'No matches', 'members-no-match');
  await failRequests(app, /search=failing/);
  await searchBox.fill('failing');
  await captureWithText(app, "That didn't load", 'members-error');
  await stallRequests(app, /search=stalled/);
  await searchBox.fill('stalled');
  await expect(app.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  await captureScreen(app, 'members-loading');
});

test('subscribing when the store does not answer', async ({openApp}) => {
  const app = await openSubscribe(openApp, {outcome: 'timeout', timeoutMs: 0});
  await captureWithText(app, /took too long/, 'subscribe-error');
});
