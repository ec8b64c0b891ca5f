import {eq} from 'drizzle-orm';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {shares} from '../../src/db/schema/shares.ts';
import {
  advanceDays,
  clickInterest,
  createContact,
  getDateAfter,
  listFollowUps,
  setReminder,
} from '../support/contacts.ts';
import {
  createItem,
  createLeader,
  createMember,
  createShare,
  openLink,
} from '../support/factories.ts';
import {database} from '../support/testServer.ts';

/** Times are in days. Each action takes one step, so that no two are simultaneous. */
const TIME_STEP = 1e-4;
const NEVER = -Infinity;

const getMaximum = (rows, key) => Math.max(NEVER, ...rows.map(row => row[key]));
const getSum = (rows, key) => rows.reduce((total, row) => total + row[key], 0);
const isFlagged = share => share.openCount > 0 && !share.isFollowedUp && !share.isClearedBySale;

/** The person's first reason, and its sort key: a smaller key comes first. */
function findExpectedRow(person, now) {
  const clicked = person.shares.filter(
    share => share.clickedAt > Math.max(now - 30, person.answeredAt, person.dismissedAt),
  );
  if (clicked.length > 0) {
    return {kind: 'clicked', key: [0, -getMaximum(clicked, 'clickedAt')]};
  }
  if (person.reminder && person.reminder.day <= Math.floor(now)) {
    return {kind: 'reminder', key: [1, -person.reminder.day, -person.reminder.setAt]};
  }
  const opened = person.shares.filter(
    share => isFlagged(share) && share.openedAt > Math.max(now - 14, person.dismissedAt),
  );
  if (opened.length > 0) {
    const engagement = [getMaximum(opened, 'watchPct'), getSum(opened, 'openCount')];
    return {
      kind: 'opened',
      key: [2, ...engagement.map(value => -value), -getMaximum(opened, 'openedAt')],
    };
  }
  const newest = person.shares.at(-1);
  const changedAt = Math.max(getMaximum(person.shares, 'openedAt'), person.changedAt);
  const wasSuggested = person.shares.some(
    share => share.openCount === 0 && (share.isFollowedUp || share.isDismissed),
  );
  const age = newest ? now - newest.sentAt : 0;
  const isSilent = age >= 3 && age < 14 && changedAt < newest.sentAt;
  return isSilent && !wasSuggested && !person.reminder
    ? {kind: 'unopened', key: [3, -newest.sentAt]}
    : undefined;
}

function listExpectedRows({people, now}) {
  const compareKeys = (first, second) =>
    first.key.map((value, index) => value - second.key[index]).find(Boolean) ?? 0;
  return people
    .map(person => ({contactId: person.id, ...findExpectedRow(person, now)}))
    .filter(row => row.kind)
    .sort(compareKeys)
    .map(({contactId, kind}) => ({contactId, kind}));
}

function answerPerson(model, {person}, share, flagName) {
  person.shares
    .filter(other => other === share || other.openCount > 0)
    .forEach(other => (other[flagName] = true));
  person.answeredAt = person.changedAt = model.now;
}

/** Each action changes the server and the model. Those that need a share skip a person without one. */
const actions = {
  async send({member, item, now}, {person}) {
    const share = await createShare(member, item, {contactId: person.id});
    person.shares.push({...share, sentAt: now, openedAt: NEVER, clickedAt: NEVER, watchPct: 0});
  },
  async open({now}, {share, amount}) {
    await openLink(share);
    share.watchPct = Math.max(share.watchPct, (amount % 3) * 40);
    await database.update(shares).set({maxWatchPct: share.watchPct}).where(eq(shares.id, share.id));
    Object.assign(share, {openedAt: now, openCount: share.openCount + 1});
  },
  async click({now}, {share}) {
    if (share.openCount > 0 && share.clickedAt === NEVER) {
      await clickInterest(share);
      share.clickedAt = now;
    }
  },
  async followUp(model, target) {
    await model.member.client.put(`/shares/${target.share.id}/follow-up`).expect(200);
    if (!target.share.isFollowedUp) {
      answerPerson(model, target, target.share, 'isFollowedUp');
      target.person.reminder = undefined;
    }
  },
  async convert(model, target) {
    await model.member.client.put(`/shares/${target.share.id}/conversion`).expect(200);
    if (!target.share.isConverted) {
      answerPerson(model, target, target.share, 'isClearedBySale');
      target.share.isConverted = true;
    }
  },
  async dismiss({member, now}, {person, share}) {
    await member.client.put(`/shares/${share.id}/dismissal`).expect(204);
    person.dismissedAt = person.changedAt = now;
    share.isDismissed = true;
  },
  async remind({member, now}, {person, amount}) {
    await setReminder(member, person.id, getDateAfter(amount));
    person.reminder = {day: Math.floor(now) + amount, setAt: now};
  },
  async wait(model, {amount}) {
    await advanceDays(model.member, amount * 2);
    model.now += amount * 2;
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(actions), 'send', 'send', 'open', 'open', 'click', 'wait'),
  personIndex: fc.nat(3),
  shareIndex: fc.nat(),
  amount: fc.nat(4),
});

test('the follow-up list and the flags equal a simple reference after every action', async () => {
  const leader = await createLeader();
  const item = await createItem(leader);
  const seenKinds = new Set();

  async function checkSteps(steps) {
    const member = await createMember(leader);
    const model = {member, item, now: 0, people: []};
    for (const name of ['Maria', 'Maria', 'Sam', 'Dana']) {
      const {id} = await createContact(member, {name});
      model.people.push({id, shares: [], answeredAt: NEVER, dismissedAt: NEVER, changedAt: NEVER});
    }
    for (const {name, personIndex, shareIndex, amount} of steps) {
      const person = model.people[personIndex];
      const share = person.shares[shareIndex % person.shares.length];
      const action = share || ['remind', 'wait'].includes(name) ? actions[name] : actions.send;
      await action(model, {person, share, amount});
      model.now += TIME_STEP;
      const expectedRows = listExpectedRows(model);
      expectedRows.forEach(row => seenKinds.add(row.kind));
      expect(await listFollowUps(member)).toMatchObject(expectedRows);
    }
    const flaggedShares = model.people.flatMap(person => person.shares).filter(isFlagged);
    const {body: summary} = await member.client.get('/share-summary');
    expect(summary.needsFollowUpCount).toBe(flaggedShares.length);
  }

  const steps = fc.array(stepArbitrary, {minLength: 30, maxLength: 30});
  await fc.assert(fc.asyncProperty(steps, checkSteps), {seed: 19, numRuns: 10, endOnFailure: true});
  expect(seenKinds.size).toBe(4);
}, 120_000);
