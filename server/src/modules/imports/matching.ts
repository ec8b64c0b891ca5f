import {groupBy} from '../../groupBy.ts';
import {normalizePlaceholders} from '../../placeholders.ts';
import {getNameKey} from '../library/nameKey.ts';
import type {Category, Item} from '../library/schemas.ts';
import {convertCellToText} from './cells.ts';
import type {ImportRow} from './sheet.ts';

/** Equal for stored text and the cell that it was exported to, whatever a spreadsheet app changed. */
export function getTextKey(text: string | null, fieldKeys: string[]): string {
  return normalizePlaceholders(convertCellToText(text), fieldKeys).replaceAll('\u00A0', ' ');
}

function getTitleKey(categoryName: string, title: string): string {
  return [categoryName, title].map(name => getNameKey(getTextKey(name, []))).join('\n');
}

export interface LibraryEntry {
  category: Category;
  item: Item;
  titleKey: string;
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
    const titleKey = getTitleKey(category.name, item.title);
    const count = (countsByKey.get(titleKey) ?? 0) + 1;
    countsByKey.set(titleKey, count);
    return {category, item, titleKey, duplicateNumber: count > 1 ? String(count) : ''};
  });
  return entries.sort((first, second) => first.category.sortIndex - second.category.sortIndex);
}

/** The rows of one item. */
export type RowGroup = [ImportRow, ...ImportRow[]];

/** From the closest match to the loosest: all of the content, then each message, url or guide. */
function listContentKeys(type: string, texts: (string | null)[], fieldKeys: string[]): string[] {
  const textKeys = texts.filter(Boolean).map(text => getTextKey(text, fieldKeys));
  return [JSON.stringify([type, ...textKeys]), ...textKeys];
}

/**
 * Pairs the groups with the items that share their category and title. Content decides before the
 * duplicate number does, because items can swap places after an export.
 */
function matchNamesakes(
  groups: RowGroup[],
  items: Item[],
  fieldKeys: string[],
): [RowGroup, Item][] {
  const itemsByContent = groupBy(
    items.flatMap(item => {
      const texts = [item.url, item.guideBody, ...item.versions.map(version => version.body)];
      return listContentKeys(item.type, texts, fieldKeys).map(key => ({key, item}));
    }),
    entry => entry.key,
  );
  const unmatchedItems = new Set(items);
  const matches = new Map<RowGroup, Item>();

  function matchBy(listCandidates: (group: RowGroup) => (Item | undefined)[]): void {
    for (const group of groups.filter(candidate => !matches.has(candidate))) {
      const item = listCandidates(group).find(other => other && unmatchedItems.has(other));
      if (item) {
        unmatchedItems.delete(item);
        matches.set(group, item);
      }
    }
  }
  const listKeys = (group: RowGroup): string[] => {
    const {type, url, guideText} = group[0].values;
    const messages = group.map(row => row.values.message);
    return listContentKeys(type || 'script', [url, guideText, ...messages], fieldKeys);
  };
  const listItems = (keys: string[]): Item[] =>
    keys.flatMap(key => itemsByContent.get(key) ?? []).map(entry => entry.item);

  matchBy(group => listItems(listKeys(group).slice(0, 1)));
  matchBy(group => listItems(listKeys(group).slice(1)));
  matchBy(([{isStandalone, values}]) => {
    const item = isStandalone ? undefined : items[Number(values.duplicateNumber || 1) - 1];
    return item ? [item, unmatchedItems.values().next().value] : [];
  });
  return [...matches];
}

/** Groups `rows` by item, in the file's order, each with the library's item that it describes. */
export function matchRows(
  rows: ImportRow[],
  entries: LibraryEntry[],
  fieldKeys: string[],
): {rows: RowGroup; existingItem: Item | undefined}[] {
  const getRowTitleKey = ({values}: ImportRow): string =>
    getTitleKey(values.category, values.title);
  const getItemKey = (row: ImportRow): string =>
    row.isStandalone
      ? JSON.stringify(row.location)
      : `${getRowTitleKey(row)}\n${row.values.duplicateNumber || 1}`;
  const groups = [...groupBy(rows, getItemKey).values()] as RowGroup[];
  const entriesByTitle = groupBy(entries, entry => entry.titleKey);
  const existingItems = new Map(
    [...groupBy(groups, ([row]) => getRowTitleKey(row))].flatMap(([titleKey, namesakes]) => {
      const items = entriesByTitle.get(titleKey)?.map(entry => entry.item);
      return items ? matchNamesakes(namesakes, items, fieldKeys) : [];
    }),
  );
  return groups.map(group => ({rows: group, existingItem: existingItems.get(group)}));
}
