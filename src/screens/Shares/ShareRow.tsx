import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import type {Share} from '../../services/generated/api';
import {useColors, useIsTextLarge, useShowsAvatars} from '../../theme';
import {formatPagesRead} from './formatPagesRead';

/** Fits "Watched 100%" at the default text size. */
const STATUS_WIDTH = 116;

function StatusBadge({
  share,
  showsConversion,
}: Pick<Props, 'share' | 'showsConversion'>): ReactElement {
  if (showsConversion && share.convertedAt) {
    return <Badge label="Converted" tone="success" />;
  }
  if (share.viewedPageCount > 0) {
    const label = `Read ${formatPagesRead(share.viewedPageCount, share.pageCount)}`;
    return <Badge label={label} tone="accent" />;
  }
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
  /** A converted share shows "Converted" in place of its status. */
  showsConversion?: boolean;
}

export function getRecipientLabel({recipientName}: Pick<Share, 'recipientName'>): string {
  return recipientName ?? 'No name';
}

export function getItemTitle({item}: Share): string {
  return item?.title ?? 'Item removed';
}

/** Opens Share Detail when pressed. */
export function ShareRow({share, subtitle, note, showsConversion}: Props): ReactElement {
  const navigation = useNavigation();
  const {tones} = useColors();
  const isTextLarge = useIsTextLarge();
  const showsAvatar = useShowsAvatars();
  const {fontScale} = useWindowDimensions();
  const badge = <StatusBadge share={share} showsConversion={showsConversion} />;
  // The pages that were read would leave no room for the name beside them.
  const isBadgeWide = share.viewedPageCount > 0 && !(showsConversion && share.convertedAt);
  return (
    <ListRow
      title={getRecipientLabel(share)}
      titleAccessory={
        share.needsFollowUp && (
          <View accessible role="img" aria-label="Needs follow-up">
            <Flag size={14} color={tones.warning.text} />
          </View>
        )
      }
      subtitle={subtitle}
      status={isBadgeWide && badge}
      leading={showsAvatar && <Avatar name={share.recipientName} />}
      trailing={
        <View
          style={
            isTextLarge
              ? styles.statusLine
              : [styles.statusColumn, {maxWidth: STATUS_WIDTH * fontScale}]
          }>
          {!isBadgeWide && badge}
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {note}
          </Text>
        </View>
      }
      onPress={() => navigation.navigate('ShareDetail', {shareId: share.id})}
    />
  );
}

const styles = StyleSheet.create({
  statusColumn: {alignItems: 'flex-end', gap: 2},
  statusLine: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
});
