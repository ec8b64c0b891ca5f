import {skipToken} from '@reduxjs/toolkit/query/react';
import {useMemo} from 'react';
import {usePagedList, type PagedList} from '../../hooks/usePagedList';
import {useAppSelector} from '../../hooks/useStore';
import {useListPostPagesInfiniteQuery} from '../../services/feed/feed.api';
import {selectPosts, selectUnreadPostIds} from '../../services/feed/feedSelectors';
import {selectPlayingPost} from '../../services/feed/playback.slice';
import type {Post, PostPage} from '../../services/generated/api';
import {selectActiveTeamId} from '../../services/session/session.slice';

function selectPagePosts(page: PostPage): Post[] {
  return page.posts;
}

/** The pinned post comes first. Until the server answers, the rows are the stored posts. */
export function useFeed(): PagedList<Post> {
  const teamId = useAppSelector(selectActiveTeamId);
  const list = usePagedList(useListPostPagesInfiniteQuery(teamId ?? skipToken), selectPagePosts);
  const posts = useAppSelector(selectPosts);
  const playingPost = useAppSelector(selectPlayingPost);
  // A refresh can push the playing post off the loaded pages, and its pause button with it.
  const rows = useMemo(() => {
    const isDropped = playingPost && posts?.every(({id}) => id !== playingPost.id);
    return posts && isDropped ? [...posts, playingPost] : (posts ?? undefined);
  }, [playingPost, posts]);
  return {...list, rows};
}

/** Also keeps the feed loaded, for Home and for reading offline. */
export function useUnreadPostCount(): number {
  const teamId = useAppSelector(selectActiveTeamId);
  useListPostPagesInfiniteQuery(teamId ?? skipToken, {selectFromResult: () => ({})});
  return useAppSelector(state => selectUnreadPostIds(state).length);
}
