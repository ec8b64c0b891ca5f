import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {resolvePackagePath} from '../../../paths.ts';
import {
  createConverterError,
  createTemporaryDirectoryError,
  InvalidFileError,
} from '../../media/errors.ts';
import {createDamagedFileError} from './conversion.ts';

export interface ProcessOptions {
  timeoutMs: number;
  signal: AbortSignal;
  maxMemoryMegabytes?: number;
  onOutput?(text: string): void;
}

interface ProcessResult {
  exitCode: number;
  stdout: string;
  stderr: string;
}

/**
 * Node can set neither a child's memory limit nor the priority of all its threads. The script is
 * constant: the limit in kilobytes is `$0`, and the command is the remaining parameters. Only Linux
 * enforces `ulimit -d`.
 */
const LAUNCH_SCRIPT = 'ulimit -d "$0" 2>/dev/null; exec nice -n 4 "$@"';
const COMMAND_NOT_FOUND_EXIT_CODE = 127;
const DISK_FULL_MESSAGE = /no space left on device/i;

/** A process that fails to allocate ends with one of these. Other signals come from outside. */
const CRASH_SIGNALS = ['SIGABRT', 'SIGBUS', 'SIGILL', 'SIGSEGV', 'SIGTRAP'];

/** Fits a picture of `limits.pictureMegapixels` in its costliest encoding. */
const CONVERTER_MEMORY_MEGABYTES = 3072;
const CONVERTER_TIMEOUT_MS = 120_000;

async function waitForExit(
  command: string,
  commandArguments: string[],
  {timeoutMs, signal, maxMemoryMegabytes, onOutput}: ProcessOptions,
): Promise<ProcessResult> {
  const memoryLimit = maxMemoryMegabytes ? String(maxMemoryMegabytes * 1024) : 'unlimited';
  try {
    const execution = promisify(execFile)(
      '/bin/sh',
      ['-c', LAUNCH_SCRIPT, memoryLimit, command, ...commandArguments],
      {timeout: timeoutMs, signal, killSignal: 'SIGKILL', maxBuffer: 4 * 1024 * 1024},
    );
    execution.child.stdout?.on('data', text => onOutput?.(text));
    return {exitCode: 0, ...(await execution)};
  } catch (error) {
    const failure = error as ProcessResult & {code: unknown; killed?: boolean; signal?: string};
    const {code, killed, stdout, stderr} = failure;
    if (typeof code === 'number') {
      return {exitCode: code, stdout, stderr};
    }
    if (CRASH_SIGNALS.includes(failure.signal ?? '')) {
      throw createDamagedFileError('file', `${command} crashed with ${failure.signal}`);
    }
    if (code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER') {
      throw createDamagedFileError('file', `${command} printed more than maxBuffer`);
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

/**
 * Runs a program below the server's CPU priority. Throws if it cannot start, is aborted, fills
 * `TMPDIR` or exceeds `timeoutMs`.
 */
export async function runProcess(
  command: string,
  commandArguments: string[],
  options: ProcessOptions,
): Promise<ProcessResult> {
  const result = await waitForExit(command, commandArguments, options);
  if (result.exitCode === COMMAND_NOT_FOUND_EXIT_CODE) {
    throw createConverterError(`${command} is not on PATH`);
  }
  if (DISK_FULL_MESSAGE.test(result.stderr)) {
    throw createTemporaryDirectoryError(`${command} ran out of space`);
  }
  return result;
}

/**
 * Runs a script in `converters/` as a process under a memory limit, so that no file can block or
 * crash the server. `converters/protocol.mjs` is the script's side.
 */
export async function runConverter<Result extends object>(
  scriptName: string,
  scriptOptions: object,
  {noun, signal}: {noun: string; signal: AbortSignal},
): Promise<Result | {refusal: string}> {
  const scriptPath = resolvePackagePath(`converters/${scriptName}`);
  const {exitCode, stdout} = await runProcess(
    process.execPath,
    ['--max-old-space-size=512', scriptPath, JSON.stringify(scriptOptions)],
    {timeoutMs: CONVERTER_TIMEOUT_MS, signal, maxMemoryMegabytes: CONVERTER_MEMORY_MEGABYTES},
  );
  if (exitCode !== 0) {
    throw createDamagedFileError(noun, `${scriptName} exited with code ${exitCode}`);
  }
  // Decoders print warnings before the result.
  return JSON.parse(stdout.trim().split('\n').at(-1) ?? '');
}
