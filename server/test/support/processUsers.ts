// What users do against a server from `startServerProcess`. It starts no server of its own.
import {randomUUID} from 'node:crypto';
import supertest from 'supertest';
import {vi} from 'vitest';
import {createDatabase} from '../../src/db/client.ts';
import {connectClient} from '../../src/db/connect.ts';
import {setUserGrant} from '../../src/modules/subscriptions/grants.ts';
import {sendFile} from './tusClient.ts';
import {PHONE_USER_AGENT} from './userAgents.ts';

export async function withClient({environment}, operation) {
  const client = await connectClient(environment.DATABASE_URL);
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

export function queryRows(installation, text, values = []) {
  return withClient(installation, async client => (await client.query(text, values)).rows);
}

/** The same user, with requests that go to `server`. */
export function switchServer(user, server) {
  return {...user, client: supertest.agent(server.url).auth(user.token, {type: 'bearer'})};
}

export async function signIn(server, email = `${randomUUID()}@example.com`) {
  await server.client.post('/auth/code').send({email}).expect(204);
  const [code] = server.inbox.listEmails(email)[0].text.match(/\d{6}/);
  const {body} = await server.client.post('/auth/verify').send({email, code}).expect(200);
  return switchServer({email, code, token: body.token}, server);
}

/** A subscribed leader whose library has one script, `item`. */
export async function signInLeader(server) {
  const user = await signIn(server);
  await withClient(server, client =>
    setUserGrant(createDatabase(client), user.email, new Date(Date.now() + 24 * 3600 * 1000)),
  );
  // The grant's job would disconnect a socket that the test opens.
  await waitForJobs(server);
  const {client} = user;
  await client.patch('/me').send({displayName: 'Jordan Okafor'}).expect(200);
  const {body: team} = await client.post('/teams').send({name: 'Team Summit'}).expect(201);
  const {body: category} = await client.post('/categories').send({name: 'Price'}).expect(201);
  const {body: item} = await client
    .post('/items')
    .send({
      categoryId: category.id,
      type: 'script',
      title: 'First hello',
      versions: [{label: 'Friendly', body: 'Hi {first_name}, look'}],
    })
    .expect(201);
  return {...user, team, item};
}

export function waitForJobs(server) {
  const text = 'select from graphile_worker.jobs where run_at <= now()';
  return vi.waitUntil(async () => (await queryRows(server, text)).length === 0, {timeout: 20_000});
}

export function postShare({client, item}, overrides = {}) {
  return client
    .post('/shares')
    .send({id: randomUUID(), itemId: item.id, channel: 'app', ...overrides});
}

export async function createShare(leader, overrides = {}) {
  return (await postShare(leader, overrides).expect(201)).body;
}

export function openLink(server, {slug}) {
  return server.client.get(`/s/${slug}`).set('User-Agent', PHONE_USER_AGENT);
}

/** Returns the upload metadata for a new draft. */
export async function createDraft({client, item}, type = 'pdf') {
  const {body} = await client
    .post('/items')
    .send({categoryId: item.categoryId, type, title: 'Customer story'})
    .expect(201);
  return {uploadType: 'item', itemId: body.id};
}

export async function uploadDraft(leader, content, type = 'pdf') {
  const draft = await createDraft(leader, type);
  await sendFile(leader, draft, content);
  return draft;
}

/** Waits until the draft is published, and returns its file. */
export async function downloadItemFile({client}, {itemId}, timeout = 50_000) {
  const path = await vi.waitUntil(
    async () => (await client.get('/library')).body.items.find(({id}) => id === itemId).mediaPath,
    {timeout, interval: 200},
  );
  const {pathname, search} = new URL((await client.post('/media-urls').send({path})).body.url);
  return (
    await client
      .get(pathname + search)
      .responseType('blob')
      .expect(200)
  ).body;
}
