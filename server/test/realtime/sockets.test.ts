import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {subscriptions} from '../../src/db/schema/subscriptions.ts';
import {createLeader} from '../support/factories.ts';
import {connectSocket} from '../support/sockets.ts';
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
