import type pg from 'pg';
import type {Logger} from 'pino';
import type {Config} from './config.ts';
import type {AdvisoryLocks} from './db/advisoryLocks.ts';
import type {Database} from './db/client.ts';
import type {RateLimiter} from './http/rateLimiter.ts';
import type {Mailer} from './mail/mailer.ts';
import type {MediaStore} from './modules/media/store/MediaStore.ts';
import type {PushSender} from './modules/notifications/pushSender.ts';
import type {PurchaseVerifier} from './modules/subscriptions/purchaseVerifier.ts';
import type {Publisher} from './realtime/publisher.ts';

/** Everything that a service needs from outside. `startServer` builds one instance per process. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  pool: pg.Pool;
  database: Database;
  rateLimiter: RateLimiter;
  publisher: Publisher;
  pushSender: PushSender;
  mailer: Mailer;
  mediaStore: MediaStore;
  advisoryLocks: AdvisoryLocks;
  purchaseVerifier: PurchaseVerifier;
}
