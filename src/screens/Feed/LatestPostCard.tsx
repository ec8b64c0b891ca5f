import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';
import {selectLatestPost} from '../../services/feed/feed.slice';
import {selectAccount} from '../../services/session/session.slice';
import {metrics, useColors} from '../../theme';
import {formatPostTime, PostContent} from './PostContent';

/** The newest post, for Home. It renders nothing while the feed is empty. */
export function LatestPostCard(): ReactElement | null {
  const navigation = useNavigation();
  const colors = useColors();
  const now = useNow();
  const post = useAppSelector(selectLatestPost);
  const account = useAppSelector(selectAccount);
  if (!post) {
    return null;
  }
  const isOwnPost = post.authorId === account?.user.id;
  const isByLeader = post.authorId === account?.team?.leaderId;
  const authorTitle = isByLeader ? 'From your leader' : 'From the feed';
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
      <PostContent key={post.id} post={post} numberOfLines={3} />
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
