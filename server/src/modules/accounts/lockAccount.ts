import {and, eq, isNull} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {users} from '../../db/schema/accounts.ts';
import {accessProblems} from '../../http/access.ts';
import {ApiError} from '../../http/ApiError.ts';

/**
 * Serializes `transaction` with the account's deletion. Returns false if the account is unknown
 * or deleted. Take this lock before a team's.
 */
export async function tryLockAccount(transaction: Database, userId: string): Promise<boolean> {
  const rows = await transaction
    .select({id: users.id})
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deletedAt)))
    .for('no key update');
  return rows.length === 1;
}

/** Like `tryLockAccount`, for the caller's account: throws a 401 if it was deleted meanwhile. */
export async function lockAccount(transaction: Database, userId: string): Promise<void> {
  if (!(await tryLockAccount(transaction, userId))) {
    throw new ApiError(accessProblems.session);
  }
}
