import type {FileSource} from '../../platform/files';
import {libraryApi} from '../library/library.api';
import {selectItem} from '../library/library.slice';
import type {AppThunk, RootState} from '../state';
import {MAX_FILE_COUNT, planAddition, type AdditionOptions} from './planAddition';
import {
  addedItemChanged,
  additionsRemoved,
  filesAdded,
  selectAddedItem,
  selectUploadJobs,
  uploadChanged,
  type AddedItem,
} from './uploads.slice';

const {createItem, deleteItems, renameItem} = libraryApi.endpoints;
const untrackedOptions = {track: false};

export type AdditionStatus = 'adding' | 'failed' | 'added' | 'deleted';

export function selectAdditionStatus(state: RootState, {id}: AddedItem): AdditionStatus {
  const jobs = selectUploadJobs(state).filter(job => job.itemId === id);
  if (jobs.length > 0) {
    return jobs.some(job => job.failure || job.isStopped) ? 'failed' : 'adding';
  }
  const item = selectItem(state, id);
  if (!item) {
    return 'deleted';
  }
  if (item.status === 'published') {
    return 'added';
  }
  return item.upload && item.upload.status !== 'failed' ? 'adding' : 'failed';
}

/** Opens the picker, and queues what the leader chooses. */
export function addFiles(source: FileSource, options: AdditionOptions): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {platform: {filePicker, fileSystem}}) => {
    const selection = await filePicker.pickFiles(source, MAX_FILE_COUNT);
    const addition = planAddition(selection, options);
    dispatch(filesAdded(addition));
    const unusedFiles = selection.files.filter(
      file => !addition.jobs.some(job => job.file === file),
    );
    await Promise.all(unusedFiles.map(({uri}) => fileSystem.deleteFile(uri)));
  };
}

function saveTitle(id: string, title: string): AppThunk<Promise<unknown>> {
  return dispatch =>
    dispatch(renameItem.initiate({id, itemTitle: {title}}, untrackedOptions)).unwrap();
}

function deleteAddedItem(id: string): AppThunk<Promise<unknown>> {
  return dispatch => dispatch(deleteItems.initiate({itemIds: [id]}, untrackedOptions)).unwrap();
}

/** Does nothing unless `id` is an added item that the server has not confirmed. */
export function createAddedItem(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const addedItem = selectAddedItem(getState(), id);
    if (!addedItem || addedItem.creation === 'confirmed') {
      return;
    }
    const {categoryId, type, title} = addedItem;
    dispatch(addedItemChanged({id, creation: 'requested'}));
    const item = await dispatch(
      createItem.initiate({id, categoryId, type, title}, untrackedOptions),
    ).unwrap();
    // The leader may have cancelled or renamed it since the first attempt started.
    const latestTitle = selectAddedItem(getState(), id)?.title;
    if (latestTitle === undefined) {
      await dispatch(deleteAddedItem(id));
    } else if (latestTitle !== item.title) {
      await dispatch(saveTitle(id, latestTitle));
    }
    dispatch(addedItemChanged({id, creation: 'confirmed'}));
  };
}

export function renameAddedItem(id: string, title: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectAddedItem(getState(), id)?.creation === 'confirmed') {
      await dispatch(saveTitle(id, title));
    }
    dispatch(addedItemChanged({id, title}));
  };
}

/** Stops the item's uploads and deletes it. If that fails, it stays on the list as stopped. */
export function cancelAddedItem(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectAddedItem(getState(), id)?.creation !== 'pending') {
      for (const {file} of selectUploadJobs(getState()).filter(job => job.itemId === id)) {
        dispatch(uploadChanged({uri: file.uri, isStopped: true}));
      }
      await dispatch(deleteAddedItem(id));
    }
    dispatch(additionsRemoved([id]));
  };
}
