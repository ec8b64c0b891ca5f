import {
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {createdAtColumn, idColumn} from '../columns.ts';
import {users} from './accounts.ts';
import {teams} from './teams.ts';

export const memberFieldKind = pgEnum('member_field_kind', ['link', 'text']);

export const memberFields = pgTable(
  'member_fields',
  {
    id: idColumn,
    teamId: uuid()
      .notNull()
      .references(() => teams.id, {onDelete: 'cascade'}),
    name: text().notNull(),
    kind: memberFieldKind().notNull(),
    /** `shop_link` for `{shop_link}`. It never changes, so renaming the field keeps its uses. */
    key: text().notNull(),
    createdAt: createdAtColumn,
  },
  table => [uniqueIndex('member_fields_team_key_unique').on(table.teamId, table.key)],
);

/**
 * One row for each user and team, so that a query gets all of a sender's values from one join. It
 * outlives the membership, because the links of a member who left keep their values.
 */
export const memberFieldValues = pgTable(
  'member_field_values',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    teamId: uuid()
      .notNull()
      .references(() => teams.id, {onDelete: 'cascade'}),
    valuesByKey: jsonb().$type<Record<string, string>>().notNull(),
  },
  table => [
    primaryKey({columns: [table.userId, table.teamId]}),
    index('member_field_values_team_index').on(table.teamId),
  ],
);

export type MemberFieldRow = typeof memberFields.$inferSelect;
