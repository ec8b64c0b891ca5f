import {sharesApi} from '../shares/shares.api';

export const statsApi = sharesApi.enhanceEndpoints({
  addTagTypes: ['Goals'],
  endpoints: {
    getTodayStats: {providesTags: ['Shares', 'Goals']},
    getWeekStats: {providesTags: ['Shares', 'Goals']},
  },
});

export const {useGetTodayStatsQuery, useGetWeekStatsQuery, useGetTeamStatsQuery} = statsApi;
