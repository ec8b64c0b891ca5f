import moment from 'moment';
import {useEffect} from 'react';
import type {TodayStats} from '../../services/generated/api';
import {useGetTodayStatsQuery} from '../../services/stats/stats.api';
import {getTimeZone} from '../../utils/timeZone';

/** Today's counts, refetched when `now` passes local midnight. */
export function useTodayStats(now: number): {
  stats: TodayStats | undefined;
  error: unknown;
  isFetching: boolean;
} {
  const {
    data,
    error,
    isFetching,
    refetch,
    startedTimeStamp = 0,
  } = useGetTodayStatsQuery(getTimeZone());
  const isOutdated = data !== undefined && data.date < moment(now).format('YYYY-MM-DD');

  // Repeats as `now` advances, because the server's midnight may come a little later. It waits for
  // a running request, which may have started before midnight and would make `refetch` do nothing.
  const needsRefetch = isOutdated && !isFetching && startedTimeStamp < now;
  useEffect(() => {
    if (needsRefetch) {
      refetch();
    }
  }, [needsRefetch, refetch]);

  return {stats: isOutdated && error ? undefined : data, error, isFetching};
}
