import {eq, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {activities, shares} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import {tryLockAccount} from '../users/lockAccount.ts';
import {lockShare} from './editShare.ts';
import {publishProgress, type ProgressColumns} from './progress.ts';
import {refreshContact} from './recipients.ts';
import {logFollowUp} from './sentFollowUps.ts';

/** Makes a reserved share count from now on, with its follow-up. Idempotent. */
export async function confirmShare(
  database: Database,
  userId: string,
  shareId: string,
): Promise<void> {
  await database.transaction(async transaction => {
    // A deleted account's links keep working, so its shares are confirmed too.
    await tryLockAccount(transaction, userId);
    const share = await lockShare(transaction, userId, shareId);
    if (share.isSent) {
      return;
    }
    const sentAt = sql`coalesce(${shares.firstOpenedAt}, now())`;
    await transaction
      .update(shares)
      .set({isSent: true, createdAt: sentAt})
      .where(eq(shares.id, shareId));
    await transaction
      .insert(activities)
      .values({shareId, userId, teamId: share.teamId, kind: 'share'});
    await refreshContact(transaction, share.contactId);
    await logFollowUp(transaction, share);
  });
}

/** A person's open proves that the link was sent, although the app could not confirm it. */
export async function confirmOpenedShare(
  {database, publisher}: Dependencies,
  share: ProgressColumns & {userId: string; isSent: boolean},
): Promise<void> {
  if (!share.isSent) {
    await confirmShare(database, share.userId, share.id);
    // The open's own event may have reached the app before the share was in any list.
    publishProgress(publisher, share);
  }
}
