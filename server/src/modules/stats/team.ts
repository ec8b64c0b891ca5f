import {eq} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {activities} from '../../db/schema/shares.ts';
import {countMembers} from '../teams/members.ts';
import {listItemStats} from './itemStats.ts';
import {listMemberStats} from './memberStats.ts';
import {MAX_INLINE_MEMBER_COUNT, type TeamStats, type TeamStatsQuery} from './schemas.ts';
import {getTeamWeek} from './teamPeriod.ts';
import {summarizeWeek} from './week.ts';

export async function getTeamStats(
  database: Database,
  teamId: string,
  query: TeamStatsQuery,
  now = new Date(),
): Promise<TeamStats> {
  const period = getTeamWeek(teamId, query, now);
  const [summary, members, items] = await Promise.all([
    summarizeWeek(database, eq(activities.teamId, teamId), query, now),
    listMemberStats(database, period, {limit: query.memberLimit ?? MAX_INLINE_MEMBER_COUNT}),
    listItemStats(database, period),
  ]);
  const activeMemberCount = await countMembers(database, teamId, 'active');
  return {...summary, timeZone: query.timeZone, activeMemberCount, members, items};
}
