import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {shares} from '../../src/db/schema/shares.ts';
import {createItem, createLeader, createMember, createShare} from '../support/factories.ts';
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

async function getSuggestions(user) {
  return (await user.client.get('/suggestions').expect(200)).body;
}

describe('favorites', () => {
  test('adding an item twice lists it once', async () => {
    await member.client.put(`/favorites/${item.id}`).expect(204);
    await member.client.put(`/favorites/${item.id}`).expect(204);
    expect((await getSuggestions(member)).favoriteItemIds).toEqual([item.id]);
  });

  test("removing a favorite keeps another member's", async () => {
    await member.client.put(`/favorites/${item.id}`).expect(204);
    await leader.client.put(`/favorites/${item.id}`).expect(204);
    await member.client.delete(`/favorites/${item.id}`).expect(204);
    expect((await getSuggestions(member)).favoriteItemIds).toEqual([]);
    expect((await getSuggestions(leader)).favoriteItemIds).toEqual([item.id]);
  });

  test("another team's item cannot be a favorite", async () => {
    const response = await (await createLeader()).client.put(`/favorites/${item.id}`);
    expect(response.status).toBe(404);
  });

  test('a draft cannot be a favorite', async () => {
    const draft = await createItem(leader, {type: 'video'});
    const response = await member.client.put(`/favorites/${draft.id}`);
    expect(response.status).toBe(404);
  });
});

describe('history', () => {
  function getLastShare(recipientName) {
    return member.client.get(`/items/${item.id}/last-share`).query({recipientName}).expect(200);
  }

  test('recent items are listed once, newest first', async () => {
    const otherItem = await createItem(leader);
    for (const sharedItem of [item, otherItem, item]) {
      await createShare(member, sharedItem);
    }
    expect((await getSuggestions(member)).recentItemIds).toEqual([item.id, otherItem.id]);
  });

  test('a deleted item leaves the favorites and recent items', async () => {
    await member.client.put(`/favorites/${item.id}`).expect(204);
    await createShare(member, item);
    await leader.client.delete(`/items/${item.id}`).expect(204);
    expect(await getSuggestions(member)).toMatchObject({favoriteItemIds: [], recentItemIds: []});
  });

  test('recent names are listed once, in their latest spelling', async () => {
    for (const recipientName of ['zoe', 'Sam', null, 'Zoë']) {
      await createShare(member, item, {recipientName});
    }
    expect((await getSuggestions(member)).recentRecipientNames).toEqual(['Zoë', 'Sam']);
  });

  test('the last share is the latest to that name, ignoring case and accents', async () => {
    await createShare(member, item, {recipientName: 'Zoë'});
    const {id, createdAt} = await createShare(member, item, {recipientName: 'Zoë'});
    await createShare(member, item, {recipientName: 'Sam'});
    expect((await getLastShare(' ZOE ')).body).toEqual({id, createdAt, recipientName: 'Zoë'});
  });

  test('a share of another item is not the last share', async () => {
    await createShare(member, await createItem(leader), {recipientName: 'Dana'});
    expect((await getLastShare('Dana')).body).toBeNull();
  });
});

describe('results per version', () => {
  function insertShares(user, versionIndex, [shareCount, openedCount, conversionCount]) {
    const rows = Array.from({length: shareCount}, (_, index) => ({
      id: randomUUID(),
      slug: randomUUID(),
      userId: user.userId,
      teamId: leader.team.id,
      itemId: item.id,
      versionId: item.versions[versionIndex].id,
      channel: 'app' as const,
      firstOpenedAt: index < openedCount ? new Date() : null,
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
});
