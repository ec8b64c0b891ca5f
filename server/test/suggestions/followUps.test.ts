import {eq, sql} from 'drizzle-orm';
import {beforeEach, expect, test} from 'vitest';
import {activities, shares} from '../../src/db/schema/shares.ts';
import {createItem, createLeader, createShare, openLink} from '../support/factories.ts';
import {database} from '../support/testServer.ts';

let leader;
let item;
beforeEach(async () => {
  leader = await createLeader();
  item = await createItem(leader);
});

function updateShare(share, columns) {
  return database.update(shares).set(columns).where(eq(shares.id, share.id));
}

/** `recipient` is a name, or an earlier share to the same person. */
async function createOpenedShare(recipient, columns = {}) {
  const share = await createShare(
    leader,
    item,
    recipient?.contactId ? {contactId: recipient.contactId} : {recipientName: recipient},
  );
  await openLink(share);
  await updateShare(share, {lastOpenedAt: sql`now() - interval '1 hour'`, ...columns});
  return share;
}

async function listFollowUps() {
  return (await leader.client.get('/suggestions').expect(200)).body.followUps;
}

async function listNames() {
  return (await listFollowUps()).map(followUp => followUp.recipientName);
}

function dismissShare(share) {
  return leader.client.put(`/shares/${share.id}/dismissal`).expect(204);
}

test('an unopened share needs no follow-up', async () => {
  await createShare(leader, item, {recipientName: 'Dana'});
  expect(await listFollowUps()).toEqual([]);
});

test.each([
  [{openCount: 1}, 'Opened once'],
  [{openCount: 3}, 'Opened 3 times'],
  [{openCount: 2, maxWatchPct: 84}, 'Watched 84%, opened twice'],
])('the reason for %o is "%s"', async (columns, reason) => {
  await createOpenedShare('Dana', columns);
  expect(await listFollowUps()).toMatchObject([{reason}]);
});

test("a reason covers the watching and reading of a person's shares", async () => {
  const video = await createOpenedShare('Sam', {maxWatchPct: 84});
  await createOpenedShare(video, {viewedPageCount: 9, pageCount: 12});
  expect(await listFollowUps()).toMatchObject([{reason: 'Watched 84%, read 9 of 12 pages'}]);
});

test('the percent read ranks like the percent watched', async () => {
  await createOpenedShare('Dana', {viewedPageCount: 9, pageCount: 12});
  await createOpenedShare('Sam', {maxWatchPct: 50});
  expect(await listNames()).toEqual(['Dana', 'Sam']);
});

test('watch percent ranks first, then the open count', async () => {
  await createOpenedShare('Sam', {openCount: 4});
  await createOpenedShare('Dana', {maxWatchPct: 84});
  await createOpenedShare('Lee');
  expect(await listNames()).toEqual(['Dana', 'Sam', 'Lee']);
});

test("a person's shares are one row, with the most engaged share", async () => {
  const engagedShare = await createOpenedShare('Zoë', {openCount: 5});
  await createOpenedShare(engagedShare);
  expect(await listFollowUps()).toMatchObject([{shareId: engagedShare.id}]);
});

test('shares without a name are separate rows', async () => {
  await createOpenedShare(null);
  await createOpenedShare(null);
  expect(await listNames()).toEqual([null, null]);
});

test('an open older than 14 days is not listed', async () => {
  await createOpenedShare('Dana', {lastOpenedAt: sql`now() - interval '15 days'`});
  expect(await listFollowUps()).toEqual([]);
});

test('a recent open of an older share is listed', async () => {
  await createOpenedShare('Dana', {createdAt: sql`now() - interval '30 days'`});
  expect(await listNames()).toEqual(['Dana']);
});

test('a converted share stays hidden after another open', async () => {
  const share = await createOpenedShare('Dana');
  await leader.client.put(`/shares/${share.id}/conversion`).expect(200);
  await openLink(share);
  expect(await listFollowUps()).toEqual([]);
});

test("a follow-up on one share clears the person's row", async () => {
  const share = await createOpenedShare(await createOpenedShare('Dana'));
  await leader.client.put(`/shares/${share.id}/follow-up`).expect(200);
  expect(await listFollowUps()).toEqual([]);
});

test("a dismissal clears only that person's row", async () => {
  await createOpenedShare('Sam');
  await dismissShare(await createOpenedShare(await createOpenedShare('Dana')));
  expect(await listNames()).toEqual(['Sam']);
});

test('a later open brings a dismissed person back', async () => {
  await openLink(await createOpenedShare('Dana', {dismissedAt: sql`now() - interval '1 minute'`}));
  expect(await listNames()).toEqual(['Dana']);
});

test('a dismissal logs no activity', async () => {
  const share = await createOpenedShare('Dana');
  await dismissShare(share);
  const rows = await database.select().from(activities).where(eq(activities.shareId, share.id));
  expect(rows.map(row => row.kind)).toEqual(['share']);
});

test('a row names the follow-up script that the leader chose', async () => {
  const script = item;
  item = await createItem(leader, {title: 'Pricing', followUpItemId: script.id});
  await createOpenedShare('Dana');
  expect(await listFollowUps()).toMatchObject([{itemTitle: 'Pricing', followUpItemId: script.id}]);
});

test('a row outlives its item', async () => {
  await createOpenedShare('Dana');
  await leader.client.delete(`/items/${item.id}`).expect(204);
  expect(await listFollowUps()).toMatchObject([{itemTitle: 'Item removed', followUpItemId: null}]);
});
