import {beforeEach, expect, test} from 'vitest';
import {starterRows} from '../../src/modules/imports/starterLibrary.ts';
import {fillText} from '../../src/placeholders.ts';
import {createLeader} from '../support/factories.ts';

let leader;

beforeEach(async () => {
  leader = await createLeader();
});

async function addStarterLibrary() {
  return (await leader.client.post('/library/starter').expect(200)).body;
}

test('it has five categories of three scripts', async () => {
  expect(await addStarterLibrary()).toMatchObject({addedCategoryCount: 5, addedItemCount: 15});
});

test('it gives each category its own icon', async () => {
  await addStarterLibrary();
  const {categories} = (await leader.client.get('/library')).body;
  expect(new Set(categories.map(category => category.icon)).size).toBe(5);
});

test('it is added once', async () => {
  await addStarterLibrary();
  expect(await addStarterLibrary()).toMatchObject({addedCategoryCount: 0, addedItemCount: 0});
});

test('no script leaves stray punctuation without a name', () => {
  const texts = starterRows.map(row => fillText(row.values.message, {}));
  expect(texts.filter(text => /,[.!?,]| [.!?,]|[{}]/.test(text))).toEqual([]);
});
