import moment from 'moment';
import type {ReactElement} from 'react';
import {BarChart, type Bar} from '../../components/BarChart';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import type {ActivityCounts, DayCounts} from '../../services/generated/api';

interface Props {
  title: string;
  days: DayCounts[];
  metric: keyof ActivityCounts;
  today: string;
  /** Bars below it are faded. 0 draws no goal line. */
  dailyGoal?: number;
}

export function DayChart({title, days, metric, today, dailyGoal = 0}: Props): ReactElement {
  const bars = days.map(({date, [metric]: count}): Bar => {
    const weekday = moment(date).format('dddd');
    const isFuture = date > today;
    return {
      key: date,
      label: weekday.charAt(0),
      description: `${weekday}: ${isFuture ? 'still to come' : count}`,
      count: isFuture ? null : count,
      isFaded: count < dailyGoal,
      isCurrent: date === today,
    };
  });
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
      <BarChart bars={bars} goal={dailyGoal} />
    </Card>
  );
}
