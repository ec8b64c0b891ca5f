import {showPendingToast, showSuccessToast} from '../components/toast';
import {sendShare, startShare, type ShareOutcome} from '../services/shares/sendShare';
import type {ShareRequest} from '../services/shares/shareQueue.slice';
import {useAppDispatch} from './useStore';

function reportOutcome(outcome: ShareOutcome): void {
  if (outcome === 'queued') {
    showPendingToast("Saved. You can send it from Shares once you're connected.");
  } else if (outcome === 'cancelled') {
    showPendingToast("Not sent. It's waiting in Shares.");
  } else if (outcome === 'alreadyOpened') {
    showSuccessToast('You already sent this, and they opened it.');
  }
}

/**
 * Returns a function that opens the share sheet with a new share, or with the unsent one of
 * `queuedShareId`. A new share is queued if the server cannot be reached. Other failures reject.
 */
export function useSendShare(): (
  request: ShareRequest,
  queuedShareId?: string,
) => Promise<ShareOutcome> {
  const dispatch = useAppDispatch();

  return async (request, queuedShareId) => {
    const outcome = await dispatch(
      queuedShareId ? sendShare(queuedShareId, request) : startShare(request),
    );
    reportOutcome(outcome);
    return outcome;
  };
}
