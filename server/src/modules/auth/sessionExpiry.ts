import {gt, inArray, lt, not, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {sessions} from '../../db/schema/accounts.ts';

export const isSessionValid = gt(sessions.lastUsedAt, sql`now() - interval '1 year'`);

/** A session's use is recorded once a day, so that a request normally writes nothing. */
export const isSessionUseDue = lt(sessions.lastUsedAt, sql`now() - interval '1 day'`).mapWith(
  Boolean,
);

export async function recordSessionUse(database: Database, sessionIds: string[]): Promise<void> {
  // Skips a session that is being deleted, so that no other caller's access check waits for it.
  const unlockedIds = database
    .select({id: sessions.id})
    .from(sessions)
    .where(inArray(sessions.id, sessionIds))
    .for('no key update', {skipLocked: true});
  await database
    .update(sessions)
    .set({lastUsedAt: sql`now()`})
    .where(inArray(sessions.id, unlockedIds));
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await database.delete(sessions).where(not(isSessionValid));
}
