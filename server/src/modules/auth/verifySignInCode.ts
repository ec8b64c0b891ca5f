import {computeHmac, generateToken} from '../../crypto.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {RateLimitUse} from '../../http/rateLimiter.ts';
import {
  attemptsPerCodeAndNetwork,
  wrongCodesPerEmail,
  wrongCodesPerEmailAndNetwork,
} from './rateLimits.ts';
import type {CodeVerification, Session} from './schemas.ts';
import {createSession, findRecentSession} from './sessions.ts';
import {findPendingCodeHash, redeemSignInCode} from './signInCodes.ts';

const CODE_PATTERN = /^\d{6}$/;
const MISMATCH_DETAIL = 'body.code does not match an unexpired code for body.email';

function createInvalidCodeError(detail: string): ApiError {
  return new ApiError({
    status: 401,
    code: 'invalid_code',
    title: 'That code is wrong or has expired. Check it, or ask for a new one.',
    detail,
  });
}

/** With `attemptId`, a retry after a lost reply derives the same token and so finds its session. */
function deriveToken(secretKey: string, {email, code, attemptId}: CodeVerification): string {
  return attemptId
    ? computeHmac(secretKey, `session\n${attemptId}\n${email}\n${code}`)
    : generateToken(32);
}

export async function verifySignInCode(
  dependencies: Dependencies,
  verification: CodeVerification,
  network: string,
): Promise<Session> {
  const {config, database, rateLimiter} = dependencies;
  const {email, code} = verification;
  if (!CODE_PATTERN.test(code)) {
    throw createInvalidCodeError(
      `body.code is a string of length ${code.length}; expected 6 digits`,
    );
  }
  const token = deriveToken(config.SECRET_KEY, verification);
  const repeatedSession = await findRecentSession(database, email, token);
  if (repeatedSession) {
    return repeatedSession;
  }

  // Only an attempt that could succeed counts against the email.
  const codeHash = await findPendingCodeHash(dependencies, email);
  if (!codeHash) {
    throw createInvalidCodeError(MISMATCH_DETAIL);
  }
  await rateLimiter
    .consume(attemptsPerCodeAndNetwork, `${codeHash} ${network}`)
    .catch((error: unknown) => {
      throw error instanceof ApiError ? createInvalidCodeError(MISMATCH_DETAIL) : error;
    });
  const limitUses: RateLimitUse[] = [
    [wrongCodesPerEmailAndNetwork, `${email} ${network}`],
    [wrongCodesPerEmail, email],
  ];
  await rateLimiter.consumeAll(limitUses);

  const session = await database.transaction(async transaction =>
    (await redeemSignInCode(transaction, config.SECRET_KEY, email, code))
      ? createSession(transaction, email, token)
      : undefined,
  );
  if (!session) {
    throw createInvalidCodeError(MISMATCH_DETAIL);
  }
  await rateLimiter.refundAll(limitUses);
  return session;
}
