import {beforeEach, expect, test} from 'vitest';
import {listStarterRows} from '../../src/modules/imports/starterLibrary.ts';
import {fillText} from '../../src/placeholders.ts';
import {createLeader} from '../support/factories.ts';

let leader;

beforeEach(async () => {
  leader = await createLeader();
});

async function addStarterLibrary(query = {}) {
  return (await leader.client.post('/library/starter').query(query).expect(200)).body;
}

test.each(['en', 'es'])('in %s it has five categories of three scripts', async language => {
  expect(await addStarterLibrary({language})).toMatchObject({
    addedCategoryCount: 5,
    addedItemCount: 15,
  });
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
  const texts = ['en', 'es'].flatMap(listStarterRows).map(row => fillText(row.values.message, {}));
  expect(texts.filter(text => /,[.!?,]| [.!?,]|[{}]/.test(text))).toEqual([]);
});

test('a Spanish team gets Spanish scripts, whose pages are in Spanish', async () => {
  await leader.client.patch('/team').send({language: 'es'}).expect(200);
  await addStarterLibrary();
  const {items} = (await leader.client.get('/library')).body;
  expect(items[0].title).toBe('Primer saludo');
  expect(items[0].versions[0].language).toBe('es');
});

test.each([
  ['en', 'Checking in'],
  ['es', 'Retomar el contacto'],
])("in %s it makes %j the team's follow-up script", async (language, title) => {
  await addStarterLibrary({language});
  const {items} = (await leader.client.get('/library')).body;
  const {team} = (await leader.client.get('/me')).body;
  expect(team.followUpItemId).toBe(items.find(item => item.title === title).id);
});
