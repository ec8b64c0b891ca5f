import type {CoachingGroup, GroupPage} from '../generated/api';
import {createPageQuery, cursorPagingOptions} from '../paging';
import {teamsApi} from './teams.api';

const coachingApi = teamsApi
  .enhanceEndpoints({
    endpoints: {
      getCoachingSummary: {providesTags: ['Members'], keepUnusedDataFor: 0},
      getMemberDetail: {providesTags: ['Members'], keepUnusedDataFor: 0},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listGroupPages: build.infiniteQuery<GroupPage, {group: CoachingGroup}, string | null>({
        query: createPageQuery('/team/coaching/members'),
        infiniteQueryOptions: cursorPagingOptions,
        providesTags: ['Members'],
        keepUnusedDataFor: 0,
      }),
    }),
  });

export const {
  useGetCoachingSummaryQuery,
  useGetMemberDetailQuery,
  useLazyGetMemberDetailQuery,
  useListGroupPagesInfiniteQuery,
} = coachingApi;
