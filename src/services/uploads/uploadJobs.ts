import {appStopped} from '../actions';
import {selectItem} from '../library/library.slice';
import {refreshLibrary} from '../library/librarySync';
import {getErrorMessage, hasProblemCode} from '../problem';
import {selectIsOnline} from '../realtime/connectivity.slice';
import {selectAccessState} from '../session/session.slice';
import type {AppThunk, RootState, StartListening} from '../state';
import {deleteUpload, uploadFile, type UploadRequest} from './uploadFile';
import {
  selectUploadJob,
  selectUploadJobs,
  selectUploadPercent,
  uploadChanged,
  uploadProgressed,
  uploadRemoved,
  type UploadJob,
} from './uploads.slice';

/** Jobs run one at a time, so that one chunk is in memory at most. */
function selectRunnableJob(state: RootState): UploadJob | undefined {
  const canRun = selectIsOnline(state) && selectAccessState(state) === 'active';
  return canRun ? selectUploadJobs(state).find(job => !job.failure) : undefined;
}

function runUploadJob(job: UploadJob, signal: UploadRequest['signal']): AppThunk<Promise<void>> {
  const {uri, name: filename} = job.file;
  return async (dispatch, getState) => {
    function reportProgress(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (percent !== selectUploadPercent(getState(), uri)) {
        dispatch(uploadProgressed({uri, percent}));
      }
    }
    try {
      await dispatch(
        uploadFile({
          ...job,
          uri,
          filename,
          signal,
          onUploadId: uploadId => dispatch(uploadChanged({uri, uploadId})),
          onProgress: reportProgress,
        }),
      );
      // The item's own upload state replaces the job's, and the socket may be down.
      await dispatch(refreshLibrary());
      dispatch(uploadRemoved(uri));
    } catch (error) {
      if (!signal?.aborted) {
        const isNetworkError = hasProblemCode(error, 'network_error');
        dispatch(uploadChanged({uri, failure: {message: getErrorMessage(error), isNetworkError}}));
      }
    }
  };
}

/** Stops this phone's job for the item, and discards the server's unpublished upload. */
export function cancelItemUpload(
  itemId: string,
  uploadType: UploadJob['uploadType'],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const job = selectUploadJob(getState(), itemId, uploadType);
    const serverUpload = uploadType === 'item' ? selectItem(getState(), itemId)?.upload : null;
    const uploadId = job?.uploadId ?? serverUpload?.id;
    if (job) {
      dispatch(uploadRemoved(job.file.uri));
    }
    if (uploadId) {
      await dispatch(deleteUpload(uploadId));
      await dispatch(refreshLibrary());
    }
  };
}

export function registerUploadListeners(startListening: StartListening): void {
  // Covers a new job, a retry, a cancellation, a restart, and losing or regaining the connection.
  startListening({
    predicate: (action, state, previousState) =>
      appStopped.match(action) ||
      selectRunnableJob(state)?.file.uri !== selectRunnableJob(previousState)?.file.uri,
    async effect(action, {cancelActiveListeners, dispatch, getState, signal}) {
      cancelActiveListeners();
      const job = selectRunnableJob(getState());
      if (job && !appStopped.match(action)) {
        await dispatch(runUploadJob(job, signal));
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectUploadJobs(state) !== selectUploadJobs(previousState),
    async effect(_action, {extra, getOriginalState, getState}) {
      const currentUris = selectUploadJobs(getState()).map(job => job.file.uri);
      const previousUris = selectUploadJobs(getOriginalState()).map(job => job.file.uri);
      for (const uri of previousUris.filter(previousUri => !currentUris.includes(previousUri))) {
        await extra.platform.fileSystem.deleteFile(uri);
      }
    },
  });
}
