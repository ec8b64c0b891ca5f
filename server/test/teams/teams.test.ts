import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {eq, sql} from 'drizzle-orm';
import {describe, expect, test, vi} from 'vitest';
import {teams} from '../../src/db/schema/teams.ts';
import {
  createItem,
  createLeader,
  createMember,
  createShare,
  openLink,
} from '../support/factories.ts';
import {connectSocket} from '../support/sockets.ts';
import {
  expireSubscription,
  getAccount,
  insertMembers,
  postMembership,
  removeMember,
  transferTeam,
} from '../support/teams.ts';
import {database, dependencies} from '../support/testServer.ts';
import {startUpload} from '../support/tusClient.ts';
import {createVideoItem, getLibraryItem} from '../support/uploads.ts';

async function createTeam() {
  const leader = await createLeader();
  return {leader, member: await createMember(leader)};
}

async function listMembers(leader, query = {}) {
  return (await leader.client.get('/team/members').query(query).expect(200)).body;
}

async function listNames(leader, query) {
  return (await listMembers(leader, query)).members.map(member => member.displayName);
}

async function waitForBlockedRequests(requestCount) {
  const blockedQuery = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(
    async () => (await database.execute(blockedQuery)).rowCount >= requestCount,
    20_000,
  );
}

/** Lets both requests pass their access check, and then run in the given order. */
async function runOverlapping(team, firstRequest, secondRequest) {
  const responses = [];
  await database.transaction(async transaction => {
    await transaction.select().from(teams).where(eq(teams.id, team.id)).for('no key update');
    for (const request of [firstRequest, secondRequest]) {
      responses.push(Promise.resolve(request));
      await waitForBlockedRequests(responses.length);
    }
  });
  return (await Promise.all(responses)).map(response => response.status);
}

describe('settings', () => {
  test('a member sees the new name and goals', async () => {
    const {leader, member} = await createTeam();
    const update = {name: 'North Star', dailyShareGoal: 8, dailyFollowUpGoal: 2};
    await leader.client.patch('/team').send(update).expect(200);
    expect((await getAccount(member)).team).toMatchObject(update);
  });

  test('a goal can be turned off with 0', async () => {
    const {client} = await createLeader();
    expect((await client.patch('/team').send({dailyFollowUpGoal: 0})).body.dailyFollowUpGoal).toBe(
      0,
    );
  });

  test('a change is announced to members', async () => {
    const {leader, member} = await createTeam();
    const {getEvents} = await connectSocket(member);
    await leader.client.patch('/team').send({dailyShareGoal: 8});
    await expect.poll(() => getEvents('team:updated')).toHaveLength(1);
  });

  test.each([
    {},
    {name: ' '},
    {name: 'x'.repeat(61)},
    {dailyShareGoal: -1},
    {dailyShareGoal: 501},
    {dailyFollowUpGoal: 1.5},
    {joinCode: 'ABCDEF'},
  ])('update %j is refused', async update => {
    expect((await (await createLeader()).client.patch('/team').send(update)).status).toBe(400);
  });
});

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

  test('the list holds no email address', async () => {
    expect(JSON.stringify(await listMembers((await createTeam()).leader))).not.toContain('@');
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

describe('transfer', () => {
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

  test.each(['/membership', '/me'])(
    "the successor's DELETE %s in flight is refused",
    async route => {
      const {leader, member} = await createTeam();
      expect(
        await runOverlapping(
          leader.team,
          transferTeam(leader, member),
          member.client.delete(route),
        ),
      ).toEqual([204, 409]);
    },
  );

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
});

describe('team deletion', () => {
  test('its links show "Item removed"', async () => {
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

  test('its media files are deleted', async () => {
    const leader = await createLeader();
    await createVideoItem(leader);
    const directory = path.join(dependencies.config.MEDIA_DIRECTORY, leader.team.id);
    expect(existsSync(directory)).toBe(true);
    await leader.client.delete('/team').expect(204);
    await expect.poll(() => existsSync(directory)).toBe(false);
  });
});
