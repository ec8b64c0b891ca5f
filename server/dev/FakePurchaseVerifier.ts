import {
  createInvalidPurchaseError,
  type PurchaseVerifier,
  type VerifiedPurchase,
} from '../src/modules/subscriptions/purchaseVerifier.ts';
import type {Purchase} from '../src/modules/subscriptions/schemas.ts';

const TOKEN_PATTERN = /^fake\.(pitchkey\.(?:monthly|yearly))\.(active|grace|expired)\.(.+)$/;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Accepts `fake.<productId>.<active|grace|expired>.<nonce>`. The nonce identifies the purchase. */
export class FakePurchaseVerifier implements PurchaseVerifier {
  async verifyPurchase({productId, purchaseToken}: Purchase): Promise<VerifiedPurchase> {
    const [, tokenProductId, tokenStatus, nonce] = TOKEN_PATTERN.exec(purchaseToken) ?? [];
    if (tokenProductId !== productId) {
      throw createInvalidPurchaseError(`body.purchaseToken is not a fake token for "${productId}"`);
    }
    const status = tokenStatus as VerifiedPurchase['status'];
    const remainingDays = {
      active: productId === 'pitchkey.yearly' ? 365 : 30,
      grace: 3,
      expired: -1,
    };
    const expiresAt = new Date(Date.now() + remainingDays[status] * DAY_MS);
    return {productId, status, expiresAt, purchaseId: `fake.${nonce}`};
  }
}
