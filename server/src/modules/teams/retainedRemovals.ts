import {and, eq} from 'drizzle-orm';
import {computeHmac} from '../../crypto.ts';
import type {Database} from '../../db/client.ts';
import {retainedRemovals} from '../../db/schema/retainedRemovals.ts';
import {memberships} from '../../db/schema/teams.ts';
import type {Caller} from '../../http/caller.ts';

function hashEmail(secretKey: string, teamId: string, email: string): string {
  return computeHmac(secretKey, `removal\n${teamId}\n${email}`);
}

/** Call this before the user's memberships are deleted, so that their removals outlast the account. */
export async function retainRemovals(
  transaction: Database,
  secretKey: string,
  user: Caller['user'],
): Promise<void> {
  const removals = await transaction
    .select({teamId: memberships.teamId})
    .from(memberships)
    .where(and(eq(memberships.userId, user.id), eq(memberships.status, 'removed')));
  for (const {teamId} of removals) {
    await transaction
      .insert(retainedRemovals)
      .values({teamId, emailHash: hashEmail(secretKey, teamId, user.email)})
      .onConflictDoNothing();
  }
}

/** Moves a retained removal to the email's new account, which the team's leaders can then allow back. */
export function restoreRemoval(
  database: Database,
  secretKey: string,
  teamId: string,
  user: Caller['user'],
): Promise<void> {
  const emailHash = hashEmail(secretKey, teamId, user.email);
  return database.transaction(async transaction => {
    const {rowCount} = await transaction
      .delete(retainedRemovals)
      .where(and(eq(retainedRemovals.teamId, teamId), eq(retainedRemovals.emailHash, emailHash)));
    if (rowCount === 1) {
      await transaction
        .insert(memberships)
        .values({teamId, userId: user.id, role: 'member', status: 'removed'})
        .onConflictDoNothing();
    }
  });
}
