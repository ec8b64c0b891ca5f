import {waitFor} from '@testing-library/react-native';
import {createFakePlatform, getStoredText} from '../../../test/support/createFakePlatform';
import {buildAccount} from '../../../test/support/fixtures';
import {server} from '../../../test/support/server';
import {launchStore, startStore} from '../../../test/support/startStore';
import {accessChanged, appForegrounded} from '../actions';
import {sendShare} from '../shares/sendShare';
import {queueShare} from '../shares/shareQueue';
import {selectQueuedShares} from '../shares/shareQueue.slice';
import {accountApi} from './account.api';
import {signIn, signOut} from './session';
import {selectAccessState, selectAccount} from './session.slice';

const shareRequest = {itemId: 'item-1', recipientName: 'Dana'};

function signInAs(app, userId) {
  const account = buildAccount('member', {user: {id: userId, displayName: 'Sam'}});
  server.setReply('POST /auth/verify', {token: 'new-token', user: account.user});
  server.setReply('GET /me', account);
  return app.dispatch(signIn({email: 'sam@example.com', code: '012345'}));
}

function waitForAccessState(app, expectedState) {
  return waitFor(() => expect(selectAccessState(app.getState())).toBe(expectedState));
}

describe('after a failed keychain read', () => {
  let app;
  beforeEach(async () => {
    const firstRun = await startStore(server);
    firstRun.platform.networkStatus.setOnline(false);
    await firstRun.dispatch(queueShare('share-1', shareRequest));
    await firstRun.stopStore();
    firstRun.platform.tokenStorage.getToken.mockRejectedValueOnce(new Error('Device is locked'));
    app = await launchStore(server, firstRun.platform);
    await waitForAccessState(app, 'signedOut');
  });

  test('a return to the foreground restores the session', async () => {
    app.dispatch(appForegrounded());
    await waitForAccessState(app, 'active');
  });

  test('the same user keeps the queued shares', async () => {
    await signInAs(app, 'user-1');
    await waitFor(() => expect(selectQueuedShares(app.getState())).toHaveLength(1));
  });

  test("another user gets none of the first user's data", async () => {
    await signInAs(app, 'user-9');
    await waitFor(() => expect(getStoredText(app.platform)).not.toMatch(/Maya|First hello|Dana/));
  });

  test("another user's token stays stored", async () => {
    await signInAs(app, 'user-9');
    expect(await app.platform.tokenStorage.getToken()).toBe('new-token');
  });
});

test('a keychain read that finishes after the app has stopped starts no session', async () => {
  const {platform, stopStore} = await startStore(server);
  await stopStore();
  let finishRead;
  platform.tokenStorage.getToken.mockReturnValue(new Promise(resolve => (finishRead = resolve)));
  const app = await launchStore(server, platform);

  await app.stopStore();
  finishRead('test-token');
  await app.stopStore();

  expect(selectAccessState(app.getState())).toBe('restoring');
});

test("a response for the previous user does not replace the next user's account", async () => {
  const app = await startStore(server);
  let sendReply;
  server.setReply('PATCH /me', () => new Promise(resolve => (sendReply = resolve)));
  const update = accountApi.endpoints.updateAccount.initiate({displayName: 'Maya'}, {track: false});
  const request = app.dispatch(update);
  await waitFor(() => expect(sendReply).toBeDefined());
  await app.dispatch(signOut());
  await signInAs(app, 'user-9');

  sendReply(buildAccount());
  await request;

  expect(selectAccount(app.getState())?.user.id).not.toBe('user-1');
});

test('a share that is answered after sign-out opens no share sheet', async () => {
  const app = await startStore(server);
  server.setReply('POST /shares', async () => {
    await app.dispatch(signOut());
    return {text: 'Hi Dana'};
  });

  await app.dispatch(sendShare('share-1', shareRequest)).catch(() => undefined);

  expect(app.platform.shareSheet.shareText).not.toHaveBeenCalled();
});

test('signing out deletes the cached files', async () => {
  const app = await startStore(server);
  app.platform.fileSystem.addFile('library.csv', 'Title');
  await app.dispatch(signOut());
  expect(app.platform.fileSystem.files.size).toBe(0);
});

test('losing access to the team deletes the cached files', async () => {
  const app = await startStore(server);
  app.platform.fileSystem.addFile('library.csv', 'Title');
  server.setReply('GET /me', {...buildAccount(), team: null});
  app.dispatch(accessChanged());
  await waitForAccessState(app, 'noTeam');
  expect(app.platform.fileSystem.files.size).toBe(0);
});

test('a signed-out launch deletes the files that an interrupted sign-out left', async () => {
  const platform = createFakePlatform(null);
  platform.fileSystem.addFile('library.csv', 'Title');
  await waitForAccessState(await launchStore(server, platform), 'signedOut');
  expect(platform.fileSystem.files.size).toBe(0);
});
