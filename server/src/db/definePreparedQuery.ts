import type {Database} from './client.ts';

/**
 * Returns a getter of the query that `prepareQuery` builds, because Drizzle takes longer to build
 * a query than PostgreSQL to run it. The transactions of one connection share a session, and so
 * share the query.
 */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queriesBySession = new WeakMap<object, Query>();
  return database => {
    const query = queriesBySession.get(database._.session) ?? prepareQuery(database);
    queriesBySession.set(database._.session, query);
    return query;
  };
}
