import type {Database} from './client.ts';

/** Returns a getter that builds a prepared query once per database, for hot paths. */
export function prepareOnce<Query>(
  buildQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return database => {
    const query = queries.get(database) ?? buildQuery(database);
    queries.set(database, query);
    return query;
  };
}
