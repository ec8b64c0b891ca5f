import {and, desc, eq, isNotNull, ne, sql, type SQL} from 'drizzle-orm';
import {buildChatUrl} from '../../chatLinks.ts';
import type {Database} from '../../db/client.ts';
import {selectIsoTimestamp} from '../../db/columns.ts';
import {definePreparedQuery} from '../../db/definePreparedQuery.ts';
import {contacts, type ContactRow} from '../../db/schema/contacts.ts';
import {createContactNotFoundError} from './errors.ts';
import type {Contact, ContactSummary} from './schemas.ts';

const RECENT_CONTACT_COUNT = 200;
const MAX_NAMESAKE_COUNT = 3;

export const isListedContact = isNotNull(contacts.activeAt);

const summaryColumns = {
  id: contacts.id,
  name: contacts.name,
  label: contacts.label,
  lastSharedAt: selectIsoTimestamp(contacts.lastSharedAt),
  createdAt: selectIsoTimestamp(contacts.createdAt),
};

export function filterOwnContact(userId: string, contactId: string): SQL | undefined {
  return and(eq(contacts.userId, userId), eq(contacts.id, contactId));
}

export function presentContact(row: ContactRow): Contact {
  const {chatApp: app, chatHandle: handle} = row;
  return {...row, chat: app && handle ? {app, handle, url: buildChatUrl({app, handle})} : null};
}

export async function getContactRow(
  database: Database,
  userId: string,
  contactId: string,
): Promise<ContactRow> {
  const [contact] = await database
    .select()
    .from(contacts)
    .where(filterOwnContact(userId, contactId));
  if (!contact) {
    throw createContactNotFoundError(contactId);
  }
  return contact;
}

const getRecentQuery = definePreparedQuery(database =>
  database
    .select(summaryColumns)
    .from(contacts)
    .where(and(eq(contacts.userId, sql.placeholder('userId')), isListedContact))
    .orderBy(desc(contacts.activeAt), desc(contacts.id))
    .limit(RECENT_CONTACT_COUNT)
    .prepare('list_recent_contacts'),
);

/** The contacts that the app and the keyboards match without a request. */
export function listRecentContacts(database: Database, userId: string): Promise<ContactSummary[]> {
  return getRecentQuery(database).execute({userId});
}

/** The user's other contacts with the name of `contact`, which may be duplicates. */
export function listNamesakes(database: Database, contact: ContactRow): Promise<ContactSummary[]> {
  return database
    .select(summaryColumns)
    .from(contacts)
    .where(
      and(
        eq(contacts.userId, contact.userId),
        sql`${contacts.nameKey} collate "C" = ${contact.nameKey}`,
        ne(contacts.id, contact.id),
        isListedContact,
      ),
    )
    .orderBy(desc(contacts.activeAt))
    .limit(MAX_NAMESAKE_COUNT);
}
