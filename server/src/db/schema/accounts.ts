import {boolean, index, integer, jsonb, pgTable, text, timestamp, uuid} from 'drizzle-orm/pg-core';
import type {Chat} from '../../chatLinks.ts';
import {createdAtColumn, idColumn, timestampOptions} from '../columns.ts';

/** A deleted user keeps a row, without their personal data, so that team totals hold. */
export const users = pgTable('users', {
  id: idColumn,
  email: text().unique(),
  displayName: text(),
  photoKey: text(),
  /** The chat that the Message button on the user's pages opens. */
  contactMethod: jsonb().$type<Chat>(),
  createdAt: createdAtColumn,
  deletedAt: timestamp(timestampOptions),
  /** Set by the operator: the user cannot sign in, and their links show nothing. */
  isSuspended: boolean().notNull().default(false),
});

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn,
    userId: uuid()
      .notNull()
      .references(() => users.id, {onDelete: 'cascade'}),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    createdAt: createdAtColumn,
    lastUsedAt: timestamp(timestampOptions).notNull().defaultNow(),
  },
  table => [index('sessions_user_index').on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: timestamp(timestampOptions).notNull(),
});
