import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Rect} from 'react-native-svg';
import {ProgressRing, RingCard, RingPlaceholder} from '../../components/ProgressRing';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import type {TodayStats} from '../../services/generated/api';
import {useColors} from '../../theme';
import {getFirstName} from '../../utils/text';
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

export function GoalsCard({
  stats,
  displayName,
}: {
  stats: TodayStats;
  displayName: string;
}): ReactElement {
  const colors = useColors();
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
      <View>
        <Text variant="heading" centered numberOfLines={3}>
          {describeGoalProgress(stats)}, {getFirstName(displayName)}
        </Text>
        <Text variant="caption" color="textMuted" centered>
          {describeStreak(stats)}
        </Text>
      </View>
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
      <Skeleton height={42}>
        <Rect x="15%" y={4} width="70%" height={16} rx={8} />
        <Rect x="22%" y={29} width="56%" height={10} rx={5} />
      </Skeleton>
    </RingCard>
  );
}
