import {and, eq, isNull, lte, or, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {pushMessages} from '../../db/schema/notifications.ts';
import {shares} from '../../db/schema/shares.ts';

/** A share pushes at most once in this interval. */
export const PUSH_INTERVAL_SEC = 3600;

/**
 * Stores a push message for the locked share, and returns its time. Returns null if the share has
 * pushed within the interval. Without `clickId`, the message is about an open.
 */
export async function tryStorePush(
  transaction: Database,
  shareId: string,
  clickId?: string,
): Promise<Date | null> {
  const intervalStart = sql`now() - make_interval(secs => ${PUSH_INTERVAL_SEC})`;
  const [share] = await transaction
    .update(shares)
    .set({pushedAt: sql`now()`, pendingClickId: null})
    .where(
      and(eq(shares.id, shareId), or(isNull(shares.pushedAt), lte(shares.pushedAt, intervalStart))),
    )
    .returning({userId: shares.userId, pushedAt: shares.pushedAt});
  if (!share?.pushedAt) {
    return null;
  }
  await transaction
    .insert(pushMessages)
    .values({shareId, userId: share.userId, createdAt: share.pushedAt, clickId});
  return share.pushedAt;
}
