import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {beforeEach, describe, expect, test} from 'vitest';
import {getDayStart, getLocalDate} from '../../src/calendar.ts';
import {activities, openEvents, shares} from '../../src/db/schema/shares.ts';
import {
  createItem,
  createLeader,
  createMember,
  createShare,
  openLink,
  postShare,
} from '../support/factories.ts';
import {database} from '../support/testServer.ts';
import {MIDDAY_TIME_ZONE} from '../support/timeZone.ts';

let leader;
let item;
let share;
let path;
beforeEach(async () => {
  leader = await createLeader();
  item = await createItem(leader);
  share = await createShare(leader, item, {recipientName: 'Dana'});
  path = `/shares/${share.id}`;
});

async function getDetail() {
  return (await leader.client.get(path).expect(200)).body;
}

async function listActivityKinds() {
  const rows = await database.select().from(activities).where(eq(activities.shareId, share.id));
  return rows.map(row => row.kind).sort();
}

test.each([
  ['get', ''],
  ['patch', ''],
  ['delete', ''],
  ['put', '/follow-up'],
  ['delete', '/follow-up'],
  ['put', '/conversion'],
  ['delete', '/conversion?timeZone=UTC'],
  ['delete', `/events/${randomUUID()}`],
])("%s /shares/:id%s gives the leader 404 for a member's share", async (method, suffix) => {
  const {id} = await createShare(await createMember(leader), item);
  const response = await leader.client[method](`/shares/${id}${suffix}`).send({recipientName: ''});
  expect(response.body.code).toBe('share_not_found');
});

describe('timeline', () => {
  test('it omits bots', async () => {
    await openLink(share, 'WhatsApp/2');
    await openLink(share);
    expect((await getDetail()).events).toMatchObject([{userAgentClass: 'human'}]);
  });

  test('it holds the latest 50 of 5,000 opens', async () => {
    const events = Array.from({length: 5_000}, (_, index) => ({
      shareId: share.id,
      userAgentClass: 'human',
      openedAt: new Date(index * 1_000),
    }));
    await database.insert(openEvents).values(events);
    const expectedTimes = events.slice(-50).map(event => event.openedAt.toISOString());
    expect((await getDetail()).events.map(event => event.openedAt)).toEqual(
      expectedTimes.reverse(),
    );
  });
});

describe('marks', () => {
  test.each([
    ['follow-up', 'follow_up'],
    ['conversion', 'conversion'],
  ])('simultaneous %s marks log one activity', async (suffix, kind) => {
    await Promise.all([1, 2, 3].map(() => leader.client.put(`${path}/${suffix}`).expect(200)));
    expect(await listActivityKinds()).toEqual([kind, 'share']);
  });

  test('marking twice keeps the first time', async () => {
    const {convertedAt} = (await leader.client.put(`${path}/conversion`)).body;
    expect((await leader.client.put(`${path}/conversion`)).body.convertedAt).toBe(convertedAt);
  });

  test('a follow-up clears the flag', async () => {
    await openLink(share);
    expect((await leader.client.put(`${path}/follow-up`)).body.needsFollowUp).toBe(false);
  });

  test('unmarking a follow-up removes its activity', async () => {
    await leader.client.put(`${path}/follow-up`).expect(200);
    expect((await leader.client.delete(`${path}/follow-up`)).body.followedUpAt).toBeNull();
    expect(await listActivityKinds()).toEqual(['share']);
  });
});

describe('unmarking a conversion', () => {
  const timeZone = MIDDAY_TIME_ZONE;

  async function unmarkConversionFromMidnight(offsetMs) {
    const midnight = getDayStart(getLocalDate(new Date(), timeZone), timeZone);
    await leader.client.put(`${path}/conversion`).expect(200);
    await database
      .update(shares)
      .set({convertedAt: new Date(midnight.getTime() + offsetMs)})
      .where(eq(shares.id, share.id));
    return leader.client.delete(`${path}/conversion`).query({timeZone});
  }

  test('on the same local day it removes the activity', async () => {
    expect((await unmarkConversionFromMidnight(0)).body.convertedAt).toBeNull();
    expect(await listActivityKinds()).toEqual(['share']);
  });

  test('after local midnight it is refused', async () => {
    expect((await unmarkConversionFromMidnight(-1)).body.code).toBe('conversion_final');
    expect(await listActivityKinds()).toEqual(['conversion', 'share']);
  });
});

