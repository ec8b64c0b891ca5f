import {items} from '../../../db/schema/library.ts';
import {formatDuration} from '../../../format.ts';
import type {SelectedItem, ViewContext} from './itemView.ts';

/** Height over width. A 4:5 video still fits a phone's screen at full width. */
const MIN_PORTRAIT_RATIO = 1.3;

export const videoColumns = {
  mediaKey: items.mediaKey,
  smallVideoKey: items.smallVideoKey,
  thumbnailKey: items.thumbnailKey,
  posterKey: items.posterKey,
  durationSec: items.durationSec,
  videoWidth: items.videoWidth,
  videoHeight: items.videoHeight,
};

export function buildVideoView(
  item: SelectedItem<typeof videoColumns>,
  {signKey}: ViewContext,
): object {
  const smallKey = item.smallVideoKey ?? item.mediaKey;
  return {
    videoUrl: signKey(smallKey),
    largeVideoUrl: item.mediaKey !== smallKey && signKey(item.mediaKey),
    isPortrait: (item.videoHeight ?? 0) > (item.videoWidth ?? 0) * MIN_PORTRAIT_RATIO,
    durationSec: item.durationSec,
    posterUrl: signKey(item.thumbnailKey ?? item.posterKey),
    duration: formatDuration(item.durationSec ?? 0),
    width: item.videoWidth,
    height: item.videoHeight,
  };
}
