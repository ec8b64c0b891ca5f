import {and, eq, isNull, or, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {subscriptions} from '../../db/schema/subscriptions.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import {getAccountRoom} from '../../realtime/rooms.ts';
import {lockAccount, tryLockAccount} from '../users/lockAccount.ts';
import type {VerifiedPurchase} from './purchaseVerifier.ts';
import type {Purchase, Subscription} from './schemas.ts';
import {getSubscription} from './status.ts';

/** The latest report of the latest period wins, whatever the order in which reports arrive. */
const isNewerReport = sql`(excluded.period_started_at, excluded.reported_at)
  >= (${subscriptions.periodStartedAt}, ${subscriptions.reportedAt})`;

/** Stores the purchase's state. It moves to its buyer's account, if that account still exists. */
async function savePurchase(
  {database, publisher}: Dependencies,
  {buyerId, ...state}: VerifiedPurchase,
): Promise<void> {
  const affectedRows = await database.transaction(async transaction => {
    const hasBuyer = buyerId !== undefined && (await tryLockAccount(transaction, buyerId));
    const values = hasBuyer ? {...state, userId: buyerId} : state;
    const previousRows = await transaction
      .select({userId: subscriptions.userId})
      .from(subscriptions)
      .where(eq(subscriptions.purchaseId, state.purchaseId));
    const savedRows = await transaction
      .insert(subscriptions)
      .values(values)
      .onConflictDoUpdate({target: subscriptions.purchaseId, set: values, setWhere: isNewerReport})
      .returning({userId: subscriptions.userId});
    return savedRows.length > 0 ? [...previousRows, ...savedRows] : [];
  });
  for (const userId of new Set(affectedRows.map(row => row.userId))) {
    if (userId) {
      publisher.disconnectRoom(getAccountRoom(userId));
    }
  }
}

async function claimPurchase(
  database: Database,
  userId: string,
  purchaseId: string,
): Promise<void> {
  await database.transaction(async transaction => {
    await lockAccount(transaction, userId);
    const {rowCount} = await transaction
      .update(subscriptions)
      .set({userId})
      .where(
        and(
          eq(subscriptions.purchaseId, purchaseId),
          or(isNull(subscriptions.userId), eq(subscriptions.userId, userId)),
        ),
      );
    if (rowCount === 0) {
      throw new ApiError({
        status: 409,
        code: 'purchase_in_use',
        title: 'That purchase belongs to another Pitchkey account. Sign in to that one to use it.',
        detail: 'body.purchaseToken is registered to another user',
      });
    }
  });
}

export async function recordPurchase(
  dependencies: Dependencies,
  userId: string,
  purchase: Purchase,
): Promise<Subscription> {
  const {database, publisher, purchaseVerifier} = dependencies;
  const verifiedPurchase = await purchaseVerifier.verifyPurchase(purchase, userId);
  await savePurchase(dependencies, verifiedPurchase);
  await claimPurchase(database, userId, verifiedPurchase.purchaseId);
  publisher.disconnectRoom(getAccountRoom(userId));
  return getSubscription(database, userId);
}

export async function recordNotification(
  dependencies: Dependencies,
  signedPayload: string,
): Promise<void> {
  const verifiedPurchase = await dependencies.purchaseVerifier.verifyNotification(signedPayload);
  if (verifiedPurchase) {
    await savePurchase(dependencies, verifiedPurchase);
  }
}

/** Deletes the user's grant. The store keeps billing a purchase, so a new account can claim it. */
export async function releaseUserSubscriptions(
  transaction: Database,
  userId: string,
): Promise<void> {
  const isOwnSubscription = eq(subscriptions.userId, userId);
  await transaction
    .delete(subscriptions)
    .where(and(isOwnSubscription, eq(subscriptions.source, 'user_grant')));
  await transaction.update(subscriptions).set({userId: null}).where(isOwnSubscription);
}
