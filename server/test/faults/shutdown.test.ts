import {once} from 'node:events';
import {request as createRequest} from 'node:http';
import {expect, test} from 'vitest';
import {signIn} from '../support/processUsers.ts';
import {createInstallation, startServerProcess} from '../support/serverProcess.ts';
import {connectSocketTo} from '../support/socketClient.ts';

async function startServer() {
  return startServerProcess(await createInstallation());
}

test('SIGTERM refuses new connections and answers the request in progress', async () => {
  const server = await startServer();
  const request = createRequest(`${server.url}/auth/code`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', Expect: '100-continue'},
  });
  await once(request, 'continue');

  const exited = server.stop('SIGTERM');
  await expect
    .poll(() => server.client.get('/health').then(({status}) => `${status}`, String))
    .toContain('ECONNREFUSED');
  request.end(JSON.stringify({email: 'maya@example.com'}));

  const [response] = await once(request, 'response');
  expect(response.statusCode).toBe(204);
  expect(await exited).toBe(0);
});

test('SIGTERM directly after the start ends the process', async () => {
  expect(await (await startServer()).stop('SIGTERM')).toBe(0);
});

test('SIGTERM does not wait for a socket that has stopped answering', async () => {
  const server = await startServer();
  const {socket} = await connectSocketTo(server, await signIn(server));
  const webSocket = socket.io.engine.transport.ws;
  webSocket.pause();
  expect(await server.stop('SIGTERM')).toBe(0);
  webSocket.resume();
});
