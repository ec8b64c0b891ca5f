import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {languages} from '../../languages.ts';
import {createdAtColumn, idColumn, timestampOptions} from '../columns.ts';
import {users} from './accounts.ts';

export const membershipRole = pgEnum('membership_role', ['leader', 'member']);
export const membershipStatus = pgEnum('membership_status', ['active', 'removed']);
export const language = pgEnum('language', languages);

export const teams = pgTable('teams', {
  id: idColumn,
  name: text().notNull(),
  leaderId: uuid()
    .notNull()
    .references(() => users.id),
  joinCode: text().notNull().unique('teams_join_code_unique'),
  inviteToken: text().notNull().unique('teams_invite_token_unique'),
  dailyShareGoal: integer().notNull().default(5),
  dailyFollowUpGoal: integer().notNull().default(3),
  /** Of the recipient's page, for every version that has no language of its own. */
  language: language().notNull().default('en'),
  /** The default follow-up script. It has no foreign key; see `findDefaultFollowUpScriptId`. */
  followUpItemId: uuid(),
  /** Incremented by every library change; the source of the library's ETag. */
  libraryRevision: integer().notNull().default(0),
  /** Set by the operator: every member counts as subscribed until then. */
  grantExpiresAt: timestamp(timestampOptions),
  createdAt: createdAtColumn,
});

export const memberships = pgTable(
  'memberships',
  {
    id: idColumn,
    teamId: uuid()
      .notNull()
      .references(() => teams.id, {onDelete: 'cascade'}),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: membershipRole().notNull(),
    status: membershipStatus().notNull().default('active'),
    /** The member gets no notification of a post. */
    arePostsMuted: boolean().notNull().default(false),
    joinedAt: timestamp(timestampOptions).notNull().defaultNow(),
  },
  table => [
    uniqueIndex('memberships_team_user_unique').on(table.teamId, table.userId),
    uniqueIndex('memberships_active_user_unique')
      .on(table.userId)
      .where(sql`${table.status} = 'active'`),
    index('memberships_list_index').on(table.teamId, table.status, table.joinedAt, table.id),
    index('memberships_user_index').on(table.userId),
  ],
);

/** A literal, not a parameter, so that a prepared statement can use the partial index. */
export const isActiveMembership = sql`${memberships.status} = 'active'`;

export type TeamRow = typeof teams.$inferSelect;
export type MembershipRow = typeof memberships.$inferSelect;
