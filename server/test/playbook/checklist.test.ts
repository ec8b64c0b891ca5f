import {beforeEach, expect, test} from 'vitest';
import {limits} from '../../src/limits.ts';
import {createItem, createLeader, createMember, createShare} from '../support/factories.ts';
import {changeTeam} from '../support/teams.ts';

let leader, member, item;
beforeEach(async () => {
  leader = await createLeader();
  member = await createMember(leader);
  item = await createItem(leader);
  await setItems([item]).expect(204);
});

function setItems(items) {
  return leader.client.put('/playbook').send({itemIds: items.map(({id}) => id)});
}

function saveProgress(update) {
  return member.client.patch('/playbook/progress').send(update).expect(204);
}

async function getPlaybook(user = member) {
  return (await user.client.get('/playbook').expect(200)).body;
}

test("a new member's steps are the leader's items in order, then the set-up", async () => {
  const firstItem = await createItem(leader);
  await setItems([firstItem, item]).expect(204);
  expect(await getPlaybook()).toMatchObject({
    isShownOnHome: true,
    ownerName: 'Jordan Okafor',
    steps: [{itemId: firstItem.id}, {itemId: item.id}, {kind: 'keyboard'}, {kind: 'share'}],
  });
});

test('simultaneous progress reports are all kept', async () => {
  const secondItem = await createItem(leader);
  await setItems([item, secondItem]);
  await Promise.all([
    saveProgress({openedItemId: item.id}),
    saveProgress({openedItemId: secondItem.id}),
    saveProgress({hasKeyboard: true}),
  ]);
  expect((await getPlaybook()).steps.map(step => step.isDone)).toEqual([true, true, true, false]);
});

test('the links step is done once every field has a value', async () => {
  const newField = {name: 'Shop link', kind: 'link'};
  const {body: field} = await leader.client.post('/team/member-fields').send(newField);
  expect((await getPlaybook()).steps[1]).toMatchObject({kind: 'links', isDone: false});
  await member.client.put(`/me/member-fields/${field.id}`).send({value: 'example.com/maya'});
  expect((await getPlaybook()).steps[1]).toMatchObject({kind: 'links', isDone: true});
});

test('a finished checklist does not return to Home when an item is added', async () => {
  await saveProgress({openedItemId: item.id, hasKeyboard: true});
  await createShare(member, item);
  expect((await getPlaybook()).isShownOnHome).toBe(false);
  await setItems([item, await createItem(leader)]);
  expect((await getPlaybook()).isShownOnHome).toBe(false);
});

test("a leader's Home has no checklist", async () => {
  expect((await getPlaybook(leader)).isShownOnHome).toBe(false);
});

test('a member who changes teams starts again', async () => {
  await saveProgress({isOnboarded: true});
  await createShare(member, item);
  await changeTeam(member);
  expect(await getPlaybook()).toMatchObject({
    isShownOnHome: true,
    steps: [{isDone: false}, {isDone: false}],
  });
});

test('a deleted item leaves the checklist', async () => {
  await leader.client.delete(`/items/${item.id}`).expect(204);
  expect((await getPlaybook()).steps.map(step => step.kind)).toEqual(['keyboard', 'share']);
});

test('a refused list changes nothing', async () => {
  const excessItems = await Promise.all(
    Array.from({length: limits.playbookItems + 1}, () => createItem(leader)),
  );
  await setItems(excessItems).expect(400);
  await setItems([item, item]).expect(400);
  await setItems([await createItem(leader, {type: 'video'})]).expect(404);
  expect((await getPlaybook()).steps[0].itemId).toBe(item.id);
});
