import {and, desc, eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {Database} from '../../db/client.ts';
import {contacts, listSearchTerms, type ContactRow} from '../../db/schema/contacts.ts';
import {buildSearchKey} from '../../db/searchKey.ts';
import {filterByCursor, splitPage} from '../../http/cursor.ts';
import {parseInput} from '../../http/validation.ts';
import {isListedContact, presentContact} from './queries.ts';
import type {ContactListQuery, ContactPage} from './schemas.ts';

const PAGE_SIZE = 30;
const MAX_SEARCH_OFFSET = 3_000;

/** An offset, because a cursor that held the last match would put a name into the URL. */
const searchCursorSchema = z.coerce.number().int().min(0).max(MAX_SEARCH_OFFSET).default(0);

async function listByActivity(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<ContactPage> {
  const rows = await database
    .select({id: contacts.id, createdAt: sql<string>`${contacts.activeAt}`, contact: contacts})
    .from(contacts)
    .where(
      and(
        eq(contacts.userId, userId),
        isListedContact,
        filterByCursor({createdAt: contacts.activeAt, id: contacts.id}, cursor),
      ),
    )
    .orderBy(desc(contacts.activeAt), desc(contacts.id))
    .limit(PAGE_SIZE + 1);
  const {page, nextCursor} = splitPage(rows, PAGE_SIZE);
  return {contacts: page.map(row => presentContact(row.contact)), nextCursor};
}

/** Reads one index range for each search term, until it has `rowCount` contacts. */
async function findMatches(
  database: Database,
  userId: string,
  search: string,
  rowCount: number,
): Promise<ContactRow[]> {
  const prefix = sql`(${buildSearchKey(sql`${search}::text`)} collate "C")`;
  const matchesById = new Map<string, ContactRow>();
  for (const [, term] of listSearchTerms(contacts)) {
    const startsWithPrefix = sql`${term} between ${prefix} and ${prefix} || chr(1114111)`;
    const rows = await database
      .select()
      .from(contacts)
      .where(and(eq(contacts.userId, userId), startsWithPrefix, isListedContact))
      .orderBy(term, desc(contacts.activeAt), contacts.id)
      .limit(rowCount);
    rows.forEach(row => matchesById.set(row.id, row));
    if (matchesById.size >= rowCount) {
      break;
    }
  }
  return [...matchesById.values()];
}

async function searchContacts(
  database: Database,
  userId: string,
  search: string,
  cursor: string | undefined,
): Promise<ContactPage> {
  const offset = parseInput(searchCursorSchema, cursor, 'query.cursor');
  const nextOffset = offset + PAGE_SIZE;
  const matches = await findMatches(database, userId, search, nextOffset + 1);
  const hasNextPage = matches.length > nextOffset && nextOffset <= MAX_SEARCH_OFFSET;
  return {
    contacts: matches.slice(offset, nextOffset).map(presentContact),
    nextCursor: hasNextPage ? String(nextOffset) : null,
  };
}

export function listContacts(
  database: Database,
  userId: string,
  {search, cursor}: ContactListQuery,
): Promise<ContactPage> {
  return search
    ? searchContacts(database, userId, search, cursor)
    : listByActivity(database, userId, cursor);
}
