import {waitFor} from '@testing-library/react-native';
import {server} from '../../../test/support/server';
import {launchStore, startStore} from '../../../test/support/startStore';
import {signOut} from './session';
import {selectAccessState} from './session.slice';

const ROUTE = 'DELETE /auth/session';

async function signOutOffline() {
  const app = await startStore(server);
  app.platform.networkStatus.setOnline(false);
  await app.dispatch(signOut());
  return app;
}

function waitForRemoval({unrevokedTokenStorage}) {
  return waitFor(() => expect(unrevokedTokenStorage.removeToken).toHaveBeenCalled());
}

test('a sign-out that reaches the server stores no token', async () => {
  server.setReply(ROUTE, undefined, 204);
  const app = await startStore(server);

  await app.dispatch(signOut());

  await waitFor(async () => expect(await app.platform.unrevokedTokenStorage.getToken()).toBeNull());
});

test('the phone is cleared while the server has not answered', async () => {
  server.setReply(ROUTE, () => new Promise(() => {}));
  const app = await startStore(server);

  app.dispatch(signOut());

  await waitFor(() => expect(server.getRequests(ROUTE)).not.toEqual([]));
  expect(await app.platform.tokenStorage.getToken()).toBeNull();
});

test('an offline sign-out is sent when the connection returns', async () => {
  const {platform} = await signOutOffline();
  server.setReply(ROUTE, undefined, 204);

  platform.networkStatus.setOnline(true);

  await waitForRemoval(platform);
  expect(server.getRequests(ROUTE).at(-1).headers.authorization).toBe('Bearer test-token');
});

test('an offline sign-out is sent at the next launch', async () => {
  const {platform, stopStore} = await signOutOffline();
  await stopStore();
  server.setReply(ROUTE, undefined, 204);
  platform.networkStatus.setOnline(true);

  await launchStore(server, platform);

  await waitForRemoval(platform);
});

test('a token that the server no longer knows is removed', async () => {
  const {platform} = await signOutOffline();
  server.setProblem(ROUTE, 401, 'not_signed_in', 'Please sign in again.');

  platform.networkStatus.setOnline(true);

  await waitForRemoval(platform);
});

test('a failed keychain write does not block the sign-out', async () => {
  const app = await startStore(server);
  app.platform.unrevokedTokenStorage.setToken.mockRejectedValue(new Error('Write failed'));

  await app.dispatch(signOut());

  expect(selectAccessState(app.getState())).toBe('signedOut');
});
