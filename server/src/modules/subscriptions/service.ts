import {getOnlyRow, isUniqueViolation} from '../../db/rows.ts';
import {subscriptions} from '../../db/schema/subscriptions.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import {rooms} from '../../realtime/rooms.ts';
import type {Purchase, Subscription} from './schemas.ts';
import {evaluateSubscription} from './status.ts';

export async function recordPurchase(
  {database, publisher, purchaseVerifier}: Dependencies,
  userId: string,
  purchase: Purchase,
): Promise<Subscription> {
  const verifiedPurchase = await purchaseVerifier.verifyPurchase(purchase);
  try {
    const rows = await database
      .insert(subscriptions)
      .values({userId, ...verifiedPurchase})
      .onConflictDoUpdate({target: subscriptions.userId, set: verifiedPurchase})
      .returning();
    publisher.disconnectRoom(rooms.forAccount(userId));
    return evaluateSubscription(getOnlyRow(rows), new Date());
  } catch (error) {
    if (isUniqueViolation(error, 'subscriptions_purchase_id_unique')) {
      throw new ApiError({
        status: 409,
        code: 'purchase_in_use',
        title: 'That purchase belongs to another Pitchkey account.',
        detail: 'body.purchaseToken is registered to another user',
      });
    }
    throw error;
  }
}
