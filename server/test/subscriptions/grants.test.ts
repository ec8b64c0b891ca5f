import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {expect, test} from 'vitest';
import {createSession} from '../../src/modules/auth/sessions.ts';
import {runSubscriptionCommand} from '../../src/modules/operator/subscriptionCommand.ts';
import {createLeader, createMember, createUser, generateEmail} from '../support/factories.ts';
import {connectSocket} from '../support/sockets.ts';
import {expireSubscription, getAccount, postMembership} from '../support/teams.ts';
import {createClient, database, dependencies} from '../support/testServer.ts';

function runCommand(commandLine) {
  return runSubscriptionCommand(database, commandLine.split(' '));
}

async function getStatus(user) {
  return (await getAccount(user)).subscription.status;
}

async function createInvoicedTeam() {
  const leader = await createLeader();
  await runCommand(`grant --team-of ${leader.email} --until 2098-06-30`);
  return leader;
}

async function createCoveredMember(leader) {
  const user = await createUser();
  await postMembership(user, leader.team).expect(201);
  return user;
}

test('the command grants a subscription through the end of the day', async () => {
  const user = await createUser();
  await promisify(execFile)(
    process.execPath,
    [
      '--import',
      'tsx',
      'src/commands/subscription.ts',
      'grant',
      '--email',
      user.email,
      '--until',
      '2098-06-30',
    ],
    {env: {...process.env, DATABASE_URL: dependencies.config.DATABASE_URL}},
  );
  expect((await getAccount(user)).subscription).toMatchObject({
    status: 'active',
    source: 'user_grant',
    expiresAt: '2098-06-30T23:59:59.999Z',
  });
});

test('a grant waits for an email that has no account yet', async () => {
  const email = generateEmail();
  await runCommand(`grant --email ${email.toUpperCase()} --until 2098-06-30`);
  const {token} = await createSession(database, email);
  expect(await getStatus({client: createClient(token)})).toBe('active');
});

test("ending a user's grant expires them", async () => {
  const user = await createUser();
  await runCommand(`grant --email ${user.email} --until 2098-06-30`);
  await runCommand(`end --email ${user.email}`);
  expect(await getStatus(user)).toBe('expired');
});

test("a team's grant covers an expired member", async () => {
  const member = await createMember(await createInvoicedTeam());
  await expireSubscription(member);
  expect((await member.client.get('/library')).status).toBe(200);
});

test("a covered member's store product stays visible, so that they can cancel it", async () => {
  const member = await createMember(await createInvoicedTeam());
  expect((await getAccount(member)).subscription).toMatchObject({
    source: 'team_grant',
    productId: 'pitchkey.yearly',
  });
});

test("a team's grant lets a future member join without paying", async () => {
  expect(await getStatus(await createCoveredMember(await createInvoicedTeam()))).toBe('active');
});

test('the lookup says that a granted team needs no subscription', async () => {
  const {joinCode} = (await createInvoicedTeam()).team;
  const {body} = await (await createUser()).client.post('/invites/lookup').send({joinCode});
  expect(body.isSubscriptionRequired).toBe(false);
});

test("a team's grant does not follow a member who leaves", async () => {
  const member = await createCoveredMember(await createInvoicedTeam());
  await member.client.delete('/membership').expect(204);
  expect(await getStatus(member)).toBe('none');
});

test("ending a team's grant expires the members that it covered", async () => {
  const leader = await createInvoicedTeam();
  const member = await createCoveredMember(leader);
  await runCommand(`end --team-of ${leader.email}`);
  expect(await getStatus(member)).toBe('expired');
});

test("ending a team's grant disconnects the members that it covered", async () => {
  const leader = await createInvoicedTeam();
  const {socket} = await connectSocket(await createCoveredMember(leader));
  await runCommand(`end --team-of ${leader.email}`);
  await expect.poll(() => socket.connected).toBe(false);
});

test("ending a team's grant leaves store subscriptions", async () => {
  const leader = await createInvoicedTeam();
  await runCommand(`end --team-of ${leader.email}`);
  expect(await getStatus(leader)).toBe('active');
});

test.each([
  ['grant --email a@example.com', 'until'],
  ['grant --email a@example.com --until 2098-02-30', 'YYYY-MM-DD'],
  ['grant --email a@example.com --until 2020-01-01', 'today or a later date'],
  ['grant --until 2098-06-30', 'exactly one of --email and --team-of'],
  ['grant --team-of a@example.com --until 2098-06-30', 'leads no team'],
  ['end --email a@example.com', 'has no grant'],
  ['end --emial a@example.com', 'Usage'],
])('"%s" is refused', async (commandLine, message) => {
  await expect(runCommand(commandLine)).rejects.toThrow(message);
});
