import type {ReactElement} from 'react';
import {Rect} from 'react-native-svg';
import {ProgressRing, RingCard, RingPlaceholder} from '../../components/ProgressRing';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import type {TodayStats} from '../../services/generated/api';
import {useColors, useIsTextLarge} from '../../theme';
import {describeGoalProgress, describeStreak, getGoalPercent} from './goals';

interface GoalRingProps {
  caption: string;
  count: number;
  goal: number;
  color: string;
}

function GoalRing({caption, count, goal, color}: GoalRingProps): ReactElement {
  return (
    <ProgressRing
      percent={getGoalPercent(count, goal)}
      color={color}
      value={count}
      suffix={goal > 0 ? `/${goal}` : undefined}
      caption={caption}
      label={`${caption} today`}
      valueText={goal > 0 ? `${count} of ${goal}` : `${count}, no goal`}
    />
  );
}

export function GoalsCard({stats}: {stats: TodayStats}): ReactElement {
  const colors = useColors();
  const separator = useIsTextLarge() ? '\n' : ' · ';
  return (
    <RingCard
      rings={
        <>
          <GoalRing
            caption="Shares"
            count={stats.shareCount}
            goal={stats.dailyShareGoal}
            color={colors.chartShares}
          />
          <GoalRing
            caption="Follow-ups"
            count={stats.followUpCount}
            goal={stats.dailyFollowUpGoal}
            color={colors.chartFollowUps}
          />
        </>
      }>
      <Text variant="caption" color="textMuted" centered>
        <Text variant="label">{describeGoalProgress(stats)}</Text>
        {stats.streakDays > 0 && `${separator}${describeStreak(stats.streakDays)}`}
      </Text>
    </RingCard>
  );
}

export function GoalsSkeleton(): ReactElement {
  return (
    <RingCard
      rings={
        <>
          <RingPlaceholder />
          <RingPlaceholder />
        </>
      }>
      <Skeleton height={20}>
        <Rect x="15%" y={3} width="70%" height={14} rx={7} />
      </Skeleton>
    </RingCard>
  );
}
