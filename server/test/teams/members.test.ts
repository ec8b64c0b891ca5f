import {describe, expect, test} from 'vitest';
import {
  createItem,
  createLeader,
  createMember,
  createShare,
  createTeam,
  openLink,
} from '../support/factories.ts';
import {connectSocket} from '../support/sockets.ts';
import {expireSubscription, insertMembers, postMembership, removeMember} from '../support/teams.ts';

async function listMembers(leader, query = {}) {
  return (await leader.client.get('/team/members').query(query).expect(200)).body;
}

async function listNames(leader, query) {
  return (await listMembers(leader, query)).members.map(member => member.displayName);
}

describe('member list', () => {
  test('paging lists every member once', async () => {
    const leader = await createLeader();
    await insertMembers(leader.team, 120);
    const userIds = [];
    let cursor;
    do {
      const page = await listMembers(leader, {cursor});
      userIds.push(...page.members.map(member => member.userId));
      cursor = page.nextCursor;
    } while (cursor);
    expect([userIds.length, new Set(userIds).size]).toEqual([121, 121]);
  });

  test('search ignores case, accents and word order', async () => {
    const {leader} = await createTeam();
    await createMember(leader, 'Inês Carvalho');
    expect(await listNames(leader, {search: 'carv INES'})).toEqual(['Inês Carvalho']);
  });

  test('search ignores case in other scripts', async () => {
    const {leader} = await createTeam();
    await createMember(leader, 'Ольга');
    expect(await listNames(leader, {search: 'ольга'})).toEqual(['Ольга']);
  });

  test('search finds Ł by L', async () => {
    const {leader} = await createTeam();
    await createMember(leader, 'Łukasz');
    expect(await listNames(leader, {search: 'lukasz'})).toEqual(['Łukasz']);
  });

  test('a wildcard in the search is plain text', async () => {
    expect(await listNames((await createTeam()).leader, {search: '%'})).toEqual([]);
  });

  test('the list holds no whole email address', async () => {
    const {leader, member} = await createTeam();
    expect(JSON.stringify(await listMembers(leader))).not.toContain(member.email);
  });

  test('an expired member is marked', async () => {
    const {leader, member} = await createTeam();
    await expireSubscription(member);
    expect((await listMembers(leader, {search: 'Maya'})).members[0].isSubscribed).toBe(false);
  });

  test('a removed member moves to the removed list', async () => {
    const {leader, member} = await createTeam();
    await removeMember(leader, member).expect(204);
    expect(await listMembers(leader, {status: 'removed'})).toMatchObject({
      members: [{userId: member.userId}],
      activeCount: 1,
      removedCount: 1,
    });
  });
});

describe('leaving and removal', () => {
  test('a member who left can join again', async () => {
    const {member} = await createTeam();
    await member.client.delete('/membership').expect(204);
    expect((await postMembership(member, member.team)).status).toBe(201);
  });

  test('the leader cannot remove themselves', async () => {
    const leader = await createLeader();
    expect((await removeMember(leader, leader)).body.code).toBe('team_needs_leader');
  });

  test("removal disconnects the member's socket", async () => {
    const {leader, member} = await createTeam();
    const {socket} = await connectSocket(member);
    await removeMember(leader, member);
    await expect.poll(() => socket.connected).toBe(false);
  });

  test("a removed member's link keeps working", async () => {
    const {leader, member} = await createTeam();
    const share = await createShare(member, await createItem(leader), {recipientName: 'Dana'});
    await removeMember(leader, member).expect(204);
    expect((await openLink(share)).text).toContain('Hi Dana, look');
  });

  test('a removed member can join again only after the leader allows it', async () => {
    const {leader, member} = await createTeam();
    await removeMember(leader, member).expect(204);
    expect((await postMembership(member, member.team)).status).toBe(403);
    await leader.client.delete(`/team/removals/${member.userId}`).expect(204);
    expect((await postMembership(member, member.team)).status).toBe(201);
  });

  test('an expired leader does not lock out the members', async () => {
    const {leader, member} = await createTeam();
    await expireSubscription(leader);
    expect((await member.client.get('/library')).status).toBe(200);
  });
});
