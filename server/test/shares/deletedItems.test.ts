import {beforeEach, expect, test} from 'vitest';
import {createItem, createLeader, createShare, openLink} from '../support/factories.ts';

let leader;
let item;
let share;
beforeEach(async () => {
  leader = await createLeader();
  item = await createItem(leader);
  share = await createShare(leader, item);
  await leader.client.delete(`/items/${item.id}`).expect(204);
});

test("a deleted item's share names no item or version", async () => {
  expect((await leader.client.get(`/shares/${share.id}`)).body).toMatchObject({
    itemId: null,
    versionId: null,
    item: null,
    text: share.url,
  });
});

test("another team that reuses a deleted item's ID does not take over its links", async () => {
  await createItem(await createLeader(), {id: item.id});
  expect((await openLink(share)).text).toContain('Item removed');
});

test('a deleted item is not among the recent items', async () => {
  expect((await leader.client.get('/suggestions')).body.recentItemIds).toEqual([]);
});
