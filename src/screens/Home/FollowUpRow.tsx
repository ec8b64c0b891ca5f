import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import type {FollowUp} from '../../services/generated/api';
import {createStyles, metrics, radius, useColors, useIsTextLarge} from '../../theme';
import {getRecipientLabel} from '../Shares/ShareRow';

interface Props {
  followUp: FollowUp;
  onPress: () => void;
  onSend: () => Promise<void>;
  onDismiss: () => void;
}

export function FollowUpRow({followUp, onPress, onSend, onDismiss}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const [isSending, setIsSending] = useState(false);
  const {recipientName, itemTitle, reason} = followUp;
  const name = recipientName ?? `the person you sent ${itemTitle}`;

  async function sendFollowUp(): Promise<void> {
    setIsSending(true);
    await onSend();
    setIsSending(false);
  }

  return (
    <View style={styles.row}>
      <View style={styles.person}>
        <ListRow
          title={getRecipientLabel(followUp)}
          subtitle={recipientName ? reason : `${reason} · ${itemTitle}`}
          leading={!isTextLarge && <Avatar name={recipientName} />}
          trailing={null}
          onPress={onPress}
        />
      </View>
      {isSending ? (
        <ActivityIndicator aria-label="Sending" color={colors.onBrand} style={styles.send} />
      ) : (
        <IconButton
          icon={Send}
          label={`Follow up with ${name}`}
          color="onBrand"
          style={styles.send}
          onPress={sendFollowUp}
        />
      )}
      <IconButton icon={X} label={`Dismiss ${name}`} disabled={isSending} onPress={onDismiss} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -12},
  person: {flex: 1, marginRight: 8},
  send: {
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
