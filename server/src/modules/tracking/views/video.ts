import {items} from '../../../db/schema/library.ts';
import {formatDuration} from '../../../format.ts';
import type {SelectedItem, ViewContext} from './itemView.ts';

export const videoColumns = {
  mediaKey: items.mediaKey,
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
  return {
    videoUrl: signKey(item.mediaKey),
    posterUrl: signKey(item.thumbnailKey ?? item.posterKey),
    duration: formatDuration(item.durationSec ?? 0),
    width: item.videoWidth,
    height: item.videoHeight,
  };
}
