import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useDialogs} from '../../components/DialogProvider';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {RowsCard} from '../../components/RowsCard';
import {showErrorToast} from '../../components/toast';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {getErrorMessage} from '../../services/problem';
import {sendShare} from '../../services/shares/shareQueue';
import {
  queuedShareRemoved,
  selectQueuedShares,
  type QueuedShare,
} from '../../services/shares/shareQueue.slice';

function QueuedShareRow({share}: {share: QueuedShare}): ReactElement {
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const [isSending, setIsSending] = useState(false);
  const name = share.request.recipientName?.trim() || null;

  async function sendNow(): Promise<void> {
    setIsSending(true);
    await dispatch(sendShare(share.id, share.request)).catch(error =>
      showErrorToast(getErrorMessage(error)),
    );
    setIsSending(false);
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed =
      share.status === 'failed' ||
      (await dialogs.confirm({
        title: "Don't send this?",
        message:
          share.status === 'ready'
            ? 'Its link stays in Shares, where you can still send or delete it.'
            : "It won't get a link or count toward your goal.",
        confirmLabel: "Don't send",
        cancelLabel: 'Keep it',
      }));
    if (isConfirmed) {
      dispatch(queuedShareRemoved(share.id));
    }
  }

  return (
    <View style={styles.row}>
      <ListRow
        title={name ?? 'No name'}
        subtitle={share.itemTitle}
        leading={<Avatar name={name} />}
        trailing={
          <IconButton
            icon={X}
            label={`Remove ${share.itemTitle} for ${name ?? 'no name'}`}
            onPress={confirmRemoval}
          />
        }
      />
      {share.status === 'waiting' && (
        <View style={styles.badge}>
          <Badge label="Waiting for a connection" tone="warning" />
        </View>
      )}
      {share.status === 'ready' && (
        <Button label="Send now" icon={Send} compact busy={isSending} onPress={sendNow} />
      )}
      {share.errorMessage !== undefined && <Banner message={share.errorMessage} />}
    </View>
  );
}

/** The shares that were made offline and are still unsent; with `itemId`, only that item's. */
export function QueuedShares({itemId}: {itemId?: string}): ReactElement | null {
  const shares = useAppSelector(selectQueuedShares).filter(
    ({request}) => !itemId || request.itemId === itemId,
  );
  if (shares.length === 0) {
    return null;
  }
  return (
    <RowsCard title="Not sent yet">
      {shares.map(share => (
        <QueuedShareRow key={share.id} share={share} />
      ))}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  row: {paddingBottom: 12},
  badge: {alignItems: 'flex-start', paddingLeft: 56},
});
