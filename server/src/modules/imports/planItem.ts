import {limits} from '../../limits.ts';
import {getNameKey} from '../library/nameKey.ts';
import type {Item} from '../library/schemas.ts';
import {convertCellToText} from './cells.ts';
import {columnHeaders, normalizeKeyword, type RowValues} from './columns.ts';
import type {ImportRow} from './readImportFile.ts';
import type {ImportItem} from './schemas.ts';
import {normalizeMessage, validateRow, type ItemFields} from './validateRow.ts';

/** These describe the item, so one of its rows may fill them in for the others. */
const ITEM_COLUMNS = ['type', 'url', 'recipientTitle', 'guideText'] as const;

/** Each row is validated with the item's cells, so this bounds the work for one item. */
const MAX_ROWS_PER_ITEM = 50;
const TOO_MANY_VERSIONS = `An item can have at most ${limits.versionsPerItem} versions.`;

type VersionText = {label: string; body: string};

export interface PlannedItem extends ImportItem {
  existingItem: Item | undefined;
}

interface ItemPlan {
  /** Undefined if every row has a problem. */
  item: PlannedItem | undefined;
  problems: Map<ImportRow, string>;
}

/** Compares stored with imported text, normalized alike and with no-break spaces as spaces. */
function isSameText(first: string | null, second: string | null): boolean {
  const normalizeText = (text: string | null): string =>
    normalizeMessage(convertCellToText(text)).replaceAll('\u00A0', ' ');
  return first === second || normalizeText(first) === normalizeText(second);
}

function mergeItemColumns(rows: ImportRow[]): Partial<RowValues> {
  return Object.fromEntries(
    ITEM_COLUMNS.map(column => [
      column,
      rows.find(row => row.values[column])?.values[column] ?? '',
    ]),
  );
}

function findRowConflict(values: RowValues, itemValues: Partial<RowValues>): string | undefined {
  const column = ITEM_COLUMNS.find(name => {
    const normalizeValue = name === 'type' ? normalizeKeyword : String;
    return values[name] && normalizeValue(values[name]) !== normalizeValue(itemValues[name] ?? '');
  });
  return (
    column &&
    `An earlier row with this category and title has a different ${columnHeaders[column]}. Give this row its own title.`
  );
}

function findLibraryConflict(
  fields: ItemFields,
  existingItem: Item | undefined,
): string | undefined {
  const isCompatible =
    !existingItem ||
    (existingItem.type === fields.type &&
      existingItem.url === fields.url &&
      isSameText(existingItem.guideBody, fields.guideBody));
  return isCompatible
    ? undefined
    : `Your library has a different ${existingItem.type === 'pdf' ? 'PDF' : existingItem.type} with this title. Edit it there, or give this row its own title.`;
}

function generateLabel(versions: VersionText[]): string {
  let versionNumber = versions.length + 1;
  const labels = new Set(versions.map(version => version.label));
  while (labels.has(`Version ${versionNumber}`)) {
    versionNumber += 1;
  }
  return `Version ${versionNumber}`;
}

/** Adds the version to `item.versions`, or returns why it cannot. An empty label is generated. */
function addVersion(item: PlannedItem, {label, body}: VersionText): string | undefined {
  const hasLabel = (version: VersionText): boolean =>
    getNameKey(version.label) === getNameKey(label);
  const isMatch = (version: VersionText): boolean =>
    (!label || hasLabel(version)) && isSameText(version.body, body);
  if (item.versions.some(isMatch)) {
    return undefined;
  }
  const storedVersions = item.existingItem?.versions ?? [];
  const storedVersion =
    storedVersions.find(isMatch) ?? storedVersions.find(version => isSameText(version.body, body));
  if (storedVersion) {
    if (!item.versions.some(version => isSameText(version.body, body))) {
      item.versions.push({label: storedVersion.label, body, isNew: false});
    }
    return undefined;
  }
  if (storedVersions.some(hasLabel)) {
    return `The version "${label}" is in your library with other text. Edit it there, or give this version another name.`;
  }
  const allVersions = [...storedVersions, ...item.versions.filter(version => version.isNew)];
  if (allVersions.length >= limits.versionsPerItem) {
    return TOO_MANY_VERSIONS;
  }
  item.versions.push({label: label || generateLabel(allVersions), body, isNew: true});
  item.status = item.existingItem ? 'extended' : 'new';
  return undefined;
}

/** Combines `rows`, which have one category and title, into an item. It never edits stored text. */
export function planItem(rows: ImportRow[], existingItem: Item | undefined): ItemPlan {
  const itemValues = mergeItemColumns(rows);
  const plan: ItemPlan = {item: undefined, problems: new Map()};

  function addRow({location, values}: ImportRow): string | undefined {
    const result = validateRow({...values, ...itemValues});
    if ('problem' in result) {
      return result.problem;
    }
    const libraryConflict = findLibraryConflict(result.fields, existingItem);
    if (libraryConflict) {
      return libraryConflict;
    }
    plan.item ??= {
      ...location,
      ...result.fields,
      status: existingItem ? 'existing' : 'new',
      category: values.category,
      versions: [],
      existingItem,
    };
    return result.body && addVersion(plan.item, {label: values.version, body: result.body});
  }

  for (const [index, row] of rows.entries()) {
    const problem =
      index < MAX_ROWS_PER_ITEM
        ? (findRowConflict(row.values, itemValues) ?? addRow(row))
        : TOO_MANY_VERSIONS;
    if (problem) {
      plan.problems.set(row, problem);
    }
  }
  return plan;
}
