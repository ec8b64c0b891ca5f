import {useRef} from 'react';
import {v4 as generateUuid} from 'uuid';
import type {NewShare} from '../services/generated/api';
import {useCreateShareMutation} from '../services/shares.api';
import {usePlatform} from './useEnvironment';

export type ShareRequest = Omit<NewShare, 'id' | 'channel'>;

/** Returns a function that creates a share and opens the share sheet. It rejects on failure. */
export function useSendShare(): (request: ShareRequest) => Promise<void> {
  const {shareSheet} = usePlatform();
  const [createShare] = useCreateShareMutation();
  const unfinishedAttempt = useRef<{requestKey: string; id: string}>(undefined);

  return async request => {
    // A retry reuses the ID, because a request that timed out may have created the share.
    const requestKey = JSON.stringify(request);
    if (unfinishedAttempt.current?.requestKey !== requestKey) {
      unfinishedAttempt.current = {requestKey, id: generateUuid()};
    }
    const share = await createShare({
      ...request,
      id: unfinishedAttempt.current.id,
      channel: 'app',
    }).unwrap();
    await shareSheet.shareText(share.text);
    unfinishedAttempt.current = undefined;
  };
}
