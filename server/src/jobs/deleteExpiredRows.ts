import {sql} from 'drizzle-orm';
import type {Database} from '../db/client.ts';
import type {Dependencies} from '../dependencies.ts';
import {deleteExpiredRateLimits} from '../http/rateLimiter.ts';
import {deleteExpiredSessions} from '../modules/auth/sessionExpiry.ts';
import {deleteExpiredSignInCodes} from '../modules/auth/signInCodes.ts';
import {deleteExpiredPushMessages} from '../modules/shares/pushExpiry.ts';

/** graphile-worker keeps a job that has used up its attempts. Each attempt's error is in the log. */
async function deleteExhaustedJobs(database: Database): Promise<void> {
  await database.execute(sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`);
}

export async function deleteExpiredRows({database}: Dependencies): Promise<void> {
  await deleteExpiredSignInCodes(database);
  await deleteExpiredRateLimits(database);
  await deleteExpiredSessions(database);
  await deleteExpiredPushMessages(database);
  await deleteExhaustedJobs(database);
}
