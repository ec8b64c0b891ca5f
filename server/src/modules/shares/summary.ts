import {and, eq, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {shares} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import {LIST_FILTERS_SQL, selectShares} from './queries.ts';
import type {Share, ShareSummary} from './schemas.ts';

const RECENT_OPEN_COUNT = 3;
const CANDIDATE_COUNT = 100;
const MAX_NEEDS_FOLLOW_UP_COUNT = 100;

/**
 * `lastOpenedAt` has no index, because every open changes it. Two bounded index scans give the
 * candidates instead: the newest opened shares, and the shares of any age that pushed last.
 */
function listRecentOpens(dependencies: Dependencies, userId: string): Promise<Share[]> {
  return selectShares(dependencies, {
    clauses: `where shares.id = any(array(
        select id from shares
        where ${LIST_FILTERS_SQL.opened} and id = any(array(
          (select id from shares where user_id = $1 and ${LIST_FILTERS_SQL.opened}
            order by created_at desc limit $2)
          union all
          (select share_id from push_messages where user_id = $1 order by created_at desc limit $2)))
        order by last_opened_at desc limit $3))
      order by last_opened_at desc`,
    values: [userId, CANDIDATE_COUNT, RECENT_OPEN_COUNT],
  });
}

async function countPendingFollowUps(database: Database, userId: string): Promise<number> {
  const rows = await database
    .select({id: shares.id})
    .from(shares)
    .where(and(eq(shares.userId, userId), sql.raw(LIST_FILTERS_SQL.needs_follow_up)))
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
