import {Readable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import {CsvError, parse} from 'csv-parse';
import {formatCount} from '../../format.ts';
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
/** Small, because csv-parse builds an `Error` for each row whose width differs from the first's. */
const CHUNK_BYTES = 2_048;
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

/** Lets other requests run between the chunks. */
async function* splitIntoChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
    await setImmediate();
  }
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
      `Row ${rowNumber} has more than 16,384 cells. Copy only the filled cells to a new sheet.`,
      `Record ${rowNumber} has ${rawRecord.record.length} fields; the limit is ${MAX_COLUMN_COUNT}`,
    );
  }
  if (hasUnclosedQuote(rawRecord)) {
    throw createUnclosedQuoteError(rowNumber);
  }
}

async function parseRows(text: string, delimiter: string): Promise<string[][]> {
  const parser = parse({
    delimiter,
    record_delimiter: '\n',
    ltrim: true,
    raw: true,
    relax_column_count: true,
    // Pasted cells and typed files leave quotation marks unescaped.
    relax_quotes: true,
  });
  const rows: string[][] = [];
  try {
    for await (const rawRecord of Readable.from(splitIntoChunks(Buffer.from(text))).pipe(parser)) {
      assertRecordIsValid(rawRecord, rows.length + 1);
      rows.push(rawRecord.record);
    }
    return rows;
  } catch (error) {
    throw error instanceof CsvError ? createUnclosedQuoteError(Number(error.records) + 1) : error;
  }
}

/** Reads CSV, TSV or pasted cells. */
export async function readDelimitedText(bytes: Buffer): Promise<Sheet> {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n').replace(CLOSING_CODE_FENCE, '');
  const delimiter = findDelimiter(text);
  return {name: null, rows: await parseRows(removeTrailingEmptyRows(text, delimiter), delimiter)};
}
