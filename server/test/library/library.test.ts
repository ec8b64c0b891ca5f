import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {
  createCategory,
  createItem,
  createLeader,
  createMember,
  createShare,
} from '../support/factories.ts';
import {connectSocket} from '../support/sockets.ts';

let leader;
beforeEach(async () => {
  leader = await createLeader();
});

async function getLibrary(user) {
  return (await user.client.get('/library').expect(200)).body;
}

function saveItem(item, changes) {
  return leader.client.put(`/items/${item.id}`).send({...item, ...changes});
}

describe('reading', () => {
  test('an unchanged library gives 304', async () => {
    const {etag} = await getLibrary(leader);
    expect((await leader.client.get('/library').set('If-None-Match', etag)).status).toBe(304);
  });

  test('an edit invalidates the ETag', async () => {
    const {etag} = await getLibrary(leader);
    await createCategory(leader);
    expect((await leader.client.get('/library').set('If-None-Match', etag)).status).toBe(200);
  });

  test('a member does not see drafts', async () => {
    await createItem(leader, {type: 'video'});
    expect((await getLibrary(await createMember(leader))).items).toEqual([]);
  });

  test("an edit reaches a member's socket as a change to their ETag", async () => {
    const member = await createMember(leader);
    const item = await createItem(leader);
    const {etag} = await getLibrary(member);
    const {getEvents} = await connectSocket(member);
    await saveItem(item, {title: 'Second hello'}).expect(200);
    await expect
      .poll(() => getEvents('item:updated'))
      .toMatchObject([{previousEtag: etag, items: [{title: 'Second hello'}]}]);
  });

  test("a draft does not reach a member's socket", async () => {
    const {id: categoryId} = await createCategory(leader);
    const {getEvents} = await connectSocket(await createMember(leader));
    await createItem(leader, {type: 'pdf', categoryId});
    await expect.poll(() => getEvents('item:updated')).toMatchObject([{items: []}]);
  });
});

