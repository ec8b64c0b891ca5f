import {and, eq, isNotNull, or, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {shares} from '../../db/schema/shares.ts';
import {runWithLockedShare} from './editShare.ts';
import {filterRecipientShares} from './recipients.ts';

/** Hides the share's recipient from the follow-ups until their next open or tap. It logs no activity. */
export function dismissFollowUp(
  database: Database,
  userId: string,
  shareId: string,
): Promise<void> {
  return runWithLockedShare(database, userId, shareId, (transaction, share) =>
    transaction
      .update(shares)
      .set({dismissedAt: sql`now()`})
      .where(
        and(
          filterRecipientShares(share),
          or(
            eq(shares.id, shareId),
            isNotNull(shares.firstOpenedAt),
            isNotNull(shares.lastClickedAt),
          ),
        ),
      ),
  );
}

export function undoDismissal(database: Database, userId: string, shareId: string): Promise<void> {
  return runWithLockedShare(database, userId, shareId, async (transaction, share) => {
    if (share.dismissedAt) {
      await transaction
        .update(shares)
        .set({dismissedAt: null})
        .where(and(filterRecipientShares(share), eq(shares.dismissedAt, share.dismissedAt)));
    }
  });
}
