import {inArray} from 'drizzle-orm';
import {ConfigurationError} from '../../config.ts';
import type {Database} from '../../db/client.ts';
import {teams} from '../../db/schema/teams.ts';
import {enqueueRoomDisconnection} from '../../realtime/disconnectRoomJob.ts';
import {getAllMembersRoom} from '../../realtime/rooms.ts';
import {selectUserId} from '../users/service.ts';

/** Covers the present and future members of the team that `leaderEmail` leads. Returns its name. */
export async function setTeamGrant(
  database: Database,
  leaderEmail: string,
  expiresAt: Date,
): Promise<string> {
  return database.transaction(async transaction => {
    const [team] = await transaction
      .update(teams)
      .set({grantExpiresAt: expiresAt})
      .where(inArray(teams.leaderId, selectUserId(transaction, leaderEmail)))
      .returning();
    if (!team) {
      throw new ConfigurationError(`--team-of: ${leaderEmail} leads no team`);
    }
    await enqueueRoomDisconnection(transaction, getAllMembersRoom(team.id));
    return team.name;
  });
}
