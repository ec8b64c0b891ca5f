import BlobUtil from 'react-native-blob-util';
import {keyboardBridge} from './keyboardBridge';
import NativeKeyboardBridge from './specs/NativeKeyboardBridge';

jest.mock('@dr.pogodin/react-native-fs', () => ({CachesDirectoryPath: '/caches'}));
jest.mock('react-native-blob-util', () => ({fs: {writeFile: jest.fn()}}));
jest.mock('./specs/NativeKeyboardBridge', () => ({
  setSession: jest.fn(),
  commitLibraryCache: jest.fn(),
}));

const CACHE_JSON = '{"formatVersion":2}';
const {writeFile} = BlobUtil.fs;

beforeEach(() => jest.clearAllMocks());

test('the session is passed in the order of the native parameters', async () => {
  await keyboardBridge.setSession({token: 'token', userId: 'user', serverUrl: 'url'});

  expect(NativeKeyboardBridge.setSession).toHaveBeenCalledWith('url', 'user', 'token');
});

test('the cache is staged as UTF-8 and then committed', async () => {
  await keyboardBridge.writeLibraryCache(CACHE_JSON);

  const [stagedPath, content, encoding] = writeFile.mock.calls[0];
  expect(content).toBe(CACHE_JSON);
  expect(encoding).toBe('utf8');
  expect(NativeKeyboardBridge.commitLibraryCache).toHaveBeenCalledWith(stagedPath);
});

test('a cache that could not be staged is not committed', async () => {
  writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(keyboardBridge.writeLibraryCache(CACHE_JSON)).rejects.toThrow('ENOSPC');
  expect(NativeKeyboardBridge.commitLibraryCache).not.toHaveBeenCalled();
});
