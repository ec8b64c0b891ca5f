import type {PushSender} from '../src/modules/notifications/pushSender.ts';
import type {PostMessage, PushMessage} from '../src/modules/notifications/schemas.ts';

const MAX_LOG_LENGTH = 1_000;

/** Keeps the latest messages about shares in `log`, newest first, and passes all on so the app shows them. */
export class FakePushSender implements PushSender {
  constructor(
    private readonly log: PushMessage[],
    private readonly nextSender: PushSender,
  ) {}

  sendMessages(messages: PushMessage[]): Promise<void> {
    this.log.unshift(...messages.toReversed());
    this.log.splice(MAX_LOG_LENGTH);
    return this.nextSender.sendMessages(messages);
  }

  sendPostMessage(teamId: string, message: PostMessage): Promise<void> {
    return this.nextSender.sendPostMessage(teamId, message);
  }
}
