import {CsvError, parse} from 'csv-parse/sync';
import {createMissingHeaderError, HEADER_SEARCH_ROW_COUNT, isHeaderRow} from './columns.ts';
import {
  createImportTooLargeError,
  createUnreadableFileError,
  createUnsupportedFormatError,
} from './errors.ts';
import type {Sheet} from './sheet.ts';

const DELIMITERS = ['\t', ';', ','];
/** The column count of an Excel sheet. */
const MAX_COLUMN_COUNT = 16_384;
const MAX_RECORD_COUNT = 30_000;
/** Ends a table that was copied from a chat. The opening fence is skipped like a title. */
const CLOSING_CODE_FENCE = /\n```\s*$/;

interface RawRecord {
  record: string[];
  raw: string;
}

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw createUnsupportedFormatError('The body is neither UTF-8 text nor an XLSX workbook');
  }
}

/** The delimiter is the one that splits a line into the required column names. */
function findDelimiter(text: string): string {
  const candidates = text
    .split('\n', HEADER_SEARCH_ROW_COUNT)
    .flatMap(line =>
      DELIMITERS.map(delimiter => ({delimiter, cells: line.split(delimiter, MAX_COLUMN_COUNT)})),
    );
  const header = candidates.find(({cells}) => isHeaderRow(cells));
  if (!header) {
    throw createMissingHeaderError(candidates.map(({cells}) => cells));
  }
  return header.delimiter;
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

function parseRecords(text: string, delimiter: string): RawRecord[] {
  try {
    // csv-parse's types ignore that `raw` changes the shape of a record.
    return parse(text, {
      delimiter,
      record_delimiter: '\n',
      ltrim: true,
      raw: true,
      relax_column_count: true,
      // Pasted cells and typed files leave quotation marks unescaped.
      relax_quotes: true,
      to: MAX_RECORD_COUNT + 1,
    }) as unknown as RawRecord[];
  } catch (error) {
    throw error instanceof CsvError ? createUnclosedQuoteError(Number(error.records) + 1) : error;
  }
}

/** Reads CSV, TSV or pasted cells. */
export function readDelimitedText(bytes: Buffer): Sheet {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n').replace(CLOSING_CODE_FENCE, '');
  const records = parseRecords(text, findDelimiter(text));
  const brokenIndex = records.findIndex(hasUnclosedQuote);
  if (brokenIndex >= 0) {
    throw createUnclosedQuoteError(brokenIndex + 1);
  }
  if (records.length > MAX_RECORD_COUNT) {
    throw createImportTooLargeError(
      'This file has more than 30,000 rows. Copy only the filled rows to a new sheet.',
      `The record count exceeds ${MAX_RECORD_COUNT}`,
    );
  }
  return {name: null, rows: records.map(({record}) => record)};
}
