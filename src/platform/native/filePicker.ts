import {CachesDirectoryPath, moveFile} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {launchImageLibrary, type ImageLibraryOptions} from 'react-native-image-picker';
import {v4 as generateUuid} from 'uuid';
import type {FileKind, FilePicker, FileSource, LocalFile} from '../files';
import {deleteEntries} from './cacheDirectory';
import {fileSystem} from './fileSystem';

type PickedFile = Omit<LocalFile, 'size'>;
type CopyResult = {name: string; file: LocalFile} | {name: string; error: unknown};

/** On Android the photo picker makes up to three copies with this prefix, and reports only one. */
const PICKER_COPY_PREFIX = 'rn_image_picker_lib_temp_';

/** Below a quality of 1, iOS converts HEIC to JPEG. */
const PHOTO_OPTIONS = {quality: 0.9, maxWidth: 2400, maxHeight: 2400} as const;
/** The server transcodes, so iOS need not. */
const VIDEO_OPTIONS = {assetRepresentationMode: 'current'} as const;

/** Copies one file at a time. A failure affects only its own result. */
async function copyFiles(
  pickedFiles: PickedFile[],
  copyFile: (uri: string) => Promise<string>,
): Promise<CopyResult[]> {
  const results: CopyResult[] = [];
  for (const pickedFile of pickedFiles) {
    const {name} = pickedFile;
    try {
      const uri = await copyFile(pickedFile.uri);
      results.push({name, file: {...pickedFile, uri, size: await fileSystem.getSize(uri)}});
    } catch (error) {
      results.push({name, error});
    }
  }
  return results;
}

function pickFromGallery(options: ImageLibraryOptions): Promise<CopyResult[]> {
  return openPhotoPicker(options).finally(() =>
    deleteEntries(CachesDirectoryPath, ({name}) => name.startsWith(PICKER_COPY_PREFIX)),
  );
}

async function openPhotoPicker(options: ImageLibraryOptions): Promise<CopyResult[]> {
  const {didCancel, assets, errorCode, errorMessage} = await launchImageLibrary(options);
  if (didCancel) {
    return [];
  }
  if (!assets) {
    throw new Error(`launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`);
  }
  const pickedFiles = assets.map(({uri = '', fileName, type}) => ({
    uri,
    name: fileName ?? options.mediaType,
    contentType: type,
  }));
  return copyFiles(pickedFiles, moveToCache);
}

/**
 * `uri` is the photo picker's copy. On iOS a video keeps its file name, so two picks can get the same
 * URI. It is also percent-encoded, which react-native-fs does not decode.
 */
async function moveToCache(uri: string): Promise<string> {
  const extension = /\.\w+$/.exec(uri)?.[0] ?? '';
  const cacheUri = `file://${CachesDirectoryPath}/${generateUuid()}${extension}`;
  await moveFile(decodeURIComponent(uri), cacheUri);
  return cacheUri;
}

/** A `content://` URI is readable only until the app restarts. */
async function copyToCache(uri: string): Promise<string> {
  // A generated name needs no percent-encoding, which react-native-fs would not decode.
  const file = {uri, fileName: generateUuid()};
  const [copy] = await keepLocalCopy({files: [file], destination: 'cachesDirectory'});
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return copy.localUri;
}

async function pickDocuments(type: string[], allowMultiSelection = false): Promise<CopyResult[]> {
  try {
    const pickedFiles = (await pick({type, allowMultiSelection})).map(document => ({
      uri: document.uri,
      name: document.name ?? 'file',
      contentType: document.type ?? undefined,
    }));
    return await copyFiles(pickedFiles, copyToCache);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}

const pickersByKind: Record<FileKind, () => Promise<CopyResult[]>> = {
  image: () => pickFromGallery({mediaType: 'photo', ...PHOTO_OPTIONS}),
  galleryVideo: () => pickFromGallery({mediaType: 'video', ...VIDEO_OPTIONS}),
  video: () => pickDocuments([types.video]),
  pdf: () => pickDocuments([types.pdf]),
  // File providers label CSV and TSV inconsistently, so a filter would hide valid files.
  spreadsheet: () => pickDocuments([types.allFiles]),
};

const pickersBySource: Record<FileSource, (selectionLimit: number) => Promise<CopyResult[]>> = {
  pictures: selectionLimit =>
    pickFromGallery({mediaType: 'photo', selectionLimit, ...PHOTO_OPTIONS}),
  galleryMedia: selectionLimit =>
    pickFromGallery({mediaType: 'mixed', selectionLimit, ...PHOTO_OPTIONS, ...VIDEO_OPTIONS}),
  documents: () => pickDocuments([types.video, types.pdf, types.images], true),
};

export const filePicker: FilePicker = {
  async pickFile(kind) {
    const [result] = await pickersByKind[kind]();
    if (result && 'error' in result) {
      throw result.error;
    }
    return result?.file ?? null;
  },
  async pickFiles(source, maxCount) {
    const results = await pickersBySource[source](maxCount);
    return {
      files: results.flatMap(result => ('file' in result ? result.file : [])),
      unreadableNames: results.flatMap(result => ('error' in result ? result.name : [])),
    };
  },
};
