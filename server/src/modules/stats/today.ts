import {and, eq, gt, lt, min, sql} from 'drizzle-orm';
import {addDays, getLocalDate} from '../../calendar.ts';
import type {Database} from '../../db/client.ts';
import {definePreparedQuery} from '../../db/definePreparedQuery.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {replacedGoals} from '../../db/schema/replacedGoals.ts';
import {activities} from '../../db/schema/shares.ts';
import {streakCheckpoints} from '../../db/schema/streaks.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {getLowestGoals} from '../teams/goals.ts';
import {activityCountColumns, filterByPeriod, getPeriod} from './activityCounts.ts';
import type {TodayStats} from './schemas.ts';
import {advanceStreak, areGoalsMet} from './streak.ts';

const getTodayQuery = definePreparedQuery(database => {
  const counts = database
    .select(activityCountColumns)
    .from(activities)
    .where(
      and(
        eq(activities.userId, sql.placeholder('userId')),
        filterByPeriod(activities.at, sql.placeholder('start'), sql.placeholder('end')),
      ),
    )
    .as('counts');
  const earlierGoals = database
    .select({
      shareGoal: min(replacedGoals.dailyShareGoal).as('earlier_share_goal'),
      followUpGoal: min(replacedGoals.dailyFollowUpGoal).as('earlier_follow_up_goal'),
    })
    .from(replacedGoals)
    .where(
      and(
        eq(replacedGoals.teamId, sql.placeholder('teamId')),
        gt(replacedGoals.replacedAt, sql.placeholder('start')),
        lt(replacedGoals.replacedAt, sql.placeholder('end')),
      ),
    )
    .as('earlier_goals');
  return database
    .select({
      shareCount: counts.shareCount,
      followUpCount: counts.followUpCount,
      conversionCount: counts.conversionCount,
      shareGoal: earlierGoals.shareGoal,
      followUpGoal: earlierGoals.followUpGoal,
      checkpoint: {lastDate: streakCheckpoints.lastDate, dayCount: streakCheckpoints.dayCount},
    })
    .from(counts)
    .crossJoin(earlierGoals)
    .leftJoin(
      streakCheckpoints,
      and(
        eq(streakCheckpoints.membershipId, sql.placeholder('membershipId')),
        eq(streakCheckpoints.timeZone, sql.placeholder('timeZone')),
      ),
    )
    .prepare('get_today_stats');
});

export async function getTodayStats(
  database: Database,
  caller: MemberCaller,
  timeZone: string,
  now = new Date(),
): Promise<TodayStats> {
  const {user, membership, team} = caller;
  const date = getLocalDate(now, timeZone);
  const {checkpoint, shareGoal, followUpGoal, ...counts} = getOnlyRow(
    await getTodayQuery(database).execute({
      userId: user.id,
      membershipId: membership.id,
      teamId: team.id,
      timeZone,
      ...getPeriod({firstDate: date, dayCount: 1, timeZone}),
    }),
  );
  const pastDays = await advanceStreak(database, caller, timeZone, addDays(date, -1), checkpoint);
  const lowestGoals = getLowestGoals([
    team,
    {dailyShareGoal: shareGoal ?? Infinity, dailyFollowUpGoal: followUpGoal ?? Infinity},
  ]);
  return {
    date,
    ...counts,
    dailyShareGoal: team.dailyShareGoal,
    dailyFollowUpGoal: team.dailyFollowUpGoal,
    streakDays: areGoalsMet(counts, lowestGoals) ? pastDays + 1 : pastDays,
  };
}
