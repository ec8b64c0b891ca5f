import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {KeyboardBridge} from '../keyboard';
import NativeKeyboardBridge from './specs/NativeKeyboardBridge';

const STAGED_CACHE_PATH = `${CachesDirectoryPath}/staged-keyboard-library.json`;

export const keyboardBridge: KeyboardBridge = {
  operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
  setSession: ({serverUrl, userId, token}) =>
    NativeKeyboardBridge.setSession(serverUrl, userId, token),
  clearSession: () => NativeKeyboardBridge.clearSession(),
  // `writeFile` is not atomic, so the native module replaces the file that the keyboard reads.
  async writeLibraryCache(cacheJson) {
    // react-native-fs would first encode the text as Base64 in JavaScript: 2 s for 5,000 items.
    await BlobUtil.fs.writeFile(STAGED_CACHE_PATH, cacheJson, 'utf8');
    await NativeKeyboardBridge.commitLibraryCache(STAGED_CACHE_PATH);
  },
  clearLibraryCache: () => NativeKeyboardBridge.clearLibraryCache(),
  getStatus: () => NativeKeyboardBridge.getStatus(),
  openSettings: () => NativeKeyboardBridge.openSettings(),
};
