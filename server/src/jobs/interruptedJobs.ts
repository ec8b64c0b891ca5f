import {sql} from 'drizzle-orm';
import type {Task} from 'graphile-worker';
import type {Database} from '../db/client.ts';

/**
 * Runs `task` under an advisory lock on its runner's ID. PostgreSQL releases the lock when its
 * connection ends, so a locked job whose runner holds no such lock was interrupted.
 */
export function withRunnerLock(database: Database, task: Task): Task {
  return (payload, helpers) =>
    database.transaction(async transaction => {
      await transaction.execute(
        sql`select pg_advisory_xact_lock_shared(hashtextextended(${helpers.job.locked_by}, 0))`,
      );
      await task(payload, helpers);
    });
}

/**
 * Releases the interrupted jobs of `taskNames`, which graphile-worker would keep locked for four
 * hours. The minute covers the time between locking a job and starting its task.
 */
export async function unlockInterruptedJobs(
  database: Database,
  taskNames: string[],
): Promise<void> {
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where task_identifier in ${taskNames} and locked_at < now() - interval '1 minute'
        and pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))))`);
}
