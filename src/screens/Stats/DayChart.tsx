import moment from 'moment';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import type {ActivityCounts, DayCounts} from '../../services/generated/api';
import {createStyles, metrics, useColors} from '../../theme';

const MAX_BAR_HEIGHT = 132;
const MIN_BAR_HEIGHT = 4;
/** Leaves room for the count above the highest bar. */
const PLOT_HEIGHT = MAX_BAR_HEIGHT + 24;

interface Props {
  title: string;
  days: DayCounts[];
  metric: keyof ActivityCounts;
  today: string;
  /** Bars below it are faded. 0 draws no goal line. */
  dailyGoal?: number;
}

export function DayChart({title, days, metric, today, dailyGoal = 0}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const maxCount = Math.max(1, dailyGoal, ...days.map(day => day[metric]));
  const getBarHeight = (count: number): number =>
    Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT);

  function getBarColor(count: number): string {
    if (count === 0) {
      return colors.border;
    }
    return count >= dailyGoal ? colors.primary : `${colors.chartShares}66`;
  }

  return (
    <Card
      title={title}
      accessory={
        dailyGoal > 0 && (
          <Text variant="caption" color="textMuted">
            Goal: {dailyGoal} a day
          </Text>
        )
      }>
      <View style={styles.columns}>
        {dailyGoal > 0 && (
          <View aria-hidden style={[styles.goalLine, {top: PLOT_HEIGHT - getBarHeight(dailyGoal)}]}>
            <Svg width="100%" height={2}>
              <Line x2="100%" y1={0.5} y2={0.5} stroke={colors.textMuted} strokeDasharray="3 4" />
            </Svg>
          </View>
        )}
        {days.map(({date, [metric]: count}) => {
          const weekday = moment(date).format('dddd');
          const isFuture = date > today;
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={`${weekday}: ${isFuture ? 'still to come' : count}`}
              style={styles.column}>
              <View style={styles.plot}>
                {!isFuture && (
                  <Text
                    variant="captionStrong"
                    allowFontScaling={false}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    style={styles.count}>
                    {count}
                  </Text>
                )}
                <View
                  style={[
                    styles.bar,
                    {height: getBarHeight(count), backgroundColor: getBarColor(count)},
                  ]}
                />
              </View>
              <Text
                variant={date === today ? 'captionStrong' : 'caption'}
                color={date === today ? 'link' : 'textMuted'}
                centered
                maxFontSizeMultiplier={metrics.barFontScale}>
                {weekday[0]}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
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
