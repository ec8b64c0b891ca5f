import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded, teamAccessEnded} from '../actions';
import type {Post} from '../generated/api';

const PERSISTED_POST_COUNT = 50;

export interface StoredFeed {
  /** The newest posts. Null until the feed has been loaded. */
  recentPosts: Post[] | null;
  pinnedPost: Post | null;
  /** Later posts by others are unread. */
  seenUntil: string | null;
}

interface FeedState extends StoredFeed {
  /** The ID under which the unsaved post was sent without a reply. A retry reuses it. */
  unconfirmedPostId: string | null;
}

const initialState: FeedState = {
  recentPosts: null,
  pinnedPost: null,
  seenUntil: null,
  unconfirmedPostId: null,
};

/** The persisted copy of the feed, which is shown until the server's has loaded. */
export const feedSlice = createSlice({
  name: 'feed',
  initialState,
  reducers: {
    feedStored(state, {payload}: PayloadAction<StoredFeed>) {
      state.recentPosts = payload.recentPosts?.slice(0, PERSISTED_POST_COUNT) ?? null;
      state.pinnedPost = payload.pinnedPost;
      state.seenUntil = payload.seenUntil;
    },
    unconfirmedPostChanged(state, {payload: postId}: PayloadAction<string | null>) {
      state.unconfirmedPostId = postId;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(sessionEnded, teamAccessEnded), () => initialState),
  selectors: {selectUnconfirmedPostId: state => state.unconfirmedPostId},
});

export const {feedStored, unconfirmedPostChanged} = feedSlice.actions;
export const {selectUnconfirmedPostId} = feedSlice.selectors;
