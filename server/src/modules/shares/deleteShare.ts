import {and, eq, gte, lt, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {pushMessages} from '../../db/schema/notifications.ts';
import {activities, deletedShares, shares, type ShareRow} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import {lockAccount} from '../users/lockAccount.ts';
import {lockShare} from './editShare.ts';
import {createShareOpenedError} from './errors.ts';
import {undoActivities} from './outcomes.ts';
import {refreshContact} from './recipients.ts';
import {undoFollowUp} from './sentFollowUps.ts';

/** Also forgets the user's IDs that are older than any delayed request. */
async function recordDeletedId(
  transaction: Database,
  userId: string,
  shareId: string,
): Promise<void> {
  const isExpired = lt(deletedShares.deletedAt, sql`now() - interval '7 days'`);
  await transaction.delete(deletedShares).where(and(eq(deletedShares.userId, userId), isExpired));
  await transaction.insert(deletedShares).values({userId, shareId}).onConflictDoNothing();
}

async function eraseShare(transaction: Database, share: ShareRow): Promise<void> {
  if (share.openCount > 0) {
    throw createShareOpenedError(share.id, share.openCount);
  }
  await undoFollowUp(transaction, share);
  await undoActivities(transaction, eq(activities.shareId, share.id));
  await transaction.delete(shares).where(eq(shares.id, share.id));
  await refreshContact(transaction, share.contactId);
  await transaction
    .delete(pushMessages)
    .where(
      and(
        eq(pushMessages.userId, share.userId),
        gte(pushMessages.createdAt, share.createdAt),
        eq(pushMessages.shareId, share.id),
      ),
    );
}

/**
 * Deletes the share with everything that it caused. An unknown `shareId` succeeds too: the request
 * that creates it may still be on its way, and is then refused.
 */
export async function deleteShare(
  {database}: Dependencies,
  userId: string,
  shareId: string,
): Promise<void> {
  await database.transaction(async transaction => {
    // A follow-up's creation takes the same lock, so it runs wholly before or after.
    await lockAccount(transaction, userId);
    if ((await transaction.$count(shares, eq(shares.id, shareId))) > 0) {
      await eraseShare(transaction, await lockShare(transaction, userId, shareId));
    }
    await recordDeletedId(transaction, userId, shareId);
  });
}
