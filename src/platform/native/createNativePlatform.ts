import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform as System} from 'react-native';
import {createPushService} from '../createPushService';
import type {Platform} from '../Platform';
import {AudioPlayer} from './AudioPlayer';
import {audioRecorder} from './audioRecorder';
import {backgroundFetch} from './backgroundFetch';
import {createBilling} from './billing';
import {clipboard} from './clipboard';
import {filePicker} from './filePicker';
import {fileSharing} from './fileSharing';
import {fileSystem} from './fileSystem';
import {createIncomingLinks} from './incomingLinks';
import {keyboardBridge} from './keyboardBridge';
import {networkStatus} from './networkStatus';
import {createNotifications} from './notifications';
import {createShareSheet} from './shareSheet';
import NativeIncomingLinks from './specs/NativeIncomingLinks';
import NativeShareChooser from './specs/NativeShareChooser';
import NativeStoreKit from './specs/NativeStoreKit';
import {tokenStorage, unrevokedTokenStorage} from './tokenStorage';
import {PdfViewer, VideoPlayer} from './viewers';

export function createNativePlatform(): Platform {
  const keyValueStorage = createAsyncStorage('pitchkey');
  return {
    AudioPlayer,
    audioRecorder,
    backgroundFetch,
    billing: createBilling(NativeStoreKit),
    clipboard,
    filePicker,
    fileSharing,
    fileSystem,
    incomingLinks: createIncomingLinks(NativeIncomingLinks),
    keyboardBridge,
    keyValueStorage,
    networkStatus,
    notifications: createNotifications(),
    push: createPushService(keyValueStorage, System.OS === 'ios' ? 'ios' : 'android'),
    shareSheet: createShareSheet(NativeShareChooser),
    tokenStorage,
    unrevokedTokenStorage,
    PdfViewer,
    VideoPlayer,
  };
}
