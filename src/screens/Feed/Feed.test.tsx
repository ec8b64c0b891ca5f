import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {getStoredText} from '../../../test/support/createFakePlatform';
import {buildAccount} from '../../../test/support/fixtures';
import {buildPost, buildPostPage} from '../../../test/support/posts';
import {pressLabel, pressRetry, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

async function openFeed(platform?) {
  const usedPlatform = renderApp(platform);
  await pressLabel('Feed');
  return usedPlatform;
}

async function openLoadedFeed(page = buildPostPage()) {
  server.setReply('GET /posts', page);
  const platform = await openFeed();
  await screen.findByText('Great week!');
  return platform;
}

function findTextAfterScrolling(text) {
  return waitFor(() => {
    fireEvent(screen.getByText('Great week!'), 'endReached');
    return screen.getByText(text);
  });
}

test('an empty feed says what appears here', async () => {
  server.setReply('GET /posts', buildPostPage([]));
  await openFeed();
  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  await openFeed();
  await pressRetry(() => server.setReply('GET /posts', buildPostPage()));
  expect(await screen.findByText('Great week!')).toBeOnTheScreen();
});

test('a web address in a post opens on a press', async () => {
  Linking.openURL.mockResolvedValueOnce(undefined);
  server.setReply('GET /posts', buildPostPage([buildPost({text: 'See https://example.com/a.'})]));
  await openFeed();
  await pressText('https://example.com/a');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/a');
});

test('a member can neither post nor delete', async () => {
  await openLoadedFeed();
  await pressLabel('Post options');
  await screen.findByText('Report post');
  expect(screen.queryByText(/Share an update|Delete post/)).not.toBeOnTheScreen();
});

test('feed:post shows the new post first', async () => {
  await openLoadedFeed();
  server.setReply('GET /posts', undefined, 502);
  const newPost = buildPost({id: 'post-2', text: 'Great news!', createdAt: '2027-01-05T12:00:00Z'});
  await server.emitEvent('feed:post', newPost);
  await screen.findByText('Great news!');
  expect(screen.getAllByText(/^Great/)[0]).toHaveTextContent('Great news!');
});

test('feed:deleted removes the post', async () => {
  await openLoadedFeed();
  server.setReply('GET /posts', undefined, 502);
  await server.emitEvent('feed:deleted', {postId: 'post-1'});
  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('a reconnect fetches the posts that were missed', async () => {
  await openLoadedFeed();
  await server.emitEvent('feed:deleted', {postId: 'unknown'});
  server.setReply('GET /posts', buildPostPage([buildPost({id: 'post-2', text: 'Missed'})]));
  server.disconnectSockets();
  expect(await screen.findByText('Missed')).toBeOnTheScreen();
});

test('reaching the end loads older posts', async () => {
  const olderPost = buildPost({id: 'post-0', text: 'Older', createdAt: '2027-01-01T12:00:00Z'});
  await openLoadedFeed(({query}) =>
    query.cursor === 'next' ? buildPostPage([olderPost]) : buildPostPage([buildPost()], 'next'),
  );
  expect(await findTextAfterScrolling('Older')).toBeOnTheScreen();
});

test('a failed page keeps the loaded posts and offers a retry', async () => {
  await openLoadedFeed(buildPostPage([buildPost()], 'next'));
  server.setReply('GET /posts', undefined, 502);
  expect(await findTextAfterScrolling("Older posts didn't load.")).toBeOnTheScreen();
});

test('posts can be read offline after a restart', async () => {
  const platform = await openLoadedFeed();
  await waitFor(() => expect(getStoredText(platform)).toContain('Great week!'));
  screen.unmount();
  server.setReply('GET /posts', undefined, 502);
  platform.networkStatus.setOnline(false);
  await openFeed(platform);
  expect(await screen.findByText('Great week!')).toBeOnTheScreen();
});

test('only the newest 50 posts are stored', async () => {
  const posts = Array.from({length: 60}, (_, index) => buildPost({id: `post-${index}`}));
  server.setReply('GET /posts', buildPostPage(posts));
  const platform = renderApp();
  await waitFor(() => expect(getStoredText(platform).match(/post-\d+/g)).toHaveLength(50));
});

test.each([
  ['the session ends', () => server.setProblem('GET /me', 401, 'not_signed_in', 'Sign in.')],
  [
    'the user is removed from the team',
    () => server.setReply('GET /me', buildAccount('member', {team: null, membership: null})),
  ],
])('the stored posts are erased when %s', async (_name, revokeAccess) => {
  const platform = await openLoadedFeed();
  await waitFor(() => expect(getStoredText(platform)).toContain('Great week!'));
  revokeAccess();
  await server.emitEvent('team:updated', {teamId: 'team-1'});
  await waitFor(() => expect(getStoredText(platform)).not.toContain('Great week!'));
});

test('deleting a post asks first', async () => {
  server.setReply('GET /me', buildAccount('leader'));
  await openLoadedFeed();
  await pressLabel('Post options');
  await pressText('Delete post');
  await screen.findByText('Delete this post?');
  expect(server.getRequests('DELETE /posts/post-1')).toEqual([]);
});
