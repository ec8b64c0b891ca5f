import {eq} from 'drizzle-orm';
import fc from 'fast-check';
import {beforeEach, expect, test} from 'vitest';
import {versions as versionsTable} from '../../src/db/schema/library.ts';
import {limits} from '../../src/limits.ts';
import {createCategory, createItem, createLeader} from '../support/factories.ts';
import {importFile, previewFile} from '../support/spreadsheets.ts';
import {database} from '../support/testServer.ts';

let leader;
beforeEach(async () => {
  leader = await createLeader();
});

async function exportLibrary(user) {
  return (await user.client.get('/library/export').expect(200)).body.content;
}

async function expectNothingToAdd(user, file) {
  const {items, validationErrors} = await previewFile(user, file);
  expect(validationErrors).toEqual([]);
  expect(items.filter(item => item.status !== 'existing')).toEqual([]);
}

const createText = (...parts) =>
  fc
    .array(fc.constantFrom(...parts), {minLength: 1, maxLength: 6})
    .map(text => `${text.join('')}.`);
const line = createText('a', 'É', ' ', ',', ';', '"', "'", '=', '-', '👍', '\t');
const text = createText('Hi', ' ', ',', '"', '\n', '=', '@', '{first_name}', '[Company]', '```');
const language = fc.constantFrom(undefined, 'es', 'de');
const itemInput = fc.record({
  categoryIndex: fc.nat(1),
  type: fc.constantFrom('script', 'guide', 'link'),
  title: fc.oneof(line, fc.constantFrom('Hello', 'hello')),
  recipientTitle: fc.constantFrom(null, 'For {first_name}', 'A message for you'),
  url: fc.constantFrom('example.com/?a=1,2', 'example.com/{my_name}'),
  guideBody: text,
  versions: fc.uniqueArray(fc.record({label: line, body: text, language}), {
    minLength: 1,
    maxLength: 3,
    selector: version => version.label.trim().replace(/\s+/g, ' '),
  }),
});

test('any library reimports with nothing to add, and imports into another team unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(itemInput, {minLength: 3, maxLength: 8}), async inputs => {
      const [owner, otherOwner] = [await createLeader(), await createLeader()];
      const categories = [await createCategory(owner, '+1'), await createCategory(owner, 'a,"b"')];
      for (const input of inputs) {
        await createItem(owner, {...input, categoryId: categories[input.categoryIndex].id});
      }
      const file = await exportLibrary(owner);
      await expectNothingToAdd(owner, file);
      await importFile(otherOwner, file);
      expect(await exportLibrary(otherOwner)).toBe(file);
    }),
    {seed: 18, numRuns: 12, endOnFailure: true},
  );
});

test('videos, PDFs and photos reimport as existing', async () => {
  await createItem(leader, {type: 'video'});
  await createItem(leader, {type: 'pdf', versions: []});
  await createItem(leader, {type: 'image', versions: []});
  await expectNothingToAdd(leader, await exportLibrary(leader));
});

test('text that was stored under earlier rules reimports as existing', async () => {
  const versions = ['One', 'Two'].map(label => ({label, body: label}));
  const item = await createItem(leader, {versions});
  await database
    .update(versionsTable)
    .set({label: 'Same', body: 'Hi {frist_name} \uFFFD'})
    .where(eq(versionsTable.itemId, item.id));
  await expectNothingToAdd(leader, await exportLibrary(leader));
});

test('an export from before two namesakes swapped places adds nothing', async () => {
  const {id: categoryId} = await createCategory(leader);
  const ids = [];
  for (const body of ['One', 'Two']) {
    ids.unshift((await createItem(leader, {categoryId, versions: [{label: body, body}]})).id);
  }
  const file = await exportLibrary(leader);
  await leader.client.put(`/categories/${categoryId}/item-order`).send({ids}).expect(204);
  await expectNothingToAdd(leader, file);
});

test("a full library's export reimports", async () => {
  const messages = [1, 2, 3, 4, 5].map(number => `${number} ${'word '.repeat(23)}`);
  const rows = Array.from(
    {length: limits.itemsPerTeam},
    (_, index) => `A category with a long name,${'A long title '.repeat(5)}${index},${messages}`,
  );
  await importFile(leader, [`category,title,${messages.map(() => 'message')}`, ...rows].join('\n'));
  const file = await exportLibrary(leader);
  expect(file.length).toBeGreaterThan(5 * 1024 * 1024);
  await expectNothingToAdd(leader, file);
});
