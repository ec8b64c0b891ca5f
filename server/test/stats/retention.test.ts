import {beforeEach, expect, test} from 'vitest';
import {composePdf} from '../../dev/demo/composePdf.ts';
import {createLeader, createShare, openLink} from '../support/factories.ts';
import {generatePages} from '../support/mediaFiles.ts';
import {anonymousClient} from '../support/testServer.ts';
import {createFileItem, createVideoItem} from '../support/uploads.ts';

let leader;
beforeEach(async () => {
  leader = await createLeader();
});

/** Shares `item` with a new recipient, who opens it and then sends `report`. */
async function addViewer(item, path, report) {
  const share = await createShare(leader, item);
  const [, openId] = (await openLink(share)).text.match(/data-open-id="(.+?)"/);
  await anonymousClient
    .post(`/s/${share.slug}/${path}`)
    .send({...report, openId})
    .expect(204);
}

async function getStats(path, query = {}) {
  return (
    await leader.client
      .get(path)
      .query({timeZone: 'UTC', ...query})
      .expect(200)
  ).body;
}

async function createReadPdf() {
  const pdf = await createFileItem(leader, 'pdf', composePdf(generatePages(3)));
  await addViewer(pdf, 'pages', {pageNumbers: [1, 2], pageCount: 3});
  await addViewer(pdf, 'pages', {pageNumbers: [1], pageCount: 3});
  await createShare(leader, pdf);
  return pdf;
}

test("a video's viewers are counted at each tenth that they reached", async () => {
  const video = await createVideoItem(leader, 100);
  for (const watchedSec of [0, 5, 30, 39, 100]) {
    await addViewer(video, 'progress', {watchedSec});
  }
  expect(await getStats(`/stats/team/items/${video.id}`)).toEqual({
    viewerCount: 4,
    viewerCounts: [3, 3, 3, 1, 1, 1, 1, 1, 1, 1],
  });
});

test("a PDF's readers are counted on each page", async () => {
  const pdf = await createReadPdf();
  expect(await getStats(`/stats/team/items/${pdf.id}`)).toEqual({
    viewerCount: 2,
    viewerCounts: [2, 1, 0],
  });
});

test("another week's shares are not counted", async () => {
  const pdf = await createReadPdf();
  const retention = await getStats(`/stats/team/items/${pdf.id}`, {weekStart: '2024-01-01'});
  expect(retention.viewerCount).toBe(0);
});

test("a PDF's rates say how many read it, and how many pages", async () => {
  await createReadPdf();
  expect((await getStats('/stats/team')).items).toMatchObject([
    {readCount: 2, readRatePct: 67, averageViewedPageCount: 2, pageCount: 3},
  ]);
});
