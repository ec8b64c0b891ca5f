import {sql} from 'drizzle-orm';
import {generateRandomString} from '../../crypto.ts';
import type {Database} from '../../db/client.ts';
import {prepareOnce} from '../../db/prepareOnce.ts';
import {getOnlyRow, retryOnCollision} from '../../db/rows.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {limits} from '../../limits.ts';
import {createItemNotFoundError} from '../library/errors.ts';
import {logFollowUp} from './marks.ts';
import {findShare} from './queries.ts';
import type {NewShare, Share} from './schemas.ts';

const SLUG_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

const errorFactories = {
  item_not_found: ({itemId}: NewShare) => createItemNotFoundError(itemId),
  version_not_found: ({itemId, versionId}: NewShare) =>
    new ApiError({
      status: 404,
      code: 'version_not_found',
      title: 'That version is no longer in the library.',
      detail: `Item ${itemId} has no version with id ${versionId}`,
    }),
  rate_limited: () =>
    new ApiError({
      status: 429,
      code: 'rate_limited',
      title: 'You can send 2,000 shares a day. Please try again tomorrow.',
      detail: `The user created ${limits.sharesPerDay} shares in the last 24 hours`,
    }),
  share_id_taken: ({id}: NewShare) =>
    new ApiError({
      status: 409,
      code: 'share_id_taken',
      title: "We couldn't create that link. Please try again.",
      detail: `body.id ${id} belongs to another user's share`,
    }),
};

type Refusal = keyof typeof errorFactories;

/** Checks the item, the version and the daily limit, and inserts the share with its activity. */
const getInsertQuery = prepareOnce(database => {
  const {placeholder} = sql;
  const userId = sql`${placeholder('userId')}::uuid`;
  const teamId = sql`${placeholder('teamId')}::uuid`;
  const itemId = sql`${placeholder('itemId')}::uuid`;
  const versionId = sql`${placeholder('versionId')}::uuid`;

  const version = database.$with('version', {}).as(sql`
    select id from versions where item_id = ${itemId} and id = coalesce(${versionId}, id)
    order by sort_index limit 1`);
  const checks = database.$with('checks', {refusal: sql<Refusal | null>`refusal`.as('refusal')})
    .as(sql`
    select case
      when not exists (
        select from items where id = ${itemId} and team_id = ${teamId} and status = 'published'
      ) then 'item_not_found'
      when ${versionId} is not null and not exists (select from version) then 'version_not_found'
      when ${limits.sharesPerDay} <= (
        select count(*) from shares
        where user_id = ${userId} and created_at > now() - interval '1 day'
      ) then 'rate_limited'
    end as refusal`);
  const share = database.$with('inserted_share', {}).as(sql`
    insert into shares (id, user_id, team_id, item_id, version_id, slug, recipient_name, channel)
    select ${placeholder('id')}, ${userId}, ${teamId}, ${itemId}, (select id from version),
      ${placeholder('slug')}, nullif(${placeholder('recipientName')}, ''), ${placeholder('channel')}
    from checks where refusal is null
    on conflict (id) do nothing
    returning id, user_id, team_id`);
  const activity = database.$with('inserted_activity', {}).as(sql`
    insert into activities (share_id, user_id, team_id, kind)
    select id, user_id, team_id, 'share' from inserted_share`);

  return database
    .with(version, checks, share, activity)
    .select({
      refusal: checks.refusal,
      isInserted: sql<boolean>`exists (select from inserted_share)`,
    })
    .from(checks)
    .prepare('insert_share');
});

async function insertShare(
  database: Database,
  caller: MemberCaller,
  input: NewShare,
): Promise<Refusal | null> {
  const {refusal, isInserted} = getOnlyRow(
    await getInsertQuery(database).execute({
      id: input.id,
      userId: caller.user.id,
      teamId: caller.team.id,
      itemId: input.itemId,
      versionId: input.versionId,
      slug: generateRandomString(SLUG_ALPHABET, 8),
      recipientName: input.recipientName,
      channel: input.channel,
    }),
  );
  if (isInserted && input.followUpShareId) {
    await logFollowUp(database, caller.user.id, input.followUpShareId);
  }
  return refusal;
}

/** Creates the share once: a repeated `input.id` returns the existing share, despite any refusal. */
export async function createShare(
  dependencies: Dependencies,
  caller: MemberCaller,
  input: NewShare,
): Promise<Share> {
  const {database} = dependencies;
  // Without a follow-up there is a single statement, which needs no transaction.
  const refusal = await retryOnCollision('shares_slug_unique', () =>
    input.followUpShareId
      ? database.transaction(transaction => insertShare(transaction, caller, input))
      : insertShare(database, caller, input),
  );
  const share = await findShare(dependencies, caller.user.id, input.id);
  if (!share) {
    throw errorFactories[refusal ?? 'share_id_taken'](input);
  }
  return share;
}
