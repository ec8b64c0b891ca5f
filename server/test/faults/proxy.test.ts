import supertest from 'supertest';
import {expect, onTestFinished, test} from 'vitest';
import {startTemporaryServer} from '../../dev/temporaryServer.ts';
import {parseConfig} from '../../src/config.ts';
import {unknownSlugsPerIpAddress} from '../../src/modules/tracking/rateLimits.ts';

// Documentation addresses. They appear only in headers.
const LIMITED_ADDRESS = '203.0.113.7';
const OTHER_ADDRESS = '203.0.113.8';

/** Returns a function that opens an unknown link, on a server where `address` has used up its limit. */
async function startLimitedServer(address, environment = {}) {
  const server = await startTemporaryServer(environment);
  onTestFinished(() => server.close());
  const {rateLimiter, pool} = server.dependencies;
  await rateLimiter.consume(unknownSlugsPerIpAddress, address);
  await pool.query('update rate_limits set points = $1', [unknownSlugsPerIpAddress.maxCount]);
  return async forwardedFor => {
    const headers = {'X-Forwarded-For': forwardedFor, 'X-Real-IP': forwardedFor};
    return (await supertest(server.url).get('/s/AAAAAAAA').set(headers)).status;
  };
}

test('behind a trusted proxy, each forwarded address has its own limit', async () => {
  const getStatus = await startLimitedServer(LIMITED_ADDRESS, {TRUSTED_PROXIES: 'loopback'});
  expect([await getStatus(LIMITED_ADDRESS), await getStatus(OTHER_ADDRESS)]).toEqual([429, 404]);
});

test('an address that the client put before the forwarded one is ignored', async () => {
  const getStatus = await startLimitedServer(LIMITED_ADDRESS, {TRUSTED_PROXIES: 'loopback'});
  expect(await getStatus(`${OTHER_ADDRESS}, ${LIMITED_ADDRESS}`)).toBe(429);
});

test('a chain of trusted proxies is skipped', async () => {
  const environment = {TRUSTED_PROXIES: '127.0.0.1, 198.51.100.0/24'};
  const getStatus = await startLimitedServer(LIMITED_ADDRESS, environment);
  expect(await getStatus(`${LIMITED_ADDRESS}, 198.51.100.1`)).toBe(429);
});

test('a proxy on a private network is trusted by default', async () => {
  const getStatus = await startLimitedServer(LIMITED_ADDRESS);
  expect(await getStatus(`${LIMITED_ADDRESS}, 10.0.0.5`)).toBe(429);
});

test('forwarded headers are ignored when the peer is not the configured proxy', async () => {
  const getStatus = await startLimitedServer('127.0.0.1', {TRUSTED_PROXIES: '198.51.100.1'});
  expect(await getStatus(OTHER_ADDRESS)).toBe(429);
});

test.each(['1', 'true', 'proxy.example'])('TRUSTED_PROXIES=%s is refused', value => {
  expect(() => parseConfig({TRUSTED_PROXIES: value})).toThrow('at TRUSTED_PROXIES');
});
