import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {
  changeAppState,
  fillField,
  pressLabel,
  pressRetry,
  renderApp,
} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {buildShares} from '../../../test/support/shareFixtures';

function buildProgress(id, maxWatchPct) {
  const lastOpenedAt = '2027-01-04T13:00:00.000Z';
  return {id, status: 'watched', needsFollowUp: true, openCount: 1, maxWatchPct, lastOpenedAt};
}

/** Serves `shares` in pages of `pageSize`. The cursor is an index. */
function serveShares(shares, pageSize = 30) {
  server.setReply('GET /shares', ({query}) => {
    const start = Number(query.cursor ?? 0);
    const end = start + pageSize;
    return {shares: shares.slice(start, end), nextCursor: end < shares.length ? String(end) : null};
  });
}

async function openShares() {
  renderApp();
  // The socket's first connection refetches everything, so the tests start after it.
  await server.waitForRequest('GET /push-messages');
  await pressLabel('Shares');
  await screen.findByText('Person 0');
}

function scrollToEnd() {
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
}

function listMountedRows() {
  return screen.getAllByText(/^Person \d+$/);
}

/** Reports the layout that a phone would, then scrolls to the last mounted row. */
function scrollPastMountedRows() {
  const viewport = {width: 390, height: 844};
  const rowHeight = 69;
  const scrollView = screen.UNSAFE_getByType(FlatList).findByType('RCTScrollView');
  fireEvent(scrollView, 'layout', {nativeEvent: {layout: viewport}});
  let rowOffset = 0;
  for (const row of listMountedRows()) {
    rowOffset = Number(row.props.children.split(' ')[1]) * rowHeight;
    fireEvent(row, 'layout', {nativeEvent: {layout: {y: rowOffset, height: rowHeight}}});
  }
  const contentSize = {width: viewport.width, height: 10_000 * rowHeight};
  fireEvent(scrollView, 'contentSizeChange', contentSize.width, contentSize.height);
  fireEvent.scroll(scrollView, {
    nativeEvent: {contentOffset: {y: rowOffset}, contentSize, layoutMeasurement: viewport},
  });
}

test('scrolling through 10,000 loaded shares keeps the mounted rows bounded', async () => {
  serveShares(buildShares(10_000), 10_000);
  await openShares();

  await waitFor(() => {
    scrollPastMountedRows();
    expect(screen.getByText('Person 150')).toBeOnTheScreen();
  });

  expect(listMountedRows().length).toBeLessThan(100);
});

test('an open of a share on an older page updates its row', async () => {
  const shares = buildShares(4);
  serveShares(shares, 2);
  await openShares();
  scrollToEnd();
  await screen.findByText('Person 3');

  Object.assign(shares[3], buildProgress('share-3', 42));
  await server.emitEvent('share:opened', buildProgress('share-3', 42));

  expect(await screen.findByText('Watched 42%')).toBeOnTheScreen();
});

test('a new share keeps the older pages, with each row once', async () => {
  const shares = buildShares(4);
  serveShares(shares.slice(1), 2);
  renderApp();
  await pressLabel('Shares');
  await screen.findByText('Person 1');
  await waitFor(() => {
    scrollToEnd();
    expect(screen.getByText('Person 3')).toBeOnTheScreen();
  });
  serveShares(shares, 2);

  await changeAppState('active');

  await screen.findByText('Person 0');
  expect(listMountedRows()).toHaveLength(4);
});

test('watch progress updates the row although the list cannot be refetched', async () => {
  serveShares(buildShares(1));
  await openShares();
  server.setReply('GET /shares', undefined, 502);

  await server.emitEvent('share:opened', buildProgress('share-0', 20));

  expect(await screen.findByText('Watched 20%')).toBeOnTheScreen();
});

test('a share made in the keyboard appears when the app returns to the foreground', async () => {
  const shares = buildShares(1);
  serveShares(shares);
  await openShares();
  shares.unshift({...shares[0], id: 'new', recipientName: 'Priya', channel: 'keyboard'});

  await changeAppState('active');

  expect(await screen.findByText('Priya')).toBeOnTheScreen();
});

test("a search is cut to the server's limit in code points", async () => {
  serveShares(buildShares(1));
  await openShares();
  await pressLabel('Search shares');

  await fillField('Search by name', '🌻'.repeat(61));

  await waitFor(() =>
    expect(server.getRequests('GET /shares').at(-1).query.search).toBe('🌻'.repeat(60)),
  );
});

test('a failed older page can be retried', async () => {
  const shares = buildShares(4);
  serveShares(shares, 2);
  await openShares();
  server.setReply('GET /shares', undefined, 502);
  scrollToEnd();
  await screen.findByText("Older shares didn't load.");
  serveShares(shares, 2);

  await pressLabel('Try again');

  expect(await screen.findByText('Person 3')).toBeOnTheScreen();
});

test('a failed first page can be retried', async () => {
  renderApp();
  await pressLabel('Shares');
  await screen.findByText("That didn't load");

  await pressRetry(() => serveShares(buildShares(1)));

  expect(await screen.findByText('Person 0')).toBeOnTheScreen();
});

test("a PDF's row shows the pages that were read", async () => {
  serveShares([{...buildShares(1)[0], status: 'opened', viewedPageCount: 9, pageCount: 12}]);
  await openShares();
  expect(screen.getByText('Read 9 of 12 pages')).toBeOnTheScreen();
});
