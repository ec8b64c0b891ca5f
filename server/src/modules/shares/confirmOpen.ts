import {and, eq, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {items} from '../../db/schema/library.ts';
import {isSharedItem, openEvents, shares} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import {sendPushes, type PushedShare} from '../notifications/sendPushes.ts';
import {confirmOpenedShare} from './confirmShare.ts';
import {progressColumns, publishProgress, type ProgressColumns} from './progress.ts';
import {tryStorePush} from './pushLimit.ts';

type OpenedShare = ProgressColumns & PushedShare & {isSent: boolean};

/** Has the effect of `writeOpens` for one human open. */
async function convertBotEvent(
  transaction: Database,
  slug: string,
  openId: string,
): Promise<OpenedShare | undefined> {
  const [share] = await transaction
    .select({
      id: shares.id,
      userId: shares.userId,
      recipientName: shares.recipientName,
      isSent: shares.isSent,
      pendingClickId: shares.pendingClickId,
      isFollowUpProvisional: shares.isFollowUpProvisional,
      openCount: shares.openCount,
      itemType: items.type,
    })
    .from(shares)
    .leftJoin(items, isSharedItem)
    .where(eq(shares.slug, slug))
    .for('no key update', {of: shares});
  if (!share) {
    return undefined;
  }
  const conversion = await transaction
    .update(openEvents)
    .set({userAgentClass: 'human', openedAt: sql`now()`})
    .where(
      and(
        eq(openEvents.id, openId),
        eq(openEvents.shareId, share.id),
        eq(openEvents.userAgentClass, 'bot'),
      ),
    );
  if (conversion.rowCount === 0) {
    return undefined;
  }
  const progress = getOnlyRow(
    await transaction
      .update(shares)
      .set({
        openCount: sql`${shares.openCount} + 1`,
        firstOpenedAt: sql`coalesce(${shares.firstOpenedAt}, now())`,
        lastOpenedAt: sql`greatest(${shares.lastOpenedAt}, now())`,
        ...(share.isFollowUpProvisional && share.openCount === 0 && {followedUpAt: null}),
      })
      .where(eq(shares.id, share.id))
      .returning(progressColumns),
  );
  const pushedAt = share.pendingClickId ? null : await tryStorePush(transaction, share.id);
  return {...share, ...progress, pushedAt};
}

/** Turns the share's `bot` event `openId` into an open. Any other `openId` changes nothing. */
export async function confirmOpen(
  dependencies: Dependencies,
  slug: string,
  openId: string,
): Promise<void> {
  const share = await dependencies.database.transaction(transaction =>
    convertBotEvent(transaction, slug, openId),
  );
  if (share) {
    publishProgress(dependencies.publisher, share);
    sendPushes(dependencies, [share]);
    await confirmOpenedShare(dependencies, share);
  }
}
