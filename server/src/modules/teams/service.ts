import {eq} from 'drizzle-orm';
import type {Config} from '../../config.ts';
import {generateToken} from '../../crypto.ts';
import {getOnlyRow, retryOnCollision} from '../../db/rows.ts';
import {teams, type TeamRow} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';
import {listPermissions, type Permission} from '../../permissions.ts';
import {
  getAccountRoom,
  getAllMembersRoom,
  getPermissionRoom,
  getTeamRoom,
} from '../../realtime/rooms.ts';
import {deleteTeamMedia} from '../media/service.ts';
import {lockAccount} from '../users/lockAccount.ts';
import {recordGoalChange} from './goals.ts';
import {generateJoinCode} from './joinCode.ts';
import {runWithPermission} from './lockTeam.ts';
import {insertMembership} from './members.ts';
import type {Team, TeamUpdate} from './schemas.ts';

type InviteColumns = Pick<TeamRow, 'joinCode' | 'inviteToken'>;

function generateInvite(): InviteColumns {
  return {joinCode: generateJoinCode(), inviteToken: generateToken(16)};
}

export function presentTeam(config: Config, team: TeamRow, permissions: Permission[]): Team {
  const canInvite = permissions.includes('manageMembers');
  return {
    ...team,
    joinCode: canInvite ? team.joinCode : null,
    inviteToken: canInvite ? team.inviteToken : null,
    inviteUrl: canInvite ? `${config.PUBLIC_URL}/join/${team.inviteToken}` : null,
  };
}

export async function createTeam(
  {config, database, publisher}: Dependencies,
  leaderId: string,
  name: string,
): Promise<Team> {
  const {team, membership} = await retryOnCollision('teams_join_code_unique', () =>
    database.transaction(async transaction => {
      await lockAccount(transaction, leaderId);
      const values = {name, leaderId, ...generateInvite()};
      const row = getOnlyRow(await transaction.insert(teams).values(values).returning());
      return {
        team: row,
        membership: await insertMembership(transaction, {
          teamId: row.id,
          userId: leaderId,
          role: 'leader',
        }),
      };
    }),
  );
  publisher.disconnectRoom(getAccountRoom(leaderId));
  return presentTeam(config, team, listPermissions(team, membership));
}

export async function updateTeam(
  {config, database, publisher}: Dependencies,
  caller: MemberCaller,
  update: TeamUpdate | InviteColumns,
): Promise<Team> {
  const teamId = caller.team.id;
  const team = await runWithPermission(database, caller, 'manageMembers', async transaction => {
    const teamFilter = eq(teams.id, teamId);
    const previousRow = getOnlyRow(await transaction.select().from(teams).where(teamFilter));
    const row = getOnlyRow(
      await transaction.update(teams).set(update).where(teamFilter).returning(),
    );
    await recordGoalChange(transaction, previousRow, row);
    return row;
  });
  const room =
    'joinCode' in update ? getPermissionRoom(teamId, 'manageMembers') : getTeamRoom(teamId);
  publisher.publishEvent(room, 'team:updated', {teamId});
  return presentTeam(config, team, caller.permissions);
}

/** Replaces the join code and the invite token together. */
export function regenerateInvite(dependencies: Dependencies, caller: MemberCaller): Promise<Team> {
  return retryOnCollision('teams_join_code_unique', () =>
    updateTeam(dependencies, caller, generateInvite()),
  );
}

/** Foreign keys delete the team's content. Shares stay, and their links show "Item removed". */
export async function deleteTeam(
  {database, publisher}: Dependencies,
  caller: MemberCaller,
): Promise<void> {
  const teamId = caller.team.id;
  await runWithPermission(database, caller, 'manageOwnership', async transaction => {
    await transaction.delete(teams).where(eq(teams.id, teamId));
    await deleteTeamMedia(transaction, teamId);
    await enqueueJob(transaction, 'detachTeamHistory', {teamId});
  });
  publisher.disconnectRoom(getAllMembersRoom(teamId));
}
