import {and, eq, isNotNull, type SQL} from 'drizzle-orm';
import {DAYS_PER_WEEK} from '../../calendar.ts';
import {isSentShare, shares} from '../../db/schema/shares.ts';
import {countWhere, filterByPeriod, getPeriod} from './activityCounts.ts';
import type {WeekQuery} from './schemas.ts';
import {resolveWeekStart} from './week.ts';

export interface TeamPeriod {
  teamId: string;
  start: Date;
  end: Date;
}

export function getTeamWeek(teamId: string, query: WeekQuery, now = new Date()): TeamPeriod {
  const firstDate = resolveWeekStart(query, now);
  return {teamId, ...getPeriod({firstDate, dayCount: DAYS_PER_WEEK, timeZone: query.timeZone})};
}

/** Rates describe the shares sent in the period, whenever they were opened or watched. */
export function filterShares({teamId, start, end}: TeamPeriod): SQL | undefined {
  return and(eq(shares.teamId, teamId), isSentShare, filterByPeriod(shares.createdAt, start, end));
}

export const openedCountColumn = countWhere(isNotNull(shares.firstOpenedAt)).as('opened_count');
export const clickedCountColumn = countWhere(isNotNull(shares.lastClickedAt)).as('clicked_count');
