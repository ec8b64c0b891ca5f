import {CachesDirectoryPath, writeFile} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import type {KeyboardBridge} from '../keyboard';
import NativeKeyboardBridge from './specs/NativeKeyboardBridge';

const STAGED_CACHE_PATH = `${CachesDirectoryPath}/staged-keyboard-library.json`;

export const keyboardBridge: KeyboardBridge = {
  operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
  setSession: ({serverUrl, userId, token}) =>
    NativeKeyboardBridge.setSession(serverUrl, userId, token),
  clearSession: () => NativeKeyboardBridge.clearSession(),
  // `writeFile` is not atomic, so the native module replaces the file that the keyboard reads.
  async writeLibraryCache(cache) {
    await writeFile(STAGED_CACHE_PATH, JSON.stringify(cache), 'utf8');
    await NativeKeyboardBridge.commitLibraryCache(STAGED_CACHE_PATH);
  },
  clearLibraryCache: () => NativeKeyboardBridge.clearLibraryCache(),
  getStatus: () => NativeKeyboardBridge.getStatus(),
  openSettings: () => NativeKeyboardBridge.openSettings(),
};
