import {waitFor} from '@testing-library/react-native';
import {buildExpiredAccount} from '../../../test/support/accounts';
import {createFakePlatform} from '../../../test/support/createFakePlatform';
import {buildAccount} from '../../../test/support/fixtures';
import {server} from '../../../test/support/server';
import {serveShareCreation} from '../../../test/support/shareServer';
import {startStore} from '../../../test/support/startStore';
import {accessChanged, appForegrounded} from '../actions';
import {signOut} from '../session/session';
import {selectAccessState} from '../session/session.slice';
import {queueShare} from './shareQueue';
import {selectQueuedShares} from './shareQueue.slice';

const request = {itemId: 'item-1', recipientName: 'Dana'};

async function startWithQueuedShare() {
  const app = await startStore(server);
  app.platform.networkStatus.setOnline(false);
  await app.dispatch(queueShare('share-1', request));
  return app;
}

function waitForQueue(app, expectedShares) {
  return waitFor(() => expect(selectQueuedShares(app.getState())).toMatchObject(expectedShares));
}

/** Returns the function that lets reads of the queue succeed again. */
function failQueueReads({keyValueStorage}) {
  const {getItem} = keyValueStorage;
  keyValueStorage.getItem = key =>
    key === 'shareQueue' ? Promise.reject(new Error('Read failed')) : getItem(key);
  return () => Object.assign(keyValueStorage, {getItem});
}

beforeEach(() => server.setReply('POST /shares', {text: 'Hi Dana'}, 201));

test('a reconnect reserves a link for each queued share, and counts none', async () => {
  const {sharesById} = serveShareCreation();
  const app = await startWithQueuedShare();
  await app.dispatch(queueShare('share-2', request));

  app.platform.networkStatus.setOnline(true);

  await waitForQueue(app, [{status: 'ready'}, {status: 'ready'}]);
  expect([...sharesById.values()]).toMatchObject([{isSent: false}, {isSent: false}]);
});

test('the queue survives a restart', async () => {
  const firstRun = await startWithQueuedShare();
  await firstRun.stopStore();

  const secondRun = await startStore(server, firstRun.platform);

  await waitForQueue(secondRun, [{id: 'share-1', status: 'waiting', request}]);
});

test('a share whose item is gone fails without blocking the next', async () => {
  const app = await startWithQueuedShare();
  await app.dispatch(queueShare('share-2', request));
  server.setProblem('POST /shares', 404, 'item_not_found', 'That item is gone.');

  app.platform.networkStatus.setOnline(true);

  await waitForQueue(app, [{errorMessage: 'That item is gone.'}, {status: 'failed'}]);
});

test('a share keeps waiting through a server error', async () => {
  const app = await startWithQueuedShare();
  server.setProblem('POST /shares', 500, 'internal_error', 'Something went wrong.');
  app.platform.networkStatus.setOnline(true);
  await waitFor(() => expect(server.getRequests('POST /shares')).not.toEqual([]));

  server.setReply('POST /shares', {text: 'Hi Dana'}, 201);
  app.dispatch(appForegrounded());

  await waitForQueue(app, [{status: 'ready'}]);
});

test('a share that was queued after the subscription expired is created after the renewal', async () => {
  const app = await startWithQueuedShare();
  server.setReply('GET /me', buildExpiredAccount());
  server.setProblem('POST /shares', 402, 'subscription_required', 'Renew your subscription.');
  app.platform.networkStatus.setOnline(true);
  await waitFor(() => expect(selectAccessState(app.getState())).toBe('expired'));

  server.setReply('GET /me', buildAccount());
  server.setReply('POST /shares', {text: 'Hi Dana'}, 201);
  app.dispatch(accessChanged());

  await waitForQueue(app, [{status: 'ready'}]);
});

test('the stored queue is not overwritten after a failed read', async () => {
  const {platform, stopStore} = await startWithQueuedShare();
  await stopStore();
  const storedQueue = platform.keyValueStorage.rows.get('shareQueue');
  failQueueReads(platform);
  const app = await startStore(server, platform);

  await expect(app.dispatch(queueShare('share-2', request))).rejects.toThrow('Read failed');

  expect(platform.keyValueStorage.rows.get('shareQueue')).toBe(storedQueue);
});

test('a read that succeeds later keeps the earlier shares', async () => {
  const {platform, stopStore} = await startWithQueuedShare();
  await stopStore();
  const restoreReads = failQueueReads(platform);
  const app = await startStore(server, platform);

  restoreReads();
  await app.dispatch(queueShare('share-2', request));

  await waitForQueue(app, [{id: 'share-1'}, {id: 'share-2'}]);
});

test('another user does not get the queue', async () => {
  const firstRun = await startWithQueuedShare();
  const platform = createFakePlatform();
  platform.keyValueStorage.rows.set(
    'shareQueue',
    firstRun.platform.keyValueStorage.rows.get('shareQueue'),
  );
  server.setReply('GET /me', buildAccount('member', {user: {id: 'user-9', displayName: 'Sam'}}));

  const app = await startStore(server, platform);

  await waitFor(() => expect(app.getState().shareQueue).toEqual({userId: 'user-9', shares: []}));
});

test('signing out deletes the stored queue', async () => {
  const app = await startWithQueuedShare();
  await app.dispatch(signOut());
  await waitFor(() => expect(app.platform.keyValueStorage.rows.has('shareQueue')).toBe(false));
});

test('a full queue refuses another share', async () => {
  const app = await startWithQueuedShare();
  for (let index = 2; index <= 200; index++) {
    await app.dispatch(queueShare(`share-${index}`, request));
  }

  await expect(app.dispatch(queueShare('share-201', request))).rejects.toMatchObject({
    code: 'share_queue_full',
  });
});
