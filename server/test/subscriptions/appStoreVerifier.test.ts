import fc from 'fast-check';
import {UnsecuredJWT} from 'jose';
import {expect, test} from 'vitest';
import {createAppStoreVerifier} from '../../src/modules/subscriptions/appStoreVerifier.ts';
import {
  appStoreVerifier,
  buildTransaction,
  createChain,
  createRoot,
  getDay,
  signPayload,
  trustedChain,
} from '../support/appStore.ts';

const REFUSAL = {problem: {status: 400, code: 'invalid_purchase'}};

function verifyToken(purchaseToken, verifier = appStoreVerifier) {
  return verifier.verifyPurchase({productId: 'pitchkey.monthly', purchaseToken});
}

test('a signed transaction gives its product and expiry', async () => {
  expect(await verifyToken(await signPayload(buildTransaction()))).toMatchObject({
    productId: 'pitchkey.monthly',
    status: 'active',
    expiresAt: new Date(getDay(29)),
  });
});

test('a transaction outlives the certificate that was valid when it was signed', async () => {
  const chain = await createChain({leafOptions: {lastDay: -1}});
  const token = await signPayload(buildTransaction({signedDate: getDay(-2)}), chain);
  expect((await verifyToken(token)).status).toBe('active');
});

test.each([
  ['another app', {bundleId: 'app.other'}, 'bundleId'],
  ['an environment that is not configured', {environment: 'Sandbox'}, 'APP_STORE_ENVIRONMENTS'],
  ['an unknown product', {productId: 'pitchkey.sticker'}, 'productId'],
  ['another product than the request names', {productId: 'pitchkey.yearly'}, 'body.productId'],
  ['a purchase without an expiry', {expiresDate: undefined}, 'expiresDate'],
])('a transaction for %s is refused', async (_name, overrides, detail) => {
  await expect(verifyToken(await signPayload(buildTransaction(overrides)))).rejects.toThrow(detail);
});

test.each([
  ['a leaf without its extension', {leafOptions: {oid: null}}, 'extensions'],
  ['an intermediate without its extension', {intermediateOptions: {oid: null}}, 'extensions'],
  [
    'an intermediate that is no authority',
    {intermediateOptions: {isAuthority: false}},
    'does not lead',
  ],
  ['an expired leaf', {leafOptions: {lastDay: -1}}, 'not valid at signedDate'],
  ["another root with the trusted root's name", {root: await createRoot()}, 'does not lead'],
])('a chain with %s is refused', async (_name, options, detail) => {
  const token = await signPayload(buildTransaction(), await createChain(options));
  await expect(verifyToken(token)).rejects.toThrow(detail);
});

test('a leaf that the trusted intermediate did not issue is refused', async () => {
  const {x5c, privateKey} = await createChain({root: await createRoot()});
  const chain = {x5c: [x5c[0], ...trustedChain.x5c.slice(1)], privateKey};
  await expect(verifyToken(await signPayload(buildTransaction(), chain))).rejects.toThrow(
    'does not lead',
  );
});

test("a signature by a key other than the leaf's is refused", async () => {
  const chain = {...trustedChain, privateKey: (await createChain()).privateKey};
  await expect(verifyToken(await signPayload(buildTransaction(), chain))).rejects.toThrow(
    'signature',
  );
});

test('an unsigned transaction is refused', async () => {
  await expect(verifyToken(new UnsecuredJWT(buildTransaction()).encode())).rejects.toMatchObject(
    REFUSAL,
  );
});

test('the release verifier refuses a fake token', async () => {
  await expect(verifyToken('fake.pitchkey.monthly.active.1')).rejects.toMatchObject(REFUSAL);
});

test('any other text is refused as an invalid purchase', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.base64String(), {maxLength: 4}), async parts => {
      await expect(verifyToken(parts.join('.'))).rejects.toMatchObject(REFUSAL);
    }),
  );
});

test('without a configured root every transaction is refused', async () => {
  const verifier = createAppStoreVerifier({
    APP_STORE_ROOT_CERTIFICATES: [],
    APP_STORE_ENVIRONMENTS: ['Production'],
  });
  await expect(verifyToken(await signPayload(buildTransaction()), verifier)).rejects.toMatchObject(
    REFUSAL,
  );
});

test('an unreadable root certificate names the setting', () => {
  expect(() => createAppStoreVerifier({APP_STORE_ROOT_CERTIFICATES: ['missing.cer']})).toThrow(
    'APP_STORE_ROOT_CERTIFICATES',
  );
});
