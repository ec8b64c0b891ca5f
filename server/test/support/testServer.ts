import supertest from 'supertest';
import {afterAll} from 'vitest';
import {startTemporaryServer} from '../../dev/temporaryServer.ts';

/** One real server and database for each test file that imports this module. */
export const server = await startTemporaryServer({
  // Many tests provoke errors on purpose. Set LOG_LEVEL to see them.
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
});
export const {dependencies} = server;
export const {database} = dependencies;

afterAll(() => server.close());

export function createClient(token?: string) {
  const client = supertest.agent(server.url);
  return token ? client.auth(token, {type: 'bearer'}) : client;
}

export const anonymousClient = createClient();
