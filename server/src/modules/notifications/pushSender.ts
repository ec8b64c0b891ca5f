import type {Publisher} from '../../realtime/publisher.ts';
import {getMemberRoom} from '../../realtime/rooms.ts';
import type {PushMessage} from './schemas.ts';

export interface PushSender {
  /** Receives at most one message per share per hour. */
  sendMessages(messages: PushMessage[]): Promise<void>;
}

/** Reaches running apps. A closed app fetches the stored message from `GET /push-messages`. */
export function createSocketPushSender(publisher: Publisher): PushSender {
  return {
    async sendMessages(messages) {
      for (const message of messages) {
        publisher.publishEvent(getMemberRoom(message.userId), 'push:message', message);
      }
    },
  };
}
