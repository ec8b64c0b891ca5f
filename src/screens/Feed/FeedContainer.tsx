import {useNavigation} from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {TabScreen} from '../../components/connected/AppScreen';
import {RefreshErrorBanner} from '../../components/connected/RefreshErrorBanner';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {PagingFooter} from '../../components/PagingFooter';
import {ListBody} from '../../components/ScreenBody';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useNow} from '../../hooks/useNow';
import {usePermission} from '../../hooks/usePermission.ts';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useDeletePostMutation} from '../../services/feed/feed.api';
import {selectFeedError, selectHasOlderPosts, selectPosts} from '../../services/feed/feed.slice';
import {loadOlderPosts, refreshFeed} from '../../services/feed/feedSync';
import {hasProblemCode} from '../../services/problem';
import {selectIsOnline} from '../../services/realtime/connectivity.slice';
import {selectAccount} from '../../services/session/session.slice';
import {ComposerBar} from './ComposerBar';
import {PostCard} from './PostCard';
import {PostSkeleton} from './PostSkeleton';

export function FeedContainer(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [runAction] = useConfirmedAction();
  const now = useNow();
  const posts = useAppSelector(selectPosts);
  const error = useAppSelector(selectFeedError);
  const hasOlderPosts = useAppSelector(selectHasOlderPosts);
  const isOnline = useAppSelector(selectIsOnline);
  const canPublishPosts = usePermission('publishPosts');
  const leaderId = useAppSelector(selectAccount)?.team?.leaderId;
  const [deletePost] = useDeletePostMutation();
  const [deletingPostId, setDeletingPostId] = useState<string>();

  const handleRefresh = (): Promise<void> => dispatch(refreshFeed());
  const handleLoadOlder = (): Promise<void> => dispatch(loadOlderPosts());
  const openComposer = (startsRecording: boolean): void =>
    navigation.navigate('PostComposer', {startsRecording});

  async function handleDelete(postId: string): Promise<void> {
    await runAction({
      title: 'Delete this post?',
      message: "It disappears from everyone's feed. You can't undo this.",
      confirmLabel: 'Delete',
      async perform() {
        setDeletingPostId(postId);
        const result = await deletePost(postId);
        setDeletingPostId(undefined);
        if (hasProblemCode(result.error, 'post_not_found')) {
          await handleRefresh();
        } else if (result.error) {
          throw result.error;
        }
      },
    });
  }

  function renderHeader(): ReactElement | null {
    const showsError = posts !== null && error !== null && !error.isForOlderPosts && isOnline;
    return canPublishPosts || showsError ? (
      <>
        {canPublishPosts && (
          <ComposerBar onWrite={() => openComposer(false)} onRecord={() => openComposer(true)} />
        )}
        {showsError && <RefreshErrorBanner onRetry={handleRefresh} />}
      </>
    ) : null;
  }

  function renderPlaceholder(): ReactElement {
    if (!posts) {
      return error ? (
        <ErrorState message={error.message} onRetry={handleRefresh} />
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
    <TabScreen title="Feed">
      <ListBody
        data={posts}
        onRefresh={handleRefresh}
        onEndReached={error ? undefined : handleLoadOlder}
        ListHeaderComponent={renderHeader()}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          hasOlderPosts ? (
            <PagingFooter
              subject="Older posts"
              hasFailed={error !== null}
              onRetry={handleLoadOlder}
            />
          ) : null
        }
        renderItem={({item: post}) => (
          <PostCard
            post={post}
            now={now}
            isByLeader={post.authorId === leaderId}
            isDeleting={post.id === deletingPostId}
            onDelete={canPublishPosts ? () => handleDelete(post.id) : undefined}
          />
        )}
      />
    </TabScreen>
  );
}
