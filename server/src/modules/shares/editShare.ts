import {and, eq} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {shares, type ShareRow} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {lockAccount} from '../users/lockAccount.ts';
import {createShareNotFoundError} from './errors.ts';
import {getShare} from './queries.ts';
import type {ShareDetail} from './schemas.ts';

/** Returns the user's share. Opens and other edits wait until `transaction` ends. */
export async function lockShare(
  transaction: Database,
  userId: string,
  shareId: string,
): Promise<ShareRow> {
  const [share] = await transaction
    .select()
    .from(shares)
    .where(and(eq(shares.id, shareId), eq(shares.userId, userId)))
    .for('no key update');
  if (!share) {
    throw createShareNotFoundError(shareId);
  }
  return share;
}

type ShareEdit = (transaction: Database, share: ShareRow) => Promise<unknown>;

/** The account's lock comes first, because an edit may also write the contact and its other shares. */
export async function runWithLockedShare(
  database: Database,
  userId: string,
  shareId: string,
  applyEdit: ShareEdit,
): Promise<void> {
  await database.transaction(async transaction => {
    await lockAccount(transaction, userId);
    await applyEdit(transaction, await lockShare(transaction, userId, shareId));
  });
}

/** Runs `applyEdit` on the locked share in one transaction, and returns the result. */
export async function editShare(
  dependencies: Dependencies,
  caller: MemberCaller,
  shareId: string,
  applyEdit: ShareEdit,
): Promise<ShareDetail> {
  await runWithLockedShare(dependencies.database, caller.user.id, shareId, applyEdit);
  return getShare(dependencies, caller, shareId);
}
