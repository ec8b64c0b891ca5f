import {expect, test} from 'vitest';
import {createUser} from '../support/factories.ts';
import {getAccount} from '../support/teams.ts';

test('a new user has no team and no subscription', async () => {
  expect(await getAccount(await createUser())).toMatchObject({
    team: null,
    membership: null,
    subscription: {status: 'none'},
  });
});

test('a display name is saved without its outer spaces', async () => {
  const user = await createUser();
  await user.client.patch('/me').send({displayName: ' Zoë '}).expect(200);
  expect((await getAccount(user)).user.displayName).toBe('Zoë');
});

test('a display name over 60 characters is refused with the limit', async () => {
  const {body} = await (await createUser()).client.patch('/me').send({displayName: 'x'.repeat(61)});
  expect(body).toMatchObject({status: 400, title: expect.stringContaining('60')});
});
