import {and, eq, gt, lt, sql, type SQL} from 'drizzle-orm';
import {computeHmac} from '../../crypto.ts';
import type {Database} from '../../db/client.ts';
import {signInCodes} from '../../db/schema/accounts.ts';
import type {Dependencies} from '../../dependencies.ts';

export const CODE_LIFETIME_MINUTES = 10;

/** From all networks together. */
const MAX_ATTEMPTS_PER_CODE = 50;

function filterByEmail(secretKey: string, email: string): SQL {
  return eq(signInCodes.emailHash, computeHmac(secretKey, email));
}

function filterByCode(secretKey: string, email: string, code: string): SQL | undefined {
  return and(
    filterByEmail(secretKey, email),
    eq(signInCodes.codeHash, computeHmac(secretKey, `${email}:${code}`)),
  );
}

/** Replaces the email's code. Returns the function that brings the previous one back. */
export async function storeSignInCode(
  {config, database}: Dependencies,
  email: string,
  code: string,
): Promise<() => Promise<unknown>> {
  const secretKey = config.SECRET_KEY;
  const [previousRow] = await database
    .select()
    .from(signInCodes)
    .where(filterByEmail(secretKey, email));
  const row = {
    emailHash: computeHmac(secretKey, email),
    codeHash: computeHmac(secretKey, `${email}:${code}`),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000),
  };
  await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({target: signInCodes.emailHash, set: row});

  const isStillCurrent = filterByCode(secretKey, email, code);
  return async () =>
    previousRow
      ? database.update(signInCodes).set(previousRow).where(isStillCurrent)
      : database.delete(signInCodes).where(isStillCurrent);
}

/** Returns the hash of the email's code, if an attempt at it can still succeed. */
export async function findPendingCodeHash(
  {config, database}: Dependencies,
  email: string,
): Promise<string | undefined> {
  const [row] = await database
    .select({codeHash: signInCodes.codeHash})
    .from(signInCodes)
    .where(
      and(
        filterByEmail(config.SECRET_KEY, email),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        gt(signInCodes.expiresAt, new Date()),
      ),
    );
  return row?.codeHash;
}

/** Deletes the email's code if `code` matches it, and otherwise counts an attempt. */
export async function redeemSignInCode(
  transaction: Database,
  secretKey: string,
  email: string,
  code: string,
): Promise<boolean> {
  const deletion = await transaction
    .delete(signInCodes)
    .where(filterByCode(secretKey, email, code));
  await transaction
    .update(signInCodes)
    .set({attemptCount: sql`${signInCodes.attemptCount} + 1`})
    .where(filterByEmail(secretKey, email));
  return deletion.rowCount === 1;
}

export async function deleteSignInCode(
  transaction: Database,
  secretKey: string,
  email: string,
): Promise<void> {
  await transaction.delete(signInCodes).where(filterByEmail(secretKey, email));
}

export async function deleteExpiredSignInCodes(database: Database): Promise<void> {
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date()));
}
