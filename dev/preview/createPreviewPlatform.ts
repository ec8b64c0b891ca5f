import {createPushService} from '../../src/platform/createPushService';
import {createIncomingLinks} from '../../src/platform/native/incomingLinks';
import type {
  KeyValueStorage,
  NetworkStatus,
  Platform,
  TokenStorage,
} from '../../src/platform/Platform';
import {FakeBilling} from '../FakeBilling';
import {FakeKeyboardBridge} from '../FakeKeyboardBridge';
import {FakePush} from '../FakePush';
import {AudioPlayer} from './AudioPlayer';
import {audioRecorder} from './audioRecorder';
import {filePicker, fileSystem} from './files';
import {fileSharing} from './fileSharing';
import {backgroundFetch, createNotifications} from './notifications';
import {shareSheet} from './shareSheet';
import {PdfViewer, VideoPlayer} from './viewers';

const keyValueStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const networkStatus: NetworkStatus = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), controller);
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

function createTokenStorage(key: string): TokenStorage {
  return {
    getToken: () => keyValueStorage.getItem(key),
    setToken: token => keyValueStorage.setItem(key, token),
    removeToken: () => keyValueStorage.removeItem(key),
  };
}

export function createPreviewPlatform(): Platform {
  return {
    AudioPlayer,
    audioRecorder,
    backgroundFetch,
    billing: new FakeBilling(),
    clipboard: {setText: text => navigator.clipboard.writeText(text)},
    filePicker,
    fileSharing,
    fileSystem,
    incomingLinks: createIncomingLinks(null),
    keyboardBridge: new FakeKeyboardBridge(),
    keyValueStorage,
    networkStatus,
    notifications: createNotifications(),
    push: new FakePush(createPushService(keyValueStorage, 'android')),
    shareSheet,
    PdfViewer,
    VideoPlayer,
    tokenStorage: createTokenStorage('token'),
    unrevokedTokenStorage: createTokenStorage('unrevokedToken'),
  };
}
