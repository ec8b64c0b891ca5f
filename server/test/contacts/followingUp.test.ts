import {beforeEach, describe, expect, test} from 'vitest';
import {getLocalDate} from '../../src/calendar.ts';
import {
  advanceDays,
  clickInterest,
  createContact,
  createOpenedShare,
  getContact,
  getDateAfter,
  listFollowUps,
  setReminder,
} from '../support/contacts.ts';
import {createItem, createLeader, createShare, openLink} from '../support/factories.ts';
import {MIDDAY_TIME_ZONE} from '../support/timeZone.ts';

let leader;
let item;
beforeEach(async () => {
  leader = await createLeader();
  item = await createItem(leader);
});

async function getCounts() {
  const today = await leader.client.get('/stats/today').query({timeZone: MIDDAY_TIME_ZONE});
  const summary = await leader.client.get('/share-summary');
  return {
    followUps: today.body.followUpCount,
    flags: summary.body.needsFollowUpCount,
    rows: (await listFollowUps(leader)).length,
  };
}

function sendFollowUp({id, contactId}, overrides = {}) {
  return createShare(leader, item, {followUpShareId: id, contactId, ...overrides});
}

test('following up one Maria leaves the other', async () => {
  const first = await createOpenedShare(leader, item, {recipientName: 'Maria'});
  const second = await createOpenedShare(leader, item, {recipientName: 'Maria'});
  await sendFollowUp(first);
  expect(await listFollowUps(leader)).toMatchObject([{contactId: second.contactId}]);
});

test('a first message to a person without a reminder is no follow-up', async () => {
  await createShare(leader, item, {contactId: (await createContact(leader)).id, isFollowUp: true});
  expect((await getCounts()).followUps).toBe(0);
});

describe('a person with two opened shares', () => {
  const PENDING = {followUps: 0, flags: 2, rows: 1};
  let first;
  let second;
  beforeEach(async () => {
    first = await createOpenedShare(leader, item, {recipientName: 'Maria'});
    second = await createOpenedShare(leader, item, {contactId: first.contactId});
  });

  test('has a reason that covers both', async () => {
    expect(await listFollowUps(leader)).toMatchObject([{reason: 'Opened twice'}]);
  });

  test('is cleared by one follow-up', async () => {
    await sendFollowUp(first);
    expect(await getCounts()).toEqual({followUps: 1, flags: 0, rows: 0});
  });

  test('returns when that message is deleted', async () => {
    await leader.client.delete(`/shares/${(await sendFollowUp(first)).id}`).expect(204);
    expect(await getCounts()).toEqual(PENDING);
  });

  test('returns when the mark is undone on the other share', async () => {
    await leader.client.put(`/shares/${first.id}/follow-up`).expect(200);
    await leader.client.delete(`/shares/${second.id}/follow-up`).expect(200);
    expect(await getCounts()).toEqual(PENDING);
  });

  test('logs one follow-up when both are marked at once', async () => {
    await Promise.all([first, second].map(({id}) => leader.client.put(`/shares/${id}/follow-up`)));
    expect((await getCounts()).followUps).toBe(1);
  });

  test('is cleared by a conversion, which is no follow-up', async () => {
    await leader.client.put(`/shares/${first.id}/conversion`).expect(200);
    expect(await getCounts()).toEqual({followUps: 0, flags: 0, rows: 0});
  });

  test('returns when the conversion is undone', async () => {
    const path = `/shares/${first.id}/conversion`;
    await leader.client.put(path).expect(200);
    await leader.client.delete(path).query({timeZone: MIDDAY_TIME_ZONE}).expect(200);
    expect(await getCounts()).toEqual(PENDING);
  });

  test('returns with both when a repeated dismissal is undone', async () => {
    const path = `/shares/${first.id}/dismissal`;
    await leader.client.put(path).expect(204);
    await leader.client.put(path).expect(204);
    await leader.client.delete(path).expect(204);
    expect(await listFollowUps(leader)).toMatchObject([{reason: 'Opened twice'}]);
  });

  test('can be followed up again after a later tap', async () => {
    await sendFollowUp(first);
    await clickInterest(first);
    expect(await listFollowUps(leader)).toMatchObject([{reason: "Tapped I'm interested"}]);
    await sendFollowUp(first);
    expect(await getCounts()).toEqual({followUps: 2, flags: 0, rows: 0});
  });
});

