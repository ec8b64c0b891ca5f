import type {VideoStream} from './ffmpeg.ts';

const HDR_TRANSFER_FUNCTIONS = ['smpte2084', 'arib-std-b67'];
const INTERLACED_FIELD_ORDERS = ['tt', 'bb', 'tb', 'bt'];

/** The largest picture of a rendition, in either orientation. */
interface Bounds {
  longEdge: number;
  shortEdge: number;
}

/** Parses ffprobe's `4:3` or `30000/1001`. Undefined if it is missing or unknown, as `0:1` is. */
function parseRatio(text = ''): number | undefined {
  const [numerator, denominator] = text.split(/[:/]/).map(Number);
  return numerator && denominator ? numerator / denominator : undefined;
}

/** In square pixels. Anamorphic 1440×1080 is displayed as 1920×1080. */
function getDisplayBounds({width, height, sample_aspect_ratio}: VideoStream): Bounds {
  const displayWidth = width * (parseRatio(sample_aspect_ratio) ?? 1);
  return {longEdge: Math.max(displayWidth, height), shortEdge: Math.min(displayWidth, height)};
}

/** At most 1, because a video is never enlarged. */
export function getScaleFactor(video: VideoStream, bounds: Bounds): number {
  const {longEdge, shortEdge} = getDisplayBounds(video);
  return Math.min(1, bounds.longEdge / longEdge, bounds.shortEdge / shortEdge);
}

/** ffmpeg decides the orientation, because it has applied any rotation by then. */
function buildScaleFilter(video: VideoStream, bounds: Bounds): string {
  const {longEdge, shortEdge} = getDisplayBounds(video);
  const scaleFactor = getScaleFactor(video, bounds);
  // H.264 needs even dimensions.
  const [long, short] = [longEdge, shortEdge].map(edge =>
    Math.max(2, Math.floor(Math.round(edge * scaleFactor) / 2) * 2),
  );
  const isLandscape = 'gte(iw*sar,ih)';
  return `scale=w='if(${isLandscape},${long},${short})':h='if(${isLandscape},${short},${long})':out_range=tv,setsar=1`;
}

/** Without tone mapping, HDR looks washed out in 8 bits. zscale fails on an untagged input. */
function buildToneMapFilters(video: VideoStream): string[] {
  return [
    ...(video.color_space ? [] : ['setparams=colorspace=bt2020nc']),
    ...(video.color_primaries ? [] : ['setparams=color_primaries=bt2020']),
    'zscale=t=linear:npl=100,format=gbrpf32le,zscale=p=bt709,tonemap=hable:desat=0',
    'zscale=t=bt709:m=bt709:r=tv',
  ];
}

/** Returns a filter chain without spaces. Frames are dropped first, so that fewer are scaled. */
export function buildVideoFilters(video: VideoStream, bounds: Bounds, maxFrameRate = 30): string {
  const isInterlaced = INTERLACED_FIELD_ORDERS.includes(video.field_order ?? '');
  const hasExcessFrames = (parseRatio(video.avg_frame_rate) ?? 0) > maxFrameRate + 1;
  const isHdr = HDR_TRANSFER_FUNCTIONS.includes(video.color_transfer ?? '');
  return [
    ...(isInterlaced ? ['yadif'] : []),
    ...(hasExcessFrames ? [`fps=${maxFrameRate}:eof_action=pass`] : []),
    buildScaleFilter(video, bounds),
    ...(isHdr ? buildToneMapFilters(video) : []),
    'format=yuv420p',
  ].join(',');
}
