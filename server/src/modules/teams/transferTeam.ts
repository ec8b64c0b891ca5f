import {and, eq, inArray} from 'drizzle-orm';
import {memberships, teams} from '../../db/schema/teams.ts';
import {uploads} from '../../db/schema/uploads.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {getAccountRoom, getTeamRoom} from '../../realtime/rooms.ts';
import {discardUploads} from '../media/service.ts';
import {getSubscription, isSubscribed} from '../subscriptions/status.ts';
import {createMemberNotFoundError} from './errors.ts';
import {incrementLibraryRevision} from './libraryRevision.ts';
import {runWithPermission} from './lockTeam.ts';
import {filterByUser} from './members.ts';

export async function transferTeam(
  {database, publisher}: Dependencies,
  caller: MemberCaller,
  successorId: string,
): Promise<void> {
  const teamId = caller.team.id;
  await runWithPermission(database, caller, 'manageOwnership', async transaction => {
    const isSuccessor = filterByUser(teamId, successorId, 'active');
    if ((await transaction.$count(memberships, isSuccessor)) === 0) {
      throw createMemberNotFoundError(successorId);
    }
    if (!isSubscribed(await getSubscription(transaction, successorId))) {
      throw new ApiError({
        status: 409,
        code: 'successor_not_subscribed',
        title: 'Only a member with an active subscription can lead the team.',
        detail: `User ${successorId} has no active or grace subscription`,
      });
    }
    await transaction
      .update(memberships)
      .set({role: 'member'})
      .where(eq(memberships.id, caller.membership.id));
    await transaction.update(memberships).set({role: 'leader'}).where(isSuccessor);
    // Only the previous leader could finish these. Items report them, hence the new revision.
    await discardUploads(
      transaction,
      and(eq(uploads.teamId, teamId), inArray(uploads.status, ['uploading', 'ready'])),
    );
    await incrementLibraryRevision(transaction, teamId);
    await transaction.update(teams).set({leaderId: successorId}).where(eq(teams.id, teamId));
  });
  publisher.disconnectRoom(getAccountRoom(caller.user.id));
  publisher.disconnectRoom(getAccountRoom(successorId));
  publisher.publishEvent(getTeamRoom(teamId), 'team:updated', {teamId});
}
