import {generatedApi, type PostPage} from '../generated/api';

export const feedApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    // The feed slice is the only cache of posts, so this form of `listPosts` bypasses the query cache.
    fetchPostPage: build.mutation<PostPage, {cursor?: string}>({
      query: params => ({url: '/posts', params}),
    }),
  }),
});

export const {useCreatePostMutation, useDeletePostMutation} = feedApi;
