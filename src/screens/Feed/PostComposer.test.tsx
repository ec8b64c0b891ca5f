import {act, screen, waitFor} from '@testing-library/react-native';
import {getStoredText} from '../../../test/support/createFakePlatform';
import {buildAccount} from '../../../test/support/fixtures';
import {buildPost, buildPostPage} from '../../../test/support/posts';
import {
  changeAppState,
  fillField,
  pressLabel,
  pressText,
  renderApp,
} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

let platform;
beforeEach(async () => {
  server.setReply('GET /me', buildAccount('leader'));
  server.setReply('GET /posts', buildPostPage([]));
  platform = renderApp();
  await pressLabel('Feed');
  await screen.findByText('No posts yet');
});

async function submitText(text) {
  await pressText('Share an update');
  await fillField('Your update', text);
  await pressLabel('Post to the team');
}

async function recordUntil(durationSec) {
  await pressLabel('Record a voice note');
  await screen.findByLabelText('Stop recording');
  await act(async () => platform.audioRecorder.reportProgress(durationSec));
}

async function refusePermission() {
  platform.audioRecorder.isPermitted = false;
  await pressLabel('Record a voice note');
  await screen.findByText(/microphone is off/);
}

test('a post appears in the feed without a socket event', async () => {
  server.setReply('GET /posts', undefined, 502);
  server.setReply('POST /posts', ({body}) => buildPost(body), 201);
  await submitText(' Well done ');
  expect(await screen.findByText('Well done')).toBeOnTheScreen();
});

test('text over the limit shows its error', async () => {
  await submitText('a'.repeat(1001));
  expect(await screen.findByText(/at most 1,000 characters/)).toBeOnTheScreen();
});

