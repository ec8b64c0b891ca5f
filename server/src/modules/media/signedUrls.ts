import {timingSafeEqual} from 'node:crypto';
import {computeHmac} from '../../crypto.ts';

const HOUR_SEC = 3600;

/** Outlasts any playback, pauses included. */
const MIN_LIFETIME_SEC = 24 * HOUR_SEC;
export const MAX_URL_LIFETIME_SEC = MIN_LIFETIME_SEC + HOUR_SEC;

function computeSignature(secretKey: string, path: string, expires: string): string {
  return computeHmac(secretKey, `url\n${path}\n${expires}`);
}

/** The expiry is rounded up to an hour, so that the URL repeats and clients can cache the file. */
export function signPath(
  secretKey: string,
  path: string,
  nowMs = Date.now(),
): {signedPath: string; expiresAt: Date} {
  const expires = Math.ceil((nowMs / 1000 + MIN_LIFETIME_SEC) / HOUR_SEC) * HOUR_SEC;
  const signature = computeSignature(secretKey, path, String(expires));
  return {
    signedPath: `${path}?expires=${expires}&signature=${signature}`,
    expiresAt: new Date(expires * 1000),
  };
}

export function hasValidSignature(
  secretKey: string,
  path: string,
  {expires, signature}: Record<string, unknown>,
): boolean {
  if (typeof expires !== 'string' || typeof signature !== 'string') {
    return false;
  }
  const expected = Buffer.from(computeSignature(secretKey, path, expires));
  const received = Buffer.from(signature);
  return (
    received.length === expected.length &&
    timingSafeEqual(received, expected) &&
    Number(expires) * 1000 > Date.now()
  );
}
