import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {expect, onTestFinished, test} from 'vitest';
import {rateLimits} from '../../src/db/schema/rateLimits.ts';
import {createSmtpMailer} from '../../src/mail/mailer.ts';
import {generateEmail} from '../support/factories.ts';
import {anonymousClient, database, dependencies} from '../support/testServer.ts';

/** Routes the server's mail to an SMTP server that answers with `acknowledge`. Returns the codes received. */
async function startSmtpServer(acknowledge, options = {}) {
  const codes = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...options,
    async onData(stream, _session, callback) {
      codes.push(/code is (\d{6})/.exec(await text(stream))[1]);
      callback(await acknowledge());
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  dependencies.mailer.close();
  dependencies.mailer = createSmtpMailer({
    ...dependencies.config,
    SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
  });
  onTestFinished(() => new Promise(resolve => smtpServer.close(resolve)));
  return codes;
}

const acceptMessage = () => undefined;
const refuseMessage = () => new Error('Try again later');

function requestCode(email) {
  return anonymousClient.post('/auth/code').send({email});
}

async function getVerificationStatus(email, code) {
  return (await anonymousClient.post('/auth/verify').send({email, code})).status;
}

test('60 simultaneous codes pass an SMTP server that allows three connections', async () => {
  await startSmtpServer(acceptMessage, {maxClients: 3});
  const replies = await Promise.all(Array.from({length: 60}, () => requestCode(generateEmail())));
  expect(replies.map(reply => reply.status)).toEqual(Array(60).fill(204));
});

test('a code works when SMTP has not acknowledged its email in time', async () => {
  const codes = await startSmtpServer(() => new Promise(() => {}));
  const email = generateEmail();
  expect((await requestCode(email)).body.code).toBe('email_delayed');
  expect(await getVerificationStatus(email, codes[0])).toBe(200);
});

test('a refused email leaves the previous code working', async () => {
  const email = generateEmail();
  const codes = await startSmtpServer(acceptMessage);
  await requestCode(email).expect(204);
  await startSmtpServer(refuseMessage);
  await requestCode(email).expect(503);
  expect(await getVerificationStatus(email, codes[0])).toBe(200);
});

test("a refused email counts toward no limit, the network's included", async () => {
  await database.delete(rateLimits);
  await startSmtpServer(refuseMessage);
  await requestCode(generateEmail()).expect(503);
  expect(new Set((await database.select().from(rateLimits)).map(row => row.points))).toEqual(
    new Set([0]),
  );
});
