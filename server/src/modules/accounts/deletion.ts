import {and, eq} from 'drizzle-orm';
import {z} from 'zod';
import type {Database} from '../../db/client.ts';
import {isActiveMembership, memberships} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {Caller} from '../../http/caller.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';
import {getAccountRoom} from '../../realtime/rooms.ts';
import {deleteUserSessions} from '../auth/sessions.ts';
import {deleteSignInCode} from '../auth/signInCodes.ts';
import {deleteAuthorPosts, publishPostDeletions} from '../feed/deletePosts.ts';
import {enqueueDirectoryDeletion} from '../media/jobQueue.ts';
import {clearLastEditor} from '../library/lastEditor.ts';
import {deleteUserFieldValues} from '../memberFields/values.ts';
import {anonymizeUserShares} from '../shares/anonymizeShares.ts';
import {releaseUserSubscriptions} from '../subscriptions/service.ts';
import {deleteMembership, deleteUserMemberships, publishMembersChange} from '../teams/members.ts';
import {retainRemovals} from '../teams/retainedRemovals.ts';
import {lockAccount} from '../users/lockAccount.ts';
import {anonymizeUser} from '../users/service.ts';

/** Longer than Node's request timeout of 5 minutes. */
const SECOND_ERASURE_DELAY_SEC = 10 * 60;

async function erasePersonalData(transaction: Database, userId: string): Promise<void> {
  await deleteUserSessions(transaction, userId);
  await deleteUserMemberships(transaction, userId);
  await clearLastEditor(transaction, userId);
  await deleteUserFieldValues(transaction, userId);
  await anonymizeUserShares(transaction, userId);
  await releaseUserSubscriptions(transaction, userId);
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
    await retainRemovals(transaction, config.SECRET_KEY, user);
    await anonymizeUser(transaction, userId);
    // The user's own directory holds their photo.
    await enqueueDirectoryDeletion(transaction, userId);
    await deleteSignInCode(transaction, config.SECRET_KEY, user.email);
    await erasePersonalData(transaction, userId);
    await enqueueJob(
      transaction,
      'erasePersonalData',
      {userId},
      {delaySec: SECOND_ERASURE_DELAY_SEC},
    );
    return {teamId: membership?.teamId, deletedPosts: await deleteAuthorPosts(transaction, userId)};
  });
  publisher.disconnectRoom(getAccountRoom(userId));
  publishPostDeletions(publisher, deletedPosts);
  if (teamId) {
    publishMembersChange(dependencies, teamId);
  }
}
