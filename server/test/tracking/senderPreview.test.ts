import {beforeEach, expect, test} from 'vitest';
import {openEvents} from '../../src/db/schema/shares.ts';
import {createItem, createLeader, createMember} from '../support/factories.ts';
import {anonymousClient, database, dependencies} from '../support/testServer.ts';

let leader;

beforeEach(async () => {
  leader = await createLeader();
});

async function getPreviewPath(user, item, query = {}) {
  const {body} = await user.client.get(`/items/${item.id}/preview-url`).query(query).expect(200);
  return body.url.replace(dependencies.config.PUBLIC_URL, '');
}

test('a preview shows the page without recording an event', async () => {
  const previewPath = await getPreviewPath(leader, await createItem(leader));
  const eventCount = await database.$count(openEvents);
  expect((await anonymousClient.get(previewPath).expect(200)).text).toContain('Hi, look');
  expect(await database.$count(openEvents)).toBe(eventCount);
});

test("one item's signature does not open another", async () => {
  const [item, otherItem] = [await createItem(leader), await createItem(leader)];
  const previewPath = (await getPreviewPath(leader, item)).replace(item.id, otherItem.id);
  expect((await anonymousClient.get(previewPath)).status).toBe(403);
});

test('a preview stops working for a removed member', async () => {
  const member = await createMember(leader);
  const previewPath = await getPreviewPath(member, await createItem(leader));
  await leader.client.delete(`/team/members/${member.userId}`).expect(204);
  expect((await anonymousClient.get(previewPath)).status).toBe(403);
});

test('a draft has no preview', async () => {
  const draft = await createItem(leader, {type: 'video'});
  expect((await leader.client.get(`/items/${draft.id}/preview-url`)).status).toBe(404);
});

test('a preview shows the chosen version with the chosen name', async () => {
  const versions = ['Hi', 'Hello'].map(label => ({label, body: `${label} {first_name}`}));
  const item = await createItem(leader, {versions});
  const choices = {versionId: item.versions[1].id, recipientName: 'Zoë/?'};
  const {text} = await anonymousClient.get(await getPreviewPath(leader, item, choices));
  expect(text).toContain('Hello Zoë/?');
});
