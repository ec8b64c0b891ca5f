import {and, desc, eq, sql, type SQL} from 'drizzle-orm';
import {QueryBuilder} from 'drizzle-orm/pg-core';
import {activities} from '../../db/schema/shares.ts';
import {memberships} from '../../db/schema/teams.ts';

const queryBuilder = new QueryBuilder({casing: 'snake_case'});

/**
 * In a query of `memberships`: when the member last did `kind`, or anything, on that team. It reads
 * one index entry a member, where a join or `not exists` would scan the team's whole history.
 */
export function selectLastActivityTime(kind?: 'share'): SQL<Date | null> {
  const latestActivity = queryBuilder
    .select({at: activities.at})
    .from(activities)
    .where(
      and(
        eq(activities.userId, memberships.userId),
        eq(activities.teamId, memberships.teamId),
        kind && eq(activities.kind, kind),
      ),
    )
    .orderBy(desc(activities.at))
    .limit(1);
  return sql`${latestActivity}`.mapWith(activities.at);
}
