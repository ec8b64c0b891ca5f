import {callApi, createItem, createLeader, createMember, createShare} from './support/api';
import {
  expect,
  getVisibleText,
  openItem,
  openTab,
  pressButton,
  readShareSheet,
  test,
} from './support/app';

let leader;
let item;
test.beforeEach(async () => {
  leader = await createLeader();
  item = await createItem(leader);
});

function getRing(app, name: string) {
  return app.getByRole('progressbar', {name: `${name} today`});
}

async function createOpenedShare(recipientPage, sharedItem = item) {
  const share = await createShare(leader, sharedItem, {recipientName: 'Dana'});
  await recipientPage.goto(share.url);
  return share;
}

test('acceptance 8: the fifth share of five fills the ring to 100%', async ({openApp}) => {
  await Promise.all([1, 2, 3, 4].map(() => createShare(leader, item)));
  const app = await openApp(leader);
  await expect(getRing(app, 'Shares')).toHaveAttribute('aria-valuenow', '80');

  await openItem(app);
  await pressButton(app, 'Share');
  await readShareSheet(app);
  await pressButton(app, 'Back');
  await openTab(app, 'Home');

  await expect(getRing(app, 'Shares')).toHaveAttribute('aria-valuenow', '100');
  await expect(getRing(app, 'Shares').locator('circle').last()).toHaveCSS(
    'stroke-dashoffset',
    '0px',
  );
});

test('an open appears live and leads to Share Detail', async ({openApp, page: recipientPage}) => {
  const app = await openApp(leader);
  await getVisibleText(app, 'No opens yet').waitFor();

  await createOpenedShare(recipientPage);
  await pressButton(app, /Dana.*Opened just now/);

  await expect(getVisibleText(app, 'Good time to follow up. Dana opened it.')).toBeVisible();
});

test('meeting both goals starts a streak', async ({openApp}) => {
  const shares = await Promise.all([1, 2, 3, 4, 5].map(() => createShare(leader, item)));
  await Promise.all(
    shares.slice(0, 3).map(({id}) => callApi(leader, 'PUT', `/shares/${id}/follow-up`)),
  );

  const app = await openApp(leader);

  await expect(getVisibleText(app, /1-day streak/)).toBeVisible();
});

test('a goal that the leader turns off leaves the open Home screen', async ({openApp}) => {
  const app = await openApp(await createMember(leader));
  await expect(getRing(app, 'Follow-ups')).toHaveAttribute('aria-valuetext', '0 of 3');
  await callApi(leader, 'PATCH', '/team', {dailyFollowUpGoal: 0});
  await expect(getRing(app, 'Follow-ups')).toHaveAttribute('aria-valuetext', '0, no goal');
});

test('one tap sends the follow-up script and logs the follow-up', async ({
  openApp,
  page: recipientPage,
}) => {
  const {categoryId} = item;
  const script = await createItem(leader, {
    categoryId,
    title: 'Checking in',
    versions: [{label: 'Short', body: 'Any questions, {first_name}?'}],
  });
  await createOpenedShare(
    recipientPage,
    await createItem(leader, {categoryId, title: 'Offer', followUpItemId: script.id}),
  );
  const app = await openApp(leader);

  await pressButton(app, 'Follow up with Dana');

  expect(await readShareSheet(app)).toMatch(/^Any questions, Dana\?\n\nhttp/);
  await expect(getRing(app, 'Follow-ups')).toHaveAttribute('aria-valuetext', '1 of 3');
  await expect(getVisibleText(app, 'Follow up next')).toBeHidden();
});

test('dismissing hides the person and logs no follow-up', async ({
  openApp,
  page: recipientPage,
}) => {
  await createOpenedShare(recipientPage);
  const app = await openApp(leader);

  await pressButton(app, 'Dismiss Dana');

  await expect(getVisibleText(app, 'Dana was dismissed.')).toBeVisible();
  expect((await callApi(leader, 'GET', '/stats/today?timeZone=UTC')).followUpCount).toBe(0);
});
