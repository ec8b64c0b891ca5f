import {and, eq, gt} from 'drizzle-orm';
import {generateToken, hashToken} from '../../crypto.ts';
import type {Database} from '../../db/client.ts';
import {sessions, users} from '../../db/schema/accounts.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import {getSessionRoom} from '../../realtime/rooms.ts';
import {findOrCreateUser} from '../users/service.ts';
import type {Session} from './schemas.ts';
import {CODE_LIFETIME_MINUTES} from './signInCodes.ts';

/** Starts a session for `email`, and creates the account if it is new. */
export function createSession(
  database: Database,
  email: string,
  token = generateToken(32),
): Promise<Session> {
  // The upsert locks the user's row, so the session cannot outlive a concurrent account deletion.
  return database.transaction(async transaction => {
    const {isSuspended, ...user} = await findOrCreateUser(transaction, email);
    if (isSuspended) {
      throw new ApiError({
        status: 403,
        code: 'account_suspended',
        title: 'This account is suspended. The Terms of Use say how to reach us about it.',
        detail: 'The operator suspended the account of body.email',
      });
    }
    await transaction.insert(sessions).values({userId: user.id, tokenHash: hashToken(token)});
    return {token, user: {...user, email}};
  });
}

/** The session of `token`, for as long as its sign-in code would have lasted. */
export async function findRecentSession(
  database: Database,
  email: string,
  token: string,
): Promise<Session | undefined> {
  const [user] = await database
    .select({id: users.id, displayName: users.displayName})
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, hashToken(token)),
        gt(sessions.createdAt, new Date(Date.now() - CODE_LIFETIME_MINUTES * 60_000)),
      ),
    );
  return user && {token, user: {...user, email}};
}

export async function revokeSession(dependencies: Dependencies, sessionId: string): Promise<void> {
  await dependencies.database.delete(sessions).where(eq(sessions.id, sessionId));
  dependencies.publisher.disconnectRoom(getSessionRoom(sessionId));
}

/** A foreign key extends this to the device tokens. */
export async function deleteUserSessions(transaction: Database, userId: string): Promise<void> {
  await transaction.delete(sessions).where(eq(sessions.userId, userId));
}
