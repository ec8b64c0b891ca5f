import {skipToken} from '@reduxjs/toolkit/query/react';
import {useEffect, useEffectEvent} from 'react';
import {selectIsOnline} from '../services/realtime/connectivity.slice';
import {useCreateMediaUrlQuery} from '../services/uploads/media.api';
import {useNow} from './useNow';
import {useAppSelector} from './useStore';

const RENEWAL_MARGIN_MS = 3_600_000;

interface MediaUrlState {
  /** Undefined while loading, after a failure, and without a `path`. */
  url: string | undefined;
  error: unknown;
  refetch: () => void;
}

/** Exchanges a stable media path for a signed URL, and renews it before it expires. */
export function useMediaUrl(path: string | null | undefined): MediaUrlState {
  const isOnline = useAppSelector(selectIsOnline);
  const now = useNow();
  // A new URL restarts playback, so a working one is kept on focus and on reconnect.
  const query = useCreateMediaUrlQuery(path ? {path} : skipToken, {
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  const {currentData, error, isFetching} = query;
  const isExpiring = !!currentData && Date.parse(currentData.expiresAt) - now < RENEWAL_MARGIN_MS;

  function refetch(): void {
    if (!query.isUninitialized) {
      query.refetch();
    }
  }

  const renewUrl = useEffectEvent(() => (isExpiring || error) && refetch());
  useEffect(() => {
    if (isOnline) {
      renewUrl();
    }
  }, [isExpiring, isOnline]);

  return {url: currentData?.url, error: isFetching ? undefined : error, refetch};
}
