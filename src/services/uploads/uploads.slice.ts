import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {LocalFile} from '../../platform/files';
import {appForegrounded, sessionEnded, teamAccessEnded} from '../actions';
import type {ItemType} from '../generated/api';
import {libraryApi} from '../library/library.api';
import {libraryChangeApplied} from '../library/library.slice';
import {realtimeConnected} from '../realtime/realtimeEvents';

export interface UploadJob {
  itemId: string;
  uploadType: 'item' | 'thumbnail' | 'picture';
  /** `file.uri` identifies the job. */
  file: LocalFile;
  /** The server's ID, from which a later attempt resumes. */
  uploadId: string | null;
  failure: {message: string; isNetworkError: boolean} | null;
  /** The leader cancelled it, and the server has not confirmed that. */
  isStopped?: boolean;
  /** A picture's whole gallery, as the IDs of stored pictures and the URIs of jobs. */
  pictureOrder?: string[];
  /** The server holds this picture, which waits for the rest of its gallery. */
  isSent?: boolean;
}

export type NewUploadJob = Pick<UploadJob, 'itemId' | 'uploadType' | 'file' | 'pictureOrder'>;

/** An item that "Add files" makes. Its first job creates it on the server. */
export interface AddedItem {
  id: string;
  categoryId: string;
  type: ItemType;
  title: string;
  /** While it is `requested`, the server may or may not have the item. */
  creation: 'pending' | 'requested' | 'confirmed';
}

/** A file that "Add files" did not accept. */
export interface RefusedFile {
  id: string;
  name: string;
  message: string;
}

export interface FileAddition {
  jobs: NewUploadJob[];
  addedItems: AddedItem[];
  refusedFiles: RefusedFile[];
}

interface UploadsState extends FileAddition {
  jobs: UploadJob[];
  /** Separate from `jobs` so that progress causes no storage writes. */
  percentByUri: Record<string, number>;
}

const initialState: UploadsState = {jobs: [], addedItems: [], refusedFiles: [], percentByUri: {}};

function addJobs(state: UploadsState, jobs: NewUploadJob[]): void {
  state.jobs.push(...jobs.map(job => ({...job, uploadId: null, failure: null})));
}

function removeJobs(state: UploadsState, shouldRemove: (job: UploadJob) => boolean): void {
  state.jobs.filter(shouldRemove).forEach(({file}) => delete state.percentByUri[file.uri]);
  if (state.jobs.some(shouldRemove)) {
    state.jobs = state.jobs.filter(job => !shouldRemove(job));
  }
}

function removeItems(state: UploadsState, itemIds: string[]): void {
  removeJobs(state, job => itemIds.includes(job.itemId));
  if (state.addedItems.some(({id}) => itemIds.includes(id))) {
    state.addedItems = state.addedItems.filter(({id}) => !itemIds.includes(id));
  }
}

const {deleteItem, deleteItems} = libraryApi.endpoints;

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    /** Replaces the item's earlier job of the same type. */
    uploadQueued(state, {payload}: PayloadAction<NewUploadJob>) {
      const {itemId, uploadType} = payload;
      removeJobs(state, job => job.itemId === itemId && job.uploadType === uploadType);
      addJobs(state, [payload]);
    },
    picturesQueued(state, {payload: jobs}: PayloadAction<NewUploadJob[]>) {
      addJobs(state, jobs);
    },
    /** Ends the jobs of the saved pictures. One that is retried later keeps its position. */
    picturesSaved(state, {payload: idsByUri}: PayloadAction<Record<string, string | null>>) {
      removeJobs(state, job => job.file.uri in idsByUri);
      for (const job of state.jobs) {
        job.pictureOrder &&= job.pictureOrder.map(reference => idsByUri[reference] ?? reference);
      }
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
    filesAdded(state, {payload}: PayloadAction<FileAddition>) {
      addJobs(state, payload.jobs);
      state.addedItems.push(...payload.addedItems);
      state.refusedFiles.push(...payload.refusedFiles);
    },
    addedItemChanged(state, {payload}: PayloadAction<{id: string} & Partial<AddedItem>>) {
      state.addedItems = state.addedItems.map(item =>
        item.id === payload.id ? {...item, ...payload} : item,
      );
    },
    /** Takes added items and refused files off the list, by ID, and ends their jobs. */
    additionsRemoved(state, {payload: ids}: PayloadAction<string[]>) {
      removeItems(state, ids);
      state.refusedFiles = state.refusedFiles.filter(({id}) => !ids.includes(id));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(libraryChangeApplied, (state, {payload}) => {
        removeItems(state, payload.deletedItemIds);
      })
      .addMatcher(isAnyOf(sessionEnded, teamAccessEnded), () => initialState)
      .addMatcher(deleteItem.matchFulfilled, (state, {meta}) => {
        removeItems(state, [meta.arg.originalArgs]);
      })
      .addMatcher(deleteItems.matchFulfilled, (state, {meta}) => {
        removeItems(state, meta.arg.originalArgs.itemIds);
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
    /** A new array each time, so compare it with `shallowEqual`. */
    selectPictureJobs: (state, itemId: string) =>
      state.jobs.filter(job => job.itemId === itemId && job.uploadType === 'picture'),
    selectUploadPercent: (state, uri: string) => state.percentByUri[uri] ?? 0,
    selectAddedItems: state => state.addedItems,
    selectAddedItem: (state, itemId: string) => state.addedItems.find(({id}) => id === itemId),
    selectRefusedFiles: state => state.refusedFiles,
  },
});

export const {
  addedItemChanged,
  additionsRemoved,
  filesAdded,
  picturesQueued,
  picturesSaved,
  uploadChanged,
  uploadProgressed,
  uploadQueued,
  uploadRemoved,
} = uploadsSlice.actions;
export const {
  selectAddedItem,
  selectAddedItems,
  selectPictureJobs,
  selectRefusedFiles,
  selectUploadJob,
  selectUploadJobs,
  selectUploadPercent,
} = uploadsSlice.selectors;
