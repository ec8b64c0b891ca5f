import {unlink} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {deleteCachedFiles, deletePath} from './cacheDirectory';

/** A path that ends with a slash is a directory. */
let mockPaths = new Set();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  TemporaryDirectoryPath: '/tmp',
  exists: async path => mockPaths.has(path),
  readDir: async directoryPath =>
    [...mockPaths]
      .filter(path => path.startsWith(directoryPath))
      .map(path => ({path, name: path.split('/')[2], isFile: () => !path.endsWith('/')})),
  unlink: jest.fn(async path => mockPaths.delete(path) || Promise.reject(new Error('ENOENT'))),
}));

const appPaths = [
  '/cache/library.csv',
  '/cache/download.pdf.tmp',
  '/cache/voice-note-1.m4a',
  '/cache/6F9619FF-8B86-4011-B42D-00C04FC964FF/',
];

test("Android deletes the app's files and the image cache", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockPaths = new Set([...appPaths, '/cache/image_cache/']);
  await deleteCachedFiles();
  expect([...mockPaths]).toEqual([]);
});

test("iOS deletes the app's files and the temporary files, but not the system's caches", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockPaths = new Set([...appPaths, '/tmp/IMG_0001.mov', '/tmp/Inbox/', '/cache/com.apple.dyld/']);
  await deleteCachedFiles();
  expect([...mockPaths]).toEqual(['/cache/com.apple.dyld/']);
});

test('two simultaneous deletions of one path both succeed', async () => {
  mockPaths = new Set(['/cache/video']);
  await expect(
    Promise.all([deletePath('/cache/video'), deletePath('/cache/video')]),
  ).resolves.toHaveLength(2);
});

test('a deletion that leaves the file rejects', async () => {
  mockPaths = new Set(['/cache/video']);
  unlink.mockRejectedValueOnce(new Error('EACCES'));
  await expect(deletePath('/cache/video')).rejects.toThrow('EACCES');
});
