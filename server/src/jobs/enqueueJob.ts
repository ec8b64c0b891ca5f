import {sql} from 'drizzle-orm';
import type {Database} from '../db/client.ts';

interface JobOptions {
  delaySec?: number;
  /** A waiting job with the same key is replaced, and keeps its position in the queue. */
  jobKey?: string;
  maxAttemptCount?: number;
  /** The jobs of one queue run one at a time, across all processes. */
  queueName?: string;
  /** A lower number runs first. */
  priority?: number;
}

/** Adds a job that commits or rolls back with `database`'s transaction. `payload` holds IDs only. */
export async function enqueueJob(
  database: Database,
  taskName: string,
  payload: object,
  {delaySec = 0, jobKey, maxAttemptCount, queueName, priority = 0}: JobOptions = {},
): Promise<void> {
  await database.execute(sql`
    select graphile_worker.add_job(
      ${taskName}, ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${delaySec}),
      job_key => ${jobKey ?? null}, job_key_mode => 'preserve_run_at',
      queue_name => ${queueName ?? null}, priority => ${priority},
      max_attempts => ${maxAttemptCount ?? null})`);
}
