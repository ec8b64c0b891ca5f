import {act, screen} from '@testing-library/react-native';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {buildOpenedShare} from '../../../test/support/shareFixtures';

async function openShareDetail() {
  const {notifications} = renderApp();
  await screen.findByText('No opens yet');
  act(() => notifications.pressNotification('share-1'));
}

function serveShare(overrides = {}) {
  server.setReply('GET /shares/share-1', buildOpenedShare(overrides));
}

test('a video shows its highest watch percent', async () => {
  serveShare({item: {title: 'Customer story', type: 'video', durationSec: 100}, maxWatchPct: 84});
  await openShareDetail();
  expect(await screen.findByLabelText('Watched')).toHaveAccessibilityValue({now: 84});
});

test("an earlier day's conversion cannot be undone", async () => {
  serveShare({convertedAt: '2020-01-01T12:00:00.000Z'});
  await openShareDetail();
  await screen.findByText('Converted. Nice work!');
  expect(screen.queryByLabelText('Undo conversion')).not.toBeOnTheScreen();
});

test('an opened share cannot be removed', async () => {
  serveShare();
  await openShareDetail();
  await pressLabel('More actions');
  await screen.findByText('Copy link');
  expect(screen.queryByText("I didn't send this")).not.toBeOnTheScreen();
});

test('a failed mark is reported', async () => {
  serveShare();
  await openShareDetail();
  await pressLabel('Mark followed up');
  expect(await screen.findByText(/can't reach Pitchkey/)).toBeOnTheScreen();
});

test('a failed rename keeps the typed name', async () => {
  serveShare();
  await openShareDetail();
  await pressLabel('More actions');
  await pressText('Change name');
  await fillField('Name', 'Dani');
  await pressLabel('Save name');
  await screen.findByText(/can't reach Pitchkey/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dani');
});

test('a deleted share says so', async () => {
  server.setProblem('GET /shares/share-1', 404, 'share_not_found', 'That share no longer exists.');
  await openShareDetail();
  expect(await screen.findByText('Share removed')).toBeOnTheScreen();
});

test('a mark whose reply was lost is not reported as a failure', async () => {
  serveShare();
  const convertedAt = new Date().toISOString();
  server.setReply('PUT /shares/share-1/conversion', () => serveShare({convertedAt}), 502);
  await openShareDetail();

  await pressLabel('Mark converted');

  await screen.findByLabelText('Undo conversion');
  expect(screen.queryByText(/can't reach Pitchkey/)).not.toBeOnTheScreen();
});

test('a tap is the reason to follow up, and is in the timeline', async () => {
  serveShare({clicks: [{kind: 'button', label: 'Order now', clickedAt: '2027-01-04T13:05:00Z'}]});
  await openShareDetail();
  await screen.findByText('Good time to follow up. Dana tapped “Order now”.');
  expect(screen.getByText('Tapped Order now')).toBeOnTheScreen();
});

test('a PDF shows the pages that were read', async () => {
  const events = [{id: 'event-1', openedAt: '2027-01-04T13:00:00Z', viewedPageCount: 9}];
  serveShare({viewedPageCount: 9, pageCount: 12, events});
  await openShareDetail();
  await screen.findByText('Read 9 of 12 pages');
  expect(screen.getByLabelText('Read')).toHaveAccessibilityValue({now: 75});
});
