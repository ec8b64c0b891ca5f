import type {ItemType} from '../../db/schema/library.ts';
import type {Notice} from '../../web/pages.ts';

export const wordingByItemType: Record<ItemType, {noun: string; action: string}> = {
  script: {noun: 'message', action: 'Read the message'},
  video: {noun: 'video', action: 'Watch the video'},
  guide: {noun: 'guide', action: 'Read the guide'},
  pdf: {noun: 'PDF', action: 'View the PDF'},
  link: {noun: 'link', action: 'Open the link'},
};

export const notices = {
  linkNotFound: {
    icon: 'search',
    title: 'Link not found',
    message: 'Check that you have the whole link, or ask the sender for a new one.',
  },
  itemRemoved: {
    icon: 'archive',
    title: 'Item removed',
    message: 'This is no longer available. Ask the sender for something newer.',
  },
  previewExpired: {
    icon: 'clock',
    title: 'This preview has expired',
    message: 'Open the item in the Pitchkey app and choose Preview again.',
  },
} satisfies Record<string, Notice>;

/** `1:40`, or `1:01:40` from one hour. */
export function formatDuration(durationSec: number): string {
  return new Date(durationSec * 1000)
    .toISOString()
    .slice(11, 19)
    .replace(/^0(0:0?)?/, '');
}
