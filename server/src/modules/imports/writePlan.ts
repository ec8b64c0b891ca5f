import {randomUUID} from 'node:crypto';
import {eq, max} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {items} from '../../db/schema/library.ts';
import {appendLibraryRows} from '../library/appendRows.ts';
import {assertAdditionFits, measureAddition} from '../library/capacity.ts';
import {DEFAULT_CATEGORY_ICON} from '../library/categories.ts';
import type {LibraryEditor} from '../library/editLibrary.ts';
import {listCategories} from '../library/queries.ts';
import type {Category} from '../library/schemas.ts';
import type {ImportPlan} from './planImport.ts';
import type {ImportResult} from './schemas.ts';

async function getNextItemIndex(transaction: Database, teamId: string): Promise<number> {
  const [row] = await transaction
    .select({sortIndex: max(items.sortIndex)})
    .from(items)
    .where(eq(items.teamId, teamId));
  return (row?.sortIndex ?? -1) + 1;
}

/** Appends the plan's new categories, items and versions after the existing ones, in `editLibrary`. */
export async function writePlan(
  transaction: Database,
  {teamId, userId}: LibraryEditor,
  plan: ImportPlan,
  iconsByCategory?: ReadonlyMap<string, Category['icon']>,
): Promise<{result: ImportResult; requiresRefetch: boolean}> {
  const categories = await listCategories(transaction, teamId);
  const firstCategoryIndex = (categories.at(-1)?.sortIndex ?? -1) + 1;
  const categoryRows = plan.newCategoryNames.map((name, index) => {
    const icon = iconsByCategory?.get(name) ?? DEFAULT_CATEGORY_ICON;
    return {id: randomUUID(), teamId, name, icon, sortIndex: firstCategoryIndex + index};
  });
  const categoryIds = new Map([...categories, ...categoryRows].map(row => [row.name, row.id]));

  const firstItemIndex = await getNextItemIndex(transaction, teamId);
  const changedItems = plan.items
    .filter(item => item.status !== 'existing')
    .map(item => ({id: item.existingItem?.id ?? randomUUID(), item}));
  const itemRows = changedItems
    .filter(({item}) => item.status === 'new')
    .map(({id, item: {category, type, title, recipientTitle, url, guideBody}}, index) => ({
      id,
      teamId,
      categoryId: categoryIds.get(category) as string,
      type,
      status: 'published' as const,
      title,
      recipientTitle,
      url,
      guideBody,
      sortIndex: firstItemIndex + index,
    }));
  const versionRows = changedItems.flatMap(({id, item}) =>
    item.versions
      .filter(version => version.isNew)
      .map(({label, body, language}, index) => {
        const sortIndex = (item.existingItem?.versionCount ?? 0) + index;
        return {itemId: id, label, body, language, sortIndex};
      }),
  );
  const extendedItemIds = changedItems.flatMap(({item}) => item.existingItem?.id ?? []);

  await assertAdditionFits(
    transaction,
    teamId,
    measureAddition(categoryRows.length, itemRows, versionRows),
  );
  await appendLibraryRows(transaction, {
    categoryRows,
    itemRows,
    versionRows,
    extendedItemIds,
    editedById: userId,
  });
  return {
    result: {
      addedCategoryCount: categoryRows.length,
      addedItemCount: itemRows.length,
      extendedItemCount: extendedItemIds.length,
    },
    requiresRefetch: changedItems.length > 0,
  };
}
