import type {Request} from 'express';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import {getClientNetwork} from '../../http/clientNetwork.ts';
import type {RateLimit} from '../../http/rateLimiter.ts';
import {notices} from './notices.ts';

export const unknownSlugsPerIpAddress: RateLimit = {
  name: 'unknown_slugs_per_ip_address',
  maxCount: 600,
  windowSec: 60,
  formatTitle: maxCount =>
    `This network opened ${maxCount} unknown links in a minute. Please try again shortly.`,
};

/** Throws a 404, or a 429 once the request's address has tried too many unknown slugs. */
export async function refuseUnknownSlug(
  {rateLimiter}: Dependencies,
  request: Request,
): Promise<never> {
  await rateLimiter.consume(unknownSlugsPerIpAddress, getClientNetwork(request));
  throw new ApiError({
    status: 404,
    code: 'link_not_found',
    title: notices.linkNotFound.title,
    detail: 'No share has params.slug',
  });
}
