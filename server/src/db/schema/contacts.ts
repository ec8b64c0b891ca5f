import {sql, type SQL} from 'drizzle-orm';
import {
  date,
  index,
  pgTable,
  text,
  timestamp,
  uuid,
  boolean,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import type {ChatApp} from '../../chatLinks.ts';
import {createdAtColumn, timestampOptions} from '../columns.ts';
import {buildSearchKey} from '../searchKey.ts';
import {users} from './accounts.ts';

/**
 * The texts whose start a search matches, best match first. Each has an index, and the collation
 * "C" makes the texts with one prefix a range in it.
 */
export function listSearchTerms(table: {nameKey: PgColumn; labelKey: PgColumn}): [string, SQL][] {
  const selectWholeText = (key: PgColumn): SQL => sql`(${key} collate "C")`;
  const selectLastWord = (key: PgColumn): SQL => sql`(substring(${key}, ' ([^ ]+)$') collate "C")`;
  return [
    ['name', selectWholeText(table.nameKey)],
    ['last_name', selectLastWord(table.nameKey)],
    ['label', selectWholeText(table.labelKey)],
    ['last_label_word', selectLastWord(table.labelKey)],
  ];
}

/** A person to whom one user sends. Nobody else reads it, and it outlives the user's teams. */
export const contacts = pgTable(
  'contacts',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    nameKey: text().generatedAlwaysAs(buildSearchKey(sql`name`)),
    label: text(),
    labelKey: text().generatedAlwaysAs(buildSearchKey(sql`label`)),
    note: text(),
    chatApp: text().$type<ChatApp>(),
    chatHandle: text(),
    /** A day in the phone's time zone. */
    reminderDate: date(),
    reminderSetAt: timestamp(timestampOptions),
    /** The reminder that the activity `cancellingFollowUpId` cancelled. Undoing that restores it. */
    cancelledReminderDate: date(),
    cancellingFollowUpId: uuid(),
    /** False for a contact that a share created and that was never edited. It goes with its last share. */
    isEdited: boolean().notNull().default(false),
    lastSharedAt: timestamp(timestampOptions),
    createdAt: createdAtColumn,
    /** Orders the list. Null, and so unlisted, while the contact has only reserved links. */
    activeAt: timestamp(timestampOptions).generatedAlwaysAs(
      sql`coalesce(last_shared_at, case when is_edited then created_at end)`,
    ),
  },
  table => [
    index('contacts_user_index').on(table.userId, table.activeAt, table.id),
    index('contacts_reminder_index')
      .on(table.userId, table.reminderDate)
      .where(sql`${table.reminderDate} is not null`),
    ...listSearchTerms(table).map(([name, term]) =>
      index(`contacts_${name}_index`)
        .on(table.userId, term, sql`${table.activeAt} desc`)
        .where(sql`${term} is not null`),
    ),
  ],
);

export type ContactRow = typeof contacts.$inferSelect;
