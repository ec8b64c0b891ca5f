import {act, screen, waitFor} from '@testing-library/react-native';
import {buildItem, buildLibrary} from '../../../test/support/fixtures';
import {
  changeAppState,
  fillField,
  pressLabel,
  pressText,
  renderApp,
} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {buildOpenedShare} from '../../../test/support/shareFixtures';
import {serveShareCreation} from '../../../test/support/shareServer';

let sharing;
beforeEach(() => {
  sharing = serveShareCreation();
  const share = buildOpenedShare({recipientName: 'Alice', contactId: 'contact-1'});
  server.setReply('GET /shares/share-1', share);
});

async function openShareDetail() {
  const {notifications} = renderApp();
  await screen.findByText('No opens yet');
  act(() => notifications.pressNotification('share-1'));
  await screen.findByText('You sent it');
}

async function waitForSentShare() {
  await waitFor(() => expect(sharing.listSentShares()).toHaveLength(1));
  return sharing.listSentShares()[0];
}

test('a follow-up sends the script that the leader chose last', async () => {
  const serveLibrary = (followUpItemId, etag) => {
    const scripts = [buildItem({id: 'old'}), buildItem({id: 'new'})];
    const library = buildLibrary([buildItem({followUpItemId}), ...scripts]);
    server.setReply('GET /library', {...library, etag});
  };
  serveLibrary('old', 'first-etag');
  await openShareDetail();
  serveLibrary('new', 'second-etag');
  await changeAppState('active');
  await waitFor(async () => {
    await changeAppState('active');
    expect(server.getRequests('GET /library').at(-1).headers['if-none-match']).toBe('second-etag');
  });

  await pressLabel('Send a follow-up');

  expect((await waitForSentShare()).itemId).toBe('new');
});

describe('a follow-up through the library', () => {
  beforeEach(async () => {
    await openShareDetail();
    await pressLabel('Send a follow-up');
    await screen.findByText('Choose what to send Alice');
  });

  async function openItem() {
    await pressText('Just curious');
    await pressText('First hello');
  }

  test('names the person on Item Detail, and goes to them', async () => {
    await openItem();
    await screen.findByText('This is your follow-up with Alice');

    await pressLabel('Share with Alice');

    expect(await waitForSentShare()).toMatchObject({
      followUpShareId: 'share-1',
      contactId: 'contact-1',
    });
  });

  test('ends when the name changes', async () => {
    await openItem();

    await fillField('Who is it for?', 'Bob');
    await pressLabel('Share with Bob');

    expect((await waitForSentShare()).followUpShareId).toBeUndefined();
  });

  test('ends when the user leaves the library', async () => {
    await pressLabel('Home');
    await pressLabel('Library');

    await openItem();

    expect(await screen.findByLabelText('Who is it for?')).toHaveDisplayValue('');
  });
});
