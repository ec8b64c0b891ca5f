// Signs data as the App Store does, under a generated root, for the tests and the benchmark.
import {randomUUID, webcrypto} from 'node:crypto';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import {SignJWT} from 'jose';

const DAY_MS = 24 * 60 * 60 * 1000;
const NOW = Date.now();
const DER_NULL = new Uint8Array([5, 0]);

interface Issuer {
  keys: webcrypto.CryptoKeyPair;
  certificate: X509Certificate;
}

interface Chain {
  x5c: string[];
  privateKey: webcrypto.CryptoKey;
}

/** A time relative to the start of the process, in the store's format. */
export function getDay(dayOffset: number): number {
  return NOW + dayOffset * DAY_MS;
}

async function issueCertificate(
  name: string,
  issuer: Issuer | undefined,
  {isAuthority, oid, lastDay = 365}: {isAuthority: boolean; oid?: string; lastDay?: number},
): Promise<Issuer> {
  const keys = await webcrypto.subtle.generateKey({name: 'ECDSA', namedCurve: 'P-256'}, false, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date(getDay(-365)),
    notAfter: new Date(getDay(lastDay)),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: {name: 'ECDSA', hash: 'SHA-256'},
    extensions: [
      new BasicConstraintsExtension(isAuthority, undefined, true),
      ...(oid ? [new Extension(oid, false, DER_NULL)] : []),
    ],
  });
  return {keys, certificate};
}

export const trustedRoot = await createRoot();

export function createRoot(): Promise<Issuer> {
  return issueCertificate('Test Root', undefined, {isAuthority: true});
}

/** A chain shaped like the App Store's. The options make one part of it wrong. */
export async function createChain({
  root = trustedRoot,
  intermediateOptions = {},
  leafOptions = {},
} = {}): Promise<Chain> {
  const intermediate = await issueCertificate('Test Intermediate', root, {
    isAuthority: true,
    oid: '1.2.840.113635.100.6.2.1',
    ...intermediateOptions,
  });
  const leaf = await issueCertificate('Test Leaf', intermediate, {
    isAuthority: false,
    oid: '1.2.840.113635.100.6.11.1',
    ...leafOptions,
  });
  return {
    x5c: [leaf, intermediate, root].map(({certificate}) => certificate.toString('base64')),
    privateKey: leaf.keys.privateKey,
  };
}

export const trustedChain = await createChain();

export function signPayload(payload: object, {x5c, privateKey} = trustedChain): Promise<string> {
  return new SignJWT({signedDate: Date.now(), ...payload})
    .setProtectedHeader({alg: 'ES256', x5c})
    .sign(privateKey);
}

export function buildTransaction(overrides = {}): object {
  return {
    bundleId: 'app.pitchkey',
    environment: 'Production',
    productId: 'pitchkey.monthly',
    originalTransactionId: randomUUID(),
    purchaseDate: getDay(-1),
    expiresDate: getDay(29),
    ...overrides,
  };
}

export async function signNotification(
  transaction: object,
  {renewal = {}, ...fields} = {},
): Promise<string> {
  return signPayload({
    ...fields,
    data: {
      signedTransactionInfo: await signPayload(transaction),
      signedRenewalInfo: await signPayload(renewal),
    },
  });
}
