import type {CodegenTypes, TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** An auto-renewable subscription product. */
export type StoreProduct = {
  id: string;
  displayName: string;
  /** `Product.displayPrice`: formatted in the storefront's currency. */
  displayPrice: string;
  /** `Product.price` as a Double, for comparing plans. */
  price: number;
  /** `day`, `week`, `month` or `year`. */
  periodUnit: string;
  periodCount: number;
};

export type StoreTransaction = {
  /** `Transaction.id` as a decimal string, because a UInt64 does not fit a JavaScript number. */
  id: string;
  productId: string;
  /** `VerificationResult.jwsRepresentation`. The server verifies it. */
  signedTransaction: string;
};

export type StorePurchaseResult = {
  /** `purchased`, `pending` or `cancelled`. */
  outcome: string;
  /** Present when `outcome` is `purchased`. */
  transaction?: StoreTransaction;
};

/**
 * StoreKit 2, on iOS only. The module never finishes a transaction by itself. A StoreKit error
 * rejects the promise with the error's `localizedDescription` as its message.
 */
export interface Spec extends TurboModule {
  /** `Product.products(for:)`, in the order of `productIds`. Unknown IDs are omitted. */
  getProducts(productIds: Array<string>): Promise<Array<StoreProduct>>;
  /** `Product.purchase(options:)` with the UUID `appAccountToken`. */
  purchase(productId: string, appAccountToken: string): Promise<StorePurchaseResult>;
  /** `AppStore.sync()`, which can prompt for a password. Resolves to false if the user cancels. */
  syncPurchases(): Promise<boolean>;
  /** `Transaction.currentEntitlements`. */
  getCurrentEntitlements(): Promise<Array<StoreTransaction>>;
  /** `Transaction.unfinished`. */
  getUnfinishedTransactions(): Promise<Array<StoreTransaction>>;
  /** `Transaction.finish()`. Resolves without effect if the transaction is already finished. */
  finishTransaction(transactionId: string): Promise<void>;
  /** Emits each element of `Transaction.updates`, from the module's creation on. */
  readonly onTransactionUpdated: CodegenTypes.EventEmitter<StoreTransaction>;
}

export default TurboModuleRegistry.get<Spec>('StoreKitBilling');
