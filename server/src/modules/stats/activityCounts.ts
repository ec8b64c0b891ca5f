import {and, gte, lt, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import {addDays, getDayStart} from '../../calendar.ts';
import type {Database} from '../../db/client.ts';
import {activities} from '../../db/schema/shares.ts';
import type {ActivityCounts, DayCounts} from './schemas.ts';

export interface DayRange {
  firstDate: string;
  dayCount: number;
  timeZone: string;
}

const ZERO_COUNTS: ActivityCounts = {shareCount: 0, followUpCount: 0, conversionCount: 0};

export function countWhere(condition: SQL): SQL<number> {
  return sql<number>`(count(*) filter (where ${condition}))::int`;
}

/** The aggregates that turn a group of activities into `ActivityCounts`. */
export const activityCountColumns = {
  shareCount: countWhere(sql`${activities.kind} = 'share'`).as('share_count'),
  followUpCount: countWhere(sql`${activities.kind} = 'follow_up'`).as('follow_up_count'),
  conversionCount: countWhere(sql`${activities.kind} = 'conversion'`).as('conversion_count'),
};

/** `start` is inclusive and `end` is exclusive. */
export function filterByPeriod(
  column: PgColumn,
  start: Date | SQLWrapper,
  end: Date | SQLWrapper,
): SQL | undefined {
  return and(gte(column, start), lt(column, end));
}

export function getPeriod({firstDate, dayCount, timeZone}: DayRange): {start: Date; end: Date} {
  return {
    start: getDayStart(firstDate, timeZone),
    end: getDayStart(addDays(firstDate, dayCount), timeZone),
  };
}

/** Counts the activities that match `ownerFilter` on each day of `range`, oldest day first. */
export async function countActivitiesByDay(
  database: Database,
  ownerFilter: SQL | undefined,
  range: DayRange,
): Promise<DayCounts[]> {
  const dates = Array.from({length: range.dayCount}, (_, index) => addDays(range.firstDate, index));
  const dayStarts = sql.param(dates.map(date => getDayStart(date, range.timeZone)));
  const {start, end} = getPeriod(range);
  const rows = await database
    .select({
      dayIndex: sql<number>`width_bucket(${activities.at}, ${dayStarts}::timestamptz[]) - 1`.as(
        'day_index',
      ),
      counts: activityCountColumns,
    })
    .from(activities)
    .where(and(ownerFilter, filterByPeriod(activities.at, start, end)))
    .groupBy(({dayIndex}) => dayIndex);
  const countsByDayIndex = new Map(rows.map(row => [row.dayIndex, row.counts]));
  return dates.map((date, index) => ({date, ...(countsByDayIndex.get(index) ?? ZERO_COUNTS)}));
}

export function sumCounts(days: ActivityCounts[]): ActivityCounts {
  return days.reduce(
    (totals, day) => ({
      shareCount: totals.shareCount + day.shareCount,
      followUpCount: totals.followUpCount + day.followUpCount,
      conversionCount: totals.conversionCount + day.conversionCount,
    }),
    ZERO_COUNTS,
  );
}
