import type {Problem} from '../generated/api';
import {hasProblemCode} from '../problem';
import {selectIsOnline} from '../realtime/connectivity.slice';
import type {AppThunk} from '../state';
import {queueShare, reserveShare} from './shareQueue';
import {
  queuedShareFinished,
  queuedShareStatusChanged,
  shareQueued,
  type ShareRequest,
} from './shareQueue.slice';

/** `queued` and `cancelled` leave a row under "Not sent yet". */
export type ShareOutcome = 'sent' | 'cancelled' | 'queued' | 'alreadyOpened';

export const itemRemovedProblem: Problem = {
  status: 404,
  code: 'item_not_found',
  title: 'That item is no longer in the library.',
  detail: 'The item was deleted after the link was reserved',
};

/**
 * Reserves the link of `id`, or gets it again with the item's latest text, and opens the share
 * sheet. The queue then tells the server that the share was sent.
 */
export function sendShare(id: string, request: ShareRequest): AppThunk<Promise<ShareOutcome>> {
  return async (dispatch, _getState, {platform}) => {
    const {item, openCount, text} = await dispatch(reserveShare(id, request));
    if (openCount > 0) {
      dispatch(queuedShareFinished(id));
      return 'alreadyOpened';
    }
    if (item === null) {
      throw itemRemovedProblem;
    }
    dispatch(shareQueued({id, request, itemTitle: item.title, status: 'sharing'}));
    // A sheet that failed to open sent nothing either.
    const result = await platform.shareSheet.shareText(text).catch(() => 'cancelled');
    const isSent = result !== 'cancelled';
    dispatch(queuedShareStatusChanged({id, status: isSent ? 'sent' : 'ready'}));
    return isSent ? 'sent' : 'cancelled';
  };
}

/** Starts the new attempt `id`, and queues it if the server cannot be reached. */
export function sendOrQueueShare(
  id: string,
  request: ShareRequest,
): AppThunk<Promise<ShareOutcome>> {
  return async (dispatch, getState) => {
    if (selectIsOnline(getState())) {
      try {
        return await dispatch(sendShare(id, request));
      } catch (error) {
        if (!hasProblemCode(error, 'network_error')) {
          throw error;
        }
      }
    }
    await dispatch(queueShare(id, request));
    return 'queued';
  };
}
