import {Mutex} from 'async-mutex';
import {v4 as generateUuid} from 'uuid';
import type {KeyValueStorage} from './Platform';
import type {DeviceRegistration, PushMessage, PushService} from './push';

const TOKEN_KEY = 'push.token';
const REPORTED_IDS_KEY = 'push.reportedIds';

/** Must exceed the 20 messages that `GET /push-messages` can return again. */
const MAX_REPORTED_ID_COUNT = 200;

/** Push without a vendor. A message can arrive on the socket and in several fetches. */
export function createPushService(
  storage: KeyValueStorage,
  platform: DeviceRegistration['platform'],
): PushService {
  const listeners = new Set<Parameters<PushService['onMessage']>[0]>();
  // Deliveries run one at a time, so that two of them never read the same stored IDs.
  const deliveryMutex = new Mutex();

  async function reportNewMessages(messages: PushMessage[]): Promise<void> {
    const reportedIds = (await storage.getItem(REPORTED_IDS_KEY))?.split(' ') ?? [];
    for (const message of messages) {
      if (!reportedIds.includes(message.id)) {
        await Promise.all(Array.from(listeners, listener => listener(message)));
        reportedIds.push(message.id);
        await storage.setItem(
          REPORTED_IDS_KEY,
          reportedIds.slice(-MAX_REPORTED_ID_COUNT).join(' '),
        );
      }
    }
  }

  return {
    async register() {
      const token = (await storage.getItem(TOKEN_KEY)) ?? generateUuid();
      await storage.setItem(TOKEN_KEY, token);
      return {token, platform};
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    receiveMessages: messages => deliveryMutex.runExclusive(() => reportNewMessages(messages)),
  };
}
