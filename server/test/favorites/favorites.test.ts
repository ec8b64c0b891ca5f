import {beforeEach, expect, test} from 'vitest';
import {createItem, createLeader, createMember} from '../support/factories.ts';
import {getSuggestions} from '../support/suggestions.ts';
import {changeTeam} from '../support/teams.ts';

let leader;
let member;
let item;
beforeEach(async () => {
  leader = await createLeader();
  member = await createMember(leader);
  item = await createItem(leader);
});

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

test('favorites do not follow a member to another team', async () => {
  await member.client.put(`/favorites/${item.id}`).expect(204);
  await changeTeam(member);

  expect((await getSuggestions(member)).favoriteItemIds).toEqual([]);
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
