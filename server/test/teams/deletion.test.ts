import {existsSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {createItem, createLeader, createShare, createTeam, openLink} from '../support/factories.ts';
import {connectSocket} from '../support/sockets.ts';
import {expireSubscription} from '../support/teams.ts';
import {dependencies} from '../support/testServer.ts';
import {createVideoItem} from '../support/uploads.ts';

test("a deleted team's links show 'Item removed'", async () => {
  const {leader, member} = await createTeam();
  const share = await createShare(member, await createItem(leader));
  await leader.client.delete('/team').expect(204);
  expect((await openLink(share)).text).toContain('Item removed');
});

test("an expired member's socket is disconnected too", async () => {
  const {leader, member} = await createTeam();
  await expireSubscription(member);
  const {socket} = await connectSocket(member);
  await leader.client.delete('/team').expect(204);
  await expect.poll(() => socket.connected).toBe(false);
});

test("a deleted team's media files are deleted", async () => {
  const leader = await createLeader();
  await createVideoItem(leader);
  const directory = path.join(dependencies.config.MEDIA_DIRECTORY, leader.team.id);
  expect(existsSync(directory)).toBe(true);
  await leader.client.delete('/team').expect(204);
  await expect.poll(() => existsSync(directory)).toBe(false);
});
