import {BillingError, type BillingService, type Plan, type StorePurchase} from '../billing';
import type {Spec as StoreKit, StoreProduct, StoreTransaction} from './specs/NativeStoreKit';

/** In the order in which Subscribe lists them. */
const PRODUCT_IDS = ['pitchkey.yearly', 'pitchkey.monthly'];

function convertToPlans(product: StoreProduct): Plan[] {
  const {id, displayName: name, displayPrice, price, periodUnit: period, periodCount} = product;
  // Any other period would be shown with the wrong price per period, so it is not offered.
  const isSupported = periodCount === 1 && (period === 'month' || period === 'year');
  return isSupported ? [{id, name, displayPrice, price, period}] : [];
}

function convertToPurchase({id, productId, signedTransaction}: StoreTransaction): StorePurchase {
  return {transactionId: id, productId, purchaseToken: signedTransaction};
}

function throwBillingError(error: Error): never {
  throw new BillingError(error.message);
}

function createStoreKitBilling(storeKit: StoreKit): BillingService {
  return {
    async getStatus() {
      const transactions = await storeKit.getUnfinishedTransactions();
      return {canPurchase: true, unfinishedPurchases: transactions.map(convertToPurchase)};
    },

    async getPlans() {
      const products = await storeKit.getProducts(PRODUCT_IDS).catch(throwBillingError);
      const plans = products.flatMap(convertToPlans);
      if (plans.length === 0) {
        throw new BillingError('The App Store has no plans to offer right now.');
      }
      return plans;
    },

    async purchase(planId, userId) {
      const {outcome, transaction} = await storeKit
        .purchase(planId, userId)
        .catch(throwBillingError);
      if (transaction) {
        return {outcome: 'purchased', purchase: convertToPurchase(transaction)};
      }
      return outcome === 'pending' ? {outcome} : {outcome: 'cancelled'};
    },

    async restore() {
      if (!(await storeKit.syncPurchases().catch(throwBillingError))) {
        return {outcome: 'cancelled'};
      }
      const [transaction] = await storeKit.getCurrentEntitlements();
      return transaction
        ? {outcome: 'purchased', purchase: convertToPurchase(transaction)}
        : {outcome: 'notFound'};
    },

    finishPurchase: purchase => storeKit.finishTransaction(purchase.transactionId),

    subscribeToUpdates(listener) {
      const subscription = storeKit.onTransactionUpdated(transaction =>
        listener(convertToPurchase(transaction)),
      );
      return () => subscription.remove();
    },
  };
}

function refuseRequest(): Promise<never> {
  return Promise.reject(new BillingError("Purchases aren't available on this device."));
}

/** Google Play sells only through its billing library, which the app does not include. */
const unavailableBilling: BillingService = {
  getStatus: async () => ({canPurchase: false, unfinishedPurchases: []}),
  getPlans: refuseRequest,
  purchase: refuseRequest,
  restore: refuseRequest,
  finishPurchase: refuseRequest,
  subscribeToUpdates: () => () => undefined,
};

/** `storeKit` is null on Android. */
export function createBilling(storeKit: StoreKit | null | undefined): BillingService {
  return storeKit ? createStoreKitBilling(storeKit) : unavailableBilling;
}
