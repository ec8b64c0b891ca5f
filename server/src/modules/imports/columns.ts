import {createUnreadableFileError} from './errors.ts';

/** The header of each column, in the order of an export. */
export const columnHeaders = {
  category: 'category',
  title: 'title',
  message: 'message',
  version: 'version',
  type: 'type',
  url: 'url',
  recipientTitle: 'recipient title',
  guideText: 'guide text',
  /** Separates items that have the same category and title. */
  duplicateNumber: 'duplicate number',
} as const;

export type Column = keyof typeof columnHeaders;
export type RowValues = Record<Column, string>;

export const columns = Object.keys(columnHeaders) as Column[];
const requiredColumns: Column[] = ['category', 'title', 'message'];

/** The header may follow a title or notes, but must be within this many rows of the top. */
export const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_HEADER_LENGTH = 100;

/** Drops case, spaces and punctuation, so that `Recipient_Title *` and `recipient title` are equal. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}\p{S}\p{Cf}]/gu, '');
}

const columnsByKeyword = new Map<string, Column>([
  ...columns.map(column => [normalizeKeyword(columnHeaders[column]), column] as const),
  ['categoryname', 'category'],
  ['messages', 'message'],
  ['versionname', 'version'],
  ['versionlabel', 'version'],
  ['link', 'url'],
  ['guidebody', 'guideText'],
]);

/** Returns the column that each cell names, if any. */
export function mapHeaderCells(cells: unknown[]): (Column | undefined)[] {
  return cells.map(cell => {
    if (typeof cell !== 'string' || cell.length > MAX_HEADER_LENGTH) {
      return undefined;
    }
    // "Version (optional)" and "Message 2" name their column too.
    const keyword = normalizeKeyword(cell.replace(/\(.*\)/, ''));
    return /^message\d+$/.test(keyword) ? 'message' : columnsByKeyword.get(keyword);
  });
}

function listMissingColumns(cells: unknown[]): Column[] {
  const namedColumns = mapHeaderCells(cells);
  return requiredColumns.filter(column => !namedColumns.includes(column));
}

export function isHeaderRow(cells: unknown[]): boolean {
  return listMissingColumns(cells).length === 0;
}

/** The error for a file without a header. It names the column if a row lacks only one. */
export function createMissingHeaderError(candidateRows: unknown[][]): Error {
  const [missingColumn] =
    candidateRows.map(listMissingColumns).find(missing => missing.length === 1) ?? [];
  return createUnreadableFileError(
    missingColumn
      ? `We couldn't find a "${missingColumn}" column. Name the columns category, title and message.`
      : 'Start with a row that names the columns: category, title and message. Then paste the cells, or save the file as "CSV UTF-8" or .xlsx.',
    `None of the first ${HEADER_SEARCH_ROW_COUNT} rows has all of ${requiredColumns.join(', ')}`,
  );
}
