import type {UploadRow} from '../../../db/schema/uploads.ts';
import type {Dependencies} from '../../../dependencies.ts';
import {InvalidFileError} from '../../media/errors.ts';
import {enqueueDirectoryDeletion} from '../../media/jobQueue.ts';
import {getSourceKey, getUploadDirectory} from '../../media/keys.ts';
import {findUpload} from '../../media/uploadRows.ts';
import {uploadHandlers} from '../uploadHandlers.ts';
import {failUpload, isAbandoned} from '../uploads/lifecycle.ts';
import type {ConversionInput} from './conversion.ts';
import {convertStoredFile} from './convertStoredFile.ts';
import {publishUpload} from './publishUpload.ts';

/** Deletes what was stored after the upload, its item or its team had been removed. */
async function deleteOrphanedOutputs({database}: Dependencies, upload: UploadRow): Promise<void> {
  const currentUpload = await findUpload(database, upload.id);
  if (!currentUpload || isAbandoned(currentUpload)) {
    await enqueueDirectoryDeletion(database, getUploadDirectory(upload));
  }
}

/**
 * Validates, converts and publishes a fully received upload. An `InvalidFileError` also marks the
 * upload as failed; after any other error the call can be repeated.
 */
export async function processUpload(
  dependencies: Dependencies,
  upload: UploadRow,
  signal: AbortSignal,
  onProgress?: ConversionInput['onProgress'],
): Promise<void> {
  try {
    const result = await convertStoredFile(dependencies, {
      sourceKey: getSourceKey(upload),
      directory: getUploadDirectory(upload),
      convert: uploadHandlers[upload.kind].convert,
      signal,
      onProgress,
    });
    await publishUpload(dependencies, upload, result);
  } catch (error) {
    if (error instanceof InvalidFileError) {
      await failUpload(dependencies, upload, error.problem.title);
    }
    throw error;
  } finally {
    await deleteOrphanedOutputs(dependencies, upload);
  }
}
