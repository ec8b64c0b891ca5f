import {and, eq, sql} from 'drizzle-orm';
import {getLocalDate} from '../../calendar.ts';
import type {Database} from '../../db/client.ts';
import {activities, shares, type ShareRow} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import {editShare, lockShare} from './editShare.ts';
import type {ShareDetail} from './schemas.ts';

/** A mark is a timestamp on the share together with one activity of this kind. */
const columnByKind = {follow_up: 'followedUpAt', conversion: 'convertedAt'} as const;

type MarkKind = keyof typeof columnByKind;

async function addMark(transaction: Database, share: ShareRow, kind: MarkKind): Promise<void> {
  const column = columnByKind[kind];
  if (share[column] !== null) {
    return;
  }
  const {id: shareId, userId, teamId} = share;
  await transaction
    .update(shares)
    .set({[column]: sql`now()`})
    .where(eq(shares.id, shareId));
  await transaction.insert(activities).values({shareId, userId, teamId, kind});
}

async function removeMark(transaction: Database, share: ShareRow, kind: MarkKind): Promise<void> {
  await transaction
    .update(shares)
    .set({[columnByKind[kind]]: null})
    .where(eq(shares.id, share.id));
  await transaction
    .delete(activities)
    .where(and(eq(activities.shareId, share.id), eq(activities.kind, kind)));
}

/**
 * Marks a share as followed up inside the caller's `transaction`. A share that was deleted, such as
 * while its follow-up waited for a connection, is skipped.
 */
export async function logFollowUp(
  transaction: Database,
  userId: string,
  shareId: string,
): Promise<void> {
  if ((await transaction.$count(shares, eq(shares.id, shareId))) > 0) {
    await addMark(transaction, await lockShare(transaction, userId, shareId), 'follow_up');
  }
}

export function markShare(
  dependencies: Dependencies,
  userId: string,
  shareId: string,
  kind: MarkKind,
): Promise<ShareDetail> {
  return editShare(dependencies, userId, shareId, (transaction, share) =>
    addMark(transaction, share, kind),
  );
}

export function unmarkFollowUp(
  dependencies: Dependencies,
  userId: string,
  shareId: string,
): Promise<ShareDetail> {
  return editShare(dependencies, userId, shareId, (transaction, share) =>
    removeMark(transaction, share, 'follow_up'),
  );
}

/** Allowed only on the day of the conversion in `timeZone`. */
export function unmarkConversion(
  dependencies: Dependencies,
  userId: string,
  shareId: string,
  timeZone: string,
): Promise<ShareDetail> {
  return editShare(dependencies, userId, shareId, async (transaction, share) => {
    const conversionDate = share.convertedAt && getLocalDate(share.convertedAt, timeZone);
    if (conversionDate && conversionDate < getLocalDate(new Date(), timeZone)) {
      throw new ApiError({
        status: 409,
        code: 'conversion_final',
        title: 'A conversion can only be undone on the day you marked it.',
        detail: `Share ${shareId} was converted on ${conversionDate} in ${timeZone}`,
      });
    }
    await removeMark(transaction, share, 'conversion');
  });
}
