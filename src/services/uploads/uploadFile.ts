import {Upload, type DetailedError} from 'tus-js-client';
import {networkError} from '../baseApi';
import type {Problem} from '../generated/api';
import type {PathsByMethod} from '../generated/paths';
import {hasProblemCode, isProblem} from '../problem';
import {selectToken} from '../session/session.slice';
import type {AppThunk} from '../state';
import {mediaApi} from './media.api';

export const CHUNK_BYTES = 4 * 1024 * 1024;
const UPLOADS_PATH: PathsByMethod['POST'] = '/media';
const RETRY_DELAYS_MS = [0, 1_000, 3_000, 5_000];
/** XMLHttpRequest waits forever on a connection that has gone silent. */
const IDLE_TIMEOUT_MS = 60_000;

export interface UploadRequest {
  uri: string;
  filename: string;
  uploadType: 'item' | 'thumbnail' | 'picture' | 'voice_note';
  itemId?: string;
  /** Resumes this upload, or starts a new one if the server no longer has it. */
  uploadId?: string | null;
  /** Stops sending. The server keeps what it has, until `deleteUpload`. */
  signal?: {aborted: boolean; addEventListener(type: 'abort', listener: () => void): void};
  onUploadId?: (uploadId: string) => void;
  /** `fraction` is between 0 and 1. */
  onProgress?: (fraction: number) => void;
}

const fileMissingProblem = {
  status: 0,
  code: 'file_missing',
  title: 'That file is no longer on this phone. Please choose it again.',
};

function convertToProblem(error: Error | DetailedError): Problem {
  const response = 'originalResponse' in error ? error.originalResponse : null;
  const isJson = response?.getHeader('content-type')?.includes('json');
  const body: unknown = isJson ? JSON.parse(response?.getBody() || 'null') : null;
  return isProblem(body) ? body : {...networkError, detail: error.message};
}

/**
 * Sends a file with tus, one chunk at a time, and resolves to its upload ID. Rejects with a problem,
 * or with an `Error` if `signal` aborts.
 */
export function uploadFile(request: UploadRequest): AppThunk<Promise<string>> {
  const {uri, filename, uploadType, itemId, uploadId, signal, onUploadId, onProgress} = request;

  return async (_dispatch, getState, {apiBaseUrl, platform: {fileSystem}}) => {
    const size = await fileSystem
      .getSize(uri)
      .catch(error => Promise.reject({...fileMissingProblem, detail: String(error)}));
    let idleTimer: ReturnType<typeof setTimeout> | undefined;

    return new Promise<string>((resolve, reject) => {
      let isStopped = false;
      const getUploadId = (): string => upload.url?.split('/').at(-1) ?? '';

      function stopUpload(reason: Problem | Error): void {
        isStopped = true;
        upload.abort();
        reject(reason);
      }

      function restartIdleTimer(): void {
        clearTimeout(idleTimer);
        const detail = `The upload made no progress for ${IDLE_TIMEOUT_MS} ms`;
        idleTimer = setTimeout(() => stopUpload({...networkError, detail}), IDLE_TIMEOUT_MS);
      }

      const upload = new Upload(
        // Only `fileReader` receives this, although the library's types expect a Blob.
        {uri} as unknown as Blob,
        {
          endpoint: `${apiBaseUrl}${UPLOADS_PATH}`,
          uploadUrl: uploadId ? `${apiBaseUrl}${UPLOADS_PATH}/${uploadId}` : null,
          headers: {Authorization: `Bearer ${selectToken(getState())}`},
          metadata: {uploadType, filename, ...(itemId && {itemId})},
          chunkSize: CHUNK_BYTES,
          retryDelays: RETRY_DELAYS_MS,
          storeFingerprintForResuming: false,
          // The library's own reader loads the whole file into memory.
          fileReader: {
            openFile: async () => ({
              size,
              slice: async (start, end) => ({
                value: await fileSystem.readChunk(uri, start, end),
                done: end === size,
              }),
              close: () => undefined,
            }),
          },
          onBeforeRequest() {
            // `abort()` misses a request that has not been sent yet.
            if (isStopped) {
              throw new Error('The upload was stopped');
            }
            restartIdleTimer();
          },
          onAfterResponse(httpRequest, response) {
            // The library would treat this as a lost upload and start again from the first byte.
            if (httpRequest.getMethod() === 'HEAD' && response.getStatus() >= 500) {
              throw new Error(`HEAD returned status ${response.getStatus()}`);
            }
          },
          onUploadUrlAvailable: () => onUploadId?.(getUploadId()),
          onProgress(sentBytes) {
            if (!isStopped) {
              restartIdleTimer();
              onProgress?.(sentBytes / size);
            }
          },
          onSuccess: () => resolve(getUploadId()),
          onError: error => reject(convertToProblem(error)),
        },
      );

      const handleAbort = (): void => stopUpload(new Error('The upload was aborted'));
      signal?.addEventListener('abort', handleAbort);
      if (signal?.aborted) {
        handleAbort();
      } else {
        upload.start();
      }
    }).finally(() => clearTimeout(idleTimer));
  };
}

/** Discards an unpublished upload. Rejects with a problem unless the server no longer has it. */
export function deleteUpload(uploadId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const {error} = await dispatch(
      mediaApi.endpoints.deleteUpload.initiate(uploadId, {track: false}),
    );
    if (hasProblemCode(error, 'network_error')) {
      const title =
        "We couldn't reach Pitchkey to cancel that upload. Try again when you're online.";
      throw {...networkError, title};
    }
    if (error && !hasProblemCode(error, 'upload_not_found')) {
      throw error;
    }
  };
}
