import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  real,
  text,
  timestamp,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {idColumn, timestampOptions} from '../columns.ts';
import type {StoredButton} from './teamPages.ts';
import {users} from './accounts.ts';
import {language, teams} from './teams.ts';

export const itemType = pgEnum('item_type', ['script', 'video', 'guide', 'pdf', 'link', 'image']);
export const itemStatus = pgEnum('item_status', ['draft', 'published']);
export const categoryIcon = pgEnum('category_icon', [
  'sparkles',
  'question',
  'tag',
  'clock',
  'rocket',
  'message',
  'heart',
  'star',
  'gift',
  'people',
  'calendar',
  'book',
]);

/** `id` is that of the upload whose directory holds the files. The size is the largest file's. */
export interface StoredPicture {
  id: string;
  width: number;
  height: number;
}

export const categories = pgTable(
  'categories',
  {
    id: idColumn,
    teamId: uuid()
      .notNull()
      .references(() => teams.id, {onDelete: 'cascade'}),
    name: text().notNull(),
    icon: categoryIcon().notNull(),
    sortIndex: integer().notNull(),
  },
  table => [index('categories_team_index').on(table.teamId)],
);

export const items = pgTable(
  'items',
  {
    id: idColumn,
    teamId: uuid()
      .notNull()
      .references(() => teams.id, {onDelete: 'cascade'}),
    categoryId: uuid()
      .notNull()
      .references(() => categories.id),
    type: itemType().notNull(),
    status: itemStatus().notNull(),
    title: text().notNull(),
    recipientTitle: text(),
    url: text(),
    guideBody: text(),
    mediaKey: text(),
    /** The picture that the leader chose. It takes precedence over `posterKey`. */
    thumbnailKey: text(),
    /** A frame of the video, the first page of the PDF, or the first of `pictures`. */
    posterKey: text(),
    durationSec: integer(),
    videoWidth: integer(),
    videoHeight: integer(),
    /** The rendition for slow connections. It equals `mediaKey` while there is no larger one. */
    smallVideoKey: text(),
    pageCount: integer(),
    /** Width over height, for each page that the recipient's page shows. */
    pageAspectRatios: real().array(),
    /** How many of those pages have their pictures so far. */
    renderedPageCount: integer(),
    /** In the leader's order. A column, so that the recipient's page needs no join. */
    pictures: jsonb().$type<StoredPicture[]>().notNull().default([]),
    followUpItemId: uuid().references((): AnyPgColumn => items.id, {onDelete: 'set null'}),
    /** Null shows the team's buttons on the recipient's page, and an empty list shows none. */
    buttons: jsonb().$type<StoredButton[]>(),
    /** For members alone: it cannot be shared, and the links that were sent do not show it. */
    isTeamOnly: boolean().notNull().default(false),
    /** Incremented by every save from the editor, which sends it back to detect a conflict. */
    revision: integer().notNull().default(1),
    /** Who saved `revision`, so that a conflict can name them. */
    editedById: uuid().references(() => users.id),
    sortIndex: integer().notNull(),
    updatedAt: timestamp(timestampOptions).notNull().defaultNow(),
  },
  table => [
    index('items_team_index').on(table.teamId),
    index('items_category_index').on(table.categoryId),
    index('items_editor_index').on(table.editedById),
    index('items_follow_up_index').on(table.followUpItemId),
  ],
);

export const versions = pgTable(
  'versions',
  {
    id: idColumn,
    itemId: uuid()
      .notNull()
      .references(() => items.id, {onDelete: 'cascade'}),
    label: text().notNull(),
    body: text().notNull(),
    /** Null for the team's language. */
    language: language(),
    sortIndex: integer().notNull(),
  },
  table => [index('versions_item_index').on(table.itemId, table.sortIndex)],
);

export type ItemRow = typeof items.$inferSelect;
export type ItemType = ItemRow['type'];
