import {
  CachesDirectoryPath,
  exists,
  readDir,
  TemporaryDirectoryPath,
  unlink,
  type ReadDirResItemT as DirectoryEntry,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {validate as isUuid} from 'uuid';

/** Deletes a file or a directory. It succeeds if `path` is missing, or if another call deletes it. */
export async function deletePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

export async function deleteEntries(
  directoryPath: string,
  shouldDelete: (entry: DirectoryEntry) => boolean = () => true,
): Promise<void> {
  const entries = await readDir(directoryPath);
  await Promise.all(entries.filter(shouldDelete).map(({path}) => deletePath(path)));
}

export async function deleteCachedFiles(): Promise<void> {
  if (Platform.OS === 'android') {
    // This includes the image cache. Android itself may empty the directory while the app runs.
    await deleteEntries(CachesDirectoryPath);
  } else {
    await Promise.all([
      // The document picker names its directories by UUID. The others are in use by the system, and
      // hold no media, because AppDelegate.swift keeps HTTP responses in memory only.
      deleteEntries(CachesDirectoryPath, entry => entry.isFile() || isUuid(entry.name)),
      deleteEntries(TemporaryDirectoryPath),
    ]);
  }
}
