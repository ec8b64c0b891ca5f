import {createSelector} from '@reduxjs/toolkit';
import type {Post, PostPage} from '../generated/api';
import {selectAccount, selectActiveTeamId} from '../session/session.slice';
import type {RootState} from '../state';
import {createPostPagesSelector} from './feed.api';
import type {StoredFeed} from './feed.slice';

const selectQuerySelector = createSelector([selectActiveTeamId], teamId =>
  createPostPagesSelector(teamId ?? ''),
);

export function selectIsFeedLoading(state: RootState): boolean {
  return selectQuerySelector(state)(state).isLoading;
}

/** Undefined until the server's first page has arrived. */
export function selectPostPages(state: RootState): PostPage[] | undefined {
  return selectQuerySelector(state)(state).data?.pages;
}

/** The loaded pages, or else the stored copy. `recentPosts` has all that are loaded, newest first. */
export const selectFeed = createSelector(
  [selectPostPages, (state: RootState) => state.feed],
  (pages, storedFeed): StoredFeed => ({
    recentPosts: pages?.flatMap(page => page.posts) ?? storedFeed.recentPosts,
    pinnedPost: (pages?.[0] ?? storedFeed).pinnedPost,
    seenUntil: (pages?.[0] ?? storedFeed).seenUntil,
  }),
);

/** In the feed's order: the pinned post, then the newest. Null until the feed has been loaded. */
export const selectPosts = createSelector(
  [selectFeed],
  ({recentPosts, pinnedPost}) =>
    recentPosts &&
    (pinnedPost
      ? [pinnedPost, ...recentPosts.filter(({id}) => id !== pinnedPost.id)]
      : recentPosts),
);

export function selectPost(state: RootState, postId: string | null): Post | undefined {
  return selectPosts(state)?.find(post => post.id === postId);
}

export function selectLatestPost(state: RootState): Post | undefined {
  return selectFeed(state).recentPosts?.[0];
}

export const selectUnreadPostIds = createSelector(
  [selectFeed, selectAccount],
  ({recentPosts, seenUntil}, account): string[] =>
    (recentPosts ?? [])
      .filter(post => post.authorId !== account?.user.id)
      .filter(post => seenUntil && Date.parse(post.createdAt) > Date.parse(seenUntil))
      .map(post => post.id),
);

/** Undefined for a member, and for a post that arrived after the feed was loaded. */
export function selectViewerCount(state: RootState, postId: string): number | undefined {
  return selectPostPages(state)?.find(page => postId in page.viewerCounts)?.viewerCounts[postId];
}
