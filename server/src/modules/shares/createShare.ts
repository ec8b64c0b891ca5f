import {and, asc, eq, gt, sql} from 'drizzle-orm';
import {generateRandomString} from '../../crypto.ts';
import type {Database} from '../../db/client.ts';
import {definePreparedQuery} from '../../db/definePreparedQuery.ts';
import {getOnlyRow, isUniqueViolation, retryOnCollision} from '../../db/rows.ts';
import {items, versions} from '../../db/schema/library.ts';
import {activities, deletedShares, shares} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {limits} from '../../limits.ts';
import {createContactNotFoundError} from '../contacts/errors.ts';
import {buildRecipientUpsert} from '../contacts/service.ts';
import {createItemNotFoundError} from '../library/errors.ts';
import {createTeamOnlyError} from '../library/teamOnly.ts';
import {assertMemberFieldsFilled} from '../memberFields/values.ts';
import {lockAccount} from '../users/lockAccount.ts';
import {
  createDailyLimitError,
  createShareDeletedError,
  createShareIdTakenError,
  createVersionNotFoundError,
} from './errors.ts';
import {presentShare, type SelectedShare} from './presentShare.ts';
import {findShare, shareColumns, sharedItemColumns} from './queries.ts';
import {findLatestShare, resolveRecipient} from './recipients.ts';
import type {NewShare, Share} from './schemas.ts';
import {lockFollowedShare, logFollowUp} from './sentFollowUps.ts';

const SLUG_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

const {placeholder} = sql;

type ShareContent = Pick<SelectedShare, 'item' | 'versionId' | 'body'>;

const getContentQuery = definePreparedQuery(database =>
  database
    .select({
      item: sharedItemColumns,
      isTeamOnly: items.isTeamOnly,
      linkUrl: items.url,
      guideBody: items.guideBody,
      versionId: versions.id,
      body: versions.body,
    })
    .from(items)
    .leftJoin(versions, eq(versions.itemId, items.id))
    .where(
      and(
        eq(items.id, placeholder('itemId')),
        eq(items.teamId, placeholder('teamId')),
        eq(items.status, 'published'),
      ),
    )
    .orderBy(asc(versions.sortIndex))
    .prepare('list_share_contents'),
);

/** The published item with the version that `input` names, or else its first. */
async function getShareContent(
  database: Database,
  caller: MemberCaller,
  {itemId, versionId}: NewShare,
): Promise<ShareContent> {
  const contents = await getContentQuery(database).execute({teamId: caller.team.id, itemId});
  if (contents[0]?.isTeamOnly) {
    throw createTeamOnlyError(itemId);
  }
  const content = versionId ? contents.find(row => row.versionId === versionId) : contents[0];
  if (content) {
    const {item, body, linkUrl, guideBody} = content;
    const title = item.recipientTitle ?? item.title;
    await assertMemberFieldsFilled(database, caller, [title, body, linkUrl, guideBody]);
    return content;
  }
  throw versionId && contents.length > 0
    ? createVersionNotFoundError(itemId, versionId)
    : createItemNotFoundError(itemId);
}

/** Inserts the share with its contact, and its activity if `isSent`. It returns what may refuse it. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the row type
function prepareInsertQuery(database: Database, isSent: boolean, hasContact: boolean) {
  const sender = {userId: placeholder('userId'), teamId: placeholder('teamId')};
  const activity = database
    .$with('activity')
    .as(database.insert(activities).values({...sender, shareId: placeholder('id'), kind: 'share'}));
  const isInLastDay = and(
    eq(shares.userId, sender.userId),
    gt(shares.createdAt, sql`now() - interval '1 day'`),
  );
  const isDeletedId = and(
    eq(deletedShares.userId, sender.userId),
    eq(deletedShares.shareId, placeholder('id')),
  );
  const recipient = buildRecipientUpsert(database, isSent);
  return database
    .with(...(isSent ? [activity] : []), ...(hasContact ? [recipient] : []))
    .insert(shares)
    .values({
      ...sender,
      id: placeholder('id'),
      itemId: placeholder('itemId'),
      versionId: placeholder('versionId'),
      slug: placeholder('slug'),
      contactId: placeholder('contactId'),
      recipientName: placeholder('recipientName'),
      channel: placeholder('channel'),
      followUpShareId: placeholder('followUpShareId'),
      isSent,
    })
    .returning({
      ...shareColumns,
      earlierShareCount: database.$count(shares, isInLastDay),
      deletionCount: database.$count(deletedShares, isDeletedId),
      isOwnContact: hasContact
        ? sql<boolean>`exists (select from ${recipient})`
        : sql<boolean>`true`,
    })
    .prepare(`${isSent ? 'insert' : 'reserve'}_${hasContact ? 'named' : 'unnamed'}_share`);
}

const getInsertQueries = definePreparedQuery(database => ({
  sent: {
    named: prepareInsertQuery(database, true, true),
    unnamed: prepareInsertQuery(database, true, false),
  },
  reserved: {
    named: prepareInsertQuery(database, false, true),
    unnamed: prepareInsertQuery(database, false, false),
  },
}));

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

async function insertShare(
  {config, database}: Dependencies,
  caller: MemberCaller,
  input: NewShare,
): Promise<Share> {
  const userId = caller.user.id;
  const teamId = caller.team.id;
  const {isSent = true} = input;
  const content = await getShareContent(database, caller, input);
  return database.transaction(async transaction => {
    // The lock makes simultaneous shares of one user count each other.
    await lockAccount(transaction, userId);
    const followUpShareId = await resolveFollowUpShareId(transaction, userId, input);
    // This also refuses another user's share for a reserved link, whose confirmation must not fail.
    const followedShare = await lockFollowedShare(transaction, {userId, followUpShareId});
    const recipient = await resolveRecipient(transaction, userId, input, followedShare);
    const queries = getInsertQueries(transaction)[isSent ? 'sent' : 'reserved'];
    const share = getOnlyRow(
      await queries[recipient.contactId ? 'named' : 'unnamed'].execute({
        ...recipient,
        id: input.id,
        userId,
        teamId,
        itemId: input.itemId,
        versionId: content.versionId,
        slug: generateRandomString(SLUG_ALPHABET, 8),
        channel: input.channel,
        followUpShareId,
      }),
    );
    if (recipient.contactId && !share.isOwnContact) {
      throw createContactNotFoundError(recipient.contactId);
    }
    if (share.deletionCount > 0) {
      throw createShareDeletedError(input.id);
    }
    if (share.earlierShareCount >= limits.sharesPerDay) {
      throw createDailyLimitError();
    }
    if (isSent) {
      await logFollowUp(transaction, {id: input.id, userId, followUpShareId});
    }
    return presentShare(config, caller, Object.assign(share, content));
  });
}

/** Creates the share once: a repeated `input.id` returns the existing share, despite any refusal. */
export async function createShare(
  dependencies: Dependencies,
  caller: MemberCaller,
  input: NewShare,
): Promise<Share> {
  try {
    return await retryOnCollision('shares_slug_unique', () =>
      insertShare(dependencies, caller, input),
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
