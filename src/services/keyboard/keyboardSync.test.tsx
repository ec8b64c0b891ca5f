import {screen, waitFor} from '@testing-library/react-native';
import {createFakePlatform} from '../../../test/support/createFakePlatform';
import {buildAccount, buildItem, buildLibrary} from '../../../test/support/fixtures';
import {changeAppState, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import expectedCache from '../../../test/vectors/keyboardCache.json';

async function renderWithCache() {
  const {keyboardBridge} = renderApp();
  await waitFor(() => expect(keyboardBridge.cache).not.toBeNull());
  return keyboardBridge;
}

async function revokeSession() {
  server.setProblem('GET /me', 401, 'not_signed_in', 'Please sign in again.');
  await server.emitEvent('team:updated', {teamId: 'team-1'});
}

test('the keyboard gets the session', async () => {
  const keyboardBridge = await renderWithCache();

  expect(keyboardBridge.session).toEqual({
    serverUrl: server.url,
    userId: 'user-1',
    token: 'test-token',
  });
});

test('the cache has the format that the keyboards decode', async () => {
  server.setReply('GET /library', buildLibrary(expectedCache.items.map(buildItem)));

  expect((await renderWithCache()).cache).toEqual(expectedCache);
});

test.each([
  ['drafts', {status: 'draft'}],
  ['team-only items', {isTeamOnly: true}],
])('the cache holds no %s', async (_description, fields) => {
  server.setReply('GET /library', buildLibrary([buildItem(fields)]));

  expect((await renderWithCache()).cache.items).toEqual([]);
});

test("the leader's edit reaches the cache", async () => {
  const keyboardBridge = await renderWithCache();
  const items = [buildItem({title: 'Edited'})];
  server.setReply('GET /library', {...buildLibrary(items), etag: '"2"'});

  await server.emitEvent('item:updated', {
    previousEtag: '"1"',
    etag: '"2"',
    items,
    itemPositions: [],
    deletedItemIds: [],
  });

  await waitFor(() =>
    expect(keyboardBridge.cache).toMatchObject({etag: '"2"', items: [{title: 'Edited'}]}),
  );
});

test.each([
  ['an expired subscription', {subscription: {...buildAccount().subscription, status: 'expired'}}],
  ['removal from the team', {team: null, membership: null}],
])('%s deletes the cache and keeps the session', async (_cause, accountChanges) => {
  const keyboardBridge = await renderWithCache();

  server.setReply('GET /me', buildAccount('member', accountChanges));
  await server.emitEvent('team:updated', {teamId: 'team-1'});

  await waitFor(() => expect(keyboardBridge.cache).toBeNull());
  expect(keyboardBridge.session).not.toBeNull();
});

test('the end of the session clears the keyboard', async () => {
  const keyboardBridge = await renderWithCache();

  await revokeSession();

  await waitFor(() => expect(keyboardBridge).toMatchObject({session: null, cache: null}));
});

test("a launch without a token clears a previous installation's session", async () => {
  const platform = createFakePlatform(null);
  await platform.keyboardBridge.setSession({serverUrl: '', userId: 'old', token: 'old'});

  renderApp(platform);

  await waitFor(() => expect(platform.keyboardBridge.session).toBeNull());
});

test('a slow write cannot restore the cache after the session ends', async () => {
  const platform = createFakePlatform();
  const {keyboardBridge} = platform;
  let finishWrite;
  keyboardBridge.writeLibraryCache = async cacheJson => {
    await new Promise(resolve => (finishWrite = resolve));
    keyboardBridge.cache = JSON.parse(cacheJson);
  };
  renderApp(platform);
  await waitFor(() => expect(finishWrite).toBeDefined());
  await revokeSession();
  await screen.findByText('Send my code');

  finishWrite();

  await waitFor(() => expect(keyboardBridge.session).toBeNull());
  expect(keyboardBridge.cache).toBeNull();
});

test('a failed write is repeated when the app returns to the foreground', async () => {
  const platform = createFakePlatform();
  const writeCache = jest.spyOn(platform.keyboardBridge, 'writeLibraryCache');
  writeCache.mockRejectedValue(new Error('ENOSPC'));
  renderApp(platform);
  await waitFor(() => expect(writeCache).toHaveBeenCalled());
  server.setReply('GET /library', undefined, 304);
  writeCache.mockRestore();

  await changeAppState('active');

  await waitFor(() => expect(platform.keyboardBridge.cache).not.toBeNull());
});
