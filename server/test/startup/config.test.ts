import {expect, test} from 'vitest';
import {parseConfig} from '../../src/config.ts';
import {connectClient} from '../../src/db/connect.ts';

test('production has no default secret', () => {
  expect(() => parseConfig({})).toThrow('SECRET_KEY');
});

test('an unreachable database names the setting and the fix', async () => {
  await expect(connectClient('postgresql://maya@%2Fmissing-directory/pitchkey')).rejects.toThrow(
    'Start PostgreSQL, or set DATABASE_URL',
  );
});
