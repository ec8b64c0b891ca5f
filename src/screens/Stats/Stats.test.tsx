import {screen, waitFor} from '@testing-library/react-native';
import moment from 'moment';
import {buildAccount} from '../../../test/support/fixtures';
import {buildMemberDetail} from '../../../test/support/members';
import {
  fillField,
  pressLabel,
  pressRetry,
  pressText,
  renderApp,
} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {addWeeks, formatWeekRange, getWeekStart} from './weeks';

function buildCounts(shareCount = 0, followUpCount = 0) {
  return {shareCount, followUpCount, conversionCount: 0};
}

function buildWeek({weekStart}, overrides = {}) {
  const dates = [0, 1, 2, 3, 4, 5, 6].map(index =>
    moment(weekStart).add(index, 'days').format('YYYY-MM-DD'),
  );
  return {
    today: dates[6],
    weekStart,
    previousWeekStart: addWeeks(weekStart, -1),
    totals: buildCounts(31),
    previousTotals: buildCounts(26),
    days: dates.map((date, index) => ({date, ...buildCounts(index === 3 ? 31 : 0)})),
    dailyShareGoal: 5,
    dailyFollowUpGoal: 3,
    ...overrides,
  };
}

function buildMember(displayName, shareCount = 0, followUpCount = 0) {
  const counts = buildCounts(shareCount, followUpCount);
  return {userId: displayName, displayName, isActive: true, ...counts, openRatePct: null};
}

function buildItemStats(title, shareCount, openedCount) {
  const openRatePct = Math.round((openedCount / shareCount) * 100);
  const watchFields = {watchedCount: 0, watchRatePct: null, averageWatchPct: null};
  const readFields = {readCount: 3, readRatePct: 30, averageViewedPageCount: 9, pageCount: 12};
  return {
    ...readFields,
    itemId: title,
    title,
    type: 'pdf',
    shareCount,
    openedCount,
    openRatePct,
    ...watchFields,
  };
}

async function openStats(overrides = {}) {
  server.setReply('GET /stats/week', ({query}) => buildWeek(query, overrides));
  renderApp();
  await pressLabel('Stats');
}

async function openTeamStats(overrides) {
  server.setReply('GET /me', buildAccount('leader'));
  server.setReply('GET /stats/team', ({query}) =>
    buildWeek(query, {
      members: [],
      items: [],
      activeMemberCount: 1,
      timeZone: 'America/Los_Angeles',
      ...overrides,
    }),
  );
  await openStats();
  await pressText('Team');
}

async function openMemberTable(listMembers) {
  server.setReply('GET /stats/team/members', ({query}) => ({
    members: listMembers(query),
    nextCursor: null,
  }));
  await openTeamStats({members: [buildMember('Top')]});
  await pressLabel('See all members');
  await screen.findByLabelText('Search members');
}

function getTexts(pattern) {
  return screen.getAllByText(pattern).map(element => element.props.children);
}

test('the week is compared with the last', async () => {
  await openStats();
  expect(await screen.findByLabelText('Shares: 31. Last week: 26')).toHaveTextContent(/\+5/);
});

test('the chart shows the count of each day', async () => {
  await openStats();
  expect(await screen.findByLabelText('Thursday: 31')).toBeOnTheScreen();
});

test('the previous arrow requests the week before', async () => {
  await openStats();
  await screen.findByText('This week');
  await pressLabel('Previous week');
  await screen.findAllByText('Week before');
  expect(server.getRequests('GET /stats/week').at(-1).query.weekStart).toBe(
    addWeeks(getWeekStart(Date.now()), -1),
  );
});

test('the previous arrow is disabled without earlier activity', async () => {
  await openStats({previousWeekStart: null});
  await screen.findByText('This week');
  expect(screen.getByLabelText('Previous week')).toBeDisabled();
});

test('a week without activity points to the library', async () => {
  await openStats({totals: buildCounts()});
  expect(await screen.findByText('A quiet week')).toBeOnTheScreen();
});

test('two weeks without activity are not compared', async () => {
  await openStats({totals: buildCounts(), previousTotals: buildCounts()});
  await screen.findByText('A quiet week');
  expect(screen.queryByText('This week')).not.toBeOnTheScreen();
});

test('a team without activity points to the invite', async () => {
  await openTeamStats({totals: buildCounts()});
  await pressLabel('Invite members');
  expect(await screen.findByText('Team settings')).toBeOnTheScreen();
});

test('a failed request can be retried', async () => {
  renderApp();
  await pressLabel('Stats');
  await screen.findByText("That didn't load");
  await pressRetry(() => server.setReply('GET /stats/week', ({query}) => buildWeek(query)));
  expect(await screen.findByText('This week')).toBeOnTheScreen();
});

