import {isAnyOf} from '@reduxjs/toolkit';
import {appForegrounded, appStopped, sessionEnded} from '../actions';
import type {Problem, Share} from '../generated/api';
import {selectItem} from '../library/library.slice';
import {isProblem} from '../problem';
import {selectIsOnline} from '../realtime/connectivity.slice';
import {realtimeConnected, shareProgressReceived} from '../realtime/realtimeEvents';
import {selectAccessState, selectAccount} from '../session/session.slice';
import type {AppThunk, RootState, StartListening} from '../state';
import {
  queuedShareFinished,
  queuedShareSettled,
  selectNextPendingShare,
  selectQueuedShares,
  shareQueued,
  shareQueueLoaded,
  shareQueueSlice,
  type QueuedShare,
  type ShareQueueState,
  type ShareRequest,
} from './shareQueue.slice';
import {sharesApi} from './shares.api';

// The queue is stored here and not by redux-persist, which overwrites a key that it failed to read.
const STORAGE_KEY = 'shareQueue';
/** Keeps the stored row under 500 KB. */
const MAX_QUEUE_LENGTH = 200;
const RETRY_DELAY_MS = 30_000;
/** Repeating the request cannot change these outcomes. */
const PERMANENT_STATUSES = [400, 404, 409, 410];

const {endpoints} = sharesApi;

const queueFullProblem: Problem = {
  status: 0,
  code: 'share_queue_full',
  title: `${MAX_QUEUE_LENGTH} shares are already waiting. Send or remove some in Shares first.`,
  detail: `The share queue has reached its length limit of ${MAX_QUEUE_LENGTH}`,
};

function selectActiveUserId(state: RootState): string | undefined {
  return selectAccessState(state) === 'active' ? selectAccount(state)?.user.id : undefined;
}

/** Reads the user's stored queue once. Rejects if the read fails, and may then be called again. */
function loadShareQueue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {platform}) => {
    const userId = selectActiveUserId(getState());
    if (!userId || userId === getState().shareQueue.userId) {
      return;
    }
    const json = await platform.keyValueStorage.getItem(STORAGE_KEY);
    const storedQueue: ShareQueueState | null = JSON.parse(json ?? 'null');
    if (userId === selectActiveUserId(getState())) {
      const shares = storedQueue?.userId === userId ? storedQueue.shares : [];
      dispatch(shareQueueLoaded({userId, shares}));
    }
  };
}

/** Rejects, and changes nothing, if the queue is full or its stored copy cannot be read or written. */
export function queueShare(id: string, request: ShareRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState, {platform}) => {
    await dispatch(loadShareQueue());
    if (selectQueuedShares(getState()).length >= MAX_QUEUE_LENGTH) {
      throw queueFullProblem;
    }
    const itemTitle = selectItem(getState(), request.itemId)?.title ?? 'Item removed';
    const action = shareQueued({id, request, itemTitle, status: 'waiting'});
    // Stored first, so that the user is told "Saved" only about a share that survives a restart.
    const queue = shareQueueSlice.reducer(getState().shareQueue, action);
    await platform.keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(queue));
    dispatch(action);
  };
}

/** Gets the share if `id` exists. It counts toward nothing until it is confirmed. */
export function reserveShare(id: string, request: ShareRequest): AppThunk<Promise<Share>> {
  const newShare = {...request, id, channel: 'app' as const, isSent: false};
  return dispatch => dispatch(endpoints.createShare.initiate(newShare, {track: false})).unwrap();
}

/** Sends the request that the share's status waits for. Repeat it if the status then is the same. */
function submitQueuedShare({id, request, status}: QueuedShare): AppThunk<Promise<void>> {
  return async dispatch => {
    let errorMessage: string | undefined;
    try {
      if (status === 'waiting') {
        await dispatch(reserveShare(id, request));
      } else if (status === 'sent') {
        await dispatch(endpoints.confirmShare.initiate(id, {track: false})).unwrap();
      } else {
        await dispatch(endpoints.deleteShare.initiate(id, {track: false})).unwrap();
      }
    } catch (error) {
      if (!isProblem(error) || !PERMANENT_STATUSES.includes(error.status)) {
        return;
      }
      errorMessage = error.title;
    }
    dispatch(
      status === 'waiting' ? queuedShareSettled({id, errorMessage}) : queuedShareFinished(id),
    );
  };
}

function selectSubmittableShare(state: RootState): QueuedShare | undefined {
  const canSubmit = selectIsOnline(state) && selectActiveUserId(state) !== undefined;
  return canSubmit ? selectNextPendingShare(state) : undefined;
}

/** A share leaves the queue when it turns out to be opened, which confirms it, or deleted. */
function registerOutcomeListeners(startListening: StartListening): void {
  startListening({
    actionCreator: shareProgressReceived,
    effect({payload}, {dispatch}) {
      dispatch(queuedShareFinished(payload.id));
    },
  });

  startListening({
    matcher: endpoints.listSharePages.matchFulfilled,
    effect({payload}, {dispatch, getState}) {
      const queuedIds = new Set(selectQueuedShares(getState()).map(({id}) => id));
      payload.pages
        .flatMap(page => page.shares)
        .filter(share => share.openCount > 0 && queuedIds.has(share.id))
        .forEach(share => dispatch(queuedShareFinished(share.id)));
    },
  });

  startListening({
    matcher: endpoints.deleteShare.matchFulfilled,
    effect({meta}, {dispatch}) {
      dispatch(queuedShareFinished(meta.arg.originalArgs));
    },
  });
}

const isRetryTrigger = isAnyOf(appForegrounded, realtimeConnected);

export function registerShareQueueListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      isRetryTrigger(action) || selectActiveUserId(state) !== selectActiveUserId(previousState),
    // The next trigger repeats a failed read. Nothing is written before one succeeds.
    effect: (_action, {dispatch}) => dispatch(loadShareQueue()).catch(() => undefined),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.shareQueue.userId !== null && state.shareQueue !== previousState.shareQueue,
    effect: (_action, {extra, getState}) =>
      extra.platform.keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(getState().shareQueue)),
  });

  startListening({
    actionCreator: sessionEnded,
    effect: (_action, {extra}) => extra.platform.keyValueStorage.removeItem(STORAGE_KEY),
  });

  registerOutcomeListeners(startListening);

  // Settling a share changes the selector's result, which restarts this effect for the next one.
  startListening({
    predicate: (action, state, previousState) =>
      isRetryTrigger(action) ||
      appStopped.match(action) ||
      selectSubmittableShare(state) !== selectSubmittableShare(previousState),
    async effect(action, {cancelActiveListeners, delay, dispatch, getState, pause}) {
      cancelActiveListeners();
      const share = appStopped.match(action) ? undefined : selectSubmittableShare(getState());
      while (share) {
        await pause(dispatch(submitQueuedShare(share)));
        await delay(RETRY_DELAY_MS);
      }
    },
  });
}
