import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  buildExpiredAccount,
  buildLeaderAccount,
  buildTeamlessAccount,
} from '../../../test/support/accounts';
import {buildCoLeaderAccount, buildMember, buildMemberPage} from '../../../test/support/members';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

async function openTeamSettings(account = buildLeaderAccount()) {
  server.setReply('GET /me', account);
  const platform = renderApp();
  await pressLabel('Profile');
  await pressText('Team settings');
  await screen.findByText(/^(Invite to|Renew to manage)/);
  return platform;
}

async function openMembers(reply) {
  server.setReply('GET /team/members', reply);
  await openTeamSettings();
  await pressText('Members');
}

async function saveShareGoal(text) {
  await openTeamSettings();
  await pressText('Daily goals');
  await fillField('Shares a day', text);
  await pressLabel('Save');
}

test.each([
  ['Copy code', 'K7M2QX'],
  ['Copy link', 'https://pitchkey.example/join/token'],
])('"%s" copies %s', async (label, expected) => {
  const {clipboard} = await openTeamSettings();
  await pressLabel(label);
  expect(clipboard.setText).toHaveBeenCalledWith(expected);
});

test('the shared invite holds the code and ends with the link', async () => {
  const {shareSheet} = await openTeamSettings();
  await pressLabel('Share invite');
  expect(shareSheet.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/K7M2QX.*\/join\/token$/s),
  );
});

describe('a new code whose reply is lost', () => {
  async function regenerateCode(accountReply, accountStatus) {
    await openTeamSettings();
    const loseReply = () => server.setReply('GET /me', accountReply, accountStatus);
    server.setReply('POST /team/join-code', loseReply, 502);
    await pressLabel('Get a new code');
    await pressLabel('Replace them');
  }

  test('is shown as new', async () => {
    await regenerateCode(buildLeaderAccount({joinCode: 'NEW234'}), 200);
    await screen.findByText('You have a new code and link.');
    expect(screen.getByText('NEW234')).toBeOnTheScreen();
  });

  test('is reported as unconfirmed while the server stays unreachable', async () => {
    await regenerateCode(undefined, 502);
    expect(await screen.findByText(/couldn't confirm/)).toBeOnTheScreen();
  });
});

test('a co-leader can neither hand over nor delete the team', async () => {
  await openTeamSettings(buildCoLeaderAccount());
  expect(screen.queryByText(/Hand over the team|Delete team/)).not.toBeOnTheScreen();
});

test('a removal says which of two members with one name is meant', async () => {
  const namesake = {
    userId: 'other',
    maskedEmail: 'x•••@example.org',
    joinedAt: '2026-03-02T12:00Z',
  };
  await openMembers(buildMemberPage([buildMember('Noor'), buildMember('Noor', namesake)]));
  fireEvent.press((await screen.findAllByLabelText('Remove Noor'))[1]);
  expect(await screen.findByText(/^Joined Mar 2, 2026 · x•••@example.org/)).toBeOnTheScreen();
});

test('a saved goal is shown', async () => {
  server.setReply('PATCH /team', ({body}) => {
    server.setReply('GET /me', buildLeaderAccount(body));
    return buildLeaderAccount(body).team;
  });
  await saveShareGoal('8');
  expect(await screen.findByText('8 shares, 3 follow-ups')).toBeOnTheScreen();
});

test.each(['', '-1', '501', '2.5'])('the goal "%s" shows its error', async text => {
  await saveShareGoal(text);
  expect(await screen.findByText('Enter a whole number from 0 to 500.')).toBeOnTheScreen();
});

test('cancelling the confirmation deletes nothing', async () => {
  await openTeamSettings();
  await pressText('Delete team');
  await pressLabel('Cancel');
  expect(server.getRequests('DELETE /team')).toEqual([]);
});

test('an expired leader can delete the team', async () => {
  server.setReply('DELETE /team', () => server.setReply('GET /me', buildTeamlessAccount()), 204);
  await openTeamSettings(buildExpiredAccount('leader'));
  await pressText('Delete team');
  await pressLabel('Delete the team');
  expect(await screen.findByLabelText('Create a team')).toBeOnTheScreen();
});

test('an expired leader is led to the plans', async () => {
  await openTeamSettings(buildExpiredAccount('leader'));
  await pressLabel('See the plans');
  expect(await screen.findByLabelText('Renew subscription')).toBeOnTheScreen();
});

describe('the invitation on Home', () => {
  const leader = buildMember('Maya', {role: 'leader', isOwner: true});

  beforeEach(() => {
    server.setReply('GET /me', buildLeaderAccount());
    server.setReply('GET /team/members', buildMemberPage([leader]));
    renderApp();
  });

  test('leads a leader without members to the code', async () => {
    await pressText('Invite your team');
    expect(await screen.findByText('K7M2QX')).toBeOnTheScreen();
  });

  test('disappears when someone joins', async () => {
    await screen.findByText('Invite your team');
    server.setReply('GET /team/members', buildMemberPage([leader, buildMember('Noor')]));
    await server.emitEvent('team:updated', {teamId: 'team-1'});
    await waitFor(() => expect(screen.queryByText('Invite your team')).not.toBeOnTheScreen());
  });
});

test('search asks the server, so that it covers members who are not loaded', async () => {
  await openMembers(({query}) =>
    buildMemberPage([buildMember(query.search === 'fel' ? 'Felix' : 'Noor')]),
  );
  await fillField('Search by name', 'fel');
  expect(await screen.findByText('Felix')).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  await openMembers(({query}) =>
    query.cursor
      ? buildMemberPage([buildMember('Felix')])
      : buildMemberPage([buildMember('Noor')], 'next'),
  );
  fireEvent(await screen.findByText('Noor'), 'endReached');
  expect(await screen.findByText('Felix')).toBeOnTheScreen();
});

test('someone who joins appears without a refresh', async () => {
  await openMembers(buildMemberPage([]));
  await screen.findByText("It's just you so far");
  server.setReply('GET /team/members', buildMemberPage([buildMember('Noor')]));
  await server.emitEvent('team:updated', {teamId: 'team-1'});
  expect(await screen.findByText('Noor')).toBeOnTheScreen();
});

test('a removed member can be allowed to rejoin', async () => {
  server.setReply('DELETE /team/removals/Noor', undefined, 204);
  await openMembers(({query}) =>
    buildMemberPage(query.status === 'removed' ? [buildMember('Noor', {status: 'removed'})] : []),
  );
  await pressText(/^Removed/);
  await pressLabel('Allow Noor to rejoin');
  await pressLabel('Allow to rejoin');
  expect(await server.waitForRequest('DELETE /team/removals/Noor')).toBeDefined();
});

test('a member without a subscription cannot be chosen as leader', async () => {
  server.setReply(
    'GET /team/members',
    buildMemberPage([buildMember('Noor', {isSubscribed: false})]),
  );
  await openTeamSettings();
  await pressText('Hand over the team');
  expect(await screen.findByLabelText('Choose Noor')).toBeDisabled();
});
