import {callApi, createItem, createLeader, createShare} from './support/api';
import {
  expect,
  getField,
  getVisibleText,
  openItem,
  openTab,
  pressButton,
  readShareSheet,
  test,
} from './support/app';
import {doubleTap} from './support/taps';
import {MIDDAY_TIME_ZONE} from './support/timeZone';

let leader;
let share;
test.beforeEach(async ({page: recipientPage}) => {
  leader = await createLeader();
  const script = await createItem(leader, {title: 'Checking in'});
  const item = await createItem(leader, {categoryId: script.categoryId, followUpItemId: script.id});
  share = await createShare(leader, item, {recipientName: 'Alice'});
  await recipientPage.goto(share.url);
});

const BEFORE_FOLLOW_UP = {shareCount: 1, followUpCount: 0, needsFollowUp: true};
const AFTER_FOLLOW_UP = {shareCount: 2, followUpCount: 1, needsFollowUp: false};

async function getServerState() {
  const query = new URLSearchParams({timeZone: MIDDAY_TIME_ZONE});
  const {shareCount, followUpCount} = await callApi(leader, 'GET', `/stats/today?${query}`);
  const {needsFollowUp} = await callApi(leader, 'GET', `/shares/${share.id}`);
  return {shareCount, followUpCount, needsFollowUp};
}

async function openShareDetail(openApp) {
  const app = await openApp(leader);
  await openTab(app, 'Shares');
  await pressButton(app, /Alice.*First hello.*Opened/);
  await getVisibleText(app, 'You sent it').waitFor();
  return app;
}

for (const [label, undoLabel] of [
  ['Mark converted', 'Undo conversion'],
  ['Mark followed up', 'Undo follow-up'],
]) {
  test(`a double tap on "${label}" marks once`, async ({openApp}) => {
    const app = await openShareDetail(openApp);
    await doubleTap(app.getByRole('button', {name: label}));
    await expect(app.getByRole('button', {name: undoLabel})).toBeEnabled();
  });
}

test('a double tap on Share while offline queues one share', async ({openApp}) => {
  const app = await openApp(leader);
  await openItem(app);
  await app.context().setOffline(true);
  await getField(app, 'Who is it for?').fill('Dana');

  await doubleTap(app.getByRole('button', {name: 'Share with Dana'}));

  await expect(getVisibleText(app, 'Waiting for a connection')).toHaveCount(1);
});

test('"I didn\'t send this" undoes a follow-up', async ({openApp}) => {
  const app = await openShareDetail(openApp);
  await pressButton(app, 'Send a follow-up');
  await readShareSheet(app);
  await expect.poll(getServerState).toEqual(AFTER_FOLLOW_UP);
  await pressButton(app, 'Back');

  await pressButton(app, /Alice.*Checking in/);
  await pressButton(app, 'More actions');
  await pressButton(app, /I didn't send this/);
  await pressButton(app, 'Remove share');

  await expect.poll(getServerState).toEqual(BEFORE_FOLLOW_UP);
});

test('an offline follow-up is one row, and counts only after "Send now"', async ({openApp}) => {
  const app = await openShareDetail(openApp);
  await app.context().setOffline(true);
  await pressButton(app, 'Send a follow-up');
  await pressButton(app, 'Back');

  await app.context().setOffline(false);
  await app.getByRole('button', {name: 'Send now'}).waitFor();
  await expect(getVisibleText(app, /Checking in/)).toHaveCount(1);
  expect(await getServerState()).toEqual(BEFORE_FOLLOW_UP);

  await pressButton(app, 'Send now');
  await readShareSheet(app);
  await expect.poll(getServerState).toEqual(AFTER_FOLLOW_UP);
});

test('a follow-up after a closed sheet resumes the same share', async ({openApp}) => {
  const app = await openShareDetail(openApp);
  await pressButton(app, 'Send a follow-up');
  const text = await app.getByRole('dialog', {name: 'Share sheet'}).locator('p').textContent();
  await app.keyboard.press('Escape');
  await getVisibleText(app, "Not sent. It's waiting in Shares.").waitFor();

  await pressButton(app, 'Send a follow-up');

  expect(await readShareSheet(app)).toBe(text);
});

test('a share moves to another person', async ({openApp}) => {
  const {contactId} = await createShare(leader, {id: share.itemId}, {recipientName: 'Bob'});
  const app = await openShareDetail(openApp);

  await pressButton(app, 'More actions');
  await pressButton(app, /Move to another person/);
  await app.getByRole('dialog').getByRole('button', {name: /^Bob/}).click();

  await getVisibleText(app, 'Moved to Bob.').waitFor();
  expect((await callApi(leader, 'GET', `/shares/${share.id}`)).contactId).toBe(contactId);
});

test('a reminder can be set right after sharing', async ({openApp}) => {
  const app = await openApp(leader);
  await openItem(app);
  await getField(app, 'Who is it for?').fill('Dana');
  await pressButton(app, 'Share with Dana');
  await readShareSheet(app);

  await getVisibleText(app, 'Remind me about Dana').waitFor();
  await getVisibleText(app, 'Tomorrow').click();

  await expect
    .poll(async () => (await callApi(leader, 'GET', '/contacts?search=Dana')).contacts)
    .toMatchObject([{reminderDate: expect.any(String)}]);
});
