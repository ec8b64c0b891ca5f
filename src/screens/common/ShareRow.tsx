import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import type {Share} from '../../services/generated/api';
import {useColors} from '../../theme';

function StatusBadge({share}: {share: Share}): ReactElement {
  switch (share.status) {
    case 'watched':
      return <Badge label={`Watched ${share.maxWatchPct}%`} tone="accent" />;
    case 'opened':
      return <Badge label="Opened" tone="info" />;
    case 'sent':
      return <Badge label="Sent" tone="neutral" />;
  }
}

interface Props {
  share: Share;
  subtitle: string;
  /** Shown below the status. */
  note: string;
  onPress?: () => void;
}

export function ShareRow({share, subtitle, note, onPress}: Props): ReactElement {
  const {tones} = useColors();
  return (
    <ListRow
      title={share.recipientName ?? 'No name'}
      titleAccessory={
        share.needsFollowUp && (
          <View accessible role="img" aria-label="Needs follow-up">
            <Flag size={14} color={tones.warning.text} />
          </View>
        )
      }
      subtitle={subtitle}
      leading={<Avatar name={share.recipientName} />}
      trailing={
        <View style={styles.status}>
          <StatusBadge share={share} />
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {note}
          </Text>
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({status: {maxWidth: '45%', alignItems: 'flex-end', gap: 2}});
