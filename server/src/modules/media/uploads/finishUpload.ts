import type {Dependencies} from '../../../dependencies.ts';
import {createUploadNotFoundError} from '../errors.ts';
import {enqueueProcessing} from '../jobQueue.ts';
import {processUpload} from '../processing/processUpload.ts';
import {advanceUpload, findUpload, isAbandoned} from './lifecycle.ts';

const INLINE_PROCESSING_TIMEOUT_MS = 45_000;

/**
 * Call this once every byte is stored; a repeated call is harmless. A video or PDF goes to a job.
 * A thumbnail or voice note is small, so it is processed now and an invalid one is refused.
 */
export async function finishUpload(dependencies: Dependencies, uploadId: string): Promise<void> {
  const upload = await findUpload(dependencies.database, uploadId);
  if (!upload || isAbandoned(upload)) {
    throw createUploadNotFoundError(uploadId);
  }
  if (upload.status !== 'uploading') {
    return;
  }
  if (upload.kind === 'video' || upload.kind === 'pdf') {
    await advanceUpload(dependencies, upload, {status: 'processing'}, transaction =>
      enqueueProcessing(transaction, uploadId),
    );
  } else {
    await processUpload(dependencies, upload, AbortSignal.timeout(INLINE_PROCESSING_TIMEOUT_MS));
  }
}
