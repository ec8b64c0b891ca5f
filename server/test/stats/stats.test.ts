import {eq} from 'drizzle-orm';
import {beforeEach, describe, expect, test} from 'vitest';
import {users} from '../../src/db/schema/accounts.ts';
import {items} from '../../src/db/schema/library.ts';
import {shares} from '../../src/db/schema/shares.ts';
import {insertActivities} from '../support/activities.ts';
import {
  createItem,
  createLeader,
  createMember,
  createShare,
  openLink,
} from '../support/factories.ts';
import {database} from '../support/testServer.ts';
import {MIDDAY_TIME_ZONE} from '../support/timeZone.ts';

let leader;
let member;
let item;
beforeEach(async () => {
  leader = await createLeader();
  member = await createMember(leader);
  item = await createItem(leader);
});

function requestStats(user, name, query = {}) {
  return user.client.get(`/stats/${name}`).query({timeZone: MIDDAY_TIME_ZONE, ...query});
}

async function getStats(user, name, query = {}) {
  return (await requestStats(user, name, query).expect(200)).body;
}

describe('today', () => {
  test("counts only the caller's shares, beside the team's goals", async () => {
    await createShare(member, item);
    await createShare(leader, item);
    expect(await getStats(member, 'today')).toMatchObject({
      shareCount: 1,
      followUpCount: 0,
      dailyShareGoal: 5,
      dailyFollowUpGoal: 3,
    });
  });

  test.each(['GMT', 'Asia/Calcutta', 'Europe/Kiev', 'Europe/Kyiv', 'US/Pacific', 'Etc/GMT+5'])(
    'accepts the time zone %s',
    async timeZone => {
      expect((await requestStats(member, 'today', {timeZone})).status).toBe(200);
    },
  );

  test.each([undefined, '', 'Mars/Olympus', '+05:30', 'constructor', 'UTC\0'])(
    'refuses the time zone %j',
    async timeZone => {
      const {body} = await requestStats(member, 'today', {timeZone});
      expect(body).toMatchObject({status: 400, fieldErrors: [{field: 'timeZone'}]});
    },
  );
});

describe('week', () => {
  test('counts a share, its follow-up and its conversion', async () => {
    const {id} = await createShare(member, item);
    await member.client.put(`/shares/${id}/follow-up`).expect(200);
    await member.client.put(`/shares/${id}/conversion`).expect(200);
    expect((await getStats(member, 'week')).totals).toEqual({
      shareCount: 1,
      followUpCount: 1,
      conversionCount: 1,
    });
  });

  test('earlier weeks end at the first activity', async () => {
    await insertActivities(member, [{at: '2024-01-03T12:00Z'}]);
    const secondWeek = await getStats(member, 'week', {weekStart: '2024-01-08'});
    const firstWeek = await getStats(member, 'week', {weekStart: secondWeek.previousWeekStart});
    expect(firstWeek).toMatchObject({weekStart: '2024-01-01', previousWeekStart: null});
  });

  test.each(['2027-01-05', '2027-02-30', '0001-01-01', '9999-12-27', 'Monday'])(
    'refuses the weekStart %s',
    async weekStart => {
      const {body} = await requestStats(member, 'week', {weekStart});
      expect(body).toMatchObject({status: 400, fieldErrors: [{field: 'weekStart'}]});
    },
  );
});

describe('team', () => {
  test('lists every active member, most shares first', async () => {
    await openLink(await createShare(member, item));
    await createShare(member, item);
    expect((await getStats(leader, 'team')).members).toMatchObject([
      {displayName: 'Maya Rivera', shareCount: 2, openedCount: 1, openRatePct: 50},
      {displayName: 'Jordan Okafor', shareCount: 0, openedCount: 0, openRatePct: null},
    ]);
  });

  test("omits other teams' activity", async () => {
    await createShare(member, item);
    expect(await getStats(await createLeader(), 'team')).toMatchObject({
      totals: {shareCount: 0},
      members: [{shareCount: 0}],
      items: [],
    });
  });

  test("holds no recipient's name or link", async () => {
    const {slug} = await createShare(member, item, {recipientName: 'Dana'});
    expect((await requestStats(leader, 'team').expect(200)).text).not.toMatch(
      new RegExp(`Dana|${slug}`),
    );
  });

  test('totals include someone who left', async () => {
    await createShare(member, item);
    await member.client.delete('/membership').expect(204);
    expect(await getStats(leader, 'team')).toMatchObject({
      totals: {shareCount: 1},
      members: [{userId: member.userId, isActive: false}, {isActive: true}],
    });
  });

  test('a deleted account appears as "Former member"', async () => {
    await createShare(member, item);
    await member.client.delete('/me').expect(204);
    expect((await getStats(leader, 'team')).members[0].displayName).toBe('Former member');
  });

  test('a member without a name yet appears as "New member"', async () => {
    await createShare(member, item);
    await database.update(users).set({displayName: null}).where(eq(users.id, member.userId));
    expect((await getStats(leader, 'team')).members[0].displayName).toBe('New member');
  });

  test('a share that is opened twice counts once in the open rate', async () => {
    const [share] = await Promise.all([1, 2, 3].map(() => createShare(member, item)));
    await openLink(share);
    await openLink(share);
    expect((await getStats(leader, 'team')).items).toMatchObject([
      {title: 'First hello', shareCount: 3, openedCount: 1, openRatePct: 33, watchRatePct: null},
    ]);
  });

  test('a video has a watch rate and the average of its watched shares', async () => {
    for (const maxWatchPct of [0, 0, 40, 90]) {
      const {id} = await createShare(member, item);
      await database.update(shares).set({maxWatchPct}).where(eq(shares.id, id));
    }
    await database.update(items).set({type: 'video'}).where(eq(items.id, item.id));
    expect((await getStats(leader, 'team')).items).toMatchObject([
      {watchedCount: 2, watchRatePct: 50, averageWatchPct: 65},
    ]);
  });

  test('shares of deleted items are summed in one row', async () => {
    for (const {id} of [item, await createItem(leader)]) {
      await createShare(member, {id});
      await leader.client.delete(`/items/${id}`);
    }
    expect((await getStats(leader, 'team')).items).toMatchObject([
      {itemId: null, title: 'Removed items', shareCount: 2},
    ]);
  });
});
