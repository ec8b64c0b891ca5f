import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {BarChart} from '../../components/BarChart';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import type {ItemRetention} from '../../services/generated/api';
import {createStyles} from '../../theme';
import {formatNumber} from '../../utils/text';
import type {FileItemType} from '../Library/itemTypes';
import {describeLargestDrop, retentionTexts} from './describeRetention';

const COLUMN_WIDTH = {min: 24, max: 64};

interface Props {
  retention: ItemRetention;
  type: FileItemType;
}

/** One bar for each tenth of a video or page of a PDF. A long PDF scrolls sideways. */
export function RetentionChart({retention, type}: Props): ReactElement {
  const styles = useStyles();
  const {viewerCount, viewerCounts} = retention;
  const texts = retentionTexts[type];
  const largestDrop = describeLargestDrop(retention, type);
  const bars = viewerCounts.map((count, index) => ({
    key: String(index),
    label: texts.getBarLabel(index),
    description: `${texts.getBarName(index)}: ${formatNumber(count)} of ${formatNumber(viewerCount)}`,
    count,
    isFaded: false,
    isCurrent: false,
  }));
  const widthRange = {
    minWidth: bars.length * COLUMN_WIDTH.min,
    maxWidth: bars.length * COLUMN_WIDTH.max,
  };

  return (
    <Card title={texts.chartTitle}>
      <ScrollView horizontal contentContainerStyle={styles.scrollContent}>
        <View style={[styles.chart, widthRange]}>
          <BarChart bars={bars} />
        </View>
      </ScrollView>
      <Text variant="caption" color="textMuted" centered style={styles.axisTitle}>
        {texts.axisTitle}
      </Text>
      {largestDrop && (
        <View style={styles.insight}>
          <Text>{largestDrop}</Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  scrollContent: {flexGrow: 1, justifyContent: 'center'},
  chart: {flexGrow: 1},
  axisTitle: {marginTop: -8},
  insight: {padding: 14, borderRadius: 14, backgroundColor: colors.surfaceMuted},
}));
