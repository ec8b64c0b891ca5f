import {generatedApi, type PostPage} from '../generated/api';
import {createPageQuery, cursorPagingOptions} from '../paging';

const createPostPageQuery = createPageQuery('/posts');

const postPagesApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    // The argument is the team's ID. It is not sent, but keeps one team's posts from the next's.
    listPostPages: build.infiniteQuery<PostPage, string, string | null>({
      query: ({pageParam}) => createPostPageQuery({queryArg: undefined, pageParam}),
      infiniteQueryOptions: cursorPagingOptions,
      keepUnusedDataFor: 0,
    }),
  }),
});

export const feedApi = postPagesApi.enhanceEndpoints({
  addTagTypes: ['Posts'],
  endpoints: {listPostPages: {providesTags: ['Posts']}},
});

// Taken before the tag is added, because the type of `state.api` has no tags.
export const createPostPagesSelector = postPagesApi.endpoints.listPostPages.select;

export const {
  useCreatePostMutation,
  useDeletePostMutation,
  useListPostPagesInfiniteQuery,
  useMarkPostSeenMutation,
  useUpdatePostMutation,
} = feedApi;
