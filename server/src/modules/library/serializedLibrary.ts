import {LRUCache} from 'lru-cache';
import type {Database} from '../../db/client.ts';
import type {TeamRow} from '../../db/schema/teams.ts';
import {memoizeByOwner} from '../../memoizeByOwner.ts';
import type {LibraryScope} from '../../permissions.ts';
import {formatLibraryEtag, getLibrary} from './queries.ts';

const MAX_CACHE_BYTES = 64 * 1024 * 1024;

interface SerializedLibrary {
  etag: string;
  json: Buffer;
}

const getCache = memoizeByOwner(
  (database: Database) =>
    new LRUCache<string, SerializedLibrary, {teamId: string; scope: LibraryScope}>({
      maxSize: MAX_CACHE_BYTES,
      sizeCalculation: ({json}) => json.length,
      ignoreFetchAbort: true,
      async fetchMethod(_etag, _staleLibrary, {context: {teamId, scope}}) {
        const library = await getLibrary(database, teamId, scope);
        return {etag: library.etag, json: Buffer.from(JSON.stringify(library))};
      },
    }),
);

/**
 * Builds each revision's reply once, however many apps ask for it. `team` comes from the request's
 * own access check, so an edit on any process changes the key at once.
 */
export function getSerializedLibrary(
  database: Database,
  team: TeamRow,
  scope: LibraryScope,
): Promise<SerializedLibrary> {
  const etag = formatLibraryEtag(team.id, team.libraryRevision, scope);
  return getCache(database).forceFetch(etag, {context: {teamId: team.id, scope}});
}
