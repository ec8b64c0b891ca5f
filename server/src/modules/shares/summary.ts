import {and, desc, eq, inArray} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {pushMessages} from '../../db/schema/notifications.ts';
import {shares} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import {listFilters, selectShares} from './queries.ts';
import type {Share, ShareSummary} from './schemas.ts';

const RECENT_OPEN_COUNT = 3;
const CANDIDATE_COUNT = 100;
const MAX_NEEDS_FOLLOW_UP_COUNT = 100;

/**
 * `lastOpenedAt` has no index, because every open changes it. Two bounded index scans give the
 * candidates instead: the newest opened shares, and the shares of any age that pushed last.
 */
async function listRecentOpenIds(database: Database, userId: string): Promise<string[]> {
  const newestOpened = database
    .select({id: shares.id})
    .from(shares)
    .where(and(eq(shares.userId, userId), listFilters.opened))
    .orderBy(desc(shares.createdAt))
    .limit(CANDIDATE_COUNT);
  const lastPushed = database
    .select({id: pushMessages.shareId})
    .from(pushMessages)
    .where(eq(pushMessages.userId, userId))
    .orderBy(desc(pushMessages.createdAt))
    .limit(CANDIDATE_COUNT);
  const candidateIds = (await newestOpened.union(lastPushed)).map(row => row.id);
  const rows = await database
    .select({id: shares.id})
    .from(shares)
    .where(and(inArray(shares.id, candidateIds), listFilters.opened))
    .orderBy(desc(shares.lastOpenedAt))
    .limit(RECENT_OPEN_COUNT);
  return rows.map(row => row.id);
}

async function listRecentOpens(dependencies: Dependencies, userId: string): Promise<Share[]> {
  const ids = await listRecentOpenIds(dependencies.database, userId);
  const rows = await selectShares(dependencies, userId, inArray(shares.id, ids), ids.length);
  return rows.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
}

async function countPendingFollowUps(database: Database, userId: string): Promise<number> {
  const rows = await database
    .select({id: shares.id})
    .from(shares)
    .where(and(eq(shares.userId, userId), listFilters.needs_follow_up))
    .limit(MAX_NEEDS_FOLLOW_UP_COUNT);
  return rows.length;
}

export async function getShareSummary(
  dependencies: Dependencies,
  userId: string,
): Promise<ShareSummary> {
  const [recentOpens, needsFollowUpCount] = await Promise.all([
    listRecentOpens(dependencies, userId),
    countPendingFollowUps(dependencies.database, userId),
  ]);
  return {recentOpens, needsFollowUpCount};
}
