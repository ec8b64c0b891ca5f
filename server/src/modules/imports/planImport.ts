import {formatCount} from '../../format.ts';
import {limits} from '../../limits.ts';
import {createLibraryFullError} from '../library/errors.ts';
import {getNameKey} from '../library/nameKey.ts';
import type {Library} from '../library/schemas.ts';
import type {FieldDefinition} from '../memberFields/templates.ts';
import {listLibraryEntries, matchRows, type RowGroup} from './matching.ts';
import {planItem, type PlannedItem} from './planItem.ts';
import type {RowProblem} from './schemas.ts';
import type {ImportRow} from './sheet.ts';

export interface ImportPlan {
  /** Each `category` is the exact name of an existing category, or one of `newCategoryNames`. */
  items: PlannedItem[];
  newCategoryNames: string[];
  validationErrors: RowProblem[];
}

/** One problem for each of the sheet's rows. The first says that the item's other rows wait for it. */
function describeProblems(rows: RowGroup, problems: Map<ImportRow, string>): [ImportRow, string][] {
  const problemRows = [...new Map([...problems].map(entry => [entry[0].location, entry])).values()];
  const hasOtherRows = new Set(rows.map(row => row.location)).size > problemRows.length;
  return problemRows.map(([row, message], index) => [
    row,
    hasOtherRows && index === 0 ? `${message} This item's other rows are skipped too.` : message,
  ]);
}

function assertItemCount(itemCount: number): void {
  if (itemCount > limits.itemsPerTeam) {
    throw createLibraryFullError(
      `This file has ${formatCount(itemCount)} items. A library can have at most ${formatCount(limits.itemsPerTeam)}.`,
      `The file's itemCount is ${itemCount}; the limit is ${limits.itemsPerTeam}`,
    );
  }
}

/** Works out what `rows` add to a library, without writing anything. */
export function planImport(
  rows: ImportRow[],
  {categories, items}: Pick<Library, 'categories' | 'items'>,
  fields: FieldDefinition[],
): ImportPlan {
  const fieldKeys = fields.map(field => field.key);
  const itemPlans = matchRows(rows, listLibraryEntries(categories, items), fieldKeys).map(
    match => ({
      rows: match.rows,
      ...planItem(match.rows, match.existingItem, fields),
    }),
  );
  const plannedItems = itemPlans.flatMap(({item}) => item ?? []);
  assertItemCount(plannedItems.length);

  const categoryNames = new Map(categories.map(({name}) => [getNameKey(name), name]));
  const newCategoryNames: string[] = [];
  for (const item of plannedItems) {
    const key = getNameKey(item.category);
    if (!categoryNames.has(key) && item.status === 'new') {
      categoryNames.set(key, item.category);
      newCategoryNames.push(item.category);
    }
    item.category = categoryNames.get(key) ?? item.category;
  }

  const problems = new Map(itemPlans.flatMap(plan => describeProblems(plan.rows, plan.problems)));
  const validationErrors = rows.flatMap(row => {
    const message = problems.get(row);
    return message ? {...row.location, message} : [];
  });
  return {items: plannedItems, newCategoryNames, validationErrors};
}
