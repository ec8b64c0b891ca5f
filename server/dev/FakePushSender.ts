import type {PushSender} from '../src/modules/notifications/pushSender.ts';
import type {PushMessage} from '../src/modules/notifications/schemas.ts';

const MAX_LOG_LENGTH = 1_000;

/** Keeps the latest messages in `log`, newest first, and passes them on so the app shows them. */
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
}
