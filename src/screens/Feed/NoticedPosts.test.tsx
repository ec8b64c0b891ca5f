import {act, screen, waitFor} from '@testing-library/react-native';
import {createFakePlatform} from '../../../test/support/createFakePlatform';
import {buildAccount} from '../../../test/support/fixtures';
import {buildPost, buildPostPage} from '../../../test/support/posts';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {startPush} from '../../services/push/push';

const newPost = buildPost({id: 'post-2', text: 'Great news!', createdAt: '2027-01-05T12:00:00Z'});
const message = {
  id: 'post_2',
  postId: 'post-2',
  authorId: 'user-2',
  title: 'Jordan posted',
  body: '',
};

function servePosts(overrides = {}, posts = [newPost, buildPost()]) {
  server.setReply('GET /posts', buildPostPage(posts, null, overrides));
}

async function openLeaderFeed(overrides?) {
  server.setReply('GET /me', buildAccount('leader'));
  servePosts(overrides, [buildPost()]);
  renderApp();
  await pressLabel('Feed');
  await screen.findByLabelText('Post options');
}

function renderWithPush() {
  const platform = createFakePlatform();
  startPush({platform, apiBaseUrl: server.url});
  return renderApp(platform);
}

test('the tab counts unread posts until the feed is opened, where they stay marked as new', async () => {
  servePosts({seenUntil: buildPost().createdAt});
  server.setReply('PUT /posts/post-2/view', () => servePosts({seenUntil: newPost.createdAt}), 204);
  renderApp();
  await pressLabel('Feed, 1 unread');
  await screen.findByLabelText('Feed');
  expect(screen.getAllByText('New')).toHaveLength(1);
});

test("one's own post is not unread", async () => {
  servePosts({seenUntil: '2027-01-01T00:00:00Z'}, [{...newPost, authorId: 'user-1'}, buildPost()]);
  renderApp();
  expect(await screen.findByLabelText('Feed, 1 unread')).toBeOnTheScreen();
});

test('a pinned post comes first, once', async () => {
  servePosts({pinnedPost: buildPost({isPinned: true})});
  renderApp();
  await pressLabel('Feed');
  await screen.findByText('Pinned');
  expect(screen.getAllByText(/^Great/).map(text => text.props.children.toString())).toEqual([
    'Great week!',
    'Great news!',
  ]);
});

test('pinning another post moves the pin', async () => {
  servePosts({pinnedPost: buildPost({isPinned: true})});
  renderApp();
  await pressLabel('Feed');
  await screen.findByText('Pinned');
  servePosts({pinnedPost: {...newPost, isPinned: true}});
  await server.emitEvent('feed:updated', {...newPost, isPinned: true});
  await waitFor(() => expect(screen.getAllByText(/^Great/)[0]).toHaveTextContent('Great news!'));
  expect(screen.getAllByText('Pinned')).toHaveLength(1);
});

test('an attached item opens for sharing', async () => {
  servePosts({}, [buildPost({itemId: 'item-1'})]);
  renderApp();
  await pressLabel('Feed');
  await pressLabel('Share First hello');
  expect(await screen.findByLabelText('Share')).toBeOnTheScreen();
});

test('a leader sees how many have seen a post', async () => {
  await openLeaderFeed({viewerCounts: {'post-1': 1200}});
  expect(await screen.findByText('Seen by 1,200 people')).toBeOnTheScreen();
});

test("a leader edits a post's text", async () => {
  await openLeaderFeed();
  server.setReply('PATCH /posts/post-1', ({body}) => {
    const post = buildPost({...body, editedAt: newPost.createdAt});
    servePosts({}, [post]);
    return post;
  });
  await pressLabel('Post options');
  await pressText('Edit text');
  await fillField('Your update', 'Great month!');
  await pressLabel('Save');
  await screen.findByText(/Edited$/);
  expect(screen.getByText('Great month!')).toBeOnTheScreen();
});

test('a member turns notifications of posts off', async () => {
  servePosts();
  server.setReply(
    'PATCH /membership',
    ({body}) => {
      const account = buildAccount();
      server.setReply('GET /me', {...account, membership: {...account.membership, ...body}});
    },
    204,
  );
  renderApp();
  await pressLabel('Feed');
  await pressLabel('Turn off notifications of new posts');
  expect(await screen.findByLabelText('Turn on notifications of new posts')).toBeOnTheScreen();
});

test('a post notifies everyone but its author', async () => {
  const {notifications} = renderWithPush();
  await screen.findByLabelText('Feed');
  await server.emitEvent('push:post', {...message, id: 'post_1', authorId: 'user-1'});
  await server.emitEvent('push:post', message);
  await waitFor(() => expect(notifications.showMessage.mock.calls).toEqual([[message]]));
});

test("a tap on a post's notification opens the feed", async () => {
  servePosts();
  const {notifications} = renderWithPush();
  await screen.findByLabelText('Feed');
  const [reportPress] = notifications.onPress.mock.lastCall;
  act(() => reportPress({postId: 'post-2'}));
  expect(await screen.findByText('Great week!')).toBeOnTheScreen();
});
