import {once} from 'node:events';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {subscriptions} from '../../src/db/schema/subscriptions.ts';
import {createCategory, createLeader, createTeam} from '../support/factories.ts';
import {connectSocket} from '../support/sockets.ts';
import {expireSubscription, removeMember} from '../support/teams.ts';
import {database} from '../support/testServer.ts';

test('an unknown token is refused', async () => {
  await expect(connectSocket({token: 'unknown'})).rejects.toThrow('not_signed_in');
});

test('sign-out disconnects the socket', async () => {
  const leader = await createLeader();
  const {socket} = await connectSocket(leader);
  await leader.client.delete('/auth/session');
  await expect.poll(() => socket.connected).toBe(false);
});

test('the socket is disconnected when the subscription expires', async () => {
  const leader = await createLeader();
  await database
    .update(subscriptions)
    .set({expiresAt: new Date(Date.now() + 3000)})
    .where(eq(subscriptions.userId, leader.userId));
  const {socket} = await connectSocket(leader);
  await expect.poll(() => socket.connected).toBe(false);
});

test.each([
  ['a removed', ({leader, member}) => removeMember(leader, member).expect(204)],
  ['an expired', ({member}) => expireSubscription(member)],
])("%s member's new socket receives no team event", async (_name, endAccess) => {
  const {leader, member} = await createTeam();
  await endAccess({leader, member});
  const {socket, getEvents} = await connectSocket(member);
  await createCategory(leader);

  // The disconnection arrives after every event that was sent to the socket.
  await Promise.all([once(socket, 'disconnect'), member.client.delete('/auth/session')]);
  expect(getEvents('item:updated')).toEqual([]);
});
