import type {IncomingHttpHeaders} from 'node:http';
import {isbot, isbotMatch} from 'isbot';
import {memoize} from '../../memoize.ts';

/**
 * `human` counts as an open at once, and `bot` never does. `unconfirmed` may be a scanner or a
 * person: it is a `bot` event until the page's script reports that it is displayed.
 */
export type RequestClass = 'bot' | 'unconfirmed' | 'human';

/** Samsung Messages fetches previews as this browser, which isbot does not flag. */
const SAMSUNG_MESSAGES =
  'Mozilla/5.0 (X11; Ubuntu; Linux i686; rv:24.0) Gecko/20100101 Firefox/24.0';

/** Browsers start with one of these. Background clients such as `OneOutlook/` do not. */
const BROWSER_PREFIX = /^(Mozilla|Opera)\//;
const PHONE_OR_TABLET = /Android|iPhone|iPad|iPod|Mobi|Opera Mini/;
const ANDROID_MODEL = /^Mozilla\/5\.0 \(Linux;(?: U;)? Android [\d.]+; ([^)]+)\)/;

/** isbot takes a word in some phones' names, such as "Discovery" or "bot", for a crawler's. */
function isFlaggedForModelOnly(userAgent: string, flaggedText: string): boolean {
  const model = ANDROID_MODEL.exec(userAgent)?.[1];
  return !!model?.includes(flaggedText) && !isbot(userAgent.replaceAll(flaggedText, ''));
}

function matchUserAgent(userAgent: string): RequestClass {
  if (!BROWSER_PREFIX.test(userAgent) || userAgent === SAMSUNG_MESSAGES) {
    return 'bot';
  }
  const flaggedText = isbotMatch(userAgent);
  if (flaggedText === null) {
    return 'human';
  }
  return isFlaggedForModelOnly(userAgent, flaggedText) ? 'unconfirmed' : 'bot';
}

/** Few distinct strings make up most requests, and isbot's pattern is long. */
export const classifyUserAgent = memoize(500, matchUserAgent);

export function isKnownBot(headers: IncomingHttpHeaders): boolean {
  return classifyUserAgent(headers['user-agent'] ?? '') === 'bot';
}

export function isPrefetch(headers: IncomingHttpHeaders): boolean {
  const purpose = headers['sec-purpose'] ?? headers.purpose ?? headers['x-moz'];
  return purpose?.includes('prefetch') ?? false;
}

/**
 * Mail scanners copy a desktop browser's User-Agent, but not its `Sec-Fetch-Mode`. Browsers omit
 * that header over plain HTTP, and so does Safari before 16.4, so its absence proves nothing.
 */
export function classifyRequest(method: string, headers: IncomingHttpHeaders): RequestClass {
  const userAgent = headers['user-agent'] ?? '';
  const userAgentClass = method === 'GET' ? classifyUserAgent(userAgent) : 'bot';
  const mayBeScanner = headers['sec-fetch-mode'] !== 'navigate' && !PHONE_OR_TABLET.test(userAgent);
  return userAgentClass === 'human' && mayBeScanner ? 'unconfirmed' : userAgentClass;
}
