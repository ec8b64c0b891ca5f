import {index, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {createdAtColumn} from '../columns.ts';
import {sessions} from './accounts.ts';
import {shares} from './shares.ts';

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

/** The latest push message of each share. Writing the row is also the hourly claim. */
export const pushMessages = pgTable(
  'push_messages',
  {
    shareId: uuid()
      .primaryKey()
      .references(() => shares.id, {onDelete: 'cascade'}),
    /** A copy of `shares.userId`. A foreign key would lock the user's row on every first open. */
    userId: uuid().notNull(),
    createdAt: createdAtColumn,
  },
  table => [index('push_messages_user_index').on(table.userId, table.createdAt)],
);
