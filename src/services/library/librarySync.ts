import {isAnyOf} from '@reduxjs/toolkit';
import {appForegrounded} from '../actions';
import {libraryChangeReceived, realtimeConnected} from '../realtime/realtimeEvents';
import {selectAccessState, selectActiveTeamId, selectHasPermission} from '../session/session.slice';
import type {AppThunk, RootState, StartListening} from '../state';
import {libraryApi} from './library.api';
import {libraryChangeApplied, selectLibraryEtag} from './library.slice';

/** Revalidates the library with its ETag. A failure is stored in the slice. */
export function refreshLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectAccessState(getState()) !== 'active') {
      return;
    }
    const etag = selectLibraryEtag(getState()) ?? undefined;
    // A query joins a running request for the same ETag, whose response may be outdated by now.
    const runningRequest = dispatch(libraryApi.util.getRunningQueryThunk('getLibrary', etag));
    if (runningRequest) {
      runningRequest.abort();
      await runningRequest;
    }
    // Without a subscription, the unused cache entry's removal would abort the request.
    const request = dispatch(libraryApi.endpoints.getLibrary.initiate(etag, {forceRefetch: true}));
    await request;
    request.unsubscribe();
  };
}

/** Changes whenever the user gets a different library: another team, role or access state. */
function selectLibraryScope(state: RootState): string {
  return [
    selectAccessState(state),
    selectActiveTeamId(state),
    selectHasPermission(state, 'editLibrary'),
  ].join();
}

const {
  deleteCategory,
  deleteItemThumbnail,
  moveItems,
  reorderCategories,
  reorderItems,
  updateCategory,
} = libraryApi.endpoints;

const isRefreshTrigger = isAnyOf(
  realtimeConnected,
  appForegrounded,
  // The leader sees these edits even if the socket is down. Otherwise the response is a 304.
  deleteCategory.matchFulfilled,
  deleteItemThumbnail.matchFulfilled,
  moveItems.matchFulfilled,
  reorderCategories.matchFulfilled,
  reorderItems.matchFulfilled,
  updateCategory.matchFulfilled,
);

export function registerLibraryListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      isRefreshTrigger(action) || selectLibraryScope(state) !== selectLibraryScope(previousState),
    effect: (_action, {dispatch}) => dispatch(refreshLibrary()),
  });

  startListening({
    actionCreator: libraryChangeReceived,
    async effect({payload: change}, {dispatch, getState}) {
      const {etag, pendingRequestId} = getState().library;
      if (etag === change.previousEtag) {
        dispatch(libraryChangeApplied(change));
      }
      // A response in flight may predate this change, so a new request supersedes it.
      if (pendingRequestId !== null || selectLibraryEtag(getState()) !== change.etag) {
        await dispatch(refreshLibrary());
      }
    },
  });
}
