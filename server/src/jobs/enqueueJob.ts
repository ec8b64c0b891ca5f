import {sql} from 'drizzle-orm';
import type {Database} from '../db/client.ts';

/** Adds a job that commits or rolls back with `database`'s transaction. `payload` holds IDs only. */
export async function enqueueJob(
  database: Database,
  taskName: string,
  payload: object,
  {runAt}: {runAt?: Date} = {},
): Promise<void> {
  await database.execute(
    sql`select graphile_worker.add_job(${taskName}, ${JSON.stringify(payload)}::json, run_at := ${runAt ?? null})`,
  );
}
