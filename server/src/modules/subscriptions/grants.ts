import {and, eq, inArray} from 'drizzle-orm';
import {ConfigurationError} from '../../config.ts';
import type {Database} from '../../db/client.ts';
import {subscriptions} from '../../db/schema/subscriptions.ts';
import {enqueueRoomDisconnection} from '../../realtime/disconnectRoomJob.ts';
import {getAccountRoom} from '../../realtime/rooms.ts';
import {findOrCreateUser, selectUserId} from '../users/service.ts';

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
    await enqueueRoomDisconnection(transaction, getAccountRoom(userId));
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
