import {pgEnum, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {createdAtColumn} from '../columns.ts';
import {sessions} from './accounts.ts';

export const devicePlatform = pgEnum('device_platform', ['ios', 'android']);

/** A token is deleted with its session, so a signed-out device receives nothing. */
export const deviceTokens = pgTable('device_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, {onDelete: 'cascade'}),
  token: text().notNull(),
  platform: devicePlatform().notNull(),
  createdAt: createdAtColumn,
});

/**
 * A log of pushes, which finds a user's latest ones. Only the row whose `createdAt` equals its
 * share's `pushedAt` is current. It has no foreign keys, because each would cost every open a lock
 * or an index entry, so whatever deletes a share or an account deletes its rows here.
 */
export const pushMessages = pgTable(
  'push_messages',
  {
    shareId: uuid().notNull(),
    userId: uuid().notNull(),
    /** Null for a message about an open. */
    clickId: uuid(),
    createdAt: createdAtColumn,
  },
  table => [primaryKey({columns: [table.userId, table.createdAt, table.shareId]})],
);
