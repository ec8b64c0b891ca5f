import {and, eq, gte, ne, sql, type SQL} from 'drizzle-orm';
import {getLocalDate} from '../../calendar.ts';
import type {Database} from '../../db/client.ts';
import {activities, isSentShare, shares, type ShareRow} from '../../db/schema/shares.ts';
import {memberships} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {deleteActivities} from './deleteActivities.ts';
import {editShare, lockShare} from './editShare.ts';
import {createShareNotSentError} from './errors.ts';
import type {ShareDetail} from './schemas.ts';

/** An outcome is a timestamp on the share together with one activity of this kind. */
const columnByKind = {follow_up: 'followedUpAt', conversion: 'convertedAt'} as const;

type OutcomeKind = keyof typeof columnByKind;

/** An outcome counts for the share's team only while its sender is on that team. */
async function getCreditedTeamId(transaction: Database, share: ShareRow): Promise<string | null> {
  const [membership] = await transaction
    .select({teamId: memberships.teamId})
    .from(memberships)
    .where(and(eq(memberships.userId, share.userId), eq(memberships.status, 'active')));
  return membership?.teamId === share.teamId ? share.teamId : null;
}

async function recordOutcome(
  transaction: Database,
  share: ShareRow,
  kind: OutcomeKind,
  {sourceShareId, at = sql`now()`}: {sourceShareId?: string; at?: Date | SQL} = {},
): Promise<void> {
  if (!share.isSent) {
    throw createShareNotSentError(share.id);
  }
  const column = columnByKind[kind];
  if (share[column] !== null) {
    return;
  }
  const {id: shareId, userId} = share;
  const teamId = await getCreditedTeamId(transaction, share);
  await transaction
    .update(shares)
    .set({[column]: at})
    .where(eq(shares.id, shareId));
  await transaction.insert(activities).values({shareId, userId, teamId, kind, sourceShareId, at});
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
  await deleteActivities(
    transaction,
    and(eq(activities.shareId, share.id), eq(activities.kind, kind)),
  );
}

type FollowUpShare = Pick<ShareRow, 'id' | 'userId' | 'followUpShareId'>;

/** Undefined if there is none or it was deleted, such as while its follow-up waited offline. */
export async function lockFollowedShare(
  transaction: Database,
  {userId, followUpShareId}: FollowUpShare,
): Promise<ShareRow | undefined> {
  if (followUpShareId && (await transaction.$count(shares, eq(shares.id, followUpShareId))) > 0) {
    return lockShare(transaction, userId, followUpShareId);
  }
  return undefined;
}

/** Marks the share that `followUp` follows up, if any. Call it when `followUp` counts as sent. */
export async function logFollowUp(
  transaction: Database,
  followUp: FollowUpShare,
  at?: Date,
): Promise<void> {
  const followedShare = await lockFollowedShare(transaction, followUp);
  if (followedShare?.isSent) {
    await recordOutcome(transaction, followedShare, 'follow_up', {sourceShareId: followUp.id, at});
  }
}

/**
 * Reverses `logFollowUp`. A follow-up that the user marked, or that another share logged, stays.
 * If a later share follows up the same one, the follow-up becomes that share's.
 */
export async function undoFollowUp(transaction: Database, followUp: ShareRow): Promise<void> {
  const followedShare = await lockFollowedShare(transaction, followUp);
  if (!followedShare) {
    return;
  }
  const isLoggedByFollowUp = and(
    eq(activities.shareId, followedShare.id),
    eq(activities.sourceShareId, followUp.id),
  );
  if ((await transaction.$count(activities, isLoggedByFollowUp)) === 0) {
    return;
  }
  await removeOutcome(transaction, followedShare, 'follow_up');
  const [laterFollowUp] = await transaction
    .select()
    .from(shares)
    .where(
      and(
        eq(shares.userId, followUp.userId),
        gte(shares.createdAt, followUp.createdAt),
        eq(shares.followUpShareId, followedShare.id),
        ne(shares.id, followUp.id),
        isSentShare,
      ),
    )
    .orderBy(shares.createdAt)
    .limit(1);
  if (laterFollowUp) {
    await logFollowUp(transaction, laterFollowUp, laterFollowUp.createdAt);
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
