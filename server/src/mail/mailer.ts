import {createTransport} from 'nodemailer';
import type {Config} from '../config.ts';

export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendEmail(email: Email): Promise<void>;
}

/** Shorter than the app's request timeout, so that the user sees the server's own message. */
const SMTP_TIMEOUT_MS = 8_000;

export function createSmtpMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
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
