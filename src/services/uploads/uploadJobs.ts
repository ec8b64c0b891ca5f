import {appStopped} from '../actions';
import {selectItem} from '../library/library.slice';
import {refreshLibrary} from '../library/librarySync';
import {getErrorMessage, hasProblemCode} from '../problem';
import {selectIsOnline} from '../realtime/connectivity.slice';
import {selectAccessState, selectHasPermission} from '../session/session.slice';
import type {AppThunk, RootState, StartListening} from '../state';
import {createAddedItem} from './addedItems';
import {isGalleryReady, saveSentPictures} from './pictureJobs';
import {deleteUpload, uploadFile, type UploadRequest} from './uploadFile';
import {
  selectPictureJobs,
  selectUploadJob,
  selectUploadJobs,
  selectUploadPercent,
  uploadChanged,
  uploadProgressed,
  uploadRemoved,
  type UploadJob,
} from './uploads.slice';

const alreadyPublishedProblem = {
  status: 0,
  code: 'upload_published',
  title: 'That upload had already finished, so your team can see it.',
};

/** Jobs run one at a time, so that one chunk is in memory at most. */
export function selectRunningJob(state: RootState): UploadJob | undefined {
  const jobs = selectUploadJobs(state);
  const canRun =
    selectIsOnline(state) &&
    selectAccessState(state) === 'active' &&
    selectHasPermission(state, 'editLibrary');
  const hasWork = (job: UploadJob): boolean =>
    !job.failure && !job.isStopped && (!job.isSent || isGalleryReady(jobs, job.itemId));
  return canRun ? jobs.find(hasWork) : undefined;
}

/** Changes when other work must start. A picture's job runs twice: to send it, and to save it. */
function selectRunningStep(state: RootState): string | undefined {
  const job = selectRunningJob(state);
  return job && `${job.isSent ? 'save' : 'send'} ${job.file.uri}`;
}

function sendFile(job: UploadJob, signal: UploadRequest['signal']): AppThunk<Promise<void>> {
  const {uri, name: filename} = job.file;
  return async (dispatch, getState) => {
    function reportProgress(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (percent !== selectUploadPercent(getState(), uri)) {
        dispatch(uploadProgressed({uri, percent}));
      }
    }
    await dispatch(createAddedItem(job.itemId));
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
    if (job.uploadType === 'picture') {
      dispatch(uploadChanged({uri, isSent: true}));
    } else {
      // The item's own upload state replaces the job's, and the socket may be down.
      await dispatch(refreshLibrary());
      dispatch(uploadRemoved(uri));
    }
  };
}

function runUploadJob(job: UploadJob, signal: UploadRequest['signal']): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(job.isSent ? saveSentPictures(job) : sendFile(job, signal));
    } catch (error) {
      if (signal?.aborted) {
        return;
      }
      const isNetworkError = hasProblemCode(error, 'network_error');
      const failure = {message: getErrorMessage(error), isNetworkError};
      // A retry asks the server for each sent picture again, because an unsaved one expires.
      const failedJobs = job.isSent
        ? selectPictureJobs(getState(), job.itemId).filter(({isSent}) => isSent)
        : [job];
      // The running job changes last, so that no other starts the same save meanwhile.
      for (const {file} of [...failedJobs].reverse()) {
        dispatch(uploadChanged({uri: file.uri, failure, isSent: false}));
      }
    }
  };
}

/** Runs a failed or stopped job again. */
export function retryUpload({file}: UploadJob): ReturnType<typeof uploadChanged> {
  return uploadChanged({uri: file.uri, failure: null, isStopped: false});
}

/**
 * Stops this phone's job for the item, and discards the server's unpublished upload. Rejects if the
 * server cannot be told, or has published it. In the first case the job stays, as stopped.
 */
export function cancelItemUpload(
  itemId: string,
  uploadType: 'item' | 'thumbnail',
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const job = selectUploadJob(getState(), itemId, uploadType);
    const serverUpload = uploadType === 'item' ? selectItem(getState(), itemId)?.upload : null;
    const uploadId = job?.uploadId ?? serverUpload?.id;
    if (job) {
      dispatch(uploadChanged({uri: job.file.uri, isStopped: true}));
    }
    if (uploadId) {
      await dispatch(deleteUpload(uploadId));
      await dispatch(refreshLibrary());
    }
    if (job) {
      dispatch(uploadRemoved(job.file.uri));
    }
    if (uploadId && selectItem(getState(), itemId)?.mediaPath?.includes(uploadId)) {
      throw alreadyPublishedProblem;
    }
  };
}

export function registerUploadListeners(startListening: StartListening): void {
  // Covers a new job, a retry, a cancellation, a restart, and losing or regaining the connection.
  startListening({
    predicate: (action, state, previousState) =>
      appStopped.match(action) || selectRunningStep(state) !== selectRunningStep(previousState),
    async effect(action, {cancelActiveListeners, dispatch, getState, signal}) {
      cancelActiveListeners();
      const job = selectRunningJob(getState());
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
