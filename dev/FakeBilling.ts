import {v4 as generateUuid} from 'uuid';
import {
  BillingError,
  type BillingService,
  type BillingStatus,
  type Plan,
  type PurchaseResult,
  type RestoreResult,
  type StorePurchase,
} from '../src/platform/billing';

const PLANS: Plan[] = [
  {id: 'pitchkey.yearly', name: 'Yearly', displayPrice: '$79.99', price: 79.99, period: 'year'},
  {id: 'pitchkey.monthly', name: 'Monthly', displayPrice: '$9.99', price: 9.99, period: 'month'},
];

/** Issues the tokens that the development server accepts. */
export class FakeBilling implements BillingService {
  /** `timeout` affects every store request; the others decide the result of `purchase`. */
  outcome: 'succeed' | 'refuse' | 'timeout' | 'pending' | 'cancel' = 'succeed';
  timeoutMs = 3_000;
  /** False behaves like the Android release. */
  canPurchase = true;

  private ownedPurchase: StorePurchase | undefined;
  private unfinishedPurchases: StorePurchase[] = [];
  private readonly listeners = new Set<(purchase: StorePurchase) => void>();

  async getStatus(): Promise<BillingStatus> {
    return {canPurchase: this.canPurchase, unfinishedPurchases: this.unfinishedPurchases};
  }

  async getPlans(): Promise<Plan[]> {
    await this.contactStore();
    return PLANS;
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    await this.contactStore();
    switch (this.outcome) {
      case 'refuse':
        throw new BillingError('Your payment method was declined.');
      case 'pending':
        return {outcome: 'pending'};
      case 'cancel':
        return {outcome: 'cancelled'};
      default:
        return {outcome: 'purchased', purchase: this.issuePurchase(productId)};
    }
  }

  async restore(): Promise<RestoreResult> {
    await this.contactStore();
    const purchase = this.ownedPurchase;
    return purchase ? {outcome: 'purchased', purchase} : {outcome: 'notFound'};
  }

  async finishPurchase({transactionId}: StorePurchase): Promise<void> {
    this.unfinishedPurchases = this.unfinishedPurchases.filter(
      purchase => purchase.transactionId !== transactionId,
    );
  }

  subscribeToUpdates(listener: (purchase: StorePurchase) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Completes a purchase outside the app, as when a pending one is approved. */
  approvePurchase(productId = 'pitchkey.yearly'): void {
    const purchase = this.issuePurchase(productId);
    this.listeners.forEach(listener => listener(purchase));
  }

  private issuePurchase(productId: string): StorePurchase {
    const transactionId = generateUuid();
    const purchaseToken = `fake.${productId}.active.${transactionId}`;
    this.ownedPurchase = {transactionId, productId, purchaseToken};
    this.unfinishedPurchases = [...this.unfinishedPurchases, this.ownedPurchase];
    return this.ownedPurchase;
  }

  private async contactStore(): Promise<void> {
    if (this.outcome === 'timeout') {
      await new Promise<void>(resolve => setTimeout(resolve, this.timeoutMs));
      throw new BillingError('The store took too long to answer.');
    }
  }
}
