import {and, desc, eq, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {items} from '../../db/schema/library.ts';
import {isSharedItem, shares} from '../../db/schema/shares.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {rankFollowUps} from './rankFollowUps.ts';
import type {FollowUp} from './schemas.ts';

/** `last_opened_at` has no index, so the search covers this many of the caller's newest shares. */
const SCANNED_SHARE_COUNT = 3_000;
const MAX_FOLLOW_UP_COUNT = 50;

/** Lists the people who opened one of the caller's links in the last 14 days and await a reply. */
export async function listFollowUps(database: Database, caller: MemberCaller): Promise<FollowUp[]> {
  const latest = database
    .select()
    .from(shares)
    .where(eq(shares.userId, caller.user.id))
    .orderBy(desc(shares.createdAt))
    .limit(SCANNED_SHARE_COUNT)
    .as('shares');
  const {lastOpenedAt, followedUpAt, convertedAt, dismissedAt} = latest;
  const lastChangedAt = sql`greatest(${lastOpenedAt}, ${followedUpAt}, ${convertedAt}, ${dismissedAt})`;
  const candidates = await database
    .select({
      id: latest.id,
      recipientName: latest.recipientName,
      recipientSearchKey: latest.recipientSearchKey,
      openCount: latest.openCount,
      maxWatchPct: latest.maxWatchPct,
      lastOpenedAt,
      followedUpAt,
      convertedAt,
      dismissedAt,
      itemTitle: items.title,
      followUpItemId: items.followUpItemId,
    })
    .from(latest)
    .leftJoin(items, isSharedItem)
    .where(
      and(eq(latest.teamId, caller.team.id), sql`${lastChangedAt} > now() - interval '14 days'`),
    );
  return rankFollowUps(candidates).slice(0, MAX_FOLLOW_UP_COUNT);
}
