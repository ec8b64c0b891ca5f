import {FakeBilling} from '../../dev/FakeBilling';
import {FakeKeyboardBridge} from '../../dev/FakeKeyboardBridge';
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

/** Pass the same platform to a second `renderApp` to simulate a restart. */
export function createFakePlatform(token: string | null = 'test-token') {
  let storedToken = token;
  const fileSystem = createFakeFileSystem();
  const keyValueStorage = createMemoryStorage();
  return {
    AudioPlayer: FakeAudioPlayer,
    audioRecorder: createFakeAudioRecorder(fileSystem),
    billing: new FakeBilling(),
    clipboard: {setText: jest.fn()},
    filePicker: {pickFile: jest.fn(async () => null)},
    fileSharing: {shareCsvFile: jest.fn(async () => undefined)},
    fileSystem,
    keyboardBridge: new FakeKeyboardBridge(),
    keyValueStorage,
    ...createFakePushCapabilities(keyValueStorage),
    networkStatus: createFakeNetworkStatus(),
    shareSheet: {shareText: jest.fn(async () => undefined)},
    PdfViewer: jest.fn(() => null),
    VideoPlayer: jest.fn(() => null),
    tokenStorage: {
      getToken: async () => storedToken,
      setToken: async value => (storedToken = value),
      removeToken: async () => (storedToken = null),
    },
  };
}
