import {sql} from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  real,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {createdAtColumn, timestampOptions} from '../columns.ts';
import {users} from './accounts.ts';
import {items} from './library.ts';
import {memberships, teams} from './teams.ts';

export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id, {onDelete: 'cascade'}),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    text: text(),
    audioKey: text(),
    audioSec: integer(),
    waveform: real().array(),
    itemId: uuid().references(() => items.id, {onDelete: 'set null'}),
    isPinned: boolean().notNull().default(false),
    createdAt: createdAtColumn,
    editedAt: timestamp(timestampOptions),
  },
  table => [
    index('posts_team_index').on(table.teamId, table.createdAt, table.id),
    index('posts_author_index').on(table.authorId),
    index('posts_item_index').on(table.itemId),
    uniqueIndex('posts_pinned_unique')
      .on(table.teamId)
      .where(sql`${table.isPinned}`),
    check('posts_content_check', sql`${table.text} is not null or ${table.audioKey} is not null`),
  ],
);

/** A member has seen the posts up to `seenUntil`. One row serves every post. */
export const feedViews = pgTable('feed_views', {
  membershipId: uuid()
    .primaryKey()
    .references(() => memberships.id, {onDelete: 'cascade'}),
  seenUntil: timestamp(timestampOptions).notNull(),
});

export type PostRow = typeof posts.$inferSelect;
