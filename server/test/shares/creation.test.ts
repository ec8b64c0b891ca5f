import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {beforeEach, expect, test} from 'vitest';
import {activities} from '../../src/db/schema/shares.ts';
import {limits} from '../../src/limits.ts';
import {insertActivities} from '../support/activities.ts';
import {
  createItem,
  createLeader,
  createMember,
  createShare,
  postShare,
} from '../support/factories.ts';
import {database} from '../support/testServer.ts';

let leader;
let item;
beforeEach(async () => {
  leader = await createLeader();
  item = await createItem(leader);
});

test('a share returns the personalized text and its link', async () => {
  const share = await createShare(leader, item, {recipientName: 'Dana'});
  expect(share.text).toMatch(/^Hi Dana, look\n\nhttp:\/\/localhost:\d+\/s\/\w{8}$/);
});

test('the chosen version is used', async () => {
  const versions = [
    {label: 'A', body: 'First'},
    {label: 'B', body: 'Second'},
  ];
  const script = await createItem(leader, {versions});
  const share = await createShare(leader, script, {versionId: script.versions[1].id});
  expect(share.text).toMatch(/^Second/);
});

test('simultaneous retries count once', async () => {
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => createShare(leader, item, {id})));
  expect(await database.$count(activities, eq(activities.userId, leader.userId))).toBe(1);
});

test("another user's share ID gives 409", async () => {
  const {id} = await createShare(leader, item);
  expect((await postShare(await createMember(leader), item, {id})).status).toBe(409);
});

test('the 2,001st share in a day is refused with the limit', async () => {
  await insertActivities(leader, Array(limits.sharesPerDay - 1).fill({at: Date.now()}));
  await createShare(leader, item);
  expect((await postShare(leader, item)).body).toMatchObject({
    status: 429,
    title: expect.stringContaining('2,000'),
  });
});

test('a draft cannot be shared', async () => {
  const draft = await createItem(leader, {type: 'video'});
  expect((await postShare(leader, draft)).body.code).toBe('item_not_found');
});

test('of 20 simultaneous shares one below the daily limit, one is created', async () => {
  await insertActivities(leader, Array(limits.sharesPerDay - 1).fill({at: Date.now()}));
  const replies = await Promise.all(Array.from({length: 20}, () => postShare(leader, item)));
  expect(replies.map(reply => reply.status).sort()).toEqual([201, ...Array(19).fill(429)]);
});
