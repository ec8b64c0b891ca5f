import {createAdapter} from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type {Logger} from 'pino';
import type {Server} from 'socket.io';
import {createPool} from '../db/client.ts';

/**
 * Connects `socketServer` to the other server processes through PostgreSQL. Returns the function
 * that closes those connections, to call after `socketServer.close()`.
 */
export function attachClusterAdapter(
  socketServer: Server,
  databaseUrl: string,
  logger: Logger,
): () => Promise<void> {
  const pool = createPool(databaseUrl, logger);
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
  return () => pool.end();
}
