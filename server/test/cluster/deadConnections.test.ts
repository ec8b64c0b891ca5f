import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {expect, onTestFinished, test} from 'vitest';
import {createShare, openLink, signInLeader} from '../support/processUsers.ts';
import {createInstallation, startServerProcess} from '../support/serverProcess.ts';
import {startPrivatePostgres} from './postgresql.ts';

/** Forwards to `databaseUrl`. `dropTraffic` silences the open connections without closing them. */
async function startTcpProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const databasePort = Number(url.port);
  const sockets = [];
  const proxy = createServer(socket => {
    const upstream = connect(databasePort, '127.0.0.1');
    sockets.push(
      socket.on('error', () => undefined),
      upstream.on('error', () => undefined),
    );
    socket.pipe(upstream).pipe(socket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    proxy.close();
    sockets.forEach(socket => socket.destroy());
  });
  url.port = proxy.address().port;
  return {url: url.href, dropTraffic: () => sockets.forEach(socket => socket.unpipe())};
}

test('the server replaces connections that stop answering', {timeout: 300_000}, async () => {
  const proxy = await startTcpProxy((await startPrivatePostgres()).url);
  const server = await startServerProcess(await createInstallation({DATABASE_URL: proxy.url}));
  const leader = await signInLeader(server);
  const share = await createShare(leader);
  async function getStatuses() {
    const responses = await Promise.all([openLink(server, share), leader.client.get('/library')]);
    return responses.map(({status}) => status);
  }

  proxy.dropTraffic();

  expect(await getStatuses()).toContain(503);
  await expect.poll(getStatuses, {timeout: 120_000}).toEqual([200, 200]);
});
