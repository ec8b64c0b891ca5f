import {eq} from 'drizzle-orm';
import {generateToken, hashToken} from '../../crypto.ts';
import type {Database} from '../../db/client.ts';
import {sessions} from '../../db/schema/accounts.ts';
import type {Dependencies} from '../../dependencies.ts';
import {getSessionRoom} from '../../realtime/rooms.ts';
import {findOrCreateUser} from '../users/service.ts';
import type {Session} from './schemas.ts';

/** Starts a session for `email`, and creates the account if it is new. */
export function createSession(database: Database, email: string): Promise<Session> {
  // The upsert locks the user's row, so the session cannot outlive a concurrent account deletion.
  return database.transaction(async transaction => {
    const user = await findOrCreateUser(transaction, email);
    const token = generateToken(32);
    await transaction.insert(sessions).values({userId: user.id, tokenHash: hashToken(token)});
    return {token, user: {...user, email}};
  });
}

export async function revokeSession(dependencies: Dependencies, sessionId: string): Promise<void> {
  await dependencies.database.delete(sessions).where(eq(sessions.id, sessionId));
  dependencies.publisher.disconnectRoom(getSessionRoom(sessionId));
}

/** A foreign key extends this to the device tokens. */
export async function deleteUserSessions(transaction: Database, userId: string): Promise<void> {
  await transaction.delete(sessions).where(eq(sessions.userId, userId));
}
