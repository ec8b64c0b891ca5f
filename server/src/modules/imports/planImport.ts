import {groupBy} from '../../groupBy.ts';
import {getNameKey} from '../library/nameKey.ts';
import type {Category, Item} from '../library/schemas.ts';
import {getItemKey, listLibraryEntries} from './matching.ts';
import {planItem, type PlannedItem} from './planItem.ts';
import type {ImportRow} from './readImportFile.ts';
import type {RowProblem} from './schemas.ts';

export interface ImportPlan {
  /** Each `category` is the exact name of an existing category, or one of `newCategoryNames`. */
  items: PlannedItem[];
  newCategoryNames: string[];
  validationErrors: RowProblem[];
}

function groupRowsByItem(rows: ImportRow[]): Map<string, ImportRow[]> {
  return groupBy(rows, ({values}) =>
    getItemKey(values.category, values.title, values.duplicateNumber),
  );
}

/** Works out what `rows` add to a library, without writing anything. */
export function planImport(rows: ImportRow[], categories: Category[], items: Item[]): ImportPlan {
  const existingItems = new Map(
    listLibraryEntries(categories, items).map(({category, item, duplicateNumber}) => [
      getItemKey(category.name, item.title, duplicateNumber),
      item,
    ]),
  );
  const itemPlans = [...groupRowsByItem(rows.filter(row => !row.problem))].map(([key, group]) =>
    planItem(group, existingItems.get(key)),
  );

  const categoryNames = new Map(categories.map(({name}) => [getNameKey(name), name]));
  const newCategoryNames: string[] = [];
  const plannedItems = itemPlans.flatMap(({item}) => item ?? []);
  for (const item of plannedItems) {
    const key = getNameKey(item.category);
    if (!categoryNames.has(key)) {
      categoryNames.set(key, item.category);
      newCategoryNames.push(item.category);
    }
    item.category = categoryNames.get(key) ?? item.category;
  }

  const problems = new Map(itemPlans.flatMap(plan => [...plan.problems]));
  const validationErrors = rows.flatMap(row => {
    const message = row.problem ?? problems.get(row);
    return message ? {...row.location, message} : [];
  });
  return {items: plannedItems, newCategoryNames, validationErrors};
}
