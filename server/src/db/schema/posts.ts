import {sql} from 'drizzle-orm';
import {check, index, integer, pgTable, real, text, uuid} from 'drizzle-orm/pg-core';
import {createdAtColumn} from '../columns.ts';
import {users} from './accounts.ts';
import {teams} from './teams.ts';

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
    createdAt: createdAtColumn,
  },
  table => [
    index('posts_team_index').on(table.teamId, table.createdAt, table.id),
    index('posts_author_index').on(table.authorId),
    check('posts_content_check', sql`${table.text} is not null or ${table.audioKey} is not null`),
  ],
);