describe('followUpShareId', () => {
  test('it logs the follow-up on the original share', async () => {
    await createShare(leader, item, {followUpShareId: share.id});
    expect(await listActivityKinds()).toEqual(['follow_up', 'share']);
  });

  test('a deleted share does not refuse the new one', async () => {
    await leader.client.delete(path).expect(204);
    const {id} = await createShare(leader, item, {followUpShareId: share.id});
    expect((await leader.client.get('/shares')).body.shares).toMatchObject([{id}]);
  });

  test("another user's share refuses the whole request", async () => {
    const member = await createMember(leader);
    await postShare(member, item, {followUpShareId: share.id}).expect(404);
    expect((await member.client.get('/shares')).body.shares).toEqual([]);
  });
});

describe('renaming', () => {
  test('the text follows the new name', async () => {
    const {body} = await leader.client.patch(path).send({recipientName: ' Zoë '});
    expect(body.text).toMatch(/^Hi Zoë, look/);
  });

  test('a blank name removes it', async () => {
    const {body} = await leader.client.patch(path).send({recipientName: ' '});
    expect(body.recipientName).toBeNull();
  });

  test('a name of 61 characters changes nothing', async () => {
    await leader.client
      .patch(path)
      .send({recipientName: 'a'.repeat(61)})
      .expect(400);
    expect((await getDetail()).recipientName).toBe('Dana');
  });
});

describe('deleting', () => {
  test('a share that only a bot fetched goes with its activities', async () => {
    await openLink(share, 'WhatsApp/2');
    await leader.client.put(`${path}/follow-up`);
    await leader.client.delete(path).expect(204);
    expect(await listActivityKinds()).toEqual([]);
  });

  test('an opened share is refused', async () => {
    await openLink(share);
    expect((await leader.client.delete(path)).body.code).toBe('share_opened');
  });
});

describe('removing an open', () => {
  async function deleteEvent(eventId) {
    return (await leader.client.delete(`${path}/events/${eventId}`).expect(200)).body;
  }

  test('the only open returns the share to Sent', async () => {
    await openLink(share);
    expect(await deleteEvent((await getDetail()).events[0].id)).toMatchObject({
      status: 'sent',
      needsFollowUp: false,
      firstOpenedAt: null,
      lastOpenedAt: null,
    });
  });

  test('the counts and watch percent come from the remaining opens', async () => {
    const [ownOpen, recipientOpen] = await database
      .insert(openEvents)
      .values([
        {shareId: share.id, userAgentClass: 'human', watchPct: 90, openedAt: new Date(1_000)},
        {shareId: share.id, userAgentClass: 'human', watchPct: 40, openedAt: new Date(2_000)},
      ])
      .returning();
    await database
      .update(shares)
      .set({openCount: 2, maxWatchPct: 90})
      .where(eq(shares.id, share.id));
    expect(await deleteEvent(ownOpen.id)).toMatchObject({
      openCount: 1,
      maxWatchPct: 40,
      firstOpenedAt: recipientOpen.openedAt.toISOString(),
    });
  });

  test('opens that arrive meanwhile are all counted', async () => {
    await openLink(share);
    const [event] = (await getDetail()).events;
    await Promise.all([deleteEvent(event.id), ...Array.from({length: 10}, () => openLink(share))]);
    expect((await getDetail()).openCount).toBe(10);
  });

  test("another share's open is left alone", async () => {
    const otherShare = await createShare(leader, item);
    await openLink(otherShare);
    const getOtherEvents = async () =>
      (await leader.client.get(`/shares/${otherShare.id}`)).body.events;
    await deleteEvent((await getOtherEvents())[0].id);
    expect(await getOtherEvents()).toHaveLength(1);
  });
});
