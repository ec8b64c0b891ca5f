import {screen} from '@testing-library/react-native';
import moment from 'moment';
import {buildAccount} from '../../../test/support/fixtures';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {addWeeks, getWeekStart} from './weeks';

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
  return {itemId: title, title, type: 'pdf', shareCount, openedCount, openRatePct, ...watchFields};
}

async function openStats(overrides = {}) {
  server.setReply('GET /stats/week', ({query}) => buildWeek(query, overrides));
  renderApp();
  await pressLabel('Stats');
}

async function openTeamStats(overrides) {
  server.setReply('GET /me', buildAccount('leader'));
  server.setReply('GET /stats/team', ({query}) =>
    buildWeek(query, {members: [], items: [], ...overrides}),
  );
  await openStats();
  await pressText('Team');
}

async function openMemberTable(members) {
  await openTeamStats({members});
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
  server.setReply('GET /stats/week', ({query}) => buildWeek(query));
  await pressLabel('Try again');
  expect(await screen.findByText('This week')).toBeOnTheScreen();
});

test('a member has no Team view', async () => {
  await openStats();
  await screen.findByText('This week');
  expect(screen.queryByText('Team')).not.toBeOnTheScreen();
});

test('the member table sorts by the pressed column', async () => {
  await openMemberTable([buildMember('Ana', 9, 1), buildMember('Ben', 2, 4)]);
  await pressLabel('Sort by follow-ups');
  expect(getTexts(/^(Ana|Ben)$/)).toEqual(['Ben', 'Ana']);
});

test('pressing the sorted column reverses it', async () => {
  await openMemberTable([buildMember('Ana', 9), buildMember('Ben', 2)]);
  await pressLabel('Sort by shares, now descending');
  expect(getTexts(/^(Ana|Ben)$/)).toEqual(['Ben', 'Ana']);
});

test('member search ignores case and accents', async () => {
  await openMemberTable([buildMember('Inês'), buildMember('Ben')]);
  await fillField('Search members', 'INES');
  expect(getTexts(/^(Inês|Ben)$/)).toEqual(['Inês']);
});

test('a table of 3,000 members mounts a bounded number of rows', async () => {
  await openMemberTable(Array.from({length: 3000}, (_, index) => buildMember(`Member ${index}`)));
  expect(getTexts(/^Member \d+$/).length).toBeLessThan(100);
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
