import {sharesApi} from './shares.api';

const statsApi = sharesApi.enhanceEndpoints({
  endpoints: {
    getTodayStats: {providesTags: ['Shares']},
    getWeekStats: {providesTags: ['Shares']},
  },
});

export const {useGetTodayStatsQuery, useGetWeekStatsQuery, useGetTeamStatsQuery} = statsApi;
