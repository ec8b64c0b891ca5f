import type {Database} from '../../db/client.ts';
import type {Dependencies} from '../../dependencies.ts';
import {accessProblems} from '../../http/access.ts';
import {ApiError} from '../../http/ApiError.ts';
import {libraryScopes} from '../../permissions.ts';
import {getLibraryRoom} from '../../realtime/rooms.ts';
import {incrementLibraryRevision} from '../teams/libraryRevision.ts';
import {assertPermission} from '../teams/lockTeam.ts';
import {runTeamTransaction} from '../teams/runTeamTransaction.ts';
import {formatLibraryEtag, isItemInScope} from './queries.ts';
import type {LibraryChange} from './schemas.ts';

export interface LibraryEditor {
  teamId: string;
  /** The user who requests the edit. Omitted for the server's own edits, such as a job's. */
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
  const {revision, edit} = await runTeamTransaction(database, teamId, async transaction => {
    const team = await incrementLibraryRevision(transaction, teamId);
    if (!team) {
      throw new ApiError(accessProblems.membership);
    }
    if (userId !== undefined) {
      await assertPermission(transaction, team, userId, 'editLibrary');
    }
    return {revision: team.libraryRevision, edit: await applyEdit(transaction)};
  });

  const {categories, items = [], itemPositions = [], deletedItemIds = []} = edit;
  for (const scope of libraryScopes) {
    publisher.publishEvent(getLibraryRoom(teamId, scope), 'item:updated', {
      previousEtag: edit.requiresRefetch ? '' : formatLibraryEtag(teamId, revision - 1, scope),
      etag: formatLibraryEtag(teamId, revision, scope),
      categories,
      items: items.filter(item => isItemInScope(item, scope)),
      itemPositions,
      deletedItemIds,
    });
  }
  return edit;
}
