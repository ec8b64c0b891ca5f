import {v4 as generateUuid} from 'uuid';
import {
  BillingError,
  type BillingService,
  type Plan,
  type StorePurchase,
} from '../src/platform/billing';

const PLANS: Plan[] = [
  {id: 'pitchkey.yearly', name: 'Yearly', displayPrice: '$79.99', price: 79.99, period: 'year'},
  {id: 'pitchkey.monthly', name: 'Monthly', displayPrice: '$9.99', price: 9.99, period: 'month'},
];

/** Issues the tokens that the development server accepts. */
export class FakeBilling implements BillingService {
  outcome: 'succeed' | 'refuse' = 'succeed';
  private ownedPurchase: StorePurchase | null = null;

  async getPlans(): Promise<Plan[]> {
    return PLANS;
  }

  async purchase(productId: string): Promise<StorePurchase> {
    if (this.outcome === 'refuse') {
      throw new BillingError('Your payment method was declined.');
    }
    this.ownedPurchase = {productId, purchaseToken: `fake.${productId}.active.${generateUuid()}`};
    return this.ownedPurchase;
  }

  async restore(): Promise<StorePurchase | null> {
    return this.ownedPurchase;
  }
}
