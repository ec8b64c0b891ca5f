import {and, eq, sql, type WithSubquery} from 'drizzle-orm';
import type {PgUpdateSetSource} from 'drizzle-orm/pg-core';
import {v7 as generateTimeOrderedId} from 'uuid';
import type {Database} from '../../db/client.ts';
import {contacts, type ContactRow} from '../../db/schema/contacts.ts';
import {createContactNotFoundError} from './errors.ts';
import {filterOwnContact} from './queries.ts';
import type {ContactChange} from './schemas.ts';

const {placeholder} = sql;

/**
 * The part of a share's insert that creates its contact, or records the share on an existing one.
 * It has no row if the placeholder `contactId` names another user's contact.
 */
export function buildRecipientUpsert(database: Database, isSent: boolean): WithSubquery {
  return database.$with('recipient').as(
    database
      .insert(contacts)
      .values({
        id: placeholder('contactId'),
        userId: placeholder('userId'),
        name: placeholder('recipientName'),
        lastSharedAt: isSent ? sql`now()` : null,
      })
      .onConflictDoUpdate({
        target: contacts.id,
        set: {lastSharedAt: isSent ? sql`now()` : contacts.lastSharedAt},
        setWhere: eq(contacts.userId, placeholder('userId')),
      })
      .returning({id: contacts.id}),
  );
}

/** Creates the contact unless `contactId` is taken, and returns its ID. */
export async function insertContact(
  transaction: Database,
  userId: string,
  name: string,
  contactId = generateTimeOrderedId(),
): Promise<string> {
  await transaction.insert(contacts).values({id: contactId, userId, name}).onConflictDoNothing();
  return contactId;
}

/** An undefined column is left unchanged. */
function convertToColumns({
  name,
  label,
  note,
  reminderDate,
  chat,
}: ContactChange): PgUpdateSetSource<typeof contacts> {
  return {
    name,
    label: label === '' ? null : label,
    note: note === '' ? null : note,
    ...(chat !== undefined && {chatApp: chat?.app ?? null, chatHandle: chat?.handle ?? null}),
    ...(reminderDate !== undefined && {
      reminderDate,
      reminderSetAt: sql`now()`,
      cancelledReminderDate: null,
      cancellingFollowUpId: null,
    }),
  };
}

export async function updateContactRow(
  transaction: Database,
  userId: string,
  contactId: string,
  change: ContactChange,
): Promise<ContactRow> {
  const [contact] = await transaction
    .update(contacts)
    .set({...convertToColumns(change), isEdited: true})
    .where(filterOwnContact(userId, contactId))
    .returning();
  if (!contact) {
    throw createContactNotFoundError(contactId);
  }
  return contact;
}

export async function setLastSharedAt(
  transaction: Database,
  contactId: string,
  lastSharedAt: Date | null,
): Promise<void> {
  await transaction.update(contacts).set({lastSharedAt}).where(eq(contacts.id, contactId));
}

export async function deleteContactRow(transaction: Database, contactId: string): Promise<void> {
  await transaction.delete(contacts).where(eq(contacts.id, contactId));
}

/** For a contact without shares: it stays only if the user added or edited it. */
export async function deleteUneditedContact(
  transaction: Database,
  contactId: string,
): Promise<void> {
  await transaction
    .delete(contacts)
    .where(and(eq(contacts.id, contactId), eq(contacts.isEdited, false)));
}

export async function deleteUserContacts(transaction: Database, userId: string): Promise<void> {
  await transaction.delete(contacts).where(eq(contacts.userId, userId));
}
