import {screen, waitFor} from '@testing-library/react-native';
import {buildFollowUp} from '../../../test/support/contactFixtures';
import {getStoredText} from '../../../test/support/createFakePlatform';
import {buildItem, buildLibrary} from '../../../test/support/fixtures';
import {pressLabel, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {buildSuggestions} from '../../../test/support/shareFixtures';

function serveFollowUp(overrides = {}) {
  server.setReply('GET /suggestions', buildSuggestions({followUps: [buildFollowUp(overrides)]}));
}

test('a follow-up without a name says which item was opened', async () => {
  serveFollowUp({contactId: null, recipientName: null});
  renderApp();
  expect(await screen.findByText('Opened twice · Offer')).toBeOnTheScreen();
});

test('a follow-up whose script is gone opens the library', async () => {
  const items = [buildItem({followUpItemId: 'item-2'}), buildItem({id: 'item-2'})];
  server.setReply('GET /library', buildLibrary(items));
  server.setProblem('POST /shares', 404, 'item_not_found', 'That item is gone.');
  serveFollowUp();
  renderApp();

  await pressLabel('Follow up with Dana');

  expect(await screen.findByText('Just curious')).toBeOnTheScreen();
});

test('a failed dismissal says so and keeps the person', async () => {
  serveFollowUp();
  renderApp();

  await pressLabel('Dismiss Dana');

  await screen.findByText(/can't reach Pitchkey/);
  expect(screen.getByText('Opened twice')).toBeOnTheScreen();
});

test("Home lists the people to follow up while today's counts load", async () => {
  server.setReply('GET /stats/today', () => new Promise(() => {}));
  serveFollowUp();
  renderApp();
  expect(await screen.findByLabelText('Follow up with Dana')).toBeOnTheScreen();
  expect(screen.queryByText(/can't reach Pitchkey/)).not.toBeOnTheScreen();
});

describe('after an offline restart', () => {
  beforeEach(async () => {
    const suggestions = {favoriteItemIds: ['item-1'], followUps: [buildFollowUp()]};
    server.setReply('GET /suggestions', buildSuggestions(suggestions));
    const platform = renderApp();
    await waitFor(() => expect(getStoredText(platform)).toMatch(/Opened twice/));
    await waitFor(() => expect(getStoredText(platform)).toMatch(/Just curious/));
    screen.unmount();
    server.setReply('GET /suggestions', undefined, 502);
    server.setReply('GET /stats/today', undefined, 502);
    platform.networkStatus.setOnline(false);
    renderApp(platform);
  });

  test('Home lists the people to follow up', async () => {
    expect(await screen.findByLabelText('Follow up with Dana')).toBeOnTheScreen();
  });

  test('the library has its favorites', async () => {
    await pressLabel('Open the library');
    expect(await screen.findByLabelText('Favorite: First hello')).toBeOnTheScreen();
  });
});
