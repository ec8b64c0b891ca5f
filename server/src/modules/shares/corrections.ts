import {and, count, eq, max, min} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {openEvents, shares} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {getContactRow} from '../contacts/queries.ts';
import {insertContact} from '../contacts/service.ts';
import {deleteOpenClicks} from './clicks.ts';
import {editShare} from './editShare.ts';
import {filterHumanOpens} from './queries.ts';
import {recomputeReading} from './reading.ts';
import {refreshContact, resolveRecipient} from './recipients.ts';
import type {ShareChange, ShareDetail} from './schemas.ts';

export function moveShare(
  dependencies: Dependencies,
  caller: MemberCaller,
  shareId: string,
  change: ShareChange,
): Promise<ShareDetail> {
  return editShare(dependencies, caller, shareId, async (transaction, share) => {
    // A share that has the name already keeps its contact, so that a retry creates no second one.
    const recipient = await resolveRecipient(transaction, share.userId, change, share);
    if (recipient.contactId && recipient.recipientName) {
      await insertContact(transaction, share.userId, recipient.recipientName, recipient.contactId);
      await getContactRow(transaction, share.userId, recipient.contactId);
    }
    await transaction.update(shares).set(recipient).where(eq(shares.id, shareId));
    await refreshContact(transaction, share.contactId);
    await refreshContact(transaction, recipient.contactId);
  });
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
  const reading = await recomputeReading(transaction, shareId);
  await transaction
    .update(shares)
    .set({...progress, ...reading, maxWatchPct: progress.maxWatchPct ?? 0})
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
      await deleteOpenClicks(transaction, shareId, eventId);
    }
  });
}
