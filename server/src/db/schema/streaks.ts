import {date, integer, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {memberships} from './teams.ts';

/** A member's streak at the end of `lastDate`, so that each finished day is evaluated once. */
export const streakCheckpoints = pgTable(
  'streak_checkpoints',
  {
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, {onDelete: 'cascade'}),
    timeZone: text().notNull(),
    lastDate: date().notNull(),
    dayCount: integer().notNull(),
    /** The team's goals when the row was written. */
    dailyShareGoal: integer().notNull(),
    dailyFollowUpGoal: integer().notNull(),
  },
  table => [primaryKey({columns: [table.membershipId, table.timeZone]})],
);
