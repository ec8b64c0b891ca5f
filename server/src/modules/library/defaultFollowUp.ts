import {and, eq, not} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {items} from '../../db/schema/library.ts';
import {teams, type TeamRow} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {getTeamRoom} from '../../realtime/rooms.ts';
import {setFollowUpItemId} from '../teams/followUpScript.ts';
import {runWithPermission} from '../teams/lockTeam.ts';

/** Null if the team has none, or if that script was deleted or can no longer be shared. */
export async function findDefaultFollowUpScriptId(
  database: Database,
  {id: teamId, followUpItemId}: Pick<TeamRow, 'id' | 'followUpItemId'>,
): Promise<string | null> {
  if (!followUpItemId) {
    return null;
  }
  const isShareableScript = and(
    eq(items.id, followUpItemId),
    eq(items.teamId, teamId),
    eq(items.type, 'script'),
    not(items.isTeamOnly),
  );
  return (await database.$count(items, isShareableScript)) > 0 ? followUpItemId : null;
}

/** Makes `itemId` the team's default, unless the team has one. `transaction` holds the team's lock. */
export async function setDefaultFollowUpScript(
  transaction: Database,
  teamId: string,
  itemId: string,
): Promise<void> {
  const team = getOnlyRow(await transaction.select().from(teams).where(eq(teams.id, teamId)));
  if (!(await findDefaultFollowUpScriptId(transaction, team))) {
    await setFollowUpItemId(transaction, teamId, itemId);
  }
}

export async function changeDefaultFollowUpScript(
  {database, publisher}: Dependencies,
  caller: MemberCaller,
  itemId: string | null,
): Promise<void> {
  const teamId = caller.team.id;
  await runWithPermission(database, caller, 'editLibrary', async transaction => {
    const changedTeam = {id: teamId, followUpItemId: itemId};
    if ((await findDefaultFollowUpScriptId(transaction, changedTeam)) !== itemId) {
      throw new ApiError({
        status: 404,
        code: 'item_not_found',
        title: 'Choose a script that your team can share.',
        detail: `body.itemId ${itemId} is not one of the team's shareable scripts`,
      });
    }
    await setFollowUpItemId(transaction, teamId, itemId);
  });
  publisher.publishEvent(getTeamRoom(teamId), 'team:updated', {teamId});
}
