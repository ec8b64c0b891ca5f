import {readFile} from 'node:fs/promises';
import {afterAll, expect, test} from 'vitest';
import {createTemporaryDatabase} from '../../dev/databases.ts';
import {connectClient} from '../../src/db/connect.ts';
import {migrateDatabase} from '../../src/db/migrate.ts';
import {normalizePlaceholders} from '../../src/placeholders.ts';
import {applyMigrations} from '../support/migrations.ts';

const storedBodies = [
  'Hi [Name], it is [Your name]',
  '{name}, {{ NAME }}, <<First Name>>, [first\u00A0name], [Nombre], [Prénom], {[Name]}',
  '[Name](https://a.example), [Company], [Names], {frist_name}, [[Name]](x)',
];

const database = await createTemporaryDatabase();
const client = await connectClient(database.url);
await applyMigrations(client, 1);
await client.query(await readFile(new URL('initialData.sql', import.meta.url), 'utf8'));
await client.query(`update items set recipient_title = 'For [Name]', guide_body = '# {{name}}'`);
await client.query(
  `insert into versions (item_id, label, body, sort_index)
   select id, 'Stored', body, ordinality from items, unnest($1::text[]) with ordinality as body`,
  [storedBodies],
);
await migrateDatabase(database.url);

afterAll(async () => {
  await client.end();
  await database.drop();
});

test('stored messages are rewritten as saving them would', async () => {
  const {rows} = await client.query(
    `select body from versions where label = 'Stored' order by sort_index`,
  );
  expect(rows.map(row => row.body)).toEqual(storedBodies.map(body => normalizePlaceholders(body)));
  expect(rows[0].body).toBe('Hi {first_name}, it is {my_name}');
});

test('stored titles and guides are rewritten', async () => {
  const {rows} = await client.query('select recipient_title, guide_body from items');
  expect(rows).toEqual([{recipient_title: 'For {first_name}', guide_body: '# {first_name}'}]);
});

test("the team's library gets a new ETag", async () => {
  const {rows} = await client.query('select library_revision from teams');
  expect(rows).toEqual([{library_revision: 1}]);
});
