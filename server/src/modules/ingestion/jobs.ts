import {and, eq, isNull, lt, ne, or, sql} from 'drizzle-orm';
import type {JobHelpers, Task, TaskList} from 'graphile-worker';
import {z} from 'zod';
import {uploads, type UploadRow} from '../../db/schema/uploads.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import {getLibraryRoom} from '../../realtime/rooms.ts';
import {InvalidFileError} from '../media/errors.ts';
import {enqueueProcessing} from '../media/jobQueue.ts';
import {discardUploads} from '../media/service.ts';
import {deleteUploadRow, findUpload} from '../media/uploadRows.ts';
import {completeFile, upgradeStoredMedia} from './completeMedia.ts';
import {processUpload} from './processing/processUpload.ts';
import {runWhileNeeded} from './processing/runWhileNeeded.ts';
import {failUpload} from './uploads/lifecycle.ts';

const PROCESSING_ATTEMPT_LIMIT = 3;
const SERVER_FAILURE_MESSAGE = "The server couldn't prepare that file. Please try again later.";
const uploadExpiryTime = sql`now() - interval '48 hours'`;

const directorySchema = z.string().regex(/^[0-9a-f-]{36}(\/[\w-]+)*$/);
const processingPayloadSchema = z.object({uploadId: z.uuid()});
const deletionPayloadSchema = z.object({directory: directorySchema});
const publishedFileSchema = z.object({
  itemId: z.guid(),
  teamId: z.guid(),
  directory: directorySchema,
  isUpgrade: z.boolean(),
});

function publishConversionProgress(
  {publisher}: Dependencies,
  upload: UploadRow,
  fraction: number,
): void {
  if (Number.isFinite(fraction)) {
    publisher.publishEvent(getLibraryRoom(upload.teamId, 'all'), 'upload:progress', {
      uploadId: upload.id,
      // The poster and the writes to the store follow the encoding.
      progressPct: Math.min(99, Math.floor(fraction * 100)),
    });
  }
}

async function runProcessingJob(
  dependencies: Dependencies,
  uploadId: string,
  {job, abortSignal}: JobHelpers,
): Promise<void> {
  const {database, logger} = dependencies;
  const upload = await findUpload(database, uploadId);
  if (upload?.status !== 'processing') {
    return;
  }
  if (job.attempts > PROCESSING_ATTEMPT_LIMIT) {
    // The process died during the last attempt, and this file may be the cause.
    return failUpload(dependencies, upload, SERVER_FAILURE_MESSAGE);
  }
  const isNeeded = async (): Promise<boolean> =>
    (await findUpload(database, uploadId))?.status === 'processing';
  try {
    await runWhileNeeded(isNeeded, abortSignal, signal =>
      processUpload(dependencies, upload, signal, fraction =>
        publishConversionProgress(dependencies, upload, fraction),
      ),
    );
  } catch (error) {
    if (error instanceof InvalidFileError) {
      return;
    }
    if (abortSignal.aborted) {
      // A shutdown is not a failed attempt.
      return enqueueProcessing(database, upload);
    }
    if (job.attempts < PROCESSING_ATTEMPT_LIMIT) {
      throw error;
    }
    logger.error({error, uploadId}, 'Processing an upload failed');
    const message = error instanceof ApiError ? error.problem.title : SERVER_FAILURE_MESSAGE;
    await failUpload(dependencies, upload, message);
  }
}

/** An item keeps its failed upload's row, so that the leader sees why it has no new file. */
export async function deleteExpiredUploads(dependencies: Dependencies): Promise<void> {
  const {database} = dependencies;
  const isExpired = lt(uploads.createdAt, uploadExpiryTime);
  const expiredUploads = await database
    .select()
    .from(uploads)
    .where(and(isExpired, or(isNull(uploads.itemId), ne(uploads.status, 'failed'))));
  for (const upload of expiredUploads) {
    if (upload.itemId) {
      await failUpload(dependencies, upload, "The upload didn't finish. Choose the file again.");
    } else {
      await database.transaction(async transaction => {
        await discardUploads(transaction, eq(uploads.id, upload.id));
        await deleteUploadRow(transaction, upload.id);
      });
    }
  }
}

export function createMediaMaintenanceTasks(dependencies: Dependencies): TaskList {
  return {
    deleteMediaDirectory: payload =>
      dependencies.mediaStore.deleteDirectory(deletionPayloadSchema.parse(payload).directory),
    deleteExpiredUploads: () => deleteExpiredUploads(dependencies),
    upgradeStoredMedia: () => upgradeStoredMedia(dependencies),
  };
}

/** Each list has its own runner, so that a PDF never waits for a video, nor an upload for a rendition. */
export function createConversionTaskLists(
  dependencies: Dependencies,
): {concurrency: number; taskList: TaskList}[] {
  const processFile: Task = (payload, helpers) =>
    runProcessingJob(dependencies, processingPayloadSchema.parse(payload).uploadId, helpers);
  const completePublishedFile: Task = (payload, {abortSignal}) =>
    completeFile(dependencies, publishedFileSchema.parse(payload), abortSignal);
  return [
    {concurrency: 3, taskList: {processUpload: processFile}},
    {concurrency: 3, taskList: {processPdfUpload: processFile, addPdfPages: completePublishedFile}},
    {concurrency: 2, taskList: {addVideoRendition: completePublishedFile}},
  ];
}
