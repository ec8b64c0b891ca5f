import {and, eq, isNull, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {definePreparedQuery} from '../../db/definePreparedQuery.ts';
import {users} from '../../db/schema/accounts.ts';
import {accessProblems} from '../../http/access.ts';
import {ApiError} from '../../http/ApiError.ts';

const getLockQuery = definePreparedQuery(database =>
  database
    .select({id: users.id})
    .from(users)
    .where(and(eq(users.id, sql.placeholder('userId')), isNull(users.deletedAt)))
    .for('no key update')
    .prepare('lock_account'),
);

/**
 * Serializes `transaction` with the account's deletion. Returns false if the account is unknown
 * or deleted. Take this lock before a team's.
 */
export async function tryLockAccount(transaction: Database, userId: string): Promise<boolean> {
  return (await getLockQuery(transaction).execute({userId})).length === 1;
}

/** Like `tryLockAccount`, for the caller's account: throws a 401 if it was deleted meanwhile. */
export async function lockAccount(transaction: Database, userId: string): Promise<void> {
  if (!(await tryLockAccount(transaction, userId))) {
    throw new ApiError(accessProblems.session);
  }
}
