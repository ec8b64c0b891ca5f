import {beforeEach, expect, test} from 'vitest';
import {createItem, createShare, createTeam, openLink, postShare} from '../support/factories.ts';
import {changeTeam} from '../support/teams.ts';
import {MIDDAY_TIME_ZONE} from '../support/timeZone.ts';

let member, previousLeader, nextLeader, previousItem, previousShare, previousEtag;

async function getStats(user, name) {
  return (await user.client.get(`/stats/${name}`).query({timeZone: MIDDAY_TIME_ZONE}).expect(200))
    .body;
}

beforeEach(async () => {
  ({leader: previousLeader, member} = await createTeam());
  previousItem = await createItem(previousLeader);
  previousShare = await createShare(member, previousItem);
  previousEtag = (await member.client.get('/library')).body.etag;
  nextLeader = await changeTeam(member);
});

test("the previous team's ETag gives the next team's library", async () => {
  const {body} = await member.client.get('/library').set('If-None-Match', previousEtag);
  expect(body.items).toEqual([]);
});

test("the previous team's item cannot be shared", async () => {
  expect((await postShare(member, previousItem)).body.code).toBe('item_not_found');
});

test('an earlier share still tracks for its sender', async () => {
  await openLink(previousShare);
  expect((await member.client.get('/shares')).body.shares).toMatchObject([{status: 'opened'}]);
});

test("an earlier share still counts in the member's own day", async () => {
  expect((await getStats(member, 'today')).shareCount).toBe(1);
});

test("the next team's stats hold no earlier share", async () => {
  expect(await getStats(nextLeader, 'team')).toMatchObject({totals: {shareCount: 0}, items: []});
});

test("the previous team's stats hold no later share", async () => {
  await createShare(member, await createItem(nextLeader));
  expect((await getStats(previousLeader, 'team')).totals.shareCount).toBe(1);
});
