import {eq, min, type SQL} from 'drizzle-orm';
import {addDays, DAYS_PER_WEEK, getDayStart, getLocalDate, getWeekStart} from '../../calendar.ts';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {activities} from '../../db/schema/shares.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {countActivitiesByDay, sumCounts} from './activityCounts.ts';
import type {WeekQuery, WeekStats, WeekSummary} from './schemas.ts';

export function resolveWeekStart({weekStart, timeZone}: WeekQuery, now: Date): string {
  return weekStart ?? getWeekStart(getLocalDate(now, timeZone));
}

async function hasActivityBefore(
  database: Database,
  ownerFilter: SQL,
  instant: Date,
): Promise<boolean> {
  const {firstActivityAt} = getOnlyRow(
    await database
      .select({firstActivityAt: min(activities.at)})
      .from(activities)
      .where(ownerFilter),
  );
  return firstActivityAt !== null && firstActivityAt < instant;
}

/** Compares the activities that match `ownerFilter` in one week with the week before. */
export async function summarizeWeek(
  database: Database,
  ownerFilter: SQL,
  query: WeekQuery,
  now: Date,
): Promise<WeekSummary> {
  const {timeZone} = query;
  const today = getLocalDate(now, timeZone);
  const weekStart = resolveWeekStart(query, now);
  const previousWeekStart = addDays(weekStart, -DAYS_PER_WEEK);
  const [daysOfBothWeeks, hasEarlierActivity] = await Promise.all([
    countActivitiesByDay(database, ownerFilter, {
      firstDate: previousWeekStart,
      dayCount: 2 * DAYS_PER_WEEK,
      timeZone,
    }),
    hasActivityBefore(database, ownerFilter, getDayStart(weekStart, timeZone)),
  ]);
  const days = daysOfBothWeeks.slice(DAYS_PER_WEEK);
  return {
    today,
    weekStart,
    previousWeekStart: hasEarlierActivity ? previousWeekStart : null,
    totals: sumCounts(days),
    previousTotals: sumCounts(daysOfBothWeeks.slice(0, DAYS_PER_WEEK)),
    days,
  };
}

export async function getWeekStats(
  database: Database,
  {user, team}: MemberCaller,
  query: WeekQuery,
  now = new Date(),
): Promise<WeekStats> {
  const summary = await summarizeWeek(database, eq(activities.userId, user.id), query, now);
  return {
    ...summary,
    dailyShareGoal: team.dailyShareGoal,
    dailyFollowUpGoal: team.dailyFollowUpGoal,
  };
}
