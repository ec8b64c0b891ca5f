import {expect, test} from 'vitest';
import {developmentDefaults} from '../../dev/devServer.ts';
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

test("App Review's sandbox purchases are accepted by default", () => {
  const {APP_STORE_ENVIRONMENTS} = parseConfig({
    ...developmentDefaults,
    DATABASE_URL: 'postgresql://localhost/pitchkey',
    PUBLIC_URL: 'https://pitchkey.example',
    SMTP_URL: 'smtp://localhost',
  });
  expect(APP_STORE_ENVIRONMENTS).toEqual(['Production', 'Sandbox']);
});
