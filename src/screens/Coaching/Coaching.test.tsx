import {screen, waitFor} from '@testing-library/react-native';
import {buildLeaderAccount} from '../../../test/support/accounts';
import {buildAccount} from '../../../test/support/fixtures';
import {
  buildCoLeaderAccount,
  buildMember,
  buildMemberDetail,
  buildMemberPage,
} from '../../../test/support/members';
import {pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

const summary = {
  memberCount: 300,
  sharedThisWeekCount: 102,
  countsByGroup: {slowing_down: 14, not_started: 31, new: 6, first_conversion: 0},
};

beforeEach(() => {
  server.setReply('GET /me', buildLeaderAccount());
  server.setReply('GET /team/coaching', summary);
  server.setReply('GET /team/coaching/members', ({query}) =>
    buildMemberPage(query.group === 'slowing_down' ? [buildMember('Noor')] : []),
  );
});

async function openMember(detail = buildMemberDetail()) {
  server.setReply('GET /team/members/Noor', detail);
  renderApp();
  await pressLabel('Slowing down: 14');
  await pressText('Noor');
  await screen.findByText('Shares by week');
}

async function chooseAction(label) {
  await pressLabel('Member options');
  await pressText(label);
  await pressLabel(label);
}

test("a leader's Home says how many members shared this week", async () => {
  renderApp();
  expect(await screen.findByText('102 of 300 shared this week')).toBeOnTheScreen();
});

test("a member's Home has no team card", async () => {
  server.setReply('GET /me', buildAccount());
  renderApp();
  await screen.findByText('No opens yet');
  expect(screen.queryByText('Your team')).not.toBeOnTheScreen();
});

test('a failed team card can be retried', async () => {
  server.setReply('GET /team/coaching', undefined, 502);
  renderApp();
  await screen.findByLabelText('Load your team again');
  server.setReply('GET /team/coaching', summary);
  await pressLabel('Load your team again');
  expect(await screen.findByLabelText('Not started: 31')).toBeOnTheScreen();
});

test('an empty group says who would be in it', async () => {
  renderApp();
  await pressLabel('First conversion: 0');
  expect(await screen.findByText(/after their first conversion/)).toBeOnTheScreen();
});

test('Member Detail shows the weeks, the rates and what is missing', async () => {
  const fields = [
    {name: 'Shop', hasValue: true},
    {name: 'Booking', hasValue: false},
  ];
  await openMember(buildMemberDetail(undefined, {fields}));
  expect(screen.getByLabelText('Week of Dec 21: 22')).toBeOnTheScreen();
  expect(screen.getByLabelText('Opened in these four weeks: 46%')).toBeOnTheScreen();
  expect(screen.getByText('Booking is missing')).toBeOnTheScreen();
});

test('a promotion whose reply is lost is reported as done', async () => {
  const promotedDetail = buildMemberDetail(buildMember('Noor', {role: 'leader'}));
  server.setReply(
    'PUT /team/members/Noor/role',
    () => server.setReply('GET /team/members/Noor', promotedDetail),
    502,
  );
  await openMember();
  await chooseAction('Make co-leader');
  expect(await screen.findByText('Noor is now a co-leader.')).toBeOnTheScreen();
});

test('a removal that never arrived is reported as failed', async () => {
  await openMember();
  await chooseAction('Remove from team');
  expect(await screen.findByText(/can't reach Pitchkey/)).toBeOnTheScreen();
});

test('a co-leader may remove a member, but not promote them', async () => {
  server.setReply('GET /me', buildCoLeaderAccount());
  await openMember();
  await pressLabel('Member options');
  await screen.findByText('Remove from team');
  expect(screen.queryByText(/co-leader|Hand over/)).not.toBeOnTheScreen();
});

test('a co-leader has no action on another leader', async () => {
  server.setReply('GET /me', buildCoLeaderAccount());
  await openMember(buildMemberDetail(buildMember('Noor', {role: 'leader'})));
  expect(screen.queryByLabelText('Member options')).not.toBeOnTheScreen();
});

test('a member who leaves while their page is open is shown as gone', async () => {
  await openMember();
  server.setProblem('GET /team/members/Noor', 404, 'member_not_found', 'Gone.');
  await server.emitEvent('team:updated', {teamId: 'team-1'});
  expect(await screen.findByText('No longer on the team')).toBeOnTheScreen();
});

test('a demotion closes Member Detail', async () => {
  await openMember();
  server.setReply('GET /me', buildAccount());
  await server.emitEvent('team:updated', {teamId: 'team-1'});
  await waitFor(() => expect(screen.queryByText('Shares by week')).not.toBeOnTheScreen());
});
