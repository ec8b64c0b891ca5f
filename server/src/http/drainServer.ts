import {once} from 'node:events';
import type {Server} from 'node:http';

/** Leaves time to close everything else within `SHUTDOWN_TIMEOUT_MS`. */
const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections, and resolves once the requests in progress have been answered. */
export async function drainServer(httpServer: Server): Promise<void> {
  // A proxy would otherwise keep reusing its open connections.
  httpServer.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
