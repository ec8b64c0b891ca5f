import type {Dependencies} from '../dependencies.ts';
import {deleteExpiredRateLimits} from '../http/rateLimiter.ts';
import {deleteExpiredSignInCodes} from '../modules/auth/signInCodes.ts';

export async function deleteExpiredRows({database}: Dependencies): Promise<void> {
  await deleteExpiredSignInCodes(database);
  await deleteExpiredRateLimits(database);
}
