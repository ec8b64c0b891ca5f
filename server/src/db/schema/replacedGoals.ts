import {index, integer, pgTable, timestamp, uuid} from 'drizzle-orm/pg-core';
import {idColumn, timestampOptions} from '../columns.ts';
import {teams} from './teams.ts';

/** Goals that were in force until `replacedAt`. The current ones are in `teams`. */
export const replacedGoals = pgTable(
  'replaced_goals',
  {
    id: idColumn,
    teamId: uuid()
      .notNull()
      .references(() => teams.id, {onDelete: 'cascade'}),
    dailyShareGoal: integer().notNull(),
    dailyFollowUpGoal: integer().notNull(),
    replacedAt: timestamp(timestampOptions).notNull(),
  },
  table => [index('replaced_goals_team_index').on(table.teamId, table.replacedAt)],
);
