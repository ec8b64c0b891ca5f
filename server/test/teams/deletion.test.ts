import {existsSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {createActiveLeader} from '../support/activeLeader.ts';
import {findTablesContaining} from '../support/databaseScan.ts';
import {createItem, createLeader, createShare, createTeam, openLink} from '../support/factories.ts';
import {generateAudio} from '../support/mediaFiles.ts';
import {connectSocket} from '../support/sockets.ts';
import {expireSubscription, postMembership} from '../support/teams.ts';
import {dependencies} from '../support/testServer.ts';
import {createVideoItem, uploadVoiceNote} from '../support/uploads.ts';

test("a deleted team's links show 'Item removed'", async () => {
  const {leader, member} = await createTeam();
  const share = await createShare(member, await createItem(leader));
  await leader.client.delete('/team').expect(204);
  expect((await openLink(share)).text).toContain('Item removed');
});

test("a deleted team's member can join another team", async () => {
  const {leader, member} = await createTeam();
  await leader.client.delete('/team').expect(204);
  expect((await postMembership(member, (await createLeader()).team)).status).toBe(201);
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

test("no table holds a deleted team's ID once its jobs have run", async () => {
  const leader = await createActiveLeader();
  await uploadVoiceNote(leader, await generateAudio());
  await leader.client.delete('/team').expect(204);
  await expect.poll(() => findTablesContaining(leader.team.id)).toEqual([]);
});

test("no table holds a deleted team's content", async () => {
  const leader = await createActiveLeader();
  await leader.client.delete('/team').expect(204);
  expect(await findTablesContaining(leader.item.title)).toEqual([]);
  expect(await findTablesContaining(leader.postText)).toEqual([]);
});
