import {and, desc, eq, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {items} from '../../db/schema/library.ts';
import {isSentShare, isSharedItem, shares, type ShareRow} from '../../db/schema/shares.ts';
import {buildSearchKey} from '../../db/searchKey.ts';
import type {MemberCaller} from '../../http/caller.ts';
import type {LastShare, Suggestions} from './schemas.ts';

const RECENT_SHARE_COUNT = 300;
const MAX_RECENT_ITEM_COUNT = 10;
const MAX_RECENT_NAME_COUNT = 50;
const SCANNED_ITEM_SHARE_COUNT = 1_000;

/** Keeps the first spelling of each name. */
function listDistinctNames(
  rows: Pick<ShareRow, 'recipientName' | 'recipientSearchKey'>[],
): string[] {
  const namesByKey = new Map<string | null, string>();
  for (const {recipientName, recipientSearchKey} of rows) {
    if (recipientName && !namesByKey.has(recipientSearchKey)) {
      namesByKey.set(recipientSearchKey, recipientName);
    }
  }
  return [...namesByKey.values()];
}

export async function getRecentHistory(
  database: Database,
  caller: MemberCaller,
): Promise<Pick<Suggestions, 'recentItemIds' | 'recentRecipientNames'>> {
  const rows = await database
    .select({
      teamId: shares.teamId,
      itemId: items.id,
      recipientName: shares.recipientName,
      recipientSearchKey: shares.recipientSearchKey,
    })
    .from(shares)
    .leftJoin(items, isSharedItem)
    .where(and(eq(shares.userId, caller.user.id), isSentShare))
    .orderBy(desc(shares.createdAt))
    .limit(RECENT_SHARE_COUNT);
  const itemIds = rows
    .filter(row => row.teamId === caller.team.id)
    .flatMap(row => row.itemId ?? []);
  return {
    recentItemIds: [...new Set(itemIds)].slice(0, MAX_RECENT_ITEM_COUNT),
    recentRecipientNames: listDistinctNames(rows).slice(0, MAX_RECENT_NAME_COUNT),
  };
}

/** Returns the user's latest share of the item to `recipientName`, ignoring case and accents. */
export async function findLastShare(
  database: Database,
  userId: string,
  itemId: string,
  recipientName: string,
): Promise<LastShare | null> {
  const latest = database
    .select()
    .from(shares)
    .where(and(eq(shares.itemId, itemId), eq(shares.userId, userId), isSentShare))
    .orderBy(desc(shares.createdAt))
    .limit(SCANNED_ITEM_SHARE_COUNT)
    .as('latest');
  const [lastShare] = await database
    .select({
      id: latest.id,
      recipientName: sql<string>`${latest.recipientName}`,
      createdAt: latest.createdAt,
    })
    .from(latest)
    .where(eq(latest.recipientSearchKey, buildSearchKey(sql`${recipientName}::text`)))
    .orderBy(desc(latest.createdAt))
    .limit(1);
  return lastShare ?? null;
}
