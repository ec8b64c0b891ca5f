import {groupBy} from '../../groupBy.ts';
import {convertCellToText, isBlankCell} from './cells.ts';
import {columnHeaders, normalizeKeyword, parseHeaderCell, type Column} from './columns.ts';
import type {ColumnRole} from './schemas.ts';
import type {Cell} from './sheet.ts';

/** The header may follow a title or notes, but must be within this many rows of the top. */
export const HEADER_SEARCH_ROW_COUNT = 50;
/** Columns after these are ignored, unless the header names them. */
const MAX_SHOWN_COLUMN_COUNT = 30;
const MAX_COLUMN_NAME_LENGTH = 30;

export interface ColumnMapping {
  /** The header's row, or else the first row of the table. */
  firstRowIndex: number;
  hasHeader: boolean;
  /** By column index. */
  roles: ColumnRole[];
  /** False if `roles` is a suggestion, which the leader has to confirm. */
  isCertain: boolean;
}

function listNamedColumns(cells: Cell[]): Set<Column> {
  return new Set(cells.flatMap(cell => parseHeaderCell(cell)?.column ?? []));
}

export function hasContentColumn(roles: ColumnRole[]): boolean {
  return roles.some(role => role === 'message' || role === 'url' || role === 'guideText');
}

/** The first row that names two columns, one with content if possible. -1 if there is none. */
export function findHeaderIndex(rows: Cell[][]): number {
  const namedColumns = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(listNamedColumns);
  const index = namedColumns.findIndex(names => names.size > 1 && hasContentColumn([...names]));
  return index >= 0 ? index : namedColumns.findIndex(names => names.size > 1);
}

/** Of several cells that name one column, the standard name is used, or else the first. */
function mapHeader(header: Cell[]): {roles: ColumnRole[]; hasAmbiguousNames: boolean} {
  const roles = header.map((): ColumnRole => 'ignore');
  const names = header.flatMap((cell, index) => {
    const name = parseHeaderCell(cell);
    return name ? {...name, index} : [];
  });
  let hasAmbiguousNames = false;
  for (const candidates of groupBy(names, name => name.column).values()) {
    const standardName = candidates.find(
      ({column, keyword}) => keyword === normalizeKeyword(columnHeaders[column]),
    );
    const preferredNames = candidates.filter(
      name => name.keyword === (standardName ?? candidates[0])?.keyword,
    );
    const usedNames = preferredNames.filter(
      (name, index) => index === 0 || name.column === 'message',
    );
    usedNames.forEach(({column, index}) => (roles[index] = column));
    hasAmbiguousNames ||= usedNames.length < (standardName ? preferredNames : candidates).length;
  }
  return {roles, hasAmbiguousNames};
}

/** The indexes of the columns that have text but no role, with the length of that text. */
function listUnusedColumns(rows: Cell[][], roles: ColumnRole[]): {index: number; length: number}[] {
  const getLength = (index: number): number =>
    rows.reduce((sum, cells) => sum + convertCellToText(cells[index]).length, 0);
  return roles
    .flatMap((role, index) => (role === 'ignore' ? {index, length: getLength(index)} : []))
    .filter(({length}) => length > 0);
}

/** The longest text is the message, and the first of the other columns are category and title. */
function suggestRoles(rows: Cell[][], knownRoles: ColumnRole[]): ColumnRole[] {
  const roles = [...knownRoles];
  const [longest] = listUnusedColumns(rows, roles).sort((a, b) => b.length - a.length);
  if (longest && !hasContentColumn(roles)) {
    roles[longest.index] = 'message';
  }
  const unusedColumns = listUnusedColumns(rows, roles);
  const missingRoles = (['category', 'title'] as const).filter(role => !roles.includes(role));
  missingRoles.slice(-unusedColumns.length).forEach((role, position) => {
    const column = unusedColumns[position];
    if (column) {
      roles[column.index] = role;
    }
  });
  return roles;
}

function isColumnName(cell: Cell): boolean {
  const text = convertCellToText(cell);
  return text.length <= MAX_COLUMN_NAME_LENGTH && !/[.,!?{[\n]/.test(text);
}

function countFilledCells(cells: Cell[]): number {
  return cells.filter(cell => !isBlankCell(cell)).length;
}

/** Works out which column is which from the header, or suggests it from the first rows' text. */
export function detectMapping(rows: Cell[][]): ColumnMapping {
  const topRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const headerIndex = findHeaderIndex(rows);
  // A row with one cell above the table is its title.
  const minCellCount = topRows.some(cells => countFilledCells(cells) > 1) ? 2 : 1;
  const firstRowIndex =
    headerIndex >= 0 ? headerIndex : rows.findIndex(row => countFilledCells(row) >= minCellCount);
  const firstRow = rows[firstRowIndex] ?? [];
  const laterRows = rows.slice(firstRowIndex + 1, firstRowIndex + HEADER_SEARCH_ROW_COUNT);
  const hasHeader = headerIndex >= 0 || (laterRows.length > 0 && firstRow.every(isColumnName));
  const dataRows = hasHeader ? laterRows : [firstRow, ...laterRows];

  const {roles: namedRoles, hasAmbiguousNames} = mapHeader(hasHeader ? firstRow : []);
  const columnCount = Math.max(
    Math.min(firstRow.length, MAX_SHOWN_COLUMN_COUNT),
    namedRoles.findLastIndex(role => role !== 'ignore') + 1,
  );
  const roles = Array.from({length: columnCount}, (_, index) => namedRoles[index] ?? 'ignore');
  const isCertain =
    hasContentColumn(roles) &&
    !hasAmbiguousNames &&
    (roles.includes('title') || listUnusedColumns(dataRows, roles).length === 0);
  return {
    firstRowIndex,
    hasHeader,
    isCertain,
    roles: isCertain ? roles : suggestRoles(dataRows, roles),
  };
}
