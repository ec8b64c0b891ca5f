import {randomUUID} from 'node:crypto';
import {beforeEach, expect, test} from 'vitest';
import {shares} from '../../src/db/schema/shares.ts';
import {createItem, createLeader, createMember} from '../support/factories.ts';
import {database} from '../support/testServer.ts';

let leader;
let member;
let item;
beforeEach(async () => {
  leader = await createLeader();
  member = await createMember(leader);
  item = await createItem(leader, {
    versions: [
      {label: 'Short', body: 'Hi'},
      {label: 'Long', body: 'Hello there'},
    ],
  });
});

function insertShares(
  user,
  versionIndex,
  [shareCount, openedCount, conversionCount, clickedCount],
) {
  const rows = Array.from({length: shareCount}, (_, index) => ({
    id: randomUUID(),
    slug: randomUUID(),
    userId: user.userId,
    teamId: leader.team.id,
    itemId: item.id,
    versionId: item.versions[versionIndex].id,
    channel: 'app' as const,
    firstOpenedAt: index < openedCount ? new Date() : null,
    lastClickedAt: index < clickedCount ? new Date() : null,
    convertedAt: index < conversionCount ? new Date() : null,
  }));
  return database.insert(shares).values(rows);
}

async function listResults() {
  return (await member.client.get(`/items/${item.id}/results`).expect(200)).body.versions;
}

test('counts cover the whole team, and versions without shares', async () => {
  await insertShares(member, 0, [3, 2, 1]);
  await insertShares(leader, 0, [2, 1, 0]);
  expect(await listResults()).toMatchObject([
    {label: 'Short', shareCount: 5, openedCount: 3, conversionCount: 1},
    {label: 'Long', shareCount: 0, openedCount: 0, conversionCount: 0},
  ]);
});

test.each([
  ['none with one sample under 20', [20, 20, 9], [19, 1, 0], [false, false]],
  ['the higher conversion rate', [40, 40, 4], [20, 5, 3], [false, true]],
  ['the higher conversion rate, with fewer taps', [20, 9, 1, 9], [20, 9, 2, 2], [false, true]],
  ['the higher tap rate at equal conversions', [20, 9, 1, 2], [20, 5, 1, 3], [false, true]],
  ['the higher open rate at equal conversions', [20, 9, 0], [20, 5, 0], [true, false]],
  ['none in a tie', [20, 10, 2], [40, 20, 4], [false, false]],
])('the best version is %s', async (_name, firstCounts, secondCounts, expected) => {
  await insertShares(member, 0, firstCounts);
  await insertShares(member, 1, secondCounts);
  expect((await listResults()).map(version => version.isBest)).toEqual(expected);
});

test("another team cannot read an item's results", async () => {
  const response = await (await createLeader()).client.get(`/items/${item.id}/results`);
  expect(response.status).toBe(404);
});

test("a member cannot read a draft's results", async () => {
  const draft = await createItem(leader, {type: 'video'});
  const response = await member.client.get(`/items/${draft.id}/results`);
  expect(response.status).toBe(404);
});
