import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {eq, sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {shares} from '../../src/db/schema/shares.ts';
import {createSession} from '../../src/modules/auth/sessions.ts';
import {createActiveLeader, generateName} from '../support/activeLeader.ts';
import {findTablesContaining} from '../support/databaseScan.ts';
import {createLeader, createMember, openLink} from '../support/factories.ts';
import {generateAudio} from '../support/mediaFiles.ts';
import {connectSocket} from '../support/sockets.ts';
import {transferTeam} from '../support/teams.ts';
import {createClient, database, dependencies} from '../support/testServer.ts';
import {uploadVoiceNote} from '../support/uploads.ts';
import {MIDDAY_TIME_ZONE} from '../support/timeZone.ts';

/** Returns the member who leads the team afterwards. */
async function deleteLeaderAccount(leader) {
  const successor = await createMember(leader);
  await transferTeam(leader, successor).expect(204);
  await leader.client.delete('/me').expect(204);
  return successor;
}

test.each(['email', 'displayName', 'recipientName', 'postText', 'deviceToken'])(
  "no table holds a deleted user's %s",
  async field => {
    const user = await createActiveLeader();
    expect(await findTablesContaining(user[field])).not.toEqual([]);
    await deleteLeaderAccount(user);
    expect(await findTablesContaining(user[field])).toEqual([]);
  },
);

test("only anonymous history and jobs refer to a deleted user's ID", async () => {
  const user = await createActiveLeader();
  await deleteLeaderAccount(user);
  // The fake store derives its purchase ID from the user's ID.
  expect(await findTablesContaining(user.userId)).toEqual([
    '_private_jobs',
    'activities',
    'shares',
    'subscriptions',
    'users',
  ]);
});

test('a name that a request in flight wrote afterwards is erased by a job', async () => {
  const user = await createActiveLeader();
  await deleteLeaderAccount(user);
  const recipientName = generateName();
  await database.update(shares).set({recipientName}).where(eq(shares.id, user.share.id));
  await database.execute(sql`select graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where task_identifier = 'erasePersonalData'),
      run_at := now())`);
  await expect.poll(() => findTablesContaining(recipientName)).toEqual([]);
});

test("a deleted user's voice note is deleted from storage", async () => {
  const leader = await createLeader();
  const uploadId = await uploadVoiceNote(leader, await generateAudio());
  await leader.client.post('/posts').send({id: randomUUID(), uploadId}).expect(201);
  const directory = path.join(dependencies.config.MEDIA_DIRECTORY, leader.team.id);
  expect(await readdir(directory)).toContain(uploadId);
  await deleteLeaderAccount(leader);
  await expect.poll(() => readdir(directory)).toEqual([]);
});

test("a deleted user's link works without names", async () => {
  const user = await createActiveLeader();
  await deleteLeaderAccount(user);
  expect((await openLink(user.share)).text).toContain('Hi, look');
});

test('a deleted user\'s shares count in team stats as "Former member"', async () => {
  const successor = await deleteLeaderAccount(await createActiveLeader());
  const {text} = await successor.client
    .get('/stats/team/export')
    .query({timeZone: MIDDAY_TIME_ZONE, table: 'members'});
  expect(text).toMatch(/Former member[^,]*,1,/);
});

test("the user's other sessions are revoked", async () => {
  const member = await createMember(await createLeader());
  const {token} = await createSession(database, member.email);
  await member.client.delete('/me').expect(204);
  expect((await createClient(token).get('/me')).status).toBe(401);
});

test("the user's other devices are disconnected", async () => {
  const member = await createMember(await createLeader());
  const {socket} = await connectSocket(await createSession(database, member.email));
  await member.client.delete('/me').expect(204);
  await expect.poll(() => socket.connected).toBe(false);
});

test('the same email starts a new account', async () => {
  const member = await createMember(await createLeader());
  await member.client.delete('/me').expect(204);
  expect((await createSession(database, member.email)).user.id).not.toBe(member.userId);
});

test("a leader's refused deletion changes nothing", async () => {
  const leader = await createLeader();
  const {body: account} = await leader.client.get('/me');
  await leader.client.delete('/me').expect(409);
  expect((await leader.client.get('/me')).body).toEqual(account);
});
