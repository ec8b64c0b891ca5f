import {generatedApi, type ListSharesApiArg, type SharePage} from '../generated/api';
import {createPageQuery, cursorPagingOptions} from '../paging';

export type ShareFilter = NonNullable<ListSharesApiArg['filter']>;

export const sharesApi = generatedApi
  .enhanceEndpoints({
    addTagTypes: ['Shares'],
    endpoints: {
      getShare: {providesTags: (_share, _error, id) => [{type: 'Shares', id}]},
      getShareSummary: {providesTags: ['Shares']},
      // `createShare` only reserves a link, which changes no list or count.
      confirmShare: {invalidatesTags: ['Shares']},
      updateShare: {invalidatesTags: ['Shares']},
      deleteShare: {invalidatesTags: ['Shares']},
      deleteOpenEvent: {invalidatesTags: ['Shares']},
      markFollowUp: {invalidatesTags: ['Shares']},
      unmarkFollowUp: {invalidatesTags: ['Shares']},
      markConversion: {invalidatesTags: ['Shares']},
      unmarkConversion: {invalidatesTags: ['Shares']},
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listSharePages: build.infiniteQuery<
        SharePage,
        Omit<ListSharesApiArg, 'cursor'>,
        string | null
      >({
        query: createPageQuery('/shares'),
        infiniteQueryOptions: cursorPagingOptions,
        providesTags: ['Shares'],
      }),
    }),
  });

export const {
  useDeleteOpenEventMutation,
  useDeleteShareMutation,
  useGetShareQuery,
  useGetShareSummaryQuery,
  useListSharePagesInfiniteQuery,
  useMarkConversionMutation,
  useMarkFollowUpMutation,
  useUnmarkConversionMutation,
  useUnmarkFollowUpMutation,
  useUpdateShareMutation,
} = sharesApi;
