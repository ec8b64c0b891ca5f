import {randomUUID} from 'node:crypto';
import type {Database} from '../../db/client.ts';
import {appendLibraryRows} from '../library/appendRows.ts';
import {DEFAULT_CATEGORY_ICON} from '../library/categories.ts';
import type {Category, Item} from '../library/schemas.ts';
import type {ImportPlan} from './planImport.ts';

interface ImportTarget {
  teamId: string;
  categories: Category[];
  items: Item[];
}

export type CategoryIcons = ReadonlyMap<string, Category['icon']>;

function getNextSortIndex(rows: {sortIndex: number}[]): number {
  return Math.max(-1, ...rows.map(row => row.sortIndex)) + 1;
}

/** Appends the plan's new categories, items and versions after the existing ones. */
export async function writePlan(
  transaction: Database,
  target: ImportTarget,
  plan: ImportPlan,
  icons?: CategoryIcons,
): Promise<void> {
  const {teamId} = target;
  const firstCategoryIndex = getNextSortIndex(target.categories);
  const categoryRows = plan.newCategoryNames.map((name, index) => {
    const icon = icons?.get(name) ?? DEFAULT_CATEGORY_ICON;
    return {id: randomUUID(), teamId, name, icon, sortIndex: firstCategoryIndex + index};
  });
  const categoryIds = new Map(
    [...target.categories, ...categoryRows].map(row => [row.name, row.id]),
  );

  const firstItemIndex = getNextSortIndex(target.items);
  const changedItems = plan.items
    .filter(item => item.status !== 'existing')
    .map(item => ({...item, id: item.existingItem?.id ?? randomUUID()}));
  const itemRows = changedItems
    .filter(item => item.status === 'new')
    .map(({id, category, type, title, recipientTitle, url, guideBody}, index) => ({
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
  const versionRows = changedItems.flatMap(item =>
    item.versions
      .filter(version => version.isNew)
      .map(({label, body}, index) => {
        const sortIndex = (item.existingItem?.versions.length ?? 0) + index;
        return {itemId: item.id, label, body, sortIndex};
      }),
  );

  const extendedItemIds = changedItems
    .filter(item => item.status === 'extended')
    .map(item => item.id);
  await appendLibraryRows(transaction, {categoryRows, itemRows, versionRows, extendedItemIds});
}
