import {
  CachesDirectoryPath,
  exists,
  read,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type {FileSystem} from '../files';

/** Hermes provides this global, which React Native's types omit. */
declare function atob(base64: string): string;

/** `fileSharing` and `PdfViewer` write these to the root of the cache directory. */
const DOCUMENT_NAME_PATTERN = /\.(csv|pdf)$/;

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
    for (const fileUri of [uri, getChunkUri(uri)]) {
      if (await exists(fileUri)) {
        await unlink(fileUri);
      }
    }
  },

  async deleteCachedDocuments() {
    const names = await readdir(CachesDirectoryPath);
    const documentNames = names.filter(name => DOCUMENT_NAME_PATTERN.test(name));
    await Promise.all(documentNames.map(name => unlink(`${CachesDirectoryPath}/${name}`)));
  },
};
