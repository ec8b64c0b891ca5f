import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import type {RequestHandler} from 'express';
import {createApp} from './app.ts';
import type {Config} from './config.ts';
import {createAdvisoryLocks} from './db/advisoryLocks.ts';
import {createPool, createPooledDatabase} from './db/client.ts';
import {migrateDatabase} from './db/migrate.ts';
import type {Dependencies} from './dependencies.ts';
import {createHttpServer} from './http/createHttpServer.ts';
import {drainServer} from './http/drainServer.ts';
import {createRateLimiter} from './http/rateLimiter.ts';
import {startWorker} from './jobs/worker.ts';
import {createLogger} from './logger.ts';
import {createSmtpMailer} from './mail/mailer.ts';
import {logConverterProblems} from './modules/ingestion/processing/checkConverters.ts';
import {createMediaStore} from './modules/media/store/createMediaStore.ts';
import type {PushSender} from './modules/notifications/pushSender.ts';
import type {PurchaseVerifier} from './modules/subscriptions/purchaseVerifier.ts';
import {attachClusterAdapter} from './realtime/clusterAdapter.ts';
import {createPublisher, type Publisher} from './realtime/publisher.ts';
import {createSocketServer} from './realtime/socketServer.ts';

/** Above the 60 seconds for which proxies keep an idle connection, so that they close it first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const TRANSACTION_CLIENT_COUNT = 6;

/** What differs between the entry points. */
interface ServerOptions {
  config: Config;
  purchaseVerifier: PurchaseVerifier;
  createPushSender(publisher: Publisher): PushSender;
  middleware?: RequestHandler[];
}

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Finishes the requests and jobs in progress, then releases every connection. */
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const {config} = options;
  await migrateDatabase(config.DATABASE_URL);

  const logger = createLogger(config);
  const pool = createPool(config.DATABASE_URL, logger);
  const lockPool = createPool(config.DATABASE_URL, logger, 1, {keepsIdleClients: true});
  const transactionPool = createPool(config.DATABASE_URL, logger, TRANSACTION_CLIENT_COUNT);
  const database = createPooledDatabase(pool, transactionPool);
  const socketServer = createSocketServer(database, logger);
  const closeClusterAdapter = attachClusterAdapter(socketServer, config.DATABASE_URL, logger);
  const publisher = createPublisher(socketServer);
  const dependencies: Dependencies = {
    config,
    logger,
    pool,
    database,
    rateLimiter: createRateLimiter(pool, config.SECRET_KEY),
    publisher,
    pushSender: options.createPushSender(publisher),
    mailer: createSmtpMailer(config),
    mediaStore: await createMediaStore(config),
    advisoryLocks: createAdvisoryLocks(lockPool),
    purchaseVerifier: options.purchaseVerifier,
  };

  const worker = await startWorker(dependencies);
  const httpServer = createHttpServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    createApp(dependencies, options.middleware),
  );
  socketServer.attach(httpServer);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  void logConverterProblems(logger);

  return {
    port: (httpServer.address() as AddressInfo).port,
    dependencies,
    async close() {
      const drained = drainServer(httpServer);
      // A closing handshake would wait 30 seconds for each phone that has lost its network.
      socketServer.sockets.sockets.forEach(socket => socket.request.socket.destroySoon());
      socketServer.engine.close();
      await Promise.all([drained, worker.stop()]);
      dependencies.publisher.flushMessages();
      dependencies.mailer.close();
      await socketServer.close();
      await Promise.all([closeClusterAdapter(), pool.end(), transactionPool.end(), lockPool.end()]);
    },
  };
}
