import type {SubscriptionRow} from '../../db/schema/subscriptions.ts';
import type {Subscription} from './schemas.ts';

/** The stored status holds only until `expiresAt`. */
export function evaluateSubscription(row: SubscriptionRow | null, now: Date): Subscription {
  if (!row) {
    return {status: 'none', productId: null, expiresAt: null};
  }
  const {productId, expiresAt} = row;
  return {status: expiresAt > now ? row.status : 'expired', productId, expiresAt};
}

export function isSubscribed({status}: Subscription): boolean {
  return status === 'active' || status === 'grace';
}
