import type {Response} from 'express';
import type {Language} from '../../languages.ts';
import {sendNoticePage, type Notice} from '../../web/pages.ts';
import {getTranslator} from '../../web/translations.ts';

/** For pages whose language is unknown. */
export const notices = {
  linkNotFound: {
    icon: 'search',
    title: 'Link not found',
    message: 'Check that you have the whole link, or ask the sender for a new one.',
  },
  previewExpired: {
    icon: 'clock',
    title: 'This preview has expired',
    message: 'Open the item in the Pitchkey app and choose Preview again.',
  },
} satisfies Record<string, Notice>;

export function sendUnavailablePage(
  response: Response,
  reason: 'itemRemoved' | 'linkUnavailable',
  language?: Language | null,
): void {
  const translate = getTranslator(language ?? 'en');
  const texts = {title: translate(`${reason}.title`), message: translate(`${reason}.message`)};
  sendNoticePage(response, {icon: 'archive', ...texts}, language ?? 'en');
}
