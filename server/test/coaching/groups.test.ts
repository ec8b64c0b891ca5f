import {eq} from 'drizzle-orm';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {memberships} from '../../src/db/schema/teams.ts';
import {getCoachingSummary, listGroupMembers} from '../../src/modules/coaching/groups.ts';
import {getMemberDetail} from '../../src/modules/coaching/memberDetail.ts';
import {getCaller, insertActivities} from '../support/activities.ts';
import {createLeader, createMember} from '../support/factories.ts';
import {insertMembers} from '../support/teams.ts';
import {database} from '../support/testServer.ts';

const DAY_MS = 86_400_000;
/** A Thursday at noon, so the week began 3.5 days ago. */
const NOW = new Date('2027-01-07T12:00Z');
const WEEK_AGE_DAYS = 3.5;

/** In days. Half days hit every boundary exactly. */
const age = fc.oneof(
  fc.nat(70).map(halfDays => halfDays / 2),
  fc.constantFrom(3.5, 7, 28),
);

const memberArbitrary = fc.record({
  joinedAge: age,
  isRemoved: fc.constantFrom(false, false, false, true),
  shareAges: fc.oneof(fc.array(age, {maxLength: 2}), fc.array(age, {maxLength: 20, size: 'max'})),
  conversionAges: fc.array(age, {maxLength: 2}),
  otherTeamAges: fc.array(age, {maxLength: 2}),
});

const referenceRules = {
  slowing_down({shareAges}) {
    const recentCount = shareAges.filter(days => days <= 7).length;
    const weeklyAverage = shareAges.filter(days => days > 7 && days <= 28).length / 3;
    return recentCount < weeklyAverage / 2;
  },
  not_started: ({shareAges}) => shareAges.length === 0,
  new: ({joinedAge}) => joinedAge <= 7,
  first_conversion: ({conversionAges}) =>
    conversionAges.length > 0 && Math.max(...conversionAges) <= 7,
};

function getTime(ageDays) {
  return new Date(NOW.getTime() - ageDays * DAY_MS);
}

async function storeMember(leader, otherTeam, description) {
  const member = await createMember(leader);
  const buildEntries = (ages, kind) => ages.map(days => ({at: getTime(days), kind}));
  await insertActivities(member, [
    ...buildEntries(description.shareAges, 'share'),
    ...buildEntries(description.conversionAges, 'conversion'),
  ]);
  await insertActivities({...member, team: otherTeam}, [
    ...buildEntries(description.otherTeamAges, 'share'),
    ...buildEntries(description.otherTeamAges, 'conversion'),
  ]);
  await database
    .update(memberships)
    .set({
      joinedAt: getTime(description.joinedAge),
      status: description.isRemoved ? 'removed' : 'active',
    })
    .where(eq(memberships.userId, member.userId));
  return {...description, userId: member.userId};
}

test('the counts, lists and badges of the groups match the reference', async () => {
  const [leader, otherLeader] = [await createLeader(), await createLeader()];
  const {team} = await getCaller(leader);
  const storedMembers = [];
  for (const description of fc.sample(memberArbitrary, {seed: 20, numRuns: 60})) {
    storedMembers.push(await storeMember(leader, otherLeader.team, description));
  }
  const members = storedMembers.filter(member => !member.isRemoved);
  const summary = await getCoachingSummary(database, team, 'UTC', NOW);

  expect(summary).toMatchObject({
    memberCount: members.length + 1,
    sharedThisWeekCount: members.filter(({shareAges}) => Math.min(...shareAges) <= WEEK_AGE_DAYS)
      .length,
  });
  for (const [group, isInGroup] of Object.entries(referenceRules)) {
    const expectedIds = members.filter(isInGroup).map(member => member.userId);
    const page = await listGroupMembers(database, team, {group}, NOW);
    expect(expectedIds).not.toEqual([]);
    expect(page.members.map(member => member.userId).sort()).toEqual(expectedIds.sort());
    expect(summary.countsByGroup[group]).toBe(expectedIds.length);
  }
  for (const member of members) {
    const detail = await getMemberDetail(database, team, member.userId, 'UTC', NOW);
    const {shareAges} = member;
    expect(detail).toMatchObject({
      groups: Object.keys(referenceRules).filter(group => referenceRules[group](member)),
      lastSharedAt: shareAges.length > 0 ? getTime(Math.min(...shareAges)) : null,
    });
  }
});

test('paging lists every member of a group once', async () => {
  const leader = await createLeader();
  await insertMembers(leader.team, 120);
  const userIds = [];
  let cursor;
  do {
    const query = {group: 'not_started', cursor};
    const {body} = await leader.client.get('/team/coaching/members').query(query).expect(200);
    userIds.push(...body.members.map(member => member.userId));
    cursor = body.nextCursor;
  } while (cursor);
  expect([userIds.length, new Set(userIds).size]).toEqual([120, 120]);
});
