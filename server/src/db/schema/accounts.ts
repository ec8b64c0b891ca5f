import {index, integer, pgTable, text, timestamp, uuid} from 'drizzle-orm/pg-core';
import {createdAtColumn, idColumn, timestampOptions} from '../columns.ts';

/** A deleted user keeps a row, without `email` and `displayName`, so that team totals hold. */
export const users = pgTable('users', {
  id: idColumn,
  email: text().unique(),
  displayName: text(),
  createdAt: createdAtColumn,
  deletedAt: timestamp(timestampOptions),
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
