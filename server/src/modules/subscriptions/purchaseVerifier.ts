import type {SubscriptionRow} from '../../db/schema/subscriptions.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {Purchase} from './schemas.ts';

export interface VerifiedPurchase extends Omit<SubscriptionRow, 'userId' | 'source'> {
  /** The user ID that the app passed to the store when it made the purchase. */
  buyerId?: string;
}

/** Both methods throw an `ApiError` if the store did not issue their input. */
export interface PurchaseVerifier {
  verifyPurchase(purchase: Purchase, callerId: string): Promise<VerifiedPurchase>;
  /** Resolves to undefined for a notification without a transaction, such as a test. */
  verifyNotification(signedPayload: string): Promise<VerifiedPurchase | undefined>;
}

export function createInvalidPurchaseError(detail: string): ApiError {
  return new ApiError({
    status: 400,
    code: 'invalid_purchase',
    title: "We couldn't confirm that purchase with the store.",
    detail,
  });
}
