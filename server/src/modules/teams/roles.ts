import {eq} from 'drizzle-orm';
import {teams, type MembershipRow} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {getAccountRoom, getTeamRoom} from '../../realtime/rooms.ts';
import {getSubscription, isSubscribed} from '../subscriptions/status.ts';
import {createLeaderRequiredError} from './errors.ts';
import {disconnectLeaders, saveRole} from './leadership.ts';
import {runWithPermission} from './lockTeam.ts';
import {getActiveMembership} from './members.ts';

export async function setMemberRole(
  {database, publisher}: Dependencies,
  caller: MemberCaller,
  userId: string,
  role: MembershipRow['role'],
): Promise<void> {
  const teamId = caller.team.id;
  await runWithPermission(database, caller, 'manageOwnership', async transaction => {
    if (userId === caller.user.id && role !== 'leader') {
      throw createLeaderRequiredError(userId);
    }
    await saveRole(transaction, await getActiveMembership(transaction, teamId, userId), role);
  });
  publisher.disconnectRoom(getAccountRoom(userId));
  disconnectLeaders(publisher, teamId);
}

/** The previous owner stays as a member. Co-leaders keep their role. */
export async function transferTeam(
  {database, publisher}: Dependencies,
  caller: MemberCaller,
  successorId: string,
): Promise<void> {
  const teamId = caller.team.id;
  await runWithPermission(database, caller, 'manageOwnership', async transaction => {
    const successor = await getActiveMembership(transaction, teamId, successorId);
    if (!isSubscribed(await getSubscription(transaction, successorId))) {
      throw new ApiError({
        status: 409,
        code: 'successor_not_subscribed',
        title: 'Only a member with an active subscription can lead the team.',
        detail: `User ${successorId} has no active or grace subscription`,
      });
    }
    await saveRole(transaction, caller.membership, 'member');
    await saveRole(transaction, successor, 'leader');
    await transaction.update(teams).set({leaderId: successorId}).where(eq(teams.id, teamId));
  });
  publisher.disconnectRoom(getAccountRoom(caller.user.id));
  publisher.disconnectRoom(getAccountRoom(successorId));
  disconnectLeaders(publisher, teamId);
  publisher.publishEvent(getTeamRoom(teamId), 'team:updated', {teamId});
}