test('a post of 1,000 emoji is within the limit', async () => {
  await submitText('😀'.repeat(1000));
  await screen.findByText(/can't reach Pitchkey/);
  expect((await server.waitForRequest('POST /posts')).body.text).toBe('😀'.repeat(1000));
});

test('a retry sends the same post ID', async () => {
  await submitText('Well done');
  await screen.findByText(/can't reach Pitchkey/);
  const {body} = await server.waitForRequest('POST /posts');
  server.requests.length = 0;
  await pressLabel('Post to the team');
  expect((await server.waitForRequest('POST /posts')).body).toEqual(body);
});

describe('after a lost reply', () => {
  /** The server's posts, by ID. */
  let postsById;
  function servePosting(status) {
    const storePost = ({body}) => (postsById[body.id] = buildPost({...body, authorId: 'user-1'}));
    server.setReply('POST /posts', storePost, status);
  }

  beforeEach(async () => {
    postsById = {};
    servePosting(502);
    await submitText('Call at 8');
    await screen.findByText(/can't reach Pitchkey/);
    servePosting(201);
  });

  async function restartApp() {
    await waitFor(() => expect(getStoredText(platform)).toContain(Object.keys(postsById)[0]));
    await screen.unmountAsync();
    renderApp(platform);
    await pressLabel('Feed');
  }

  async function postEditedText() {
    await fillField('Your update', 'Call at 9');
    await pressLabel('Post to the team');
    await screen.findByText('Call at 9');
  }

  test('an edit and a retry leave one post', async () => {
    await postEditedText();
    expect(Object.values(postsById)).toMatchObject([{text: 'Call at 9'}]);
  });

  test('a restart, an edit and a retry leave one post', async () => {
    await restartApp();
    await pressText('Draft: Call at 8');
    await postEditedText();
    expect(Object.values(postsById)).toMatchObject([{text: 'Call at 9'}]);
  });

  test('a post that turns up in the feed is no longer a draft, and the next is separate', async () => {
    server.setReply('GET /posts', () => buildPostPage(Object.values(postsById)));
    await restartApp();
    await pressText('Share an update');
    await postEditedText();
    expect(Object.values(postsById)).toMatchObject([{text: 'Call at 8'}, {text: 'Call at 9'}]);
  });

  test('discarding says that the team may have the post', async () => {
    await pressLabel('Back');
    expect(await screen.findByText(/may have reached your team/)).toBeOnTheScreen();
  });
});

test('a post that is discarded while it is sent is reported once it arrives', async () => {
  let sendReply;
  const reply = new Promise(resolve => (sendReply = resolve));
  server.setReply('POST /posts', () => reply, 201);
  await submitText('Well done');
  await pressLabel('Back');
  await screen.findByText(/may have reached your team/);
  await pressLabel('Discard');
  sendReply(buildPost());
  expect(await screen.findByText('Your post reached the team.')).toBeOnTheScreen();
});

test('an attached item is posted with the text', async () => {
  server.setReply('POST /posts', ({body}) => buildPost(body), 201);
  await pressText('Share an update');
  await fillField('Your update', 'Send this');
  await pressLabel('Attach an item');
  await pressText('First hello');
  await pressLabel('Post to the team');
  expect(await screen.findByLabelText('Share First hello')).toBeOnTheScreen();
});

test('posting is disabled while recording', async () => {
  await recordUntil(5);
  await fillField('Your update', 'Well done');
  expect(screen.getByLabelText('Post to the team')).toBeDisabled();
});

test('recording stops by itself at three minutes', async () => {
  await recordUntil(180.1);
  await screen.findByLabelText('Play voice note');
  expect(screen.getByText('3:00')).toBeOnTheScreen();
});

test('a recording under a second is refused', async () => {
  await recordUntil(0.3);
  await pressLabel('Stop recording');
  expect(await screen.findByText(/too short/)).toBeOnTheScreen();
});

test('leaving the app stops the recording and keeps it', async () => {
  await recordUntil(12);
  await changeAppState('background');
  expect(await screen.findByLabelText('Play voice note')).toBeOnTheScreen();
});

test('discarding a recording deletes its file', async () => {
  await recordUntil(5);
  await pressLabel('Stop recording');
  await pressLabel('Discard recording');
  await pressLabel('Discard');
  await screen.findByLabelText('Start recording');
  expect(platform.fileSystem.files.size).toBe(0);
});

test('closing the composer releases the microphone', async () => {
  await recordUntil(5);
  await pressLabel('Back');
  await pressLabel('Discard');
  await waitFor(() => expect(platform.audioRecorder.isRecording).toBe(false));
});

test('a refused microphone offers Settings instead of recording', async () => {
  await refusePermission();
  await pressLabel('Open settings');
  expect(platform.audioRecorder.openSettings).toHaveBeenCalled();
  expect(screen.queryByLabelText('Start recording')).not.toBeOnTheScreen();
});

test('allowing the microphone in Settings enables recording again', async () => {
  await refusePermission();
  platform.audioRecorder.isPermitted = true;
  await changeAppState('active');
  expect(await screen.findByLabelText('Start recording')).toBeEnabled();
});

describe('unsaved text', () => {
  beforeEach(async () => {
    await pressText('Share an update');
    await fillField('Your update', 'Well done');
    await waitFor(() => expect(getStoredText(platform)).toContain('Well done'));
  });

  test('is restored after a restart', async () => {
    await screen.unmountAsync();

    renderApp(platform);
    await pressLabel('Feed');
    await pressText('Draft: Well done');

    expect(screen.getByLabelText('Your update')).toHaveDisplayValue('Well done');
  });

  test('is erased when it is discarded', async () => {
    await pressLabel('Back');
    await pressLabel('Discard');
    await waitFor(() => expect(getStoredText(platform)).not.toContain('Well done'));
  });

  test('is erased when it is posted', async () => {
    server.setReply('POST /posts', buildPost(), 201);
    await pressLabel('Post to the team');
    await waitFor(() => expect(getStoredText(platform)).not.toContain('Well done'));
  });
});
