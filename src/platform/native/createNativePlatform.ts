import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Platform} from '../Platform';
import {AudioPlayer} from './AudioPlayer';
import {audioRecorder} from './audioRecorder';
import {createBilling} from './billing';
import {clipboard} from './clipboard';
import {filePicker} from './filePicker';
import {fileSharing} from './fileSharing';
import {fileSystem} from './fileSystem';
import {networkStatus} from './networkStatus';
import {shareSheet} from './shareSheet';
import NativeStoreKit from './specs/NativeStoreKit';
import {tokenStorage} from './tokenStorage';
import {PdfViewer, VideoPlayer} from './viewers';

export function createNativePlatform(): Platform {
  return {
    AudioPlayer,
    audioRecorder,
    billing: createBilling(NativeStoreKit),
    clipboard,
    filePicker,
    fileSharing,
    fileSystem,
    keyValueStorage: createAsyncStorage('pitchkey'),
    networkStatus,
    shareSheet,
    tokenStorage,
    PdfViewer,
    VideoPlayer,
  };
}
