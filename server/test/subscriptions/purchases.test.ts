import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  appStoreVerifier,
  buildTransaction,
  createChain,
  createRoot,
  getDay,
  signNotification,
  signPayload,
} from '../support/appStore.ts';
import {createUser} from '../support/factories.ts';
import {connectSocket} from '../support/sockets.ts';
import {anonymousClient, dependencies} from '../support/testServer.ts';

dependencies.purchaseVerifier = appStoreVerifier;

async function postTransaction(user, transaction) {
  return user.client
    .post('/subscription/verify')
    .send({productId: transaction.productId, purchaseToken: await signPayload(transaction)});
}

function postNotification(signedPayload) {
  return anonymousClient.post('/subscription/notifications').send({signedPayload});
}

async function sendNotification(transaction, fields?) {
  await postNotification(await signNotification(transaction, fields)).expect(204);
}

async function getSubscription(user) {
  return (await user.client.get('/me')).body.subscription;
}

async function createBuyer(overrides = {}) {
  const user = await createUser();
  const transaction = buildTransaction({appAccountToken: user.userId.toUpperCase(), ...overrides});
  expect((await postTransaction(user, transaction)).status).toBe(200);
  return {...user, transaction};
}

const LAPSED_PERIOD = {purchaseDate: getDay(-31), expiresDate: getDay(-1)};

describe('purchases', () => {
  test('a purchase makes the subscription active until its expiry', async () => {
    expect(await getSubscription(await createBuyer())).toEqual({
      status: 'active',
      source: 'store',
      productId: 'pitchkey.monthly',
      expiresAt: new Date(getDay(29)).toISOString(),
    });
  });

  test('a subscription is expired once its period has passed', async () => {
    expect((await getSubscription(await createBuyer(LAPSED_PERIOD))).status).toBe('expired');
  });

  test("another account's purchase is refused", async () => {
    const {transaction} = await createBuyer();
    expect((await postTransaction(await createUser(), transaction)).body.code).toBe(
      'purchase_in_use',
    );
  });

  test('a purchase that another account sends first still goes to its buyer', async () => {
    const buyer = await createUser();
    await postTransaction(await createUser(), buildTransaction({appAccountToken: buyer.userId}));
    expect((await getSubscription(buyer)).status).toBe('active');
  });

  test('of two accounts that claim a purchase without a buyer at once, one gets it', async () => {
    const transaction = buildTransaction();
    const users = [await createUser(), await createUser()];
    const responses = await Promise.all(users.map(user => postTransaction(user, transaction)));
    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  test("a new account can restore a deleted account's purchase", async () => {
    const buyer = await createBuyer();
    await buyer.client.delete('/me').expect(204);
    expect((await postTransaction(await createUser(), buyer.transaction)).body.status).toBe(
      'active',
    );
  });

  test('a lapsed subscription that is bought again moves to the account that paid', async () => {
    const {originalTransactionId} = (await createBuyer(LAPSED_PERIOD)).transaction;
    expect((await getSubscription(await createBuyer({originalTransactionId}))).status).toBe(
      'active',
    );
  });

  test('an expired purchase does not replace a different, active one', async () => {
    const buyer = await createBuyer();
    expect((await postTransaction(buyer, buildTransaction(LAPSED_PERIOD))).body.status).toBe(
      'active',
    );
  });
});

describe('store notifications', () => {
  test('a notification subscribes a buyer whose app never confirmed the purchase', async () => {
    const user = await createUser();
    await sendNotification(buildTransaction({appAccountToken: user.userId}));
    expect((await getSubscription(user)).status).toBe('active');
  });

  test('a renewal extends the subscription', async () => {
    const buyer = await createBuyer(LAPSED_PERIOD);
    await sendNotification({
      ...buyer.transaction,
      purchaseDate: getDay(-1),
      expiresDate: getDay(29),
    });
    expect((await getSubscription(buyer)).status).toBe('active');
  });

  test('a failed renewal keeps access for the grace period', async () => {
    const buyer = await createBuyer(LAPSED_PERIOD);
    await sendNotification(buyer.transaction, {renewal: {gracePeriodExpiresDate: getDay(15)}});
    expect((await getSubscription(buyer)).status).toBe('grace');
  });

  test('restoring during the grace period keeps it', async () => {
    const buyer = await createBuyer(LAPSED_PERIOD);
    await sendNotification(buyer.transaction, {renewal: {gracePeriodExpiresDate: getDay(15)}});
    expect((await postTransaction(buyer, buyer.transaction)).body.status).toBe('grace');
  });

  test('an expiry ends the grace period', async () => {
    const buyer = await createBuyer(LAPSED_PERIOD);
    await sendNotification(buyer.transaction, {renewal: {gracePeriodExpiresDate: getDay(15)}});
    await sendNotification(buyer.transaction, {notificationType: 'EXPIRED'});
    expect((await getSubscription(buyer)).status).toBe('expired');
  });

  test('a refund ends the subscription', async () => {
    const buyer = await createBuyer();
    await sendNotification({...buyer.transaction, revocationDate: getDay(0)});
    expect((await getSubscription(buyer)).status).toBe('expired');
  });

  test('the original transaction does not revive a refunded subscription', async () => {
    const buyer = await createBuyer();
    await sendNotification({...buyer.transaction, revocationDate: getDay(0)});
    expect((await postTransaction(buyer, buyer.transaction)).body.status).toBe('expired');
  });

  test("a refund disconnects the user's socket", async () => {
    const buyer = await createBuyer();
    const {socket} = await connectSocket(buyer);
    await sendNotification({...buyer.transaction, revocationDate: getDay(0)});
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('a refund of an earlier period leaves the current one', async () => {
    const buyer = await createBuyer();
    await sendNotification({...buyer.transaction, ...LAPSED_PERIOD, revocationDate: getDay(0)});
    expect((await getSubscription(buyer)).status).toBe('active');
  });

  test('notifications give the same result in any order and with repeats', async () => {
    const firstPeriod = {purchaseDate: getDay(-40), expiresDate: getDay(-10)};
    const secondPeriod = {purchaseDate: getDay(-5), expiresDate: getDay(25)};
    const history = [
      [firstPeriod, {signedDate: getDay(-40)}],
      [firstPeriod, {signedDate: getDay(-10), renewal: {gracePeriodExpiresDate: getDay(6)}}],
      [secondPeriod, {signedDate: getDay(-5)}],
      [{...secondPeriod, revocationDate: getDay(-2)}, {signedDate: getDay(-2)}],
    ];
    const deliveries = fc.shuffledSubarray([...history, ...history], {
      minLength: 2 * history.length,
    });
    await fc.assert(
      fc.asyncProperty(deliveries, async notifications => {
        const user = await createUser();
        const transaction = buildTransaction({appAccountToken: user.userId});
        for (const [period, fields] of notifications) {
          await sendNotification({...transaction, ...period}, fields);
        }
        expect(await getSubscription(user)).toMatchObject({
          status: 'expired',
          expiresAt: new Date(getDay(-2)).toISOString(),
        });
      }),
      {numRuns: 10},
    );
  });

  test("the store's test notification is accepted", async () => {
    const signedPayload = await signPayload({notificationType: 'TEST', data: {}});
    expect((await postNotification(signedPayload)).status).toBe(204);
  });

  test('a notification from an untrusted signer is refused', async () => {
    const data = {signedTransactionInfo: await signPayload(buildTransaction())};
    const signedPayload = await signPayload({data}, await createChain({root: await createRoot()}));
    expect((await postNotification(signedPayload)).body.code).toBe('invalid_purchase');
  });
});
