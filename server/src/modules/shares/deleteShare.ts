import {and, eq, gte} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {pushMessages} from '../../db/schema/notifications.ts';
import {activities, shares, type ShareRow} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import {lockAccount} from '../users/lockAccount.ts';
import {recordDeletedId} from './deletedIds.ts';
import {lockShare} from './editShare.ts';
import {createShareOpenedError} from './errors.ts';
import {undoActivities} from './outcomes.ts';
import {refreshContact} from './recipients.ts';
import {undoFollowUp} from './sentFollowUps.ts';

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
  // Committed first. A creation without the account's lock reads it after its own commit, so of two
  // simultaneous requests, at least one sees the other's write.
  await database.transaction(async transaction => {
    await lockAccount(transaction, userId);
    await recordDeletedId(transaction, userId, shareId);
  });
  await database.transaction(async transaction => {
    // A follow-up's creation takes the same lock, so it runs wholly before or after.
    await lockAccount(transaction, userId);
    if ((await transaction.$count(shares, eq(shares.id, shareId))) > 0) {
      await eraseShare(transaction, await lockShare(transaction, userId, shareId));
    }
  });
}
