import {eq} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {contacts} from '../../db/schema/contacts.ts';
import {combineDetails} from '../contacts/combineDetails.ts';
import {getContactRow, presentContact} from '../contacts/queries.ts';
import type {Contact, ContactChange, NewContact} from '../contacts/schemas.ts';
import {deleteContactRow, insertContact, updateContactRow} from '../contacts/service.ts';
import {
  anonymizeContactShares,
  moveContactShares,
  renameContactShares,
} from '../shares/recipients.ts';
import {lockAccount} from '../users/lockAccount.ts';

/** Every write to a user's shares and contacts takes the account's lock, so they run one at a time. */
function runWithAccountLock<Result>(
  database: Database,
  userId: string,
  applyEdit: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async transaction => {
    await lockAccount(transaction, userId);
    return applyEdit(transaction);
  });
}

/** A repeated `id` saves the same contact again. */
export function createContact(
  database: Database,
  userId: string,
  {id, ...details}: NewContact,
): Promise<Contact> {
  return runWithAccountLock(database, userId, async transaction => {
    const contactId = await insertContact(transaction, userId, details.name, id);
    return presentContact(await updateContactRow(transaction, userId, contactId, details));
  });
}

export function updateContact(
  database: Database,
  userId: string,
  contactId: string,
  change: ContactChange,
): Promise<void> {
  return runWithAccountLock(database, userId, async transaction => {
    const {name: previousName} = await getContactRow(transaction, userId, contactId);
    const contact = await updateContactRow(transaction, userId, contactId, change);
    if (contact.name !== previousName) {
      await renameContactShares(transaction, contact);
    }
  });
}

/** The contact's shares stay without a name, so their links and the statistics hold. */
export function deleteContact(
  database: Database,
  userId: string,
  contactId: string,
): Promise<void> {
  return runWithAccountLock(database, userId, async transaction => {
    await getContactRow(transaction, userId, contactId);
    await anonymizeContactShares(transaction, contactId);
    await deleteContactRow(transaction, contactId);
  });
}

/** Moves everything of the source to the target. A source that no longer exists changes nothing. */
export function mergeContacts(
  database: Database,
  userId: string,
  {sourceId, targetId}: {sourceId: string; targetId: string},
): Promise<void> {
  return runWithAccountLock(database, userId, async transaction => {
    const target = await getContactRow(transaction, userId, targetId);
    const sourceCount = await transaction.$count(contacts, eq(contacts.id, sourceId));
    if (sourceCount === 0 || sourceId === targetId) {
      return;
    }
    const source = await getContactRow(transaction, userId, sourceId);
    const details = combineDetails(presentContact(target), presentContact(source));
    await updateContactRow(transaction, userId, targetId, details);
    await moveContactShares(transaction, sourceId, targetId);
    await deleteContactRow(transaction, sourceId);
  });
}
