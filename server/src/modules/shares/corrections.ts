import {and, count, eq, max, min} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {openEvents, shares} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {editShare} from './editShare.ts';
import {filterHumanOpens} from './queries.ts';
import type {ShareDetail} from './schemas.ts';

export function renameRecipient(
  dependencies: Dependencies,
  caller: MemberCaller,
  shareId: string,
  recipientName: string | null,
): Promise<ShareDetail> {
  return editShare(dependencies, caller, shareId, transaction =>
    transaction
      .update(shares)
      .set({recipientName: recipientName || null})
      .where(eq(shares.id, shareId)),
  );
}

async function recomputeProgress(transaction: Database, shareId: string): Promise<void> {
  const progress = getOnlyRow(
    await transaction
      .select({
        openCount: count(),
        firstOpenedAt: min(openEvents.openedAt),
        lastOpenedAt: max(openEvents.openedAt),
        maxWatchPct: max(openEvents.watchPct),
      })
      .from(openEvents)
      .where(filterHumanOpens(shareId)),
  );
  await transaction
    .update(shares)
    .set({...progress, maxWatchPct: progress.maxWatchPct ?? 0})
    .where(eq(shares.id, shareId));
  if (progress.openCount === 0) {
    // Resets the hourly limit, so that the recipient's own first open still pushes.
    await transaction.update(shares).set({pushedAt: null}).where(eq(shares.id, shareId));
  }
}

/** Idempotent: an `eventId` that the share does not have changes nothing. */
export function deleteOpenEvent(
  dependencies: Dependencies,
  caller: MemberCaller,
  shareId: string,
  eventId: string,
): Promise<ShareDetail> {
  return editShare(dependencies, caller, shareId, async transaction => {
    const deletion = await transaction
      .delete(openEvents)
      .where(and(eq(openEvents.id, eventId), filterHumanOpens(shareId)));
    if (deletion.rowCount === 1) {
      await recomputeProgress(transaction, shareId);
    }
  });
}
