import type {RateLimit} from '../../http/rateLimiter.ts';

export const unknownSlugsPerIpAddress: RateLimit = {
  name: 'unknown_slugs_per_ip_address',
  maxCount: 600,
  windowSec: 60,
  formatTitle: maxCount =>
    `This network opened ${maxCount} unknown links in a minute. Please try again shortly.`,
};
