import {devices} from '@playwright/test';
import {
  callApi,
  createItem,
  createLeader,
  createMember,
  createShare,
  serverUrl,
} from './support/api';
import {expect, getField, getVisibleText, pressButton, test} from './support/app';
import {createVideoItem, generateMedia} from './support/media';

const FLAGGED_PHONE_USER_AGENT = devices['Pixel 7'].userAgent.replace(
  'Pixel 7',
  'iHunt S60 Discovery Pro',
);

function stubShop(page) {
  return page.route('https://shop.example/**', route =>
    route.fulfill({contentType: 'text/html', body: '<h1>Shop</h1>'}),
  );
}

async function shareNewItem(overrides = {}) {
  const leader = await createLeader();
  const share = await createShare(leader, await createItem(leader, overrides), {
    recipientName: 'Dana',
  });
  return {leader, share, getShare: () => callApi(leader, 'GET', `/shares/${share.id}`)};
}

async function openTeamPage(app) {
  await pressButton(app, 'Profile');
  await pressButton(app, /^Team settings/);
  await pressButton(app, /^Your pages/);
}

test("one item leads to each member's own shop, and each tap shows to its sender", async ({
  openApp,
  page,
}) => {
  const leader = await createLeader();
  const field = await callApi(leader, 'POST', '/team/member-fields', {
    name: 'Shop link',
    kind: 'link',
  });
  const item = await createItem(leader);
  const leaderApp = await openApp(leader);
  await openTeamPage(leaderApp);
  await pressButton(leaderApp, 'Add a button');
  await getField(leaderApp, 'Label').fill('Order now');
  await pressButton(leaderApp, 'Insert Shop link');
  await pressButton(leaderApp, 'Save');
  await expect(leaderApp.getByRole('button', {name: 'Edit Order now'})).toBeVisible();
  await stubShop(page);

  const senders = [];
  for (const [name, recipientName] of [
    ['Maya', 'Dana'],
    ['Noor', 'Sam'],
  ]) {
    const member = await createMember(leader, name);
    await callApi(member, 'PUT', `/me/member-fields/${field.id}`, {value: `shop.example/${name}`});
    const share = await createShare(member, item, {recipientName});
    senders.push({name, recipientName, share, app: await openApp(member)});
  }
  for (const {name, share} of senders) {
    await page.goto(share.url);
    await page.getByRole('link', {name: 'Order now'}).click();
    await expect(page).toHaveURL(`https://shop.example/${name}`);
  }

  for (const {app, recipientName} of senders) {
    await expect(app.getByRole('button', {name: /Tapped.*Order now/})).toHaveText([
      new RegExp(recipientName),
    ]);
  }
});

test('"I\'m interested" thanks the recipient only once it is stored', async ({page}) => {
  const {share, getShare} = await shareNewItem();
  await page.goto(share.url);
  await page.route(/clicks$/, route => route.abort(), {times: 1});
  await pressButton(page, "I'm interested");
  await expect(page.getByRole('alert')).toContainText("That didn't go through");

  await pressButton(page, "I'm interested");

  await expect(page.getByRole('status')).toContainText('Thanks, Dana');
  expect((await getShare()).clicks).toMatchObject([{kind: 'interest'}]);
});

test('"I\'m interested" works without scripts', async ({browser}) => {
  const {share, getShare} = await shareNewItem();
  const page = await browser.newPage({javaScriptEnabled: false});
  await page.goto(share.url);

  await pressButton(page, "I'm interested");

  await expect(page.getByRole('status')).toContainText('Thanks, Dana');
  expect(await getShare()).toMatchObject({openCount: 1, clicks: [{kind: 'interest'}]});
  await page.close();
});

test('Back to the page is not another open, and a reload is', async ({page}) => {
  const {share, getShare} = await shareNewItem();
  await page.goto(share.url);
  await page.goto(`${serverUrl}/privacy`);

  await page.goBack();
  expect((await getShare()).openCount).toBe(1);

  await page.reload();
  expect((await getShare()).openCount).toBe(2);
});

test('the script confirms a phone that looks like a crawler, and follows a link item', async ({
  browser,
}) => {
  const {share, getShare} = await shareNewItem({type: 'link', url: 'shop.example/offer'});
  const page = await browser.newPage({userAgent: FLAGGED_PHONE_USER_AGENT});
  await stubShop(page);

  await page.goto(share.url, {waitUntil: 'commit'});

  await expect(page).toHaveURL('https://shop.example/offer');
  expect((await getShare()).openCount).toBe(1);
  await page.close();
});

test('the buttons are repeated when a video ends', async ({page}) => {
  const leader = await createLeader();
  await callApi(leader, 'POST', '/team/buttons', {label: 'Order now', url: 'shop.example'});
  const item = await createVideoItem(leader, await generateMedia('testsrc=s=64x36:r=10:d=1'));
  await page.goto((await createShare(leader, item)).url);

  await page.getByRole('button', {name: /^Play video/}).click();

  await expect(page.getByRole('link', {name: 'Order now'})).toHaveCount(2);
});

test('a wide table scrolls, and keeps each price on one line', async ({page}) => {
  const guideBody = `|${' Plan |'.repeat(8)}\n|${'---|'.repeat(8)}\n|${' $129.99 |'.repeat(8)}`;
  await page.goto((await shareNewItem({type: 'guide', guideBody})).share.url);

  const lineCount = await page
    .getByRole('cell')
    .first()
    .evaluate(cell => {
      const range = document.createRange();
      range.selectNodeContents(cell);
      return range.getClientRects().length;
    });

  expect(lineCount).toBe(1);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(390);
});

test("a member's photo and chat reach their pages", async ({openApp, page}) => {
  const {leader, share} = await shareNewItem();
  const buffer = await generateMedia('gradients=s=400x300:r=1:d=1', 'image.png');
  const app = await openApp(leader);
  await pressButton(app, 'Profile');
  const fileChooser = app.waitForEvent('filechooser');
  await pressButton(app, /^Add your photo/);
  await (await fileChooser).setFiles({name: 'me.png', mimeType: 'image/png', buffer});
  await expect(app.getByRole('button', {name: 'Change your photo'})).toBeVisible();
  await pressButton(app, /^Message button/);
  await getField(app, 'Phone number').fill('+1 202 555 0143');
  await pressButton(app, 'Save');
  await expect(getVisibleText(app, 'WhatsApp · +1 202 555 0143')).toBeVisible();

  await page.goto(share.url);

  await expect(page.locator('header img')).toHaveJSProperty('naturalWidth', 300);
  await expect(page.getByRole('link', {name: 'Message Jordan'})).toHaveAttribute(
    'href',
    'https://wa.me/12025550143',
  );
});
