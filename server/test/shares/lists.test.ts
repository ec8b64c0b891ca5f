import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {beforeEach, describe, expect, test} from 'vitest';
import {shares} from '../../src/db/schema/shares.ts';
import {
  createItem,
  createLeader,
  createMember,
  createShare,
  openLink,
} from '../support/factories.ts';
import {postMembership, removeMember} from '../support/teams.ts';
import {database} from '../support/testServer.ts';

let leader;
let item;
beforeEach(async () => {
  leader = await createLeader();
  item = await createItem(leader);
});

async function listNames(query) {
  const {body} = await leader.client.get('/shares').query(query).expect(200);
  return body.shares.map(share => share.recipientName);
}

async function getSummary() {
  return (await leader.client.get('/share-summary').expect(200)).body;
}

async function listRecentOpenNames() {
  return (await getSummary()).recentOpens.map(share => share.recipientName);
}

function insertOpenedShares(shareCount) {
  const openedAt = new Date(Date.now() - 60_000);
  const rows = Array.from({length: shareCount}, () => ({
    id: randomUUID(),
    slug: randomUUID(),
    userId: leader.userId,
    teamId: leader.team.id,
    itemId: item.id,
    channel: 'app',
    openCount: 1,
    firstOpenedAt: openedAt,
    lastOpenedAt: openedAt,
  }));
  return database.insert(shares).values(rows);
}

test("the list holds only the caller's shares", async () => {
  await createShare(await createMember(leader), item);
  expect((await leader.client.get('/shares')).body.shares).toEqual([]);
});

test('the opened filter omits unopened shares', async () => {
  const openedShare = await createShare(leader, item);
  await createShare(leader, item);
  await openLink(openedShare);
  expect((await leader.client.get('/shares?filter=opened')).body.shares).toMatchObject([
    {id: openedShare.id},
  ]);
});

test('paging returns every share once', async () => {
  const shares = await Promise.all(Array.from({length: 35}, () => createShare(leader, item)));
  const firstPage = (await leader.client.get('/shares')).body;
  const secondPage = (await leader.client.get('/shares').query({cursor: firstPage.nextCursor}))
    .body;
  const listedIds = [...firstPage.shares, ...secondPage.shares].map(share => share.id);
  expect(listedIds.sort()).toEqual(shares.map(share => share.id).sort());
});

test('the needs_follow_up filter omits followed-up and unopened shares', async () => {
  await createShare(leader, item, {recipientName: 'Unopened'});
  await openLink(await createShare(leader, item, {recipientName: 'Pending'}));
  const followedUp = await createShare(leader, item, {recipientName: 'Done'});
  await openLink(followedUp);
  await leader.client.put(`/shares/${followedUp.id}/follow-up`);
  expect(await listNames({filter: 'needs_follow_up'})).toEqual(['Pending']);
});

describe("an item's private title", () => {
  let member;

  async function listItemTitles() {
    return (await member.client.get('/shares').expect(200)).body.shares.map(
      share => share.item.title,
    );
  }

  beforeEach(async () => {
    member = await createMember(leader);
    await createShare(
      member,
      await createItem(leader, {title: 'Private', recipientTitle: 'For you'}),
    );
  });

  test('is listed for a member', async () => {
    expect(await listItemTitles()).toEqual(['Private']);
  });

  test('is hidden from a removed member who joined another team', async () => {
    await removeMember(leader, member).expect(204);
    await postMembership(member, (await createLeader()).team).expect(201);
    expect(await listItemTitles()).toEqual(['For you']);
  });
});

describe('search', () => {
  test.each([
    ['zoe', 'Zoë'],
    ['ÉLO', 'Elodie'],
    ['lukasz', 'Łukasz'],
    ['strauss', 'Strauß'],
    ['ОЛЯ', 'Оля'],
    ["d'arcy", 'D’Arcy'],
    ['%', '100% Dana'],
    ['_', 'sam_k'],
    ['\\', 'a\\b'],
  ])('"%s" finds only %s', async (search, recipientName) => {
    await createShare(leader, item, {recipientName: 'Tom'});
    await createShare(leader, item);
    await createShare(leader, item, {recipientName});
    expect(await listNames({search})).toEqual([recipientName]);
  });

  test('every name finds itself', async () => {
    const names = fc
      .string({unit: 'grapheme', minLength: 1, maxLength: 6})
      .filter(name => name.trim() !== '');
    await fc.assert(
      fc.asyncProperty(names, async recipientName => {
        await createShare(leader, item, {recipientName});
        expect(await listNames({search: recipientName})).toContain(recipientName.trim());
      }),
      {numRuns: 25},
    );
  });

  test('a NUL character is refused', async () => {
    expect((await leader.client.get('/shares?search=a%00')).status).toBe(400);
  });
});

describe('summary', () => {
  test('it is empty until a share is opened', async () => {
    await createShare(leader, item);
    expect(await getSummary()).toEqual({recentOpens: [], needsFollowUpCount: 0});
  });

  test('recent opens are ordered by their last open', async () => {
    const olderShare = await createShare(leader, item, {recipientName: 'Older'});
    await openLink(await createShare(leader, item, {recipientName: 'Newer'}));
    await openLink(olderShare);
    expect(await listRecentOpenNames()).toEqual(['Older', 'Newer']);
  });

  test('an old share that is opened now leads 200 newer ones', async () => {
    const oldShare = await createShare(leader, item, {recipientName: 'Old'});
    await insertOpenedShares(200);
    await openLink(oldShare);
    await expect.poll(async () => (await listRecentOpenNames())[0]).toBe('Old');
  });

  test('the follow-up count stops at 100', async () => {
    await insertOpenedShares(120);
    expect((await getSummary()).needsFollowUpCount).toBe(100);
  });
});
