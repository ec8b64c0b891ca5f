import {getNameKey} from '../library/nameKey.ts';
import type {Category, Item} from '../library/schemas.ts';

/** `duplicateNumber` is empty or 1 for the first item with this category and title. */
export function getItemKey(categoryName: string, title: string, duplicateNumber: string): string {
  return [getNameKey(categoryName), getNameKey(title), duplicateNumber || '1'].join('\n');
}

export interface LibraryEntry {
  category: Category;
  item: Item;
  /** Empty for the first item with its category and title, then "2", "3" and so on. */
  duplicateNumber: string;
}

/** Lists `items` in library order, with what identifies each one in a spreadsheet. */
export function listLibraryEntries(categories: Category[], items: Item[]): LibraryEntry[] {
  const categoriesById = new Map(categories.map(category => [category.id, category]));
  const countsByKey = new Map<string, number>();
  const entries = items.flatMap(item => {
    const category = categoriesById.get(item.categoryId);
    if (!category) {
      return [];
    }
    const key = getItemKey(category.name, item.title, '');
    const count = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, count);
    return {category, item, duplicateNumber: count > 1 ? String(count) : ''};
  });
  return entries.sort((first, second) => first.category.sortIndex - second.category.sortIndex);
}
