import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {beforeAll, beforeEach, expect, test} from 'vitest';
import {composePdf} from '../../dev/demo/composePdf.ts';
import {mergeReadings} from '../../src/modules/shares/reading.ts';
import {createItem, createLeader, createShare, openLink} from '../support/factories.ts';
import {generatePages} from '../support/mediaFiles.ts';
import {connectSocket} from '../support/sockets.ts';
import {anonymousClient} from '../support/testServer.ts';
import {createFileItem} from '../support/uploads.ts';

const PAGE_COUNT = 4;

let leader, pdf, share, openId;
beforeAll(async () => {
  leader = await createLeader();
  pdf = await createFileItem(leader, 'pdf', composePdf(generatePages(PAGE_COUNT)));
});
beforeEach(async () => {
  share = await createShare(leader, pdf);
  openId = await openPdf();
});

async function openPdf() {
  return (await openLink(share)).text.match(/data-open-id="(.+?)"/)[1];
}

function reportPages(pageNumbers, overrides = {}, {slug} = share) {
  const body = {pageNumbers, pageCount: PAGE_COUNT, openId, ...overrides};
  return anonymousClient.post(`/s/${slug}/pages`).send(body);
}

async function getShare({id} = share) {
  return (await leader.client.get(`/shares/${id}`)).body;
}

test('an unread PDF has its page count, and no page read', async () => {
  expect(await getShare()).toMatchObject({viewedPageCount: 0, pageCount: 4});
});

test('distinct pages count, and the status stays "opened"', async () => {
  await reportPages([1, 2, 2]).expect(204);
  expect(await getShare()).toMatchObject({status: 'opened', viewedPageCount: 2, pageCount: 4});
});

test('a second visit adds its pages, and each visit keeps its own count', async () => {
  await reportPages([1, 2]);
  await reportPages([2, 3, 4], {openId: await openPdf()});
  expect(await getShare()).toMatchObject({
    viewedPageCount: 4,
    events: [{viewedPageCount: 3}, {viewedPageCount: 2}],
  });
});

test('simultaneous reports lose no page', async () => {
  await Promise.all([1, 2, 3].map(pageNumber => reportPages([pageNumber]).expect(204)));
  expect((await getShare()).viewedPageCount).toBe(3);
});

test('the sender receives the count at once', async () => {
  const {getEvents} = await connectSocket(leader);
  await reportPages([1, 3]);
  await expect
    .poll(() => getEvents('share:opened').at(-1))
    .toMatchObject({id: share.id, viewedPageCount: 2, pageCount: 4});
});

test('a file with another number of pages is counted anew', async () => {
  await reportPages([1, 2, 3]);
  await reportPages([9], {pageCount: 12, openId: await openPdf()});
  expect(await getShare()).toMatchObject({viewedPageCount: 1, pageCount: 12});
});

test('removing an open removes the pages that only it read', async () => {
  await reportPages([1, 2, 3]);
  await reportPages([1], {openId: await openPdf()});
  await leader.client.delete(`/shares/${share.id}/events/${openId}`).expect(200);
  expect((await getShare()).viewedPageCount).toBe(1);
});

test('a report for an unknown open changes nothing', async () => {
  await reportPages([1], {openId: randomUUID()}).expect(204);
  expect((await getShare()).viewedPageCount).toBe(0);
});

test('a script has no pages to read', async () => {
  const scriptShare = await createShare(leader, await createItem(leader));
  await openLink(scriptShare);
  await reportPages([1], {openId: (await getShare(scriptShare)).events[0].id}, scriptShare);
  expect(await getShare(scriptShare)).toMatchObject({viewedPageCount: 0, pageCount: null});
});

test.each([[[]], [[0]], [[5]], [[1.5]]])('the page numbers %j give 400', async pageNumbers => {
  expect((await reportPages(pageNumbers)).status).toBe(400);
});

test('an unknown link gives 404', async () => {
  expect((await reportPages([1], {}, {slug: 'AAAAAAAA'})).status).toBe(404);
});

test('the readings of one file merge to the same pages in any order', () => {
  const reading = fc.record({
    viewedPageNumbers: fc.array(fc.integer({min: 1, max: 20})),
    pageCount: fc.constant(20),
  });
  fc.assert(
    fc.property(reading, reading, (first, second) => {
      expect(mergeReadings(first, second)).toEqual(mergeReadings(second, first));
    }),
    {seed: 17},
  );
});
