import {and, eq, isNotNull} from 'drizzle-orm';
import {z} from 'zod';
import {computeHmac} from '../../crypto.ts';
import type {Database} from '../../db/client.ts';
import {sessions, signInCodes, users} from '../../db/schema/accounts.ts';
import {pushMessages} from '../../db/schema/notifications.ts';
import {shares} from '../../db/schema/shares.ts';
import {subscriptions} from '../../db/schema/subscriptions.ts';
import {isActiveMembership, memberships} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {Caller} from '../../http/caller.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';
import {rooms} from '../../realtime/rooms.ts';
import {deleteAuthorPosts, publishPostDeletions} from '../feed/service.ts';
import {deleteMembership, publishRosterChange} from '../teams/members.ts';
import {lockAccount} from './lockAccount.ts';

/** Longer than Node's request timeout of 5 minutes. */
const SECOND_ERASURE_DELAY_SEC = 10 * 60;

/** Shares and activities stay, without names, so that links work and team totals hold. */
async function erasePersonalData(transaction: Database, userId: string): Promise<void> {
  // Foreign keys extend these two to device tokens, favorites and streaks.
  await transaction.delete(sessions).where(eq(sessions.userId, userId));
  await transaction.delete(memberships).where(eq(memberships.userId, userId));
  await transaction
    .update(shares)
    .set({recipientName: null})
    .where(and(eq(shares.userId, userId), isNotNull(shares.recipientName)));
  await transaction.delete(pushMessages).where(eq(pushMessages.userId, userId));

  const isOwnSubscription = eq(subscriptions.userId, userId);
  await transaction
    .delete(subscriptions)
    .where(and(isOwnSubscription, eq(subscriptions.source, 'user_grant')));
  // The store keeps billing, so a new account can claim the purchase.
  await transaction.update(subscriptions).set({userId: null}).where(isOwnSubscription);
}

/** Erases what was written by requests that had passed their access check before the deletion. */
export function runErasePersonalDataJob({database}: Dependencies, payload: unknown): Promise<void> {
  const {userId} = z.object({userId: z.uuid()}).parse(payload);
  return database.transaction(transaction => erasePersonalData(transaction, userId));
}

export async function deleteAccount(
  dependencies: Dependencies,
  user: Caller['user'],
): Promise<void> {
  const {config, database, publisher} = dependencies;
  const userId = user.id;
  const {teamId, deletedPosts} = await database.transaction(async transaction => {
    await lockAccount(transaction, userId);
    const [membership] = await transaction
      .select()
      .from(memberships)
      .where(and(eq(memberships.userId, userId), isActiveMembership));
    if (membership) {
      await deleteMembership(transaction, membership.teamId, userId);
    }
    await transaction
      .update(users)
      .set({email: null, displayName: null, deletedAt: new Date()})
      .where(eq(users.id, userId));
    await transaction
      .delete(signInCodes)
      .where(eq(signInCodes.emailHash, computeHmac(config.SECRET_KEY, user.email)));
    await erasePersonalData(transaction, userId);
    await enqueueJob(
      transaction,
      'erasePersonalData',
      {userId},
      {delaySec: SECOND_ERASURE_DELAY_SEC},
    );
    return {teamId: membership?.teamId, deletedPosts: await deleteAuthorPosts(transaction, userId)};
  });
  publisher.disconnectRoom(rooms.forAccount(userId));
  publishPostDeletions(publisher, deletedPosts);
  if (teamId) {
    publishRosterChange(dependencies, teamId);
  }
}
