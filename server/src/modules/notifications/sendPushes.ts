import type {Dependencies} from '../../dependencies.ts';
import {composeMessage, type PushSubject} from './composeMessage.ts';

export type PushedShare = PushSubject & {pushedAt: Date | null};

/** Sends a message for each share with a `pushedAt`. A failure is logged and never fails an open. */
export function sendPushes({logger, pushSender}: Dependencies, shares: PushedShare[]): void {
  const messages = shares.flatMap(share =>
    share.pushedAt ? composeMessage(share, share.pushedAt) : [],
  );
  if (messages.length > 0) {
    pushSender.sendMessages(messages).catch(error => logger.error({error}, 'Push failed'));
  }
}
