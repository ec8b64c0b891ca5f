import {isDeepStrictEqual} from 'node:util';
import {formatCount, formatMegabytes} from '../../format.ts';
import {limits} from '../../limits.ts';
import {convertCellToText, exceedsTextLimit, findCellProblem, isBlankCell} from './cells.ts';
import {
  columnHeaders,
  columns,
  createMissingHeaderError,
  HEADER_SEARCH_ROW_COUNT,
  isHeaderRow,
  mapHeaderCells,
  type Column,
  type RowValues,
} from './columns.ts';
import {createImportTooLargeError, createUnreadableFileError} from './errors.ts';
import {readDelimitedText} from './readDelimitedText.ts';
import {isZipArchive, readWorkbook} from './readWorkbook.ts';
import type {RowLocation} from './schemas.ts';
import type {Cell, Sheet} from './sheet.ts';

const MAX_ROW_COUNT = limits.itemsPerTeam * limits.versionsPerItem;

export interface ImportRow {
  location: RowLocation;
  values: RowValues;
  /** Set if `values` is not what the user typed. */
  problem?: string;
}

interface ImportFile {
  rows: ImportRow[];
  /** Sheets that have content but no header. */
  skippedSheetNames: string[];
}

function listTopRows(sheet: Sheet): Cell[][] {
  return sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
}

function mapColumnIndexes(header: Cell[]): Map<Column, number> {
  const indexes = new Map<Column, number>();
  for (const [index, column] of mapHeaderCells(header).entries()) {
    if (column && indexes.has(column)) {
      throw createUnreadableFileError(
        `There is more than one "${columnHeaders[column]}" column. Keep one, and give each version a row of its own.`,
        `The header names ${column} more than once`,
      );
    } else if (column) {
      indexes.set(column, index);
    }
  }
  return indexes;
}

function readSheetRows(sheet: Sheet, sheetName: string | null): ImportRow[] {
  const headerIndex = sheet.rows.findIndex(isHeaderRow);
  const header = sheet.rows[headerIndex] ?? [];
  const columnIndexes = mapColumnIndexes(header);
  const dataRows = sheet.rows
    .map((cells, index) => ({cells, rowNumber: index + 1}))
    .slice(headerIndex + 1)
    .filter(({cells}) => !cells.every(isBlankCell) && !isDeepStrictEqual(cells, header));
  // Some programs end every data row, but not the header, with a delimiter.
  const minWidth = dataRows.reduce((width, {cells}) => Math.min(width, cells.length), Infinity);

  return dataRows.map(({cells, rowNumber}) => {
    const getCell = (column: Column): Cell | undefined => cells[columnIndexes.get(column) ?? -1];
    const hasSplitCell =
      cells.length > Math.max(header.length, minWidth) ||
      !cells.slice(header.length).every(isBlankCell);
    return {
      location: {sheetName, rowNumber},
      values: Object.fromEntries(
        columns.map(column => [column, convertCellToText(getCell(column))]),
      ) as RowValues,
      problem: hasSplitCell
        ? 'This row has more cells than the header. Put quotation marks around text that contains a comma or semicolon.'
        : columns.map(column => findCellProblem(getCell(column), column)).find(Boolean),
    };
  });
}

function assertRowCount(rowCount: number): void {
  if (rowCount === 0) {
    throw createUnreadableFileError(
      'There are no rows under the column names. Add one row for each message.',
      'rowCount is 0',
    );
  }
  if (rowCount > MAX_ROW_COUNT) {
    throw createImportTooLargeError(
      `An import can have at most ${formatCount(MAX_ROW_COUNT)} rows.`,
      `rowCount is ${rowCount}; the limit is ${MAX_ROW_COUNT}`,
    );
  }
}

/** Reads the data rows of a CSV, TSV or XLSX file, from every sheet that has a header. */
export async function readImportFile(bytes: Buffer): Promise<ImportFile> {
  const sheets = isZipArchive(bytes) ? await readWorkbook(bytes) : [await readDelimitedText(bytes)];
  if (exceedsTextLimit(sheets.flatMap(sheet => sheet.rows))) {
    throw createImportTooLargeError(
      `This workbook holds more text than fits in a library, which is ${formatMegabytes(limits.libraryTextBytes)}.`,
      'The total length of the cells exceeds twice limits.importBytes',
    );
  }
  const tables = sheets.filter(sheet => listTopRows(sheet).some(isHeaderRow));
  if (tables.length === 0) {
    throw createMissingHeaderError(sheets.flatMap(listTopRows));
  }
  const rows = tables.flatMap(sheet => readSheetRows(sheet, tables.length > 1 ? sheet.name : null));
  assertRowCount(rows.length);
  const skippedSheets = sheets.filter(sheet => !tables.includes(sheet) && sheet.rows.length > 0);
  return {rows, skippedSheetNames: skippedSheets.flatMap(sheet => sheet.name ?? [])};
}
