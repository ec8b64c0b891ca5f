import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {AppState} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {useMarkPostSeenMutation} from '../../services/feed/feed.api';
import {selectLatestPost, selectUnreadPostIds} from '../../services/feed/feedSelectors';
import {selectIsOnline} from '../../services/realtime/connectivity.slice';

/** Marks the posts as seen while the feed is on screen. Returns those that are new in this visit. */
export function useNewPostIds(): Set<string> {
  const latestPostId = useAppSelector(selectLatestPost)?.id;
  const unreadPostIds = useAppSelector(selectUnreadPostIds);
  const isOnline = useAppSelector(selectIsOnline);
  const [markPostSeen] = useMarkPostSeenMutation();
  const [newPostIds, setNewPostIds] = useState(new Set<string>());

  useFocusEffect(useCallback(() => () => setNewPostIds(new Set()), []));

  useFocusEffect(
    useCallback(() => setNewPostIds(ids => new Set([...ids, ...unreadPostIds])), [unreadPostIds]),
  );

  useFocusEffect(
    useCallback(() => {
      function markIfVisible(appState: string): void {
        if (latestPostId && isOnline && appState !== 'background') {
          markPostSeen(latestPostId);
        }
      }
      markIfVisible(AppState.currentState);
      const subscription = AppState.addEventListener('change', markIfVisible);
      return () => subscription.remove();
    }, [isOnline, latestPostId, markPostSeen]),
  );

  return newPostIds;
}
