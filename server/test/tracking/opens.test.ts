import {eq} from 'drizzle-orm';
import {beforeEach, expect, test} from 'vitest';
import {openEvents} from '../../src/db/schema/shares.ts';
import {findTablesContaining} from '../support/databaseScan.ts';
import {
  createItem,
  createLeader,
  createShare,
  openLink,
  PHONE_USER_AGENT,
} from '../support/factories.ts';
import {connectSocket} from '../support/sockets.ts';
import {expireSubscription} from '../support/teams.ts';
import {database} from '../support/testServer.ts';

let leader;
let item;
let share;
beforeEach(async () => {
  leader = await createLeader();
  item = await createItem(leader, {title: 'Private title', recipientTitle: 'A message for you'});
  share = await createShare(leader, item, {recipientName: 'Dana'});
});

async function getListedShare() {
  return (await leader.client.get('/shares')).body.shares[0];
}

test('a human open is committed before the reply', async () => {
  await openLink(share).expect(200);
  expect(await getListedShare()).toMatchObject({
    status: 'opened',
    openCount: 1,
    needsFollowUp: true,
  });
});

test('a preview bot leaves openCount at 0', async () => {
  await openLink(share, 'WhatsApp/2').expect(200);
  expect(await getListedShare()).toMatchObject({status: 'sent', openCount: 0});
});

test.each(['Sec-Purpose', 'Purpose', 'X-Moz'])('a %s prefetch is not an open', async headerName => {
  await openLink(share).set(headerName, 'prefetch').expect(503);
  expect(await getListedShare()).toMatchObject({status: 'sent', openCount: 0});
});

test('a preview bot that prefetches receives the preview tags', async () => {
  const {text} = await openLink(share, 'WhatsApp/2').set('Purpose', 'prefetch');
  expect(text).toContain('og:title');
});

test('a preview bot is recorded as a bot event', async () => {
  await openLink(share, 'WhatsApp/2').expect(200);
  const events = await database.select().from(openEvents).where(eq(openEvents.shareId, share.id));
  expect(events).toMatchObject([{userAgentClass: 'bot'}]);
});

test.each(['127.0.0.1', PHONE_USER_AGENT])('an open stores no "%s"', async text => {
  await openLink(share).expect(200);
  expect(await findTablesContaining(text)).toEqual([]);
});

test("an expired member's link still tracks", async () => {
  await expireSubscription(leader);
  await openLink(share).expect(200);
  expect(await database.$count(openEvents, eq(openEvents.shareId, share.id))).toBe(1);
});

test('the page shows the text as edited after the share', async () => {
  const versions = [{...item.versions[0], body: 'New text, {first_name}'}];
  await leader.client
    .put(`/items/${item.id}`)
    .send({...item, versions})
    .expect(200);
  expect((await openLink(share)).text).toContain('New text, Dana');
});

test('the page says what the sender can see', async () => {
  expect((await openLink(share)).text).toContain('can see that this link was opened');
});

test("an open reaches the sharer's socket", async () => {
  const {getEvents} = await connectSocket(leader);
  await openLink(share);
  await expect.poll(() => getEvents('share:opened')).toMatchObject([{id: share.id, openCount: 1}]);
});

test('the page shows the personalized message', async () => {
  expect((await openLink(share)).text).toContain('Hi Dana, look');
});

test('the recipient title replaces the private title', async () => {
  const {text} = await openLink(share);
  expect(text).toContain('<meta property="og:title" content="A message for you">');
  expect(text).not.toContain('Private title');
});

test('a preview bot receives no recipient name', async () => {
  expect((await openLink(share, 'WhatsApp/2')).text).not.toContain('Dana');
});

test('markup in a name stays text', async () => {
  const markupShare = await createShare(leader, item, {recipientName: '<b>'});
  expect((await openLink(markupShare)).text).toContain('Hi &lt;b&gt;, look');
});

test.each(['.', ',', ')', '!', '/', '?fbclid=abc', ';', '%20', '%F0%9F%98%80'])(
  'a slug followed by %s opens',
  async suffix => {
    expect((await openLink({slug: share.slug + suffix})).status).toBe(200);
  },
);

test('a deleted item shows "Item removed"', async () => {
  await leader.client.delete(`/items/${item.id}`).expect(204);
  expect((await openLink(share)).text).toContain('Item removed');
});

test('a slug followed by a letter is unknown', async () => {
  expect((await openLink({slug: `${share.slug}a`})).status).toBe(404);
});

test('an unknown slug gives a 404 page', async () => {
  expect((await openLink({slug: 'AAAAAAAA'}).expect(404)).text).toContain('Link not found');
});
