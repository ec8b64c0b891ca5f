import {randomInt} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:net';

/**
 * Below the ephemeral range, which starts at 32768 on Linux. The system can assign an ephemeral
 * port to another socket before its server starts, or while that server restarts.
 */
const PORT_RANGE = [10_000, 32_768];

async function listenOnFreePort() {
  const server = createServer().listen(randomInt(...PORT_RANGE), '127.0.0.1');
  try {
    await once(server, 'listening');
    return server;
  } catch (error) {
    if (error.code !== 'EADDRINUSE') {
      throw error;
    }
    return listenOnFreePort();
  }
}

export async function findFreePorts(count: number) {
  const servers = await Promise.all(Array.from({length: count}, listenOnFreePort));
  const ports = servers.map(server => server.address().port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}
