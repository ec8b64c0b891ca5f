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
import {createItemNotFoundError} from '../library/errors.ts';
import {createTeamOnlyError} from '../library/teamOnly.ts';
import {lockAccount} from '../users/lockAccount.ts';
import {
  createDailyLimitError,
  createShareDeletedError,
  createShareIdTakenError,
  createVersionNotFoundError,
} from './errors.ts';
import {lockFollowedShare, logFollowUp} from './outcomes.ts';
import {presentShare, type SelectedShare} from './presentShare.ts';
import {findShare, shareColumns, sharedItemColumns} from './queries.ts';
import type {NewShare, Share} from './schemas.ts';

const SLUG_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

const {placeholder} = sql;

type ShareContent = Pick<SelectedShare, 'item' | 'versionId' | 'body'>;

const getContentQuery = definePreparedQuery(database =>
  database
    .select({
      item: sharedItemColumns,
      isTeamOnly: items.isTeamOnly,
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
  teamId: string,
  {itemId, versionId}: NewShare,
): Promise<ShareContent> {
  const contents = await getContentQuery(database).execute({teamId, itemId});
  if (contents[0]?.isTeamOnly) {
    throw createTeamOnlyError(itemId);
  }
  const content = versionId ? contents.find(row => row.versionId === versionId) : contents[0];
  if (content) {
    return content;
  }
  throw versionId && contents.length > 0
    ? createVersionNotFoundError(itemId, versionId)
    : createItemNotFoundError(itemId);
}

/** Inserts the share, with its activity if `isSent`, and returns what may refuse it. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the row type
function prepareInsertQuery(database: Database, isSent: boolean) {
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
  return (isSent ? database.with(activity) : database)
    .insert(shares)
    .values({
      ...sender,
      id: placeholder('id'),
      itemId: placeholder('itemId'),
      versionId: placeholder('versionId'),
      slug: placeholder('slug'),
      recipientName: placeholder('recipientName'),
      channel: placeholder('channel'),
      followUpShareId: placeholder('followUpShareId'),
      isSent,
    })
    .returning({
      ...shareColumns,
      earlierShareCount: database.$count(shares, isInLastDay),
      deletionCount: database.$count(deletedShares, isDeletedId),
    })
    .prepare(isSent ? 'insert_share' : 'reserve_share');
}

const getInsertQuery = definePreparedQuery(database => prepareInsertQuery(database, true));
const getReserveQuery = definePreparedQuery(database => prepareInsertQuery(database, false));

async function insertShare(
  {config, database}: Dependencies,
  caller: MemberCaller,
  input: NewShare,
): Promise<Share> {
  const userId = caller.user.id;
  const teamId = caller.team.id;
  const {isSent = true, followUpShareId = null} = input;
  const getQuery = isSent ? getInsertQuery : getReserveQuery;
  const content = await getShareContent(database, teamId, input);
  return database.transaction(async transaction => {
    // The lock makes simultaneous shares of one user count each other.
    await lockAccount(transaction, userId);
    const share = getOnlyRow(
      await getQuery(transaction).execute({
        id: input.id,
        userId,
        teamId,
        itemId: input.itemId,
        versionId: content.versionId,
        slug: generateRandomString(SLUG_ALPHABET, 8),
        recipientName: input.recipientName || null,
        channel: input.channel,
        followUpShareId,
      }),
    );
    if (share.deletionCount > 0) {
      throw createShareDeletedError(input.id);
    }
    if (share.earlierShareCount >= limits.sharesPerDay) {
      throw createDailyLimitError();
    }
    if (isSent) {
      await logFollowUp(transaction, {id: input.id, userId, followUpShareId});
    } else {
      // Refuses another user's share now, because a confirmation must not fail.
      await lockFollowedShare(transaction, {id: input.id, userId, followUpShareId});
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
