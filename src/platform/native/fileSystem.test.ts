import {fileSystem} from './fileSystem';

const mockFiles = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async uri => mockFiles.has(uri),
  read: async (uri, length, position, encoding) =>
    mockFiles.get(uri).toString(encoding, position, position + length),
  readFile: async (uri, encoding) => mockFiles.get(uri).toString(encoding),
  stat: async uri => ({size: mockFiles.get(uri).length}),
  unlink: async uri => mockFiles.delete(uri) || Promise.reject(new Error('ENOENT')),
  writeFile: async (uri, text, encoding) => mockFiles.set(uri, Buffer.from(text, encoding)),
}));

const uri = 'file:///cache/video';

beforeEach(() => {
  mockFiles.clear();
  mockFiles.set(uri, Buffer.from([0, 127, 128, 255, 10]));
});

test('getSize gives the byte count', async () => {
  expect(await fileSystem.getSize(uri)).toBe(5);
});

test('readBytes keeps every byte value', async () => {
  expect([...new Uint8Array(await fileSystem.readBytes(uri))]).toEqual([0, 127, 128, 255, 10]);
});

test('a chunk is a file that holds only its range', async () => {
  const chunk = await fileSystem.readChunk(uri, 1, 4);
  expect(chunk.size).toBe(3);
  expect([...mockFiles.get(chunk.uri)]).toEqual([127, 128, 255]);
});

test('deleting a file deletes its chunk too', async () => {
  await fileSystem.readChunk(uri, 0, 2);
  await fileSystem.deleteFile(uri);
  expect(mockFiles.size).toBe(0);
});

test('deleting a missing file succeeds', async () => {
  await expect(fileSystem.deleteFile('file:///cache/missing')).resolves.toBeUndefined();
});
