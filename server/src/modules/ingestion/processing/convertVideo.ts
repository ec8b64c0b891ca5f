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
} from './ffmpeg.ts';

const TRANSCODE_TIMEOUT_MS = 60 * 60_000;
const HDR_TRANSFER_FUNCTIONS = ['smpte2084', 'arib-std-b67'];

/** Fits 1280×720, or 720×1280 in portrait, without enlarging. H.264 needs even dimensions. */
const SCALE_FILTER =
  "scale=w='min(iw,if(gte(iw,ih),1280,720))':h='min(ih,if(gte(iw,ih),720,1280))'" +
  ':force_original_aspect_ratio=decrease:force_divisible_by=2:out_range=tv';

/** Without tone mapping, HDR looks washed out in 8 bits. */
const TONE_MAP_FILTER =
  'zscale=t=linear:npl=100,format=gbrpf32le,zscale=p=bt709,tonemap=hable:desat=0,' +
  'zscale=t=bt709:m=bt709:r=tv';

const ENCODER_OPTIONS = [
  '-map 0:V:0 -map 0:a:0? -fpsmax 30 -max_muxing_queue_size 4096',
  '-c:v libx264 -preset veryfast -crf 23 -maxrate 2400k -bufsize 2400k',
  '-c:a aac -b:a 128k -ac 2 -ar 48000',
].flatMap(options => options.split(' '));

/** Writes an H.264/AAC MP4 that every phone plays, and its poster. ffmpeg applies any rotation. */
export async function convertVideo(input: ConversionInput): Promise<ConversionResult> {
  const {sourcePath, outputDirectory, signal} = input;
  const contentType = await detectContentType(sourcePath);
  if (!CONTAINER_CONTENT_TYPES.includes(contentType)) {
    throw createWrongTypeError(
      "That file isn't a video we can play. Use MP4, MOV or WebM.",
      contentType,
    );
  }
  const source = await probeFile(sourcePath, 'video', signal);
  if (!source.video) {
    throw new InvalidFileError(
      'video_stream_missing',
      'That file has no picture. Choose a video.',
      'The container has no video stream',
    );
  }

  const isHdr = HDR_TRANSFER_FUNCTIONS.includes(source.video.color_transfer ?? '');
  const filters = [SCALE_FILTER, ...(isHdr ? [TONE_MAP_FILTER] : []), 'format=yuv420p'].join(',');
  const videoPath = path.join(outputDirectory, 'video.mp4');
  const options = {noun: 'video', timeoutMs: TRANSCODE_TIMEOUT_MS, signal};
  await runFfmpeg(
    sourcePath,
    ['-vf', filters, ...ENCODER_OPTIONS, ...MP4_OUTPUT_OPTIONS, videoPath],
    options,
  );
  const {video, durationSec} = await probeFile(videoPath, 'video', signal);
  if (!video) {
    throw createDamagedFileError('video', 'ffmpeg decoded no frame');
  }

  // `thumbnail` picks the most typical of the first frames, which skips a black lead-in.
  const posterPath = path.join(outputDirectory, 'image.jpg');
  await runFfmpeg(
    videoPath,
    ['-vf', 'thumbnail=60', '-frames:v', '1', '-q:v', '4', posterPath],
    options,
  );
  return {
    outputPaths: {'video.mp4': videoPath, 'image.jpg': posterPath},
    video: {
      durationSec: roundDuration(durationSec),
      videoWidth: video.width,
      videoHeight: video.height,
    },
  };
}
