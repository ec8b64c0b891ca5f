import {and, eq, gte, notExists, or, sql, type SQL} from 'drizzle-orm';
import {alias, QueryBuilder} from 'drizzle-orm/pg-core';
import {activities, shares} from '../../db/schema/shares.ts';

const personShares = alias(shares, 'person_shares');

const laterOutcomes = new QueryBuilder({casing: 'snake_case'})
  .select({id: activities.id})
  .from(personShares)
  .innerJoin(activities, eq(activities.shareId, personShares.id))
  .where(
    and(
      or(eq(personShares.id, shares.id), eq(personShares.contactId, shares.contactId)),
      sql`${activities.kind} <> 'share'`,
      gte(activities.at, shares.lastClickedAt),
    ),
  );

/**
 * The share had a tap in the last 30 days, and its recipient was not followed up, converted or
 * dismissed since. Unlike an open, a tap counts also on a share that was followed up before.
 */
export const hasUnansweredClick: SQL | undefined = and(
  sql`${shares.lastClickedAt} > now() - interval '30 days'`,
  sql`coalesce(${shares.dismissedAt} < ${shares.lastClickedAt}, true)`,
  notExists(laterOutcomes),
);
