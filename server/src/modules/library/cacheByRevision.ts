import {LRUCache} from 'lru-cache';
import type {Database} from '../../db/client.ts';
import {createBatcher} from '../../db/createBatcher.ts';
import type {ItemRow} from '../../db/schema/library.ts';
import type {TeamRow} from '../../db/schema/teams.ts';
import {groupBy} from '../../groupBy.ts';
import {memoizeByOwner} from '../../memoizeByOwner.ts';

const MAX_CACHED_CHARACTER_COUNT = 32_000_000;

type TeamRevision = Pick<TeamRow, 'id' | 'libraryRevision'>;

interface Entry<Row> {
  teamId: string;
  libraryRevision: number;
  rows: Row[];
}

/**
 * Caches the rows that `listRows` reads about an item, for the routes that share and open links.
 * The caller passes the team's current revision, so an edit on any process applies at once.
 * Simultaneous misses share one statement.
 */
export function cacheByRevision<Row extends {item: Pick<ItemRow, 'id' | 'teamId'>}>(
  listRows: (database: Database, itemIds: string[]) => Promise<Row[]>,
): (database: Database, team: TeamRevision, itemId: string) => Promise<Row[]> {
  const entriesByItemId = new LRUCache<string, Entry<Row>>({
    maxSize: MAX_CACHED_CHARACTER_COUNT,
    sizeCalculation: entry => JSON.stringify(entry).length,
  });
  const getBatcher = memoizeByOwner((database: Database) =>
    createBatcher(async (itemIds: string[]) => {
      const rowsByItemId = groupBy(await listRows(database, itemIds), row => row.item.id);
      return itemIds.map(itemId => rowsByItemId.get(itemId));
    }),
  );

  return async (database, {id: teamId, libraryRevision}, itemId) => {
    const entry = entriesByItemId.get(itemId);
    if (entry?.teamId === teamId && entry.libraryRevision === libraryRevision) {
      return entry.rows;
    }
    const itemRows = (await getBatcher(database)(itemId)) ?? [];
    // Clients choose item IDs, so the item may be another team's.
    const rows = itemRows.filter(row => row.item.teamId === teamId);
    entriesByItemId.set(itemId, {teamId, libraryRevision, rows});
    return rows;
  };
}
