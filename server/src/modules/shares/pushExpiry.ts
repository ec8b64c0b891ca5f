import {lt, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {pushMessages} from '../../db/schema/notifications.ts';

/** A device fetches a message for a day. After that, it finds an old share that was opened again. */
export async function deleteExpiredPushMessages(database: Database): Promise<void> {
  await database
    .delete(pushMessages)
    .where(lt(pushMessages.createdAt, sql`now() - interval '30 days'`));
}
