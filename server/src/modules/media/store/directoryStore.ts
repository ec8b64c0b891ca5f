import {randomUUID} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {mkdir, open, rename, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {FileStore} from '@tus/file-store';
import pRetry from 'p-retry';
import {ConfigurationError} from '../../../config.ts';
import type {MediaStore} from './MediaStore.ts';

/**
 * A conversion can still be writing when its upload is discarded. The deletion then fails the write
 * with ENOENT, or the write fails the deletion with ENOTEMPTY, and neither is a fault of the disk.
 */
const OVERLAP_RETRY_COUNT = 5;
const OVERLAP_RETRY_DELAY_MS = 20;

function isMissingPathError(error: unknown): boolean {
  return (error as NodeJS.ErrnoException).code === 'ENOENT';
}

async function copyAtomically(sourcePath: string, targetPath: string): Promise<void> {
  const stagingPath = `${targetPath}.${randomUUID()}`;
  await mkdir(path.dirname(targetPath), {recursive: true});
  const stagingFile = await open(stagingPath, 'w');
  try {
    await pipeline(createReadStream(sourcePath), stagingFile.createWriteStream({flush: true}));
    await rename(stagingPath, targetPath);
  } catch (error) {
    await rm(stagingPath, {force: true});
    throw error;
  }
}

export async function createDirectoryStore(rootDirectory: string): Promise<MediaStore> {
  await mkdir(rootDirectory, {recursive: true}).catch((error: Error) => {
    throw new ConfigurationError(`Cannot create MEDIA_DIRECTORY: ${error.message}`);
  });
  const resolveKey = (key: string): string => path.join(rootDirectory, key);

  return {
    uploadStore: new FileStore({directory: rootDirectory}),
    async getSize(key) {
      try {
        return (await stat(resolveKey(key))).size;
      } catch (error) {
        if (isMissingPathError(error)) {
          return undefined;
        }
        throw error;
      }
    },
    async openStream(key, range) {
      return (await open(resolveKey(key))).createReadStream(range);
    },
    writeFile: (key, sourcePath) =>
      pRetry(() => copyAtomically(sourcePath, resolveKey(key)), {
        retries: OVERLAP_RETRY_COUNT,
        minTimeout: OVERLAP_RETRY_DELAY_MS,
        shouldRetry: ({error}) => isMissingPathError(error),
      }),
    deleteDirectory: directory =>
      rm(resolveKey(directory), {
        recursive: true,
        force: true,
        maxRetries: OVERLAP_RETRY_COUNT,
        retryDelay: OVERLAP_RETRY_DELAY_MS,
      }),
  };
}
