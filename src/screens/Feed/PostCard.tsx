import Eye from 'lucide-react-native/icons/eye';
import Pin from 'lucide-react-native/icons/pin';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {usePermission} from '../../hooks/usePermission';
import {useAppSelector} from '../../hooks/useStore';
import {selectFeed, selectViewerCount} from '../../services/feed/feedSelectors';
import type {Post} from '../../services/generated/api';
import {metrics, useColors, useIsTextLarge} from '../../theme';
import {formatCount} from '../../utils/text';
import {AttachedItem} from './AttachedItem';
import {formatPostTime, PostContent} from './PostContent';
import {PostMenuButton} from './PostMenuButton';

interface Props {
  post: Post;
  now: number;
  isNew: boolean;
  onEdit: () => void;
}

function ViewerCount({postId}: {postId: string}): ReactElement | null {
  const colors = useColors();
  const viewerCount = useAppSelector(state => selectViewerCount(state, postId));
  if (viewerCount === undefined) {
    return null;
  }
  return (
    <View style={styles.viewers}>
      <Eye size={16} color={colors.textMuted} />
      <Text variant="caption" color="textMuted">
        {viewerCount > 0
          ? `Seen by ${formatCount(viewerCount, 'person', 'people')}`
          : 'Not seen yet'}
      </Text>
    </View>
  );
}

export function PostCard({post, now, isNew, onEdit}: Props): ReactElement {
  const isTextLarge = useIsTextLarge();
  const canPublishPosts = usePermission('publishPosts');
  const isPinned = useAppSelector(state => selectFeed(state).pinnedPost?.id === post.id);
  const details = [
    post.isByFormerLeader ? 'Former leader' : 'Leader',
    formatPostTime(post, now),
    post.editedAt && 'Edited',
  ];
  return (
    <Card style={styles.card}>
      {isPinned && (
        <View style={styles.pin}>
          <Badge icon={Pin} label="Pinned" tone="info" />
        </View>
      )}
      <View style={styles.header}>
        {!isTextLarge && <Avatar name={post.authorName} photoPath={post.authorPhotoPath} />}
        <View style={styles.author}>
          <Text variant="label" numberOfLines={2}>
            {post.authorName}
          </Text>
          <Text variant="caption" color="textMuted">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {isNew && <Badge label="New" tone="danger" />}
        <PostMenuButton post={post} isPinned={isPinned} onEdit={onEdit} />
      </View>
      <PostContent post={post} />
      <AttachedItem itemId={post.itemId} />
      {canPublishPosts && <ViewerCount postId={post.id} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: metrics.gutter},
  pin: {alignItems: 'flex-start', marginTop: -4},
  header: {flexDirection: 'row', alignItems: 'center', gap: 12},
  author: {flex: 1},
  viewers: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
