// release1/ holds the database rows and media that commit 377b828 stored, and its replies about them.
// Never edit it.
import {cp, mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import {afterAll, expect, test} from 'vitest';
import {createTemporaryDatabase} from '../../dev/databases.ts';
import {startDevServer} from '../../dev/devServer.ts';
import {connectClient} from '../../src/db/connect.ts';
import {applyMigrations} from '../support/migrations.ts';
import {PHONE_USER_AGENT} from '../support/userAgents.ts';
import replies from './release1/replies.json' with {type: 'json'};

const RELEASE_DIRECTORY = path.join(import.meta.dirname, 'release1');

const database = await createTemporaryDatabase();
const databaseClient = await connectClient(database.url);
await applyMigrations(databaseClient, 2);
await databaseClient.query(await readFile(path.join(RELEASE_DIRECTORY, 'data.sql'), 'utf8'));
await databaseClient.end();
const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'pitchkey-media-'));
await cp(path.join(RELEASE_DIRECTORY, 'media'), mediaDirectory, {recursive: true});

const server = await startDevServer({
  DATABASE_URL: database.url,
  MEDIA_DIRECTORY: mediaDirectory,
  PUBLIC_URL: 'https://pitchkey.example',
  HOST: '127.0.0.1',
  PORT: '0',
});
afterAll(async () => {
  await server.close();
  await Promise.all([database.drop(), rm(mediaDirectory, {recursive: true})]);
});

const createClient = token => supertest.agent(server.url).auth(token, {type: 'bearer'});
const findReply = replyPath => replies.find(reply => reply.path === replyPath);

test.each(replies)('GET $path gives every value that it gave before', async reply => {
  expect((await createClient(reply.token).get(reply.path)).body).toMatchObject(reply.body);
});

const {token: leaderToken, body: library} = findReply('/library');
const mediaPaths = [
  ...library.items.flatMap(item => [item.mediaPath, item.thumbnailPath]),
  ...findReply('/posts').body.posts.map(post => post.audioPath),
].filter(Boolean);

test.each(mediaPaths)('%s is served whole', async mediaPath => {
  const client = createClient(leaderToken);
  const {pathname, search} = new URL(
    (await client.post('/media-urls').send({path: mediaPath})).body.url,
  );
  const {body} = await client.get(pathname + search).responseType('blob');
  const expectedBytes = await readFile(
    path.join(RELEASE_DIRECTORY, mediaPath.replace('/files', 'media')),
  );
  expect(body.equals(expectedBytes)).toBe(true);
});

test.each(findReply('/shares').body.shares)(
  'the link of $item.title counts another open',
  async share => {
    const client = createClient(findReply('/shares').token);
    await client.get(`/s/${share.slug}`).set('User-Agent', PHONE_USER_AGENT);
    expect((await client.get(`/shares/${share.id}`)).body.openCount).toBe(share.openCount + 1);
  },
);
