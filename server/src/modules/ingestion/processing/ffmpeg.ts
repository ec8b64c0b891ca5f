import {createDamagedFileError} from './conversion.ts';
import {runProcess, type ProcessOptions} from './processes.ts';

interface Stream {
  index: number;
  codec_type: string;
  /** Missing for a codec that ffmpeg does not know. */
  codec_name?: string;
  disposition: {attached_pic: number; default: number};
}

export interface VideoStream extends Stream {
  width: number;
  height: number;
  sample_aspect_ratio?: string;
  avg_frame_rate?: string;
  field_order?: string;
  color_primaries?: string;
  color_space?: string;
  color_transfer?: string;
}

export interface Probe {
  /** NaN if the container declares none. */
  durationSec: number;
  video?: VideoStream;
  audio?: Stream;
}

interface ProbeOutput {
  format: {duration?: string};
  streams: Stream[];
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
  'video/vnd.avi',
  'video/x-ms-asf',
  'video/mp2t',
  'video/MP1S',
  'video/MP2P',
  // A WMV file has this type when its audio stream comes first.
  'audio/x-ms-asf',
  'audio/mp4',
  'audio/x-m4a',
];

/** Drops location and all other metadata, and moves the index to the front for streaming. */
export const MP4_OUTPUT_OPTIONS = '-map_metadata -1 -map_chapters -1 -movflags +faststart'.split(
  ' ',
);

/** Without the allowlist, a playlist in disguise makes ffmpeg read other files. */
const INPUT_OPTIONS =
  '-v error -protocol_whitelist file -format_whitelist mov,matroska,avi,asf,mpegts,mpeg'.split(' ');

const PROGRESS_OPTIONS = '-nostdin -progress pipe:1 -stats_period 2'.split(' ');

/** ffmpeg exits with 0 after it has reported a truncated input. */
const TRUNCATION_MESSAGE = /partial file|ended prematurely/;

/** ffmpeg catches SIGINT and SIGTERM, which a process manager sends to the server's children too. */
const SIGNAL_EXIT_CODE = 255;

/** The stream that a player would choose: the default one, or else the first. */
function findMainStream(streams: Stream[], codecType: string): Stream | undefined {
  const candidates = streams.filter(
    stream =>
      stream.codec_type === codecType && stream.codec_name && !stream.disposition.attached_pic,
  );
  return candidates.find(stream => stream.disposition.default) ?? candidates[0];
}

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
    video: findMainStream(streams, 'video') as VideoStream | undefined,
    audio: findMainStream(streams, 'audio'),
  };
}

export async function runFfmpeg(
  inputPath: string,
  outputArguments: string[],
  options: ProcessOptions & {noun: string; onEncodedSec?(encodedSec: number): void},
): Promise<void> {
  function parseProgress(report: string): void {
    const encodedMicroseconds = /^out_time_us=(\d+)$/m.exec(report)?.[1];
    if (encodedMicroseconds) {
      options.onEncodedSec?.(Number(encodedMicroseconds) / 1_000_000);
    }
  }

  const {exitCode, stderr} = await runProcess(
    'ffmpeg',
    [...PROGRESS_OPTIONS, ...INPUT_OPTIONS, '-i', inputPath, ...outputArguments],
    {...options, onOutput: parseProgress},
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
