import {randomUUID} from 'node:crypto';
import {and, asc, eq, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {categories, items} from '../../db/schema/library.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import {assertLibraryCapacity} from './capacity.ts';
import {deleteItemRows} from './deleteItems.ts';
import {editLibrary, type LibraryEditor} from './editLibrary.ts';
import {createCategoryNotFoundError} from './errors.ts';
import {getNameKey} from './nameKey.ts';
import {listCategories} from './queries.ts';
import type {Category, CategoryInput, ItemPosition, NewCategory} from './schemas.ts';

export const DEFAULT_CATEGORY_ICON = 'message';

export async function assertCategoryExists(
  database: Database,
  teamId: string,
  categoryId: string,
): Promise<void> {
  const filter = and(eq(categories.teamId, teamId), eq(categories.id, categoryId));
  if ((await database.$count(categories, filter)) === 0) {
    throw createCategoryNotFoundError(categoryId);
  }
}

function assertNameIsFree(otherCategories: Category[], name: string): void {
  if (otherCategories.some(category => getNameKey(category.name) === getNameKey(name))) {
    const title = 'You already have a category with that name.';
    throw new ApiError({
      status: 409,
      code: 'category_name_taken',
      title,
      detail: `body.name "${name}" matches another category`,
      fieldErrors: [{field: 'name', message: title}],
    });
  }
}

export async function listItemIds(database: Database, categoryId: string): Promise<string[]> {
  const rows = await database
    .select({id: items.id})
    .from(items)
    .where(eq(items.categoryId, categoryId))
    .orderBy(asc(items.sortIndex));
  return rows.map(row => row.id);
}

export async function positionItems(
  database: Database,
  categoryId: string,
  itemIds: string[],
): Promise<ItemPosition[]> {
  await database
    .update(items)
    .set({categoryId, sortIndex: sql`ordered.ordinality - 1`})
    .from(sql`unnest(${sql.param(itemIds)}::uuid[]) with ordinality as ordered(id, ordinality)`)
    .where(eq(items.id, sql`ordered.id`));
  return itemIds.map((id, sortIndex) => ({id, categoryId, sortIndex}));
}

/** A repeated `id` is a retry after a lost reply, which may bring another name. */
export async function createCategory(
  dependencies: Dependencies,
  editor: LibraryEditor,
  {id = randomUUID(), name, icon = DEFAULT_CATEGORY_ICON}: NewCategory,
): Promise<Category> {
  const {teamId} = editor;
  const {category} = await editLibrary(dependencies, editor, async transaction => {
    const existingCategories = await listCategories(transaction, teamId);
    assertNameIsFree(
      existingCategories.filter(other => other.id !== id),
      name,
    );
    const sortIndex = (existingCategories.at(-1)?.sortIndex ?? -1) + 1;
    const rows = await transaction
      .insert(categories)
      .values({id, teamId, name, icon, sortIndex})
      .onConflictDoUpdate({
        target: categories.id,
        set: {name, icon},
        setWhere: eq(categories.teamId, teamId),
      })
      .returning();
    await assertCategoryExists(transaction, teamId, id);
    await assertLibraryCapacity(transaction, teamId);
    return {category: getOnlyRow(rows), categories: await listCategories(transaction, teamId)};
  });
  return category;
}

export async function updateCategory(
  dependencies: Dependencies,
  editor: LibraryEditor,
  categoryId: string,
  input: CategoryInput,
): Promise<Category> {
  const {teamId} = editor;
  const {category} = await editLibrary(dependencies, editor, async transaction => {
    await assertCategoryExists(transaction, teamId, categoryId);
    const existingCategories = await listCategories(transaction, teamId);
    assertNameIsFree(
      existingCategories.filter(({id}) => id !== categoryId),
      input.name,
    );
    const rows = await transaction
      .update(categories)
      .set(input)
      .where(eq(categories.id, categoryId))
      .returning();
    return {category: getOnlyRow(rows), categories: await listCategories(transaction, teamId)};
  });
  return category;
}

async function moveAllItems(
  transaction: Database,
  teamId: string,
  categoryId: string,
  targetCategoryId: string | undefined,
): Promise<ItemPosition[]> {
  const itemIds = await listItemIds(transaction, categoryId);
  if (itemIds.length === 0) {
    return [];
  }
  if (!targetCategoryId || targetCategoryId === categoryId) {
    throw new ApiError({
      status: 409,
      code: 'category_not_empty',
      title: 'Choose another category for its items first.',
      detail: `query.moveItemsTo must name another category, because itemCount is ${itemIds.length}`,
    });
  }
  await assertCategoryExists(transaction, teamId, targetCategoryId);
  const targetItemIds = await listItemIds(transaction, targetCategoryId);
  return positionItems(transaction, targetCategoryId, [...targetItemIds, ...itemIds]);
}

export async function deleteCategory(
  dependencies: Dependencies,
  editor: LibraryEditor,
  categoryId: string,
  options: {moveItemsTo?: string; items?: 'delete'},
): Promise<void> {
  const {teamId} = editor;
  await editLibrary(dependencies, editor, async transaction => {
    await assertCategoryExists(transaction, teamId, categoryId);
    const itemChanges =
      options.items === 'delete' && !options.moveItemsTo
        ? await deleteItemRows(transaction, teamId, eq(items.categoryId, categoryId))
        : {itemPositions: await moveAllItems(transaction, teamId, categoryId, options.moveItemsTo)};
    await transaction.delete(categories).where(eq(categories.id, categoryId));
    return {...itemChanges, categories: await listCategories(transaction, teamId)};
  });
}
