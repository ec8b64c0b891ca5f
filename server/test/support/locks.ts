import {dependencies} from './testServer.ts';

export async function countBlockedQueries() {
  const {rowCount} = await dependencies.pool.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}
