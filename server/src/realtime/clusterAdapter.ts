import {setTimeout as delay} from 'node:timers/promises';
import {createAdapter} from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type {Logger} from 'pino';
import type {Server} from 'socket.io';
import {createPool} from '../db/client.ts';

/** One connection listens. The other sends, which keeps the messages in order. */
const CLIENT_COUNT = 2;
const CLOSE_TIMEOUT_MS = 1_000;
const IDLE_CHECK_INTERVAL_MS = 10;

/** `pool.end()` drops the queries that are waiting for a client, such as the last messages. */
async function waitUntilIdle(pool: pg.Pool): Promise<void> {
  const deadline = Date.now() + CLOSE_TIMEOUT_MS;
  while ((pool.waitingCount > 0 || pool.idleCount < pool.totalCount) && Date.now() < deadline) {
    await delay(IDLE_CHECK_INTERVAL_MS);
  }
}

/**
 * Connects `socketServer` to the other server processes through PostgreSQL. Returns the function
 * that closes those connections, to call after `socketServer.close()`.
 */
export function attachClusterAdapter(
  socketServer: Server,
  databaseUrl: string,
  logger: Logger,
): () => Promise<void> {
  const pool = createPool(databaseUrl, logger, CLIENT_COUNT);
  const acquiredClients = new Set<pg.PoolClient>();
  let hasMissedEvents = false;

  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client => {
    // The adapter replaces a listening connection that ended, but never releases it.
    client.on('end', () => {
      if (acquiredClients.has(client)) {
        hasMissedEvents = true;
        client.release(true);
      }
    });
    // A notification, at the latest a heartbeat, shows that the adapter is listening again.
    client.on('notification', () => {
      if (hasMissedEvents) {
        hasMissedEvents = false;
        // The apps reconnect and refetch what they missed.
        socketServer.local.disconnectSockets();
      }
    });
  });

  socketServer.adapter(
    createAdapter(pool, {errorHandler: error => logger.warn({error}, 'Event relay failed')}),
  );
  return async () => {
    await waitUntilIdle(pool);
    // The adapter never releases a listening connection that it was still opening.
    acquiredClients.forEach(client => void client.end());
    pool.on('acquire', client => void client.end());
    await pool.end();
  };
}
