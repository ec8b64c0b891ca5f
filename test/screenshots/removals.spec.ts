import {callApi, createItem, createLeader, createMember, createShare} from '../e2e/support/api';
import {expect, openTab, pressButton, test} from '../e2e/support/app';
import {captureScreen, captureWithText} from './support/capture';

/** As if another phone deleted `path` just before the app requests it. */
function deleteBeforeRequest(app, user, path: string) {
  let deletion;
  return app.route(`**${path}**`, async route => {
    await (deletion ??= callApi(user, 'DELETE', path));
    await route.continue();
  });
}

test('a deleted share', async ({openApp}) => {
  const leader = await createLeader();
  const share = await createShare(leader, await createItem(leader), {recipientName: 'Dana'});
  const app = await openApp(leader);
  await deleteBeforeRequest(app, leader, `/shares/${share.id}`);
  await openTab(app, 'Shares');
  await pressButton(app, /^Dana/);
  await captureWithText(app, 'Share removed', 'share-removed');
});

test('a deleted contact', async ({openApp}) => {
  const leader = await createLeader();
  const share = await createShare(leader, await createItem(leader), {recipientName: 'Dana'});
  const app = await openApp(leader);
  await deleteBeforeRequest(app, leader, `/contacts/${share.contactId}`);
  await openTab(app, 'Shares');
  await openTab(app, 'People');
  await pressButton(app, /^Dana/);
  await captureWithText(app, 'No longer in your list', 'contact-removed');
});

test('a removed member', async ({openApp}) => {
  const leader = await createLeader();
  await createItem(leader);
  const member = await createMember(leader);
  const app = await openApp(leader);
  await deleteBeforeRequest(app, leader, `/team/members/${member.userId}`);
  await pressButton(app, /^New this week/);
  await pressButton(app, /Maya Rivera/);
  await captureWithText(app, 'No longer on the team', 'member-removed');
});

test('a follow-up list whose people were all deleted', async ({openApp, page: recipientPage}) => {
  const leader = await createLeader();
  const item = await createItem(leader);
  const shares = [];
  for (const recipientName of ['Dana', 'Sam', 'Priya', 'Mateo', 'Aiko']) {
    shares.push(await createShare(leader, item, {recipientName}));
    await recipientPage.goto(shares.at(-1).url);
  }
  const app = await openApp(leader, {reducedMotion: 'reduce'});
  await pressButton(app, /^See all \d/);
  for (const {contactId} of shares) {
    await callApi(leader, 'DELETE', `/contacts/${contactId}`);
  }
  // The app refetches the list when it reconnects.
  await app.context().setOffline(true);
  await app.context().setOffline(false);
  await captureWithText(app, "You're all caught up", 'follow-ups-empty');
});

test("a link that needs a deleted account's values", async ({page}) => {
  const leader = await createLeader();
  const member = await createMember(leader);
  const field = await callApi(leader, 'POST', '/team/member-fields', {name: 'Code', kind: 'text'});
  await callApi(member, 'PUT', `/me/member-fields/${field.id}`, {value: 'MAYA10'});
  const item = await createItem(leader, {versions: [{label: 'Short', body: 'Use {code}.'}]});
  const share = await createShare(member, item);
  await callApi(member, 'DELETE', '/me');
  await page.goto(share.url);
  await expect(page.getByRole('heading', {name: /available/})).toBeVisible();
  await captureScreen(page, 'recipient-unavailable');
});
