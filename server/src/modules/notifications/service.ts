import {and, desc, eq, gt, gte, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {clicks} from '../../db/schema/clicks.ts';
import {items} from '../../db/schema/library.ts';
import {deviceTokens, pushMessages} from '../../db/schema/notifications.ts';
import {isSharedItem, shares} from '../../db/schema/shares.ts';
import type {Caller} from '../../http/caller.ts';
import {composeMessage} from './composeMessage.ts';
import type {DeviceToken, PushMessage} from './schemas.ts';

const MAX_MESSAGE_COUNT = 20;

/** Registering again keeps `createdAt`, so the messages stored meanwhile stay pending. */
export async function saveDeviceToken(
  database: Database,
  sessionId: string,
  deviceToken: DeviceToken,
): Promise<void> {
  await database
    .insert(deviceTokens)
    .values({sessionId, ...deviceToken})
    .onConflictDoUpdate({target: deviceTokens.sessionId, set: deviceToken});
}

/** The latest messages of the last 24 hours since the caller's device registered, oldest first. */
export async function listPushMessages(database: Database, caller: Caller): Promise<PushMessage[]> {
  const rows = await database
    .select({
      id: shares.id,
      userId: shares.userId,
      recipientName: shares.recipientName,
      itemType: items.type,
      click: {kind: clicks.kind, label: clicks.label},
      createdAt: pushMessages.createdAt,
    })
    .from(pushMessages)
    .innerJoin(deviceTokens, eq(deviceTokens.sessionId, caller.sessionId))
    .innerJoin(
      shares,
      and(eq(shares.id, pushMessages.shareId), eq(shares.pushedAt, pushMessages.createdAt)),
    )
    .leftJoin(items, isSharedItem)
    .leftJoin(clicks, eq(clicks.id, pushMessages.clickId))
    .where(
      and(
        eq(pushMessages.userId, caller.user.id),
        gte(pushMessages.createdAt, deviceTokens.createdAt),
        gt(pushMessages.createdAt, sql`now() - interval '1 day'`),
      ),
    )
    .orderBy(desc(pushMessages.createdAt))
    .limit(MAX_MESSAGE_COUNT);
  return rows.toReversed().map(row => composeMessage(row, row.createdAt));
}
