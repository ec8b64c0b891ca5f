import {screen, waitFor} from '@testing-library/react-native';
import {getStoredText} from '../../../test/support/createFakePlatform';
import {buildAccount} from '../../../test/support/fixtures';
import {renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Stores an account that the server called active, and whose end has passed since. */
async function storeAccount(source, elapsedDayCount) {
  const expiresAt = new Date(Date.now() - elapsedDayCount * DAY_MS).toISOString();
  const subscription = {...buildAccount().subscription, source, expiresAt};
  server.setReply('GET /me', buildAccount('member', {subscription}));
  const platform = renderApp();
  await screen.findByLabelText('Library');
  await waitFor(() => expect(getStoredText(platform)).toContain(expiresAt));
  screen.unmount();
  server.setReply('GET /me', undefined, 502);
  return platform;
}

test.each([
  ['store', 4],
  ['team_grant', 1],
])(
  'without a server, a %s subscription that ended %i days ago shows Subscribe',
  async (source, dayCount) => {
    renderApp(await storeAccount(source, dayCount));
    expect(await screen.findByText('Your subscription has ended')).toBeOnTheScreen();
  },
);

test('without a server, a store subscription has three days to renew', async () => {
  renderApp(await storeAccount('store', 2));
  expect(await screen.findByLabelText('Library')).toBeOnTheScreen();
});

test('a renewal that the phone had not heard of opens the app', async () => {
  const platform = await storeAccount('store', 10);
  server.setReply('GET /me', buildAccount());
  renderApp(platform);
  expect(await screen.findByLabelText('Library')).toBeOnTheScreen();
});
