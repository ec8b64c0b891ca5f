import {randomUUID} from 'node:crypto';
import {createReadStream, createWriteStream} from 'node:fs';
import {mkdir, open, rename, rm, stat} from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {FileStore} from '@tus/file-store';
import {ConfigurationError} from '../../../config.ts';
import type {MediaStore} from './MediaStore.ts';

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
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return undefined;
        }
        throw error;
      }
    },
    async openStream(key, range) {
      return (await open(resolveKey(key))).createReadStream(range);
    },
    async writeFile(key, sourcePath) {
      const targetPath = resolveKey(key);
      const stagingPath = `${targetPath}.${randomUUID()}`;
      await mkdir(path.dirname(targetPath), {recursive: true});
      await pipeline(createReadStream(sourcePath), createWriteStream(stagingPath, {flush: true}));
      await rename(stagingPath, targetPath);
    },
    deleteDirectory: directory => rm(resolveKey(directory), {recursive: true, force: true}),
  };
}
