import {screen, waitFor} from '@testing-library/react-native';
import {getStoredText} from '../../../test/support/createFakePlatform';
import {buildItem, buildLibrary} from '../../../test/support/fixtures';
import {buildLargeLibrary} from '../../../test/support/largeLibrary';
import {
  fillField,
  pressLabel,
  pressRetry,
  pressText,
  renderApp,
} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {ListRow} from '../../components/ListRow';

jest.mock('../../components/ListRow', () => ({
  ListRow: jest.fn(jest.requireActual('../../components/ListRow').ListRow),
}));

const SEARCH_LABEL = 'Search the library';

async function openLibrary(platform?) {
  const usedPlatform = renderApp(platform);
  await pressLabel('Library');
  return usedPlatform;
}

test('a member has no editing controls', async () => {
  await openLibrary();
  await screen.findByText('Just curious');
  expect(screen.queryByLabelText('Add to library')).not.toBeOnTheScreen();
});

test("a category's count follows an added item", async () => {
  await openLibrary();
  await screen.findByText('1 item');
  const addedItem = buildItem({id: 'item-2'});
  server.setReply('GET /library', {...buildLibrary([buildItem(), addedItem]), etag: '"2"'});

  await server.emitEvent('item:updated', {
    previousEtag: '"1"',
    etag: '"2"',
    items: [addedItem],
    itemPositions: [],
    deletedItemIds: [],
  });

  expect(await screen.findByText('2 items')).toBeOnTheScreen();
});

test('a library that failed to load can be retried', async () => {
  server.setReply('GET /library', undefined, 502);
  await openLibrary();
  await screen.findByText("That didn't load");

  await pressRetry(() => server.setReply('GET /library', buildLargeLibrary()));

  expect(await screen.findByText('Category 0')).toBeOnTheScreen();
});

test('acceptance 10: after a restart offline, the library still lists items', async () => {
  const platform = await openLibrary();
  await waitFor(() => expect(getStoredText(platform)).toContain('First hello'));
  await screen.unmountAsync();
  server.setReply('GET /me', undefined, 502);
  server.setReply('GET /library', undefined, 502);
  platform.networkStatus.setOnline(false);

  await openLibrary(platform);
  await pressText('Just curious');

  expect(await screen.findByText('First hello')).toBeOnTheScreen();
});

describe('with 5,000 items', () => {
  beforeEach(() => server.setReply('GET /library', buildLargeLibrary()));

  test('a category mounts a bounded number of rows', async () => {
    await openLibrary();
    await pressText('Category 0');
    expect((await screen.findAllByText(/^Script \d+/)).length).toBeLessThan(100);
  });

  test('search results mount a bounded number of rows', async () => {
    await openLibrary();
    await fillField(SEARCH_LABEL, 'script');
    await screen.findByText('5,000 matches');
    expect(screen.getAllByText(/^Script \d+/).length).toBeLessThan(100);
  });

  test('a keystroke re-renders no row that stays in the results', async () => {
    await openLibrary();
    await fillField(SEARCH_LABEL, 'script');
    await screen.findByText('5,000 matches');
    const earlierTitles = new Set(ListRow.mock.calls.map(([{title}]) => title));
    ListRow.mockClear();

    await fillField(SEARCH_LABEL, 'script 1');

    const renderedTitles = ListRow.mock.calls.map(([{title}]) => title);
    expect(screen.getByText(/^Script 1 /)).toBeOnTheScreen();
    expect(renderedTitles.filter(title => earlierTitles.has(title))).toEqual([]);
  });
});
