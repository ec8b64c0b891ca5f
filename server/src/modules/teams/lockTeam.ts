import {and, eq} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {isActiveMembership, memberships, teams, type TeamRow} from '../../db/schema/teams.ts';
import {accessProblems} from '../../http/access.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {listPermissions, type Permission} from '../../permissions.ts';
import {runTeamTransaction} from './runTeamTransaction.ts';

/** Serializes `transaction` with every other change of the team's members or leader. */
export async function lockTeam(
  transaction: Database,
  teamId: string,
): Promise<TeamRow | undefined> {
  const [team] = await transaction
    .select()
    .from(teams)
    .where(eq(teams.id, teamId))
    .for('no key update');
  return team;
}

/** Checks again under the team's lock, because a role can change after the request's access check. */
export async function assertPermission(
  transaction: Database,
  team: TeamRow,
  userId: string,
  permission: Permission,
): Promise<void> {
  const [membership = null] = await transaction
    .select()
    .from(memberships)
    .where(
      and(eq(memberships.teamId, team.id), eq(memberships.userId, userId), isActiveMembership),
    );
  if (!listPermissions(team, membership).includes(permission)) {
    throw new ApiError(accessProblems.permission);
  }
}

/** Runs `operation` under the team's lock, if the caller still has `permission`. */
export function runWithPermission<Result>(
  database: Database,
  caller: MemberCaller,
  permission: Permission,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return runTeamTransaction(database, caller.team.id, async transaction => {
    const team = await lockTeam(transaction, caller.team.id);
    if (!team) {
      throw new ApiError(accessProblems.membership);
    }
    await assertPermission(transaction, team, caller.user.id, permission);
    return operation(transaction);
  });
}
