import {eq, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {teams, type TeamRow} from '../../db/schema/teams.ts';

/** Changes the library's ETag, and takes the team's lock. Undefined if the team was deleted. */
export async function incrementLibraryRevision(
  transaction: Database,
  teamId: string,
): Promise<TeamRow | undefined> {
  const [team] = await transaction
    .update(teams)
    .set({libraryRevision: sql`${teams.libraryRevision} + 1`})
    .where(eq(teams.id, teamId))
    .returning();
  return team;
}
