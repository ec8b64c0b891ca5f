import {and, eq, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {users} from '../../db/schema/accounts.ts';
import {subscriptions, type SubscriptionRow} from '../../db/schema/subscriptions.ts';
import {isActiveMembership, memberships, teams, type TeamRow} from '../../db/schema/teams.ts';
import type {Subscription} from './schemas.ts';

/** Joins `subscriptions` to `users` on the user's row that expires last. */
export const isCurrentSubscription = sql`${subscriptions.purchaseId} = (
  select purchase_id from subscriptions where user_id = ${users.id}
  order by expires_at desc limit 1
)`;

/** Combines the user's own subscription with their team's grant. A status holds until `expiresAt`. */
export function evaluateSubscription(
  row: SubscriptionRow | null,
  team: Pick<TeamRow, 'grantExpiresAt'> | null,
  now: Date,
): Subscription {
  const grantExpiresAt = team?.grantExpiresAt;
  if (grantExpiresAt && (!row || grantExpiresAt > row.expiresAt)) {
    const status = grantExpiresAt > now ? 'active' : 'expired';
    // The product stays, because the store keeps billing a member whom the team covers.
    const productId = row?.productId ?? null;
    return {status, source: 'team_grant', productId, expiresAt: grantExpiresAt};
  }
  if (!row) {
    return {status: 'none', source: 'none', productId: null, expiresAt: null};
  }
  const {source, productId, expiresAt} = row;
  return {status: expiresAt > now ? row.status : 'expired', source, productId, expiresAt};
}

export function isSubscribed({status}: Subscription): boolean {
  return status === 'active' || status === 'grace';
}

export async function getSubscription(database: Database, userId: string): Promise<Subscription> {
  const {subscription, team} = getOnlyRow(
    await database
      .select({subscription: subscriptions, team: teams})
      .from(users)
      .leftJoin(subscriptions, isCurrentSubscription)
      .leftJoin(memberships, and(eq(memberships.userId, users.id), isActiveMembership))
      .leftJoin(teams, eq(teams.id, memberships.teamId))
      .where(eq(users.id, userId)),
  );
  return evaluateSubscription(subscription, team, new Date());
}
