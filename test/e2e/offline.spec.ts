import {callApi} from './support/api';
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
import {createLibrary, getItemByTitle, openCategory} from './support/library';

async function queueShareOffline(app) {
  await openItem(app);
  await app.context().setOffline(true);
  await getField(app, 'Who is it for?').fill('Dana');
  await pressButton(app, 'Share with Dana');
  await getVisibleText(app, 'Waiting for a connection').waitFor();
  await pressButton(app, 'Back');
  await openTab(app, 'Shares');
}

test('acceptance 10: offline, the library still lists items', async ({openApp}) => {
  const app = await openApp((await createLibrary()).leader);
  await openTab(app, 'Library');
  await getVisibleText(app, 'Pricing').waitFor();

  await app.context().setOffline(true);
  await openCategory(app);

  await expect(getVisibleText(app, /You're offline/)).toBeVisible();
  await expect(getVisibleText(app, 'First hello')).toBeVisible();
});

test('a queued share gets its link on reconnect', async ({openApp}) => {
  const app = await openApp((await createLibrary()).leader);
  await queueShareOffline(app);

  await app.context().setOffline(false);
  await pressButton(app, 'Send now');

  expect(await readShareSheet(app)).toMatch(/^Hi Dana, .+\n\nhttp.+\/s\/\w{8}$/);
  await expect(getVisibleText(app, 'Not sent yet')).toBeHidden();
});

test('a queued share says so when its item is gone', async ({openApp}) => {
  const {leader} = await createLibrary();
  const app = await openApp(leader);
  await queueShareOffline(app);
  await callApi(leader, 'DELETE', `/items/${(await getItemByTitle(leader, 'First hello')).id}`);

  await app.context().setOffline(false);

  await expect(getVisibleText(app, 'That item is no longer in the library.')).toBeVisible();
});
