import type {FileKind, FilePicker, FileSystem} from '../../src/platform/files';

/** Picked files are copied to the origin's private file system, so that they outlast a reload. */
const URI_PREFIX = 'opfs:';

const ACCEPTED_TYPES: Record<FileKind, string> = {
  image: 'image/*',
  galleryVideo: 'video/*',
  video: 'video/*',
  pdf: 'application/pdf',
  spreadsheet: '.csv,.tsv,.txt,.xlsx',
};

/** `uri` is a picked file's, or the `blob:` URL of a recording or a picture. */
async function openBlob(uri: string): Promise<Blob> {
  if (!uri.startsWith(URI_PREFIX)) {
    return (await fetch(uri)).blob();
  }
  const directory = await navigator.storage.getDirectory();
  return (await directory.getFileHandle(uri.slice(URI_PREFIX.length))).getFile();
}

async function storeCopy(file: File): Promise<string> {
  const directory = await navigator.storage.getDirectory();
  const handle = await directory.getFileHandle(crypto.randomUUID(), {create: true});
  await file.stream().pipeTo(await handle.createWritable());
  return URI_PREFIX + handle.name;
}

export const fileSystem: FileSystem = {
  getSize: async uri => (await openBlob(uri)).size,
  readBytes: async uri => (await openBlob(uri)).arrayBuffer(),
  readChunk: async (uri, start, end) => (await openBlob(uri)).slice(start, end),
  async deleteFile(uri) {
    const directory = await navigator.storage.getDirectory();
    await directory.removeEntry(uri.slice(URI_PREFIX.length)).catch(() => undefined);
  },
  async deleteCachedFiles() {
    const directory = await navigator.storage.getDirectory();
    for await (const name of directory.keys()) {
      await fileSystem.deleteFile(URI_PREFIX + name);
    }
  },
};

export const filePicker: FilePicker = {
  async pickFile(kind) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = ACCEPTED_TYPES[kind];
    await new Promise(resolve => {
      input.onchange = resolve;
      input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    if (!file) {
      return null;
    }
    // The editor displays a picture from its URI, which an `<img>` must be able to load.
    const uri = kind === 'image' ? URL.createObjectURL(file) : await storeCopy(file);
    return {uri, name: file.name, size: file.size};
  },
};
