import Archive from 'lucide-react-native/icons/archive';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconTile, type IconAppearance} from '../../components/IconTile';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import type {ItemStats} from '../../services/generated/api';
import {useColors} from '../../theme';
import {formatNumber} from '../../utils/text';
import {itemTypes} from '../Library/itemTypes';

const REMOVED_APPEARANCE: IconAppearance = {icon: Archive, tone: 'neutral'};

interface RateProps {
  label: string;
  ratePct: number;
  count: number;
  sampleSize: number;
  color: string;
}

function Rate({label, ratePct, count, sampleSize, color}: RateProps): ReactElement {
  return (
    <View style={styles.rate}>
      <View style={styles.rateTexts}>
        <Text variant="captionStrong">{`${ratePct}% ${label}`}</Text>
        <Text variant="caption" color="textMuted">
          {`${formatNumber(count)} of ${formatNumber(sampleSize)}`}
        </Text>
      </View>
      <ProgressBar label={label} percent={ratePct} color={color} />
    </View>
  );
}

export const ItemStatsRow = memo(function ItemStatsRowView({
  item,
}: {
  item: ItemStats;
}): ReactElement {
  const colors = useColors();
  const {icon, tone} = item.type ? itemTypes[item.type] : REMOVED_APPEARANCE;
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} size={40} />
      <View style={styles.details}>
        <Text variant="label" numberOfLines={2}>
          {item.title}
        </Text>
        <Rate
          label="opened"
          ratePct={item.openRatePct}
          count={item.openedCount}
          sampleSize={item.shareCount}
          color={colors.chartShares}
        />
        {item.clickedCount > 0 && (
          <Rate
            label="tapped a button"
            ratePct={item.clickRatePct}
            count={item.clickedCount}
            sampleSize={item.shareCount}
            color={colors.chartFollowUps}
          />
        )}
        {item.watchRatePct !== null && (
          <Rate
            label="played it"
            ratePct={item.watchRatePct}
            count={item.watchedCount}
            sampleSize={item.shareCount}
            color={colors.chartWatched}
          />
        )}
        {item.averageWatchPct !== null && (
          <Text variant="caption" color="textMuted">
            {`They watched ${item.averageWatchPct}% on average`}
          </Text>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12, paddingVertical: 14},
  details: {flex: 1, gap: 6},
  rate: {gap: 3},
  rateTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
