import {createTransport} from 'nodemailer';
import type {Config} from '../config.ts';

export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
  close(): void;
}

const CONNECTION_TIMEOUT_MS = 8_000;
/** A server can take this long to acknowledge a message that it has already delivered. */
const SOCKET_TIMEOUT_MS = 60_000;
/** Some providers allow no more. `maxConnections` in SMTP_URL's query overrides it. */
const MAX_CONNECTION_COUNT = 3;

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
    pool: true,
    maxConnections: MAX_CONNECTION_COUNT,
    maxMessages: Infinity,
  });
  return {
    close: () => transport.close(),
    async sendEmail(email) {
      try {
        await transport.sendMail({...email, from: config.MAIL_FROM});
      } catch (error) {
        // The original message can quote the recipient's address, which must not reach the log.
        const {code, responseCode} = error as {code?: string; responseCode?: number};
        throw new Error(`SMTP delivery failed (code ${code}, responseCode ${responseCode})`);
      }
    },
  };
}
