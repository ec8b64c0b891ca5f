import {and, eq, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {getOnlyRow, isUniqueViolation} from '../../db/rows.ts';
import {memberships, type MembershipRow} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {isTeamOwner} from '../../permissions.ts';
import {getAccountRoom, getPermissionRoom} from '../../realtime/rooms.ts';
import {
  createAlreadyOnTeamError,
  createLeaderRequiredError,
  createMemberNotFoundError,
} from './errors.ts';
import {discardLeaderUploads, disconnectLeaders, saveRole} from './leadership.ts';
import {lockTeam, runWithPermission} from './lockTeam.ts';
import {runTeamTransaction} from './runTeamTransaction.ts';

type MembershipStatus = MembershipRow['status'];

export function filterByStatus(teamId: string, status: MembershipStatus): SQL | undefined {
  return and(eq(memberships.teamId, teamId), eq(memberships.status, status));
}

export function filterByUser(
  teamId: string,
  userId: string,
  status: MembershipStatus,
): SQL | undefined {
  return and(filterByStatus(teamId, status), eq(memberships.userId, userId));
}

export async function getActiveMembership(
  database: Database,
  teamId: string,
  userId: string,
): Promise<MembershipRow> {
  const [membership] = await database
    .select()
    .from(memberships)
    .where(filterByUser(teamId, userId, 'active'));
  if (!membership) {
    throw createMemberNotFoundError(userId);
  }
  return membership;
}

export async function countMembers(
  database: Database,
  teamId: string,
  status: MembershipStatus,
): Promise<number> {
  return database.$count(memberships, filterByStatus(teamId, status));
}

/** Tells only those who can see the member list. */
export function publishMembersChange({publisher}: Dependencies, teamId: string): void {
  publisher.publishEvent(getPermissionRoom(teamId, 'manageMembers'), 'team:updated', {teamId});
}

export async function insertMembership(
  database: Database,
  values: Pick<MembershipRow, 'teamId' | 'userId' | 'role'>,
): Promise<MembershipRow> {
  try {
    return getOnlyRow(await database.insert(memberships).values(values).returning());
  } catch (error) {
    const constraintNames = ['memberships_active_user_unique', 'memberships_team_user_unique'];
    if (constraintNames.some(name => isUniqueViolation(error, name))) {
      throw createAlreadyOnTeamError(values.userId);
    }
    throw error;
  }
}

/** Deletes the user's active membership under the team's lock. Throws if they own the team. */
export async function deleteMembership(
  transaction: Database,
  teamId: string,
  userId: string,
): Promise<void> {
  const team = await lockTeam(transaction, teamId);
  if (team && isTeamOwner(team, userId)) {
    throw createLeaderRequiredError(userId);
  }
  const [membership] = await transaction
    .delete(memberships)
    .where(filterByUser(teamId, userId, 'active'))
    .returning();
  if (membership?.role === 'leader') {
    await discardLeaderUploads(transaction, membership);
  }
}

export async function leaveTeam(
  dependencies: Dependencies,
  {membership, team, user}: MemberCaller,
): Promise<void> {
  await runTeamTransaction(dependencies.database, team.id, transaction =>
    deleteMembership(transaction, team.id, user.id),
  );
  dependencies.publisher.disconnectRoom(getAccountRoom(user.id));
  publishMembersChange(dependencies, team.id);
  if (membership.role === 'leader') {
    disconnectLeaders(dependencies.publisher, team.id);
  }
}

function createOwnerOnlyRemovalError(userId: string): ApiError {
  return new ApiError({
    status: 403,
    code: 'member_is_leader',
    title: "Only the team's owner can remove a leader.",
    detail: `User ${userId} has the role "leader", and the caller does not own the team`,
  });
}

/** The membership stays, with status `removed`, which keeps the user from joining again. */
export async function removeMember(
  dependencies: Dependencies,
  caller: MemberCaller,
  userId: string,
): Promise<void> {
  const teamId = caller.team.id;
  const {role} = await runWithPermission(
    dependencies.database,
    caller,
    'manageMembers',
    async transaction => {
      const membership = await getActiveMembership(transaction, teamId, userId);
      if (membership.role === 'leader') {
        const team = await lockTeam(transaction, teamId);
        if (!team || !isTeamOwner(team, caller.user.id)) {
          throw createOwnerOnlyRemovalError(userId);
        }
        if (isTeamOwner(team, userId)) {
          throw createLeaderRequiredError(userId);
        }
        await saveRole(transaction, membership, 'member');
      }
      await transaction
        .update(memberships)
        .set({status: 'removed'})
        .where(eq(memberships.id, membership.id));
      return membership;
    },
  );
  if (role === 'leader') {
    disconnectLeaders(dependencies.publisher, teamId);
  }
  dependencies.publisher.disconnectRoom(getAccountRoom(userId));
  publishMembersChange(dependencies, caller.team.id);
}

export async function allowRejoin(
  dependencies: Dependencies,
  caller: MemberCaller,
  userId: string,
): Promise<void> {
  const {rowCount} = await runWithPermission(
    dependencies.database,
    caller,
    'manageMembers',
    async transaction =>
      transaction.delete(memberships).where(filterByUser(caller.team.id, userId, 'removed')),
  );
  if (rowCount === 0) {
    throw createMemberNotFoundError(userId);
  }
  publishMembersChange(dependencies, caller.team.id);
}

/** Foreign keys extend this to favorites and streaks. */
export async function deleteUserMemberships(transaction: Database, userId: string): Promise<void> {
  await transaction.delete(memberships).where(eq(memberships.userId, userId));
}
