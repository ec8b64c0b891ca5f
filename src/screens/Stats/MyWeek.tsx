import ChartColumn from 'lucide-react-native/icons/chart-column';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {WeekStats} from '../../services/generated/api';
import {hasActivity} from './activityMetrics';
import {DayChart} from './DayChart';
import {describeEmptyWeek} from './weeks';

interface Props {
  stats: WeekStats;
  onOpenLibrary: () => void;
}

export function MyWeek({stats, onOpenLibrary}: Props): ReactElement {
  const {days, today, totals, dailyShareGoal, dailyFollowUpGoal} = stats;
  if (!hasActivity(totals)) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={describeEmptyWeek(stats)}
        message="Your shares, follow-ups and conversions show up here, day by day.">
        <Button label="Open the library" onPress={onOpenLibrary} />
      </EmptyState>
    );
  }
  return (
    <>
      <DayChart
        title="Shares by day"
        days={days}
        metric="shareCount"
        today={today}
        dailyGoal={dailyShareGoal}
      />
      <DayChart
        title="Follow-ups by day"
        days={days}
        metric="followUpCount"
        today={today}
        dailyGoal={dailyFollowUpGoal}
      />
    </>
  );
}
