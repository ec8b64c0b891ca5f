import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import type {Platform} from '../Platform';
import {billing} from './billing';
import {filePicker} from './filePicker';
import {fileSystem} from './fileSystem';
import {networkStatus} from './networkStatus';
import {shareSheet} from './shareSheet';
import {tokenStorage} from './tokenStorage';

export function createNativePlatform(): Platform {
  return {
    billing,
    clipboard: {setText: text => Clipboard.setString(text)},
    filePicker,
    fileSystem,
    keyValueStorage: createAsyncStorage('pitchkey'),
    networkStatus,
    shareSheet,
    tokenStorage,
  };
}
