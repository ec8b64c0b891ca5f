import {eq} from 'drizzle-orm';
import {beforeEach, describe, expect, test} from 'vitest';
import {teams} from '../../src/db/schema/teams.ts';
import {getTodayStats} from '../../src/modules/stats/today.ts';
import {getCaller, insertActivities} from '../support/activities.ts';
import {createLeader} from '../support/factories.ts';
import {database} from '../support/testServer.ts';

let leader;
beforeEach(async () => {
  leader = await createLeader();
  await setGoals(1, 0);
});

function setGoals(dailyShareGoal, dailyFollowUpGoal) {
  return database
    .update(teams)
    .set({dailyShareGoal, dailyFollowUpGoal})
    .where(eq(teams.id, leader.team.id));
}

/** Noon UTC on the day that is `dayOffset` days from January 10, 2027. */
function getNoon(dayOffset) {
  return new Date(Date.UTC(2027, 0, 10 + dayOffset, 12));
}

function insertOnDays(dayOffsets, kind = 'share') {
  return insertActivities(
    leader,
    dayOffsets.map(dayOffset => ({at: getNoon(dayOffset), kind})),
  );
}

async function getStreakDays(dayOffset = 0, timeZone = 'UTC') {
  const caller = await getCaller(leader);
  return (await getTodayStats(database, caller, timeZone, getNoon(dayOffset))).streakDays;
}

test('today does not break the streak before it is met', async () => {
  await insertOnDays([-2, -1]);
  expect(await getStreakDays()).toBe(2);
});

test('today extends the streak once it is met', async () => {
  await insertOnDays([-2, -1]);
  await getStreakDays();
  await insertOnDays([0]);
  expect(await getStreakDays()).toBe(3);
});

test('a missed day ends the streak', async () => {
  await insertOnDays([-4, -3, -1]);
  expect(await getStreakDays()).toBe(1);
});

test('a day needs both goals', async () => {
  await setGoals(1, 1);
  await insertOnDays([-2, -1]);
  await insertOnDays([-1], 'follow_up');
  expect(await getStreakDays()).toBe(1);
});

test('with goals of 0, only days with activity count', async () => {
  await setGoals(0, 0);
  await insertOnDays([-1], 'follow_up');
  expect(await getStreakDays()).toBe(1);
});

test('a streak longer than a year is counted in full', async () => {
  await insertOnDays(Array.from({length: 400}, (_, index) => -index));
  expect(await getStreakDays()).toBe(400);
});

test('the streak continues across days without a request', async () => {
  await insertOnDays([-2, -1, 0, 1, 2]);
  await getStreakDays(0);
  expect(await getStreakDays(3)).toBe(5);
});

test('a day missed after the last request ends the streak', async () => {
  await insertOnDays([-2, -1, 1]);
  await getStreakDays(0);
  expect(await getStreakDays(2)).toBe(1);
});

test('raising the goals keeps the days already earned', async () => {
  await insertOnDays([-2, -1]);
  await getStreakDays();
  await setGoals(5, 3);
  expect(await getStreakDays()).toBe(2);
});

test('raising the goals overnight keeps the day that just ended', async () => {
  await insertOnDays([-2, -1]);
  await getStreakDays(-1);
  await setGoals(5, 3);
  expect(await getStreakDays()).toBe(2);
});

test('raised goals apply from the first request after the change', async () => {
  await insertOnDays([-2, -1, 0]);
  await getStreakDays(-1);
  await setGoals(5, 3);
  await getStreakDays(0);
  expect(await getStreakDays(1)).toBe(0);
});

test('a request from a zone that is a day ahead does not end the streak', async () => {
  await insertOnDays([-2, -1]);
  await getStreakDays(0, 'Pacific/Kiritimati');
  expect(await getStreakDays()).toBe(2);
});

describe('travel', () => {
  const HOME = 'America/Los_Angeles';

  /** Shares on January 7, 8 and 9 at home. In New York, none of them falls on January 8. */
  beforeEach(async () => {
    const times = ['2027-01-07T10:00-08:00', '2027-01-08T22:00-08:00', '2027-01-09T10:00-08:00'];
    await insertActivities(
      leader,
      times.map(at => ({at})),
    );
  });

  test('another time zone keeps the days already earned', async () => {
    await getStreakDays(0, HOME);
    expect(await getStreakDays(0, 'America/New_York')).toBe(3);
  });

  test('another time zone keeps the days earned under lower goals', async () => {
    await getStreakDays(0, HOME);
    await setGoals(5, 3);
    expect(await getStreakDays(0, 'America/Vancouver')).toBe(3);
  });

  test('days earned abroad count at home', async () => {
    await getStreakDays(0, HOME);
    // January 10 and 11 in New York, but both on January 10 at home.
    await insertActivities(leader, [
      {at: '2027-01-10T10:00-05:00'},
      {at: '2027-01-11T01:00-05:00'},
    ]);
    await getStreakDays(2, 'America/New_York');
    expect(await getStreakDays(2, HOME)).toBe(5);
  });

  test('a day missed abroad ends the streak', async () => {
    await getStreakDays(0, HOME);
    expect(await getStreakDays(1, 'America/New_York')).toBe(0);
  });
});

test('a zone that is a day behind keeps the days already earned', async () => {
  // January 7, 8 and 9 in Auckland. In Honolulu, none of them falls on January 7.
  const times = ['2027-01-07T10:00+13:00', '2027-01-08T23:30+13:00', '2027-01-09T10:00+13:00'];
  await insertActivities(
    leader,
    times.map(at => ({at})),
  );
  await getStreakDays(-1, 'Pacific/Auckland');
  expect(await getStreakDays(-1, 'Pacific/Honolulu')).toBe(2);
});
