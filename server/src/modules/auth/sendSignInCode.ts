import pTimeout from 'p-timeout';
import {generateRandomString} from '../../crypto.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {RateLimitUse} from '../../http/rateLimiter.ts';
import {codesPerEmail, codesPerEmailAndNetwork, codesPerIpAddress} from './rateLimits.ts';
import {CODE_LIFETIME_MINUTES, storeSignInCode} from './signInCodes.ts';

/** Shorter than the app's request timeout, so that the user sees the server's own message. */
const REPLY_TIMEOUT_MS = 12_000;

async function deliverCode(
  dependencies: Dependencies,
  email: string,
  network: string,
): Promise<void> {
  const {logger, mailer, rateLimiter} = dependencies;
  const limitUses: RateLimitUse[] = [
    [codesPerIpAddress, network],
    [codesPerEmailAndNetwork, `${email} ${network}`],
    [codesPerEmail, email],
  ];
  await rateLimiter.consumeAll(limitUses);

  // Stored first, because the email can arrive before SMTP acknowledges it.
  const code = generateRandomString('0123456789', 6);
  const restorePreviousCode = await storeSignInCode(dependencies, email, code);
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
    await restorePreviousCode();
    await rateLimiter.refundAll(limitUses);
    throw new ApiError({
      status: 503,
      code: 'email_not_sent',
      title: "We couldn't send the email. Check the address and try again.",
      detail: 'The server at SMTP_URL did not accept the message',
    });
  }
}

/** A delivery that outlasts the request continues, and its code works. */
export function sendSignInCode(
  dependencies: Dependencies,
  email: string,
  network: string,
): Promise<void> {
  return pTimeout(deliverCode(dependencies, email, network), {
    milliseconds: REPLY_TIMEOUT_MS,
    message: new ApiError({
      status: 503,
      code: 'email_delayed',
      title: 'The email is taking longer than usual. Its code will work when it arrives.',
      detail: `The server at SMTP_URL did not acknowledge the message in ${REPLY_TIMEOUT_MS} ms`,
    }),
  });
}
