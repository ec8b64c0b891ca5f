import {expect, test} from 'vitest';
import {limits} from '../../src/limits.ts';
import {createLeader, createUser} from '../support/factories.ts';
import {anonymousClient} from '../support/testServer.ts';

test('a refusal is a problem document', async () => {
  const response = await anonymousClient.get('/me').expect('Content-Type', /problem\+json/);
  expect(response.body).toEqual({
    status: 401,
    code: 'not_signed_in',
    title: expect.any(String),
    detail: expect.any(String),
  });
});

test.each([
  [{dailyShareGoal: 501}, 'body.dailyShareGoal is 501 (too_big)'],
  [{dailyShareGoal: 'five'}, 'body.dailyShareGoal is "five" (invalid_type)'],
  [{name: 'x'.repeat(61)}, 'body.name is a string of length 61 (too_big)'],
])('the detail for %j names the parameter and its value', async (update, expectedDetail) => {
  const {client} = await createLeader();
  expect((await client.patch('/team').send(update)).body.detail).toBe(expectedDetail);
});

test.each(['12345', 123456])('the detail omits the secret %j', async code => {
  const {body} = await anonymousClient.post('/auth/verify').send({email: 'a@example.com', code});
  expect(body.detail).toMatch(/^body\.code is (?!.*12345)/);
});

test('a JSON body over 256 KB is refused with the limit', async () => {
  const {client} = await createUser();
  const {body} = await client.patch('/me').send({displayName: 'x'.repeat(limits.jsonBodyBytes)});
  expect(body).toMatchObject({status: 413, title: expect.stringContaining('256 KB')});
});
