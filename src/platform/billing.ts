export interface Plan {
  id: string;
  name: string;
  /** Formatted by the store in the user's currency. */
  displayPrice: string;
  price: number;
  period: 'month' | 'year';
}

export interface StorePurchase {
  transactionId: string;
  productId: string;
  purchaseToken: string;
}

/** `pending` means that the purchase awaits approval, and arrives later as an update. */
export type PurchaseResult =
  {outcome: 'purchased'; purchase: StorePurchase} | {outcome: 'pending'} | {outcome: 'cancelled'};

export type RestoreResult =
  {outcome: 'purchased'; purchase: StorePurchase} | {outcome: 'notFound'} | {outcome: 'cancelled'};

export interface BillingStatus {
  /** False if this device has no store that the app can buy through. */
  canPurchase: boolean;
  /** Paid for, but not yet passed to `finishPurchase`. The store keeps them across launches. */
  unfinishedPurchases: StorePurchase[];
}

/** A refusal or timeout whose `message` is the store's own text for the user. */
export class BillingError extends Error {}

export interface BillingService {
  getStatus(): Promise<BillingStatus>;
  getPlans(): Promise<Plan[]>;
  /** The store signs `userId` into the purchase, which ties it to that account. */
  purchase(planId: string, userId: string): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  /** Call this only after the server has accepted `purchase`, or refused it for good. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /** Reports renewals, approvals and refunds. Returns the function that unsubscribes. */
  subscribeToUpdates(listener: (purchase: StorePurchase) => void): () => void;
}
