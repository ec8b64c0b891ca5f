import {CsvError, parse, type Options} from 'csv-parse/sync';
import {formatCount} from '../../format.ts';
import {findHeaderIndex, HEADER_SEARCH_ROW_COUNT} from './columnMapping.ts';
import {
  createImportTooLargeError,
  createUnreadableFileError,
  createUnsupportedFormatError,
} from './errors.ts';

const DELIMITERS = ['\t', ';', ','];
/** The column count of an Excel sheet. */
const MAX_COLUMN_COUNT = 16_384;
const MAX_RECORD_COUNT = 30_000;
/** Lines with one comma each are more often a note than a table. */
const MIN_UNIFORM_COLUMN_COUNT = 3;
/** They enclose a table that was copied from a chat. */
const CODE_FENCES = /^```\w*(?=\n)|\n```\s*$/g;

const parserOptions: Options = {
  record_delimiter: '\n',
  relax_column_count: true,
  // Pasted cells and typed files leave quotation marks unescaped.
  relax_quotes: true,
};

interface RawRecord {
  record: string[];
  raw: string;
}

function decodeUtf8(bytes: Buffer): string | undefined {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    return undefined;
  }
}

export function decodeText(bytes: Buffer): string {
  const text = decodeUtf8(bytes);
  // ASCII in UTF-16 is valid UTF-8, with a NUL in its first two bytes.
  if (text === undefined || text.slice(0, 2).includes('\0')) {
    throw createUnsupportedFormatError('The body is neither UTF-8 text nor an XLSX workbook');
  }
  return text.replace(/\r\n?/g, '\n').replace(CODE_FENCES, '');
}

/** Typed tables have a space after each delimiter, as prose does, but the same cells in every row. */
function hasUniformRows(rows: string[][]): boolean {
  const columnCount = rows[0]?.length ?? 0;
  const isComplete = (cells: string[]): boolean =>
    cells.length === columnCount && cells.every(cell => cell.trim());
  return rows.length > 1 && columnCount >= MIN_UNIFORM_COLUMN_COUNT && rows.every(isComplete);
}

/** Whether `delimiter` splits the first rows as a table's would, and not as prose. */
function isTable(lines: string[], delimiter: string): boolean {
  const text = lines.join('\n').trimEnd();
  const options = {...parserOptions, delimiter, skip_records_with_error: true};
  if (hasUniformRows(parse(text, {...options, ltrim: true}))) {
    return true;
  }
  const rows = parse(text, options).filter(cells => cells.join('').trim());
  const isDelimited = ([, secondCell]: string[]): boolean =>
    secondCell !== undefined && (delimiter === '\t' || /^(?! |\d{3}\b|\))/.test(secondCell));
  const hasSecondColumn = rows.some(cells => cells[1]);
  return hasSecondColumn && rows.filter(isDelimited).length > rows.length / 2;
}

/** The delimiter that splits a line into column names, or else most rows. Undefined for notes. */
export function findDelimiter(text: string): string | undefined {
  const lines = text.split('\n', HEADER_SEARCH_ROW_COUNT);
  const hasHeader = (delimiter: string): boolean =>
    findHeaderIndex(lines.map(line => line.split(delimiter, MAX_COLUMN_COUNT))) >= 0;
  return DELIMITERS.find(hasHeader) ?? DELIMITERS.find(delimiter => isTable(lines, delimiter));
}

function createUnclosedQuoteError(rowNumber: number): Error {
  return createUnreadableFileError(
    `Row ${rowNumber} has a quotation mark (") that is never closed. Close it, or save the sheet as an Excel workbook (.xlsx).`,
    `Record ${rowNumber} has an unterminated quoted field`,
  );
}

/** With `relax_quotes`, an unclosed quote extends its field to the next quote, rows later. */
function hasUnclosedQuote({record, raw}: RawRecord): boolean {
  return record.some(
    field =>
      field.startsWith('"') &&
      field.includes('\n') &&
      !raw.includes(`"${field.replaceAll('"', '""')}"`),
  );
}

/** A spreadsheet app can end a file with a million rows that hold only delimiters. */
function removeTrailingEmptyRows(text: string, delimiter: string): string {
  const blankCharacters = `${delimiter} \n`;
  let endIndex = text.length;
  while (endIndex > 0 && blankCharacters.includes(text.charAt(endIndex - 1))) {
    endIndex -= 1;
  }
  const lineEndIndex = text.indexOf('\n', endIndex);
  return lineEndIndex < 0 ? text : text.slice(0, lineEndIndex);
}

function assertRecordIsValid(rawRecord: RawRecord, rowNumber: number): void {
  if (rowNumber > MAX_RECORD_COUNT) {
    throw createImportTooLargeError(
      `This file has more than ${formatCount(MAX_RECORD_COUNT)} rows. Copy only the filled rows to a new sheet.`,
      `The record count exceeds ${MAX_RECORD_COUNT}`,
    );
  }
  if (rawRecord.record.length > MAX_COLUMN_COUNT) {
    throw createImportTooLargeError(
      `Row ${rowNumber} has more than ${formatCount(MAX_COLUMN_COUNT)} cells. Copy only the filled cells to a new sheet.`,
      `Record ${rowNumber} has ${rawRecord.record.length} fields; the limit is ${MAX_COLUMN_COUNT}`,
    );
  }
  if (hasUnclosedQuote(rawRecord)) {
    throw createUnclosedQuoteError(rowNumber);
  }
}

/** Parses CSV, TSV or pasted cells. */
export function parseDelimitedText(text: string, delimiter: string): string[][] {
  const rows: string[][] = [];
  try {
    parse(removeTrailingEmptyRows(text, delimiter), {
      ...parserOptions,
      delimiter,
      ltrim: true,
      raw: true,
      // The library's types do not know that `raw` wraps each record.
      on_record(record) {
        const rawRecord = record as unknown as RawRecord;
        assertRecordIsValid(rawRecord, rows.length + 1);
        rows.push(rawRecord.record);
        return null;
      },
    });
    return rows;
  } catch (error) {
    throw error instanceof CsvError ? createUnclosedQuoteError(rows.length + 1) : error;
  }
}
