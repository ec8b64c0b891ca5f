import type {RateLimit} from '../../http/rateLimiter.ts';

export const unknownSlugsPerIpAddress: RateLimit = {
  name: 'unknown_slugs_per_ip_address',
  maxCount: 600,
  windowSec: 60,
  title: 'This network opened 600 unknown links in a minute. Please try again shortly.',
};
