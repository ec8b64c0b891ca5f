import {eq} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {teams} from '../../db/schema/teams.ts';

export async function setFollowUpItemId(
  transaction: Database,
  teamId: string,
  followUpItemId: string | null,
): Promise<void> {
  await transaction.update(teams).set({followUpItemId}).where(eq(teams.id, teamId));
}
