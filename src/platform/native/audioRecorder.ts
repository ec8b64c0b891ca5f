import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {Platform} from 'react-native';
import Sound from 'react-native-nitro-sound';
import {check, openSettings, PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {v4 as generateUuid} from 'uuid';
import type {AudioRecorder} from '../audio';

const PROGRESS_INTERVAL_SEC = 0.1;
/** Metering is in decibels below full scale. Anything quieter than this shows as silence. */
const SILENCE_DB = -50;

const microphonePermission =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;

export const audioRecorder: AudioRecorder = {
  hasPermission: async () => (await check(microphonePermission)) === RESULTS.GRANTED,
  requestPermission: async () => (await request(microphonePermission)) === RESULTS.GRANTED,
  openSettings: () => openSettings('application'),

  async startRecording(onProgress) {
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    Sound.addRecordBackListener(({currentPosition, currentMetering = SILENCE_DB}) =>
      onProgress({
        durationSec: currentPosition / 1000,
        level: Math.min(1, Math.max(0, 1 - currentMetering / SILENCE_DB)),
      }),
    );
    const path = `${CachesDirectoryPath}/voice-note-${generateUuid()}.m4a`;
    // No audio options: optimized iOS builds read their fields wrongly, set or not
    // (https://github.com/margelo/nitro/issues/1319). The default is AAC at 192 kbit/s, so three
    // minutes take about 4.3 MB.
    await Sound.startRecorder(path, undefined, true);
    activateKeepAwake();
  },

  stopRecording() {
    deactivateKeepAwake();
    Sound.removeRecordBackListener();
    return Sound.stopRecorder();
  },
};
