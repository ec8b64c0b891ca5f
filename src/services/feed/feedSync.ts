import {isAnyOf} from '@reduxjs/toolkit';
import type {Post, PostPage} from '../generated/api';
import {hasProblemCode} from '../problem';
import {postDeletionReceived, postReceived, realtimeConnected} from '../realtime/realtimeEvents';
import {selectActiveTeamId} from '../session/session.slice';
import type {AppThunk, StartListening} from '../state';
import {selectUnsavedPostText, unsavedPostChanged} from '../unsavedText/unsavedText.slice';
import {feedApi} from './feed.api';
import {feedStored, selectUnconfirmedPostId, unconfirmedPostChanged} from './feed.slice';
import {selectFeed, selectIsFeedLoading, selectPost, selectPostPages} from './feedSelectors';
import {playbackStopped, selectPlayingPost} from './playback.slice';

const {createPost, deletePost, markPostSeen, updatePost} = feedApi.endpoints;

export function refreshFeed(): AppThunk {
  return dispatch => {
    dispatch(feedApi.util.invalidateTags(['Posts']));
  };
}

/** Changes the loaded pages, so that an event makes no request on each of a team's phones. */
function updatePages(applyChange: (pages: PostPage[]) => void): AppThunk {
  return (dispatch, getState) => {
    const teamId = selectActiveTeamId(getState()) ?? '';
    dispatch(
      feedApi.util.updateQueryData('listPostPages', teamId, data => applyChange(data.pages)),
    );
    // A response in flight may predate the change, and a feed that never loaded ignores it.
    if (selectIsFeedLoading(getState()) || !selectPostPages(getState())) {
      dispatch(refreshFeed());
    }
  };
}

function removePost(pages: PostPage[], postId: string): void {
  for (const page of pages) {
    page.posts = page.posts.filter(({id}) => id !== postId);
    if (page.pinnedPost?.id === postId) {
      page.pinnedPost = null;
    }
  }
}

/** A post that is older than every loaded page arrives with its own page. */
function savePost(pages: PostPage[], post: Post): void {
  const isOlder = (other: Post): boolean =>
    Date.parse(other.createdAt) <= Date.parse(post.createdAt);
  const page = pages.find(({posts, nextCursor}) => posts.some(isOlder) || nextCursor === null);
  if (page) {
    const otherPosts = page.posts.filter(({id}) => id !== post.id);
    page.posts = [
      ...otherPosts.filter(other => !isOlder(other)),
      post,
      ...otherPosts.filter(isOlder),
    ];
  }
  const [firstPage] = pages;
  if (firstPage && (post.isPinned || firstPage.pinnedPost?.id === post.id)) {
    firstPage.pinnedPost = post.isPinned ? post : null;
  }
}

function markSeenUntil([firstPage]: PostPage[], time: string): void {
  if (firstPage && Date.parse(time) > Date.parse(firstPage.seenUntil)) {
    firstPage.seenUntil = time;
  }
}

function dropDeletedPost(postId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectPlayingPost(getState())?.id === postId) {
      dispatch(playbackStopped());
    }
    dispatch(updatePages(pages => removePost(pages, postId)));
  };
}

/** The feed shows that the unsaved post was published after all, so it is no longer a draft. */
function dropPublishedDraft(): AppThunk {
  return (dispatch, getState) => {
    const post = selectPost(getState(), selectUnconfirmedPostId(getState()));
    if (post && (post.text ?? '') === selectUnsavedPostText(getState())) {
      dispatch(unconfirmedPostChanged(null));
      dispatch(unsavedPostChanged(''));
    }
  };
}

export function registerFeedListeners(startListening: StartListening): void {
  startListening({
    actionCreator: realtimeConnected,
    effect: (_action, {dispatch}) => dispatch(refreshFeed()),
  });

  // The leader's own changes show at once, even if the socket is down.
  const isPostSaved = isAnyOf(postReceived, createPost.matchFulfilled, updatePost.matchFulfilled);
  startListening({
    matcher: isPostSaved,
    effect(action, {dispatch}) {
      if (isPostSaved(action)) {
        dispatch(updatePages(pages => savePost(pages, action.payload)));
      }
    },
  });

  startListening({
    actionCreator: postDeletionReceived,
    effect: ({payload}, {dispatch}) => dispatch(dropDeletedPost(payload.postId)),
  });

  startListening({
    matcher: deletePost.matchFulfilled,
    effect: ({meta}, {dispatch}) => dispatch(dropDeletedPost(meta.arg.originalArgs)),
  });

  startListening({
    predicate: action => hasProblemCode(action.payload, 'post_not_found'),
    effect: (_action, {dispatch}) => dispatch(refreshFeed()),
  });

  startListening({
    matcher: markPostSeen.matchFulfilled,
    effect({meta}, {dispatch, getState}) {
      const post = selectPost(getState(), meta.arg.originalArgs);
      if (post) {
        dispatch(updatePages(pages => markSeenUntil(pages, post.createdAt)));
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectPostPages(state) !== selectPostPages(previousState),
    effect(_action, {dispatch, getState}) {
      if (selectPostPages(getState())) {
        dispatch(feedStored(selectFeed(getState())));
        dispatch(dropPublishedDraft());
      }
    },
  });
}
