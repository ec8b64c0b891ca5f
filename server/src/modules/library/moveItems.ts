import {and, asc, eq, inArray, ne} from 'drizzle-orm';
import {items} from '../../db/schema/library.ts';
import type {Dependencies} from '../../dependencies.ts';
import {assertCategoryExists, listItemIds, positionItems} from './categories.ts';
import {editLibrary, type LibraryEditor} from './editLibrary.ts';

/**
 * Appends the items to the category, in their current order. It ignores those that are already
 * there or were deleted, so that a repeated request succeeds.
 */
export async function moveItems(
  dependencies: Dependencies,
  editor: LibraryEditor,
  categoryId: string,
  itemIds: string[],
): Promise<void> {
  const {teamId} = editor;
  await editLibrary(dependencies, editor, async transaction => {
    await assertCategoryExists(transaction, teamId, categoryId);
    const movedRows = await transaction
      .select({id: items.id})
      .from(items)
      .where(
        and(eq(items.teamId, teamId), inArray(items.id, itemIds), ne(items.categoryId, categoryId)),
      )
      .orderBy(asc(items.sortIndex));
    const currentIds = await listItemIds(transaction, categoryId);
    const orderedIds = [...currentIds, ...movedRows.map(row => row.id)];
    return {itemPositions: await positionItems(transaction, categoryId, orderedIds)};
  });
}
