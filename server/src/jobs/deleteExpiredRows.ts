import {lt} from 'drizzle-orm';
import {signInCodes} from '../db/schema/accounts.ts';
import {rateLimits} from '../db/schema/rateLimits.ts';
import type {Dependencies} from '../dependencies.ts';

export async function deleteExpiredRows({database}: Dependencies): Promise<void> {
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date()));
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
