import {callApi, createItem, createLeader, createShare, getDemoUser} from '../e2e/support/api';
import {
  getField,
  getVisibleText,
  openItem,
  openTab,
  pressButton,
  readShareSheet,
  test,
} from '../e2e/support/app';
import {captureScreen, captureWithText} from './support/capture';

test('choosing a person', async ({openApp}) => {
  const app = await openApp(await getDemoUser('member'), {reducedMotion: 'reduce'});
  await openItem(app, 'Skeptical', 'Customer story');
  await getField(app, 'Who is it for?').fill('Maria');
  await captureWithText(app, 'New Maria', 'sending-contacts');

  await getField(app, 'Who is it for?').fill('Maria '.repeat(11));
  await pressButton(app, /^Share with/);
  await captureWithText(app, /60 characters/, 'sending-name-too-long');
});

test('a follow-up, a closed sheet and a reminder', async ({openApp, page: recipientPage}) => {
  const leader = await createLeader();
  const share = await createShare(leader, await createItem(leader), {recipientName: 'Alice'});
  await recipientPage.goto(share.url);
  await callApi(null, 'POST', `/s/${share.slug}/clicks`, {kind: 'interest'});
  const app = await openApp(leader, {reducedMotion: 'reduce'});
  await openTab(app, 'Shares');
  await pressButton(app, /Alice.*First hello.*Opened/);
  await captureWithText(app, "Tapped I'm interested", 'sending-tapped');

  await pressButton(app, 'Send a follow-up');
  await pressButton(app, /Just curious/);
  await pressButton(app, /First hello/);
  await captureWithText(app, 'This is your follow-up with Alice', 'sending-follow-up');

  await pressButton(app, 'Share with Alice');
  await app.getByRole('dialog', {name: 'Share sheet'}).waitFor();
  await app.keyboard.press('Escape');
  await captureScreen(app, 'sending-not-sent', getVisibleText(app, 'Not sent yet'));

  await pressButton(app, 'Send now');
  await readShareSheet(app);
  await captureScreen(app, 'sending-reminder', getVisibleText(app, 'Remind me about Alice'));
});

test('pages read, and version results', async ({openApp}) => {
  const app = await openApp(await getDemoUser('member'), {reducedMotion: 'reduce'});
  await app.route(/\/shares(\?|\/[\w-]+$)/, async route => {
    const response = await route.fetch();
    const json = await response.json();
    const reading = {status: 'opened', maxWatchPct: 0, viewedPageCount: 9, pageCount: 12};
    Object.assign(json.shares?.[0] ?? json, reading);
    await route.fulfill({response, json});
  });
  await openTab(app, 'Shares');
  await captureWithText(app, 'Read 9 of 12 pages', 'sending-read-row');
  await app
    .getByRole('button', {name: /Read 9 of 12 pages/})
    .first()
    .click();
  await captureWithText(app, 'Timeline', 'sending-read-detail');
  await pressButton(app, 'Back');

  await openItem(app, 'Asking about price', 'It costs too much');
  await pressButton(app, /Results across your team/);
  await captureScreen(app, 'sending-results', getVisibleText(app, 'Results across your team'));
});
