import type {RateLimit} from '../../http/rateLimiter.ts';

export const codesPerEmail: RateLimit = {
  name: 'codes_per_email',
  maxCount: 5,
  windowSec: 15 * 60,
  formatTitle: maxCount =>
    `You can ask for ${maxCount} codes in 15 minutes. Use the latest one, or try again shortly.`,
};

/** High, because a team event puts many users behind one network address. */
export const codesPerIpAddress: RateLimit = {
  name: 'codes_per_ip_address',
  maxCount: 1_000,
  windowSec: 60 * 60,
  formatTitle: maxCount =>
    `This network has asked for ${maxCount} codes in the last hour. Please try again later.`,
};

export const wrongCodesPerEmail: RateLimit = {
  name: 'wrong_codes_per_email',
  maxCount: 20,
  windowSec: 24 * 60 * 60,
  formatTitle: maxCount =>
    `A wrong code was entered ${maxCount} times today. Please try again tomorrow.`,
};
