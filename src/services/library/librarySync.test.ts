import {waitFor} from '@testing-library/react-native';
import {getStoredText} from '../../../test/support/createFakePlatform';
import {buildAccount, buildItem, buildLibrary} from '../../../test/support/fixtures';
import {buildLargeLibrary} from '../../../test/support/largeLibrary';
import {server} from '../../../test/support/server';
import {startStore} from '../../../test/support/startStore';
import {signOut} from '../session/session';
import {selectItem, selectItemsByCategory} from './library.slice';
import {refreshLibrary} from './librarySync';

function buildChange(overrides) {
  const noChanges = {items: [], itemPositions: [], deletedItemIds: []};
  return {previousEtag: '"1"', etag: '"2"', ...noChanges, ...overrides};
}

/** Starts the app, and waits until the socket is connected and no request is pending. */
async function startSyncedStore() {
  const app = await startStore(server);
  // Only a connected socket delivers the event that triggers this request.
  server.requests.length = 0;
  await server.emitEvent('item:updated', buildChange({previousEtag: '"0"'}));
  await waitFor(() => expect(server.getRequests('GET /library')).not.toEqual([]));
  await waitFor(() => expect(app.getState().library.pendingRequestId).toBeNull());
  return app;
}

function waitForTitle(app, expectedTitle) {
  return waitFor(() => expect(selectItem(app.getState(), 'item-1')?.title).toBe(expectedTitle));
}

function serveEditedLibrary() {
  server.setReply('GET /library', {...buildLibrary([buildItem({title: 'Edited'})]), etag: '"9"'});
}

test('item:updated is applied without a download', async () => {
  const app = await startSyncedStore();
  server.setReply('GET /library', undefined, 502);

  await server.emitEvent('item:updated', buildChange({items: [buildItem({title: 'Edited'})]}));

  await waitForTitle(app, 'Edited');
  expect(app.getState().library).toMatchObject({pendingRequestId: null, errorMessage: null});
});

test('item:updated removes deleted items', async () => {
  const app = await startSyncedStore();
  await server.emitEvent('item:updated', buildChange({deletedItemIds: ['item-1']}));
  await waitForTitle(app, undefined);
});

test('item:updated reorders items', async () => {
  server.setReply(
    'GET /library',
    buildLibrary([buildItem(), buildItem({id: 'item-2', sortIndex: 1})]),
  );
  const app = await startSyncedStore();

  const itemPositions = [{id: 'item-1', categoryId: 'category-1', sortIndex: 2}];
  await server.emitEvent('item:updated', buildChange({itemPositions}));

  await waitFor(() => {
    const items = selectItemsByCategory(app.getState()).get('category-1');
    expect(items.map(item => item.id)).toEqual(['item-2', 'item-1']);
  });
});

test('a gap between ETags refetches the library', async () => {
  const app = await startSyncedStore();
  serveEditedLibrary();
  await server.emitEvent('item:updated', buildChange({previousEtag: '"8"', etag: '"9"'}));
  await waitForTitle(app, 'Edited');
});

test('a reconnect refetches the library', async () => {
  const app = await startSyncedStore();
  serveEditedLibrary();
  server.disconnectSockets();
  await waitForTitle(app, 'Edited');
});

test('a 304 keeps the library', async () => {
  const app = await startSyncedStore();
  server.setReply('GET /library', undefined, 304);

  await app.dispatch(refreshLibrary());

  expect(server.getRequests('GET /library').at(-1).headers['if-none-match']).toBe('"1"');
  await waitForTitle(app, 'First hello');
});

test('a failed refetch keeps the library', async () => {
  const app = await startSyncedStore();
  server.setReply('GET /library', undefined, 502);
  await app.dispatch(refreshLibrary());
  await waitForTitle(app, 'First hello');
});

test('a response that arrives after sign-out is discarded', async () => {
  const app = await startSyncedStore();
  server.setReply('GET /library', async () => {
    await app.dispatch(signOut());
    return buildLibrary();
  });

  await app.dispatch(refreshLibrary());

  expect(app.getState().library.etag).toBeNull();
});

test('signing out clears the stored library', async () => {
  const app = await startSyncedStore();
  await waitFor(() => expect(getStoredText(app.platform)).toContain('First hello'));

  await app.dispatch(signOut());

  await waitFor(() => expect(getStoredText(app.platform)).not.toContain('First hello'));
});

test.each([
  ['an expired subscription', {subscription: {status: 'expired'}}],
  ['removal from the team', {team: null, membership: null}],
])('%s clears the stored library', async (_name, accountChanges) => {
  const app = await startSyncedStore();
  await waitFor(() => expect(getStoredText(app.platform)).toContain('First hello'));
  server.setReply('GET /me', buildAccount('member', accountChanges));
  server.setProblem('GET /library', 403, 'not_a_member', 'Join a team.');

  await app.dispatch(refreshLibrary());

  await waitFor(() => expect(getStoredText(app.platform)).not.toContain('First hello'));
});

describe('the largest allowed library', () => {
  beforeEach(() => server.setReply('GET /library', buildLargeLibrary()));

  test('is stored in rows that Android can read', async () => {
    const app = await startStore(server);
    await app.stopStore();

    const rowSizes = [...app.platform.keyValueStorage.rows.values()].map(row =>
      Buffer.byteLength(row),
    );
    expect(getStoredText(app.platform).length).toBeGreaterThan(3_000_000);
    expect(Math.max(...rowSizes)).toBeLessThan(500_000);
  });

  test('is restored after a restart without the server', async () => {
    const firstRun = await startStore(server);
    await firstRun.stopStore();
    server.setReply('GET /me', undefined, 502);
    server.setReply('GET /library', undefined, 502);

    const secondRun = await startStore(server, firstRun.platform);

    expect(secondRun.getState().library.items.ids).toHaveLength(5000);
  });
});
