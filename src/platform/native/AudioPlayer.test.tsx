import {fireEvent, render, screen} from '@testing-library/react-native';
import {AudioPlayer} from './AudioPlayer';

const mockSeek = jest.fn();

jest.mock('@sayem314/react-native-keep-awake', () => () => null);
jest.mock('react-native-video', () => {
  const {useImperativeHandle} = require('react');
  const {View} = require('react-native');
  return function Video({ref, ...props}) {
    useImperativeHandle(ref, () => ({seek: mockSeek}));
    return <View testID="video" {...props} />;
  };
});

function renderPlayer() {
  const props = {
    uri: 'https://pitchkey.example/audio.m4a',
    isPaused: false,
    seekTarget: {positionSec: 8},
    onProgress: jest.fn(),
    onInterrupt: jest.fn(),
  };
  render(<AudioPlayer {...props} />);
  return props;
}

function emitEvent(name, payload?) {
  fireEvent(screen.getByTestId('video'), name, payload);
}

beforeEach(() => mockSeek.mockClear());

test('playback waits for the file to load', () => {
  renderPlayer();
  expect(screen.getByTestId('video')).toHaveProp('paused', true);
  emitEvent('load');
  expect(screen.getByTestId('video')).toHaveProp('paused', false);
});

test('the player seeks on load and for each new target, not on every render', () => {
  const props = renderPlayer();
  emitEvent('load');
  screen.rerender(<AudioPlayer {...props} isPaused />);
  screen.rerender(<AudioPlayer {...props} seekTarget={{positionSec: 3}} />);
  expect(mockSeek.mock.calls).toEqual([[8], [3]]);
});

test('progress is reported in seconds', () => {
  const {onProgress} = renderPlayer();
  emitEvent('progress', {currentTime: 4.2});
  expect(onProgress).toHaveBeenCalledWith(4.2);
});

test.each([
  ['losing audio focus interrupts playback', false, 1],
  ['gaining audio focus does not interrupt playback', true, 0],
])('%s', (_name, hasAudioFocus, expectedCallCount) => {
  const {onInterrupt} = renderPlayer();
  emitEvent('audioFocusChanged', {hasAudioFocus});
  expect(onInterrupt).toHaveBeenCalledTimes(expectedCallCount);
});
