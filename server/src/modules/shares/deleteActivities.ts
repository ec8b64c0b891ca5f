import type {SQL} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {activities} from '../../db/schema/shares.ts';
import {reviseStreaks} from '../stats/streak.ts';

/** Every undone share, follow-up and conversion goes through here. */
export async function deleteActivities(
  transaction: Database,
  filter: SQL | undefined,
): Promise<void> {
  const deletedRows = await transaction.delete(activities).where(filter).returning();
  for (const {userId, at} of deletedRows) {
    await reviseStreaks(transaction, userId, at);
  }
}
