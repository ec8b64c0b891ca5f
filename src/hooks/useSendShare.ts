import {useRef} from 'react';
import {v4 as generateUuid} from 'uuid';
import {showSuccessToast} from '../components/toast';
import {hasProblemCode} from '../services/problem';
import {selectIsOnline} from '../services/realtime/connectivity.slice';
import {queueShare, sendShare} from '../services/shares/shareQueue';
import {selectQueuedShares, type ShareRequest} from '../services/shares/shareQueue.slice';
import {useAppDispatch, useAppSelector} from './useStore';

function getRequestKey({itemId, versionId, recipientName, followUpShareId}: ShareRequest): string {
  return JSON.stringify([itemId, versionId, recipientName?.trim() || null, followUpShareId]);
}

/**
 * Returns a function that creates a share and opens the share sheet, or queues the share if the
 * server cannot be reached. It rejects on any other failure.
 */
export function useSendShare(): (request: ShareRequest) => Promise<void> {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const queuedShares = useAppSelector(selectQueuedShares);
  const failedAttempt = useRef<{id: string; request: ShareRequest}>(undefined);

  /** A repeated request reuses its ID, because an attempt without a response may have succeeded. */
  function getShareId(request: ShareRequest): string {
    const earlierAttempt = [failedAttempt.current, ...queuedShares].find(
      attempt => attempt && getRequestKey(attempt.request) === getRequestKey(request),
    );
    return earlierAttempt?.id ?? generateUuid();
  }

  async function addToQueue(id: string, request: ShareRequest): Promise<void> {
    await dispatch(queueShare(id, request));
    showSuccessToast("Saved. You can send it from Shares once you're connected.");
  }

  return async request => {
    const id = getShareId(request);
    failedAttempt.current = {id, request};
    if (isOnline) {
      await dispatch(sendShare(id, request)).catch(error =>
        hasProblemCode(error, 'network_error') ? addToQueue(id, request) : Promise.reject(error),
      );
    } else {
      await addToQueue(id, request);
    }
    failedAttempt.current = undefined;
  };
}
