import {callApi, createItem, createLeader, createMember, createShare} from './support/api';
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
import {getItemByTitle} from './support/library';

const TWO_VERSIONS = [
  {label: 'Friendly', body: 'Hi {first_name}!'},
  {label: 'Direct', body: 'Look, {first_name}.'},
];

test('the leader chooses a follow-up script in the editor', async ({openApp}) => {
  const leader = await createLeader();
  const {categoryId} = await createItem(leader);
  const script = await createItem(leader, {categoryId, title: 'Checking in'});
  const app = await openApp(leader);
  await openItem(app);
  await pressButton(app, 'Edit item');

  await pressButton(app, 'Choose a script');
  await pressButton(app, /Checking in/);
  await pressButton(app, 'Save');

  await expect
    .poll(async () => (await getItemByTitle(leader, 'First hello')).followUpItemId)
    .toBe(script.id);
});

test('a recent recipient fills the name and shows the earlier share', async ({openApp}) => {
  const leader = await createLeader();
  await createShare(leader, await createItem(leader), {recipientName: 'Dana'});
  const app = await openApp(leader);
  await openItem(app);

  await app.getByRole('tab', {name: /^Dana ·/}).click();

  await expect(getField(app, 'Who is it for?')).toHaveValue('Dana');
  await expect(getVisibleText(app, 'You sent Dana this today')).toBeVisible();
});

test("a member's recipients are not suggested to the leader", async ({openApp}) => {
  const leader = await createLeader();
  const item = await createItem(leader);
  await createShare(await createMember(leader), item, {recipientName: 'Dana'});
  await createShare(leader, item, {recipientName: 'Sam'});
  const app = await openApp(leader);

  await openItem(app);

  await expect(app.getByRole('tab', {name: /^Sam ·/})).toBeVisible();
  await expect(app.getByText('Dana')).toHaveCount(0);
});

test("Item Detail shows each version's results and marks the best", async ({openApp}) => {
  const leader = await createLeader();
  const item = await createItem(leader, {versions: TWO_VERSIONS});
  const shares = await Promise.all(
    Array.from({length: 40}, (_, index) =>
      createShare(leader, item, {versionId: item.versions[index % 2].id}),
    ),
  );
  await callApi(leader, 'PUT', `/shares/${shares[1].id}/conversion`);
  const app = await openApp(await createMember(leader));
  await openItem(app);

  await pressButton(app, /Results across your team/);

  await expect(getVisibleText(app, '0 of 20 opened · 0 of 20 tapped · 1 conversion')).toBeVisible();
  await expect(getVisibleText(app, 'Works best').locator('../..')).toContainText('Direct');
});

test('favorites, then recent items, lead the Library', async ({openApp}) => {
  const leader = await createLeader();
  const {categoryId} = await createItem(leader);
  await createShare(leader, await createItem(leader, {categoryId, title: 'Checking in'}));
  const app = await openApp(leader);
  await openItem(app);

  await pressButton(app, 'Add to favorites');
  await pressButton(app, 'Back');
  await pressButton(app, 'Back');

  await expect(app.getByRole('button', {name: /^(Favorite|Recent):/})).toHaveText([
    /First hello/,
    /Checking in/,
  ]);
});

test.describe('a follow-up without a chosen script', () => {
  async function sendFollowUp(openApp, recipientPage) {
    const leader = await createLeader();
    const share = await createShare(leader, await createItem(leader), {recipientName: 'Dana'});
    await recipientPage.goto(share.url);
    const app = await openApp(leader);
    await openTab(app, 'Home');
    await pressButton(app, /Follow up with Dana/);
    await getVisibleText(app, 'Choose what to send Dana').waitFor();
    await pressButton(app, /Just curious/);
    await pressButton(app, /First hello/);
    await pressButton(app, 'Share with Dana');
    await readShareSheet(app);
    return {app, leader, share};
  }

  test('carries the name through the library and is logged', async ({openApp, page}) => {
    const {leader, share} = await sendFollowUp(openApp, page);
    await expect
      .poll(async () => (await callApi(leader, 'GET', `/shares/${share.id}`)).followedUpAt)
      .not.toBeNull();
  });

  test('does not apply to the next item', async ({openApp, page}) => {
    const {app} = await sendFollowUp(openApp, page);

    await pressButton(app, 'Back');
    await pressButton(app, /First hello/);

    await expect(getField(app, 'Who is it for?')).toHaveValue('');
  });
});
