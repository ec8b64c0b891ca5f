import {isAnyOf} from '@reduxjs/toolkit';
import {appForegrounded} from '../actions';
import {realtimeConnected} from '../realtime/realtimeEvents';
import {selectAccessState, selectActiveTeamId} from '../session/session.slice';
import type {AppThunk, RootState, StartListening} from '../state';
import {feedApi} from './feed.api';
import {isPostAdded, isPostRemoved} from './feed.slice';

const {fetchPostPage} = feedApi.endpoints;

/** The team whose feed the user may read, or null. */
function selectFeedTeamId(state: RootState): string | null {
  return selectAccessState(state) === 'active' ? selectActiveTeamId(state) : null;
}

/** Replaces the feed with its first page. A failure is stored in the slice. */
export function refreshFeed(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectFeedTeamId(getState())) {
      await dispatch(fetchPostPage.initiate({}, {track: false}));
    }
  };
}

export function loadOlderPosts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {nextCursor, pendingRequestId} = getState().feed;
    if (nextCursor && !pendingRequestId) {
      await dispatch(fetchPostPage.initiate({cursor: nextCursor}, {track: false}));
    }
  };
}

const isRefreshTrigger = isAnyOf(realtimeConnected, appForegrounded);
const isPostChange = isAnyOf(isPostAdded, isPostRemoved);

export function registerFeedListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      isRefreshTrigger(action) ||
      selectFeedTeamId(state) !== selectFeedTeamId(previousState) ||
      // A response in flight may predate the change, and a feed that never loaded ignores it.
      (isPostChange(action) && (state.feed.pendingRequestId !== null || !state.feed.recentPosts)),
    effect: (_action, {dispatch}) => dispatch(refreshFeed()),
  });
}
