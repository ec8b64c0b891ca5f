import {generatedApi, type ListSharesApiArg, type SharePage} from './generated/api';

export type ShareListArguments = Omit<ListSharesApiArg, 'cursor'>;

export const sharesApi = generatedApi
  .enhanceEndpoints({
    addTagTypes: ['Shares'],
    endpoints: {createShare: {invalidatesTags: ['Shares']}},
  })
  .injectEndpoints({
    endpoints: build => ({
      // The generator has no infinite queries, so this one wraps `listShares`' types.
      listSharePages: build.infiniteQuery<SharePage, ShareListArguments, string | null>({
        query: ({queryArg, pageParam}) => ({
          url: '/shares',
          params: {...queryArg, cursor: pageParam},
        }),
        infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page.nextCursor},
        providesTags: ['Shares'],
      }),
    }),
  });

export const {useCreateShareMutation, useListSharePagesInfiniteQuery} = sharesApi;
