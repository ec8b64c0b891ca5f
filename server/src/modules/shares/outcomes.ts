import {and, eq, sql} from 'drizzle-orm';
import {getLocalDate} from '../../calendar.ts';
import type {Database} from '../../db/client.ts';
import {activities, shares, type ShareRow} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {editShare, lockShare} from './editShare.ts';
import type {ShareDetail} from './schemas.ts';

/** An outcome is a timestamp on the share together with one activity of this kind. */
const columnByKind = {follow_up: 'followedUpAt', conversion: 'convertedAt'} as const;

type OutcomeKind = keyof typeof columnByKind;

async function recordOutcome(
  transaction: Database,
  share: ShareRow,
  kind: OutcomeKind,
): Promise<void> {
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

async function removeOutcome(
  transaction: Database,
  share: ShareRow,
  kind: OutcomeKind,
): Promise<void> {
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
    await recordOutcome(transaction, await lockShare(transaction, userId, shareId), 'follow_up');
  }
}

export function markShare(
  dependencies: Dependencies,
  caller: MemberCaller,
  shareId: string,
  kind: OutcomeKind,
): Promise<ShareDetail> {
  return editShare(dependencies, caller, shareId, (transaction, share) =>
    recordOutcome(transaction, share, kind),
  );
}

export function unmarkFollowUp(
  dependencies: Dependencies,
  caller: MemberCaller,
  shareId: string,
): Promise<ShareDetail> {
  return editShare(dependencies, caller, shareId, (transaction, share) =>
    removeOutcome(transaction, share, 'follow_up'),
  );
}

/** Allowed only on the day of the conversion in `timeZone`. */
export function unmarkConversion(
  dependencies: Dependencies,
  caller: MemberCaller,
  shareId: string,
  timeZone: string,
): Promise<ShareDetail> {
  return editShare(dependencies, caller, shareId, async (transaction, share) => {
    const conversionDate = share.convertedAt && getLocalDate(share.convertedAt, timeZone);
    if (conversionDate && conversionDate < getLocalDate(new Date(), timeZone)) {
      throw new ApiError({
        status: 409,
        code: 'conversion_final',
        title: 'A conversion can only be undone on the day you marked it.',
        detail: `Share ${shareId} was converted on ${conversionDate} in ${timeZone}`,
      });
    }
    await removeOutcome(transaction, share, 'conversion');
  });
}
