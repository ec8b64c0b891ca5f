import cors from 'cors';
import express from 'express';
import {omitEmptyVariables, parseConfig, type Environment} from '../src/config.ts';
import type {Email} from '../src/mail/mailer.ts';
import {createSocketPushSender} from '../src/modules/notifications/pushSender.ts';
import type {PushMessage} from '../src/modules/notifications/schemas.ts';
import {startServer, type RunningServer} from '../src/server.ts';
import {createDevRouter} from './devRoutes.ts';
import {FakePurchaseVerifier} from './FakePurchaseVerifier.ts';
import {FakePushSender} from './FakePushSender.ts';
import {startSmtpInbox, type SmtpInbox} from './smtpInbox.ts';

export interface DevServer extends RunningServer {
  url: string;
  inbox: SmtpInbox;
}

export const developmentDefaults: Environment = {
  SECRET_KEY: 'development-only-secret-key-0123456789',
  MAIL_FROM: 'Pitchkey <hello@pitchkey.example>',
  OPERATOR_NAME: 'Pitchkey',
  OPERATOR_EMAIL: 'hello@pitchkey.example',
  LOG_LEVEL: 'warn',
};

/** Starts the real server with a local SMTP inbox, the fakes, and routes to inspect them. */
export async function startDevServer(
  environment: Environment,
  onEmail?: (email: Email) => void,
): Promise<DevServer> {
  const inbox = await startSmtpInbox(onEmail);
  const config = parseConfig({
    ...developmentDefaults,
    PUBLIC_URL: 'http://localhost',
    ...omitEmptyVariables(environment),
    SMTP_URL: inbox.url,
  });

  const devRouter = express.Router();
  // The browser preview runs on another port.
  devRouter.use(cors({origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/, exposedHeaders: '*'}));
  const pushLog: PushMessage[] = [];

  const server = await startServer({
    config,
    purchaseVerifier: new FakePurchaseVerifier(),
    createPushSender: publisher => new FakePushSender(pushLog, createSocketPushSender(publisher)),
    middleware: [devRouter],
  });
  devRouter.use('/dev', createDevRouter(server.dependencies.database, inbox, pushLog));
  // With PORT=0, the port is known only now.
  config.PUBLIC_URL = environment.PUBLIC_URL
    ? config.PUBLIC_URL
    : `http://localhost:${server.port}`;

  return {
    ...server,
    url: `http://127.0.0.1:${server.port}`,
    inbox,
    async close() {
      await server.close();
      await inbox.close();
    },
  };
}
