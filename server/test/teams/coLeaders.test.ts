import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {eq} from 'drizzle-orm';
import fc from 'fast-check';
import {beforeEach, expect, test} from 'vitest';
import {memberships, teams} from '../../src/db/schema/teams.ts';
import {maskEmail} from '../../src/modules/teams/maskEmail.ts';
import {createCoLeader, createItem, createLeader, createMember} from '../support/factories.ts';
import {runOverlapping} from '../support/overlap.ts';
import {connectSocket} from '../support/sockets.ts';
import {getAccount, removeMember, transferTeam} from '../support/teams.ts';
import {database} from '../support/testServer.ts';
import {startUpload} from '../support/tusClient.ts';
import {getLibraryItem} from '../support/uploads.ts';

let owner, coLeader, member;
async function createPeople() {
  owner = await createLeader();
  coLeader = await createCoLeader(owner);
  member = await createMember(owner);
}
beforeEach(createPeople);

function setRole(caller, target, role) {
  return caller.client.put(`/team/members/${target.userId}/role`).send({role});
}

async function startVideoUpload(uploader) {
  const item = await createItem(uploader, {type: 'video'});
  await startUpload(uploader, {uploadType: 'item', itemId: item.id}, 1000);
  return item;
}

test('a promoted member has every permission but ownership', async () => {
  await setRole(owner, member, 'leader').expect(204);
  expect((await getAccount(member)).permissions).toEqual([
    'editLibrary',
    'publishPosts',
    'viewTeamStats',
    'manageMembers',
  ]);
});

test('the owner cannot demote themselves', async () => {
  expect((await setRole(owner, owner, 'member')).body.code).toBe('team_needs_leader');
});

test('a co-leader removes neither the owner nor another co-leader', async () => {
  for (const leader of [owner, await createCoLeader(owner)]) {
    expect((await removeMember(coLeader, leader)).body.code).toBe('member_is_leader');
  }
});

test('the owner removes a co-leader', async () => {
  await removeMember(owner, coLeader).expect(204);
  expect((await getAccount(coLeader)).team).toBeNull();
});

test('a demoted co-leader gets no draft, by socket or by request', async () => {
  const {socket, getEvents} = await connectSocket(coLeader);
  const disconnection = once(socket, 'disconnect');
  await setRole(owner, coLeader, 'member').expect(204);
  await createItem(owner, {type: 'video'});
  await disconnection;
  expect(getEvents('item:updated').flatMap(change => change.items)).toEqual([]);
  expect((await coLeader.client.get('/library')).body.items).toEqual([]);
});

test.each([
  ['demotion', () => setRole(owner, coLeader, 'member')],
  ['removal', () => removeMember(owner, coLeader)],
  ['leaving', () => coLeader.client.delete('/membership')],
])("a co-leader's %s discards their upload and nobody else's", async (_name, sendRequest) => {
  const [ownItem, otherItem] = [await startVideoUpload(coLeader), await startVideoUpload(owner)];
  await sendRequest().expect(204);
  expect((await getLibraryItem(owner, ownItem)).upload).toBeNull();
  expect((await getLibraryItem(owner, otherItem)).upload.status).toBe('uploading');
});

test("a transfer keeps a co-leader's role and upload", async () => {
  const item = await startVideoUpload(coLeader);
  await transferTeam(owner, member).expect(204);
  expect((await getLibraryItem(coLeader, item)).upload.status).toBe('uploading');
});

test('members with one name differ by their masked emails', async () => {
  const {members} = (await owner.client.get('/team/members').query({role: 'member'})).body;
  expect(members).toMatchObject([{maskedEmail: maskEmail(member.email), isOwner: false}]);
  expect(['maria.gonzalez@example.com', 'mg@example.com'].map(maskEmail)).toEqual([
    'ma•••z@example.com',
    'm•••@example.com',
  ]);
});

test.each([
  ['library write', () => coLeader.client.post('/categories').send({name: 'Late'})],
  ['post', () => coLeader.client.post('/posts').send({id: randomUUID(), text: 'Late'})],
  ['removal', () => removeMember(coLeader, member)],
])("a demoted co-leader's %s in flight is refused", async (_name, createRequest) => {
  const demotion = setRole(owner, coLeader, 'member');
  expect(await runOverlapping(owner.team, demotion, createRequest())).toEqual([204, 403]);
});

test("the previous owner's demotion of the successor in flight is refused", async () => {
  const requests = [transferTeam(owner, coLeader), setRole(owner, coLeader, 'member')];
  expect(await runOverlapping(owner.team, ...requests)).toEqual([204, 403]);
});

test("a co-leader's removal of the successor in flight is refused", async () => {
  const requests = [transferTeam(owner, member), removeMember(coLeader, member)];
  expect(await runOverlapping(owner.team, ...requests)).toEqual([204, 403]);
});

test('any simultaneous changes leave one owner, who is an active leader', async () => {
  const operations = {
    promote: (caller, target) => setRole(caller, target, 'leader'),
    demote: (caller, target) => setRole(caller, target, 'member'),
    transfer: transferTeam,
    remove: removeMember,
    leave: (_caller, target) => target.client.delete('/membership'),
    deleteAccount: (_caller, target) => target.client.delete('/me'),
    edit: caller => caller.client.post('/categories').send({name: randomUUID()}),
  };
  const request = fc.tuple(
    fc.constantFrom(...Object.keys(operations)),
    fc.constantFrom(0, 0, 1),
    fc.nat(2),
  );
  const property = fc.asyncProperty(fc.array(request, {minLength: 6}), async requests => {
    await createPeople();
    const people = [owner, coLeader, member];
    const responses = await Promise.all(
      requests.map(([name, caller, target]) => operations[name](people[caller], people[target])),
    );
    const [{leaderId}] = await database.select().from(teams).where(eq(teams.id, owner.team.id));
    expect(responses.filter(({status}) => status >= 500)).toEqual([]);
    expect(
      await database.select().from(memberships).where(eq(memberships.userId, leaderId)),
    ).toMatchObject([{role: 'leader', status: 'active'}]);
  });
  await fc.assert(property, {seed: 20, numRuns: 20});
});
