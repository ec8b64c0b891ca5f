import type {ListMemberStatsApiArg, MemberStatsPage} from '../generated/api';
import {createPageQuery, cursorPagingOptions} from '../paging';
import {sharesApi} from '../shares/shares.api';

type MemberStatsArguments = Omit<ListMemberStatsApiArg, 'cursor'>;

export const statsApi = sharesApi
  .enhanceEndpoints({
    addTagTypes: ['Goals'],
    endpoints: {
      getTodayStats: {providesTags: ['Shares', 'Goals']},
      getWeekStats: {providesTags: ['Shares', 'Goals']},
      // The team's figures leave the phone with the screens that a former leader loses.
      getTeamStats: {keepUnusedDataFor: 0},
      getItemRetention: {keepUnusedDataFor: 0},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listMemberStatsPages: build.infiniteQuery<
        MemberStatsPage,
        MemberStatsArguments,
        string | null
      >({
        query: createPageQuery('/stats/team/members'),
        infiniteQueryOptions: cursorPagingOptions,
        keepUnusedDataFor: 0,
      }),
    }),
  });

export const {
  useGetItemRetentionQuery,
  useGetTeamStatsQuery,
  useGetTodayStatsQuery,
  useGetWeekStatsQuery,
  useListMemberStatsPagesInfiniteQuery,
} = statsApi;
