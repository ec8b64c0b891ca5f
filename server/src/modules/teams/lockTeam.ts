import {eq} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {teams, type TeamRow} from '../../db/schema/teams.ts';
import {accessProblems} from '../../http/access.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {MemberCaller} from '../../http/caller.ts';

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

/** Runs `operation` under the team's lock, unless the caller stopped leading it since the access check. */
export function runAsLeader<Result>(
  database: Database,
  caller: MemberCaller,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async transaction => {
    const team = await lockTeam(transaction, caller.team.id);
    if (team?.leaderId !== caller.user.id) {
      throw new ApiError(team ? accessProblems.leadership : accessProblems.membership);
    }
    return operation(transaction);
  });
}
