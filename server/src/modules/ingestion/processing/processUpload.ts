import {createWriteStream} from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import type {UploadRow} from '../../../db/schema/uploads.ts';
import type {Dependencies} from '../../../dependencies.ts';
import {createStorageError, InvalidFileError} from '../../media/errors.ts';
import {enqueueDirectoryDeletion} from '../../media/jobQueue.ts';
import {
  getOutputKey,
  getSourceKey,
  getUploadDirectory,
  type MediaFileName,
} from '../../media/keys.ts';
import {findUpload} from '../../media/uploadRows.ts';
import {uploadHandlers} from '../uploadHandlers.ts';
import {failUpload, isAbandoned} from '../uploads/lifecycle.ts';
import {withTemporaryDirectory, type ConversionResult} from './conversion.ts';
import {publishUpload} from './publishUpload.ts';

async function storeOutputs(
  {mediaStore, logger}: Dependencies,
  upload: UploadRow,
  {outputPaths}: ConversionResult,
): Promise<void> {
  try {
    for (const [fileName, outputPath] of Object.entries(outputPaths)) {
      await mediaStore.writeFile(getOutputKey(upload, fileName as MediaFileName), outputPath);
    }
  } catch (error) {
    logger.error({error, uploadId: upload.id}, 'The media store refused a write');
    throw createStorageError();
  }
}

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
): Promise<void> {
  try {
    await withTemporaryDirectory(async outputDirectory => {
      const sourcePath = path.join(outputDirectory, 'source');
      const source = await dependencies.mediaStore.openStream(getSourceKey(upload));
      await pipeline(source, createWriteStream(sourcePath), {signal});
      const result = await uploadHandlers[upload.kind].convert({
        sourcePath,
        outputDirectory,
        signal,
      });
      await storeOutputs(dependencies, upload, result);
      await publishUpload(dependencies, upload, result);
    });
  } catch (error) {
    if (error instanceof InvalidFileError) {
      await failUpload(dependencies, upload, error.problem.title);
    }
    throw error;
  } finally {
    await deleteOrphanedOutputs(dependencies, upload);
  }
}
