import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {showErrorToast} from '../../components/toast';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useSendShare} from '../../hooks/useSendShare';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectItem, selectLibraryEtag} from '../../services/library/library.slice';
import {getErrorMessage} from '../../services/problem';
import {itemRemovedProblem} from '../../services/shares/sendShare';
import {queuedShareStatusChanged, type QueuedShare} from '../../services/shares/shareQueue.slice';
import type {RootState} from '../../services/state';
import {useShowsAvatars} from '../../theme';

/** Why the item's link would show nothing to its recipient, if that is so. */
function selectItemProblem(state: RootState, itemId: string): string | undefined {
  const item = selectItem(state, itemId);
  if (!item && selectLibraryEtag(state) !== null) {
    return itemRemovedProblem.title;
  }
  return item?.isTeamOnly ? 'That item is now for your team only.' : undefined;
}

export function QueuedShareRow({share}: {share: QueuedShare}): ReactElement {
  const {id, request, status, itemTitle} = share;
  const dispatch = useAppDispatch();
  const sendShare = useSendShare();
  const showsAvatar = useShowsAvatars();
  const [runAction] = useConfirmedAction();
  const [isSending, setIsSending] = useState(false);
  const itemProblem = useAppSelector(state => selectItemProblem(state, request.itemId));
  const errorMessage = itemProblem ?? (status === 'failed' ? share.errorMessage : undefined);
  const name = request.recipientName?.trim() || null;

  async function sendNow(): Promise<void> {
    setIsSending(true);
    await sendShare(request, id).catch(error => showErrorToast(getErrorMessage(error)));
    setIsSending(false);
  }

  function confirmRemoval(): Promise<void> {
    return runAction({
      title: "Don't send this?",
      message: "It won't count toward your goal, and its link won't work.",
      confirmLabel: "Don't send",
      cancelLabel: 'Keep it',
      skipsConfirmation: itemProblem !== undefined,
      perform: () => dispatch(queuedShareStatusChanged({id, status: 'removed'})),
    });
  }

  return (
    <View style={styles.row}>
      <ListRow
        title={name ?? 'No name'}
        subtitle={request.isFollowUp ? `Follow-up · ${itemTitle}` : itemTitle}
        leading={showsAvatar && <Avatar name={name} />}
        status={
          status === 'waiting' &&
          !itemProblem && <Badge label="Waiting for a connection" tone="warning" />
        }
        trailing={
          <IconButton
            icon={X}
            label={`Remove ${itemTitle} for ${name ?? 'no name'}`}
            disabled={isSending}
            onPress={confirmRemoval}
          />
        }
      />
      {errorMessage !== undefined && <Banner message={errorMessage} />}
      {status !== 'waiting' && !itemProblem && (
        <View style={styles.buttons}>
          <Button
            label="Send now"
            icon={Send}
            compact
            busy={isSending}
            style={styles.sendButton}
            onPress={sendNow}
          />
          {status === 'ready' && (
            <Button
              label="I sent it"
              variant="plain"
              disabled={isSending}
              onPress={() => dispatch(queuedShareStatusChanged({id, status: 'sent'}))}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: 4, paddingBottom: 12},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8},
  sendButton: {flexGrow: 1},
});
