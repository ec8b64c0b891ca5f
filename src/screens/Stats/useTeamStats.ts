import {skipToken} from '@reduxjs/toolkit/query/react';
import type {TeamStats} from '../../services/generated/api';
import {hasProblemCode} from '../../services/problem';
import {useGetTeamStatsQuery} from '../../services/stats/stats.api';
import {getTimeZone} from '../../utils/timeZone';

/** How many members and items the Stats tab shows before "See all". */
export const PREVIEW_ROW_COUNT = 5;

interface TeamStatsState {
  currentData: TeamStats | undefined;
  error: unknown;
  isFetching: boolean;
  refetch(): PromiseLike<unknown>;
}

/** Loads nothing without `weekStart`. A refusal drops the figures that were loaded before it. */
export function useTeamStats(weekStart: string | undefined): TeamStatsState {
  const {currentData, error, isFetching, refetch} = useGetTeamStatsQuery(
    weekStart ? {timeZone: getTimeZone(), weekStart, memberLimit: PREVIEW_ROW_COUNT} : skipToken,
  );
  const isRefused = hasProblemCode(error, 'not_the_leader');
  return {currentData: isRefused ? undefined : currentData, error, isFetching, refetch};
}
