import {original} from '@reduxjs/toolkit';
import {generatedApi, type SharePage} from '../generated/api';
import {mergeFirstPage, type ShareList, type ShareListArguments} from './shareList';

export const sharesApi = generatedApi
  .enhanceEndpoints({
    addTagTypes: ['Shares'],
    endpoints: {
      getShare: {providesTags: (_share, _error, id) => [{type: 'Shares', id}]},
      getShareSummary: {providesTags: ['Shares']},
      createShare: {invalidatesTags: ['Shares']},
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
    // An infinite query would refetch every loaded page, or drop them and the scroll position.
    // `getShareList` refetches the first page only; `shareSync.ts` appends and patches the rest.
    endpoints: build => ({
      getShareList: build.query<ShareList, ShareListArguments>({
        query: params => ({url: '/shares', params: {...params}}),
        merge: (draft, firstPage) => mergeFirstPage(original(draft) ?? draft, firstPage),
        providesTags: ['Shares'],
      }),
      loadOlderShares: build.mutation<SharePage, ShareListArguments & {cursor: string}>({
        query: params => ({url: '/shares', params: {...params}}),
      }),
    }),
  });

export const {
  useDeleteOpenEventMutation,
  useDeleteShareMutation,
  useGetShareListQuery,
  useGetShareQuery,
  useGetShareSummaryQuery,
  useLoadOlderSharesMutation,
  useMarkConversionMutation,
  useMarkFollowUpMutation,
  useUnmarkConversionMutation,
  useUnmarkFollowUpMutation,
  useUpdateShareMutation,
} = sharesApi;
