import fc from 'fast-check';
import {expect, test} from 'vitest';
import {calculatePercent} from '../../src/modules/stats/percent.ts';
import {insertActivities} from '../support/activities.ts';
import {
  createItem,
  createLeader,
  createMember,
  createShare,
  PHONE_USER_AGENT,
} from '../support/factories.ts';
import {insertMembers} from '../support/teams.ts';
import {anonymousClient} from '../support/testServer.ts';
import {MIDDAY_TIME_ZONE} from '../support/timeZone.ts';

async function getStats(leader, path, query = {}) {
  const request = leader.client.get(`/stats/${path}`).query({timeZone: MIDDAY_TIME_ZONE, ...query});
  return (await request.expect(200)).body;
}

async function listNames(leader, query) {
  return (await getStats(leader, 'team/members', query)).members.map(row => row.displayName);
}

test('paging lists every member once', async () => {
  const leader = await createLeader();
  await insertMembers(leader.team, 120);
  const userIds = [];
  let cursor;
  do {
    const page = await getStats(leader, 'team/members', {cursor});
    userIds.push(...page.members.map(member => member.userId));
    cursor = page.nextCursor;
  } while (cursor);
  expect([userIds.length, new Set(userIds).size]).toEqual([121, 121]);
});

test('sorting by name ignores case and accents', async () => {
  const leader = await createLeader('Bea');
  await createMember(leader, 'Álvaro');
  await createMember(leader, 'amy');
  const names = await listNames(leader, {sort: 'displayName', direction: 'ascending'});
  expect(names).toEqual(['Álvaro', 'amy', 'Bea']);
});

test('sorting by a count ranks the whole team, not one page', async () => {
  const leader = await createLeader();
  await insertMembers(leader.team, 60);
  const member = await createMember(leader, 'Zoë');
  const share = await createShare(member, await createItem(leader));
  await member.client.put(`/shares/${share.id}/conversion`).expect(200);
  expect((await listNames(leader, {sort: 'conversionCount'}))[0]).toBe('Zoë');
});

test('search finds a member beyond the first page', async () => {
  const leader = await createLeader();
  await insertMembers(leader.team, 60);
  await createMember(leader, 'Zoë');
  expect(await listNames(leader, {search: 'zoe'})).toEqual(['Zoë']);
});

test('a share with several taps counts once in the tap rates', async () => {
  const leader = await createLeader();
  const item = await createItem(leader);
  const [{slug}] = await Promise.all([1, 2, 3, 4].map(() => createShare(leader, item)));
  for (const kind of ['interest', 'interest']) {
    await anonymousClient
      .post(`/s/${slug}/clicks`)
      .set('User-Agent', PHONE_USER_AGENT)
      .send({kind})
      .expect(204);
  }
  expect(await getStats(leader, 'team')).toMatchObject({
    members: [{clickedCount: 1, clickRatePct: 25}],
    items: [{clickedCount: 1, clickRatePct: 25}],
  });
});

test('a past week omits those who had not joined', async () => {
  const leader = await createLeader();
  await createMember(leader);
  await insertActivities(leader, [{at: '2024-01-03T12:00Z'}]);
  expect(await listNames(leader, {weekStart: '2024-01-01'})).toEqual(['Jordan Okafor']);
});

test("a large team's summary holds its first members, and its export holds all", async () => {
  const leader = await createLeader();
  await insertMembers(leader.team, 2_100);
  const {members, activeMemberCount} = await getStats(leader, 'team');
  const {content} = await getStats(leader, 'team/export', {table: 'members'});
  const lines = content.trimEnd().split('\r\n');
  expect([members.length, activeMemberCount]).toEqual([500, 2_101]);
  expect([lines.length, new Set(lines).size]).toEqual([2_102, 2_102]);
});

test('a rate reads 100 only for all, and 0 only for none', () => {
  expect(calculatePercent(199, 200)).toBe(99);
  fc.assert(
    fc.property(fc.nat(5_000), fc.nat(5_000), (partCount, otherCount) => {
      const percent = calculatePercent(partCount, partCount + otherCount);
      expect(percent === 0).toBe(partCount === 0);
      expect(percent === 100).toBe(partCount > 0 && otherCount === 0);
    }),
    {seed: 1},
  );
});
