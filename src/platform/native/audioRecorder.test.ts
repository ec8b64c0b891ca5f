import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import Sound from 'react-native-nitro-sound';
import {request} from 'react-native-permissions';
import {audioRecorder} from './audioRecorder';

jest.mock('@dr.pogodin/react-native-fs', () => ({CachesDirectoryPath: '/cache'}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-nitro-sound', () => ({
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  startRecorder: jest.fn(),
  stopRecorder: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
])('the permission status %s resolves to %s', async (status, isAllowed) => {
  request.mockResolvedValueOnce(status);
  expect(await audioRecorder.requestPermission()).toBe(isAllowed);
});

test('a recording is written to the cache directory', async () => {
  await audioRecorder.startRecording(jest.fn());
  expect(Sound.startRecorder.mock.calls[0][0]).toMatch(/^\/cache\/voice-note-.+\.m4a$/);
});

test('a recording starts without audio options, which optimized iOS builds corrupt', async () => {
  await audioRecorder.startRecording(jest.fn());
  expect(Sound.startRecorder.mock.calls[0][1]).toBeUndefined();
});

test.each([
  [-160, 0],
  [-25, 0.5],
  [3, 1],
])('metering of %d dB is reported as level %d', async (currentMetering, level) => {
  const onProgress = jest.fn();
  await audioRecorder.startRecording(onProgress);
  Sound.addRecordBackListener.mock.calls[0][0]({currentPosition: 1500, currentMetering});
  expect(onProgress).toHaveBeenCalledWith({durationSec: 1.5, level});
});

test('a failed start does not keep the screen awake', async () => {
  Sound.startRecorder.mockRejectedValueOnce(new Error('The microphone is busy'));
  await expect(audioRecorder.startRecording(jest.fn())).rejects.toThrow('busy');
  expect(activateKeepAwake).not.toHaveBeenCalled();
});

test('a failed stop lets the screen sleep again', async () => {
  Sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));
  await expect(audioRecorder.stopRecording()).rejects.toThrow('stop failed');
  expect(deactivateKeepAwake).toHaveBeenCalled();
});
