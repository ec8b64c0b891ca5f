import type {Publisher} from '../../realtime/publisher.ts';
import {getMemberRoom, getPostNotificationRoom} from '../../realtime/rooms.ts';
import type {PostMessage, PushMessage} from './schemas.ts';

export interface PushSender {
  /** Receives at most one message per share per hour. */
  sendMessages(messages: PushMessage[]): Promise<void>;
  /** Receives one message for all of the team's members who have not muted posts. */
  sendPostMessage(teamId: string, message: PostMessage): Promise<void>;
}

/** Reaches running apps. A closed app fetches the stored message from `GET /push-messages`. */
export function createSocketPushSender(publisher: Publisher): PushSender {
  return {
    async sendMessages(messages) {
      for (const message of messages) {
        publisher.publishEvent(getMemberRoom(message.userId), 'push:message', message);
      }
    },
    async sendPostMessage(teamId, message) {
      publisher.publishEvent(getPostNotificationRoom(teamId), 'push:post', message);
    },
  };
}
