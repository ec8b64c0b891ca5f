import {X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {z} from 'zod';
import {APPLICATION_ID} from '../../applicationId.ts';
import {ConfigurationError, type Config} from '../../config.ts';
import {
  createInvalidPurchaseError,
  type PurchaseVerifier,
  type VerifiedPurchase,
} from './purchaseVerifier.ts';
import {readSignedData} from './signedData.ts';

const timeSchema = z.int().transform(timeMs => new Date(timeMs));

const transactionSchema = z.object({
  bundleId: z.literal(APPLICATION_ID),
  environment: z.string(),
  productId: z.enum(['pitchkey.monthly', 'pitchkey.yearly']),
  originalTransactionId: z.string(),
  appAccountToken: z.guid().toLowerCase().optional(),
  purchaseDate: timeSchema,
  expiresDate: timeSchema,
  revocationDate: timeSchema.optional(),
});

const renewalSchema = z.object({gracePeriodExpiresDate: timeSchema.optional()});

const notificationSchema = z.object({
  signedDate: timeSchema,
  data: z
    .object({signedTransactionInfo: z.string(), signedRenewalInfo: z.string()})
    .partial()
    .optional(),
});

type Transaction = z.output<typeof transactionSchema>;
type StoreConfig = Pick<Config, 'APP_STORE_ROOT_CERTIFICATES' | 'APP_STORE_ENVIRONMENTS'>;

function readRootCertificate(filePath: string): X509Certificate {
  try {
    return new X509Certificate(readFileSync(filePath));
  } catch (error) {
    throw new ConfigurationError(
      `APP_STORE_ROOT_CERTIFICATES: cannot read "${filePath}" as a PEM or DER certificate: ${error}`,
    );
  }
}

function getEntitlement(
  {expiresDate, revocationDate}: Transaction,
  graceExpiresAt: Date | undefined,
): Pick<VerifiedPurchase, 'status' | 'expiresAt'> {
  if (revocationDate) {
    return {status: 'expired', expiresAt: revocationDate};
  }
  if (graceExpiresAt && graceExpiresAt > expiresDate) {
    return {status: 'grace', expiresAt: graceExpiresAt};
  }
  return {status: 'active', expiresAt: expiresDate};
}

function describePurchase(
  transaction: Transaction,
  reportedAt: Date,
  graceExpiresAt?: Date,
): VerifiedPurchase {
  return {
    ...getEntitlement(transaction, graceExpiresAt),
    purchaseId: `${transaction.environment}.${transaction.originalTransactionId}`,
    productId: transaction.productId,
    buyerId: transaction.appAccountToken,
    periodStartedAt: transaction.purchaseDate,
    reportedAt,
  };
}

/** Verifies StoreKit 2 transactions and server notifications without a network request. */
export function createAppStoreVerifier(config: StoreConfig): PurchaseVerifier {
  const roots = config.APP_STORE_ROOT_CERTIFICATES.map(readRootCertificate);

  async function readTransaction(name: string, jws: string): Promise<Transaction> {
    const transaction = await readSignedData(name, jws, transactionSchema, roots);
    if (!config.APP_STORE_ENVIRONMENTS.some(allowed => allowed === transaction.environment)) {
      throw createInvalidPurchaseError(
        `${name}: environment "${transaction.environment}" is not in APP_STORE_ENVIRONMENTS`,
      );
    }
    return transaction;
  }

  return {
    async verifyPurchase({productId, purchaseToken}) {
      const transaction = await readTransaction('body.purchaseToken', purchaseToken);
      if (transaction.productId !== productId) {
        throw createInvalidPurchaseError(
          `body.productId is "${productId}"; the transaction is for "${transaction.productId}"`,
        );
      }
      // Dated by its event, not its signature: a transaction says nothing about grace, so a copy
      // that the store signed later must not replace what a notification reported.
      return describePurchase(transaction, transaction.revocationDate ?? transaction.purchaseDate);
    },

    async verifyNotification(signedPayload) {
      const {signedDate, data} = await readSignedData(
        'body.signedPayload',
        signedPayload,
        notificationSchema,
        roots,
      );
      if (!data?.signedTransactionInfo) {
        return undefined;
      }
      const transaction = await readTransaction(
        'signedTransactionInfo',
        data.signedTransactionInfo,
      );
      const renewal = data.signedRenewalInfo
        ? await readSignedData('signedRenewalInfo', data.signedRenewalInfo, renewalSchema, roots)
        : undefined;
      return describePurchase(transaction, signedDate, renewal?.gracePeriodExpiresDate);
    },
  };
}
