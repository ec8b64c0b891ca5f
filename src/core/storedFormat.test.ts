import {waitFor} from '@testing-library/react-native';
import {createFakePlatform} from '../../test/support/createFakePlatform';
import {buildAccount, buildItem, buildLibrary} from '../../test/support/fixtures';
import {buildPost} from '../../test/support/posts';
import {server} from '../../test/support/server';
import {launchStore} from '../../test/support/startStore';
// A copy of the rows that release 1.0.0 writes. Never edit it: add a migration instead.
import storedRows from '../../test/vectors/storedRowsVersion1.json';

const expectedStates = {
  feed: {recentPosts: [buildPost()]},
  library: {
    etag: '"1"',
    categories: buildLibrary().categories,
    items: {ids: ['item-1'], entities: {'item-1': buildItem({title: 'Cześć 👋'})}},
  },
  onboarding: {pendingInvite: {inviteToken: 'invite-1'}},
  session: {account: buildAccount('leader')},
  shareQueue: {
    userId: 'user-1',
    shares: [
      {
        id: 'share-1',
        request: {itemId: 'item-1', recipientName: 'Dana'},
        itemTitle: 'Cześć 👋',
        status: 'waiting',
      },
    ],
  },
  uploads: {
    jobs: [
      {
        itemId: 'item-1',
        uploadType: 'thumbnail',
        file: {uri: 'file:///cache/1.jpg', name: 'Cover.jpg', size: 2048},
        uploadId: 'upload-1',
        failure: null,
      },
    ],
  },
};

test.each(Object.entries(expectedStates))(
  'the %s slice opens from its version 1 rows without a server',
  async (sliceName, expectedState) => {
    const platform = createFakePlatform();
    Object.entries(storedRows).forEach(([key, row]) => platform.keyValueStorage.rows.set(key, row));
    platform.networkStatus.setOnline(false);
    server.setReply('GET /library', undefined, 502);

    const app = await launchStore(server, platform);
    await waitFor(() => expect(app.getState().shareQueue.userId).not.toBeNull());

    expect(app.getState()[sliceName]).toEqual(expect.objectContaining(expectedState));
  },
);
