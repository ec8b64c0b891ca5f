import {sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';

const PROCESSING_ATTEMPT_LIMIT = 3;

/** Jobs are rows, so a job that is added in a transaction runs only if that commits. */
export async function enqueueDirectoryDeletion(
  database: Database,
  directory: string,
  delaySec = 0,
): Promise<void> {
  await database.execute(sql`
    select graphile_worker.add_job(
      'deleteMediaDirectory', ${JSON.stringify({directory})}::json,
      run_at => now() + make_interval(secs => ${delaySec}))`);
}

export async function enqueueProcessing(database: Database, uploadId: string): Promise<void> {
  await database.execute(sql`
    select graphile_worker.add_job(
      'processUpload', ${JSON.stringify({uploadId})}::json,
      job_key => ${uploadId}, job_key_mode => 'preserve_run_at',
      max_attempts => ${PROCESSING_ATTEMPT_LIMIT})`);
}
