import {eq, inArray} from 'drizzle-orm';
import {z} from 'zod';
import {activities, shares} from '../../db/schema/shares.ts';
import type {Dependencies} from '../../dependencies.ts';
import {enqueueJob} from '../../jobs/enqueueJob.ts';

/** Small, because an open of one of these shares waits until the batch commits. */
const ROWS_PER_BATCH = 500;

/** Clears a deleted team's ID from one batch of its shares and activities, and queues the next. */
export async function runDetachTeamHistoryJob(
  {database}: Dependencies,
  payload: unknown,
): Promise<void> {
  const {teamId} = z.object({teamId: z.uuid()}).parse(payload);
  let updatedRowCount = 0;
  for (const [table, timeColumn] of [
    [shares, shares.createdAt],
    [activities, activities.at],
  ] as const) {
    const batchIds = database
      .select({id: table.id})
      .from(table)
      .where(eq(table.teamId, teamId))
      .orderBy(timeColumn)
      .limit(ROWS_PER_BATCH);
    const update = await database
      .update(table)
      .set({teamId: null})
      .where(inArray(table.id, batchIds));
    updatedRowCount += update.rowCount ?? 0;
  }
  if (updatedRowCount > 0) {
    await enqueueJob(database, 'detachTeamHistory', {teamId});
  }
}
