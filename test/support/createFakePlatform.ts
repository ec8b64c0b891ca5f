import {FakeBilling} from '../../dev/FakeBilling';
import {FakeKeyboardBridge} from '../../dev/FakeKeyboardBridge';
import {createIncomingLinks} from '../../src/platform/native/incomingLinks';
import {createFakeFileSystem} from './createFakeFileSystem';
import {createFakeAudioRecorder, FakeAudioPlayer} from './fakeAudio';
import {createFakePushCapabilities} from './fakePush';

export function createMemoryStorage() {
  const rows = new Map();
  return {
    rows,
    getItem: async key => rows.get(key) ?? null,
    setItem: async (key, value) => {
      rows.set(key, value);
    },
    removeItem: async key => {
      rows.delete(key);
    },
  };
}

/** Everything in the device's key-value storage, as one string. */
export function getStoredText({keyValueStorage}) {
  return [...keyValueStorage.rows.values()].join('');
}

function createFakeNetworkStatus() {
  let isOnline = true;
  let currentListener;
  return {
    subscribe(listener) {
      currentListener = listener;
      listener(isOnline);
      return () => (currentListener = undefined);
    },
    setOnline(value: boolean) {
      isOnline = value;
      currentListener?.(value);
    },
  };
}

function createFakeTokenStorage(initialToken: string | null) {
  let storedToken = initialToken;
  return {
    getToken: jest.fn(async () => storedToken),
    setToken: jest.fn(async token => (storedToken = token)),
    removeToken: jest.fn(async () => (storedToken = null)),
  };
}

/** Pass the same platform to a second `renderApp` to simulate a restart. */
export function createFakePlatform(token: string | null = 'test-token') {
  const fileSystem = createFakeFileSystem();
  const keyValueStorage = createMemoryStorage();
  return {
    AudioPlayer: FakeAudioPlayer,
    audioRecorder: createFakeAudioRecorder(fileSystem),
    billing: new FakeBilling(),
    clipboard: {setText: jest.fn()},
    filePicker: {
      pickFile: jest.fn(async () => null),
      pickFiles: jest.fn(async () => ({files: [], unreadableNames: []})),
    },
    fileSharing: {
      shareCsvFile: jest.fn(async () => undefined),
      sharePicture: jest.fn(async () => undefined),
    },
    fileSystem,
    incomingLinks: createIncomingLinks(null),
    keyboardBridge: new FakeKeyboardBridge(),
    keyValueStorage,
    ...createFakePushCapabilities(keyValueStorage),
    networkStatus: createFakeNetworkStatus(),
    shareSheet: {shareText: jest.fn(async () => 'completed')},
    PdfViewer: jest.fn(() => null),
    VideoPlayer: jest.fn(() => null),
    tokenStorage: createFakeTokenStorage(token),
    unrevokedTokenStorage: createFakeTokenStorage(null),
  };
}
