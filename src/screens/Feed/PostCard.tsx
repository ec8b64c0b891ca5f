import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import type {Post} from '../../services/generated/api';
import {metrics, useColors} from '../../theme';
import {formatPostTime, PostContent} from './PostContent';

interface Props {
  post: Post;
  now: number;
  isByLeader: boolean;
  isDeleting: boolean;
  /** Shows the delete button. */
  onDelete?: () => void;
}

export function PostCard({post, now, isByLeader, isDeleting, onDelete}: Props): ReactElement {
  const colors = useColors();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Avatar name={post.authorName} />
        <View style={styles.author}>
          <Text variant="label" numberOfLines={2}>
            {post.authorName}
          </Text>
          <Text variant="caption" color="textMuted">
            {`${isByLeader ? 'Leader' : 'Former leader'} · ${formatPostTime(post, now)}`}
          </Text>
        </View>
        {isDeleting && <ActivityIndicator aria-label="Deleting" color={colors.textMuted} />}
        {onDelete && !isDeleting && (
          <IconButton icon={Trash2} label="Delete post" style={styles.action} onPress={onDelete} />
        )}
      </View>
      <PostContent post={post} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: metrics.gutter},
  header: {flexDirection: 'row', alignItems: 'center', gap: 12},
  author: {flex: 1},
  action: {marginRight: -10},
});
