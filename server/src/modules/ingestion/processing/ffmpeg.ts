import {createDamagedFileError} from './conversion.ts';
import {runProcess, type ProcessOptions} from './processes.ts';

interface Probe {
  /** NaN if the container declares none. */
  durationSec: number;
  video?: {width: number; height: number; color_transfer?: string};
  hasAudio: boolean;
}

interface ProbeOutput {
  format: {duration?: string};
  streams: (NonNullable<Probe['video']> & {
    codec_type: string;
    disposition: {attached_pic: number};
  })[];
}

/** The content types of the containers that the format allowlist admits. */
export const CONTAINER_CONTENT_TYPES = [
  'video/mp4',
  'video/quicktime',
  'video/x-m4v',
  'video/3gpp',
  'video/3gpp2',
  'video/webm',
  'video/matroska',
  'audio/mp4',
  'audio/x-m4a',
];

/** Drops location and all other metadata, and moves the index to the front for streaming. */
export const MP4_OUTPUT_OPTIONS = '-map_metadata -1 -map_chapters -1 -movflags +faststart'.split(
  ' ',
);

/** Without the allowlist, a playlist in disguise makes ffmpeg read other files. */
const INPUT_OPTIONS = '-v error -protocol_whitelist file -format_whitelist mov,matroska'.split(' ');

/** ffmpeg exits with 0 after it has reported a truncated input. */
const TRUNCATION_MESSAGE = /partial file|ended prematurely/;

/** ffmpeg catches SIGINT and SIGTERM, which a process manager sends to the server's children too. */
const SIGNAL_EXIT_CODE = 255;

export async function probeFile(
  filePath: string,
  noun: string,
  signal: AbortSignal,
): Promise<Probe> {
  const {exitCode, stdout} = await runProcess(
    'ffprobe',
    [...INPUT_OPTIONS, '-show_format', '-show_streams', '-of', 'json', filePath],
    {timeoutMs: 60_000, signal},
  );
  if (exitCode !== 0) {
    throw createDamagedFileError(noun, `ffprobe exited with code ${exitCode}`);
  }
  const {format, streams} = JSON.parse(stdout) as ProbeOutput;
  return {
    durationSec: Number(format.duration),
    video: streams.find(
      stream => stream.codec_type === 'video' && !stream.disposition.attached_pic,
    ),
    hasAudio: streams.some(stream => stream.codec_type === 'audio'),
  };
}

export async function runFfmpeg(
  inputPath: string,
  outputArguments: string[],
  options: ProcessOptions & {noun: string},
): Promise<void> {
  const {exitCode, stderr} = await runProcess(
    'ffmpeg',
    ['-nostdin', ...INPUT_OPTIONS, '-i', inputPath, ...outputArguments],
    options,
  );
  if (exitCode === SIGNAL_EXIT_CODE) {
    throw new Error('ffmpeg was ended by a signal');
  }
  if (exitCode !== 0 || TRUNCATION_MESSAGE.test(stderr)) {
    throw createDamagedFileError(
      options.noun,
      `ffmpeg cannot decode the input (exit code ${exitCode})`,
    );
  }
}

/** Whole seconds, and at least 1, because watch percent divides by it. */
export function roundDuration(durationSec: number): number {
  return Math.max(1, Math.round(durationSec));
}
