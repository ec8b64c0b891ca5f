import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import type {ActivityCounts} from '../../services/generated/api';
import {createStyles, metrics, radius, type Tone} from '../../theme';
import {formatNumber} from '../../utils/text';
import {activityMetrics} from './activityMetrics';

/** Half of a row's height at the default text size. Taller rows keep room in their corners. */
const PILL_RADIUS = 31;

function describeChange(change: number): {text: string; tone: Tone} {
  if (change === 0) {
    return {text: 'Same', tone: 'neutral'};
  }
  return change > 0
    ? {text: `+${formatNumber(change)}`, tone: 'success'}
    : {text: `−${formatNumber(-change)}`, tone: 'danger'};
}

interface RowProps {
  label: string;
  count: number;
  previousLabel: string;
  previousCount: number;
}

function ComparisonRow({label, count, previousLabel, previousCount}: RowProps): ReactElement {
  const styles = useStyles();
  const change = describeChange(count - previousCount);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${count}. ${previousLabel}: ${previousCount}`}
      style={styles.row}>
      <View style={styles.previousPill}>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={metrics.barFontScale}>
          {previousLabel}
        </Text>
        <Text variant="title">{formatNumber(previousCount)}</Text>
      </View>
      <View style={styles.currentPill}>
        <View>
          <Text variant="caption" color="onBrand" maxFontSizeMultiplier={metrics.barFontScale}>
            {label}
          </Text>
          <Text variant="title" color="onBrand">
            {formatNumber(count)}
          </Text>
        </View>
        <View style={styles.change}>
          <Text
            variant="captionStrong"
            tone={change.tone}
            maxFontSizeMultiplier={metrics.barFontScale}>
            {change.text}
          </Text>
        </View>
      </View>
    </View>
  );
}

interface Props {
  title: string;
  previousLabel: string;
  totals: ActivityCounts;
  previousTotals: ActivityCounts;
}

/** A week beside the week before, as paired half-pills. */
export function ComparisonCard({
  title,
  previousLabel,
  totals,
  previousTotals,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Card title={title} style={styles.card}>
      <View style={styles.rows}>
        {activityMetrics.map(({key, label}) => (
          <ComparisonRow
            key={key}
            label={label}
            count={totals[key]}
            previousLabel={previousLabel}
            previousCount={previousTotals[key]}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  // The half-pills reach the card's edges, so they must end above its rounded corners.
  card: {paddingBottom: radius.card},
  rows: {gap: 8, marginHorizontal: -metrics.cardPadding},
  row: {flexDirection: 'row', gap: 10},
  previousPill: {
    width: '40%',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingVertical: 8,
    paddingLeft: 12,
    paddingRight: 20,
    borderTopRightRadius: PILL_RADIUS,
    borderBottomRightRadius: PILL_RADIUS,
    backgroundColor: colors.surfaceMuted,
  },
  currentPill: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 8,
    paddingLeft: 20,
    paddingRight: 12,
    borderTopLeftRadius: PILL_RADIUS,
    borderBottomLeftRadius: PILL_RADIUS,
    backgroundColor: colors.primary,
  },
  change: {
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
