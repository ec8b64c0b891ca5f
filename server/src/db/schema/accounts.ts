import {index, integer, jsonb, pgTable, text, timestamp, uuid} from 'drizzle-orm/pg-core';
import {createdAtColumn, idColumn, timestampOptions} from '../columns.ts';

export const contactMethodKinds = ['whatsapp', 'sms', 'instagram', 'email'] as const;

/** How recipients can write to a user. `address` is a phone number, a handle or an email address. */
export interface ContactMethod {
  kind: (typeof contactMethodKinds)[number];
  address: string;
}

/** A deleted user keeps a row, without their personal data, so that team totals hold. */
export const users = pgTable('users', {
  id: idColumn,
  email: text().unique(),
  displayName: text(),
  photoKey: text(),
  contactMethod: jsonb().$type<ContactMethod>(),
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
