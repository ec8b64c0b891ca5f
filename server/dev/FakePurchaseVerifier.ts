import {
  createInvalidPurchaseError,
  type PurchaseVerifier,
  type VerifiedPurchase,
} from '../src/modules/subscriptions/purchaseVerifier.ts';
import type {Purchase} from '../src/modules/subscriptions/schemas.ts';

const TOKEN_PATTERN = /^fake\.(pitchkey\.(?:monthly|yearly))\.(active|grace|expired)\.(.+)$/;
const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * Accepts `fake.<productId>.<active|grace|expired>.<nonce>`. Each user has one store subscription,
 * and a token sets the state of the subscription of the user who first sent its nonce.
 */
export class FakePurchaseVerifier implements PurchaseVerifier {
  private readonly buyerIdsByNonce = new Map<string, string>();

  async verifyPurchase(
    {productId, purchaseToken}: Purchase,
    callerId: string,
  ): Promise<VerifiedPurchase> {
    const [, tokenProductId, tokenStatus, nonce = ''] = TOKEN_PATTERN.exec(purchaseToken) ?? [];
    if (tokenProductId !== productId) {
      throw createInvalidPurchaseError(`body.purchaseToken is not a fake token for "${productId}"`);
    }
    const buyerId = this.buyerIdsByNonce.get(nonce) ?? callerId;
    this.buyerIdsByNonce.set(nonce, buyerId);

    const status = tokenStatus as VerifiedPurchase['status'];
    const remainingDays = {
      active: productId === 'pitchkey.yearly' ? 365 : 30,
      grace: 3,
      expired: -1,
    };
    const now = new Date();
    return {
      purchaseId: `fake.${buyerId}`,
      buyerId,
      productId,
      status,
      expiresAt: new Date(now.getTime() + remainingDays[status] * DAY_MS),
      periodStartedAt: now,
      reportedAt: now,
    };
  }

  async verifyNotification(): Promise<never> {
    throw createInvalidPurchaseError('The development server accepts no store notifications');
  }
}
