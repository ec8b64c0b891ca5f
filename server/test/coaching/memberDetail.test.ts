import {beforeEach, expect, test} from 'vitest';
import {getMemberDetail} from '../../src/modules/coaching/memberDetail.ts';
import {getCaller, insertActivities} from '../support/activities.ts';
import {
  createItem,
  createLeader,
  createMember,
  createShare,
  openLink,
} from '../support/factories.ts';
import {changeTeam} from '../support/teams.ts';
import {database} from '../support/testServer.ts';
import {MIDDAY_TIME_ZONE} from '../support/timeZone.ts';

let leader, member, item;
beforeEach(async () => {
  leader = await createLeader();
  member = await createMember(leader);
  item = await createItem(leader);
});

function requestDetail(caller = leader) {
  return caller.client.get(`/team/members/${member.userId}`).query({timeZone: MIDDAY_TIME_ZONE});
}

test("the four weeks run from Monday to Sunday in the leader's time zone", async () => {
  const times = ['2026-12-13T23:59', '2026-12-14T00:00', '2027-01-03T23:59', '2027-01-04T00:00'];
  await insertActivities(
    member,
    times.map(time => ({at: `${time}+09:00`})),
  );
  const {team} = await getCaller(leader);
  const now = new Date('2027-01-06');
  expect((await getMemberDetail(database, team, member.userId, 'Asia/Tokyo', now)).weeks).toEqual([
    {weekStart: '2026-12-14', shareCount: 1},
    {weekStart: '2026-12-21', shareCount: 0},
    {weekStart: '2026-12-28', shareCount: 1},
    {weekStart: '2027-01-04', shareCount: 1},
  ]);
});

test("it has the member's rates, outcomes and playbook progress", async () => {
  const share = await createShare(member, item);
  await createShare(member, item);
  await openLink(share);
  await member.client.put(`/shares/${share.id}/follow-up`).expect(200);
  expect((await requestDetail()).body).toMatchObject({
    openRatePct: 50,
    followUpCount: 1,
    conversionCount: 0,
    playbook: {doneCount: 1, stepCount: 2},
  });
});

test('it names a missing link, and holds no recipient, link or value', async () => {
  const addField = name => leader.client.post('/team/member-fields').send({name, kind: 'link'});
  const {body: shop} = await addField('Shop');
  await addField('Booking');
  await member.client.put(`/me/member-fields/${shop.id}`).send({value: 'example.org/secret'});
  const {slug} = await createShare(member, item, {recipientName: 'Dana'});
  const {body, text} = await requestDetail().expect(200);
  expect(body.fields).toEqual([
    {name: 'Shop', hasValue: true},
    {name: 'Booking', hasValue: false},
  ]);
  expect(text).not.toMatch(new RegExp(`Dana|secret|${slug}`));
});

test("a new leader sees nothing of a member's work for an earlier team", async () => {
  await createShare(member, item);
  const {body} = await requestDetail(await changeTeam(member));
  expect(body).toMatchObject({lastActiveAt: null, openRatePct: null});
});
