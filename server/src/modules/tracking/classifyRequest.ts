import type {IncomingHttpHeaders} from 'node:http';
import {isbot} from 'isbot';

export type UserAgentClass = 'bot' | 'human';

/** Samsung Messages fetches previews as this browser, which isbot does not flag. */
const SAMSUNG_MESSAGES =
  'Mozilla/5.0 (X11; Ubuntu; Linux i686; rv:24.0) Gecko/20100101 Firefox/24.0';

/** Browsers start with one of these. Background clients such as `OneOutlook/` do not. */
const BROWSER_PREFIX = /^(Mozilla|Opera)\//;

export function classifyUserAgent(userAgent: string): UserAgentClass {
  const isBrowser = BROWSER_PREFIX.test(userAgent) && userAgent !== SAMSUNG_MESSAGES;
  return isBrowser && !isbot(userAgent) ? 'human' : 'bot';
}

export function isPrefetch(headers: IncomingHttpHeaders): boolean {
  const purpose = headers['sec-purpose'] ?? headers.purpose ?? headers['x-moz'];
  return purpose?.includes('prefetch') ?? false;
}

/** Only a `human` request counts as an open. */
export function classifyRequest(method: string, headers: IncomingHttpHeaders): UserAgentClass {
  return method === 'GET' ? classifyUserAgent(headers['user-agent'] ?? '') : 'bot';
}
