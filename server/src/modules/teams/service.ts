import {eq} from 'drizzle-orm';
import type {Config} from '../../config.ts';
import {generateRandomString, generateToken} from '../../crypto.ts';
import type {Database} from '../../db/client.ts';
import {getOnlyRow, isUniqueViolation, retryOnCollision} from '../../db/rows.ts';
import {memberships, teams, type MembershipRow, type TeamRow} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import {rooms} from '../../realtime/rooms.ts';
import type {Team} from './schemas.ts';

/** A–Z and 2–9, without the look-alikes I and O. */
const JOIN_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

function generateInvite(): Pick<TeamRow, 'joinCode' | 'inviteToken'> {
  return {joinCode: generateRandomString(JOIN_CODE_ALPHABET, 6), inviteToken: generateToken(16)};
}

export function presentTeam(config: Config, team: TeamRow, viewerId: string): Team {
  const isLeader = team.leaderId === viewerId;
  return {
    ...team,
    joinCode: isLeader ? team.joinCode : null,
    inviteUrl: isLeader ? `${config.PUBLIC_URL}/join/${team.inviteToken}` : null,
  };
}

export async function insertMembership(
  database: Database,
  values: Pick<MembershipRow, 'teamId' | 'userId' | 'role'>,
): Promise<MembershipRow> {
  try {
    return getOnlyRow(await database.insert(memberships).values(values).returning());
  } catch (error) {
    if (isUniqueViolation(error, 'memberships_active_user_unique')) {
      throw new ApiError({
        status: 409,
        code: 'already_on_a_team',
        title: "You're already on a team. Leave it first.",
        detail: `User ${values.userId} has an active membership`,
      });
    }
    throw error;
  }
}

export async function createTeam(
  {config, database, publisher}: Dependencies,
  leaderId: string,
  name: string,
): Promise<Team> {
  const team = await retryOnCollision('teams_join_code_unique', () =>
    database.transaction(async transaction => {
      const values = {name, leaderId, ...generateInvite()};
      const row = getOnlyRow(await transaction.insert(teams).values(values).returning());
      await insertMembership(transaction, {teamId: row.id, userId: leaderId, role: 'leader'});
      return row;
    }),
  );
  publisher.disconnectRoom(rooms.forAccount(leaderId));
  return presentTeam(config, team, leaderId);
}

export async function joinTeam(
  {database, publisher}: Dependencies,
  userId: string,
  joinCode: string,
): Promise<MembershipRow> {
  const [team] = await database
    .select()
    .from(teams)
    .where(eq(teams.joinCode, joinCode.toUpperCase()));
  if (!team) {
    throw new ApiError({
      status: 404,
      code: 'invite_not_found',
      title: 'Code not found',
      detail: 'No team has body.joinCode',
    });
  }
  const membership = await insertMembership(database, {teamId: team.id, userId, role: 'member'});
  publisher.disconnectRoom(rooms.forAccount(userId));
  return membership;
}
