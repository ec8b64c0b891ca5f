import type {DeviceRegistration, PushMessage, PushService} from '../src/platform/push';

type Listener = Parameters<PushService['onMessage']>[0];

/** Logs the messages that `service` reports, replays them, and can refuse to register. */
export class FakePush implements PushService {
  outcome: 'succeed' | 'refuse' = 'succeed';
  /** Oldest first. */
  readonly messages: PushMessage[] = [];
  private readonly listeners = new Set<Listener>();

  constructor(
    private readonly service: PushService,
    writeLog: (line: string) => void = console.info,
  ) {
    service.onMessage(message => {
      this.messages.push(message);
      writeLog(`Push: ${message.title}`);
      return this.replayMessage(message);
    });
  }

  async register(): Promise<DeviceRegistration> {
    if (this.outcome === 'refuse') {
      throw new Error('FakePush.outcome is "refuse"');
    }
    return this.service.register();
  }

  onMessage(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  receiveMessages(messages: PushMessage[]): Promise<void> {
    return this.service.receiveMessages(messages);
  }

  /** Reports `message` to the listeners again. It defaults to the latest one. */
  async replayMessage(message = this.messages.at(-1)): Promise<void> {
    if (message) {
      await Promise.all(Array.from(this.listeners, listener => listener(message)));
    }
  }
}
