/** Files in memory. `addFile` returns what the picker would for that file. */
export function createFakeFileSystem() {
  const files = new Map<string, Buffer>();

  function getContent(uri: string) {
    if (!files.has(uri)) {
      throw new Error(`No file at uri ${uri}`);
    }
    return files.get(uri);
  }

  return {
    files,
    addFile(name: string, content: string | Buffer) {
      const uri = `file:///cache/${name}`;
      files.set(uri, Buffer.from(content));
      return {uri, name, size: getContent(uri).length};
    },
    getSize: async uri => getContent(uri).length,
    readBytes: async uri => new Uint8Array(getContent(uri)).buffer,
    readChunk: jest.fn(async (uri, start, end) =>
      Object.assign(getContent(uri).subarray(start, end), {size: end - start}),
    ),
    deleteCachedFiles: async () => files.clear(),
    deleteFile: async uri => {
      files.delete(uri);
    },
  };
}
