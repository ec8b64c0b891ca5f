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
  const {data, error, isFetching, refetch} = useGetTodayStatsQuery(getTimeZone());
  const isOutdated = data !== undefined && data.date < moment(now).format('YYYY-MM-DD');

  // Repeats as `now` advances, because the server's midnight may come a little later.
  useEffect(() => {
    if (isOutdated) {
      refetch();
    }
  }, [isOutdated, now, refetch]);

  return {stats: isOutdated && error ? undefined : data, error, isFetching};
}
