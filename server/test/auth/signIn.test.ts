import {randomUUID} from 'node:crypto';
import {eq, like, sql} from 'drizzle-orm';
import {beforeEach, describe, expect, onTestFinished, test} from 'vitest';
import {computeHmac} from '../../src/crypto.ts';
import {sessions, signInCodes} from '../../src/db/schema/accounts.ts';
import {rateLimits} from '../../src/db/schema/rateLimits.ts';
import {codesPerIpAddress} from '../../src/modules/auth/rateLimits.ts';
import {createUser, generateEmail} from '../support/factories.ts';
import {
  anonymousClient,
  createClient,
  database,
  dependencies,
  server,
} from '../support/testServer.ts';

// Documentation addresses. They appear only in headers.
const OWNER_ADDRESS = '203.0.113.7';
const OTHER_ADDRESS = '203.0.113.8';

function postFromAddress(path, address = OWNER_ADDRESS) {
  return anonymousClient.post(path).set('X-Forwarded-For', address);
}

async function requestCode(email, address) {
  await postFromAddress('/auth/code', address).send({email}).expect(204);
  return server.inbox.listEmails(email)[0].text.match(/\d{6}/)[0];
}

function verifyCode(email, code, address) {
  return postFromAddress('/auth/verify', address).send({email, code});
}

async function submitWrongCodes(email, code, attemptCount, address) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let index = 0; index < attemptCount; index++) {
    await verifyCode(email, wrongCode, address).expect(401);
  }
}

/** Makes five wrong attempts at each of four codes. */
async function exhaustWrongCodeLimit(email, address) {
  for (let index = 0; index < 4; index++) {
    await submitWrongCodes(email, await requestCode(email, address), 5, address);
  }
}

describe('sign-in', () => {
  test('the emailed code starts a session', async () => {
    const email = generateEmail();
    const {body} = await verifyCode(email, await requestCode(email));
    const account = await createClient(body.token).get('/me');
    expect(account.body.user).toMatchObject({email, displayName: null});
  });

  test('an email with capitals and spaces reaches the same account', async () => {
    const user = await createUser();
    const typedEmail = ` ${user.email.toUpperCase()} `;
    const {body} = await verifyCode(typedEmail, await requestCode(typedEmail));
    expect(body.user.id).toBe(user.userId);
  });

  test('a code pasted with a space works', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    expect((await verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
  });

  test('a code works once, also for simultaneous requests', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    const responses = await Promise.all([verifyCode(email, code), verifyCode(email, code)]);
    expect(responses.map(response => response.status).sort()).toEqual([200, 401]);
  });

  test.each(['', '12345', '1234567', 'abcdef'])('the wrong code %j gives 401', async code => {
    expect((await verifyCode(generateEmail(), code)).body).toMatchObject({
      status: 401,
      code: 'invalid_code',
    });
  });

  test('an incomplete code uses up no attempt', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await submitWrongCodes(email, code, 4);
    await verifyCode(email, code.slice(1)).expect(401);
    expect((await verifyCode(email, code)).status).toBe(200);
  });

  test('an expired code gives 401 with a message', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await database.update(signInCodes).set({expiresAt: new Date(Date.now() - 1)});
    expect((await verifyCode(email, code)).body).toMatchObject({
      status: 401,
      title: expect.stringContaining('expired'),
    });
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong attempts the right code gives %i', async (attemptCount, expectedStatus) => {
    const email = generateEmail();
    const code = await requestCode(email);
    await submitWrongCodes(email, code, attemptCount);
    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  test.each(['maya', 'maya@example', 'maya.rivera@example'])(
    'the email %s is refused',
    async email => {
      const {body} = await anonymousClient.post('/auth/code').send({email}).expect(400);
      expect(body.fieldErrors[0].field).toBe('email');
    },
  );

  test('a code keeps its leading zeros', async () => {
    const email = generateEmail();
    await requestCode(email);
    const codeHash = computeHmac(dependencies.config.SECRET_KEY, `${email}:012345`);
    await database.update(signInCodes).set({codeHash});
    expect((await verifyCode(email, '012 345')).status).toBe(200);
  });

  test('a code lasts 10 minutes', async () => {
    await database.delete(signInCodes);
    await requestCode(generateEmail());
    const [{expiresAt}] = await database.select().from(signInCodes);
    expect(Math.ceil((expiresAt.getTime() - Date.now()) / 60_000)).toBe(10);
  });

  test('a wrong code gets the same reply with and without an account', async () => {
    const [knownEmail, unknownEmail] = [(await createUser()).email, generateEmail()];
    expect((await verifyCode(knownEmail, '000000')).body).toEqual(
      (await verifyCode(unknownEmail, '000000')).body,
    );
  });

  test('the code is stored only as a hash', async () => {
    const code = await requestCode(generateEmail());
    expect(JSON.stringify(await database.select().from(signInCodes))).not.toContain(code);
  });

  test('the token is stored only as a hash', async () => {
    const {token} = await createUser();
    expect(JSON.stringify(await database.select().from(sessions))).not.toContain(token);
  });

  test('sign-out revokes the token', async () => {
    const {client} = await createUser();
    await client.delete('/auth/session').expect(204);
    expect((await client.get('/me')).status).toBe(401);
  });
});

