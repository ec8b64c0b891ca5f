import {and, eq, sql} from 'drizzle-orm';
import {addDays, getLocalDate} from '../../calendar.ts';
import type {Database} from '../../db/client.ts';
import {definePreparedQuery} from '../../db/definePreparedQuery.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {activities} from '../../db/schema/shares.ts';
import {streakCheckpoints} from '../../db/schema/streaks.ts';
import type {MemberCaller} from '../../http/caller.ts';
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
  return database
    .select({
      shareCount: counts.shareCount,
      followUpCount: counts.followUpCount,
      conversionCount: counts.conversionCount,
      checkpoint: streakCheckpoints,
    })
    .from(counts)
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
  const {checkpoint, ...counts} = getOnlyRow(
    await getTodayQuery(database).execute({
      userId: user.id,
      membershipId: membership.id,
      timeZone,
      ...getPeriod({firstDate: date, dayCount: 1, timeZone}),
    }),
  );
  const pastDays = await advanceStreak(database, caller, timeZone, addDays(date, -1), checkpoint);
  return {
    date,
    ...counts,
    dailyShareGoal: team.dailyShareGoal,
    dailyFollowUpGoal: team.dailyFollowUpGoal,
    streakDays: areGoalsMet(counts, team) ? pastDays + 1 : pastDays,
  };
}
