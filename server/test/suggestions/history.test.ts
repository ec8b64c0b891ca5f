import {beforeEach, expect, test} from 'vitest';
import {createItem, createLeader, createMember, createShare} from '../support/factories.ts';
import {getSuggestions} from '../support/suggestions.ts';

let leader;
let member;
let item;
beforeEach(async () => {
  leader = await createLeader();
  member = await createMember(leader);
  item = await createItem(leader);
});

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

test('recent names are listed once, newest first', async () => {
  for (const recipientName of ['Zoë', 'Sam', null, 'Zoë']) {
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
