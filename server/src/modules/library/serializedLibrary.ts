import {LRUCache} from 'lru-cache';
import type {Database} from '../../db/client.ts';
import {prepareOnce} from '../../db/prepareOnce.ts';
import type {TeamRow} from '../../db/schema/teams.ts';
import {formatLibraryEtag, getLibrary, type Role} from './queries.ts';

const MAX_CACHE_BYTES = 64 * 1024 * 1024;

interface SerializedLibrary {
  etag: string;
  json: Buffer;
}

const getCache = prepareOnce(
  database =>
    new LRUCache<string, SerializedLibrary, {teamId: string; role: Role}>({
      maxSize: MAX_CACHE_BYTES,
      sizeCalculation: ({json}) => json.length,
      ignoreFetchAbort: true,
      async fetchMethod(_etag, _staleLibrary, {context: {teamId, role}}) {
        const library = await getLibrary(database, teamId, role);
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
  role: Role,
): Promise<SerializedLibrary> {
  const etag = formatLibraryEtag(team.id, team.libraryRevision, role);
  return getCache(database).forceFetch(etag, {context: {teamId: team.id, role}});
}
