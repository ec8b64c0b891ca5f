import path from 'node:path';
import {InvalidFileError} from '../../media/errors.ts';
import {
  createDamagedFileError,
  createWrongTypeError,
  detectContentType,
  type ConversionInput,
  type ConversionResult,
} from './conversion.ts';
import {
  CONTAINER_CONTENT_TYPES,
  MP4_OUTPUT_OPTIONS,
  probeFile,
  roundDuration,
  runFfmpeg,
  type Probe,
  type VideoStream,
} from './ffmpeg.ts';
import {buildVideoFilters, getScaleFactor} from './videoFilters.ts';

const TRANSCODE_TIMEOUT_MS = 60 * 60_000;

/** The small one fills about half of a 1.6 Mbit/s connection, which is slow 4G. */
export const renditions = {
  small: {
    fileName: 'video-small.mp4',
    longEdge: 640,
    shortEdge: 360,
    videoKbps: 750,
    audioKbps: 64,
    // The leader waits for this one.
    speedOptions: '-preset superfast -sws_flags bilinear -aac_coder fast',
  },
  large: {
    fileName: 'video.mp4',
    longEdge: 1280,
    shortEdge: 720,
    videoKbps: 2400,
    audioKbps: 128,
    speedOptions: '-preset veryfast',
  },
} as const;

type Rendition = (typeof renditions)[keyof typeof renditions];
type VideoProbe = Probe & {video: VideoStream};

async function probeVideo({sourcePath, signal}: ConversionInput): Promise<VideoProbe> {
  const contentType = await detectContentType(sourcePath);
  if (!CONTAINER_CONTENT_TYPES.includes(contentType)) {
    throw createWrongTypeError(
      "That file isn't a video we can play. Use MP4, MOV or WebM.",
      contentType,
    );
  }
  const {video, ...probe} = await probeFile(sourcePath, 'video', signal);
  if (!video) {
    throw new InvalidFileError(
      'video_stream_missing',
      'That file has no picture. Choose a video.',
      'The container has no video stream',
    );
  }
  return {...probe, video};
}

function buildEncoderOptions(source: VideoProbe, rendition: Rendition): string[] {
  const {videoKbps, audioKbps} = rendition;
  return [
    `-map 0:${source.video.index}`,
    ...(source.audio ? [`-map 0:${source.audio.index}`] : []),
    `-vf ${buildVideoFilters(source.video, rendition)} -fpsmax 30 -max_muxing_queue_size 4096`,
    // A keyframe every two seconds lets the player change renditions with little to download.
    `-c:v libx264 -crf 23 -g 60 -maxrate ${videoKbps}k -bufsize ${videoKbps}k`,
    `-c:a aac -b:a ${audioKbps}k -ac 2 -ar 48000`,
    rendition.speedOptions,
  ].flatMap(options => options.split(' '));
}

/** Writes an H.264/AAC MP4 that every phone plays. ffmpeg applies any rotation. */
async function encodeVideo(
  {sourcePath, outputDirectory, signal, onProgress}: ConversionInput,
  source: VideoProbe,
  rendition: Rendition,
): Promise<{videoPath: string; video: ConversionResult['video']}> {
  const videoPath = path.join(outputDirectory, rendition.fileName);
  await runFfmpeg(
    sourcePath,
    [...buildEncoderOptions(source, rendition), ...MP4_OUTPUT_OPTIONS, videoPath],
    {
      noun: 'video',
      timeoutMs: TRANSCODE_TIMEOUT_MS,
      signal,
      onEncodedSec: encodedSec => onProgress?.(encodedSec / source.durationSec),
    },
  );
  const {video, durationSec} = await probeFile(videoPath, 'video', signal);
  if (!video) {
    throw createDamagedFileError('video', 'ffmpeg decoded no frame');
  }
  const size = {videoWidth: video.width, videoHeight: video.height};
  return {videoPath, video: {...size, durationSec: roundDuration(durationSec)}};
}

async function writePoster(input: ConversionInput, {video}: VideoProbe): Promise<string> {
  const posterPath = path.join(input.outputDirectory, 'image.jpg');
  // `thumbnail` picks the most typical of the first frames, which skips a black lead-in.
  const filters = `${buildVideoFilters(video, renditions.large, 4)},thumbnail=6`;
  await runFfmpeg(
    input.sourcePath,
    ['-map', `0:${video.index}`, '-vf', filters, '-frames:v', '1', '-q:v', '6', posterPath],
    {noun: 'video', timeoutMs: TRANSCODE_TIMEOUT_MS, signal: input.signal},
  );
  return posterPath;
}

export async function convertToRendition(
  input: ConversionInput,
  rendition: Rendition,
): Promise<ConversionResult> {
  const {videoPath, video} = await encodeVideo(input, await probeVideo(input), rendition);
  return {outputPaths: {[rendition.fileName]: videoPath}, video};
}

/** Writes the poster and the small rendition, which is the final file of a source that small. */
export async function convertVideo(input: ConversionInput): Promise<ConversionResult> {
  const source = await probeVideo(input);
  const {videoPath, video} = await encodeVideo(input, source, renditions.small);
  const isIncomplete = getScaleFactor(source.video, renditions.small) < 1;
  const {fileName} = isIncomplete ? renditions.small : renditions.large;
  return {
    outputPaths: {[fileName]: videoPath, 'image.jpg': await writePoster(input, source)},
    video,
    isIncomplete,
  };
}
