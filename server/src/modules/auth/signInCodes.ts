import {and, eq, gt, lt, sql} from 'drizzle-orm';
import {computeHmac, generateRandomString} from '../../crypto.ts';
import type {Database} from '../../db/client.ts';
import {signInCodes} from '../../db/schema/accounts.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import {codesPerEmail, codesPerIpAddress, wrongCodesPerEmail} from './rateLimits.ts';
import type {Session} from './schemas.ts';
import {createSession} from './sessions.ts';

const CODE_PATTERN = /^\d{6}$/;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

function createInvalidCodeError(detail: string): ApiError {
  return new ApiError({
    status: 401,
    code: 'invalid_code',
    title: 'That code is wrong or has expired. Check it, or ask for a new one.',
    detail,
  });
}

export async function sendSignInCode(
  {config, database, logger, mailer, rateLimiter}: Dependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  await rateLimiter.consume(codesPerIpAddress, ipAddress);
  await rateLimiter.consume(codesPerEmail, email);

  const code = generateRandomString('0123456789', 6);
  const values = {
    codeHash: computeHmac(config.SECRET_KEY, `${email}:${code}`),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000),
  };
  try {
    await mailer.sendEmail({
      to: email,
      subject: `${code} is your Pitchkey code`,
      text:
        `Your Pitchkey code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. ` +
        "If you didn't ask for it, you can ignore this email.\n",
    });
  } catch (error) {
    logger.error({error}, 'Sign-in code was not sent');
    await rateLimiter.refund(codesPerEmail, email);
    throw new ApiError({
      status: 503,
      code: 'email_not_sent',
      title: "We couldn't send the email. Check the address and try again.",
      detail: 'The server at SMTP_URL did not accept the message',
    });
  }
  // Stored after delivery, so that a failed resend leaves the previous code valid.
  await database
    .insert(signInCodes)
    .values({emailHash: computeHmac(config.SECRET_KEY, email), ...values})
    .onConflictDoUpdate({target: signInCodes.emailHash, set: values});
}

/** Counts one attempt at the email's code, and deletes the code if `code` matches it. */
async function redeemCode(
  {config, database}: Dependencies,
  email: string,
  code: string,
): Promise<boolean> {
  const matchesEmail = eq(signInCodes.emailHash, computeHmac(config.SECRET_KEY, email));
  const attempts = await database
    .update(signInCodes)
    .set({attemptCount: sql`${signInCodes.attemptCount} + 1`})
    .where(
      and(
        matchesEmail,
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        gt(signInCodes.expiresAt, new Date()),
      ),
    );
  if (attempts.rowCount === 0) {
    return false;
  }
  const codeHash = computeHmac(config.SECRET_KEY, `${email}:${code}`);
  const deletion = await database
    .delete(signInCodes)
    .where(and(matchesEmail, eq(signInCodes.codeHash, codeHash)));
  return deletion.rowCount === 1;
}

export async function verifySignInCode(
  dependencies: Dependencies,
  email: string,
  code: string,
): Promise<Session> {
  // It cannot be a guess at the code, so it uses up no attempt.
  if (!CODE_PATTERN.test(code)) {
    throw createInvalidCodeError(
      `body.code is a string of length ${code.length}; expected 6 digits`,
    );
  }
  await dependencies.rateLimiter.consume(wrongCodesPerEmail, email);
  if (!(await redeemCode(dependencies, email, code))) {
    throw createInvalidCodeError('body.code does not match an unexpired code for body.email');
  }
  await dependencies.rateLimiter.refund(wrongCodesPerEmail, email);
  return createSession(dependencies.database, email);
}

export async function deleteSignInCode(
  transaction: Database,
  secretKey: string,
  email: string,
): Promise<void> {
  await transaction
    .delete(signInCodes)
    .where(eq(signInCodes.emailHash, computeHmac(secretKey, email)));
}

export async function deleteExpiredSignInCodes(database: Database): Promise<void> {
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date()));
}
