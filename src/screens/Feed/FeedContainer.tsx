import {useFocusEffect, useNavigation} from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import {useCallback, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {TabScreen} from '../../components/connected/AppScreen';
import {RefreshErrorBanner} from '../../components/connected/RefreshErrorBanner';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {PagingFooter} from '../../components/PagingFooter';
import {ListBody} from '../../components/ScreenBody';
import {useNow} from '../../hooks/useNow';
import {usePermission} from '../../hooks/usePermission';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {refreshFeed} from '../../services/feed/feedSync';
import type {Post} from '../../services/generated/api';
import {getErrorMessage} from '../../services/problem';
import {selectAccount} from '../../services/session/session.slice';
import {metrics} from '../../theme';
import {NotificationPrompt} from '../Home/NotificationPrompt';
import {ComposerBar} from './ComposerBar';
import {EditPostSheet} from './EditPostSheet';
import {MuteButton} from './MuteButton';
import {PlaybackProvider} from './PlaybackProvider';
import {PostCard} from './PostCard';
import {PostSkeleton} from './PostSkeleton';
import {useFeed} from './useFeed';
import {useNewPostIds} from './useNewPostIds';

export function FeedContainer(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const {rows: posts, error, ...list} = useFeed();
  const newPostIds = useNewPostIds();
  const isMuted = useAppSelector(selectAccount)?.membership?.arePostsMuted ?? false;
  const canPublishPosts = usePermission('publishPosts');
  const [editor, setEditor] = useState<{post: Post; isVisible: boolean}>();

  // No event announces a view, so returning to the tab refreshes a leader's counts.
  useFocusEffect(
    useCallback(() => {
      if (canPublishPosts) {
        dispatch(refreshFeed());
      }
    }, [canPublishPosts, dispatch]),
  );

  const openComposer = (startsRecording: boolean): void =>
    navigation.navigate('PostComposer', {startsRecording});

  function renderPlaceholder(): ReactElement {
    if (!posts) {
      return error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={list.refreshList} />
      ) : (
        <PostSkeleton count={3} />
      );
    }
    return (
      <EmptyState
        icon={Megaphone}
        title="No posts yet"
        message={
          canPublishPosts
            ? 'Welcome your team with a few words or a voice note.'
            : 'Updates and voice notes from your leader appear here. Check back soon.'
        }>
        {canPublishPosts && (
          <Button label="Write the first post" onPress={() => openComposer(false)} />
        )}
      </EmptyState>
    );
  }

  return (
    <TabScreen title="Feed" actions={<MuteButton isMuted={isMuted} />}>
      <PlaybackProvider>
        <ListBody
          data={posts}
          onRefresh={list.refreshList}
          onEndReached={list.hasNextPageFailed ? undefined : list.loadNextPage}
          ListHeaderComponentStyle={styles.header}
          ListHeaderComponent={
            <>
              {canPublishPosts && (
                <ComposerBar
                  onWrite={() => openComposer(false)}
                  onRecord={() => openComposer(true)}
                />
              )}
              {posts && error !== undefined && <RefreshErrorBanner onRetry={list.refreshList} />}
              {posts && !canPublishPosts && !isMuted && (
                <NotificationPrompt subject="posts" dismissible />
              )}
              <View />
            </>
          }
          ListEmptyComponent={renderPlaceholder()}
          ListFooterComponent={
            list.hasNextPage ? (
              <PagingFooter
                subject="Older posts"
                hasFailed={list.hasNextPageFailed}
                onRetry={list.loadNextPage}
              />
            ) : null
          }
          renderItem={({item: post}) => (
            <PostCard
              post={post}
              now={now}
              isNew={newPostIds.has(post.id)}
              onEdit={() => setEditor({post, isVisible: true})}
            />
          )}
        />
      </PlaybackProvider>
      {editor && canPublishPosts && (
        <EditPostSheet
          key={editor.post.id}
          post={editor.post}
          visible={editor.isVisible}
          onClose={() => setEditor({...editor, isVisible: false})}
        />
      )}
    </TabScreen>
  );
}

// The header ends with an empty view, so that a gap follows it only if it shows something.
const styles = StyleSheet.create({header: {gap: metrics.gutter}});
