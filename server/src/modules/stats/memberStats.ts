import {and, asc, desc, eq, isNotNull, lt, or, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {users} from '../../db/schema/accounts.ts';
import {activities, shares} from '../../db/schema/shares.ts';
import {memberships} from '../../db/schema/teams.ts';
import {buildSearchKey} from '../../db/searchKey.ts';
import {getPicturePath} from '../media/pictures.ts';
import {filterByName} from '../teams/listMembers.ts';
import {filterByStatus} from '../teams/members.ts';
import {activityCountColumns, filterByPeriod} from './activityCounts.ts';
import {calculatePercent} from './percent.ts';
import type {MemberStats, MemberStatsPage, MemberStatsQuery} from './schemas.ts';
import {
  clickedCountColumn,
  filterShares,
  getTeamWeek,
  openedCountColumn,
  type TeamPeriod,
} from './teamPeriod.ts';

const PAGE_SIZE = 50;

interface RowSelection extends Partial<Pick<MemberStatsQuery, 'sort' | 'direction' | 'search'>> {
  limit: number;
  offset?: number;
}

function coalesceToZero(column: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(${column}, 0)`;
}

const displayNameColumn = sql<string>`coalesce(${users.displayName},
  case when ${users.deletedAt} is null then 'New member' else 'Former member' end)`;

/** Lists those with activity in `period`, and the active members who had joined by its end. */
export async function listMemberStats(
  database: Database,
  period: TeamPeriod,
  {sort = 'shareCount', direction = 'descending', search = '', limit, offset = 0}: RowSelection,
): Promise<MemberStats[]> {
  const {teamId, start, end} = period;
  const activeMembers = database
    .select({userId: memberships.userId, joinedAt: memberships.joinedAt})
    .from(memberships)
    .where(filterByStatus(teamId, 'active'))
    .as('active_members');
  const counts = database
    .select({userId: activities.userId, ...activityCountColumns})
    .from(activities)
    .where(and(eq(activities.teamId, teamId), filterByPeriod(activities.at, start, end)))
    .groupBy(activities.userId)
    .as('counts');
  const opens = database
    .select({
      userId: shares.userId,
      openedCount: openedCountColumn,
      clickedCount: clickedCountColumn,
    })
    .from(shares)
    .where(filterShares(period))
    .groupBy(shares.userId)
    .as('opens');
  const applyDirection = direction === 'descending' ? desc : asc;

  const rows = await database
    .select({
      userId: users.id,
      displayName: displayNameColumn,
      photoKey: users.photoKey,
      isActive: sql<boolean>`${activeMembers.userId} is not null`,
      shareCount: coalesceToZero(counts.shareCount),
      followUpCount: coalesceToZero(counts.followUpCount),
      conversionCount: coalesceToZero(counts.conversionCount),
      openedCount: coalesceToZero(opens.openedCount),
      clickedCount: coalesceToZero(opens.clickedCount),
    })
    .from(activeMembers)
    .fullJoin(counts, eq(counts.userId, activeMembers.userId))
    .innerJoin(users, eq(users.id, sql`coalesce(${activeMembers.userId}, ${counts.userId})`))
    .leftJoin(opens, eq(opens.userId, users.id))
    .where(and(or(isNotNull(counts.userId), lt(activeMembers.joinedAt, end)), filterByName(search)))
    .orderBy(columns => [
      applyDirection(sort === 'displayName' ? buildSearchKey(displayNameColumn) : columns[sort]),
      users.displayName,
      users.id,
    ])
    .limit(limit)
    .offset(offset);
  return rows.map(({photoKey, ...row}) => ({
    ...row,
    photoPath: row.isActive ? getPicturePath(photoKey) : null,
    openRatePct: row.shareCount > 0 ? calculatePercent(row.openedCount, row.shareCount) : null,
    clickRatePct: row.shareCount > 0 ? calculatePercent(row.clickedCount, row.shareCount) : null,
  }));
}

/** The cursor is an offset, because every page ranks the whole team's counts anyway. */
export async function getMemberStatsPage(
  database: Database,
  teamId: string,
  query: MemberStatsQuery,
): Promise<MemberStatsPage> {
  const offset = Number(query.cursor ?? 0);
  const selection = {...query, offset, limit: PAGE_SIZE + 1};
  const rows = await listMemberStats(database, getTeamWeek(teamId, query), selection);
  return {
    members: rows.slice(0, PAGE_SIZE),
    nextCursor: rows.length > PAGE_SIZE ? String(offset + PAGE_SIZE) : null,
  };
}
