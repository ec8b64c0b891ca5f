import {and, eq, isNotNull} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {pushMessages} from '../../db/schema/notifications.ts';
import {deletedShares, shares} from '../../db/schema/shares.ts';

/** Shares and activities stay, without names, so that links work and team totals hold. */
export async function anonymizeUserShares(transaction: Database, userId: string): Promise<void> {
  await transaction
    .update(shares)
    .set({recipientName: null})
    .where(and(eq(shares.userId, userId), isNotNull(shares.recipientName)));
  await transaction.delete(deletedShares).where(eq(deletedShares.userId, userId));
  await transaction.delete(pushMessages).where(eq(pushMessages.userId, userId));
}
