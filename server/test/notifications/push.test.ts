import {eq} from 'drizzle-orm';
import {afterEach, beforeEach, expect, onTestFinished, test, vi} from 'vitest';
import {connectClient} from '../../src/db/connect.ts';
import {deviceTokens, pushMessages} from '../../src/db/schema/notifications.ts';
import {shares} from '../../src/db/schema/shares.ts';
import {composeMessage} from '../../src/modules/notifications/composeMessage.ts';
import {recordOpen} from '../../src/modules/tracking/recordOpen.ts';
import {
  createItem,
  createLeader,
  createMember,
  createShare,
  openLink,
} from '../support/factories.ts';
import {connectSocket} from '../support/sockets.ts';
import {anonymousClient, database, dependencies} from '../support/testServer.ts';

const BLOCKED_SQL = `select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

let leader;
let item;
let share;
beforeEach(async () => {
  leader = await createLeader();
  item = await createItem(leader);
  share = await createShare(leader, item, {recipientName: 'Sam'});
});

afterEach(() => vi.restoreAllMocks());

async function listSentMessages() {
  const {body} = await anonymousClient.get('/dev/push-notifications');
  return body.filter(message => message.userId === leader.userId);
}

async function listStoredMessages(user = leader) {
  return (await user.client.get('/push-messages').expect(200)).body.messages;
}

function registerDevice(user = leader) {
  return user.client.put('/device-token').send({token: 'device-1', platform: 'ios'}).expect(204);
}

async function ageMessage(ageMinutes) {
  const pushedAt = new Date(Date.now() - ageMinutes * 60_000);
  await database.update(shares).set({pushedAt}).where(eq(shares.id, share.id));
  await database
    .update(pushMessages)
    .set({createdAt: pushedAt})
    .where(eq(pushMessages.shareId, share.id));
}

async function removeOnlyOpen() {
  const {events} = (await leader.client.get(`/shares/${share.id}`)).body;
  await leader.client.delete(`/shares/${share.id}/events/${events[0].id}`).expect(200);
}

test('a human open pushes to the sharer', async () => {
  await openLink(share);
  await expect
    .poll(listSentMessages)
    .toMatchObject([{shareId: share.id, title: 'Sam opened your message'}]);
});

test('a preview bot pushes nothing', async () => {
  await openLink(share, 'WhatsApp/2');
  expect(await listSentMessages()).toEqual([]);
});

test('100 simultaneous opens give an openCount of 100 and one push', async () => {
  await Promise.all(Array.from({length: 100}, () => openLink(share).expect(200)));
  expect((await leader.client.get(`/shares/${share.id}`)).body.openCount).toBe(100);
  expect(await listSentMessages()).toHaveLength(1);
});

test.each([
  [59, 1],
  [61, 2],
])('an open %i minutes after a push makes %i in total', async (ageMinutes, expectedCount) => {
  await openLink(share);
  await ageMessage(ageMinutes);
  await openLink(share);
  expect(await listSentMessages()).toHaveLength(expectedCount);
});

test("an open that waited for another process's push sends none", async () => {
  const otherProcess = await connectClient(dependencies.config.DATABASE_URL);
  onTestFinished(() => otherProcess.end());
  await otherProcess.query('begin');
  await otherProcess.query('update shares set pushed_at = now() where id = $1', [share.id]);
  const open = openLink(share).then(response => response.status);
  await expect.poll(async () => (await dependencies.pool.query(BLOCKED_SQL)).rowCount).toBe(1);
  await otherProcess.query('commit');
  expect(await open).toBe(200);
  expect(await listSentMessages()).toEqual([]);
});

test('a batch pushes once for each share in it', async () => {
  const otherShare = await createShare(leader, item);
  await Promise.all(
    [share, otherShare, share].map(({slug}) =>
      recordOpen(dependencies, {slug, userAgentClass: 'human'}),
    ),
  );
  expect(await listSentMessages()).toHaveLength(2);
});

test('removing the only open lets the next open push', async () => {
  await openLink(share);
  await removeOnlyOpen();
  await openLink(share);
  expect(await listSentMessages()).toHaveLength(2);
});

test('removing the only open withdraws its stored message', async () => {
  await registerDevice();
  await openLink(share);
  await removeOnlyOpen();
  expect(await listStoredMessages()).toEqual([]);
});

test("another user's share that reuses a deleted share's ID is not a recent open", async () => {
  await openLink(share);
  await removeOnlyOpen();
  await leader.client.delete(`/shares/${share.id}`).expect(204);
  await openLink(await createShare(await createMember(leader), item, {id: share.id}));
  expect((await leader.client.get('/share-summary')).body.recentOpens).toEqual([]);
});

test('a share that pushed twice has one stored message', async () => {
  await registerDevice();
  await database.update(deviceTokens).set({createdAt: new Date(0)});
  await openLink(share);
  await ageMessage(61);
  await openLink(share);
  expect(await listStoredMessages()).toHaveLength(1);
});

test('a message that the sender failed to deliver is stored', async () => {
  await registerDevice();
  vi.spyOn(dependencies.pushSender, 'sendMessages').mockRejectedValue(new Error('unavailable'));
  await openLink(share);
  expect(await listStoredMessages()).toHaveLength(1);
});

test('a failing sender leaves the open recorded', async () => {
  vi.spyOn(dependencies.pushSender, 'sendMessages').mockRejectedValue(new Error('unavailable'));
  const logError = vi.spyOn(dependencies.logger, 'error').mockReturnValue();
  await openLink(share).expect(200);
  await vi.waitUntil(() => logError.mock.calls.length > 0);
  expect((await leader.client.get(`/shares/${share.id}`)).body.status).toBe('opened');
});

test.each([
  ['Sam', 'video', 'Sam opened your video'],
  ['Sam', 'pdf', 'Sam opened your PDF'],
  [null, 'script', 'Someone opened your message'],
  ['Sam', null, 'Sam opened your link'],
])('%s opening a %s reads "%s"', (recipientName, itemType, expectedTitle) => {
  expect(composeMessage({...share, recipientName, itemType}, new Date()).title).toBe(expectedTitle);
});

test('the socket and the fetch deliver the same message', async () => {
  await registerDevice();
  const {getEvents} = await connectSocket(leader);
  await openLink(share);
  await expect.poll(() => getEvents('push:message')).toHaveLength(1);
  expect(await listStoredMessages()).toEqual(getEvents('push:message'));
});

test('a stored message is composed from the current name', async () => {
  await registerDevice();
  await openLink(share);
  await leader.client.patch(`/shares/${share.id}`).send({recipientName: null});
  expect(await listStoredMessages()).toMatchObject([{title: 'Someone opened your message'}]);
});

test('a device receives no message from before it registered', async () => {
  await openLink(share);
  await ageMessage(1);
  await registerDevice();
  expect(await listStoredMessages()).toEqual([]);
});

test('registering again keeps the pending messages', async () => {
  await registerDevice();
  await openLink(share);
  await registerDevice();
  expect(await listStoredMessages()).toHaveLength(1);
});

test("a teammate receives none of the sharer's messages", async () => {
  const member = await createMember(leader);
  await registerDevice(member);
  await openLink(share);
  expect(await listStoredMessages(member)).toEqual([]);
});

test('signing out deletes the device token', async () => {
  await leader.client
    .put('/device-token')
    .send({token: leader.userId, platform: 'android'})
    .expect(204);
  await leader.client.delete('/auth/session').expect(204);
  expect(await database.$count(deviceTokens, eq(deviceTokens.token, leader.userId))).toBe(0);
});
