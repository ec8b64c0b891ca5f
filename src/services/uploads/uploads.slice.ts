import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {LocalFile} from '../../platform/files';
import {appForegrounded, sessionEnded, teamAccessEnded} from '../actions';
import {libraryApi} from '../library/library.api';
import {realtimeConnected} from '../realtime/realtimeEvents';

export interface UploadJob {
  itemId: string;
  uploadType: 'item' | 'thumbnail';
  /** `file.uri` identifies the job. */
  file: LocalFile;
  /** The server's ID, from which a later attempt resumes. */
  uploadId: string | null;
  failure: {message: string; isNetworkError: boolean} | null;
}

interface UploadsState {
  jobs: UploadJob[];
  /** Separate from `jobs` so that progress causes no storage writes. */
  percentByUri: Record<string, number>;
}

const initialState: UploadsState = {jobs: [], percentByUri: {}};

function removeJobs(state: UploadsState, shouldRemove: (job: UploadJob) => boolean): void {
  state.jobs.filter(shouldRemove).forEach(({file}) => delete state.percentByUri[file.uri]);
  state.jobs = state.jobs.filter(job => !shouldRemove(job));
}

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    /** Replaces the item's earlier job of the same type. */
    uploadQueued(state, {payload}: PayloadAction<Omit<UploadJob, 'uploadId' | 'failure'>>) {
      const {itemId, uploadType} = payload;
      removeJobs(state, job => job.itemId === itemId && job.uploadType === uploadType);
      state.jobs.push({...payload, uploadId: null, failure: null});
    },
    uploadChanged(
      state,
      {payload: {uri, ...changes}}: PayloadAction<{uri: string} & Partial<UploadJob>>,
    ) {
      state.jobs = state.jobs.map(job => (job.file.uri === uri ? {...job, ...changes} : job));
    },
    uploadProgressed(state, {payload}: PayloadAction<{uri: string; percent: number}>) {
      state.percentByUri[payload.uri] = payload.percent;
    },
    uploadRemoved(state, {payload: uri}: PayloadAction<string>) {
      removeJobs(state, job => job.file.uri === uri);
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(isAnyOf(sessionEnded, teamAccessEnded), () => initialState)
      .addMatcher(libraryApi.endpoints.deleteItem.matchFulfilled, (state, {meta}) => {
        removeJobs(state, job => job.itemId === meta.arg.originalArgs);
      })
      // The server may be reachable again, so these jobs run without a tap on "Try again".
      .addMatcher(isAnyOf(appForegrounded, realtimeConnected), state => {
        for (const job of state.jobs.filter(({failure}) => failure?.isNetworkError)) {
          job.failure = null;
        }
      }),
  selectors: {
    selectUploadJobs: state => state.jobs,
    selectUploadJob: (state, itemId: string, uploadType: UploadJob['uploadType']) =>
      state.jobs.find(job => job.itemId === itemId && job.uploadType === uploadType),
    selectUploadPercent: (state, uri: string) => state.percentByUri[uri] ?? 0,
  },
});

export const {uploadChanged, uploadProgressed, uploadQueued, uploadRemoved} = uploadsSlice.actions;
export const {selectUploadJob, selectUploadJobs, selectUploadPercent} = uploadsSlice.selectors;
