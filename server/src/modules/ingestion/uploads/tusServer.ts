import {Server} from '@tus/server';
import type {Logger} from 'pino';
import type {UploadRow} from '../../../db/schema/uploads.ts';
import type {Dependencies} from '../../../dependencies.ts';
import {ApiError} from '../../../http/ApiError.ts';
import {findExpectedProblem} from '../../../http/errorHandler.ts';
import {createStorageError} from '../../media/errors.ts';
import {getSourceKey} from '../../media/keys.ts';
import {createUpload} from './createUpload.ts';
import {finishUpload} from './finishUpload.ts';
import {createUploadLock} from './locker.ts';

function convertError(logger: Logger, error: Error | {status_code: number; body: string}): Error {
  if (error instanceof Error && findExpectedProblem(error)) {
    return error;
  }
  const {status_code: status = 500, body = ''} = error as {status_code?: number; body?: string};
  // tus answers 501 to an extension that it does not support.
  if (status < 500 || status === 501) {
    return new ApiError({
      status: status === 501 ? 400 : status,
      code: 'upload_refused',
      title: "The upload couldn't continue. Please try again.",
      detail: body.trim(),
    });
  }
  logger.error({error, reason: body.trim()}, 'Storing an upload failed');
  return createStorageError();
}

/** A tus server that is bound to one authorized upload, so that no request can address another. */
export function createTusServer(
  dependencies: Dependencies,
  upload: Pick<UploadRow, 'id' | 'teamId' | 'userId'>,
): Server {
  const {id, teamId, userId} = upload;
  return new Server({
    path: '/media',
    datastore: dependencies.mediaStore.uploadStore,
    locker: {newLock: sourceKey => createUploadLock(dependencies.advisoryLocks, sourceKey)},
    lockDrainTimeout: 500,
    allowedOrigins: [],
    namingFunction: () => getSourceKey(upload),
    getFileIdFromRequest: () => getSourceKey(upload),
    generateUrl: () => `/media/${id}`,
    async onUploadCreate(_request, {size, metadata}) {
      await createUpload(dependencies, {id, teamId, userId, sizeBytes: size, metadata});
      // Replaces the client's metadata, which the S3 store would turn into object headers.
      return {metadata: {uploadId: id}};
    },
    async onUploadFinish() {
      await finishUpload(dependencies, id);
      return {};
    },
    // Rethrown to Express's error handler, which writes the problem document.
    onResponseError(_request, error) {
      throw convertError(dependencies.logger, error);
    },
  });
}
