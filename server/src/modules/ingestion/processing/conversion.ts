import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileTypeFromFile} from 'file-type';
import type {ItemRow} from '../../../db/schema/library.ts';
import {createTemporaryDirectoryError, InvalidFileError} from '../../media/errors.ts';
import type {MediaFileName} from '../../media/keys.ts';

export interface ConversionInput {
  sourcePath: string;
  /** A temporary directory for outputs and intermediate files. */
  outputDirectory: string;
  signal: AbortSignal;
  /** `fraction` is NaN for a source that declares no duration. */
  onProgress?(fraction: number): void;
}

export interface ConversionResult {
  /** The local path of each file to publish. */
  outputPaths: Partial<Record<MediaFileName, string>>;
  video?: Pick<ItemRow, 'durationSec' | 'videoWidth' | 'videoHeight'>;
  pdf?: Pick<ItemRow, 'pageCount' | 'pageAspectRatios' | 'renderedPageCount'>;
  audio?: {audioSec: number; waveform: number[]};
  picture?: {width: number; height: number};
  /** The outputs can be published, and `completeMedia.ts` adds more. */
  isIncomplete?: boolean;
}

export function getOutputPaths(
  outputDirectory: string,
  fileNames: string[],
): ConversionResult['outputPaths'] {
  return Object.fromEntries(fileNames.map(name => [name, path.join(outputDirectory, name)]));
}

/** Returns the media type that the file's content has, whatever its name was. */
export async function detectContentType(filePath: string): Promise<string> {
  return (await fileTypeFromFile(filePath))?.mime ?? 'unknown';
}

export function createWrongTypeError(title: string, contentType: string): InvalidFileError {
  return new InvalidFileError('file_type_unsupported', title, `The content type is ${contentType}`);
}

export function createDamagedFileError(noun: string, detail: string): InvalidFileError {
  return new InvalidFileError(
    'file_damaged',
    `That ${noun} is damaged or incomplete. Save it again and upload the new copy.`,
    detail,
  );
}

const TEMPORARY_DIRECTORY_ERROR_CODES = ['ENOSPC', 'EDQUOT', 'EROFS'];

/** Runs `operation` with a directory in `TMPDIR`, and then deletes the directory. */
export async function withTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'pitchkey-upload-')).catch((error: Error) => {
    throw createTemporaryDirectoryError(error.message);
  });
  try {
    return await operation(directory);
  } catch (error) {
    const {code = '', message} = error as NodeJS.ErrnoException;
    throw TEMPORARY_DIRECTORY_ERROR_CODES.includes(code)
      ? createTemporaryDirectoryError(message)
      : error;
  } finally {
    await rm(directory, {recursive: true, force: true});
  }
}
