import {eq, sql} from 'drizzle-orm';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {deviceTokens, pushMessages} from '../../src/db/schema/notifications.ts';
import {composeMessage} from '../../src/modules/notifications/composeMessage.ts';
import {pushOpens} from '../../src/modules/notifications/pushOpens.ts';
import {
  createItem,
  createLeader,
  createMember,
  createShare,
  openLink,
} from '../support/factories.ts';
import {connectSocket} from '../support/sockets.ts';
import {anonymousClient, database, dependencies} from '../support/testServer.ts';

let leader;
let item;
let share;
let querySpy;
beforeEach(async () => {
  querySpy = vi.spyOn(dependencies.pool, 'query');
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

function describeOpen(openedShare = share) {
  return {...openedShare, userId: leader.userId, itemType: 'script'};
}

function ageMessage(interval) {
  return database
    .update(pushMessages)
    .set({createdAt: sql`now() - ${interval}::interval`})
    .where(eq(pushMessages.shareId, share.id));
}

/** Resolves once the statements of the pushes that earlier opens scheduled have finished. */
async function waitForPushes() {
  await new Promise(resolve => setImmediate(resolve));
  await Promise.all(querySpy.mock.results.map(result => result.value));
}

test('a human open pushes to the sharer', async () => {
  await openLink(share);
  await expect
    .poll(listSentMessages)
    .toMatchObject([{shareId: share.id, title: 'Sam opened your message'}]);
});

test('a preview bot pushes nothing', async () => {
  await openLink(share, 'WhatsApp/2');
  await waitForPushes();
  expect(await listSentMessages()).toEqual([]);
});

test('100 simultaneous opens give an openCount of 100 and one push', async () => {
  await Promise.all(Array.from({length: 100}, () => openLink(share).expect(200)));
  await waitForPushes();
  expect((await leader.client.get(`/shares/${share.id}`)).body.openCount).toBe(100);
  expect(await listSentMessages()).toHaveLength(1);
});

test.each([
  ['59 minutes', 1],
  ['61 minutes', 2],
])('an open %s after a push makes %i in total', async (interval, expectedCount) => {
  await pushOpens(dependencies, [describeOpen()]);
  await ageMessage(interval);
  await pushOpens(dependencies, [describeOpen()]);
  expect(await listSentMessages()).toHaveLength(expectedCount);
});

test('a batch pushes once for each share in it', async () => {
  const otherShare = await createShare(leader, item);
  await pushOpens(dependencies, [share, otherShare, share].map(describeOpen));
  expect(await listSentMessages()).toHaveLength(2);
});

test('removing the only open lets the next open push', async () => {
  await openLink(share);
  await waitForPushes();
  const {events} = (await leader.client.get(`/shares/${share.id}`)).body;
  await leader.client.delete(`/shares/${share.id}/events/${events[0].id}`).expect(200);
  await openLink(share);
  await expect.poll(listSentMessages).toHaveLength(2);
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
  await pushOpens(dependencies, [describeOpen()]);
  await leader.client.patch(`/shares/${share.id}`).send({recipientName: null});
  expect(await listStoredMessages()).toMatchObject([{title: 'Someone opened your message'}]);
});

test('a device receives no message from before it registered', async () => {
  await pushOpens(dependencies, [describeOpen()]);
  await ageMessage('1 minute');
  await registerDevice();
  expect(await listStoredMessages()).toEqual([]);
});

test('registering again keeps the pending messages', async () => {
  await registerDevice();
  await pushOpens(dependencies, [describeOpen()]);
  await registerDevice();
  expect(await listStoredMessages()).toHaveLength(1);
});

test("a teammate receives none of the sharer's messages", async () => {
  const member = await createMember(leader);
  await registerDevice(member);
  await pushOpens(dependencies, [describeOpen()]);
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
