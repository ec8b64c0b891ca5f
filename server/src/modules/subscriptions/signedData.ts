import {X509Certificate} from 'node:crypto';
import {X509Certificate as ParsedCertificate} from '@peculiar/x509';
import {compactVerify, decodeJwt, decodeProtectedHeader} from 'jose';
import {z} from 'zod';
import {createInvalidPurchaseError} from './purchaseVerifier.ts';

/** Extensions that mark the App Store's signing certificates among those under Apple's root. */
const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z
  .base64()
  .transform(encoded => new X509Certificate(Buffer.from(encoded, 'base64')));
/** The third certificate is the sender's copy of the root, which proves nothing. */
const headerSchema = z.object({x5c: z.tuple([certificateSchema, certificateSchema, z.string()])});
const signingTimeSchema = z.object({signedDate: z.int()});

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new ParsedCertificate(certificate.raw.toString('base64')).getExtension(oid) !== null;
}

function isValidAt({validFrom, validTo}: X509Certificate, timeMs: number): boolean {
  return Date.parse(validFrom) <= timeMs && timeMs <= Date.parse(validTo);
}

async function verifySignature(jws: string, roots: X509Certificate[]): Promise<unknown> {
  const [leaf, intermediate] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  const root = roots.find(candidate => isIssuedBy(intermediate, candidate));
  if (!root || !isIssuedBy(leaf, intermediate)) {
    throw new Error('x5c does not lead to a certificate in APP_STORE_ROOT_CERTIFICATES');
  }
  if (
    !hasExtension(leaf, LEAF_EXTENSION_OID) ||
    !hasExtension(intermediate, INTERMEDIATE_EXTENSION_OID)
  ) {
    throw new Error("x5c lacks the App Store's certificate extensions");
  }
  await compactVerify(jws, leaf.publicKey, {algorithms: ['ES256']});

  // A yearly transaction can outlive its signing certificate, so validity is checked at signing.
  const payload = decodeJwt(jws);
  const {signedDate} = signingTimeSchema.parse(payload);
  if (![leaf, intermediate, root].every(certificate => isValidAt(certificate, signedDate))) {
    throw new Error(`A certificate in x5c is not valid at signedDate ${signedDate}`);
  }
  return payload;
}

function describeFailure(error: unknown): string {
  return error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
}

/** Returns the payload of a JWS that the App Store signed, or throws a 400 that names `name`. */
export async function readSignedData<Schema extends z.ZodType>(
  name: string,
  jws: string,
  schema: Schema,
  roots: X509Certificate[],
): Promise<z.output<Schema>> {
  try {
    return schema.parse(await verifySignature(jws, roots));
  } catch (error) {
    throw createInvalidPurchaseError(`${name}: ${describeFailure(error)}`);
  }
}
