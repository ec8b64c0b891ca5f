export interface Plan {
  id: string;
  name: string;
  /** Formatted by the store in the user's currency. */
  displayPrice: string;
  price: number;
  period: 'month' | 'year';
}

export interface StorePurchase {
  productId: string;
  purchaseToken: string;
}

/** A refusal whose `message` is the store's own text for the user. */
export class BillingError extends Error {}

export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<StorePurchase>;
  /** Resolves to null if the store account owns no subscription. */
  restore(): Promise<StorePurchase | null>;
}
