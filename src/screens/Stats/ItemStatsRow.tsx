import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconTile, type IconAppearance} from '../../components/IconTile';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {ItemStats} from '../../services/generated/api';
import {useColors} from '../../theme';
import {formatCount, formatNumber} from '../../utils/text';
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

/** The row of a video or PDF opens its chart for the week. */
export const ItemStatsRow = memo(function ItemStatsRowView({
  item,
  weekStart,
}: {
  item: ItemStats;
  weekStart: string;
}): ReactElement {
  const colors = useColors();
  const {icon, tone} = item.type ? itemTypes[item.type] : REMOVED_APPEARANCE;
  const navigation = useNavigation();
  const {itemId, title} = item;
  const type = item.type && itemTypes[item.type].file?.uploadKind;
  const openChart =
    itemId && type
      ? () => navigation.navigate('ItemRetention', {itemId, title, type, weekStart})
      : undefined;
  const Container = openChart ? Touchable : View;
  return (
    <Container accessible style={styles.row} onPress={openChart}>
      <IconTile icon={icon} tone={tone} size={40} />
      <View style={styles.details}>
        <View style={styles.titleLine}>
          <Text variant="label" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {openChart && <ChevronRight size={18} color={colors.textMuted} />}
        </View>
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
        {item.readRatePct !== null && (
          <Rate
            label="read it"
            ratePct={item.readRatePct}
            count={item.readCount}
            sampleSize={item.shareCount}
            color={colors.chartWatched}
          />
        )}
        {item.averageViewedPageCount !== null && item.pageCount !== null && (
          <Text variant="caption" color="textMuted">
            {`They read ${Math.min(item.averageViewedPageCount, item.pageCount)} of ${formatCount(item.pageCount, 'page')} on average`}
          </Text>
        )}
      </View>
    </Container>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12, paddingVertical: 14},
  details: {flex: 1, gap: 6},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: 4},
  title: {flex: 1},
  rate: {gap: 3},
  rateTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
