import {createItem, createLeader, createShare, getDemoUser} from '../e2e/support/api';
import {getVisibleText, openTab, pressButton, test} from '../e2e/support/app';
import {captureScreen, captureWithText, failRequests, stallRequests} from './support/capture';

const SHARE_REQUESTS = /\/(shares|share-summary|stats|suggestions)\b/;

test('home, shares and share detail', async ({openApp}) => {
  const app = await openApp(await getDemoUser('member'), {reducedMotion: 'reduce'});
  await getVisibleText(app, 'Follow up next').waitFor();
  await captureScreen(app, 'home');
  await getVisibleText(app, 'Notify me').scrollIntoViewIfNeeded();
  await captureScreen(app, 'home-end');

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
  await getVisibleText(app, 'No opens yet').waitFor();
  await captureScreen(app, 'home-empty');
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
