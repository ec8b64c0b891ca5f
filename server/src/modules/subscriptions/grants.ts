import {and, eq, inArray, type SQLWrapper} from 'drizzle-orm';
import {ConfigurationError} from '../../config.ts';
import type {Database} from '../../db/client.ts';
import {users} from '../../db/schema/accounts.ts';
import {subscriptions} from '../../db/schema/subscriptions.ts';
import {teams} from '../../db/schema/teams.ts';
import {enqueueRoomDisconnection} from '../../realtime/disconnectRoomJob.ts';
import {rooms} from '../../realtime/rooms.ts';
import {findOrCreateUser} from '../auth/sessions.ts';

function selectUserId(database: Database, email: string): SQLWrapper {
  return database.select({id: users.id}).from(users).where(eq(users.email, email));
}

/** Creates the account if `email` has none, so that the grant is there at the first sign-in. */
export async function setUserGrant(
  database: Database,
  email: string,
  expiresAt: Date,
): Promise<void> {
  await database.transaction(async transaction => {
    const {id: userId} = await findOrCreateUser(transaction, email);
    await transaction
      .insert(subscriptions)
      .values({
        purchaseId: `grant.${userId}`,
        userId,
        source: 'user_grant',
        status: 'active',
        expiresAt,
      })
      .onConflictDoUpdate({target: subscriptions.purchaseId, set: {expiresAt}});
    await enqueueRoomDisconnection(transaction, rooms.forAccount(userId));
  });
}

export async function endUserGrant(database: Database, email: string): Promise<void> {
  const isGrant = and(
    eq(subscriptions.source, 'user_grant'),
    inArray(subscriptions.userId, selectUserId(database, email)),
  );
  if ((await database.$count(subscriptions, isGrant)) === 0) {
    throw new ConfigurationError(`--email: ${email} has no grant`);
  }
  await setUserGrant(database, email, new Date());
}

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
    await enqueueRoomDisconnection(transaction, rooms.forRoster(team.id));
    return team.name;
  });
}
