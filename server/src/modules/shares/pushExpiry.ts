import {lt, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {pushMessages} from '../../db/schema/notifications.ts';

/** A device fetches a message for a day. For the rest of a week, it finds Home's recent opens. */
export async function deleteExpiredPushMessages(database: Database): Promise<void> {
  await database
    .delete(pushMessages)
    .where(lt(pushMessages.createdAt, sql`now() - interval '7 days'`));
}
