import {drizzle, type NodePgQueryResultHKT} from 'drizzle-orm/node-postgres';
import type {PgDatabase} from 'drizzle-orm/pg-core';
import pg from 'pg';
import type {Logger} from 'pino';
import {findDatabaseError, isUnavailableError, sqlStates} from './errors.ts';

/** The connection pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const TRANSACTION_ATTEMPT_LIMIT = 3;

export function createPool(
  databaseUrl: string,
  logger: Logger,
  maxClientCount = 10,
  {keepsIdleClients = false} = {},
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxClientCount,
    min: keepsIdleClients ? maxClientCount : 0,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // TCP takes 15 minutes to give up on a host that vanished, and requests would wait that long.
    query_timeout: QUERY_TIMEOUT_MS,
    // Without it, a connection that only listens never notices that its host is gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // An unhandled 'error' event ends the process. The pool reports idle clients only.
  const logConnectionError = (error: Error): void =>
    logger.warn({error}, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(client: pg.Pool | pg.Client | pg.PoolClient): Database {
  return drizzle({client, casing: 'snake_case'});
}

/**
 * A database whose transactions start again when PostgreSQL aborts them to end a deadlock, so a
 * transaction's callback must have no effect outside the database. The client is checked out here
 * because Drizzle never releases one whose `begin` fails, which would exhaust the pool.
 *
 * Transactions can wait for locks, so with a `transactionPool` of their own they never leave
 * single statements, such as a link's, without a connection.
 */
export function createPooledDatabase(pool: pg.Pool, transactionPool = pool): Database {
  const databasesByClient = new WeakMap<pg.PoolClient, Database>();

  const transaction: Database['transaction'] = async (operation, config) => {
    for (let attemptCount = 1; ; attemptCount++) {
      const client = await transactionPool.connect();
      const database = databasesByClient.get(client) ?? createDatabase(client);
      databasesByClient.set(client, database);
      let isClientBroken = false;
      try {
        return await database.transaction(operation, config);
      } catch (error) {
        isClientBroken = isUnavailableError(error);
        const isDeadlock = findDatabaseError(error, sqlStates.deadlockDetected);
        if (!isDeadlock || attemptCount === TRANSACTION_ATTEMPT_LIMIT) {
          throw error;
        }
      } finally {
        client.release(isClientBroken);
      }
    }
  };
  return Object.assign(createDatabase(pool), {transaction});
}
