import {and, eq, isNull, lt, ne, or, sql} from 'drizzle-orm';
import type {JobHelpers, TaskList} from 'graphile-worker';
import {z} from 'zod';
import {uploads} from '../../db/schema/uploads.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import {InvalidFileError} from '../media/errors.ts';
import {enqueueProcessing} from '../media/jobQueue.ts';
import {discardUploads} from '../media/service.ts';
import {deleteUploadRow, findUpload, updateUploads} from '../media/uploadRows.ts';
import {processUpload} from './processing/processUpload.ts';
import {failUpload} from './uploads/lifecycle.ts';

const HEARTBEAT_INTERVAL_MS = 10_000;
const staleHeartbeatTime = sql`now() - interval '45 seconds'`;
const uploadExpiryTime = sql`now() - interval '48 hours'`;

const processingPayloadSchema = z.object({uploadId: z.uuid()});
const deletionPayloadSchema = z.object({directory: z.string().regex(/^[0-9a-f-]{36}(\/[\w-]+)*$/)});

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
  async function writeHeartbeat(): Promise<void> {
    await updateUploads(database, eq(uploads.id, uploadId), {heartbeatAt: sql`now()`}).catch(
      (error: unknown) => logger.warn({error, uploadId}, 'Writing a heartbeat failed'),
    );
  }

  await writeHeartbeat();
  const timer = setInterval(() => void writeHeartbeat(), HEARTBEAT_INTERVAL_MS);
  try {
    await processUpload(dependencies, upload, abortSignal);
  } catch (error) {
    if (abortSignal.aborted) {
      // A shutdown is not a failed attempt.
      await enqueueProcessing(database, uploadId);
    } else if (!(error instanceof InvalidFileError)) {
      if (job.attempts >= job.max_attempts) {
        const message = "The server couldn't prepare that file. Please try again later.";
        await failUpload(
          dependencies,
          upload,
          error instanceof ApiError ? error.problem.title : message,
        );
      }
      throw error;
    }
  } finally {
    clearInterval(timer);
  }
}

/**
 * graphile-worker keeps a job locked for four hours if its process was killed or lost the database,
 * so a new job replaces it. A job that is only waiting for a worker keeps its position.
 */
export async function restartStalledProcessing({database}: Dependencies): Promise<void> {
  await database.transaction(async transaction => {
    const stalledUploads = await updateUploads(
      transaction,
      and(eq(uploads.status, 'processing'), lt(uploads.heartbeatAt, staleHeartbeatTime)),
      {heartbeatAt: sql`now()`},
    );
    for (const {id} of stalledUploads) {
      await enqueueProcessing(transaction, id);
    }
  });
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
    restartStalledProcessing: () => restartStalledProcessing(dependencies),
  };
}

export function createMediaProcessingTasks(dependencies: Dependencies): TaskList {
  return {
    processUpload: (payload, helpers) =>
      runProcessingJob(dependencies, processingPayloadSchema.parse(payload).uploadId, helpers),
  };
}
