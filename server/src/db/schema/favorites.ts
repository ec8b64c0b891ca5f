import {index, pgTable, primaryKey, uuid} from 'drizzle-orm/pg-core';
import {createdAtColumn} from '../columns.ts';
import {items} from './library.ts';
import {memberships} from './teams.ts';

/** Favorites belong to a membership, so they never carry over to another team. */
export const favorites = pgTable(
  'favorites',
  {
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, {onDelete: 'cascade'}),
    itemId: uuid()
      .notNull()
      .references(() => items.id, {onDelete: 'cascade'}),
    createdAt: createdAtColumn,
  },
  table => [
    primaryKey({columns: [table.membershipId, table.itemId]}),
    index('favorites_item_index').on(table.itemId),
  ],
);