describe('items', () => {
  test.each(['{First_Name}', '{firstname}', '{ first name }'])('%s is normalized', async token => {
    const item = await createItem(leader, {versions: [{label: 'A', body: `Hi ${token}`}]});
    expect(item.versions[0].body).toBe('Hi {first_name}');
  });

  test('no-break spaces in and before a name token are replaced', async () => {
    const versions = [{label: 'A', body: 'Hi\u00A0{first\u00A0name},'}];
    expect((await createItem(leader, {versions})).versions[0].body).toBe('Hi {first_name},');
  });

  test('a link item needs no version', async () => {
    const item = await createItem(leader, {type: 'link', url: 'example.com', versions: []});
    expect(item).toMatchObject({status: 'published', versions: []});
  });

  test('an emoji counts as one character of a message', async () => {
    const body = '😀'.repeat(2_000);
    expect((await createItem(leader, {versions: [{label: 'A', body}]})).versions[0].body).toBe(
      body,
    );
  });

  test('a link without a scheme gets https', async () => {
    const item = await createItem(leader, {type: 'link', url: 'example.com/page'});
    expect(item.url).toBe('https://example.com/page');
  });

  test.each([
    ['versions', {versions: []}],
    ['versions', {versions: Array(6).fill({label: 'A', body: 'B'})}],
    ['title', {title: 'x'.repeat(81)}],
    ['title', {title: 'a\0b'}],
    ['versions.0.label', {versions: [{label: 'x'.repeat(31), body: 'B'}]}],
    ['versions.0.body', {versions: [{label: 'A', body: 'x'.repeat(2_001)}]}],
    ['guideBody', {type: 'guide'}],
    ['url', {type: 'link', url: `example.com/${'é'.repeat(400)}`}],
    ['url', {type: 'link', url: 'javascript:alert(1)'}],
    ['url', {type: 'link', url: 'maya@example.com'}],
  ])('an invalid %s is named in the refusal', async (field, changes) => {
    const {body} = await saveItem(await createItem(leader), changes).expect(400);
    expect(body.fieldErrors).toMatchObject([{field}]);
  });

  test('a retried creation adds one item', async () => {
    const overrides = {id: randomUUID(), categoryId: (await createCategory(leader)).id};
    await createItem(leader, overrides);
    await createItem(leader, overrides);
    expect((await getLibrary(leader)).items).toHaveLength(1);
  });

  test('editing keeps version IDs', async () => {
    const item = await createItem(leader);
    const versions = [
      {label: 'New', body: 'First'},
      {...item.versions[0], body: 'Edited'},
    ];
    const {body} = await saveItem(item, {versions});
    expect(body.versions[1]).toEqual({...item.versions[0], body: 'Edited'});
  });

  test("an ID of another item's version leaves that version unchanged", async () => {
    const [item, otherItem] = [await createItem(leader), await createItem(leader)];
    await saveItem(item, {versions: [{...otherItem.versions[0], body: 'Edited'}]}).expect(200);
    expect((await getLibrary(leader)).items).toContainEqual(otherItem);
  });

  test('saving a stale revision gives 409', async () => {
    const item = await createItem(leader);
    await saveItem(item, {title: 'First edit'}).expect(200);
    expect((await saveItem(item, {title: 'Second edit'})).body.code).toBe('item_changed');
  });

  test('a retried save returns the saved item', async () => {
    const item = await createItem(leader);
    const changes = {versions: [...item.versions, {label: 'Short', body: 'Hi {firstname}'}]};
    const {body: savedItem} = await saveItem(item, changes).expect(200);
    expect((await saveItem(item, changes)).body).toEqual(savedItem);
  });

  test("an item's type cannot change", async () => {
    expect((await saveItem(await createItem(leader), {type: 'video'})).body.code).toBe(
      'item_type_fixed',
    );
  });

  test('a new share uses the edited text', async () => {
    const item = await createItem(leader);
    await saveItem(item, {versions: [{...item.versions[0], body: 'Edited'}]}).expect(200);
    expect((await createShare(leader, item)).text).toMatch(/^Edited/);
  });

  test('deleting a follow-up script keeps the items that named it', async () => {
    const script = await createItem(leader);
    const {id} = await createItem(leader, {followUpItemId: script.id});
    await leader.client.delete(`/items/${script.id}`).expect(204);
    expect((await getLibrary(leader)).items).toMatchObject([{id, followUpItemId: null}]);
  });

  test('reordering puts omitted items last', async () => {
    const {id: categoryId} = await createCategory(leader);
    const first = await createItem(leader, {categoryId});
    const second = await createItem(leader, {categoryId});
    await leader.client.put(`/categories/${categoryId}/item-order`).send({ids: [second.id]});
    expect((await getLibrary(leader)).items.map(item => item.id)).toEqual([second.id, first.id]);
  });
});

describe('categories', () => {
  test.each([
    ['name', {name: 'x'.repeat(41)}],
    ['icon', {name: 'Skeptical', icon: 'unicorn'}],
  ])('an invalid %s is named in the refusal', async (field, category) => {
    const {body} = await leader.client.post('/categories').send(category).expect(400);
    expect(body.fieldErrors).toMatchObject([{field}]);
  });

  test('a name that differs only in case is refused', async () => {
    await createCategory(leader, 'Skeptical');
    expect((await leader.client.post('/categories').send({name: 'SKEPTICAL'})).status).toBe(409);
  });

  test('deleting one with items needs a destination', async () => {
    const item = await createItem(leader);
    const {body} = await leader.client.delete(`/categories/${item.categoryId}`);
    expect(body.code).toBe('category_not_empty');
  });

  test('deleting one moves its items', async () => {
    const [item, target] = [await createItem(leader), await createCategory(leader)];
    await leader.client
      .delete(`/categories/${item.categoryId}?moveItemsTo=${target.id}`)
      .expect(204);
    expect((await getLibrary(leader)).items).toMatchObject([{id: item.id, categoryId: target.id}]);
  });

  test('reordering changes the listed order', async () => {
    const ids = [(await createCategory(leader)).id, (await createCategory(leader)).id].reverse();
    await leader.client.put('/library/category-order').send({ids}).expect(204);
    expect((await getLibrary(leader)).categories.map(category => category.id)).toEqual(ids);
  });
});
