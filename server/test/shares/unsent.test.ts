import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {beforeEach, describe, expect, test, vi} from 'vitest';
import {contacts} from '../../src/db/schema/contacts.ts';
import {createItem, createShare, createTeam, openLink, postShare} from '../support/factories.ts';
import {countBlockedQueries} from '../support/locks.ts';
import {changeTeam} from '../support/teams.ts';
import {database} from '../support/testServer.ts';
import {MIDDAY_TIME_ZONE} from '../support/timeZone.ts';

let leader;
let member;
let item;
let original;
beforeEach(async () => {
  ({leader, member} = await createTeam());
  item = await createItem(leader);
  original = await createShare(member, item, {recipientName: 'Dana'});
  await openLink(original);
});

async function getBody(user, path) {
  return (await user.client.get(path).query({timeZone: MIDDAY_TIME_ZONE}).expect(200)).body;
}

async function getEffects() {
  const {shareCount, followUpCount} = await getBody(member, '/stats/today');
  const {needsFollowUp} = await getBody(member, `/shares/${original.id}`);
  return {shareCount, followUpCount, needsFollowUp};
}

const BEFORE_FOLLOW_UP = {shareCount: 1, followUpCount: 0, needsFollowUp: true};
const AFTER_FOLLOW_UP = {shareCount: 2, followUpCount: 1, needsFollowUp: false};

function createFollowUp(overrides = {}) {
  return createShare(member, item, {followUpShareId: original.id, ...overrides});
}

function deleteShare(share) {
  return member.client.delete(`/shares/${share.id}`).expect(204);
}

describe('a reserved link', () => {
  let reserved;
  beforeEach(async () => {
    reserved = await createFollowUp({isSent: false});
  });

  function confirmShare() {
    return member.client.put(`/shares/${reserved.id}/sent`).expect(200);
  }

  test('counts toward no goal and marks nobody', async () => {
    expect(await getEffects()).toEqual(BEFORE_FOLLOW_UP);
  });

  test('is not listed', async () => {
    expect((await getBody(member, '/shares')).shares).toMatchObject([{id: original.id}]);
  });

  test("is in none of the team's rates", async () => {
    expect((await getBody(leader, '/stats/team')).items).toMatchObject([{shareCount: 1}]);
    expect((await getBody(leader, `/items/${item.id}/results`)).versions[0].shareCount).toBe(1);
  });

  test('counts once after simultaneous confirmations', async () => {
    await Promise.all([confirmShare(), confirmShare(), confirmShare()]);
    expect(await getEffects()).toEqual(AFTER_FOLLOW_UP);
  });

  test('can be confirmed after its item was deleted', async () => {
    await leader.client.delete(`/items/${item.id}`).expect(204);
    expect((await confirmShare()).body.isSent).toBe(true);
  });

  test("counts after a person's open", async () => {
    await openLink(reserved).expect(200);
    expect(await getEffects()).toMatchObject({shareCount: 2, followUpCount: 1});
  });

  test("shows its preview to a chat app's fetcher, and still does not count", async () => {
    await openLink(reserved, 'WhatsApp/2.23.20.0 A').expect(200);
    expect(await getEffects()).toEqual(BEFORE_FOLLOW_UP);
  });

  test('cannot be marked as converted', async () => {
    const reply = await member.client.put(`/shares/${reserved.id}/conversion`);
    expect(reply.body.code).toBe('share_not_sent');
  });
});

describe('deleting a share', () => {
  test('undoes the follow-up that it logged', async () => {
    await deleteShare(await createFollowUp());
    expect(await getEffects()).toEqual(BEFORE_FOLLOW_UP);
  });

  test('keeps a follow-up that the member marked', async () => {
    await member.client.put(`/shares/${original.id}/follow-up`).expect(200);
    await deleteShare(await createFollowUp());
    expect(await getEffects()).toMatchObject({followUpCount: 1, needsFollowUp: false});
  });

  test('keeps the follow-up if another one was sent', async () => {
    const first = await createFollowUp();
    await createFollowUp();
    await deleteShare(first);
    expect(await getEffects()).toEqual(AFTER_FOLLOW_UP);
  });

  test('undoes the follow-up when the last of two is deleted', async () => {
    const followUps = [await createFollowUp(), await createFollowUp()];
    for (const followUp of followUps) {
      await deleteShare(followUp);
    }
    expect(await getEffects()).toEqual(BEFORE_FOLLOW_UP);
  });

  test('refuses a delayed retry of its creation', async () => {
    const share = await createFollowUp();
    await deleteShare(share);
    expect((await postShare(member, item, {id: share.id})).body.code).toBe('share_deleted');
  });

  test('refuses a creation that arrives after it', async () => {
    const id = randomUUID();
    await deleteShare({id});
    expect((await postShare(member, item, {id})).status).toBe(410);
  });

  test('undoes a creation that it overtook', async () => {
    const {contactId} = original;
    const id = randomUUID();
    let creation;
    await database.transaction(async transaction => {
      await transaction.select().from(contacts).where(eq(contacts.id, contactId)).for('update');
      creation = Promise.resolve(postShare(member, item, {id, contactId}));
      await vi.waitUntil(async () => (await countBlockedQueries()) > 0, 20_000);
      await deleteShare({id});
    });
    expect((await creation).status).toBe(410);
    expect(await getEffects()).toEqual(BEFORE_FOLLOW_UP);
  });
});

describe('an outcome marked after changing teams', () => {
  let newLeader;
  beforeEach(async () => {
    newLeader = await changeTeam(member);
    await member.client.put(`/shares/${original.id}/follow-up`).expect(200);
    await member.client.put(`/shares/${original.id}/conversion`).expect(200);
  });

  test('counts for the member', async () => {
    const counts = await getBody(member, '/stats/today');
    expect(counts).toMatchObject({followUpCount: 1, conversionCount: 1});
  });

  test('counts for neither team', async () => {
    for (const teamLeader of [leader, newLeader]) {
      const {totals} = await getBody(teamLeader, '/stats/team');
      expect(totals).toMatchObject({followUpCount: 0, conversionCount: 0});
    }
  });

  test("is not in the old team's version results", async () => {
    const {versions} = await getBody(leader, `/items/${item.id}/results`);
    expect(versions[0].conversionCount).toBe(0);
  });
});
