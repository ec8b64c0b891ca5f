import {and, desc, eq, inArray, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {definePreparedQuery} from '../../db/definePreparedQuery.ts';
import {contacts} from '../../db/schema/contacts.ts';
import {items} from '../../db/schema/library.ts';
import {isSentShare, isSharedItem, shares} from '../../db/schema/shares.ts';
import {buildSearchKey} from '../../db/searchKey.ts';
import type {MemberCaller} from '../../http/caller.ts';
import type {LastShare, LastShareQuery} from './schemas.ts';

const RECENT_SHARE_COUNT = 100;
const MAX_RECENT_ITEM_COUNT = 10;

const getRecentItemsQuery = definePreparedQuery(database =>
  database
    .select({itemId: items.id})
    .from(shares)
    .leftJoin(items, and(isSharedItem, eq(items.teamId, sql.placeholder('teamId'))))
    .where(and(eq(shares.userId, sql.placeholder('userId')), isSentShare))
    .orderBy(desc(shares.createdAt))
    .limit(RECENT_SHARE_COUNT)
    .prepare('list_recent_items'),
);

export async function listRecentItemIds(
  database: Database,
  {user, team}: MemberCaller,
): Promise<string[]> {
  const rows = await getRecentItemsQuery(database).execute({userId: user.id, teamId: team.id});
  return [...new Set(rows.flatMap(row => row.itemId ?? []))].slice(0, MAX_RECENT_ITEM_COUNT);
}

/** The user's latest share of the item to `contactId`, or else to any contact named `recipientName`. */
export async function findLastShare(
  database: Database,
  userId: string,
  itemId: string,
  {contactId, recipientName = ''}: LastShareQuery,
): Promise<LastShare | null> {
  const nameKey = buildSearchKey(sql`${recipientName}::text`);
  const isRecipient = contactId
    ? eq(contacts.id, contactId)
    : sql`${contacts.nameKey} collate "C" = (${nameKey} collate "C")`;
  const contactIds = database
    .select({id: contacts.id})
    .from(contacts)
    .where(and(eq(contacts.userId, userId), isRecipient));
  const [lastShare] = await database
    .select({
      id: shares.id,
      recipientName: sql<string>`${shares.recipientName}`,
      createdAt: shares.createdAt,
    })
    .from(shares)
    .where(and(inArray(shares.contactId, contactIds), eq(shares.itemId, itemId), isSentShare))
    .orderBy(desc(shares.createdAt))
    .limit(1);
  return lastShare ?? null;
}
