import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {createCategory, createCoLeader, createItem, createLeader} from '../support/factories.ts';
import {createField} from '../support/memberFields.ts';

let leader;

beforeEach(async () => {
  leader = await createLeader();
});

function putItem(user, item, changes) {
  return user.client.put(`/items/${item.id}`).send({...item, ...changes});
}

function withBody(body) {
  return {versions: [{label: 'Friendly', body}]};
}

describe('placeholders', () => {
  beforeEach(async () => {
    await createField(leader);
    await createField(leader, 'Code', 'text');
  });

  test('the usual spellings are rewritten wherever recipients read', async () => {
    const item = await createItem(leader, {
      type: 'guide',
      recipientTitle: 'For [Nombre]',
      guideBody: '# Hi {{name}}\n[Shop link]',
      ...withBody('[Name], this is [Your name] from [Company]'),
    });
    expect(item).toMatchObject({
      recipientTitle: 'For {first_name}',
      guideBody: '# Hi {first_name}\n{shop_link}',
      versions: [{body: '{first_name}, this is {my_name} from [Company]'}],
    });
  });

  test.each([
    ['[Shop link]', '{shop_link}'],
    ['example.com/{code}?from={my_name}', 'https://example.com/{code}?from={my_name}'],
  ])('the web address %j is stored as %j', async (url, expectedUrl) => {
    expect((await createItem(leader, {type: 'link', url})).url).toBe(expectedUrl);
  });

  test.each([
    ['script', withBody('Hi {frist_name}'), 'versions.0.body', '{frist_name}'],
    ['script', withBody('Hi {first_name, look'), 'versions.0.body', '{first_name is missing'],
    ['script', {recipientTitle: 'For {nam}'}, 'recipientTitle', '{nam}'],
    ['script', {title: 'For {nam}'}, 'title', '{nam}'],
    ['guide', {guideBody: 'See {shop}'}, 'guideBody', '{shop}'],
    ['link', {url: 'example.com/{cod}'}, 'url', '{cod}'],
    ['link', {url: '{code}'}, 'url', "{code} isn't a link"],
  ])('a %s with %j is refused by name', async (type, changes, field, expectedText) => {
    const item = await createItem(leader, {type, url: 'example.com', guideBody: 'Text'});
    expect((await putItem(leader, item, changes).expect(400)).body).toMatchObject({
      code: 'unknown_placeholder',
      title: expect.stringContaining(expectedText),
      fieldErrors: [{field}],
    });
  });

  test('a title that recipients do not see may hold braces', async () => {
    const item = await createItem(leader, {title: 'Intro {draft}', recipientTitle: 'Hello'});
    expect(item.title).toBe('Intro {draft}');
  });
});

describe("a version's language", () => {
  const spanishVersions = [{label: 'Cercano', body: 'Hola', language: 'es'}];

  test('is kept by a save that does not name it', async () => {
    const item = await createItem(leader, {versions: spanishVersions});
    const versions = [{id: item.versions[0].id, label: 'Cercano', body: 'Buenas'}];
    expect((await putItem(leader, item, {versions})).body.versions).toMatchObject([
      {language: 'es'},
    ]);
  });

  test("returns to the team's with null", async () => {
    const item = await createItem(leader, {versions: spanishVersions});
    const {body} = await putItem(leader, item, {versions: [{...item.versions[0], language: null}]});
    expect(body.versions[0]).not.toHaveProperty('language');
  });
});

test.each([
  [{title: 'First\nhello'}, 'title'],
  [{recipientTitle: 'First\nhello'}, 'recipientTitle'],
  [{versions: ['Short', 'short '].map(label => ({label, body: 'Hi'}))}, 'versions.1.label'],
])('%j is refused', async (changes, field) => {
  const response = await putItem(leader, await createItem(leader), changes).expect(400);
  expect(response.body.fieldErrors).toMatchObject([{field}]);
});

test('a conflict names the other leader', async () => {
  const item = await createItem(leader);
  const coLeader = await createCoLeader(leader, 'Alex Kim');
  await putItem(coLeader, item, {title: 'Theirs'}).expect(200);
  const response = await putItem(leader, item, {title: 'Mine'}).expect(409);
  expect(response.body.title).toBe('Alex Kim changed this item after you opened it.');
});

describe('a retried new category', () => {
  test('is one category, as it was last sent', async () => {
    const id = randomUUID();
    for (const name of ['Skeptical', 'Skeptical', 'Curious']) {
      await leader.client.post('/categories').send({id, name}).expect(201);
    }
    expect((await leader.client.get('/library')).body.categories).toMatchObject([
      {name: 'Curious'},
    ]);
  });

  test("cannot change another team's", async () => {
    const otherLeader = await createLeader();
    const {id} = await createCategory(otherLeader, 'Theirs');
    await leader.client.post('/categories').send({id, name: 'Mine'}).expect(404);
    expect((await otherLeader.client.get('/library')).body.categories).toMatchObject([
      {name: 'Theirs'},
    ]);
  });
});
