import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test, vi} from 'vitest';
import {createSession} from '../../src/modules/auth/sessions.ts';
import {runModerationCommand} from '../../src/modules/operator/moderationCommand.ts';
import {createItem, createShare, createTeam, openLink} from '../support/factories.ts';
import {getShare} from '../support/pages.ts';
import {anonymousClient, database, dependencies, server} from '../support/testServer.ts';

let leader;
let member;
let item;
let share;
beforeEach(async () => {
  ({leader, member} = await createTeam());
  item = await createItem(leader);
  share = await createShare(member, item, {recipientName: 'Dana'});
});

function getLatestEmailText() {
  return server.inbox.listEmails(dependencies.config.OPERATOR_EMAIL)[0].text;
}

function reportItem(overrides = {}) {
  return member.client
    .post('/reports')
    .send({kind: 'item', id: item.id, reason: 'spam', ...overrides});
}

function reportLink(values = {reason: 'misleading', details: 'Not true'}) {
  return anonymousClient.post(`/report/${share.slug}`).type('form').send(values);
}

async function createPost() {
  const post = {id: randomUUID(), text: 'Guaranteed income'};
  await leader.client.post('/posts').send(post).expect(201);
  return post;
}

test("an item's report names the command that removes it", async () => {
  await reportItem().expect(204);
  expect(getLatestEmailText()).toContain(`moderate -- remove-item ${item.id}`);
});

test("a post's report quotes the post", async () => {
  await reportItem({kind: 'post', id: (await createPost()).id}).expect(204);
  expect(getLatestEmailText()).toContain('Text: "Guaranteed income"');
});

test('details cannot add a line to the email', async () => {
  await reportItem({details: 'a\nTeam: "Other"'}).expect(204);
  expect(getLatestEmailText()).not.toMatch(/^Team: "Other"/m);
});

test('the 21st report in an hour is refused', async () => {
  await Promise.all(Array.from({length: 20}, () => reportItem().expect(204)));
  expect((await reportItem()).status).toBe(429);
});

describe("a recipient's report", () => {
  test('is offered on the page', async () => {
    expect((await openLink(share)).text).toContain(`href="/report/${share.slug}"`);
  });

  test('names the sender and not the recipient', async () => {
    await reportLink().expect(200);
    expect(getLatestEmailText()).toContain(member.email);
    expect(getLatestEmailText()).not.toContain('Dana');
  });

  test('counts no open', async () => {
    await anonymousClient.get(`/report/${share.slug}`).expect(200);
    await reportLink();
    expect((await getShare(member, share)).openCount).toBe(0);
  });

  test('keeps its text when the mail server fails', async () => {
    vi.spyOn(dependencies.mailer, 'sendEmail').mockRejectedValueOnce(new Error('Refused'));
    expect((await reportLink().expect(503)).text).toContain('>Not true</textarea>');
  });
});

describe('the operator', () => {
  test('removes an item', async () => {
    await runModerationCommand(database, ['remove-item', item.id]);
    await expect
      .poll(async () => (await openLink(share)).text, {timeout: 20_000})
      .toContain('Item removed');
  });

  test('removes a post', async () => {
    await runModerationCommand(database, ['remove-post', (await createPost()).id]);
    await expect
      .poll(async () => (await member.client.get('/posts')).body.posts, {timeout: 20_000})
      .toEqual([]);
  });

  test.each([
    [['remove-item', randomUUID()], 'No item has the ID'],
    [['suspend', 'nobody@example.com'], 'has no account'],
    [['suspend'], 'Usage'],
  ])('is told what is wrong with %j', async (args, expectedMessage) => {
    await expect(runModerationCommand(database, args)).rejects.toThrow(expectedMessage);
  });
});

describe('a suspended account', () => {
  beforeEach(async () => {
    await runModerationCommand(database, ['suspend', member.email]);
  });

  test('is signed out', async () => {
    expect((await member.client.get('/me')).status).toBe(401);
  });

  test('cannot sign in', async () => {
    await expect(createSession(database, member.email)).rejects.toMatchObject({
      problem: {code: 'account_suspended'},
    });
  });

  test('has links that are no longer available', async () => {
    expect((await openLink(share)).text).toContain('This link is no longer available');
  });

  test('has working links once it is restored', async () => {
    await runModerationCommand(database, ['restore', member.userId]);
    expect((await openLink(share)).text).toContain('Hi Dana');
  });
});
