import {callApi, createItem, createLeader, createShare, getDemoUser} from '../e2e/support/api';
import {getVisibleText, openTab, pressButton, test} from '../e2e/support/app';
import {captureScreen, captureWithText, failRequests, stallRequests} from './support/capture';

const SHARE_REQUESTS = /\/(shares|share-summary|stats|suggestions)\b/;

test('home, shares and share detail', async ({openApp}) => {
  const app = await openApp(await getDemoUser('member'), {reducedMotion: 'reduce'});
  await getVisibleText(app, 'Follow up next').waitFor();
  await captureScreen(app, 'home');
  await captureScreen(app, 'home-opens', getVisibleText(app, 'Recent opens'));
  await captureScreen(app, 'home-end', getVisibleText(app, 'Notify me'));

  await openTab(app, 'Shares');
  await getVisibleText(app, 'Priya').waitFor();
  await captureScreen(app, 'shares-list');

  await pressButton(app, /^Sam/);
  await getVisibleText(app, 'Timeline').waitFor();
  await captureScreen(app, 'share-detail');
  await pressButton(app, 'More actions');
  await captureScreen(app, 'share-detail-menu');
  await pressButton(app, /Change name/);
  await captureScreen(app, 'share-detail-rename');
  await pressButton(app, 'Save name');
  await pressButton(app, 'Back');

  await pressButton(app, /^Luis/);
  await getVisibleText(app, 'Timeline').waitFor();
  await captureScreen(app, 'share-detail-converted');
  await pressButton(app, 'Back');

  await pressButton(app, 'Search shares');
  await app.getByRole('searchbox').fill('Xavier');
  await getVisibleText(app, 'No matches').waitFor();
  await captureScreen(app, 'shares-no-match');
});

test('empty', async ({openApp}) => {
  const app = await openApp(await createLeader());
  await captureWithText(app, 'Invite your team', 'home-empty');
  await openTab(app, 'Shares');
  await getVisibleText(app, 'No shares yet').waitFor();
  await captureScreen(app, 'shares-empty');
  await openTab(app, 'Needs follow-up');
  await captureWithText(app, "You're all caught up", 'shares-caught-up');
});

test('long names, offline', async ({openApp, page: recipientPage}) => {
  const leader = await createLeader(
    'Maximiliana-Alexandrina Wolfeschlegelstein',
    'The Greater Pacific Northwest Coffee Collective',
  );
  const item = await createItem(leader, {
    title: 'Everything you ever wanted to know about our starter plan and its price',
  });
  const recipientName = 'Bartholomew Featherstonehaugh-Cholmondeley from the gym';
  const share = await createShare(leader, item, {recipientName});
  await createShare(leader, item);
  for (let openIndex = 0; openIndex < 8; openIndex += 1) {
    await recipientPage.goto(share.url);
  }
  const app = await openApp(leader, {reducedMotion: 'reduce'});
  await getVisibleText(app, 'Follow up next').waitFor();
  await captureScreen(app, 'home-long');
  await openTab(app, 'Shares');
  await pressButton(app, /^Bartholomew/);
  await getVisibleText(app, 'Timeline').waitFor();
  await captureScreen(app, 'share-detail-long');

  await app.context().setOffline(true);
  await captureScreen(app, 'share-detail-offline');
  await pressButton(app, 'Back');
  await captureScreen(app, 'shares-long-offline');
  await openTab(app, 'Home');
  await captureScreen(app, 'home-offline');
});

test('goals met, and shares without a name, an open or an item', async ({
  openApp,
  page: recipientPage,
}) => {
  const leader = await createLeader();
  await callApi(leader, 'PATCH', '/team', {dailyShareGoal: 2, dailyFollowUpGoal: 0});
  const item = await createItem(leader);
  await recipientPage.goto((await createShare(leader, item)).url);
  await createShare(leader, item, {recipientName: 'Priya'});
  const app = await openApp(leader, {reducedMotion: 'reduce'});
  await captureWithText(app, 'Follow up next', 'home-goals-met');

  await openTab(app, 'Shares');
  await pressButton(app, /^Priya/);
  await captureWithText(app, /^Not opened yet/, 'share-detail-sent');
  await pressButton(app, 'Back');

  await callApi(leader, 'DELETE', `/items/${item.id}`);
  await pressButton(app, /^No name/);
  await pressButton(app, 'Mark followed up');
  await captureWithText(app, 'Undo follow-up', 'share-detail-item-removed');
});

test('offline before the first load', async ({openApp}) => {
  const app = await openApp(await getDemoUser('member'));
  await getVisibleText(app, 'Follow up next').waitFor();
  await failRequests(app, SHARE_REQUESTS);
  await app.reload();
  await getVisibleText(app, "That didn't load").waitFor();
  await app.context().setOffline(true);
  await captureWithText(app, 'This needs a connection', 'home-offline-unloaded');
  await openTab(app, 'Shares');
  await captureWithText(app, 'This needs a connection', 'shares-offline-unloaded');
});

for (const [state, interceptRequests] of [
  ['loading', stallRequests],
  ['error', failRequests],
] as const) {
  test(state, async ({openApp}) => {
    const app = await openApp(await getDemoUser('member'));
    const placeholder =
      state === 'loading'
        ? app.getByRole('progressbar', {name: 'Loading'}).first()
        : getVisibleText(app, 'Try again');
    await getVisibleText(app, 'Follow up next').waitFor();
    await interceptRequests(app, SHARE_REQUESTS);
    await pressButton(app, /^Luis/);
    await placeholder.waitFor();
    await captureScreen(app, `share-detail-${state}`);

    await app.reload();
    await getVisibleText(app, 'Team Summit').waitFor();
    await placeholder.waitFor();
    await captureScreen(app, `home-${state}`);
    await openTab(app, 'Shares');
    await placeholder.waitFor();
    await captureScreen(app, `shares-${state}`);
  });
}
