import {screen, waitFor} from '@testing-library/react-native';
import {createFakePlatform} from '../../../test/support/createFakePlatform';
import {renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {buildOpenedShare} from '../../../test/support/shareFixtures';
import {startPush} from './push';

const message = {id: 'message-1', shareId: 'share-1', title: 'Dana opened your message', body: ''};

function startPlatform(token?) {
  const platform = createFakePlatform(token);
  startPush({platform, apiBaseUrl: server.url});
  return platform;
}

test('the app sends its device token to the server', async () => {
  const platform = renderApp(startPlatform());
  const {body} = await server.waitForRequest('PUT /device-token');
  expect(body).toEqual(await platform.push.register());
});

test('an open still appears on Home if registration fails', async () => {
  const platform = startPlatform();
  platform.push.outcome = 'refuse';
  renderApp(platform);
  await screen.findByText('No opens yet');
  server.setReply('GET /share-summary', {recentOpens: [buildOpenedShare()], needsFollowUpCount: 1});

  await server.emitEvent('share:opened', buildOpenedShare());

  expect(await screen.findByText('Dana')).toBeOnTheScreen();
});

test('a background fetch shows stored messages without the app', async () => {
  server.setReply('GET /push-messages', {messages: [message], postMessages: []});
  const {backgroundFetch, notifications} = startPlatform();
  await backgroundFetch.runTask();
  expect(notifications.showMessage.mock.calls).toEqual([[message]]);
});

test('a background fetch sends no request while signed out', async () => {
  await startPlatform(null).backgroundFetch.runTask();
  expect(server.requests).toEqual([]);
});

test('a background fetch shows nothing if the user signs out during its request', async () => {
  const {backgroundFetch, notifications, tokenStorage} = startPlatform();
  server.setReply('GET /push-messages', async () => {
    await tokenStorage.removeToken();
    return {messages: [message], postMessages: []};
  });
  await backgroundFetch.runTask();
  expect(notifications.showMessage).not.toHaveBeenCalled();
});

test('a background fetch finishes when the server is unreachable', async () => {
  await expect(startPlatform().backgroundFetch.runTask()).resolves.toBeUndefined();
});

test('a tap that started the app opens Share Detail', async () => {
  server.setReply('GET /shares/share-1', buildOpenedShare());
  const platform = startPlatform();
  platform.notifications.onPress.mockImplementation(listener => {
    listener({shareId: 'share-1'});
    return jest.fn();
  });
  renderApp(platform);
  expect(await screen.findByText('Timeline')).toBeOnTheScreen();
});

test('an ended session removes the notifications', async () => {
  server.setProblem('GET /me', 401, 'not_signed_in', 'Please sign in again.');
  const {notifications} = renderApp(startPlatform());
  await waitFor(() => expect(notifications.removeAll).toHaveBeenCalled());
});

test('FakePush replays the latest message', async () => {
  const {notifications, push} = startPlatform();
  await push.receiveMessages([message]);
  await push.replayMessage();
  expect(notifications.showMessage.mock.calls).toEqual([[message], [message]]);
});
