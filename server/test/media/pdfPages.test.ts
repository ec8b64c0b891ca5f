import {eq} from 'drizzle-orm';
import sharp from 'sharp';
import {beforeEach, expect, onTestFinished, test} from 'vitest';
import {composePdf} from '../../dev/demo/composePdf.ts';
import {items} from '../../src/db/schema/library.ts';
import {limits} from '../../src/limits.ts';
import {createLeader} from '../support/factories.ts';
import {generatePages} from '../support/mediaFiles.ts';
import {anonymousClient, database} from '../support/testServer.ts';
import {
  createFileItem,
  downloadPageFile,
  listStoredFiles,
  waitForCompletion,
} from '../support/uploads.ts';

let leader;
beforeEach(async () => {
  leader = await createLeader();
});

function publishPdf(pages) {
  return createFileItem(leader, 'pdf', composePdf(pages));
}

async function getContent(item, pageNumber) {
  return JSON.parse(await downloadPageFile(item, `${pageNumber}.json`));
}

async function getRow({id}) {
  return (await database.select().from(items).where(eq(items.id, id)))[0];
}

test('a page is a picture in three widths', async () => {
  const item = await publishPdf(generatePages(1));
  const pictures = ['small', 'medium', 'large'].map(async sizeName =>
    sharp(await downloadPageFile(item, `1-${sizeName}.webp`)).metadata(),
  );
  expect((await Promise.all(pictures)).map(({width}) => width)).toEqual([720, 1200, 2040]);
});

test('a picture has the colors of its page', async () => {
  const item = await publishPdf(generatePages(1));
  const [red, green, blue] = await sharp(await downloadPageFile(item, '1-small.webp'))
    .raw()
    .toBuffer();
  expect([red, green, blue]).toEqual([20, 99, 214].map(level => expect.closeTo(level, -1)));
});

test('a page keeps its text', async () => {
  const item = await publishPdf([{heading: 'Prices', lines: ['Starter: $18', 'Regular: $34']}]);
  expect((await getContent(item, 1)).text).toBe('Prices\nStarter: $18\nRegular: $34');
});

test('web, mail, phone and in-document links are kept, and no other', async () => {
  const targets = [
    'https://example.com/',
    'mailto:jo@example.com',
    'tel:+15550100',
    2,
    'javascript:void 0',
    'ftp://example.com/',
  ];
  const [firstPage, secondPage] = generatePages(2);
  const links = targets.map(target => ({label: 'Order', target}));
  const item = await publishPdf([{...firstPage, links}, secondPage]);
  const content = await getContent(item, 1);
  expect(content.links.map(link => link.url ?? link.pageNumber)).toEqual(targets.slice(0, 4));
});

test('mixed page sizes keep their shapes, down to a narrow strip', async () => {
  const sizes = [
    {width: 1200, height: 600},
    {width: 100, height: 10_000},
  ];
  const item = await publishPdf(sizes.map(size => ({heading: 'Map', lines: [], size})));
  await waitForCompletion(item);
  expect(await getRow(item)).toMatchObject({pageAspectRatios: [2, 0.01], renderedPageCount: 2});
});

test('a long PDF is published before its last page, which follows', async () => {
  const item = await publishPdf(generatePages(5));
  expect(item).toMatchObject({status: 'published', pageCount: 5});
  expect((await getRow(item)).renderedPageCount).toBeLessThan(5);
  await waitForCompletion(item);
  expect((await getContent(item, 5)).text).toContain('Section 5');
});

test('pages past the limit are counted, but not drawn', async () => {
  const {inlinePdfPages} = limits;
  limits.inlinePdfPages = 1;
  onTestFinished(() => void Object.assign(limits, {inlinePdfPages}));
  const item = await publishPdf(generatePages(3));
  expect(await getRow(item)).toMatchObject({pageCount: 3, pageAspectRatios: [0.7727]});
});

test('deleting an item while its pages are drawn leaves no file', async () => {
  const item = await publishPdf(generatePages(30));
  await leader.client.delete(`/items/${item.id}`).expect(204);
  await waitForCompletion(item);
  await expect.poll(() => listStoredFiles(leader)).toEqual([]);
});

test('a page needs a signature', async () => {
  const {mediaPath} = await publishPdf(generatePages(1));
  await anonymousClient.get(mediaPath.replace('document.pdf', 'pages/1.json')).expect(403);
});
