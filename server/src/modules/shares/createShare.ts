import type {Database} from '../../db/client.ts';
import {isUniqueViolation, retryOnCollision} from '../../db/rows.ts';
import {shares} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {limits} from '../../limits.ts';
import {createContactNotFoundError} from '../contacts/errors.ts';
import {lockAccount} from '../users/lockAccount.ts';
import {isDeletedId} from './deletedIds.ts';
import {deleteShare} from './deleteShare.ts';
import {createDailyLimitError, createShareDeletedError, createShareIdTakenError} from './errors.ts';
import {filterLastDayShares, insertShare, type ShareValues} from './insertShare.ts';
import {presentShare, type SelectedShare} from './presentShare.ts';
import {findShare} from './queries.ts';
import {findLatestShare, resolveRecipient} from './recipients.ts';
import type {NewShare, Share} from './schemas.ts';
import {lockFollowedShare, logFollowUp} from './sentFollowUps.ts';
import {getShareContent} from './shareContent.ts';

/**
 * Below this many shares in a day, a user cannot pass the limit without a lock either: that would
 * take as many simultaneous statements, and PostgreSQL has far fewer connections.
 */
const MAX_UNLOCKED_DAILY_COUNT = limits.sharesPerDay / 2;

type BaseValues = Omit<ShareValues, 'contactId' | 'recipientName' | 'followUpShareId'>;

/** A follow-up of a contact without shares, such as after a reminder, follows up itself. */
async function resolveFollowUpShareId(
  transaction: Database,
  userId: string,
  {id, contactId, followUpShareId, isFollowUp}: NewShare,
): Promise<string | null> {
  if (followUpShareId || !isFollowUp || !contactId) {
    return followUpShareId ?? null;
  }
  return (await findLatestShare(transaction, userId, contactId))?.id ?? id;
}

/** Undefined if the share needs `insertLockedShare`, which also names any refusal. */
async function insertUnlockedShare(
  dependencies: Dependencies,
  values: BaseValues,
  input: NewShare,
): Promise<SelectedShare | undefined> {
  if (input.followUpShareId || input.isFollowUp) {
    return undefined;
  }
  const {database} = dependencies;
  const {id, userId} = values;
  const recipient = await resolveRecipient(database, userId, input, undefined);
  const share = await insertShare(
    database,
    {...values, ...recipient, followUpShareId: null},
    MAX_UNLOCKED_DAILY_COUNT,
  );
  // A deletion that ran during the insert found no share, and the insert did not see it either.
  if (share && (await isDeletedId(database, userId, id))) {
    await deleteShare(dependencies, userId, id);
    throw createShareDeletedError(id);
  }
  return share;
}

async function insertLockedShare(
  transaction: Database,
  values: BaseValues,
  input: NewShare,
): Promise<SelectedShare> {
  const {id, userId, isSent} = values;
  // The lock makes simultaneous shares of one user count each other.
  await lockAccount(transaction, userId);
  if (await isDeletedId(transaction, userId, id)) {
    throw createShareDeletedError(id);
  }
  if ((await transaction.$count(shares, filterLastDayShares(userId))) >= limits.sharesPerDay) {
    throw createDailyLimitError();
  }
  const followUpShareId = await resolveFollowUpShareId(transaction, userId, input);
  // This also refuses another user's share for a reserved link, whose confirmation must not fail.
  const followedShare = await lockFollowedShare(transaction, {userId, followUpShareId});
  const recipient = await resolveRecipient(transaction, userId, input, followedShare);
  const share = await insertShare(
    transaction,
    {...values, ...recipient, followUpShareId},
    limits.sharesPerDay,
  );
  if (!share) {
    throw createContactNotFoundError(String(recipient.contactId));
  }
  if (isSent) {
    await logFollowUp(transaction, {id, userId, followUpShareId});
  }
  return share;
}

async function createNewShare(
  dependencies: Dependencies,
  caller: MemberCaller,
  input: NewShare,
): Promise<Share> {
  const {config, database} = dependencies;
  const {id, itemId, channel, isSent = true} = input;
  const content = await getShareContent(database, caller, input);
  const values = {
    id,
    itemId,
    channel,
    isSent,
    userId: caller.user.id,
    teamId: caller.team.id,
    versionId: content.versionId,
  };
  const share =
    (await insertUnlockedShare(dependencies, values, input)) ??
    (await database.transaction(transaction => insertLockedShare(transaction, values, input)));
  return presentShare(config, caller, share, content);
}

/** Creates the share once: a repeated `input.id` returns the existing share, despite any refusal. */
export async function createShare(
  dependencies: Dependencies,
  caller: MemberCaller,
  input: NewShare,
): Promise<Share> {
  try {
    return await retryOnCollision('shares_slug_unique', () =>
      createNewShare(dependencies, caller, input),
    );
  } catch (error) {
    const isIdTaken = isUniqueViolation(error, 'shares_pkey');
    const mayBeRepeated = isIdTaken || error instanceof ApiError;
    const existingShare = mayBeRepeated && (await findShare(dependencies, caller, input.id));
    if (existingShare) {
      return existingShare;
    }
    throw isIdTaken ? createShareIdTakenError(input.id) : error;
  }
}
