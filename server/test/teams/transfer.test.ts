import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {expect, test} from 'vitest';
import {createItem, createTeam} from '../support/factories.ts';
import {runOverlapping} from '../support/overlap.ts';
import {connectSocket} from '../support/sockets.ts';
import {expireSubscription, getAccount, transferTeam} from '../support/teams.ts';
import {startUpload} from '../support/tusClient.ts';
import {getLibraryItem} from '../support/uploads.ts';

test('the two users swap roles', async () => {
  const {leader, member} = await createTeam();
  await transferTeam(leader, member).expect(204);
  expect(await getAccount(leader)).toMatchObject({
    membership: {role: 'member'},
    team: {joinCode: null},
  });
  expect(await getAccount(member)).toMatchObject({
    membership: {role: 'leader'},
    team: {leaderId: member.userId},
  });
});

test('an expired member cannot take over', async () => {
  const {leader, member} = await createTeam();
  await expireSubscription(member);
  expect((await transferTeam(leader, member)).body.code).toBe('successor_not_subscribed');
});

test("the previous leader's socket receives no draft", async () => {
  const {leader, member} = await createTeam();
  const {socket, getEvents} = await connectSocket(leader);
  const disconnection = once(socket, 'disconnect');
  await transferTeam(leader, member).expect(204);
  await createItem(member, {type: 'video'});
  await disconnection;
  expect(getEvents('item:updated').flatMap(change => change.items)).toEqual([]);
});

test("the previous leader's unfinished upload is discarded", async () => {
  const {leader, member} = await createTeam();
  const item = await createItem(leader, {type: 'video'});
  await startUpload(leader, {uploadType: 'item', itemId: item.id, filename: 'story.mp4'}, 1000);
  await transferTeam(leader, member).expect(204);
  expect((await getLibraryItem(member, item)).upload).toBeNull();
});

test.each([
  ['library write', client => client.post('/categories').send({name: 'Late'})],
  ['import', client => client.post('/library/starter')],
  ['team deletion', client => client.delete('/team')],
])("the previous leader's %s in flight is refused", async (_name, createRequest) => {
  const {leader, member} = await createTeam();
  expect(
    await runOverlapping(leader.team, transferTeam(leader, member), createRequest(leader.client)),
  ).toEqual([204, 403]);
});

test("the previous leader's post deletion in flight is refused", async () => {
  const {leader, member} = await createTeam();
  const id = randomUUID();
  await leader.client.post('/posts').send({id, text: 'Good morning'}).expect(201);
  const deletion = leader.client.delete(`/posts/${id}`);
  expect(await runOverlapping(leader.team, transferTeam(leader, member), deletion)).toEqual([
    204, 403,
  ]);
});

test.each(['/membership', '/me'])("the successor's DELETE %s in flight is refused", async route => {
  const {leader, member} = await createTeam();
  expect(
    await runOverlapping(leader.team, transferTeam(leader, member), member.client.delete(route)),
  ).toEqual([204, 409]);
});

test('a transfer to a member who is leaving is refused', async () => {
  const {leader, member} = await createTeam();
  expect(
    await runOverlapping(
      leader.team,
      member.client.delete('/membership'),
      transferTeam(leader, member),
    ),
  ).toEqual([204, 404]);
});
