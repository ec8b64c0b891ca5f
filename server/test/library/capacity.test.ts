import {beforeEach, expect, test} from 'vitest';
import {categories, items} from '../../src/db/schema/library.ts';
import {limits} from '../../src/limits.ts';
import {createCategory, createLeader} from '../support/factories.ts';
import {database} from '../support/testServer.ts';

let leader;
let categoryId;

beforeEach(async () => {
  leader = await createLeader();
  categoryId = (await createCategory(leader)).id;
});

function insertGuides(guideCount, guideBody) {
  const guide = {teamId: leader.team.id, categoryId, type: 'guide', status: 'published', guideBody};
  const rows = Array.from({length: guideCount}, (_, sortIndex) => ({
    ...guide,
    title: 'Guide',
    sortIndex,
  }));
  return database.insert(items).values(rows);
}

function postGuide(guideBody) {
  return leader.client.post('/items').send({categoryId, type: 'guide', title: 'More', guideBody});
}

test('the 201st category is refused with the limit', async () => {
  const rows = Array.from({length: limits.categoriesPerTeam - 1}, (_, sortIndex) => ({
    teamId: leader.team.id,
    name: `Category ${sortIndex}`,
    icon: 'tag',
    sortIndex,
  }));
  await database.insert(categories).values(rows);
  expect((await leader.client.post('/categories').send({name: 'More'})).body.title).toContain(
    '200',
  );
});

test('the 5,001st item is refused with the limit', async () => {
  await insertGuides(limits.itemsPerTeam - 1, 'Text');
  await postGuide('Text').expect(201);
  expect((await postGuide('Text')).body.title).toContain('5,000');
});

test('text past 3 MB is refused with the limit', async () => {
  await insertGuides(1, 'x'.repeat(limits.libraryTextBytes - 1));
  await postGuide('x').expect(201);
  expect((await postGuide('x')).body.title).toContain('3 MB');
});

test('a guide over 20,000 characters is refused with the limit', async () => {
  expect((await postGuide('x'.repeat(20_001))).body.title).toContain('20,000');
});
