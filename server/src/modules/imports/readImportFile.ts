import {isDeepStrictEqual} from 'node:util';
import {formatCount, formatMegabytes} from '../../format.ts';
import {limits} from '../../limits.ts';
import {convertCellToText, exceedsTextLimit, isBlankCell} from './cells.ts';
import {detectMapping, hasContentColumn, type ColumnMapping} from './columnMapping.ts';
import {createImportTooLargeError, createUnreadableFileError} from './errors.ts';
import {readNotes} from './notes.ts';
import {decodeText, findDelimiter, parseDelimitedText} from './readDelimitedText.ts';
import {readTable} from './readTable.ts';
import {isZipArchive, readWorkbook} from './readWorkbook.ts';
import type {ImportMapping, ImportQuery} from './schemas.ts';
import type {Cell, ImportRow, Sheet} from './sheet.ts';

const MAX_ROW_COUNT = limits.itemsPerTeam * limits.versionsPerItem;
const DEFAULT_CATEGORY_NAME = 'Imported';
const SAMPLE_ROW_COUNT = 4;
const SAMPLE_CELL_LENGTH = 120;

export interface ImportFile {
  /** Empty while `mapping.needsConfirmation`. */
  rows: ImportRow[];
  mapping: ImportMapping;
  /** Sheets that have content, but columns that neither a header nor the mapping explains. */
  skippedSheetNames: string[];
}

interface Table extends ColumnMapping {
  sheet: Sheet;
}

function isFilledRow(cells: Cell[]): boolean {
  return !cells.every(isBlankCell);
}

function getHeader({sheet, firstRowIndex}: Table): Cell[] | undefined {
  return sheet.rows[firstRowIndex];
}

function listSampleRows({sheet, firstRowIndex, roles}: Table): string[][] {
  const getSample = (cell: Cell | undefined): string =>
    convertCellToText(cell).slice(0, SAMPLE_CELL_LENGTH).toWellFormed();
  return sheet.rows
    .slice(firstRowIndex)
    .filter(isFilledRow)
    .slice(0, SAMPLE_ROW_COUNT)
    .map(cells => roles.map((_, index) => getSample(cells[index])));
}

/** The leader's choices apply to the main table, and to every sheet with the same first row. */
function applyQuery(table: Table, mainTable: Table, {columns, hasHeader}: ImportQuery): Table {
  if (!isDeepStrictEqual(getHeader(table), getHeader(mainTable))) {
    return table;
  }
  const roles = columns ? table.roles.map((_, index) => columns[index] ?? 'ignore') : table.roles;
  const isCertain = columns ? hasContentColumn(roles) : table.isCertain;
  return {...table, roles, isCertain, hasHeader: hasHeader ?? table.hasHeader};
}

function readSheets(sheets: Sheet[], query: ImportQuery): ImportFile {
  const detectedTables = sheets
    .filter(sheet => sheet.rows.some(isFilledRow))
    .map(sheet => ({sheet, ...detectMapping(sheet.rows)}));
  const detectedMainTable =
    detectedTables.find(table => table.isCertain) ??
    detectedTables.find(table => table.roles.length > 1) ??
    detectedTables[0];
  if (!detectedMainTable) {
    throw createNoRowsError();
  }
  const mainTable = applyQuery(detectedMainTable, detectedMainTable, query);
  const allTables = detectedTables.map(table => applyQuery(table, detectedMainTable, query));
  const tables = mainTable.isCertain ? allTables.filter(table => table.isCertain) : [];
  assertTextFits(tables);

  // Several sheets without a category column are a category each, unless the leader picks one.
  const hasSeveralTables = tables.length > 1;
  const getDefaultCategory = ({roles, sheet}: Table): string =>
    query.categoryName ||
    (roles.includes('category') ? '' : (hasSeveralTables && sheet.name) || DEFAULT_CATEGORY_NAME);
  const skippedTables = allTables.filter(({sheet}) => sheet !== mainTable.sheet);
  return {
    rows: tables.flatMap(table => {
      const sheet = {...table.sheet, name: hasSeveralTables ? table.sheet.name : null};
      return readTable(sheet, table, getDefaultCategory(table));
    }),
    mapping: {
      layout: 'table',
      needsConfirmation: !mainTable.isCertain,
      hasHeader: mainTable.hasHeader,
      columns: mainTable.roles,
      categoryName:
        query.categoryName || (!hasSeveralTables && getDefaultCategory(mainTable)) || null,
      sampleRows: listSampleRows(mainTable),
    },
    skippedSheetNames: skippedTables.flatMap(table =>
      table.isCertain ? [] : (table.sheet.name ?? []),
    ),
  };
}

function readText(text: string, query: ImportQuery): ImportFile {
  const delimiter = findDelimiter(text);
  const layout = query.layout ?? (delimiter || query.columns ? 'table' : 'notes');
  if (layout === 'table') {
    return readSheets([{name: null, rows: parseDelimitedText(text, delimiter ?? ',')}], query);
  }
  const categoryName = query.categoryName || DEFAULT_CATEGORY_NAME;
  return {
    rows: readNotes(text.split('\n'), categoryName),
    mapping: {
      layout,
      needsConfirmation: false,
      hasHeader: false,
      columns: [],
      categoryName,
      sampleRows: [],
    },
    skippedSheetNames: [],
  };
}

function createNoRowsError(): Error {
  return createUnreadableFileError(
    'There are no rows to import. Add one row for each message.',
    'rowCount is 0',
  );
}

function assertTextFits(tables: Table[]): void {
  if (exceedsTextLimit(tables.flatMap(({sheet}) => (sheet.name === null ? [] : sheet.rows)))) {
    throw createImportTooLargeError(
      `This workbook holds more text than fits in a library, which is ${formatMegabytes(limits.libraryTextBytes)}.`,
      'The total length of the cells exceeds three times limits.libraryTextBytes',
    );
  }
}

/** Reads CSV, TSV, XLSX or notes. It blocks for seconds, so only the import process calls it. */
export async function readImportFile(bytes: Buffer, query: ImportQuery = {}): Promise<ImportFile> {
  const file = isZipArchive(bytes)
    ? readSheets(await readWorkbook(bytes), query)
    : readText(decodeText(bytes), query);
  if (file.rows.length === 0 && !file.mapping.needsConfirmation) {
    throw createNoRowsError();
  }
  if (file.rows.length > MAX_ROW_COUNT) {
    throw createImportTooLargeError(
      `An import can have at most ${formatCount(MAX_ROW_COUNT)} rows.`,
      `rowCount is ${file.rows.length}; the limit is ${MAX_ROW_COUNT}`,
    );
  }
  return file;
}
