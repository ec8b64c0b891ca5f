import {callApi, createItem, createLeader, createMember} from './support/api';
import {
  expect,
  getField,
  getVisibleText,
  openItem,
  pressButton,
  readShareSheet,
  test,
} from './support/app';
import {openMemberFields} from './support/memberFields';

const versions = [{label: 'Friendly', body: 'Order at {shop_link}'}];

test("a member is asked for the leader's new field, and then shares their own link", async ({
  openApp,
}) => {
  const leader = await createLeader();
  const leaderApp = await openApp(leader);
  await openMemberFields(leaderApp);
  await pressButton(leaderApp, 'Add a field');
  await getField(leaderApp, 'Name').fill('Shop link');
  await pressButton(leaderApp, 'Add field');
  await expect(getVisibleText(leaderApp, '{shop_link}')).toBeVisible();
  await createItem(leader, {versions});

  const app = await openApp(await createMember(leader));
  await openItem(app);
  await pressButton(app, 'Share');
  await getField(app, 'Shop link').fill('example.com/maya');
  await pressButton(app, 'Save and share');

  expect(await readShareSheet(app)).toMatch(/^Order at https:\/\/example\.com\/maya\n\nhttp/);
});

test('deleting a field that is in use says where', async ({openApp}) => {
  const leader = await createLeader();
  await callApi(leader, 'POST', '/team/member-fields', {name: 'Shop link', kind: 'link'});
  await createItem(leader, {versions});
  const app = await openApp(leader);
  await openMemberFields(app);

  await pressButton(app, 'Delete Shop link');
  await pressButton(app, 'Delete field');

  await expect(getVisibleText(app, /Shop link is used in “First hello”/)).toBeVisible();
});
