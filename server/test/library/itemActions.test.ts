import {beforeEach, describe, expect, test} from 'vitest';
import {
  createCategory,
  createItem,
  createLeader,
  createShare,
  openLink,
} from '../support/factories.ts';
import {getLibraryItem} from '../support/uploads.ts';

let leader;
let category;
let items;
beforeEach(async () => {
  leader = await createLeader();
  category = await createCategory(leader);
  items = [];
  for (const title of ['First', 'Second', 'Third']) {
    items.push(await createItem(leader, {categoryId: category.id, title}));
  }
});

async function listTitles({id}) {
  const {body} = await leader.client.get('/library');
  return body.items.filter(item => item.categoryId === id).map(item => item.title);
}

function postSelection(user, path: string, selectedItems) {
  return user.client.post(path).send({itemIds: selectedItems.map(item => item.id)});
}

describe('moving several items', () => {
  test('appends them in their order, also if it is repeated', async () => {
    const target = await createCategory(leader);
    await createItem(leader, {categoryId: target.id, title: 'Existing'});
    const path = `/categories/${target.id}/items`;

    await postSelection(leader, path, [items[2], items[0]]).expect(204);
    await postSelection(leader, path, [items[2], items[0]]).expect(204);

    expect(await listTitles(target)).toEqual(['Existing', 'First', 'Third']);
    expect(await listTitles(category)).toEqual(['Second']);
  });

  test("leaves another team's items alone", async () => {
    const otherLeader = await createLeader();
    const target = await createCategory(otherLeader);
    await postSelection(otherLeader, `/categories/${target.id}/items`, items).expect(204);
    expect(await listTitles(category)).toHaveLength(3);
  });
});

describe('deleting several items', () => {
  test('keeps the others, also if it is repeated', async () => {
    await postSelection(leader, '/library/item-deletions', [items[0], items[2]]).expect(204);
    await postSelection(leader, '/library/item-deletions', [items[0], items[2]]).expect(204);
    expect(await listTitles(category)).toEqual(['Second']);
  });

  test("leaves another team's items alone", async () => {
    await postSelection(await createLeader(), '/library/item-deletions', items).expect(204);
    expect(await listTitles(category)).toHaveLength(3);
  });
});

describe('deleting a category with its items', () => {
  function deleteCategory() {
    return leader.client.delete(`/categories/${category.id}`).query({items: 'delete'}).expect(204);
  }

  test('keeps an item elsewhere that used one as its follow-up', async () => {
    const otherItem = await createItem(leader, {followUpItemId: items[0].id});
    await deleteCategory();
    expect((await leader.client.get('/library')).body.items).toMatchObject([
      {id: otherItem.id, followUpItemId: null},
    ]);
  });

  test('makes their links say "Item removed"', async () => {
    const share = await createShare(leader, items[0]);
    await deleteCategory();
    expect((await openLink(share)).text).toContain('Item removed');
  });
});

describe('renaming an item', () => {
  function renameItem(title: string) {
    return leader.client.put(`/items/${items[0].id}/title`).send({title});
  }

  test('keeps its versions', async () => {
    await renameItem('Renamed').expect(200);
    expect(await getLibraryItem(leader, items[0])).toMatchObject({
      title: 'Renamed',
      versions: items[0].versions,
    });
  });

  test('gives an editor that was opened before it a conflict', async () => {
    const {id, categoryId, type, title, revision, versions} = items[0];
    await renameItem('Renamed').expect(200);
    const update = {categoryId, type, title, revision, versions};
    const {body} = await leader.client.put(`/items/${id}`).send(update).expect(409);
    expect(body.code).toBe('item_changed');
  });

  test('refuses a blank title', async () => {
    expect((await renameItem(' ').expect(400)).text).toContain('The title is required.');
  });
});
