import {ApiError} from '../../http/ApiError.ts';

/** The uploaded file itself is unusable, so a retry cannot succeed. `title` names the cause. */
export class InvalidFileError extends ApiError {
  constructor(code: string, title: string, detail: string) {
    super({status: 400, code, title, detail});
  }
}

export function createStorageError(): ApiError {
  return new ApiError({
    status: 503,
    code: 'storage_unavailable',
    title: "The server couldn't store the file. Please try again later.",
    detail: 'The media store refused the operation; see the server log',
  });
}

/** The server's own installation is at fault. `detail` names the cause for the operator. */
export function createConverterError(detail: string): ApiError {
  return new ApiError({
    status: 503,
    code: 'converter_unavailable',
    title: "The server can't prepare files right now. Please try again later.",
    detail,
  });
}

export function createTemporaryDirectoryError(cause: string): ApiError {
  return createConverterError(`TMPDIR is full or not writable: ${cause}`);
}

export function createUploadNotFoundError(uploadId: string): ApiError {
  return new ApiError({
    status: 404,
    code: 'upload_not_found',
    title: 'That upload is no longer available. Please upload the file again.',
    detail: `The caller has no usable upload with id ${uploadId}`,
  });
}

export function createFileNotFoundError(): ApiError {
  return new ApiError({
    status: 404,
    code: 'file_not_found',
    title: 'That file is no longer available.',
    detail: 'path does not name an available media file',
  });
}
