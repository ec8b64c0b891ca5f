import {act, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {fillField, pressLabel, pressText, renderApp, server} from '../../../test/support/renderApp';
import {buildOpenedShare} from '../../../test/support/shareFixtures';
import {listTimelineEntries} from './timelineEntries';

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
  expect(screen.queryByLabelText('Undo conversion')).toBeNull();
});

test('an opened share cannot be removed', async () => {
  serveShare();
  await openShareDetail();
  await pressLabel('More actions');
  await screen.findByText('Copy link');
  expect(screen.queryByText("I didn't send this")).toBeNull();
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
  // iOS runs a menu's action when its modal reports that it has closed.
  act(() => screen.UNSAFE_getAllByType(Modal).forEach(modal => modal.props.onDismiss?.()));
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

describe('timeline entries', () => {
  const listTitles = overrides =>
    listTimelineEntries(buildOpenedShare(overrides)).map(entry => entry.title);

  test('marks and opens are interleaved, newest first', () => {
    const events = [
      {id: 'event-2', openedAt: '2027-01-04T15:00:00.000Z', watchPct: 84},
      {id: 'event-1', openedAt: '2027-01-04T13:00:00.000Z', watchPct: null},
    ];
    expect(listTitles({events, openCount: 2, followedUpAt: '2027-01-04T14:00:00.000Z'})).toEqual([
      'Watched 84%',
      'Opened again',
      'You followed up',
      'Opened',
      'You sent it',
    ]);
  });

  test('opens that the server omitted become one entry', () => {
    expect(listTitles({openCount: 5_001})).toEqual([
      'Opened again',
      '5,000 earlier opens',
      'You sent it',
    ]);
  });
});
