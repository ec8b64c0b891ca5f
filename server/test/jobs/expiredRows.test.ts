import {eq, sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {sessions} from '../../src/db/schema/accounts.ts';
import {pushMessages} from '../../src/db/schema/notifications.ts';
import {deleteExpiredRows} from '../../src/jobs/deleteExpiredRows.ts';
import {createItem, createLeader, createShare, createUser, openLink} from '../support/factories.ts';
import {database, dependencies} from '../support/testServer.ts';

const getDaysAgo = dayCount => sql`now() - make_interval(days => ${dayCount})`;

test.each([
  [15, 1],
  [31, 0],
])('a push message of %i days ago leaves %i rows', async (dayCount, expectedCount) => {
  const leader = await createLeader();
  await openLink(await createShare(leader, await createItem(leader)));
  const userFilter = eq(pushMessages.userId, leader.userId);
  await database
    .update(pushMessages)
    .set({createdAt: getDaysAgo(dayCount)})
    .where(userFilter);
  await deleteExpiredRows(dependencies);
  expect(await database.$count(pushMessages, userFilter)).toBe(expectedCount);
});

test.each([
  [300, 1],
  [367, 0],
])('a session last used %i days ago leaves %i rows', async (dayCount, expectedCount) => {
  const userFilter = eq(sessions.userId, (await createUser()).userId);
  await database
    .update(sessions)
    .set({lastUsedAt: getDaysAgo(dayCount)})
    .where(userFilter);
  await deleteExpiredRows(dependencies);
  expect(await database.$count(sessions, userFilter)).toBe(expectedCount);
});

test.each([
  [2, 1],
  [3, 0],
])('a job with %i of 3 attempts used leaves %i rows', async (attemptCount, expectedCount) => {
  const {pool} = dependencies;
  const [{id}] = (
    await pool.query(`select id from graphile_worker.add_job('unknown', max_attempts => 3)`)
  ).rows;
  await pool.query('select graphile_worker.reschedule_jobs($1, attempts => $2)', [
    [id],
    attemptCount,
  ]);
  await deleteExpiredRows(dependencies);
  expect((await pool.query('select from graphile_worker.jobs where id = $1', [id])).rowCount).toBe(
    expectedCount,
  );
});