describe('sign-in limits', () => {
  test('the sixth code in 15 minutes is refused', async () => {
    const email = generateEmail();
    await Promise.all(Array.from({length: 5}, () => requestCode(email)));
    expect((await postFromAddress('/auth/code').send({email})).status).toBe(429);
  });

  test("a network's 1,001st code in an hour is refused", async () => {
    await requestCode(generateEmail());
    const isAddressLimit = like(rateLimits.key, `${codesPerIpAddress.name}:%`);
    await database.update(rateLimits).set({points: 999}).where(isAddressLimit);
    onTestFinished(async () => void (await database.delete(rateLimits)));
    await requestCode(generateEmail());
    const {body} = await postFromAddress('/auth/code').send({email: generateEmail()});
    expect(body).toMatchObject({status: 429, title: expect.stringContaining('1,000')});
  });

  test('20 wrong attempts in a day block a fresh code too', async () => {
    const email = generateEmail();
    await exhaustWrongCodeLimit(email, OWNER_ADDRESS);
    expect((await verifyCode(email, await requestCode(email))).status).toBe(429);
  });

  test('wrong attempts without a pending code do not count', async () => {
    const email = generateEmail();
    await submitWrongCodes(email, '000000', 25);
    expect((await verifyCode(email, await requestCode(email))).status).toBe(200);
  });

  test('a stranger who used up their limits does not keep the owner out', async () => {
    const email = generateEmail();
    await exhaustWrongCodeLimit(email, OTHER_ADDRESS);
    await requestCode(email, OTHER_ADDRESS);
    expect((await verifyCode(email, await requestCode(email))).status).toBe(200);
  });

  test("a stranger's wrong attempts leave the owner's code working", async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await submitWrongCodes(email, code, 60, OTHER_ADDRESS);
    expect((await verifyCode(email, code)).status).toBe(200);
  });

  test('the addresses of one IPv6 prefix share their attempts', async () => {
    const email = generateEmail();
    const code = await requestCode(email);
    await submitWrongCodes(email, code, 5, '2001:db8::1');
    expect((await verifyCode(email, code, '2001:db8::2')).status).toBe(401);
  });

  test('100 wrong attempts from many networks block the email', async () => {
    const email = generateEmail();
    for (let index = 0; index < 20; index++) {
      const address = `198.51.100.${index}`;
      await submitWrongCodes(email, await requestCode(email, address), 5, address);
    }
    await database.delete(rateLimits).where(like(rateLimits.key, 'codes_per_%'));
    expect((await verifyCode(email, await requestCode(email))).status).toBe(429);
  });
});

describe('a retry after a lost reply', () => {
  let verification;
  const postVerification = body => anonymousClient.post('/auth/verify').send(body);
  beforeEach(async () => {
    const email = generateEmail();
    verification = {email, code: await requestCode(email), attemptId: randomUUID()};
  });

  test('returns the same session', async () => {
    const {body} = await postVerification(verification).expect(200);
    expect((await postVerification(verification)).body).toEqual(body);
  });

  test('needs the same attemptId', async () => {
    await postVerification(verification).expect(200);
    expect((await postVerification({...verification, attemptId: randomUUID()})).status).toBe(401);
  });

  test('does not revive a session that was signed out', async () => {
    const {body} = await postVerification(verification);
    await createClient(body.token).delete('/auth/session');
    expect((await postVerification(verification)).status).toBe(401);
  });
});

describe('an unused session', () => {
  function backdateSessions({userId}, dayCount) {
    const lastUsedAt = sql`${sessions.lastUsedAt} - make_interval(days => ${dayCount})`;
    return database.update(sessions).set({lastUsedAt}).where(eq(sessions.userId, userId));
  }

  test('stops working after a year', async () => {
    const user = await createUser();
    await backdateSessions(user, 367);
    expect((await user.client.get('/me')).status).toBe(401);
  });

  test('lasts another year from its next use', async () => {
    const user = await createUser();
    await backdateSessions(user, 300);
    await user.client.get('/me');
    await backdateSessions(user, 300);
    expect((await user.client.get('/me')).status).toBe(200);
  });
});
