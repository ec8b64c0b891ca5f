import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import type {Email} from '../src/mail/mailer.ts';

/** Above the mailer's own, so that the mailer closes an idle connection first. */
const IDLE_TIMEOUT_MS = 120_000;

export interface SmtpInbox {
  url: string;
  /** Newest first. */
  listEmails(recipient: string): Email[];
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every message in memory. Port 0 is any free one. */
export async function startSmtpInbox(
  onEmail?: (email: Email) => void,
  port = 0,
): Promise<SmtpInbox> {
  const emails: Email[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    // A pooled connection stays open, and would delay `close`.
    closeTimeout: 1,
    socketTimeout: IDLE_TIMEOUT_MS,
    onData(stream, session, callback) {
      simpleParser(stream).then(({subject = '', text = ''}) => {
        const email = {to: session.envelope.rcptTo[0]?.address ?? '', subject, text};
        emails.unshift(email);
        onEmail?.(email);
        callback();
      }, callback);
    },
  });
  server.on('error', error => console.warn(`SMTP inbox: ${error.message}`));
  const listener = server.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    listEmails: recipient => emails.filter(email => email.to === recipient.trim().toLowerCase()),
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
