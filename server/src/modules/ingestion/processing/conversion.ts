import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {fileTypeFromFile} from 'file-type';
import type {ItemRow} from '../../../db/schema/library.ts';
import {resolvePackagePath} from '../../../paths.ts';
import {InvalidFileError} from '../../media/errors.ts';
import type {MediaFileName} from '../../media/keys.ts';

export interface ConversionInput {
  sourcePath: string;
  /** A temporary directory for outputs and intermediate files. */
  outputDirectory: string;
  signal: AbortSignal;
}

export interface ConversionResult {
  /** The local path of each file to publish. */
  outputPaths: Partial<Record<MediaFileName, string>>;
  video?: Pick<ItemRow, 'durationSec' | 'videoWidth' | 'videoHeight'>;
  audio?: {audioSec: number; waveform: number[]};
}

export interface ProcessOptions {
  timeoutMs: number;
  signal: AbortSignal;
}

interface ProcessResult {
  exitCode: number;
  stdout: string;
  stderr: string;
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

/** Runs a program without a shell. Throws if it cannot start, is aborted or exceeds `timeoutMs`. */
export async function runProcess(
  command: string,
  commandArguments: string[],
  {timeoutMs, signal}: ProcessOptions,
): Promise<ProcessResult> {
  try {
    const options = {timeout: timeoutMs, signal, killSignal: 'SIGKILL'} as const;
    return {exitCode: 0, ...(await promisify(execFile)(command, commandArguments, options))};
  } catch (error) {
    const {code, killed, stdout, stderr} = error as ProcessResult & {
      code: unknown;
      killed?: boolean;
    };
    if (typeof code === 'number') {
      return {exitCode: code, stdout, stderr};
    }
    if (code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') {
      throw createDamagedFileError('file', `${command} reported more than 1 MB of errors`);
    }
    if (killed && !signal.aborted) {
      throw new InvalidFileError(
        'processing_timeout',
        'That file took too long to prepare. Try a shorter or smaller one.',
        `${command} exceeded timeoutMs ${timeoutMs}`,
      );
    }
    throw error;
  }
}

/** Runs a script in `converters/` as a process, so that no file can block or crash the server. */
export function runConverter(
  scriptName: string,
  {sourcePath, signal}: ConversionInput,
  outputPath: string,
): Promise<ProcessResult> {
  const scriptPath = resolvePackagePath(`converters/${scriptName}`);
  const nodeArguments = ['--max-old-space-size=512', scriptPath, sourcePath, outputPath];
  return runProcess(process.execPath, nodeArguments, {timeoutMs: 60_000, signal});
}
