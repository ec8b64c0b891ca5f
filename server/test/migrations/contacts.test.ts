import {readFile} from 'node:fs/promises';
import supertest from 'supertest';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {createTemporaryDatabase} from '../../dev/databases.ts';
import {startTemporaryServer} from '../../dev/temporaryServer.ts';
import {connectClient} from '../../src/db/connect.ts';
import {applyMigrations} from '../support/migrations.ts';

/** Joins Dana, Sam and Priya of `initialData.sql`, each of whom opened one share. */
const MORE_SHARES = `
  insert into users (email) values ('other@example.com');
  insert into shares (id, user_id, team_id, item_id, slug, recipient_name, channel, created_at, followed_up_at)
  select gen_random_uuid(), users.id, items.team_id, items.id, slug, name, 'app', now(), followed_up_at
  from items, users join (
    values ('leader@example.com', 'newDana1', 'DÁNA', null), ('leader@example.com', 'newSam12', 'Sam', now()),
      ('leader@example.com', 'noName12', null, null), ('other@example.com', 'others12', 'Dana', null)
  ) as more (email, slug, name, followed_up_at) using (email);
  update shares set converted_at = now() where slug = 'days1234';
  insert into activities (user_id, share_id, kind) select user_id, id, 'conversion' from shares where slug = 'days1234';
  insert into activities (user_id, share_id, kind) select user_id, id, 'follow_up' from shares where slug = 'newSam12';`;

let database;
let server;
let client;
beforeAll(async () => {
  database = await createTemporaryDatabase();
  const databaseClient = await connectClient(database.url);
  await applyMigrations(databaseClient, 1);
  await databaseClient.query(await readFile(new URL('initialData.sql', import.meta.url), 'utf8'));
  await databaseClient.query(MORE_SHARES);
  await databaseClient.end();
  server = await startTemporaryServer({DATABASE_URL: database.url});
  client = supertest.agent(server.url).auth('leader-token', {type: 'bearer'});
});

afterAll(async () => {
  await server.close();
  await database.drop();
});

async function getBody(path) {
  return (await client.get(path).expect(200)).body;
}

test("each of a user's distinct names is one contact, in its latest spelling", async () => {
  const {contacts} = await getBody('/contacts');
  const details = await Promise.all(contacts.map(({id}) => getBody(`/contacts/${id}`)));
  expect(details.map(({name, shareCount}) => [name, shareCount]).sort()).toEqual([
    ['DÁNA', 2],
    ['Priya', 1],
    ['Sam', 2],
  ]);
});

test('the follow-up list has the same people as before', async () => {
  expect((await getBody('/suggestions')).followUps).toMatchObject([{recipientName: 'DÁNA'}]);
});

test('a converted share loses its flag', async () => {
  const {shares} = await getBody('/shares');
  expect(shares.find(share => share.slug === 'days1234').needsFollowUp).toBe(false);
});

test('an earlier follow-up can be undone', async () => {
  const {id} = (await getBody('/shares')).shares.find(share => share.slug === 'newSam12');
  await client.delete(`/shares/${id}/follow-up`).expect(200);
  expect((await getBody('/stats/today?timeZone=UTC')).followUpCount).toBe(0);
});
