import {composePdf} from '../../server/dev/demo/composePdf';
import {callApi, createLeader, createShare} from './support/api';
import {expect, getVisibleText, openTab, test} from './support/app';
import {createFileItem} from './support/media';

const PAGE_COUNT = 6;
const links = [
  {label: 'Order', target: 'https://example.com/order'},
  {label: 'Write to us', target: 'mailto:jo@example.com'},
  {label: 'Call us', target: 'tel:+15550100'},
  {label: 'Prices', target: PAGE_COUNT},
];
const pdf = composePdf(
  Array.from({length: PAGE_COUNT}, (_, index) => ({
    heading: `Section ${index + 1}`,
    lines: ['<b>Plain</b> text'],
    links: index === 0 ? links : [],
  })),
);

let leader, item, share;
test.beforeAll(async () => {
  leader = await createLeader();
  item = await createFileItem(leader, 'pdf', pdf);
});
test.beforeEach(async () => {
  share = await createShare(leader, item, {recipientName: 'Dana'});
});

function getPdfPage(page, pageNumber: number) {
  return page.getByRole('group', {name: `Page ${pageNumber} of ${PAGE_COUNT}`});
}

function getShare() {
  return callApi(leader, 'GET', `/shares/${share.id}`);
}

test('a page has its picture, and its text for screen readers', async ({page}) => {
  await page.goto(share.url);

  await getPdfPage(page, 5).scrollIntoViewIfNeeded();

  await expect(getPdfPage(page, 5).locator('img')).toBeVisible();
  await expect(getPdfPage(page, 5)).toHaveText('Section 5 <b>Plain</b> text');
});

test('pages that were scrolled past do not count as read', async ({openApp, page}) => {
  const app = await openApp(leader);
  await openTab(app, 'Shares');
  await page.setViewportSize({width: 390, height: 600});
  await page.goto(share.url);
  await expect.poll(getShare).toMatchObject({viewedPageCount: 1});

  await page.evaluate(async () => {
    while (scrollY < 2000) {
      scrollBy(0, 250);
      await new Promise(resolve => requestAnimationFrame(resolve));
    }
    document.querySelector('#page-6').scrollIntoView();
  });

  await expect(getVisibleText(app, /Read 2 of 6 pages/).first()).toBeVisible();
});

test('web, mail and phone links can be tapped', async ({page}) => {
  await page.goto(share.url);

  const pageLinks = getPdfPage(page, 1).getByRole('link');

  for (const [index, {target}] of links.slice(0, 3).entries()) {
    await expect(pageLinks.nth(index)).toHaveAttribute('href', String(target));
    await pageLinks.nth(index).click({trial: true});
  }
});

test('a link to another page scrolls there, and is not another open', async ({page}) => {
  await page.goto(share.url);

  await page.getByRole('link', {name: 'Page 6 of 6'}).click();

  await expect(getPdfPage(page, 6)).toBeInViewport();
  expect(await getShare()).toMatchObject({openCount: 1});
});

test('zooming in loads the largest picture', async ({page}) => {
  await page.goto(share.url);
  const session = await page.context().newCDPSession(page);

  await session.send('Emulation.setPageScaleFactor', {pageScaleFactor: 4.5});

  await expect(getPdfPage(page, 1).locator('img')).toHaveAttribute('src', /1-large\.webp/);
});

test('a page that failed to load appears once the connection is back', async ({page}) => {
  await page.route(/4-small\.webp/, route => route.abort());
  await page.goto(share.url);
  await getPdfPage(page, 4).scrollIntoViewIfNeeded();
  await expect(getPdfPage(page, 4)).toHaveAttribute('data-status', /Trying again/);

  await page.unrouteAll();

  await expect(getPdfPage(page, 4).locator('img')).toBeVisible();
});

test('without scripts, the first pages show and the original is offered', async ({browser}) => {
  const page = await browser.newPage({javaScriptEnabled: false});

  await page.goto(share.url);

  await expect(getPdfPage(page, 2).locator('img')).toBeVisible();
  await expect(page.getByRole('link', {name: 'Read the whole PDF'})).toBeVisible();
  await page.close();
});
