import {and, eq} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {uploads, type UploadRow} from '../../db/schema/uploads.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';

/** A lower number runs first. An upload's number is at most its team's count of waiting uploads. */
const NEW_FILE_PRIORITY = 10_000;
const STORED_FILE_PRIORITY = 20_000;

/** A published video or PDF, by the directory of its upload. */
export interface PublishedFile {
  itemId: string;
  teamId: string;
  directory: string;
  /** Whether an earlier release stored it. Such files wait for all new ones. */
  isUpgrade: boolean;
}

/**
 * The jobs of a queue run one at a time, so a team holds at most one slot of a task. A queue's row
 * is never deleted, so its name holds only three digits of `teamId`.
 */
function getTeamQueueName(taskName: string, teamId: string): string {
  return `${taskName} ${teamId.slice(-3)}`;
}

export function enqueueDirectoryDeletion(
  database: Database,
  directory: string,
  delaySec = 0,
): Promise<void> {
  return enqueueJob(database, 'deleteMediaDirectory', {directory}, {delaySec});
}

/** A team's first upload runs before another team's twentieth. */
export async function enqueueProcessing(
  database: Database,
  {id: uploadId, teamId, kind}: UploadRow,
): Promise<void> {
  const taskName = kind === 'pdf' ? 'processPdfUpload' : 'processUpload';
  const priority = await database.$count(
    uploads,
    and(eq(uploads.teamId, teamId), eq(uploads.kind, kind), eq(uploads.status, 'processing')),
  );
  const queueName = getTeamQueueName(taskName, teamId);
  await enqueueJob(database, taskName, {uploadId}, {jobKey: uploadId, queueName, priority});
}

/** Queues the work that a published file still needs. */
export function enqueueCompletion(
  database: Database,
  taskName: 'addVideoRendition' | 'addPdfPages',
  file: PublishedFile,
): Promise<void> {
  return enqueueJob(database, taskName, file, {
    jobKey: file.directory,
    queueName: file.isUpgrade ? taskName : getTeamQueueName(taskName, file.teamId),
    priority: file.isUpgrade ? STORED_FILE_PRIORITY : NEW_FILE_PRIORITY,
  });
}
