import {index, integer, pgEnum, pgTable, real, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {createdAtColumn, idColumn} from '../columns.ts';
import {users} from './accounts.ts';
import {items} from './library.ts';
import {teams} from './teams.ts';

export const uploadKind = pgEnum('upload_kind', [
  'video',
  'pdf',
  'thumbnail',
  'voice_note',
  'picture',
]);

/** `ready`: a picture or voice note that nothing has claimed. `published`: an item or post owns the output. */
export const uploadStatus = pgEnum('upload_status', [
  'uploading',
  'processing',
  'ready',
  'published',
  'failed',
  'discarded',
]);

export const uploads = pgTable(
  'uploads',
  {
    id: idColumn,
    teamId: uuid()
      .notNull()
      .references(() => teams.id, {onDelete: 'cascade'}),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Set only while this is the item's pending upload of its kind. */
    itemId: uuid().references(() => items.id, {onDelete: 'set null'}),
    kind: uploadKind().notNull(),
    status: uploadStatus().notNull().default('uploading'),
    sizeBytes: integer().notNull(),
    errorMessage: text(),
    audioSec: integer(),
    waveform: real().array(),
    /** Of a picture's largest size. */
    width: integer(),
    height: integer(),
    createdAt: createdAtColumn,
  },
  table => [
    uniqueIndex('uploads_item_kind_unique').on(table.itemId, table.kind),
    index('uploads_team_index').on(table.teamId),
  ],
);

export type UploadRow = typeof uploads.$inferSelect;
export type UploadKind = UploadRow['kind'];
