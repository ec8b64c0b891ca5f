import {read, readFile, stat, writeFile} from '@dr.pogodin/react-native-fs';
import type {FileSystem} from '../files';
import {deleteCachedFiles, deletePath} from './cacheDirectory';

/** Hermes provides this global, which React Native's types omit. */
declare function atob(base64: string): string;

function getChunkUri(uri: string): string {
  return `${uri}.chunk`;
}

export const fileSystem: FileSystem = {
  getSize: async uri => (await stat(uri)).size,
  async readBytes(uri) {
    const binary = atob(await readFile(uri, 'base64'));
    return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index)).buffer;
  },
  // The native networking layer reads a `{uri}` body itself. Bytes would be encoded in JavaScript.
  async readChunk(uri, start, end) {
    const chunk = {uri: getChunkUri(uri), size: end - start};
    await writeFile(chunk.uri, await read(uri, chunk.size, start, 'base64'), 'base64');
    return chunk;
  },
  async deleteFile(uri) {
    await Promise.all([deletePath(uri), deletePath(getChunkUri(uri))]);
  },
  deleteCachedFiles,
};
