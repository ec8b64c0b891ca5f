import {eq, sql} from 'drizzle-orm';
import {categories} from '../../db/schema/library.ts';
import type {Dependencies} from '../../dependencies.ts';
import {assertCategoryExists, listItemIds, positionItems} from './categories.ts';
import {editLibrary, type LibraryEditor} from './editLibrary.ts';
import {listCategories} from './queries.ts';

/**
 * Returns `currentIds` in the order of `requestedIds`. Unknown IDs are ignored and omitted ones
 * go last, so that an order sent from a stale list loses nothing.
 */
function mergeSortOrder(currentIds: string[], requestedIds: string[]): string[] {
  const existingIds = new Set(currentIds);
  return [...new Set([...requestedIds.filter(id => existingIds.has(id)), ...currentIds])];
}

export async function reorderCategories(
  dependencies: Dependencies,
  editor: LibraryEditor,
  requestedIds: string[],
): Promise<void> {
  const {teamId} = editor;
  await editLibrary(dependencies, editor, async transaction => {
    const currentIds = (await listCategories(transaction, teamId)).map(category => category.id);
    const orderedIds = sql.param(mergeSortOrder(currentIds, requestedIds));
    await transaction
      .update(categories)
      .set({sortIndex: sql`array_position(${orderedIds}::uuid[], ${categories.id}) - 1`})
      .where(eq(categories.teamId, teamId));
    return {categories: await listCategories(transaction, teamId)};
  });
}

export async function reorderItems(
  dependencies: Dependencies,
  editor: LibraryEditor,
  categoryId: string,
  requestedIds: string[],
): Promise<void> {
  const {teamId} = editor;
  await editLibrary(dependencies, editor, async transaction => {
    await assertCategoryExists(transaction, teamId, categoryId);
    const orderedIds = mergeSortOrder(await listItemIds(transaction, categoryId), requestedIds);
    return {itemPositions: await positionItems(transaction, categoryId, orderedIds)};
  });
}
