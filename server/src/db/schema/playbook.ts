import {boolean, index, integer, pgTable, uuid} from 'drizzle-orm/pg-core';
import {items} from './library.ts';
import {memberships, teams} from './teams.ts';

/** The items of "Start here". */
export const playbookItems = pgTable(
  'playbook_items',
  {
    itemId: uuid()
      .primaryKey()
      .references(() => items.id, {onDelete: 'cascade'}),
    teamId: uuid()
      .notNull()
      .references(() => teams.id, {onDelete: 'cascade'}),
    sortIndex: integer().notNull(),
  },
  table => [index('playbook_items_team_index').on(table.teamId, table.sortIndex)],
);

/** A member without a row has done nothing yet. */
export const playbookProgress = pgTable('playbook_progress', {
  membershipId: uuid()
    .primaryKey()
    .references(() => memberships.id, {onDelete: 'cascade'}),
  openedItemIds: uuid().array().notNull().default([]),
  hasKeyboard: boolean().notNull().default(false),
  /** The member finished or hid the checklist, or joined before it existed. Home omits it then. */
  isOnboarded: boolean().notNull().default(false),
});
