import {and, eq, gt, lt, sql} from 'drizzle-orm';
import {computeHmac, generateRandomString, generateToken, hashToken} from '../../crypto.ts';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {sessions, signInCodes, users} from '../../db/schema/accounts.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import {rooms} from '../../realtime/rooms.ts';
import {codesPerEmail, codesPerIpAddress, wrongCodesPerEmail} from './rateLimits.ts';
import type {Session} from './schemas.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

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

export async function findOrCreateUser(
  database: Database,
  email: string,
): Promise<{id: string; displayName: string | null}> {
  return getOnlyRow(
    await database
      .insert(users)
      .values({email})
      .onConflictDoUpdate({target: users.email, set: {email}})
      .returning({id: users.id, displayName: users.displayName}),
  );
}

/** Starts a session for `email`, and creates the account if it is new. */
export function createSession(database: Database, email: string): Promise<Session> {
  // The upsert locks the user's row, so the session cannot outlive a concurrent account deletion.
  return database.transaction(async transaction => {
    const user = await findOrCreateUser(transaction, email);
    const token = generateToken(32);
    await transaction.insert(sessions).values({userId: user.id, tokenHash: hashToken(token)});
    return {token, user: {...user, email}};
  });
}

export async function verifySignInCode(
  dependencies: Dependencies,
  email: string,
  code: string,
): Promise<Session> {
  await dependencies.rateLimiter.consume(wrongCodesPerEmail, email);
  if (!(await redeemCode(dependencies, email, code))) {
    throw new ApiError({
      status: 401,
      code: 'invalid_code',
      title: 'That code is wrong or has expired. Check it, or ask for a new one.',
      detail: 'body.code does not match an unexpired code for body.email',
    });
  }
  await dependencies.rateLimiter.refund(wrongCodesPerEmail, email);
  return createSession(dependencies.database, email);
}

export async function revokeSession(dependencies: Dependencies, sessionId: string): Promise<void> {
  await dependencies.database.delete(sessions).where(eq(sessions.id, sessionId));
  dependencies.publisher.disconnectRoom(rooms.forSession(sessionId));
}
