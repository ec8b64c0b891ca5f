import {BillingError} from '../billing';
import {createBilling} from './billing';

const product = {
  id: 'pitchkey.monthly',
  displayName: 'Monthly',
  displayPrice: '9,99 €',
  price: 9.99,
  periodUnit: 'month',
  periodCount: 1,
};
const transaction = {id: '7', productId: 'pitchkey.monthly', signedTransaction: 'jws'};
const purchase = {transactionId: '7', productId: 'pitchkey.monthly', purchaseToken: 'jws'};

function createStoreKit(overrides = {}) {
  return {
    getProducts: async () => [product],
    purchase: jest.fn(async () => ({outcome: 'purchased', transaction})),
    syncPurchases: async () => true,
    getCurrentEntitlements: async () => [transaction],
    getUnfinishedTransactions: async () => [transaction],
    finishTransaction: jest.fn(),
    ...overrides,
  };
}

function createBillingWith(overrides = {}) {
  return createBilling(createStoreKit(overrides));
}

test("plans carry the store's price and period", async () => {
  expect(await createBillingWith().getPlans()).toEqual([
    {id: 'pitchkey.monthly', name: 'Monthly', displayPrice: '9,99 €', price: 9.99, period: 'month'},
  ]);
});

test('a product with an unsupported period is not offered', async () => {
  const billing = createBillingWith({getProducts: async () => [{...product, periodCount: 3}]});
  await expect(billing.getPlans()).rejects.toThrow('no plans');
});

test('a purchase names the account', async () => {
  const storeKit = createStoreKit();
  await createBilling(storeKit).purchase('pitchkey.monthly', 'user-1');
  expect(storeKit.purchase).toHaveBeenCalledWith('pitchkey.monthly', 'user-1');
});

test('a purchase is returned unfinished', async () => {
  const storeKit = createStoreKit();
  expect(await createBilling(storeKit).purchase('pitchkey.monthly', 'user-1')).toEqual({
    outcome: 'purchased',
    purchase,
  });
  expect(storeKit.finishTransaction).not.toHaveBeenCalled();
});

test.each(['pending', 'cancelled'])('a %s purchase is not an error', async outcome => {
  const billing = createBillingWith({purchase: async () => ({outcome})});
  expect(await billing.purchase('pitchkey.monthly', 'user-1')).toEqual({outcome});
});

test("a refusal keeps the store's text", async () => {
  const billing = createBillingWith({purchase: () => Promise.reject(new Error('Not allowed.'))});
  const error = await billing.purchase('pitchkey.monthly', 'user-1').catch(reason => reason);
  expect([error instanceof BillingError, error.message]).toEqual([true, 'Not allowed.']);
});

test.each([
  ['with an entitlement returns it', {}, {outcome: 'purchased', purchase}],
  [
    'without an entitlement finds nothing',
    {getCurrentEntitlements: async () => []},
    {outcome: 'notFound'},
  ],
  ['can be cancelled', {syncPurchases: async () => false}, {outcome: 'cancelled'}],
])('restoring %s', async (_name, overrides, expected) => {
  expect(await createBillingWith(overrides).restore()).toEqual(expected);
});

test('the status lists unfinished transactions', async () => {
  expect(await createBillingWith().getStatus()).toEqual({
    canPurchase: true,
    unfinishedPurchases: [purchase],
  });
});

test('finishing names the transaction', async () => {
  const storeKit = createStoreKit();
  await createBilling(storeKit).finishPurchase(purchase);
  expect(storeKit.finishTransaction).toHaveBeenCalledWith('7');
});

test('a transaction update reaches the listener', () => {
  const listener = jest.fn();
  createBillingWith({onTransactionUpdated: emit => emit(transaction)}).subscribeToUpdates(listener);
  expect(listener).toHaveBeenCalledWith(purchase);
});

test('without StoreKit, purchases are unavailable', async () => {
  expect((await createBilling(null).getStatus()).canPurchase).toBe(false);
});
