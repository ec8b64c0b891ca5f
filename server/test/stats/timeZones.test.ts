import {eq} from 'drizzle-orm';
import fc from 'fast-check';
import {beforeAll, expect, test} from 'vitest';
import {shares} from '../../src/db/schema/shares.ts';
import {getTeamStats} from '../../src/modules/stats/team.ts';
import {getTodayStats} from '../../src/modules/stats/today.ts';
import {getWeekStats} from '../../src/modules/stats/week.ts';
import {getCaller, insertActivities} from '../support/activities.ts';
import {createLeader} from '../support/factories.ts';
import {database} from '../support/testServer.ts';

const QUARTER_HOUR_MS = 15 * 60_000;
const DAY_MS = 24 * 60 * 60_000;

// Each zone with a date on which its offset changes, if it has one. Havana and Santiago change at
// midnight, and Lord Howe by half an hour.
const ZONE_DATES = [
  ['America/Los_Angeles', '2027-03-14'],
  ['America/Los_Angeles', '2026-11-01'],
  ['Europe/Berlin', '2027-03-28'],
  ['CET', '2026-10-25'],
  ['America/Havana', '2024-03-10'],
  ['America/Havana', '2024-11-03'],
  ['America/Santiago', '2024-04-07'],
  ['America/Santiago', '2024-09-08'],
  ['Australia/Lord_Howe', '2026-10-04'],
  ['Pacific/Chatham', '2027-04-04'],
  ['Asia/Calcutta', '2027-01-01'],
  ['Asia/Kathmandu', '2028-02-29'],
  ['Pacific/Kiritimati', '2027-01-11'],
  ['Pacific/Pago_Pago', '2027-01-11'],
  ['UTC', '2027-01-11'],
];

/** An instant on, or 1 ms before, a quarter hour: every local midnight is one of these. */
function generateInstant(centerDate, dayRadius) {
  return fc
    .tuple(
      fc.noBias(fc.integer({min: -96 * dayRadius, max: 96 * dayRadius})),
      fc.constantFrom(0, -1),
    )
    .map(
      ([step, offsetMs]) => new Date(Date.parse(centerDate) + step * QUARTER_HOUR_MS + offsetMs),
    );
}

const scenarioArbitrary = fc.constantFrom(...ZONE_DATES).chain(([timeZone, date]) =>
  fc.record({
    timeZone: fc.constant(timeZone),
    now: generateInstant(date, 2),
    entries: fc.array(
      fc.record({
        at: fc.oneof(generateInstant(date, 1), generateInstant(date, 16)),
        kind: fc.constantFrom('share', 'follow_up', 'conversion'),
      }),
      {minLength: 60, maxLength: 100},
    ),
  }),
);

// The reference formats each instant with Intl, which shares no code or data with the server.
function createDateFormatter(timeZone) {
  return new Intl.DateTimeFormat('en-CA', {timeZone}).format;
}

function listWeekDates(date, weekOffset) {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return [0, 1, 2, 3, 4, 5, 6].map(index =>
    new Date(Date.parse(date) + (index - daysSinceMonday + 7 * weekOffset) * DAY_MS)
      .toISOString()
      .slice(0, 10),
  );
}

function countOnDates({entries, timeZone}, dates) {
  const formatDate = createDateFormatter(timeZone);
  const kinds = entries.filter(({at}) => dates.includes(formatDate(at))).map(({kind}) => kind);
  return {
    shareCount: kinds.filter(kind => kind === 'share').length,
    followUpCount: kinds.filter(kind => kind === 'follow_up').length,
    conversionCount: kinds.filter(kind => kind === 'conversion').length,
  };
}

let leader;
let caller;
beforeAll(async () => {
  leader = await createLeader();
  caller = await getCaller(leader);
});

async function replaceActivities(entries) {
  await database.delete(shares).where(eq(shares.userId, leader.userId));
  await insertActivities(leader, entries);
}

function checkScenarios(checkScenario) {
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    await replaceActivities(scenario.entries);
    await checkScenario({...scenario, today: createDateFormatter(scenario.timeZone)(scenario.now)});
  });
  return fc.assert(property, {numRuns: 40});
}

test("today's counts match the reference", () =>
  checkScenarios(async scenario => {
    expect(await getTodayStats(database, caller, scenario.timeZone, scenario.now)).toMatchObject({
      date: scenario.today,
      ...countOnDates(scenario, [scenario.today]),
    });
  }));

test("a week's counts match the reference", () =>
  checkScenarios(async scenario => {
    const {timeZone, now, today} = scenario;
    expect(await getWeekStats(database, caller, {timeZone}, now)).toMatchObject({
      days: listWeekDates(today, 0).map(date => ({date, ...countOnDates(scenario, [date])})),
      totals: countOnDates(scenario, listWeekDates(today, 0)),
      previousTotals: countOnDates(scenario, listWeekDates(today, -1)),
    });
  }));

test("a member's row in the team stats matches the reference", () =>
  checkScenarios(async scenario => {
    const {timeZone, now, today} = scenario;
    const {members} = await getTeamStats(database, leader.team.id, {timeZone}, now);
    expect(members).toMatchObject([countOnDates(scenario, listWeekDates(today, 0))]);
  }));

test.each(ZONE_DATES)('every day boundary in %s around %s is exact', async (timeZone, date) => {
  const entries = Array.from({length: 96 * 3}, (_, step) => ({
    at: new Date(Date.parse(date) - DAY_MS + step * QUARTER_HOUR_MS),
    kind: 'share',
  }));
  await replaceActivities(entries);
  const dates = listWeekDates(date, 0);
  const {days} = await getWeekStats(database, caller, {timeZone, weekStart: dates[0]});
  expect(days).toMatchObject(dates.map(day => countOnDates({entries, timeZone}, [day])));
});

test('2027-01-11T07:30Z in Los Angeles is Sunday, in the week of January 4', async () => {
  const at = new Date('2027-01-11T07:30Z');
  await replaceActivities([{at}]);
  const week = await getWeekStats(database, caller, {timeZone: 'America/Los_Angeles'}, at);
  expect(week.weekStart).toBe('2027-01-04');
  expect(week.days.map(day => day.shareCount)).toEqual([0, 0, 0, 0, 0, 0, 1]);
});
