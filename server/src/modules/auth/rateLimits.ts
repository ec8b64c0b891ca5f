import type {RateLimit} from '../../http/rateLimiter.ts';
import {CODE_LIFETIME_MINUTES} from './signInCodes.ts';

const CODE_WINDOW_MINUTES = 15;

// A limit for an email and a network stops one stranger. The higher limit for the email alone stops
// many, and one stranger cannot use it up to keep the email's owner out.

export const codesPerEmailAndNetwork: RateLimit = {
  name: 'codes_per_email_and_network',
  maxCount: 5,
  windowSec: CODE_WINDOW_MINUTES * 60,
  formatTitle: maxCount =>
    `You can ask for ${maxCount} codes in ${CODE_WINDOW_MINUTES} minutes. Use the latest one, or try again shortly.`,
};

export const codesPerEmail: RateLimit = {
  ...codesPerEmailAndNetwork,
  name: 'codes_per_email',
  maxCount: 20,
};

/** High, because a team event puts many users behind one network address. */
export const codesPerIpAddress: RateLimit = {
  name: 'codes_per_ip_address',
  maxCount: 1_000,
  windowSec: 60 * 60,
  formatTitle: maxCount =>
    `This network has asked for ${maxCount} codes in the last hour. Please try again later.`,
};

export const wrongCodesPerEmailAndNetwork: RateLimit = {
  name: 'wrong_codes_per_email_and_network',
  maxCount: 20,
  windowSec: 24 * 60 * 60,
  formatTitle: maxCount =>
    `A wrong code was entered ${maxCount} times today. Please try again tomorrow.`,
};

/** A day of guessing succeeds with a probability of 1 in 10,000. */
export const wrongCodesPerEmail: RateLimit = {
  ...wrongCodesPerEmailAndNetwork,
  name: 'wrong_codes_per_email',
  maxCount: 100,
};

export const attemptsPerCodeAndNetwork: RateLimit = {
  name: 'attempts_per_code_and_network',
  maxCount: 5,
  windowSec: CODE_LIFETIME_MINUTES * 60,
  formatTitle: maxCount => `A code allows ${maxCount} tries. Ask for a new one.`,
};
