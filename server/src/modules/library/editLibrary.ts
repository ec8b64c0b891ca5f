import {eq, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {membershipRole, teams} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import {accessProblems} from '../../http/access.ts';
import {ApiError} from '../../http/ApiError.ts';
import {rooms} from '../../realtime/rooms.ts';
import {formatLibraryEtag} from './queries.ts';
import type {LibraryChange} from './schemas.ts';

export interface LibraryEditor {
  teamId: string;
  /** The leader who requests the edit. Omitted for the server's own edits, such as a job's. */
  userId?: string;
}

interface LibraryEdit extends Partial<Omit<LibraryChange, 'etag' | 'previousEtag'>> {
  /** For an edit too large for an event. No client holds its `previousEtag`, so each refetches. */
  requiresRefetch?: boolean;
}

/**
 * Runs `applyEdit` in a transaction that holds the team's row lock and increments the library
 * revision, then publishes what it returned as `item:updated`. Every library write goes through here.
 */
export async function editLibrary<Edit extends LibraryEdit>(
  {database, publisher}: Dependencies,
  {teamId, userId}: LibraryEditor,
  applyEdit: (transaction: Database) => Promise<Edit>,
): Promise<Edit> {
  const {revision, edit} = await database.transaction(async transaction => {
    const [team] = await transaction
      .update(teams)
      .set({libraryRevision: sql`${teams.libraryRevision} + 1`})
      .where(eq(teams.id, teamId))
      .returning({revision: teams.libraryRevision, leaderId: teams.leaderId});
    if (!team) {
      throw new ApiError(accessProblems.membership);
    }
    // The team may have been transferred since the request's access check.
    if (userId !== undefined && userId !== team.leaderId) {
      throw new ApiError(accessProblems.leadership);
    }
    return {revision: team.revision, edit: await applyEdit(transaction)};
  });

  const {categories, items = [], itemPositions = [], deletedItemIds = []} = edit;
  for (const role of membershipRole.enumValues) {
    publisher.publishEvent(rooms.forRole(teamId, role), 'item:updated', {
      previousEtag: edit.requiresRefetch ? '' : formatLibraryEtag(teamId, revision - 1, role),
      etag: formatLibraryEtag(teamId, revision, role),
      categories,
      items: items.filter(item => role === 'leader' || item.status === 'published'),
      itemPositions,
      deletedItemIds,
    });
  }
  return edit;
}
