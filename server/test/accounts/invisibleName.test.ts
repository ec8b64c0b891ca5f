import {expect, test} from 'vitest';
import {createUser} from '../support/factories.ts';

test.each(['\u200B', '\u2060 \u200D', '\u3164', '\u2800'])(
  'the invisible name %j is refused',
  async displayName => {
    const {client} = await createUser();
    expect((await client.patch('/me').send({displayName})).body.title).toBe(
      'Your name is required.',
    );
  },
);
