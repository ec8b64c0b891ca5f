import {sql} from 'drizzle-orm';
import type {Task} from 'graphile-worker';
import type {AdvisoryLocks} from '../db/advisoryLocks.ts';
import type {Database} from '../db/client.ts';

const LOCK_PREFIX = 'job ';

/** Runs `task` under an advisory lock on its job, so a started job without one was interrupted. */
export function withJobLock(advisoryLocks: AdvisoryLocks, task: Task): Task {
  return async (payload, helpers) => {
    const releaseLock = await advisoryLocks.tryLock(LOCK_PREFIX + helpers.job.id);
    if (!releaseLock) {
      throw new Error(`An earlier attempt of job ${helpers.job.id} is still running`);
    }
    try {
      await task(payload, helpers);
    } finally {
      await releaseLock();
    }
  };
}

/**
 * Releases the jobs of every runner that is running none of them, which graphile-worker would keep
 * locked for four hours. The 20 seconds cover the time between locking a job and starting its task.
 */
export async function unlockInterruptedJobs(database: Database): Promise<void> {
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at is not null
      group by locked_by
      having max(locked_at) < now() - interval '20 seconds'
        and bool_and(pg_try_advisory_xact_lock(hashtextextended(${LOCK_PREFIX}::text || id, 0)))))`);
}
