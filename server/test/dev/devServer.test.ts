import supertest from 'supertest';
import {afterAll, expect, test} from 'vitest';
import {loadDemoData} from '../../dev/demo/loadDemoData.ts';
import {startTemporaryServer} from '../../dev/temporaryServer.ts';
import {teams} from '../../src/db/schema/teams.ts';

const NETWORK_ADDRESS = '192.0.2.7';

// Trusting the test as a proxy lets it choose the client's address.
const server = await startTemporaryServer({TRUSTED_PROXIES: 'loopback'});

afterAll(() => server.close());

function createClientAt(address) {
  return supertest.agent(server.url).set('X-Forwarded-For', address);
}

test('simultaneous starts load one demo team', async () => {
  await Promise.all([loadDemoData(server.dependencies), loadDemoData(server.dependencies)]);
  expect(await server.dependencies.database.$count(teams)).toBe(1);
});

test.each([
  ['get', '/dev/emails?recipient=leader@example.com'],
  ['get', '/dev/push-notifications'],
  ['post', '/dev/sessions?email=leader@example.com'],
])('%s %s refuses a client on the network', async (method, path) => {
  expect((await createClientAt(NETWORK_ADDRESS)[method](path)).body.code).toBe('loopback_only');
});

test.each(['127.0.0.1', '::1', '::ffff:127.0.0.1'])('%s is a loopback client', async address => {
  expect((await createClientAt(address).get('/dev/push-notifications')).status).toBe(200);
});

test('the API answers a client on the network', async () => {
  expect((await createClientAt(NETWORK_ADDRESS).get('/health')).status).toBe(200);
});
