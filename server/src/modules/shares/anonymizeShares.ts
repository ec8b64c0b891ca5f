import {and, eq, isNotNull} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {pushMessages} from '../../db/schema/notifications.ts';
import {deletedShares, shares} from '../../db/schema/shares.ts';
import {deleteUserContacts} from '../contacts/service.ts';
import {eraseClickLabels} from './clicks.ts';

/** Contacts go. Shares and activities stay, without names, so that links work and team totals hold. */
export async function anonymizeUserShares(transaction: Database, userId: string): Promise<void> {
  await transaction
    .update(shares)
    .set({contactId: null, recipientName: null})
    .where(and(eq(shares.userId, userId), isNotNull(shares.recipientName)));
  await eraseClickLabels(transaction, userId);
  await deleteUserContacts(transaction, userId);
  await transaction.delete(deletedShares).where(eq(deletedShares.userId, userId));
  await transaction.delete(pushMessages).where(eq(pushMessages.userId, userId));
}
