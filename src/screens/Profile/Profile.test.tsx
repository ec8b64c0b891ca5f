import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {
  buildExpiredAccount,
  buildLeaderAccount,
  buildTeamlessAccount,
} from '../../../test/support/accounts';
import {buildAccount} from '../../../test/support/fixtures';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

async function openProfile(account = buildAccount()) {
  server.setReply('GET /me', account);
  const platform = renderApp();
  await pressLabel('Profile');
  await screen.findByText('maya@example.com');
  return platform;
}

async function saveName(displayName) {
  await openProfile();
  await pressLabel('Edit your name');
  await fillField('Your name', displayName);
  await pressLabel('Save');
}

test('a new name is saved and shown', async () => {
  server.setReply('PATCH /me', ({body}) => {
    const account = buildAccount('member', {user: {...buildAccount().user, ...body}});
    server.setReply('GET /me', account);
    return account;
  });
  await saveName('Maya Stone');
  expect(await screen.findByText('Maya Stone')).toBeOnTheScreen();
});

test('a name of 60 emoji is within the limit', async () => {
  await saveName('🌻'.repeat(60));
  expect((await server.waitForRequest('PATCH /me')).body.displayName).toBe('🌻'.repeat(60));
});

test('a failed save keeps the typed name', async () => {
  await saveName('Maya Stone');
  await screen.findByText(/can't reach Pitchkey/);
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya Stone');
});

test('"Manage subscription" opens the store', async () => {
  Linking.openURL.mockResolvedValueOnce(undefined);
  await openProfile();
  await pressText('Manage subscription');
  expect(Linking.openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

test('a granted subscription has no store link', async () => {
  const subscription = {...buildAccount().subscription, source: 'team_grant', productId: null};
  await openProfile(buildAccount('member', {subscription}));
  expect(screen.queryByText('Manage subscription')).not.toBeOnTheScreen();
});

test('a member has no team settings', async () => {
  await openProfile();
  expect(screen.queryByText('Team settings')).not.toBeOnTheScreen();
});

test('signing out removes the token', async () => {
  const {tokenStorage} = await openProfile();
  await pressText('Sign out');
  await pressLabel('Yes, sign out');
  await waitFor(async () => expect(await tokenStorage.getToken()).toBeNull());
});

test('an expired member can leave the team', async () => {
  server.setReply(
    'DELETE /membership',
    () => server.setReply('GET /me', buildTeamlessAccount()),
    204,
  );
  await openProfile(buildExpiredAccount());
  await pressText('Leave team');
  await pressLabel('Leave the team');
  expect(await screen.findByText("You're no longer on Team Summit.")).toBeOnTheScreen();
});

test('the deletion confirmation says that the store keeps billing', async () => {
  await openProfile();
  await pressText('Delete account');
  expect(await screen.findByText(/store keeps billing you until you cancel/)).toBeOnTheScreen();
});

test('a failed deletion is shown and keeps the session', async () => {
  const {tokenStorage} = await openProfile();
  await pressText('Delete account');
  await pressLabel('Delete my account');
  await screen.findByText(/can't reach Pitchkey/);
  expect(await tokenStorage.getToken()).toBe('test-token');
});

test('a deletion whose reply was lost is reported as done', async () => {
  const endSession = () => server.setProblem('DELETE /me', 401, 'not_signed_in', 'Sign in again.');
  server.setReply('DELETE /me', endSession, 502);
  await openProfile();
  await pressText('Delete account');
  await pressLabel('Delete my account');
  expect(await screen.findByText('Your account was deleted.')).toBeOnTheScreen();
});

test('a leader who wants to delete their account is sent to Team Settings first', async () => {
  await openProfile(buildLeaderAccount());
  await pressText('Delete account');
  await pressLabel('Open team settings');
  expect(await screen.findByText('Hand over the team')).toBeOnTheScreen();
});
