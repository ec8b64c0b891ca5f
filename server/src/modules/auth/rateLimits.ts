import type {RateLimit} from '../../http/rateLimiter.ts';

export const codesPerEmail: RateLimit = {
  name: 'codes_per_email',
  maxCount: 5,
  windowSec: 15 * 60,
  title: 'You can ask for 5 codes in 15 minutes. Use the latest one, or try again shortly.',
};

/** High, because a team event puts many users behind one network address. */
export const codesPerIpAddress: RateLimit = {
  name: 'codes_per_ip_address',
  maxCount: 1_000,
  windowSec: 60 * 60,
  title: 'This network has asked for 1,000 codes in the last hour. Please try again later.',
};

export const wrongCodesPerEmail: RateLimit = {
  name: 'wrong_codes_per_email',
  maxCount: 20,
  windowSec: 24 * 60 * 60,
  title: 'A wrong code was entered 20 times today. Please try again tomorrow.',
};
