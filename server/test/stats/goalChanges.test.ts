import {eq} from 'drizzle-orm';
import {beforeEach, expect, test} from 'vitest';
import {activities} from '../../src/db/schema/shares.ts';
import {teams} from '../../src/db/schema/teams.ts';
import {getTodayStats} from '../../src/modules/stats/today.ts';
import {recordGoalChange} from '../../src/modules/teams/goals.ts';
import {getCaller, insertActivities} from '../support/activities.ts';
import {createItem, createLeader, createShare} from '../support/factories.ts';
import {database} from '../support/testServer.ts';
import {MIDDAY_TIME_ZONE} from '../support/timeZone.ts';

let leader;
beforeEach(async () => {
  leader = await createLeader();
  await database
    .update(teams)
    .set({dailyShareGoal: 3, dailyFollowUpGoal: 0})
    .where(eq(teams.id, leader.team.id));
});

/** `hour` in UTC on that day of January 2020. */
function getTime(day, hour = 12) {
  return new Date(Date.UTC(2020, 0, day, hour));
}

async function changeShareGoal(dailyShareGoal, changedAt) {
  const {team: previousTeam} = await getCaller(leader);
  const [team] = await database
    .update(teams)
    .set({dailyShareGoal})
    .where(eq(teams.id, previousTeam.id))
    .returning();
  await recordGoalChange(database, previousTeam, team, changedAt);
}

/** `shareCounts` starts on January 1. */
function insertShares(shareCounts) {
  const entries = shareCounts.flatMap((count, index) =>
    Array(count).fill({at: getTime(index + 1)}),
  );
  return insertActivities(leader, entries);
}

async function getStreakDays(now) {
  return (await getTodayStats(database, await getCaller(leader), 'UTC', now)).streakDays;
}

async function deleteShareOn(day) {
  const rows = await database.select().from(activities).where(eq(activities.userId, leader.userId));
  const {shareId} = rows.find(row => row.at.getUTCDate() === day);
  await leader.client.delete(`/shares/${shareId}`).expect(204);
}

test('a day that met a lowered goal stays earned after the goal is restored', async () => {
  await insertShares([3, 3, 3, 3, 1]);
  await getStreakDays(getTime(5, 7));
  await changeShareGoal(1, getTime(5, 8));
  await changeShareGoal(3, getTime(6, 1));
  expect(await getStreakDays(getTime(6))).toBe(5);
});

test('a goal that is lowered later does not earn an earlier day', async () => {
  await insertShares([3, 1, 3]);
  await changeShareGoal(1, getTime(4, 0));
  expect(await getStreakDays(getTime(4))).toBe(1);
});

test('a raised goal applies from the next day, also without a request', async () => {
  await insertShares([3, 3, 3]);
  await getStreakDays(getTime(1));
  await changeShareGoal(5, getTime(2, 18));
  expect([await getStreakDays(getTime(3)), await getStreakDays(getTime(4))]).toEqual([2, 0]);
});

test('raising the goal keeps today earned', async () => {
  await leader.client.patch('/team').send({dailyShareGoal: 1}).expect(200);
  await createShare(leader, await createItem(leader));
  await leader.client.patch('/team').send({dailyShareGoal: 9}).expect(200);
  const {body} = await leader.client.get('/stats/today').query({timeZone: MIDDAY_TIME_ZONE});
  expect(body).toMatchObject({dailyShareGoal: 9, streakDays: 1});
});

test('removing the share that earned a stored day ends the streak there', async () => {
  await insertShares([3, 3, 3, 3]);
  await getStreakDays(getTime(5));
  await deleteShareOn(3);
  expect(await getStreakDays(getTime(5))).toBe(1);
});

test('removing a share beyond the goal keeps the stored day', async () => {
  await insertShares([3, 4]);
  await getStreakDays(getTime(3));
  await deleteShareOn(2);
  expect(await getStreakDays(getTime(3))).toBe(2);
});
