import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {buildItem, buildLibrary} from '../../../test/support/fixtures';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {serveShareCreation} from '../../../test/support/shareServer';

async function openItem() {
  const platform = renderApp();
  await pressLabel('Library');
  await pressText('Just curious');
  await pressText('First hello');
  await fillField('Who is it for?', 'Dana');
  return platform;
}

test("a link item's address opens in the browser", async () => {
  Linking.openURL.mockResolvedValueOnce(undefined);
  const url = 'https://example.com/plan';
  server.setReply('GET /library', buildLibrary([buildItem({type: 'link', url})]));
  await openItem();

  await pressLabel('Open the link');

  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test('a name of 60 emoji is within the limit', async () => {
  serveShareCreation();
  const {shareSheet} = await openItem();
  const name = '😀'.repeat(60);
  await fillField('Who is it for?', name);

  await pressLabel(`Share with ${name}`);

  await waitFor(() => expect(shareSheet.shareText).toHaveBeenCalled());
});

test('a share that is retried after an error counts once', async () => {
  server.setProblem('POST /shares', 500, 'internal_error', 'Something broke.');
  await openItem();
  await pressLabel('Share with Dana');
  await screen.findByText('Something broke.');
  const {listSentShares} = serveShareCreation();

  await pressLabel('Share with Dana');

  await waitFor(() => expect(listSentShares()).toMatchObject([{recipientName: 'Dana'}]));
});

test('a share that cannot be stored offline is reported, not queued', async () => {
  const {keyValueStorage} = await openItem();
  const {setItem} = keyValueStorage;
  keyValueStorage.setItem = (key, value) =>
    key === 'shareQueue' ? Promise.reject(new Error('Disk full')) : setItem(key, value);

  await pressLabel('Share with Dana');

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});
