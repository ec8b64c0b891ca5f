import {View} from 'react-native';

/** Tests read its props, and fire its events, through the test ID. */
export function FakeAudioPlayer(props) {
  return <View testID="audio-player" {...props} />;
}

/** `reportProgress` stands for the time that passes while it records. */
export function createFakeAudioRecorder(fileSystem) {
  return {
    isPermitted: true,
    isRecording: false,
    reportProgress: undefined,
    openSettings: jest.fn(async () => undefined),
    async hasPermission() {
      return this.isPermitted;
    },
    async requestPermission() {
      return this.isPermitted;
    },
    async startRecording(onProgress) {
      this.isRecording = true;
      this.reportProgress = durationSec => onProgress({durationSec, level: 0.5});
    },
    async stopRecording() {
      this.isRecording = false;
      return fileSystem.addFile('voice-note.m4a', 'audio').uri;
    },
  };
}
