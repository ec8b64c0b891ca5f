import {and, eq, gt, sql} from 'drizzle-orm';
import {generateRandomString} from '../../crypto.ts';
import type {Database} from '../../db/client.ts';
import {retryOnCollision} from '../../db/rows.ts';
import {activities, shares} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {limits} from '../../limits.ts';
import {createItemNotFoundError} from '../library/errors.ts';
import {getItem} from '../library/queries.ts';
import {logFollowUp} from './marks.ts';
import {selectShares} from './queries.ts';
import type {NewShare, Share} from './schemas.ts';

const SLUG_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

async function resolveVersionId(
  database: Database,
  teamId: string,
  input: NewShare,
): Promise<string | null> {
  const item = await getItem(database, teamId, input.itemId);
  if (item.status !== 'published') {
    throw createItemNotFoundError(item.id);
  }
  if (input.versionId && !item.versions.some(version => version.id === input.versionId)) {
    throw new ApiError({
      status: 404,
      code: 'version_not_found',
      title: 'That version is no longer in the library.',
      detail: `Item ${item.id} has no version with id ${input.versionId}`,
    });
  }
  return input.versionId ?? item.versions[0]?.id ?? null;
}

async function assertDailyLimit(database: Database, userId: string): Promise<void> {
  const filter = and(
    eq(shares.userId, userId),
    gt(shares.createdAt, sql`now() - interval '1 day'`),
  );
  if ((await database.$count(shares, filter)) >= limits.sharesPerDay) {
    throw new ApiError({
      status: 429,
      code: 'rate_limited',
      title: 'You can send 2,000 shares a day. Please try again tomorrow.',
      detail: `The user created ${limits.sharesPerDay} shares in the last 24 hours`,
    });
  }
}

async function insertShare(
  database: Database,
  caller: MemberCaller,
  input: NewShare,
): Promise<void> {
  const owner = {userId: caller.user.id, teamId: caller.team.id};
  const versionId = await resolveVersionId(database, owner.teamId, input);
  await assertDailyLimit(database, owner.userId);
  await retryOnCollision('shares_slug_unique', () =>
    database.transaction(async transaction => {
      const slug = generateRandomString(SLUG_ALPHABET, 8);
      const insertion = await transaction
        .insert(shares)
        .values({...input, ...owner, versionId, slug, recipientName: input.recipientName || null})
        .onConflictDoNothing({target: shares.id});
      if (insertion.rowCount === 1) {
        await transaction.insert(activities).values({...owner, shareId: input.id, kind: 'share'});
        if (input.followUpShareId) {
          await logFollowUp(transaction, owner.userId, input.followUpShareId);
        }
      }
    }),
  );
}

/** Creates the share once: a repeated `input.id` returns the existing share. */
export async function createShare(
  dependencies: Dependencies,
  caller: MemberCaller,
  input: NewShare,
): Promise<Share> {
  const {database} = dependencies;
  if ((await database.$count(shares, eq(shares.id, input.id))) === 0) {
    await insertShare(database, caller, input);
  }
  const [share] = await selectShares(dependencies, caller.user.id, eq(shares.id, input.id), 1);
  if (!share) {
    throw new ApiError({
      status: 409,
      code: 'share_id_taken',
      title: "We couldn't create that link. Please try again.",
      detail: `body.id ${input.id} belongs to another user's share`,
    });
  }
  return share;
}
