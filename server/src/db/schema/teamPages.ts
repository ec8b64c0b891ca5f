import {boolean, jsonb, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import type {Language} from '../../languages.ts';
import {DEFAULT_TEAM_COLOR, teamColorNames} from '../../teamColors.ts';
import {teams} from './teams.ts';

export const teamColor = pgEnum('team_color', teamColorNames);

/** A leader's button on recipient pages. Its labels and `url` may hold placeholders. */
export interface StoredButton {
  id: string;
  label: string;
  /** Replaces `label` on a page in that language. */
  labels: Partial<Record<Language, string>>;
  url: string;
}

/** How a team's recipient pages look. A team without a row has the defaults. */
export const teamPages = pgTable('team_pages', {
  teamId: uuid()
    .primaryKey()
    .references(() => teams.id, {onDelete: 'cascade'}),
  color: teamColor().notNull().default(DEFAULT_TEAM_COLOR),
  logoKey: text(),
  isInterestEnabled: boolean().notNull().default(true),
  /** For every item whose own `buttons` is null. A column, so that a page needs no further join. */
  buttons: jsonb().$type<StoredButton[]>().notNull().default([]),
});

export type TeamPageRow = typeof teamPages.$inferSelect;
