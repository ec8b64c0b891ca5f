import {randomUUID} from 'node:crypto';
import {eq, sql} from 'drizzle-orm';
import {beforeEach, describe, expect, test} from 'vitest';
import {shares} from '../../src/db/schema/shares.ts';
import {runPushClickJob} from '../../src/modules/shares/recordClick.ts';
import {createItem, createLeader, createShare, openLink} from '../support/factories.ts';
import {findOpenId, getShare, postClick} from '../support/pages.ts';
import {connectSocket} from '../support/sockets.ts';
import {anonymousClient, database, dependencies} from '../support/testServer.ts';
import {PHONE_USER_AGENT} from '../support/userAgents.ts';

let leader;
let share;
beforeEach(async () => {
  leader = await createLeader();
  await leader.client.put('/device-token').send({token: 'token', platform: 'ios'}).expect(204);
  share = await createShare(leader, await createItem(leader), {recipientName: 'Dana'});
});

async function listPushTitles() {
  return (await leader.client.get('/push-messages')).body.messages.map(({title}) => title);
}

test('a tap shows on the share', async () => {
  await postClick(share, {kind: 'interest'}).expect(204);
  expect((await getShare(leader, share)).clicks).toEqual([
    {kind: 'interest', label: "I'm interested", clickedAt: expect.any(String)},
  ]);
});

test('simultaneous taps on one button are stored once', async () => {
  await Promise.all([1, 2, 3].map(() => postClick(share, {kind: 'message'}).expect(204)));
  expect((await getShare(leader, share)).clicks).toHaveLength(1);
});

test('a GET stores no tap', async () => {
  await openLink({slug: `${share.slug}/clicks?kind=interest`});
  await openLink({slug: `${share.slug}?kind=interest`});
  expect((await getShare(leader, share)).clicks).toEqual([]);
});

test("a tap reaches the sender's socket", async () => {
  const {getEvents} = await connectSocket(leader);
  await postClick(share, {kind: 'interest'});
  await expect.poll(() => getEvents('share:clicked')).toEqual([{shareId: share.id}]);
});

test.each([
  [{kind: 'button'}, 400],
  [{kind: 'button', buttonId: randomUUID()}, 404],
  [{kind: 'other'}, 400],
])('%o is refused with %i', async (report, expectedStatus) => {
  expect((await postClick(share, report)).status).toBe(expectedStatus);
});

test('the form of "I\'m interested" thanks the recipient without another open', async () => {
  const openId = findOpenId(await openLink(share));
  const {text} = await anonymousClient
    .post(`/s/${share.slug}`)
    .set('User-Agent', PHONE_USER_AGENT)
    .type('form')
    .send({kind: 'interest', openId});
  expect(text).toMatch(/class="thanks"[^>]*autofocus>.*Thanks, Dana/);
  expect(await getShare(leader, share)).toMatchObject({openCount: 1, clicks: [{kind: 'interest'}]});
});

test("removing one's own open removes its tap", async () => {
  const openId = findOpenId(await openLink(share));
  await postClick(share, {kind: 'interest', openId});
  const {body} = await leader.client.delete(`/shares/${share.id}/events/${openId}`).expect(200);
  expect(body.clicks).toEqual([]);
  expect(await database.select().from(shares).where(eq(shares.id, share.id))).toMatchObject([
    {lastClickedAt: null, pendingClickId: null},
  ]);
});

test('a tap pushes at once if the share has not pushed within the hour', async () => {
  await postClick(share, {kind: 'interest'});
  expect(await listPushTitles()).toEqual(['Dana is interested']);
});

describe("a tap within an hour of the open's push", () => {
  beforeEach(async () => {
    await openLink(share);
    await postClick(share, {kind: 'message'});
  });

  function expirePushInterval() {
    const pushedAt = sql`${shares.pushedAt} - interval '1 hour'`;
    return database.update(shares).set({pushedAt}).where(eq(shares.id, share.id));
  }

  test('is queued for the end of the hour', async () => {
    const {rows} = await database.execute(sql`
      select extract(epoch from run_at - pushed_at)::int as "delaySec"
      from graphile_worker._private_jobs join shares on shares.id::text = payload->>'shareId'
      where shares.id = ${share.id}`);
    expect(rows).toEqual([{delaySec: expect.closeTo(3600, -1)}]);
  });

  test('does not push early', async () => {
    await runPushClickJob(dependencies, {shareId: share.id});
    expect(await listPushTitles()).toEqual(['Dana opened your message']);
  });

  test('pushes when the hour ends', async () => {
    await expirePushInterval();
    await runPushClickJob(dependencies, {shareId: share.id});
    expect(await listPushTitles()).toEqual(['Dana tapped Message']);
  });

  test('keeps its turn when another open comes first', async () => {
    await expirePushInterval();
    await openLink(share);
    await runPushClickJob(dependencies, {shareId: share.id});
    expect(await listPushTitles()).toEqual(['Dana tapped Message']);
  });
});
