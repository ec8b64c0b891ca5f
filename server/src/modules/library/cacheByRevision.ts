import {LRUCache} from 'lru-cache';
import type {Database} from '../../db/client.ts';
import type {TeamRow} from '../../db/schema/teams.ts';

const MAX_CACHED_CHARACTER_COUNT = 16_000_000;

type TeamRevision = Pick<TeamRow, 'id' | 'libraryRevision'>;

/**
 * Caches the rows that `listRows` reads about an item, for the routes that share and open links.
 * The caller passes the team's current revision, so an edit on any process applies at once.
 */
export function cacheByRevision<Row>(
  listRows: (database: Database, values: {teamId: string; itemId: string}) => Promise<Row[]>,
): (database: Database, team: TeamRevision, itemId: string) => Promise<Row[]> {
  const cache = new LRUCache<string, Row[]>({
    maxSize: MAX_CACHED_CHARACTER_COUNT,
    sizeCalculation: (rows, key) => key.length + JSON.stringify(rows).length,
  });
  return async (database, team, itemId) => {
    const key = `${team.id} ${team.libraryRevision} ${itemId}`;
    let rows = cache.get(key);
    if (!rows) {
      rows = await listRows(database, {teamId: team.id, itemId});
      cache.set(key, rows);
    }
    return rows;
  };
}
