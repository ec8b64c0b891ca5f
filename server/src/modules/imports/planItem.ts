import {itemTypes} from '../../itemTypes.ts';
import {limits} from '../../limits.ts';
import {normalizeUrlTemplate} from '../../linkUrl.ts';
import {getNameKey} from '../library/nameKey.ts';
import type {Item} from '../library/schemas.ts';
import type {FieldDefinition} from '../memberFields/templates.ts';
import {columnHeaders, normalizeKeyword, type RowValues} from './columns.ts';
import {getTextKey, type RowGroup} from './matching.ts';
import type {ImportItem} from './schemas.ts';
import type {ImportRow} from './sheet.ts';
import {inferType, validateAddedVersion, validateRow, type VersionText} from './validateRow.ts';

/** These describe the item, so one of its rows may fill them in for the others. */
const ITEM_COLUMNS = ['type', 'url', 'recipientTitle', 'guideText'] as const;

/** Each row is validated with the item's cells, so this bounds the work for one item. */
const MAX_ROWS_PER_ITEM = 50;
const TOO_MANY_VERSIONS = `An item can have at most ${limits.versionsPerItem} versions.`;

export interface PlannedItem extends ImportItem {
  existingItem: {id: string; versionCount: number} | undefined;
}

interface ItemPlan {
  /** Undefined if any row has a problem: an item is imported whole or not at all. */
  item: PlannedItem | undefined;
  problems: Map<ImportRow, string>;
}

function mergeItemColumns(rows: ImportRow[]): Partial<RowValues> {
  const getValue = (column: keyof RowValues): string =>
    rows.find(row => row.values[column])?.values[column] ?? '';
  return Object.fromEntries(ITEM_COLUMNS.map(column => [column, getValue(column)]));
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
  values: RowValues,
  item: Item,
  fieldKeys: string[],
): string | undefined {
  const hasSameUrl =
    values.url === (item.url ?? '') || normalizeUrlTemplate(values.url, fieldKeys) === item.url;
  const isCompatible =
    item.type === inferType(values) &&
    hasSameUrl &&
    getTextKey(item.guideBody, fieldKeys) === getTextKey(values.guideText, fieldKeys);
  const {hasFiles, noun} = itemTypes[item.type];
  return isCompatible
    ? undefined
    : `Your library has a different ${hasFiles ? noun : item.type} with this title. Edit it there, or give this row its own title.`;
}

function hasLabel(versions: {label: string}[], label: string): boolean {
  return versions.some(version => getNameKey(version.label) === getNameKey(label));
}

/** Returns why `version` cannot join the item's stored and added versions, if it cannot. */
function findVersionProblem(
  {label}: VersionText,
  storedVersions: VersionText[],
  addedVersions: VersionText[],
): string | undefined {
  if (label && hasLabel(storedVersions, label)) {
    return `The version "${label}" is in your library with other text. Edit it there, or give this version another name.`;
  }
  if (label && hasLabel(addedVersions, label)) {
    return `An earlier row of this item has a version named "${label}" too. Give each version its own name.`;
  }
  const versionCount = storedVersions.length + addedVersions.length;
  return versionCount >= limits.versionsPerItem ? TOO_MANY_VERSIONS : undefined;
}

/** Names each unnamed version by its position, or by the next number that is free. */
function generateLabels(versions: VersionText[]): void {
  for (const [index, version] of versions.entries()) {
    for (let versionNumber = index + 1; !version.label; versionNumber += 1) {
      version.label = hasLabel(versions, `Version ${versionNumber}`)
        ? ''
        : `Version ${versionNumber}`;
    }
  }
}

/**
 * Combines `rows` into an item. It never edits stored text. What the library holds already is not
 * validated, because it may have been saved under earlier rules.
 */
export function planItem(
  rows: RowGroup,
  existingItem: Item | undefined,
  fields: FieldDefinition[],
): ItemPlan {
  const fieldKeys = fields.map(field => field.key);
  const itemValues = mergeItemColumns(rows);
  const storedVersions = existingItem?.versions ?? [];
  const listedVersions = new Set<VersionText>();
  const addedVersions: VersionText[] = [];
  let itemFields:
    Omit<ImportItem, 'sheetName' | 'rowNumber' | 'status' | 'category' | 'versions'> | undefined =
    existingItem;

  function listVersionsWithBody(versions: VersionText[], body: string): VersionText[] {
    const key = versions.length > 0 && getTextKey(body, fieldKeys);
    return versions.filter(
      other => other.body === body || getTextKey(other.body, fieldKeys) === key,
    );
  }

  function addVersion(version: VersionText): string | undefined {
    const equalVersions = listVersionsWithBody(addedVersions, version.body);
    if (version.label ? hasLabel(equalVersions, version.label) : equalVersions.length > 0) {
      return undefined;
    }
    const problem = findVersionProblem(version, storedVersions, addedVersions);
    addedVersions.push(...(problem ? [] : [version]));
    return problem;
  }

  function addToExistingItem(
    {problem}: ImportRow,
    values: RowValues,
    item: Item,
  ): string | undefined {
    const conflict = findLibraryConflict(values, item, fieldKeys);
    if (conflict) {
      return problem ?? conflict;
    }
    const equalVersions = listVersionsWithBody(storedVersions, values.message);
    const storedVersion =
      equalVersions.find(({label}) => label === values.version) ?? equalVersions[0];
    if (storedVersion) {
      listedVersions.add(storedVersion);
    }
    if (storedVersion || !values.message) {
      return undefined;
    }
    const result = problem ? {problem} : validateAddedVersion(values, fields);
    return 'problem' in result ? result.problem : result.version && addVersion(result.version);
  }

  function addToNewItem({problem}: ImportRow, values: RowValues): string | undefined {
    const result = problem ? {problem} : validateRow(values, fields);
    if ('problem' in result) {
      return result.problem;
    }
    itemFields ??= result.fields;
    return result.version && addVersion(result.version);
  }

  const problems = new Map<ImportRow, string>();
  // A damaged row spoils the item's merged values, so the other rows are not judged by them.
  const damagedRows = existingItem ? [] : rows.filter(row => row.problem);
  for (const [index, row] of (damagedRows.length > 0 ? damagedRows : rows).entries()) {
    const values = {...row.values, ...itemValues};
    const conflict =
      index < MAX_ROWS_PER_ITEM ? findRowConflict(row.values, itemValues) : TOO_MANY_VERSIONS;
    const problem =
      (conflict && (row.problem ?? conflict)) ??
      (existingItem ? addToExistingItem(row, values, existingItem) : addToNewItem(row, values));
    if (problem) {
      problems.set(row, problem);
    }
  }
  if (problems.size > 0 || !itemFields) {
    return {item: undefined, problems};
  }

  generateLabels([...storedVersions, ...addedVersions]);
  const {type, title, recipientTitle, url, guideBody} = itemFields;
  const existingStatus = addedVersions.length > 0 ? 'extended' : 'existing';
  const item: PlannedItem = {
    ...rows[0].location,
    status: existingItem ? existingStatus : 'new',
    category: rows[0].values.category,
    type,
    title,
    recipientTitle,
    url,
    guideBody,
    versions: [
      ...[...listedVersions].map(version => ({...version, isNew: false})),
      ...addedVersions.map(version => ({...version, isNew: true})),
    ],
    existingItem: existingItem && {id: existingItem.id, versionCount: storedVersions.length},
  };
  return {item, problems};
}