describe('a reminder', () => {
  test("is due on its day in the phone's time zone", async () => {
    const reminderDate = getLocalDate(new Date(), 'Pacific/Kiritimati');
    await createContact(leader, {reminderDate, note: 'Call after payday\nLikes tea'});
    expect(await listFollowUps(leader, 'Pacific/Pago_Pago')).toEqual([]);
    expect(await listFollowUps(leader, 'Pacific/Kiritimati')).toMatchObject([
      {kind: 'reminder', reason: 'Due today · Call after payday'},
    ]);
  });

  test('of a person without shares is not sent to a client of release 1.0', async () => {
    await createContact(leader, {reminderDate: getDateAfter(-2)});
    expect((await leader.client.get('/suggestions')).body.followUps).toEqual([]);
  });

  test('of a person without shares is answered by a first message, whose open counts', async () => {
    const {id} = await createContact(leader, {reminderDate: getDateAfter(0)});
    await createOpenedShare(leader, item, {contactId: id, isFollowUp: true});
    expect(await listFollowUps(leader)).toMatchObject([{kind: 'opened', dueDate: null}]);
  });

  describe('for a later day', () => {
    let share;
    beforeEach(async () => {
      share = await createOpenedShare(leader, item, {recipientName: 'Maria'});
      await setReminder(leader, share.contactId, getDateAfter(2));
    });

    async function listReminderDates() {
      const {reminders} = (await leader.client.get('/reminders').expect(200)).body;
      return reminders.map(reminder => reminder.reminderDate);
    }

    test('is cancelled by a follow-up', async () => {
      await sendFollowUp(share);
      expect(await listReminderDates()).toEqual([]);
    });

    test('returns when the follow-up is deleted', async () => {
      await leader.client.delete(`/shares/${(await sendFollowUp(share)).id}`).expect(204);
      expect(await listReminderDates()).toEqual([getDateAfter(2)]);
    });

    test('survives the late confirmation of an earlier follow-up', async () => {
      const reserved = await sendFollowUp(share, {isSent: false});
      await setReminder(leader, share.contactId, getDateAfter(5));
      await leader.client.put(`/shares/${reserved.id}/sent`).expect(200);
      expect(await listReminderDates()).toEqual([getDateAfter(5)]);
    });
  });
});

describe('a person who has not opened for 3 days', () => {
  let share;
  beforeEach(async () => {
    share = await createShare(leader, item, {recipientName: 'Priya'});
    await advanceDays(leader, 3);
  });

  test('is listed', async () => {
    expect(await listFollowUps(leader)).toMatchObject([{reason: 'Not opened in 3 days'}]);
  });

  test('is not listed again when the follow-up stays unopened too', async () => {
    await sendFollowUp(share);
    await advanceDays(leader, 4);
    expect(await listFollowUps(leader)).toEqual([]);
  });

  test('returns when the follow-up makes them open the first link', async () => {
    await sendFollowUp(share);
    await openLink(share);
    expect(await getCounts()).toEqual({followUps: 1, flags: 1, rows: 1});
  });
});

describe("the team's default follow-up script", () => {
  let script;
  beforeEach(async () => {
    script = await createItem(leader, {title: 'Checking in'});
    await leader.client.put('/team/follow-up-script').send({itemId: script.id}).expect(204);
  });

  async function getScriptIdAfter(sharedItem) {
    const {contactId} = await createOpenedShare(leader, sharedItem, {recipientName: 'Dana'});
    const [{followUpItemId}] = await listFollowUps(leader);
    expect((await getContact(leader, contactId)).followUpItemId).toBe(followUpItemId);
    return followUpItemId;
  }

  test('follows up an item without its own', async () => {
    expect(await getScriptIdAfter(item)).toBe(script.id);
  });

  test("gives way to the item's own", async () => {
    expect(await getScriptIdAfter(await createItem(leader, {followUpItemId: item.id}))).toBe(
      item.id,
    );
  });

  test('never follows up itself', async () => {
    expect(await getScriptIdAfter(script)).toBeNull();
  });

  test('is not offered once it is for the team only', async () => {
    await leader.client.put(`/items/${script.id}/team-only`).send({isTeamOnly: true}).expect(200);
    expect(await getScriptIdAfter(item)).toBeNull();
  });

  test("cannot be another team's script", async () => {
    const {id} = await createItem(await createLeader());
    const reply = await leader.client.put('/team/follow-up-script').send({itemId: id});
    expect(reply.body.code).toBe('item_not_found');
  });
});
