import {and, desc, eq, inArray, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {pushMessages} from '../../db/schema/notifications.ts';
import {shares} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {presentShares, selectShares, shareFilters} from './queries.ts';
import type {Share, ShareSummary} from './schemas.ts';

const RECENT_OPEN_COUNT = 3;
const CANDIDATE_COUNT = 100;
const MAX_NEEDS_FOLLOW_UP_COUNT = 100;

/**
 * `lastOpenedAt` has no index, because every open changes it. Two bounded index scans give the
 * candidates instead: the newest opened shares, and the shares of any age that pushed last.
 */
async function listRecentOpens(dependencies: Dependencies, caller: MemberCaller): Promise<Share[]> {
  const {database} = dependencies;
  const newestOpenedIds = database
    .select({id: shares.id})
    .from(shares)
    .where(and(eq(shares.userId, caller.user.id), shareFilters.opened))
    .orderBy(desc(shares.createdAt))
    .limit(CANDIDATE_COUNT);
  const lastPushedIds = database
    .select({id: pushMessages.shareId})
    .from(pushMessages)
    .where(eq(pushMessages.userId, caller.user.id))
    .orderBy(desc(pushMessages.createdAt))
    .limit(CANDIDATE_COUNT);
  // An array makes PostgreSQL look up each candidate, whatever it estimates.
  const isCandidate = sql`${shares.id} = any(array${newestOpenedIds.unionAll(lastPushedIds)})`;
  const recentIds = database
    .select({id: shares.id})
    .from(shares)
    .where(and(shareFilters.opened, isCandidate))
    .orderBy(desc(shares.lastOpenedAt))
    .limit(RECENT_OPEN_COUNT);
  const rows = await selectShares(database)
    .where(inArray(shares.id, recentIds))
    .orderBy(desc(shares.lastOpenedAt));
  return presentShares(dependencies, caller, rows);
}

async function countPendingFollowUps(database: Database, userId: string): Promise<number> {
  const rows = await database
    .select({id: shares.id})
    .from(shares)
    .where(and(eq(shares.userId, userId), shareFilters.needs_follow_up))
    .limit(MAX_NEEDS_FOLLOW_UP_COUNT);
  return rows.length;
}

export async function getShareSummary(
  dependencies: Dependencies,
  caller: MemberCaller,
): Promise<ShareSummary> {
  const [recentOpens, needsFollowUpCount] = await Promise.all([
    listRecentOpens(dependencies, caller),
    countPendingFollowUps(dependencies.database, caller.user.id),
  ]);
  return {recentOpens, needsFollowUpCount};
}
