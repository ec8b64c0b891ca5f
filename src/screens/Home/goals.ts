import type {TodayStats} from '../../services/generated/api';

/** Rounds down, so that only a met goal reads 100. A goal of 0 is always met. */
export function getGoalPercent(count: number, goal: number): number {
  return count >= goal ? 100 : Math.floor((count * 100) / goal);
}

function describeRemainder(count: number, goal: number, noun: string): string {
  const remainder = goal - count;
  const amount = remainder === 1 ? 'One' : remainder;
  return `${amount}${count > 0 ? ' more' : ''} ${noun}${remainder === 1 ? '' : 's'} to go`;
}

/** "One more share to go". Shares come first, because follow-ups depend on them. */
export function describeGoalProgress(stats: TodayStats): string {
  const {shareCount, followUpCount, dailyShareGoal, dailyFollowUpGoal} = stats;
  if (shareCount < dailyShareGoal) {
    return describeRemainder(shareCount, dailyShareGoal, 'share');
  }
  if (followUpCount < dailyFollowUpGoal) {
    return describeRemainder(followUpCount, dailyFollowUpGoal, 'follow-up');
  }
  return dailyShareGoal + dailyFollowUpGoal > 0 ? 'Goals met for today' : 'Go at your own pace';
}

export function describeStreak(dayCount: number): string {
  return dayCount === 1 ? '1-day streak' : `${dayCount} days in a row`;
}
