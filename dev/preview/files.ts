import type {
  FileKind,
  FilePicker,
  FileSource,
  FileSystem,
  LocalFile,
} from '../../src/platform/files';

/**
 * Picked files are copied to the origin's private file system, so that they outlast a reload.
 * Chromium serves that file system under this prefix, so an `<img>` can show a picked picture.
 */
const URI_PREFIX = `filesystem:${location.origin}/temporary/`;

const ACCEPTED_TYPES: Record<FileKind | FileSource, string> = {
  image: 'image/*',
  galleryVideo: 'video/*',
  video: 'video/*',
  pdf: 'application/pdf',
  spreadsheet: '.csv,.tsv,.txt,.xlsx',
  pictures: 'image/*,.heic',
  galleryMedia: 'image/*,.heic,video/*',
  documents: 'image/*,.heic,video/*,application/pdf',
};

/** `uri` is a picked file's, or the `blob:` URL of a recording. */
async function openBlob(uri: string): Promise<Blob> {
  if (!uri.startsWith(URI_PREFIX)) {
    return (await fetch(uri)).blob();
  }
  const directory = await navigator.storage.getDirectory();
  return (await directory.getFileHandle(uri.slice(URI_PREFIX.length))).getFile();
}

async function storeCopy(file: File): Promise<LocalFile> {
  const directory = await navigator.storage.getDirectory();
  const handle = await directory.getFileHandle(crypto.randomUUID(), {create: true});
  await file.stream().pipeTo(await handle.createWritable());
  return {uri: URI_PREFIX + handle.name, name: file.name, size: file.size, contentType: file.type};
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

async function openFileDialog(acceptedTypes: string, multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', accept: acceptedTypes, multiple});
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  return Array.from(input.files ?? []);
}

export const filePicker: FilePicker = {
  async pickFile(kind) {
    const [file] = await openFileDialog(ACCEPTED_TYPES[kind], false);
    return file ? storeCopy(file) : null;
  },
  async pickFiles(source) {
    const files = await openFileDialog(ACCEPTED_TYPES[source], true);
    return {files: await Promise.all(files.map(storeCopy)), unreadableNames: []};
  },
};
