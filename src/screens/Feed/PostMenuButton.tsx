import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useDialogs, type MenuAction} from '../../components/DialogProvider';
import {IconButton} from '../../components/IconButton';
import {reportFailure} from '../../hooks/reportFailure';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {usePermission} from '../../hooks/usePermission';
import {useAppSelector} from '../../hooks/useStore';
import {useDeletePostMutation, useUpdatePostMutation} from '../../services/feed/feed.api';
import type {Post} from '../../services/generated/api';
import {hasProblemCode} from '../../services/problem';
import {selectAccount} from '../../services/session/session.slice';
import {useColors} from '../../theme';
import {ReportSheet} from '../Report/ReportSheet';

interface Props {
  post: Post;
  isPinned: boolean;
  onEdit: () => void;
}

export function PostMenuButton({post, isPinned, onEdit}: Props): ReactElement | null {
  const colors = useColors();
  const dialogs = useDialogs();
  const canPublishPosts = usePermission('publishPosts');
  const [deletePost] = useDeletePostMutation();
  const [updatePost, {isLoading: isPinning}] = useUpdatePostMutation();
  const [runAction, isDeleting] = useConfirmedAction();
  const isAuthor = useAppSelector(selectAccount)?.user.id === post.authorId;
  // Holds the post's ID, because the list reuses this component for other posts.
  const [reportedPostId, setReportedPostId] = useState<string>();

  function confirmDeletion(): Promise<void> {
    return runAction({
      title: 'Delete this post?',
      message: "It disappears from everyone's feed. You can't undo this.",
      confirmLabel: 'Delete',
      async perform() {
        const {error} = await deletePost(post.id);
        if (error && !hasProblemCode(error, 'post_not_found')) {
          throw error;
        }
      },
    });
  }

  function showMenu(): void {
    const leaderActions: MenuAction[] = [
      {
        label: isPinned ? 'Unpin' : 'Pin to the top',
        description: isPinned ? undefined : 'One post can be pinned at a time',
        icon: isPinned ? PinOff : Pin,
        tone: 'info',
        onPress: () => reportFailure(updatePost({id: post.id, postUpdate: {isPinned: !isPinned}})),
      },
      {label: 'Edit text', icon: Pencil, tone: 'accent', onPress: onEdit},
      {
        label: 'Delete post',
        icon: Trash2,
        tone: 'danger',
        destructive: true,
        onPress: confirmDeletion,
      },
    ];
    const reportActions: MenuAction[] = [
      {
        label: 'Report post',
        icon: Flag,
        tone: 'warning',
        onPress: () => setReportedPostId(post.id),
      },
    ];
    dialogs.showMenu('This post', [
      ...(canPublishPosts ? leaderActions : []),
      ...(isAuthor ? [] : reportActions),
    ]);
  }

  if (isAuthor && !canPublishPosts) {
    return null;
  }
  return isDeleting || isPinning ? (
    <ActivityIndicator aria-label="Working" color={colors.textMuted} />
  ) : (
    <>
      <IconButton icon={Ellipsis} label="Post options" style={styles.button} onPress={showMenu} />
      <ReportSheet
        kind="post"
        id={post.id}
        visible={reportedPostId === post.id}
        onClose={() => setReportedPostId(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({button: {marginLeft: -8, marginRight: -10}});
