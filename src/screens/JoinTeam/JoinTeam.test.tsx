import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {buildTeamlessAccount} from '../../../test/support/accounts';
import {createFakePlatform, getStoredText} from '../../../test/support/createFakePlatform';
import {buildAccount} from '../../../test/support/fixtures';
import {fillField, pressLabel, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

const preview = {
  teamName: 'Team Summit',
  leaderName: 'Jordan Okafor',
  memberCount: 12,
  isSubscriptionRequired: true,
};

function launchWithInvite(platform = createFakePlatform()) {
  Linking.getInitialURL.mockResolvedValueOnce('pitchkey://join/token-1');
  return renderApp(platform);
}

async function submitCode() {
  renderApp();
  await pressLabel('Join a team');
  await fillField('Team code', 'k7m-2qx');
  await pressLabel('Find my team');
}

beforeEach(() => {
  server.setReply('GET /me', buildTeamlessAccount());
  server.setReply('POST /invites/lookup', preview);
});

test('a code shows the team before Subscribe', async () => {
  await submitCode();
  await screen.findByText('12 members');
  await pressLabel('Continue');
  expect(await screen.findByText('Join Team Summit')).toBeOnTheScreen();
});

test('a user who needs no subscription skips Subscribe', async () => {
  server.setReply('POST /invites/lookup', {...preview, isSubscriptionRequired: false});
  server.setReply('POST /memberships', () => {
    server.setReply('GET /me', buildAccount());
    return buildAccount().membership;
  });
  await submitCode();
  await pressLabel('Join team');
  expect(await screen.findByLabelText('Library')).toBeOnTheScreen();
});

test('a refusal keeps the typed code', async () => {
  server.setProblem('POST /invites/lookup', 403, 'removed_from_team', 'You were removed.');
  await submitCode();
  await screen.findByText('You were removed.');
  expect(screen.getByLabelText('Team code')).toHaveDisplayValue('k7m-2qx');
});

test('an invite link opens the team', async () => {
  launchWithInvite();
  await screen.findByText('Led by Jordan Okafor');
  expect(server.getRequests('POST /invites/lookup')[0].body).toEqual({inviteToken: 'token-1'});
});

test('an invite that arrives while signed out survives a restart', async () => {
  const platform = launchWithInvite(createFakePlatform(null));
  await waitFor(() => expect(getStoredText(platform)).toContain('token-1'));
  screen.unmount();
  await platform.tokenStorage.setToken('test-token');
  renderApp(platform);
  expect(await screen.findByText('Led by Jordan Okafor')).toBeOnTheScreen();
});

test('an outdated invite link asks for the new code', async () => {
  server.setProblem('POST /invites/lookup', 404, 'invite_not_found', 'Code not found');
  launchWithInvite();
  expect(await screen.findByText(/Ask your leader for the new code/)).toBeOnTheScreen();
});

test('an invite link that fails to load can be retried', async () => {
  server.setProblem('POST /invites/lookup', 500, 'internal_error', 'Server trouble.');
  launchWithInvite();
  await screen.findByText('Server trouble.');
  server.setReply('POST /invites/lookup', preview);
  await pressLabel('Try again');
  expect(await screen.findByText('Led by Jordan Okafor')).toBeOnTheScreen();
});

test('going back discards the invite', async () => {
  launchWithInvite();
  await screen.findByText('Led by Jordan Okafor');
  await pressLabel('Back');
  await pressLabel('Join a team');
  expect(await screen.findByLabelText('Team code')).toBeOnTheScreen();
});

describe('an invite link for a user with a stored team', () => {
  function refuseLookup(isSameTeam) {
    const problem = {status: 409, code: 'already_on_a_team', title: 'On a team.', isSameTeam};
    server.setReply('POST /invites/lookup', problem, 409);
  }

  beforeEach(() => server.setReply('GET /me', buildAccount()));

  test('tells them that they already have a team', async () => {
    refuseLookup(false);
    launchWithInvite();
    expect(await screen.findByText(/You're already on Team Summit/)).toBeOnTheScreen();
  });

  test("just opens the app if it is their own team's", async () => {
    refuseLookup(true);
    const platform = launchWithInvite();
    await waitFor(() => expect(server.getRequests('POST /invites/lookup')).not.toEqual([]));
    await waitFor(() => expect(getStoredText(platform)).not.toContain('token-1'));
    expect(screen.queryByText(/You're already on/)).not.toBeOnTheScreen();
  });

  test('opens the invite if they lost that team while the app was closed', async () => {
    const platform = renderApp();
    await waitFor(() => expect(getStoredText(platform)).toContain('Team Summit'));
    screen.unmount();
    server.setReply('GET /me', buildTeamlessAccount());
    launchWithInvite(platform);
    expect(await screen.findByText('Led by Jordan Okafor')).toBeOnTheScreen();
  });
});
