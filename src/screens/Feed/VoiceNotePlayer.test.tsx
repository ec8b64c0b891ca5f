import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildAccount} from '../../../test/support/fixtures';
import {buildPost, buildPostPage, buildVoicePost} from '../../../test/support/posts';
import {pressLabel, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

function allowMediaUrls() {
  server.setReply('POST /media-urls', ({body}) => ({
    url: `https://pitchkey.example${body.path}`,
    expiresAt: '2099-01-01T00:00:00Z',
  }));
}

let platform;
beforeEach(async () => {
  allowMediaUrls();
  server.setReply('GET /me', buildAccount('leader'));
  server.setReply('GET /posts', buildPostPage([buildVoicePost('first'), buildVoicePost('second')]));
  platform = renderApp();
  await pressLabel('Feed');
  await screen.findAllByLabelText('Play voice note');
});

function pressPlay() {
  fireEvent.press(screen.getAllByLabelText('Play voice note')[0]);
}

/** Plays the first note that is not playing, up to `positionSec`. */
async function playNextNote(positionSec = 8) {
  pressPlay();
  fireEvent(await screen.findByTestId('audio-player'), 'progress', positionSec);
}

function getPlayerProps() {
  return screen.getByTestId('audio-player').props;
}

function queryPlayer() {
  return screen.queryByTestId('audio-player', {includeHiddenElements: true});
}

function getSlider() {
  return screen.getAllByLabelText('Position in voice note')[0];
}

test('a note loads nothing before it is played', () => {
  expect(server.getRequests('POST /media-urls')).toEqual([]);
});

test('a playing note shows its position', async () => {
  await playNextNote(8.4);
  expect(screen.getByText('0:08 / 0:20')).toBeOnTheScreen();
});

test('a playing note can be paused', async () => {
  await playNextNote();
  await pressLabel('Pause voice note');
  expect(getPlayerProps().isPaused).toBe(true);
});

test('playing another note stops the first', async () => {
  await playNextNote();
  await playNextNote();
  expect(getPlayerProps().uri).toBe('https://pitchkey.example/files/second');
});

test('a note resumes where another one stopped it', async () => {
  await playNextNote(8);
  await playNextNote(2);
  await playNextNote();
  expect(getPlayerProps().seekTarget).toEqual({positionSec: 8});
});

test('a finished note returns to its start', async () => {
  await playNextNote(20);
  fireEvent(screen.getByTestId('audio-player'), 'end');
  expect(screen.getAllByText('0:20')).toHaveLength(2);
});

test('a drag past the end of the waveform seeks to the end', async () => {
  await playNextNote();
  fireEvent(getSlider(), 'layout', {nativeEvent: {layout: {width: 200}}});
  fireEvent(getSlider(), 'responderGrant', {nativeEvent: {pageX: 130, locationX: 50}});
  fireEvent(getSlider(), 'responderRelease', {nativeEvent: {pageX: 350}});
  expect(getPlayerProps().seekTarget).toEqual({positionSec: 20});
});

test('a screen reader seeks in steps of five seconds', async () => {
  await playNextNote(8);
  fireEvent(getSlider(), 'accessibilityAction', {nativeEvent: {actionName: 'decrement'}});
  expect(getPlayerProps().seekTarget).toEqual({positionSec: 3});
});

test('a note whose URL failed to load plays on the next press', async () => {
  server.setReply('POST /media-urls', undefined, 502);
  pressPlay();
  await screen.findByText(/didn't play/);
  allowMediaUrls();
  pressPlay();
  expect(await screen.findByTestId('audio-player')).toHaveProp('isPaused', false);
});

test('a note whose URL failed to load plays after another note', async () => {
  server.setReply('POST /media-urls', undefined, 502);
  pressPlay();
  await screen.findByText(/didn't play/);
  allowMediaUrls();
  fireEvent.press(screen.getAllByLabelText('Play voice note')[1]);
  await screen.findByTestId('audio-player');
  await playNextNote();
  expect(getPlayerProps().uri).toBe('https://pitchkey.example/files/first');
});

test('a note that failed does not start by itself when the connection returns', async () => {
  server.setReply('POST /media-urls', undefined, 502);
  pressPlay();
  await screen.findByText(/didn't play/);
  allowMediaUrls();
  act(() => platform.networkStatus.setOnline(false));
  act(() => platform.networkStatus.setOnline(true));
  expect(screen.queryByLabelText('Pause voice note')).not.toBeOnTheScreen();
});

test('a playback error is shown', async () => {
  await playNextNote();
  fireEvent(screen.getByTestId('audio-player'), 'error');
  expect(screen.getByText(/didn't play/)).toBeOnTheScreen();
});

test('a note that hangs gives up, and says so', async () => {
  await playNextNote();
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  fireEvent(screen.getByTestId('audio-player'), 'progress', 9);
  act(() => jest.advanceTimersByTime(15_000));
  jest.useRealTimers();
  expect(screen.getByText(/didn't play/)).toBeOnTheScreen();
});

test('a note keeps playing when a refresh no longer holds its post', async () => {
  await playNextNote(8);
  server.setReply('GET /posts', buildPostPage([buildPost({id: 'newer', text: 'Newer'})]));
  server.disconnectSockets();
  await screen.findByText('Newer');
  expect(getPlayerProps().isPaused).toBe(false);
  expect(screen.getByText('0:08 / 0:20')).toBeOnTheScreen();
});

test('a note on Home keeps playing when a post arrives', async () => {
  await pressLabel('Home');
  await playNextNote(8);
  const post = buildPost({id: 'newer', createdAt: '2100-01-01T00:00:00Z'});
  server.setReply('GET /posts', buildPostPage([post, buildVoicePost('first')]));
  await server.emitEvent('feed:post', post);
  await screen.findByLabelText('Feed, 1 unread');
  expect(getPlayerProps().isPaused).toBe(false);
});

test('a deleted note stops', async () => {
  await playNextNote();
  await server.emitEvent('feed:deleted', {postId: 'first'});
  await waitFor(() => expect(queryPlayer()).not.toBeOnTheScreen());
});

test('leaving the tab stops playback', async () => {
  await playNextNote();
  await pressLabel('Shares');
  await waitFor(() => expect(queryPlayer()).not.toBeOnTheScreen());
});

test('recording stops playback', async () => {
  await playNextNote();
  await pressLabel('Record a voice note');
  await screen.findByLabelText('Stop recording');
  expect(queryPlayer()).not.toBeOnTheScreen();
});
