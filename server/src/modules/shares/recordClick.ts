import {eq, sql} from 'drizzle-orm';
import {z} from 'zod';
import type {Database} from '../../db/client.ts';
import {users} from '../../db/schema/accounts.ts';
import {clicks, type ClickRow} from '../../db/schema/clicks.ts';
import {shares} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';
import {getMemberRoom} from '../../realtime/rooms.ts';
import {sendPushes, type PushedShare} from '../notifications/sendPushes.ts';
import {tryLockAccount} from '../users/lockAccount.ts';
import {confirmShare} from './confirmShare.ts';
import {PUSH_INTERVAL_SEC, tryStorePush} from './pushLimit.ts';

export type NewClick = Pick<ClickRow, 'kind' | 'buttonId' | 'label' | 'openId'>;

function lockPendingClick(
  transaction: Database,
  shareId: string,
): Promise<{pendingClickId: string | null}[]> {
  return transaction
    .select({pendingClickId: shares.pendingClickId})
    .from(shares)
    .where(eq(shares.id, shareId))
    .for('no key update');
}

/** Pushes the locked share's pending click now, or queues that for the end of its interval. */
async function pushPendingClick(transaction: Database, shareId: string): Promise<PushedShare[]> {
  const [share] = await transaction
    .select({
      id: shares.id,
      userId: shares.userId,
      recipientName: shares.recipientName,
      click: {id: clicks.id, kind: clicks.kind, label: clicks.label},
      elapsedSec: sql`extract(epoch from now() - ${shares.pushedAt})`.mapWith(Number),
      senderDeletedAt: users.deletedAt,
    })
    .from(shares)
    .innerJoin(clicks, eq(clicks.id, shares.pendingClickId))
    .innerJoin(users, eq(users.id, shares.userId))
    .where(eq(shares.id, shareId));
  if (!share || share.senderDeletedAt) {
    return [];
  }
  const pushedAt = await tryStorePush(transaction, shareId, share.click.id);
  if (!pushedAt) {
    const delaySec = Math.ceil(PUSH_INTERVAL_SEC - share.elapsedSec);
    await enqueueJob(transaction, 'pushClick', {shareId}, {delaySec});
  }
  return [{...share, itemType: null, pushedAt}];
}

export async function runPushClickJob(dependencies: Dependencies, payload: unknown): Promise<void> {
  const {shareId} = z.object({shareId: z.uuid()}).parse(payload);
  const pushedShares = await dependencies.database.transaction(async transaction => {
    await lockPendingClick(transaction, shareId);
    return pushPendingClick(transaction, shareId);
  });
  sendPushes(dependencies, pushedShares);
}

/** Returns undefined if nothing was stored: the button was tapped before, or the sender is gone. */
async function insertClick(
  transaction: Database,
  {id: shareId, userId}: {id: string; userId: string},
  newClick: NewClick,
): Promise<PushedShare[] | undefined> {
  const isAccountActive = await tryLockAccount(transaction, userId);
  const [share] = await lockPendingClick(transaction, shareId);
  if (!isAccountActive || !share) {
    return undefined;
  }
  const [click] = await transaction
    .insert(clicks)
    .values({...newClick, shareId})
    .onConflictDoNothing()
    .returning();
  if (!click) {
    return undefined;
  }
  await transaction
    .update(shares)
    .set({lastClickedAt: click.clickedAt, pendingClickId: click.id})
    .where(eq(shares.id, shareId));
  // An earlier pending click has queued the job, which now pushes this one instead.
  return share.pendingClickId ? [] : pushPendingClick(transaction, shareId);
}

/** Stores the first tap on each button of a share, and tells its sender. */
export async function recordClick(
  dependencies: Dependencies,
  share: {id: string; userId: string; isSent: boolean},
  click: NewClick,
): Promise<void> {
  const {database, publisher} = dependencies;
  if (!share.isSent) {
    await confirmShare(database, share.userId, share.id);
  }
  const pushedShares = await database.transaction(transaction =>
    insertClick(transaction, share, click),
  );
  if (pushedShares) {
    publisher.publishEvent(getMemberRoom(share.userId), 'share:clicked', {shareId: share.id});
    sendPushes(dependencies, pushedShares);
  }
}
