import {and, eq, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {shares} from '../../db/schema/shares.ts';
import {createShareNotFoundError} from './errors.ts';

/** Hides the share's recipient from the follow-ups until their next open. It logs no activity. */
export async function dismissFollowUp(
  database: Database,
  userId: string,
  shareId: string,
): Promise<void> {
  const update = await database
    .update(shares)
    .set({dismissedAt: sql`now()`})
    .where(and(eq(shares.id, shareId), eq(shares.userId, userId)));
  if (update.rowCount === 0) {
    throw createShareNotFoundError(shareId);
  }
}
