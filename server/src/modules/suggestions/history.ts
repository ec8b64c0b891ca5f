import {and, desc, eq} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {items} from '../../db/schema/library.ts';
import {isSharedItem, shares} from '../../db/schema/shares.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {getRecipientKey} from './recipientKey.ts';
import type {LastShare, Suggestions} from './schemas.ts';

const RECENT_SHARE_COUNT = 300;
const MAX_RECENT_ITEM_COUNT = 10;
const MAX_RECENT_NAME_COUNT = 50;
const SCANNED_ITEM_SHARE_COUNT = 1_000;

/** Keeps the first spelling of each name. */
function removeDuplicateNames(names: string[]): string[] {
  const namesByKey = new Map<string, string>();
  for (const name of names) {
    const key = getRecipientKey(name);
    namesByKey.set(key, namesByKey.get(key) ?? name);
  }
  return [...namesByKey.values()];
}

export async function getRecentHistory(
  database: Database,
  caller: MemberCaller,
): Promise<Pick<Suggestions, 'recentItemIds' | 'recentRecipientNames'>> {
  const rows = await database
    .select({teamId: shares.teamId, itemId: items.id, recipientName: shares.recipientName})
    .from(shares)
    .leftJoin(items, isSharedItem)
    .where(eq(shares.userId, caller.user.id))
    .orderBy(desc(shares.createdAt))
    .limit(RECENT_SHARE_COUNT);
  const itemIds = rows
    .filter(row => row.teamId === caller.team.id)
    .flatMap(row => row.itemId ?? []);
  const names = rows.flatMap(row => row.recipientName ?? []);
  return {
    recentItemIds: [...new Set(itemIds)].slice(0, MAX_RECENT_ITEM_COUNT),
    recentRecipientNames: removeDuplicateNames(names).slice(0, MAX_RECENT_NAME_COUNT),
  };
}

/** Returns the user's latest share of the item to `recipientName`, ignoring case and accents. */
export async function findLastShare(
  database: Database,
  userId: string,
  itemId: string,
  recipientName: string,
): Promise<LastShare | null> {
  const rows = await database
    .select({id: shares.id, recipientName: shares.recipientName, createdAt: shares.createdAt})
    .from(shares)
    .where(and(eq(shares.itemId, itemId), eq(shares.userId, userId)))
    .orderBy(desc(shares.createdAt))
    .limit(SCANNED_ITEM_SHARE_COUNT);
  const key = getRecipientKey(recipientName);
  const lastShare = rows.find(
    (row): row is LastShare =>
      row.recipientName !== null && getRecipientKey(row.recipientName) === key,
  );
  return lastShare ?? null;
}
