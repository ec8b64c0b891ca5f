import {and, eq, gte, isNotNull, ne, or, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {contacts} from '../../db/schema/contacts.ts';
import {activities, isSentShare, shares, type ShareRow} from '../../db/schema/shares.ts';
import {lockShare} from './editShare.ts';
import {recordFollowUp, undoActivities, type FollowUpMessage} from './outcomes.ts';
import {shareFilters} from './queries.ts';
import {filterRecipientShares} from './recipients.ts';
import {hasUnansweredClick} from './unansweredClicks.ts';

type FollowUpShare = FollowUpMessage & Pick<ShareRow, 'userId' | 'followUpShareId'>;

/** Undefined if there is none or it was deleted, such as while its follow-up waited offline. */
export async function lockFollowedShare(
  transaction: Database,
  {userId, followUpShareId}: Pick<FollowUpShare, 'userId' | 'followUpShareId'>,
): Promise<ShareRow | undefined> {
  if (followUpShareId && (await transaction.$count(shares, eq(shares.id, followUpShareId))) > 0) {
    return lockShare(transaction, userId, followUpShareId);
  }
  return undefined;
}

/** False for a person's first message, or a second about the same share, unless the person has a new reason for one. */
async function isFollowUpDue(
  transaction: Database,
  followedShare: ShareRow,
  message: FollowUpMessage,
): Promise<boolean> {
  const {followedUpAt, contactId} = followedShare;
  if (followedUpAt === null && followedShare.id !== message.id) {
    return true;
  }
  const isPendingShare = and(
    filterRecipientShares(followedShare),
    ne(shares.id, message.id),
    or(shareFilters.needs_follow_up, hasUnansweredClick),
  );
  if ((await transaction.$count(shares, isPendingShare)) > 0) {
    return true;
  }
  const hasReminder = isNotNull(contacts.reminderDate);
  return (
    contactId !== null &&
    (await transaction.$count(contacts, and(eq(contacts.id, contactId), hasReminder))) > 0
  );
}

/** Logs the follow-up that `followUp` carries, if any. Call it when `followUp` counts as sent. */
export async function logFollowUp(
  transaction: Database,
  followUp: FollowUpShare,
  sentAt?: Date,
): Promise<void> {
  const followedShare = await lockFollowedShare(transaction, followUp);
  if (followedShare?.isSent && (await isFollowUpDue(transaction, followedShare, followUp))) {
    await recordFollowUp(transaction, followedShare, followUp, sentAt);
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
  const filterLoggedBy = (message: FollowUpMessage): SQL | undefined =>
    and(eq(activities.shareId, followedShare.id), eq(activities.sourceShareId, message.id));
  if ((await transaction.$count(activities, filterLoggedBy(followUp))) === 0) {
    return;
  }
  await undoActivities(transaction, filterLoggedBy(followUp));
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
    await undoActivities(transaction, filterLoggedBy(laterFollowUp));
    await logFollowUp(transaction, laterFollowUp, laterFollowUp.createdAt);
  }
}
