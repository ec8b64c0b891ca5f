import {beforeEach, expect, onTestFinished, test, vi} from 'vitest';
import {connectClient} from '../../src/db/connect.ts';
import {createItem, createLeader, createShare, openLink} from '../support/factories.ts';
import {dependencies} from '../support/testServer.ts';

/** Below the 10 seconds after which a request gives up waiting for a connection. */
const REPLY_TIMEOUT_MS = 8_000;

let otherLeader, otherItem, otherShare;

// One team's row is locked, and more of its requests wait for it than there are connections.
beforeEach(async () => {
  const leader = await createLeader();
  otherLeader = await createLeader();
  otherItem = await createItem(otherLeader);
  otherShare = await createShare(otherLeader, otherItem);
  const lockHolder = await connectClient(dependencies.config.DATABASE_URL);
  await lockHolder.query('begin');
  await lockHolder.query('select from teams where id = $1 for no key update', [leader.team.id]);
  const waitingRequests = Promise.all(
    Array.from({length: 30}, (_, index) =>
      index % 2
        ? leader.client.post('/categories').send({name: `Category ${index}`})
        : leader.client.patch('/team').send({dailyShareGoal: index}),
    ),
  );
  onTestFinished(async () => {
    await lockHolder.end();
    await waitingRequests;
  });
  await vi.waitUntil(
    async () => (await lockHolder.query('select from pg_locks where not granted')).rowCount,
    20_000,
  );
  await leader.client.get('/me').timeout(REPLY_TIMEOUT_MS);
});

test("another team's link opens while one team's requests wait for a lock", async () => {
  expect((await openLink(otherShare).timeout(REPLY_TIMEOUT_MS)).status).toBe(200);
});

test("another team edits its library while one team's requests wait for a lock", async () => {
  const request = otherLeader.client.post('/categories').send({name: 'Price'});
  expect((await request.timeout(REPLY_TIMEOUT_MS)).status).toBe(201);
});
