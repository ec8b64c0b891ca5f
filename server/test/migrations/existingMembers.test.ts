import {readFile} from 'node:fs/promises';
import {expect, onTestFinished, test} from 'vitest';
import {createTemporaryDatabase} from '../../dev/databases.ts';
import {connectClient} from '../../src/db/connect.ts';
import {migrateDatabase} from '../../src/db/migrate.ts';
import {applyMigrations} from '../support/migrations.ts';

test('nobody who joined before the upgrade is treated as a new member', async () => {
  const database = await createTemporaryDatabase();
  const client = await connectClient(database.url);
  onTestFinished(async () => {
    await client.end();
    await database.drop();
  });
  await applyMigrations(client, 1);
  await client.query(await readFile(new URL('initialData.sql', import.meta.url), 'utf8'));

  await migrateDatabase(database.url);

  const {rows} = await client.query(
    'select distinct is_onboarded from memberships left join playbook_progress on membership_id = id',
  );
  expect(rows).toEqual([{is_onboarded: true}]);
});
