import {Readable} from 'node:stream';
import {ERRORS} from '@tus/utils';
import type {UploadRow} from '../../../db/schema/uploads.ts';
import type {Dependencies} from '../../../dependencies.ts';
import {itemUploadKinds} from '../../../itemTypes.ts';
import {createUploadNotFoundError} from '../../media/errors.ts';
import {enqueueProcessing} from '../../media/jobQueue.ts';
import {getSourceKey} from '../../media/keys.ts';
import type {MediaStore} from '../../media/store/MediaStore.ts';
import {findUpload} from '../../media/uploadRows.ts';
import {runInlineConversion} from '../processing/inlineConversion.ts';
import {processUpload} from '../processing/processUpload.ts';
import {advanceUpload, isAbandoned} from './lifecycle.ts';
import {createUploadLock} from './locker.ts';

/**
 * Call this once every byte is stored; a repeated call is harmless. An item's file goes to a job.
 * A picture or voice note is quick, so it is processed now and an invalid one is refused.
 */
export async function finishUpload(dependencies: Dependencies, uploadId: string): Promise<void> {
  const upload = await findUpload(dependencies.database, uploadId);
  if (!upload || isAbandoned(upload)) {
    throw createUploadNotFoundError(uploadId);
  }
  if (upload.status !== 'uploading') {
    return;
  }
  if (itemUploadKinds.includes(upload.kind)) {
    await advanceUpload(dependencies, upload, {status: 'processing'}, transaction =>
      enqueueProcessing(transaction, upload),
    );
  } else {
    await runInlineConversion(upload.teamId, signal => processUpload(dependencies, upload, signal));
  }
}

/** Returns whether every byte is stored. Call this with the upload's lock. */
async function completeSource(mediaStore: MediaStore, upload: UploadRow): Promise<boolean> {
  const key = getSourceKey(upload);
  if ((await mediaStore.getSize(key)) === upload.sizeBytes) {
    return true;
  }
  const {offset} = await mediaStore.uploadStore.getUpload(key).catch((error: unknown) => {
    throw error === ERRORS.FILE_NOT_FOUND ? createUploadNotFoundError(upload.id) : error;
  });
  if (offset !== upload.sizeBytes) {
    return false;
  }
  // The S3 store has every part but has not joined them. An empty write makes it do so.
  await mediaStore.uploadStore.write(Readable.from([]), key, offset);
  return true;
}

/**
 * Finishes an upload whose request failed after its last byte was stored, and returns whether it
 * was one. Its client would otherwise see the full offset and send nothing more.
 */
export async function recoverFinishedUpload(
  dependencies: Dependencies,
  upload: UploadRow,
): Promise<boolean> {
  const lock = createUploadLock(dependencies.advisoryLocks, getSourceKey(upload));
  await lock.lock(new AbortController().signal, () => undefined);
  const isComplete = await completeSource(dependencies.mediaStore, upload).finally(() =>
    lock.unlock(),
  );
  if (isComplete) {
    await finishUpload(dependencies, upload.id);
  }
  return isComplete;
}
