import type {Notice} from '../../web/pages.ts';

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