test('a member has no Team view', async () => {
  await openStats();
  await screen.findByText('This week');
  expect(screen.queryByText('Team')).not.toBeOnTheScreen();
});

test('the member table is sorted by the pressed column, and again in reverse', async () => {
  await openMemberTable(({sort, direction}) => [buildMember(`${sort} ${direction}`)]);
  await pressLabel('Sort by follow-ups');
  await screen.findByText('followUpCount descending');
  await pressLabel('Sort by follow-ups, now descending');
  expect(await screen.findByText('followUpCount ascending')).toBeOnTheScreen();
});

test('member search covers members who are not loaded', async () => {
  await openMemberTable(({search}) => [buildMember(search === 'INES' ? 'Inês' : 'Ben')]);
  await fillField('Search members', 'INES');
  expect(await screen.findByText('Inês')).toBeOnTheScreen();
});

test('a row of the member table opens Member Detail', async () => {
  server.setReply('GET /team/members/Noor', buildMemberDetail());
  await openMemberTable(() => [buildMember('Noor')]);
  await pressText('Noor');
  expect(await screen.findByText('Shares by week')).toBeOnTheScreen();
});

test("a former leader loses the team's table after a refusal", async () => {
  await openMemberTable(() => [buildMember('Ben')]);
  await screen.findByText('Ben');
  server.setReply('GET /me', buildAccount());
  server.setProblem('GET /stats/team/members', 403, 'not_the_leader', 'Only your leader can.');
  await pressLabel('Sort by follow-ups');
  await waitFor(() => expect(screen.queryByLabelText('Search members')).not.toBeOnTheScreen());
  expect(screen.queryByText(/^(Ben|Top)$/, {includeHiddenElements: true})).not.toBeOnTheScreen();
});

test('Monday morning is a new week, and a team with members is not told to invite', async () => {
  await openTeamStats({
    totals: buildCounts(),
    today: getWeekStart(Date.now()),
    activeMemberCount: 9,
  });
  await screen.findByText('A new week');
  expect(screen.queryByText(/Invite/)).not.toBeOnTheScreen();
});

test("a past week's export names that week", async () => {
  await openTeamStats({});
  await screen.findByLabelText('Export this week');
  await pressLabel('Previous week');
  const range = formatWeekRange(addWeeks(getWeekStart(Date.now()), -1), Date.now());
  expect(await screen.findByLabelText(`Export ${range}`)).toBeOnTheScreen();
});

test('team stats name their time zone', async () => {
  await openTeamStats({});
  expect(await screen.findByText(/counted in Los Angeles time/)).toBeOnTheScreen();
});

test("an item's open rate comes with its sample size", async () => {
  await openTeamStats({items: [buildItemStats('Price guide', 52, 38)]});
  await screen.findByText('73% opened');
  expect(screen.getByText('38 of 52')).toBeOnTheScreen();
});

test('items sort by open rate', async () => {
  await openTeamStats({items: [buildItemStats('Guide A', 10, 1), buildItemStats('Guide B', 4, 3)]});
  await pressLabel('See all items');
  await pressText('Open rate');
  expect(getTexts(/^Guide/)).toEqual(['Guide B', 'Guide A']);
});

describe("an item's chart", () => {
  async function openChart(type, reply) {
    server.setReply('GET /stats/team/items/Story', reply);
    await openTeamStats({items: [{...buildItemStats('Story', 10, 8), type}]});
    await pressText('Story');
  }

  test("a PDF's row says how much of it was read", async () => {
    await openTeamStats({items: [buildItemStats('Price guide', 10, 8)]});
    expect(await screen.findByText('They read 9 of 12 pages on average')).toBeOnTheScreen();
  });

  test('a PDF has a bar for each page', async () => {
    await openChart('pdf', {viewerCount: 8, viewerCounts: [8, 7, 2]});
    expect(await screen.findByLabelText('Page 2: 7 of 8')).toBeOnTheScreen();
  });

  test('a video names the tenth that loses the most viewers', async () => {
    await openChart('video', {viewerCount: 9, viewerCounts: [8, 8, 3, 3, 3, 3, 2, 2, 2, 2]});
    expect(
      await screen.findByText('The biggest drop is between 20% and 30%, where 5 of 9 stopped.'),
    ).toBeOnTheScreen();
  });

  test('without viewers it says when the chart appears', async () => {
    await openChart('pdf', {viewerCount: 0, viewerCounts: [0, 0]});
    expect(await screen.findByText('Nobody has read it yet')).toBeOnTheScreen();
  });
});
