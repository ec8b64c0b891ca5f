import {callApi, getDemoUser} from '../e2e/support/api';
import {getVisibleText, openTab, pressButton, test} from '../e2e/support/app';
import {captureScreen, captureWithText, failRequests, stallRequests} from './support/capture';

const RETENTION_URL = /\/stats\/team\/items\//;

/** Opens last week's items, and returns the function that opens the chart of a demo item. */
async function openItemStats(openApp) {
  const leader = await getDemoUser('leader');
  const {items} = await callApi(leader, 'GET', '/library');
  const app = await openApp(leader);
  await openTab(app, 'Stats');
  await openTab(app, 'Team');
  await pressButton(app, 'Previous week');
  await pressButton(app, 'See all items');
  const getRow = type => getVisibleText(app, items.find(item => item.type === type).title).last();
  return {app, getRow};
}

test('retention charts', async ({openApp}) => {
  const {app, getRow} = await openItemStats(openApp);
  await captureScreen(app, 'retention-rows', getRow('pdf'));
  await getRow('video').click();
  await captureWithText(app, 'How much people watched', 'retention-video');
  await pressButton(app, 'Back');
  await getRow('pdf').click();
  await captureWithText(app, 'How many saw each page', 'retention-pdf');
});

test('retention while loading, failed and empty', async ({openApp}) => {
  const {app, getRow} = await openItemStats(openApp);
  await stallRequests(app, RETENTION_URL);
  await getRow('video').click();
  await captureScreen(app, 'retention-loading');
  await pressButton(app, 'Back');

  await failRequests(app, RETENTION_URL);
  await getRow('pdf').click();
  await captureWithText(app, "That didn't load", 'retention-error');

  await app.route(RETENTION_URL, async route =>
    route.fulfill({response: await route.fetch(), json: {viewerCount: 0, viewerCounts: []}}),
  );
  await pressButton(app, 'Try again');
  await captureWithText(app, 'Nobody has read it yet', 'retention-empty');
});
