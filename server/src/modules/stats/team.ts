import {and, count, desc, eq, isNotNull, sql, type SQLWrapper, type SQL} from 'drizzle-orm';
import {DAYS_PER_WEEK} from '../../calendar.ts';
import type {Database} from '../../db/client.ts';
import {users} from '../../db/schema/accounts.ts';
import {items} from '../../db/schema/library.ts';
import {activities, isSentShare, isSharedItem, shares} from '../../db/schema/shares.ts';
import {memberships} from '../../db/schema/teams.ts';
import {activityCountColumns, countWhere, filterByPeriod, getPeriod} from './activityCounts.ts';
import type {ItemStats, MemberStats, TeamStats, WeekQuery} from './schemas.ts';
import {resolveWeekStart, summarizeWeek} from './week.ts';

interface TeamPeriod {
  teamId: string;
  start: Date;
  end: Date;
}

function calculatePercent(partCount: number, totalCount: number): number {
  return Math.min(100, Math.round((partCount / totalCount) * 100));
}

function coalesceToZero(column: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(${column}, 0)`;
}

function filterShares({teamId, start, end}: TeamPeriod): SQL | undefined {
  return and(eq(shares.teamId, teamId), isSentShare, filterByPeriod(shares.createdAt, start, end));
}

const openedCountColumn = countWhere(isNotNull(shares.firstOpenedAt)).as('opened_count');

async function listMemberStats(database: Database, period: TeamPeriod): Promise<MemberStats[]> {
  const {teamId, start, end} = period;
  const activeMembers = database
    .select({userId: memberships.userId})
    .from(memberships)
    .where(and(eq(memberships.teamId, teamId), eq(memberships.status, 'active')))
    .as('active_members');
  const counts = database
    .select({userId: activities.userId, ...activityCountColumns})
    .from(activities)
    .where(and(eq(activities.teamId, teamId), filterByPeriod(activities.at, start, end)))
    .groupBy(activities.userId)
    .as('counts');
  const opens = database
    .select({userId: shares.userId, openedCount: openedCountColumn})
    .from(shares)
    .where(filterShares(period))
    .groupBy(shares.userId)
    .as('opens');

  const rows = await database
    .select({
      userId: users.id,
      displayName: sql<string>`coalesce(${users.displayName},
        case when ${users.deletedAt} is null then 'New member' else 'Former member' end)`,
      isActive: sql<boolean>`${activeMembers.userId} is not null`,
      shareCount: coalesceToZero(counts.shareCount),
      followUpCount: coalesceToZero(counts.followUpCount),
      conversionCount: coalesceToZero(counts.conversionCount),
      openedCount: coalesceToZero(opens.openedCount),
    })
    .from(activeMembers)
    .fullJoin(counts, eq(counts.userId, activeMembers.userId))
    .innerJoin(users, eq(users.id, sql`coalesce(${activeMembers.userId}, ${counts.userId})`))
    .leftJoin(opens, eq(opens.userId, users.id))
    .orderBy(({shareCount}) => [desc(shareCount), users.displayName, users.id]);
  return rows.map(row => ({
    ...row,
    openRatePct: row.shareCount > 0 ? calculatePercent(row.openedCount, row.shareCount) : null,
  }));
}

async function listItemStats(database: Database, period: TeamPeriod): Promise<ItemStats[]> {
  const isWatched = sql`${shares.maxWatchPct} > 0`;
  const counts = database
    .select({
      itemId: items.id,
      shareCount: count().as('share_count'),
      openedCount: openedCountColumn,
      watchedCount: countWhere(isWatched).as('watched_count'),
      averageWatchPct: sql<
        number | null
      >`round(avg(${shares.maxWatchPct}) filter (where ${isWatched}))::int`.as('average_watch_pct'),
    })
    .from(shares)
    .leftJoin(items, isSharedItem)
    .where(filterShares(period))
    .groupBy(items.id)
    .as('counts');

  const rows = await database
    .select({
      itemId: counts.itemId,
      title: sql<string>`coalesce(${items.title}, 'Removed items')`,
      type: items.type,
      shareCount: counts.shareCount,
      openedCount: counts.openedCount,
      watchedCount: counts.watchedCount,
      averageWatchPct: counts.averageWatchPct,
    })
    .from(counts)
    .leftJoin(items, eq(items.id, counts.itemId))
    .orderBy(desc(counts.shareCount), items.title, items.id);
  return rows.map(row => ({
    ...row,
    openRatePct: calculatePercent(row.openedCount, row.shareCount),
    watchRatePct: row.type === 'video' ? calculatePercent(row.watchedCount, row.shareCount) : null,
  }));
}

/** Rates describe the shares created in the week, whenever they were opened or watched. */
export async function getTeamStats(
  database: Database,
  teamId: string,
  query: WeekQuery,
  now = new Date(),
): Promise<TeamStats> {
  const firstDate = resolveWeekStart(query, now);
  const period = {
    teamId,
    ...getPeriod({firstDate, dayCount: DAYS_PER_WEEK, timeZone: query.timeZone}),
  };
  const [summary, memberStats, itemStats] = await Promise.all([
    summarizeWeek(database, eq(activities.teamId, teamId), query, now),
    listMemberStats(database, period),
    listItemStats(database, period),
  ]);
  return {...summary, members: memberStats, items: itemStats};
}
