import type {SubscriptionRow} from '../../db/schema/subscriptions.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {Purchase} from './schemas.ts';

export type VerifiedPurchase = Omit<SubscriptionRow, 'userId'>;

export interface PurchaseVerifier {
  /** Throws an `ApiError` if the store did not issue `purchase.purchaseToken`. */
  verifyPurchase(purchase: Purchase): Promise<VerifiedPurchase>;
}

export function createInvalidPurchaseError(detail: string): ApiError {
  return new ApiError({
    status: 400,
    code: 'invalid_purchase',
    title: "We couldn't confirm that purchase with the store.",
    detail,
  });
}

export const refusingPurchaseVerifier: PurchaseVerifier = {
  verifyPurchase: () => Promise.reject(createInvalidPurchaseError('No store is configured')),
};
