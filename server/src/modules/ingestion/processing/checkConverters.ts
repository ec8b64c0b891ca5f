import {statfs} from 'node:fs/promises';
import type {Logger} from 'pino';
import {formatMegabytes} from '../../../format.ts';
import {ApiError} from '../../../http/ApiError.ts';
import {limits} from '../../../limits.ts';
import {createConverterError, createTemporaryDirectoryError} from '../../media/errors.ts';
import {withTemporaryDirectory} from './conversion.ts';
import {runProcess} from './processes.ts';

/** Only a success is kept, so installing ffmpeg needs no restart. */
let isFfmpegConfirmed = false;

/** Throws a 503 that names what is missing. */
export async function assertFfmpegIsInstalled(): Promise<void> {
  if (isFfmpegConfirmed) {
    return;
  }
  const options = {timeoutMs: 60_000, signal: new AbortController().signal};
  const {stdout} = await runProcess('ffmpeg', ['-hide_banner', '-encoders'], options);
  await runProcess('ffprobe', ['-version'], options);
  if (!stdout.includes('libx264')) {
    throw createConverterError('ffmpeg lacks the libx264 encoder');
  }
  isFfmpegConfirmed = true;
}

/** Throws a 503 unless `TMPDIR` can hold a source of `sizeBytes`, and as much again of output. */
export function assertTemporarySpace(sizeBytes: number): Promise<void> {
  return withTemporaryDirectory(async directory => {
    const {bavail, bsize} = await statfs(directory);
    if (bavail * bsize < 2 * sizeBytes) {
      const freeSpace = formatMegabytes(bavail * bsize);
      throw createTemporaryDirectoryError(
        `${freeSpace} is free; a file of ${formatMegabytes(sizeBytes)} needs twice its size`,
      );
    }
  });
}

/** Names each reason for which uploads would be refused. The server still serves everything else. */
export async function logConverterProblems(logger: Logger): Promise<void> {
  const checks = [assertFfmpegIsInstalled(), assertTemporarySpace(limits.videoBytes)];
  for (const result of await Promise.allSettled(checks)) {
    if (result.status === 'rejected') {
      const cause =
        result.reason instanceof ApiError ? result.reason.problem.detail : result.reason;
      logger.error(`Some uploads will be refused: ${cause}`);
    }
  }
}
