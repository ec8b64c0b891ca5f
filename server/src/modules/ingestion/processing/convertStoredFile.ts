import {createWriteStream} from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import type {Dependencies} from '../../../dependencies.ts';
import {createStorageError} from '../../media/errors.ts';
import {withTemporaryDirectory, type ConversionInput, type ConversionResult} from './conversion.ts';

interface StoredConversion extends Pick<ConversionInput, 'signal' | 'onProgress'> {
  sourceKey: string;
  /** The directory of the media store that receives the outputs. */
  directory: string;
  convert(input: ConversionInput): Promise<ConversionResult>;
}

/** Copies a stored file to `TMPDIR`, converts it, and stores the outputs. */
export function convertStoredFile(
  {mediaStore, logger}: Dependencies,
  {sourceKey, directory, convert, signal, onProgress}: StoredConversion,
): Promise<ConversionResult> {
  return withTemporaryDirectory(async outputDirectory => {
    const sourcePath = path.join(outputDirectory, 'source');
    await pipeline(await mediaStore.openStream(sourceKey), createWriteStream(sourcePath), {signal});
    const result = await convert({sourcePath, outputDirectory, signal, onProgress});
    try {
      for (const [fileName, outputPath = ''] of Object.entries(result.outputPaths)) {
        await mediaStore.writeFile(`${directory}/${fileName}`, outputPath);
      }
    } catch (error) {
      logger.error({error, directory}, 'The media store refused a write');
      throw createStorageError();
    }
    return result;
  });
}
