import type {Database} from '../../db/client.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';

const PROCESSING_ATTEMPT_LIMIT = 3;

export function enqueueDirectoryDeletion(
  database: Database,
  directory: string,
  delaySec = 0,
): Promise<void> {
  return enqueueJob(database, 'deleteMediaDirectory', {directory}, {delaySec});
}

export function enqueueProcessing(database: Database, uploadId: string): Promise<void> {
  const options = {jobKey: uploadId, maxAttemptCount: PROCESSING_ATTEMPT_LIMIT};
  return enqueueJob(database, 'processUpload', {uploadId}, options);
}
