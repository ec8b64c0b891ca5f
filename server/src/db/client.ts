import {drizzle, type NodePgQueryResultHKT} from 'drizzle-orm/node-postgres';
import type {PgDatabase} from 'drizzle-orm/pg-core';
import pg from 'pg';
import type {Logger} from 'pino';

/** The connection pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An unhandled 'error' event ends the process. The pool reports idle clients only.
  const logConnectionError = (error: Error): void =>
    logger.warn({error}, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(client: pg.Pool | pg.Client): Database {
  return drizzle({client, casing: 'snake_case'});
}
