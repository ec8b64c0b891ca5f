import {createSelector, createSlice, isAnyOf} from '@reduxjs/toolkit';
import {sessionEnded, teamAccessEnded} from '../actions';
import type {Post} from '../generated/api';
import {getErrorMessage} from '../problem';
import {postDeletionReceived, postReceived} from '../realtime/realtimeEvents';
import {feedApi} from './feed.api';

const PERSISTED_POST_COUNT = 50;

interface FeedState {
  /** The newest posts, which are persisted. Null until the feed has been loaded. */
  recentPosts: Post[] | null;
  /** The posts after `recentPosts`, held in memory only. */
  olderPosts: Post[];
  nextCursor: string | null;
  /** Only the newest request's response is applied. */
  pendingRequestId: string | null;
  error: {message: string; isForOlderPosts: boolean} | null;
}

const initialState: FeedState = {
  recentPosts: null,
  olderPosts: [],
  nextCursor: null,
  pendingRequestId: null,
  error: null,
};

const {fetchPostPage, createPost, deletePost} = feedApi.endpoints;

// The leader's own changes show at once, even if the socket is down.
export const isPostAdded = isAnyOf(postReceived, createPost.matchFulfilled);
export const isPostRemoved = isAnyOf(postDeletionReceived, deletePost.matchFulfilled);

function getPosts({recentPosts, olderPosts}: FeedState): Post[] {
  return [...(recentPosts ?? []), ...olderPosts];
}

function setPosts(state: FeedState, posts: Post[]): void {
  const uniquePosts = [...new Map(posts.map(post => [post.id, post])).values()];
  uniquePosts.sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  state.recentPosts = uniquePosts.slice(0, PERSISTED_POST_COUNT);
  state.olderPosts = uniquePosts.slice(PERSISTED_POST_COUNT);
}

export const feedSlice = createSlice({
  name: 'feed',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(isAnyOf(sessionEnded, teamAccessEnded), () => initialState)
      .addMatcher(fetchPostPage.matchPending, (state, {meta}) => {
        state.pendingRequestId = meta.requestId;
        state.error = null;
      })
      .addMatcher(fetchPostPage.matchFulfilled, (state, {meta, payload: page}) => {
        if (meta.requestId === state.pendingRequestId) {
          const earlierPages = meta.arg.originalArgs.cursor ? getPosts(state) : [];
          setPosts(state, [...earlierPages, ...page.posts]);
          state.nextCursor = page.nextCursor;
          state.pendingRequestId = null;
        }
      })
      .addMatcher(fetchPostPage.matchRejected, (state, {meta, payload}) => {
        if (meta.requestId === state.pendingRequestId) {
          const isForOlderPosts = meta.arg.originalArgs.cursor !== undefined;
          state.error = {message: getErrorMessage(payload), isForOlderPosts};
          state.pendingRequestId = null;
        }
      })
      .addMatcher(isPostAdded, (state, {payload: post}) => {
        if (state.recentPosts) {
          setPosts(state, [post, ...getPosts(state)]);
        }
      })
      .addMatcher(isPostRemoved, (state, action) => {
        const postId = 'meta' in action ? action.meta.arg.originalArgs : action.payload.postId;
        if (state.recentPosts) {
          setPosts(
            state,
            getPosts(state).filter(post => post.id !== postId),
          );
        }
      }),
  selectors: {
    /** Newest first, or null until the feed has been loaded. */
    selectPosts: createSelector(
      [(state: FeedState) => state.recentPosts, (state: FeedState) => state.olderPosts],
      (recentPosts, olderPosts) => recentPosts && [...recentPosts, ...olderPosts],
    ),
    selectLatestPost: (state): Post | undefined => state.recentPosts?.[0],
    selectHasOlderPosts: state => state.nextCursor !== null,
    selectFeedError: state => state.error,
  },
});

export const {selectFeedError, selectHasOlderPosts, selectLatestPost, selectPosts} =
  feedSlice.selectors;
