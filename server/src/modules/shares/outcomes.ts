import {and, eq, inArray, isNull, lte, ne, or, type SQL} from 'drizzle-orm';
import {getLocalDate} from '../../calendar.ts';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {activities, shares, type ShareRow} from '../../db/schema/shares.ts';
import {memberships} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {cancelReminder, restoreReminder} from '../contacts/reminders.ts';
import {deleteActivities} from './deleteActivities.ts';
import {editShare} from './editShare.ts';
import {createShareNotSentError} from './errors.ts';
import {filterRecipientShares} from './recipients.ts';
import type {ShareDetail} from './schemas.ts';

// An outcome is a follow-up or a conversion. It is one activity on one share, and it clears the
// flag on all of that person's opened shares, each of which keeps the activity's ID for an undo.

type OutcomeKind = 'follow_up' | 'conversion';

/** The share that carries a follow-up. `createdAt` is set if its link was reserved earlier. */
export type FollowUpMessage = {id: string; createdAt?: Date};

/** An outcome counts for the share's team only while its sender is on that team. */
async function getCreditedTeamId(transaction: Database, share: ShareRow): Promise<string | null> {
  const [membership] = await transaction
    .select({teamId: memberships.teamId})
    .from(memberships)
    .where(and(eq(memberships.userId, share.userId), eq(memberships.status, 'active')));
  return membership?.teamId === share.teamId ? share.teamId : null;
}

async function insertOutcome(
  transaction: Database,
  share: ShareRow,
  values: {kind: OutcomeKind; sourceShareId?: string; at?: Date},
): Promise<{id: string; at: Date}> {
  if (!share.isSent) {
    throw createShareNotSentError(share.id);
  }
  const teamId = await getCreditedTeamId(transaction, share);
  return getOnlyRow(
    await transaction
      .insert(activities)
      .values({...values, shareId: share.id, userId: share.userId, teamId})
      .returning(),
  );
}

function filterClearedShares(share: ShareRow, at: Date): SQL | undefined {
  return and(
    filterRecipientShares(share),
    or(eq(shares.id, share.id), lte(shares.firstOpenedAt, at)),
  );
}

/** Logs a follow-up of the recipient of `share`. Without `message`, the user marked it. */
export async function recordFollowUp(
  transaction: Database,
  share: ShareRow,
  message?: FollowUpMessage,
  sentAt?: Date,
): Promise<void> {
  const {id: followUpId, at} = await insertOutcome(transaction, share, {
    kind: 'follow_up',
    sourceShareId: message?.id,
    at: sentAt,
  });
  await transaction
    .update(shares)
    .set({
      followedUpAt: at,
      followUpId,
      isFollowUpProvisional: message ? isNull(shares.firstOpenedAt) : false,
    })
    .where(
      and(
        filterClearedShares(share, at),
        isNull(shares.followedUpAt),
        message && ne(shares.id, message.id),
      ),
    );
  if (share.contactId) {
    await cancelReminder(transaction, share.contactId, {followUpId, startedAt: message?.createdAt});
  }
}

async function recordConversion(transaction: Database, share: ShareRow): Promise<void> {
  const {id: conversionId, at} = await insertOutcome(transaction, share, {kind: 'conversion'});
  await transaction
    .update(shares)
    .set({conversionId})
    .where(and(filterClearedShares(share, at), isNull(shares.conversionId)));
  await transaction
    .update(shares)
    .set({conversionId, convertedAt: at})
    .where(eq(shares.id, share.id));
}

/** Deletes the activities that match `filter`, and restores the flags and reminders that they cleared. */
export async function undoActivities(
  transaction: Database,
  filter: SQL | undefined,
): Promise<void> {
  const outcomes = await transaction
    .select({id: activities.id, contactId: shares.contactId})
    .from(activities)
    .innerJoin(shares, eq(shares.id, activities.shareId))
    .where(and(filter, ne(activities.kind, 'share')));
  if (outcomes.length > 0) {
    const ids = outcomes.map(outcome => outcome.id);
    await transaction
      .update(shares)
      .set({followedUpAt: null, followUpId: null})
      .where(inArray(shares.followUpId, ids));
    await transaction
      .update(shares)
      .set({conversionId: null})
      .where(inArray(shares.conversionId, ids));
  }
  for (const {id, contactId} of outcomes) {
    if (contactId) {
      await restoreReminder(transaction, contactId, id);
    }
  }
  await deleteActivities(transaction, filter);
}

function filterOutcomes(share: ShareRow, kind: OutcomeKind): SQL | undefined {
  return and(eq(activities.shareId, share.id), eq(activities.kind, kind));
}

/** Marking twice does nothing. */
export function markShare(
  dependencies: Dependencies,
  caller: MemberCaller,
  shareId: string,
  kind: OutcomeKind,
): Promise<ShareDetail> {
  return editShare(dependencies, caller, shareId, async (transaction, share) => {
    if (kind === 'follow_up' && share.followedUpAt === null) {
      await recordFollowUp(transaction, share);
    } else if (kind === 'conversion' && share.convertedAt === null) {
      await recordConversion(transaction, share);
    }
  });
}

export function unmarkFollowUp(
  dependencies: Dependencies,
  caller: MemberCaller,
  shareId: string,
): Promise<ShareDetail> {
  return editShare(dependencies, caller, shareId, async (transaction, share) => {
    if (share.followedUpAt === null) {
      return;
    }
    // A share that was followed up before contacts existed has no `followUpId`.
    const isShareFollowUp = share.followUpId
      ? eq(activities.id, share.followUpId)
      : and(filterOutcomes(share, 'follow_up'), isNull(activities.sourceShareId));
    await undoActivities(transaction, isShareFollowUp);
    await transaction.update(shares).set({followedUpAt: null}).where(eq(shares.id, shareId));
  });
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
    await undoActivities(transaction, filterOutcomes(share, 'conversion'));
    await transaction.update(shares).set({convertedAt: null}).where(eq(shares.id, shareId));
  });
}
