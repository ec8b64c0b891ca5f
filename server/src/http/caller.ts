import {and, eq, sql} from 'drizzle-orm';
import {hashToken} from '../crypto.ts';
import type {Database} from '../db/client.ts';
import {filterByArray} from '../db/columns.ts';
import {createBatcher} from '../db/createBatcher.ts';
import {sessions, users} from '../db/schema/accounts.ts';
import {memberFieldValues} from '../db/schema/memberFields.ts';
import {subscriptions} from '../db/schema/subscriptions.ts';
import {
  isActiveMembership,
  memberships,
  teams,
  type MembershipRow,
  type TeamRow,
} from '../db/schema/teams.ts';
import {memoizeByOwner} from '../memoizeByOwner.ts';
import {isSessionUseDue, isSessionValid, recordSessionUse} from '../modules/auth/sessionExpiry.ts';
import type {Subscription} from '../modules/subscriptions/schemas.ts';
import {evaluateSubscription, isCurrentSubscription} from '../modules/subscriptions/status.ts';
import {listPermissions, type Permission} from '../permissions.ts';

/** The signed-in user behind a request or socket, as the database has them at that moment. */
export interface Caller {
  sessionId: string;
  user: {id: string; email: string; displayName: string | null};
  subscription: Subscription;
  membership: MembershipRow | null;
  team: TeamRow | null;
  permissions: Permission[];
  /** The user's values of the team's member fields, by key. */
  memberFieldValues: Record<string, string>;
}

export interface MemberCaller extends Caller {
  membership: MembershipRow;
  team: TeamRow;
}

const getBatcher = memoizeByOwner((database: Database) => {
  const query = database
    .select({
      tokenHash: sessions.tokenHash,
      sessionId: sessions.id,
      isUseDue: isSessionUseDue,
      user: {id: users.id, email: sql<string>`${users.email}`, displayName: users.displayName},
      subscription: subscriptions,
      membership: memberships,
      team: teams,
      valuesByKey: memberFieldValues.valuesByKey,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(subscriptions, isCurrentSubscription)
    .leftJoin(memberships, and(eq(memberships.userId, users.id), isActiveMembership))
    .leftJoin(teams, eq(teams.id, memberships.teamId))
    .leftJoin(
      memberFieldValues,
      and(eq(memberFieldValues.userId, users.id), eq(memberFieldValues.teamId, teams.id)),
    )
    .where(and(filterByArray(sessions.tokenHash, 'tokenHashes'), isSessionValid))
    .prepare('find_callers');

  return createBatcher(async (hashes: string[]) => {
    const rows = await query.execute({tokenHashes: hashes});
    const dueSessionIds = rows.filter(row => row.isUseDue).map(row => row.sessionId);
    if (dueSessionIds.length > 0) {
      await recordSessionUse(database, dueSessionIds);
    }
    const now = new Date();
    const callersByHash = new Map<string, Caller>(
      rows.map(({tokenHash, sessionId, user, subscription, membership, team, valuesByKey}) => [
        tokenHash,
        {
          sessionId,
          user,
          membership,
          team,
          memberFieldValues: valuesByKey ?? {},
          permissions: listPermissions(team, membership),
          subscription: evaluateSubscription(subscription, team, now),
        },
      ]),
    );
    return hashes.map(hash => callersByHash.get(hash));
  });
});

export function findCaller(database: Database, token: string): Promise<Caller | undefined> {
  return getBatcher(database)(hashToken(token));
}
