import {readFile} from 'node:fs/promises';
import supertest from 'supertest';
import {beforeEach, expect, onTestFinished, test} from 'vitest';
import {createTemporaryDatabase} from '../../dev/databases.ts';
import {startTemporaryServer} from '../../dev/temporaryServer.ts';
import {connectClient} from '../../src/db/connect.ts';
import {migrateDatabase} from '../../src/db/migrate.ts';
import {applyMigrations} from '../support/migrations.ts';
import {PHONE_USER_AGENT} from '../support/userAgents.ts';

let databaseUrl, databaseClient;

beforeEach(async () => {
  const database = await createTemporaryDatabase();
  databaseUrl = database.url;
  databaseClient = await connectClient(databaseUrl);
  onTestFinished(async () => {
    await databaseClient.end();
    await database.drop();
  });
  await applyMigrations(databaseClient, 1);
  await databaseClient.query(await readFile(new URL('initialData.sql', import.meta.url), 'utf8'));
});

async function readAllRows() {
  const tables = await databaseClient.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const rowsByTable = {};
  for (const {tablename} of tables.rows) {
    const {rows} = await databaseClient.query(`select * from ${tablename} order by 1`);
    rowsByTable[tablename] = rows;
  }
  return rowsByTable;
}

async function startUpgradedServer() {
  const server = await startTemporaryServer({DATABASE_URL: databaseUrl});
  onTestFinished(() => server.close());
  return supertest.agent(server.url).auth('leader-token', {type: 'bearer'});
}

test("the migrations keep every value of the initial schema, except jobs' heartbeats", async () => {
  const expectedRows = await readAllRows();
  expectedRows.uploads.forEach(upload => delete upload.heartbeat_at);
  await migrateDatabase(databaseUrl);
  expect(await readAllRows()).toMatchObject(expectedRows);
});

test('push messages that were pending before the upgrade are delivered', async () => {
  const client = await startUpgradedServer();
  const {messages} = (await client.get('/push-messages').expect(200)).body;
  expect(messages.map(message => message.title)).toEqual([
    'Sam opened your message',
    'Dana opened your message',
  ]);
});

test.each([
  ['minutes1', 0],
  ['hours123', 1],
  ['days1234', 1],
])('after the upgrade, an open of %s sends %i pushes', async (slug, expectedCount) => {
  const client = await startUpgradedServer();
  await client.get(`/s/${slug}`).set('User-Agent', PHONE_USER_AGENT).expect(200);
  expect((await client.get('/dev/push-notifications')).body).toHaveLength(expectedCount);
});
