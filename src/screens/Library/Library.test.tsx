import {screen, waitFor} from '@testing-library/react-native';
import {getStoredText} from '../../../test/support/createFakePlatform';
import {buildLargeLibrary} from '../../../test/support/largeLibrary';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {ListRow} from '../../components/ListRow';

jest.mock('../../components/ListRow', () => ({
  ListRow: jest.fn(jest.requireActual('../../components/ListRow').ListRow),
}));

const SEARCH_LABEL = 'Search scripts, videos and guides';

async function openLibrary(platform?) {
  const usedPlatform = renderApp(platform);
  await pressLabel('Library');
  return usedPlatform;
}

async function openItem() {
  const platform = await openLibrary();
  await pressText('Just curious');
  await pressText('First hello');
  await fillField('Who is it for?', 'Dana');
  return platform;
}

test('a member has no editing controls', async () => {
  await openLibrary();
  await screen.findByText('Just curious');
  expect(screen.queryByLabelText('Add to library')).not.toBeOnTheScreen();
});

test('a library that failed to load can be retried', async () => {
  server.setReply('GET /library', undefined, 502);
  await openLibrary();
  await screen.findByText("That didn't load");
  server.setReply('GET /library', buildLargeLibrary());

  await pressLabel('Try again');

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

test('a share without a response is queued under the same UUID', async () => {
  await openItem();

  await pressLabel('Share with Dana');

  await screen.findByText('Waiting for a connection');
  await waitFor(() => expect(server.getRequests('POST /shares').length).toBeGreaterThan(1));
  expect(new Set(server.getRequests('POST /shares').map(({body}) => body.id)).size).toBe(1);
});

test('a share that is retried after an error reuses its UUID', async () => {
  server.setProblem('POST /shares', 500, 'internal_error', 'Something broke.');
  const {shareSheet} = await openItem();
  await pressLabel('Share with Dana');
  await screen.findByText('Something broke.');
  server.setReply('POST /shares', {text: 'Hi Dana'}, 201);

  await pressLabel('Share with Dana');

  await waitFor(() => expect(shareSheet.shareText).toHaveBeenCalled());
  const [first, second] = server.getRequests('POST /shares');
  expect(second.body.id).toBe(first.body.id);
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

test('a share that cannot be stored offline is reported, not queued', async () => {
  const {keyValueStorage} = await openItem();
  const {setItem} = keyValueStorage;
  keyValueStorage.setItem = (key, value) =>
    key === 'shareQueue' ? Promise.reject(new Error('Disk full')) : setItem(key, value);

  await pressLabel('Share with Dana');

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});
