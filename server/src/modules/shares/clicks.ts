import {and, desc, eq, inArray, max, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {clicks, type ClickRow} from '../../db/schema/clicks.ts';
import {shares} from '../../db/schema/shares.ts';

export function listClicks(database: Database, shareId: string): Promise<ClickRow[]> {
  return database
    .select()
    .from(clicks)
    .where(eq(clicks.shareId, shareId))
    .orderBy(desc(clicks.clickedAt));
}

/** Deletes the clicks of one page load from the locked share, with a push that waits for one. */
export async function deleteOpenClicks(
  transaction: Database,
  shareId: string,
  openId: string,
): Promise<void> {
  const isOfShare = eq(clicks.shareId, shareId);
  await transaction.delete(clicks).where(and(isOfShare, eq(clicks.openId, openId)));
  const latestTime = transaction
    .select({clickedAt: max(clicks.clickedAt)})
    .from(clicks)
    .where(isOfShare);
  const pendingClick = transaction
    .select({id: clicks.id})
    .from(clicks)
    .where(eq(clicks.id, shares.pendingClickId));
  await transaction
    .update(shares)
    .set({lastClickedAt: sql`${latestTime}`, pendingClickId: sql`${pendingClick}`})
    .where(eq(shares.id, shareId));
}

/** A label can hold the sender's name or referral code. */
export async function eraseClickLabels(transaction: Database, userId: string): Promise<void> {
  const shareIds = transaction
    .select({id: shares.id})
    .from(shares)
    .where(eq(shares.userId, userId));
  await transaction.update(clicks).set({label: ''}).where(inArray(clicks.shareId, shareIds));
}
