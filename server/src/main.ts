import {parseConfig} from './config.ts';
import {createSocketPushSender} from './modules/notifications/pushSender.ts';
import {createAppStoreVerifier} from './modules/subscriptions/appStoreVerifier.ts';
import {closeOnShutdownSignal, runEntryPoint} from './process.ts';
import {startServer} from './server.ts';

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  const server = await startServer({
    config,
    createPushSender: createSocketPushSender,
    purchaseVerifier: createAppStoreVerifier(config),
  });
  const closed = closeOnShutdownSignal(server);
  server.dependencies.logger.info({port: server.port}, 'Listening');
  await closed;
});
