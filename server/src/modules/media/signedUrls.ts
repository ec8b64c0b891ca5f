import {timingSafeEqual} from 'node:crypto';
import {z} from 'zod';
import {computeHmac} from '../../crypto.ts';

const HOUR_SEC = 3600;

/** Outlasts any playback, pauses included. */
const MIN_LIFETIME_SEC = 24 * HOUR_SEC;
export const MAX_URL_LIFETIME_SEC = MIN_LIFETIME_SEC + HOUR_SEC;

function computeSignature(
  secretKey: string,
  path: string,
  expires: string,
  membershipId?: string,
): string {
  const scope = membershipId === undefined ? path : `${path} ${membershipId}`;
  return computeHmac(secretKey, `url\n${scope}\n${expires}`);
}

/**
 * The expiry is rounded up to an hour, so that the URL repeats and clients can cache the file.
 * With `membershipId`, the file router serves the URL only while that membership is active.
 */
export function signPath(
  secretKey: string,
  path: string,
  {membershipId, nowMs = Date.now()}: {membershipId?: string; nowMs?: number} = {},
): {signedPath: string; expiresAt: Date} {
  const expires = Math.ceil((nowMs / 1000 + MIN_LIFETIME_SEC) / HOUR_SEC) * HOUR_SEC;
  const signature = computeSignature(secretKey, path, String(expires), membershipId);
  const membershipParameter = membershipId ? `&membershipId=${membershipId}` : '';
  return {
    signedPath: `${path}?expires=${expires}&signature=${signature}${membershipParameter}`,
    expiresAt: new Date(expires * 1000),
  };
}

const signedQuerySchema = z.object({
  expires: z.string(),
  signature: z.string(),
  membershipId: z.uuid().optional(),
});

export function hasValidSignature(secretKey: string, path: string, query: unknown): boolean {
  const {data} = signedQuerySchema.safeParse(query);
  if (!data) {
    return false;
  }
  const expected = Buffer.from(computeSignature(secretKey, path, data.expires, data.membershipId));
  const received = Buffer.from(data.signature);
  return (
    received.length === expected.length &&
    timingSafeEqual(received, expected) &&
    Number(data.expires) * 1000 > Date.now()
  );
}
