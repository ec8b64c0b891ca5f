import {useNavigation} from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useFollowUp} from '../../hooks/useFollowUp';
import type {FollowUp} from '../../services/generated/api';
import {
  createStyles,
  metrics,
  radius,
  useColors,
  useIsTextLarge,
  useShowsAvatars,
  type Tone,
} from '../../theme';
import {formatTimeAgo} from '../../utils/time';
import {getRecipientLabel} from '../Shares/ShareRow';
import type {FollowUpListRow} from './useFollowUpRows';

const tonesByKind: Partial<Record<FollowUp['kind'], Tone>> = {
  clicked: 'success',
  reminder: 'warning',
};

function describeReason(
  {reason, clickedAt, recipientName, itemTitle}: FollowUp,
  now: number,
): string {
  return [reason, clickedAt && formatTimeAgo(clickedAt, now), !recipientName && itemTitle]
    .filter(Boolean)
    .join(' · ');
}

/** For screen readers: "Maria, from yoga". */
function describePerson({recipientName, label, itemTitle}: FollowUp): string {
  return [recipientName ?? `the person you sent ${itemTitle}`, label].filter(Boolean).join(', ');
}

export function FollowUpRow({row, now}: {row: FollowUpListRow; now: number}): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const showsAvatar = useShowsAvatars();
  const sendFollowUp = useFollowUp();
  const [runningAction, setRunningAction] = useState<'send' | 'dismiss' | 'undo'>();
  const {followUp, isDismissed, onDismiss, onUndo} = row;
  const {kind, contactId, shareId, recipientName, label} = followUp;
  const person = describePerson(followUp);

  async function runAction(name: typeof runningAction, action: () => Promise<void>): Promise<void> {
    setRunningAction(name);
    await action();
    setRunningAction(undefined);
  }

  function openPerson(): void {
    if (contactId) {
      navigation.navigate('Contact', {contactId});
    } else if (shareId) {
      navigation.navigate('ShareDetail', {shareId});
    }
  }

  if (isDismissed) {
    return (
      <View style={[styles.row, styles.dismissedRow]}>
        <Text color="textMuted" style={styles.person}>
          {recipientName ? `${recipientName} was dismissed.` : 'Dismissed.'}
        </Text>
        <Button
          label="Undo"
          variant="plain"
          busy={runningAction === 'undo'}
          onPress={() => runAction('undo', onUndo)}
        />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.person}>
        <ListRow
          title={getRecipientLabel(followUp)}
          titleAccessory={
            label &&
            !isTextLarge && (
              <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.label}>
                {label}
              </Text>
            )
          }
          subtitle={[isTextLarge && label, describeReason(followUp, now)]
            .filter(Boolean)
            .join(' · ')}
          subtitleTone={tonesByKind[kind]}
          leading={showsAvatar && <Avatar name={recipientName} />}
          trailing={null}
          onPress={openPerson}
        />
      </View>
      {runningAction === 'send' ? (
        <ActivityIndicator aria-label="Sending" color={colors.onBrand} style={styles.send} />
      ) : (
        <IconButton
          icon={Send}
          label={`Follow up with ${person}`}
          color="onBrand"
          disabled={runningAction !== undefined}
          style={styles.send}
          onPress={() => runAction('send', () => sendFollowUp(followUp))}
        />
      )}
      <IconButton
        icon={X}
        label={`Dismiss ${person}`}
        disabled={runningAction !== undefined}
        onPress={() => runAction('dismiss', onDismiss)}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -16},
  // As high as the row that it replaces.
  dismissedRow: {minHeight: 68},
  person: {flex: 1, marginRight: 4},
  // The name keeps its width, and the label gets the rest.
  label: {flex: 1},
  send: {
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
