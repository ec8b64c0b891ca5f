import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {createStyles, metrics, useColors} from '../theme';
import {Text} from './Text';

const MAX_BAR_HEIGHT = 132;
const MIN_BAR_HEIGHT = 4;
/** Leaves room for the count above the highest bar. */
const PLOT_HEIGHT = MAX_BAR_HEIGHT + 24;

export interface Bar {
  key: string;
  label: string;
  /** Read by screen readers in place of the label and the count. */
  description: string;
  /** Null for a period that is still to come. */
  count: number | null;
  isFaded: boolean;
  isCurrent: boolean;
}

interface Props {
  bars: Bar[];
  /** Drawn as a dashed line, unless it is 0. */
  goal?: number;
}

export function BarChart({bars, goal = 0}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const maxCount = Math.max(1, goal, ...bars.map(bar => bar.count ?? 0));
  const getHeight = (count: number): number =>
    Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT);

  function getColor({count, isFaded}: Bar): string {
    if (!count) {
      return colors.border;
    }
    return isFaded ? `${colors.chartShares}66` : colors.primary;
  }

  return (
    <View style={styles.columns}>
      {goal > 0 && (
        <View aria-hidden style={[styles.goalLine, {top: PLOT_HEIGHT - getHeight(goal)}]}>
          <Svg width="100%" height={2}>
            <Line x2="100%" y1={0.5} y2={0.5} stroke={colors.textMuted} strokeDasharray="3 4" />
          </Svg>
        </View>
      )}
      {bars.map(bar => (
        <View
          key={bar.key}
          accessible
          role="img"
          aria-label={bar.description}
          style={styles.column}>
          <View style={styles.plot}>
            {bar.count !== null && (
              <Text
                variant="captionStrong"
                allowFontScaling={false}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.count}>
                {bar.count}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                {height: getHeight(bar.count ?? 0), backgroundColor: getColor(bar)},
              ]}
            />
          </View>
          <Text
            variant={bar.isCurrent ? 'captionStrong' : 'caption'}
            color={bar.isCurrent ? 'link' : 'textMuted'}
            centered
            maxFontSizeMultiplier={metrics.barFontScale}>
            {bar.label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  columns: {flexDirection: 'row'},
  column: {flex: 1, gap: 4},
  plot: {height: PLOT_HEIGHT, alignItems: 'center', justifyContent: 'flex-end'},
  count: {paddingHorizontal: 2, backgroundColor: colors.surface},
  bar: {width: '72%', borderRadius: 10},
  goalLine: {position: 'absolute', left: 0, right: 0},
}));
