import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {memoizeByObject} from '../../utils/memoizeByObject';
import type {KeyboardBridge, KeyboardCache} from '../keyboard';
import NativeKeyboardBridge from './specs/NativeKeyboardBridge';

const STAGED_CACHE_PATH = `${CachesDirectoryPath}/staged-keyboard-library.json`;

const serializeItem = memoizeByObject((item: object) => JSON.stringify(item));

/** As `JSON.stringify`, but one edit in a library of 5,000 items serializes one item. */
function serializeCache({items, ...fields}: KeyboardCache): string {
  return `${JSON.stringify(fields).slice(0, -1)},"items":[${items.map(serializeItem).join()}]}`;
}

export const keyboardBridge: KeyboardBridge = {
  operatingSystem: Platform.OS === 'ios' ? 'ios' : 'android',
  setSession: ({serverUrl, userId, token}) =>
    NativeKeyboardBridge.setSession(serverUrl, userId, token),
  clearSession: () => NativeKeyboardBridge.clearSession(),
  // `writeFile` is not atomic, so the native module replaces the file that the keyboard reads.
  async writeLibraryCache(cache) {
    // react-native-fs would first encode the text as Base64 in JavaScript: 2 s for 5,000 items.
    await BlobUtil.fs.writeFile(STAGED_CACHE_PATH, serializeCache(cache), 'utf8');
    await NativeKeyboardBridge.commitLibraryCache(STAGED_CACHE_PATH);
  },
  clearLibraryCache: () => NativeKeyboardBridge.clearLibraryCache(),
  getStatus: () => NativeKeyboardBridge.getStatus(),
  openSettings: () => NativeKeyboardBridge.openSettings(),
};
