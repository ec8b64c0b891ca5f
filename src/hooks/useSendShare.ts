import {createContext, useContext} from 'react';
import {v4 as generateUuid} from 'uuid';
import {hideToast, showPendingToast, showSuccessToast} from '../components/toast';
import type {Item, Version} from '../services/generated/api';
import {selectItem} from '../services/library/library.slice';
import {sendOrQueueShare, sendShare, type ShareOutcome} from '../services/shares/sendShare';
import type {ShareRequest} from '../services/shares/shareQueue.slice';
import {useAppDispatch} from './useStore';

type RequestValues = (item: Item, version: Version | undefined) => Promise<boolean>;

/** Asks for the member fields that an item needs, and resolves to whether the user has them now. */
export const RequestValuesContext = createContext<RequestValues>(async () => true);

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
 * It resolves to the share's ID, or to null if the user declined to add a value that the item needs.
 */
export function useSendShare(): (
  request: ShareRequest,
  queuedShareId?: string,
) => Promise<string | null> {
  const dispatch = useAppDispatch();
  const requestValues = useContext(RequestValuesContext);

  return async (request, queuedShareId) => {
    const item = dispatch((_dispatch, getState) => selectItem(getState(), request.itemId));
    const version = item?.versions.find(({id}) => id === request.versionId) ?? item?.versions[0];
    if (item && !(await requestValues(item, version))) {
      return null;
    }
    // A toast about an earlier attempt would contradict this one.
    hideToast();
    const shareId = queuedShareId ?? generateUuid();
    reportOutcome(await dispatch((queuedShareId ? sendShare : sendOrQueueShare)(shareId, request)));
    return shareId;
  };
}
