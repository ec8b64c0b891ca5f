import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';
import {selectLatestPost} from '../../services/feed/feedSelectors';
import {selectPlayingPost} from '../../services/feed/playback.slice';
import {selectAccount} from '../../services/session/session.slice';
import {metrics, useColors} from '../../theme';
import {AttachedItem} from './AttachedItem';
import {PlaybackProvider} from './PlaybackProvider';
import {formatPostTime, PostContent} from './PostContent';

/** The newest post, for Home. A playing voice note stays until it ends. Nothing if there is none. */
export function LatestPostCard(): ReactElement | null {
  const navigation = useNavigation();
  const colors = useColors();
  const now = useNow();
  const post = useAppSelector(state => selectPlayingPost(state) ?? selectLatestPost(state));
  const account = useAppSelector(selectAccount);
  if (!post) {
    return null;
  }
  const isOwnPost = post.authorId === account?.user.id;
  const authorTitle = post.isByFormerLeader ? 'From the feed' : 'From your leader';
  const time = formatPostTime(post, now);
  return (
    <Card
      title={isOwnPost ? 'Your latest post' : authorTitle}
      accessory={
        <Touchable
          aria-label={`${time}, open the feed`}
          style={styles.link}
          onPress={() => navigation.navigate('Tabs', {screen: 'FeedTab'})}>
          <Text variant="caption" color="textMuted">
            {time}
          </Text>
          <ChevronRight size={16} color={colors.textMuted} />
        </Touchable>
      }>
      <PlaybackProvider>
        <PostContent post={post} numberOfLines={3} />
      </PlaybackProvider>
      <AttachedItem itemId={post.itemId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginVertical: -10,
  },
});
