import {randomUUID} from 'node:crypto';
import {beforeAll, beforeEach, expect, test} from 'vitest';
import {createItem, createLeader, createShare, openLink} from '../support/factories.ts';
import {connectSocket} from '../support/sockets.ts';
import {anonymousClient} from '../support/testServer.ts';
import {createVideoItem} from '../support/uploads.ts';

let leader;
let video;
let share;
let openId;
beforeAll(async () => {
  leader = await createLeader();
  video = await createVideoItem(leader, 200);
});
beforeEach(async () => {
  share = await createShare(leader, video);
  openId = await openVideo();
});

async function openVideo() {
  return (await openLink(share)).text.match(/data-open-id="(.+?)"/)[1];
}

function reportProgress(body, {slug} = share) {
  return anonymousClient.post(`/s/${slug}/progress`).send(body);
}

async function getShare({id} = share) {
  return (await leader.client.get(`/shares/${id}`)).body;
}

test.each([
  [84, 42],
  [1, 1],
  [0.9, 0],
  [200, 100],
  [1e300, 100],
])('%d of 200 seconds is %i%%', async (watchedSec, maxWatchPct) => {
  await reportProgress({watchedSec, openId}).expect(204);
  expect(await getShare()).toMatchObject({maxWatchPct});
});

test('simultaneous reports keep the maximum', async () => {
  await Promise.all(
    [20, 160, 40, 80, 2].map(watchedSec => reportProgress({watchedSec, openId}).expect(204)),
  );
  expect(await getShare()).toMatchObject({
    status: 'watched',
    maxWatchPct: 80,
    events: [{watchPct: 80}],
  });
});

test('each open keeps its own percent', async () => {
  const secondOpenId = await openVideo();
  await reportProgress({watchedSec: 84, openId});
  await reportProgress({watchedSec: 20, openId: secondOpenId});
  expect(await getShare()).toMatchObject({
    maxWatchPct: 42,
    events: [{watchPct: 10}, {watchPct: 42}],
  });
});

test('a report without openId belongs to the latest open', async () => {
  await openVideo();
  await reportProgress({watchedSec: 20}).expect(204);
  expect((await getShare()).events).toMatchObject([{watchPct: 10}, {watchPct: null}]);
});

test('a report for a removed open changes nothing', async () => {
  await reportProgress({watchedSec: 84, openId: randomUUID()}).expect(204);
  expect((await getShare()).maxWatchPct).toBe(0);
});

test("a report with another share's open changes neither share", async () => {
  const otherShare = await createShare(leader, video);
  await reportProgress({watchedSec: 84, openId}, otherShare).expect(204);
  expect([(await getShare()).events[0].watchPct, (await getShare(otherShare)).maxWatchPct]).toEqual(
    [null, 0],
  );
});

test('a beacon labeled text/plain is accepted', async () => {
  await reportProgress(JSON.stringify({watchedSec: 84}))
    .type('text/plain')
    .expect(204);
  expect((await getShare()).maxWatchPct).toBe(42);
});

test("progress reaches the sharer's socket", async () => {
  const {getEvents} = await connectSocket(leader);
  await reportProgress({watchedSec: 84, openId});
  await expect
    .poll(() => getEvents('share:opened').at(-1))
    .toMatchObject({id: share.id, maxWatchPct: 42});
});

test('a script has no watch percent', async () => {
  const scriptShare = await createShare(leader, await createItem(leader));
  await reportProgress({watchedSec: 84}, scriptShare).expect(204);
  expect((await getShare(scriptShare)).maxWatchPct).toBe(0);
});

test.each([{watchedSec: -1}, {watchedSec: '10'}, {}, {watchedSec: 1, openId: 'x'}])(
  '%j gives 400',
  async body => {
    expect((await reportProgress(body)).status).toBe(400);
  },
);

test('an unknown slug gives 404', async () => {
  expect((await reportProgress({watchedSec: 1}, {slug: 'AAAAAAAA'})).status).toBe(404);
});
