import {act, screen, waitFor} from '@testing-library/react-native';
import {createFakePlatform} from '../../../test/support/createFakePlatform';
import {buildLibrary} from '../../../test/support/fixtures';
import {
  changeAppState,
  fillField,
  pressLabel,
  pressText,
  renderApp,
} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {buildOpenedShare, buildShares} from '../../../test/support/shareFixtures';
import {serveShareCreation} from '../../../test/support/shareServer';
import {tapAt} from '../../../test/support/taps';

let platform;
let sharing;
beforeEach(() => {
  platform = createFakePlatform();
  sharing = serveShareCreation();
});

async function openItem() {
  renderApp(platform);
  await pressLabel('Library');
  await pressText('Just curious');
  await pressText('First hello');
  await fillField('Who is it for?', 'Dana');
}

function setOnline(isOnline) {
  return act(async () => platform.networkStatus.setOnline(isOnline));
}

async function shareAndCloseSheet() {
  platform.shareSheet.shareText.mockResolvedValueOnce('cancelled');
  await openItem();
  await pressLabel('Share with Dana');
  await screen.findByText('Not sent yet');
}

async function restartOnSharesTab() {
  await screen.unmountAsync();
  renderApp(platform);
  await pressLabel('Shares');
}

function waitForSentShares(expectedShares) {
  return waitFor(() => expect(sharing.listSentShares()).toMatchObject(expectedShares));
}

test('a share whose sheet was closed does not count', async () => {
  await shareAndCloseSheet();
  expect([...sharing.sharesById.values()]).toMatchObject([{isSent: false}]);
});

test.each(['Send now', 'I sent it'])('"%s" makes the same share count', async label => {
  await shareAndCloseSheet();
  await pressLabel(label);
  await waitFor(() => expect([...sharing.sharesById.values()]).toMatchObject([{isSent: true}]));
  expect(screen.queryByText('Not sent yet')).not.toBeOnTheScreen();
});

test('"Don\'t send" while offline deletes the link after a restart', async () => {
  await shareAndCloseSheet();
  await setOnline(false);
  await pressLabel('Remove First hello for Dana');
  await pressLabel("Don't send");

  await restartOnSharesTab();
  await setOnline(true);

  await waitFor(() => expect(sharing.sharesById.size).toBe(0));
});

test('a share that was sent as the connection dropped counts after a restart', async () => {
  platform.shareSheet.shareText.mockImplementationOnce(async () => {
    platform.networkStatus.setOnline(false);
    return 'completed';
  });
  await openItem();
  await pressLabel('Share with Dana');
  await screen.findByLabelText('Share');

  await restartOnSharesTab();
  await screen.findByText("1 sent share will show here once you're connected.");
  await setOnline(true);

  await waitForSentShares([{recipientName: 'Dana'}]);
});

test('a share whose sheet was open when the app ended is offered again', async () => {
  platform.shareSheet.shareText.mockReturnValueOnce(new Promise(() => undefined));
  await openItem();
  await pressLabel('Share with Dana');
  await waitFor(() => expect(platform.shareSheet.shareText).toHaveBeenCalled());

  await restartOnSharesTab();

  expect(await screen.findByLabelText('I sent it')).toBeOnTheScreen();
});

test('an open removes the share from "Not sent yet"', async () => {
  await shareAndCloseSheet();
  const [id] = sharing.sharesById.keys();
  await server.emitEvent('share:opened', buildOpenedShare({id}));
  await waitFor(() => expect(screen.queryByText('Not sent yet')).not.toBeOnTheScreen());
});

test('a share whose item was deleted cannot be sent', async () => {
  await shareAndCloseSheet();
  server.setReply('GET /library', {...buildLibrary([]), etag: 'emptied'});

  await restartOnSharesTab();
  await changeAppState('active');

  await screen.findByText('That item is no longer in the library.');
  expect(screen.queryByLabelText('Send now')).not.toBeOnTheScreen();
});

test('three offline shares without a name are three shares', async () => {
  await openItem();
  await fillField('Who is it for?', '');
  await setOnline(false);

  for (const shareCount of [1, 2, 3]) {
    await pressLabel('Share');
    await waitFor(() => expect(screen.getAllByText('No name')).toHaveLength(shareCount));
  }
});

test('a double tap while offline queues one share', async () => {
  await openItem();
  await setOnline(false);

  await tapAt(screen.getByLabelText('Share with Dana'));
  await tapAt(await screen.findByLabelText('Share'), {delayMs: 250});

  expect(screen.getAllByText('Waiting for a connection')).toHaveLength(1);
});

test('a share that version 1.0 queued and created is one row', async () => {
  const [share] = buildShares(1);
  sharing.sharesById.set(share.id, share);
  const request = {itemId: 'item-1', recipientName: 'Person 0'};
  const shares = [{id: share.id, request, itemTitle: 'First hello', status: 'ready'}];
  platform.keyValueStorage.rows.set('shareQueue', JSON.stringify({userId: 'user-1', shares}));
  sharing.sharesById.set('other', {...share, id: 'other', recipientName: 'Sam'});

  renderApp(platform);
  await pressLabel('Shares');

  await screen.findByText('Sam');
  expect(screen.getAllByText('Person 0')).toHaveLength(1);
});
