import {eq} from 'drizzle-orm';
import {beforeEach, expect, test} from 'vitest';
import {versions} from '../../src/db/schema/library.ts';
import {memberFieldValues} from '../../src/db/schema/memberFields.ts';
import {createItem, createShare, createTeam, openLink, postShare} from '../support/factories.ts';
import {createField, putFieldValue} from '../support/memberFields.ts';
import {database} from '../support/testServer.ts';

let leader, member, shopLink;

beforeEach(async () => {
  ({leader, member} = await createTeam());
  shopLink = await createField(leader);
  await putFieldValue(leader, shopLink, 'shop.example/jordan').expect(200);
});

function createScript(...bodies) {
  return createItem(leader, {versions: bodies.map((body, index) => ({label: `V${index}`, body}))});
}

async function shareLinkItem() {
  await putFieldValue(member, shopLink, 'shop.example/maya').expect(200);
  return createShare(member, await createItem(leader, {type: 'link', url: '{shop_link}'}));
}

test("share text has the sender's own name and values", async () => {
  await putFieldValue(member, shopLink, 'shop.example/maya').expect(200);
  const share = await createShare(member, await createScript('{my_name}: {shop_link}'));
  expect(share.text).toBe(`Maya Rivera: https://shop.example/maya\n\n${share.url}`);
});

test.each([
  ['message', {versions: [{label: 'A', body: 'See {shop_link}'}]}],
  ['web address', {type: 'link', url: '{shop_link}'}],
  ['guide', {type: 'guide', guideBody: '[Order]({shop_link})'}],
  ['title', {recipientTitle: 'See {shop_link}'}],
])('a value that the %s needs is asked for', async (_part, fields) => {
  const response = await postShare(member, await createItem(leader, fields)).expect(409);
  expect(response.body).toMatchObject({
    code: 'member_field_missing',
    title: 'Add your Shop link in Pitchkey, under Profile, to send this.',
  });
});

test('a value that only another version needs is not asked for', async () => {
  const share = await createShare(member, await createScript('Hello', 'See {shop_link}'));
  expect(share.text).toBe(`Hello\n\n${share.url}`);
});

test('an unknown placeholder that was stored earlier is left out', async () => {
  const item = await createScript('Hello');
  await database
    .update(versions)
    .set({body: 'Hi {frist_name}, look'})
    .where(eq(versions.itemId, item.id));
  expect((await createShare(member, item)).text).toMatch(/^Hi, look\n/);
});

test('the link of a member who left keeps their value', async () => {
  const share = await shareLinkItem();
  await member.client.delete('/membership').expect(204);
  expect((await openLink(share)).headers.location).toBe('https://shop.example/maya');
});

test('deleting the account erases its values', async () => {
  await shareLinkItem();
  await member.client.delete('/me').expect(204);
  expect(
    await database.$count(memberFieldValues, eq(memberFieldValues.userId, member.userId)),
  ).toBe(0);
});
