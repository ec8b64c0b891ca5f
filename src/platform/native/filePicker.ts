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
import type {FileKind, FilePicker, LocalFile} from '../files';
import {deleteEntries} from './cacheDirectory';
import {fileSystem} from './fileSystem';

type PickedFile = Omit<LocalFile, 'size'>;

/** On Android the photo picker makes up to three copies with this prefix, and reports only one. */
const PICKER_COPY_PREFIX = 'rn_image_picker_lib_temp_';

function pickFromGallery(options: ImageLibraryOptions): Promise<PickedFile | null> {
  return openPhotoPicker(options).finally(() =>
    deleteEntries(CachesDirectoryPath, ({name}) => name.startsWith(PICKER_COPY_PREFIX)),
  );
}

async function openPhotoPicker(options: ImageLibraryOptions): Promise<PickedFile | null> {
  const {didCancel, assets, errorCode, errorMessage} = await launchImageLibrary(options);
  if (didCancel) {
    return null;
  }
  const asset = assets?.[0];
  if (!asset?.uri) {
    throw new Error(`launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`);
  }
  return {name: asset.fileName ?? options.mediaType, uri: await moveToCache(asset.uri)};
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

async function pickDocument(type: string[]): Promise<PickedFile | null> {
  try {
    const [{uri, name}] = await pick({type});
    return {uri: await copyToCache(uri), name: name ?? 'file'};
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

const pickersByKind: Record<FileKind, () => Promise<PickedFile | null>> = {
  // Below a quality of 1, iOS converts HEIC to JPEG.
  image: () => pickFromGallery({mediaType: 'photo', quality: 0.9, maxWidth: 2400, maxHeight: 2400}),
  // The server transcodes, so iOS need not.
  galleryVideo: () => pickFromGallery({mediaType: 'video', assetRepresentationMode: 'current'}),
  video: () => pickDocument([types.video]),
  pdf: () => pickDocument([types.pdf]),
  // File providers label CSV and TSV inconsistently, so a filter would hide valid files.
  spreadsheet: () => pickDocument([types.allFiles]),
};

export const filePicker: FilePicker = {
  async pickFile(kind) {
    const file = await pickersByKind[kind]();
    return file && {...file, size: await fileSystem.getSize(file.uri)};
  },
};
