import {pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {teams} from './teams.ts';

/** The removal of a member whose account was deleted. The hash is keyed, and differs by team. */
export const retainedRemovals = pgTable(
  'retained_removals',
  {
    teamId: uuid()
      .notNull()
      .references(() => teams.id, {onDelete: 'cascade'}),
    emailHash: text().notNull(),
  },
  table => [primaryKey({columns: [table.teamId, table.emailHash]})],
);
