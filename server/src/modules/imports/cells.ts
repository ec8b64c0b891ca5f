import {limits} from '../../limits.ts';
import {columnHeaders, type Column} from './columns.ts';
import {unescapeFormula} from './formulaEscaping.ts';
import type {Cell} from './sheet.ts';

/** U+FFFD, which an earlier conversion leaves, or a control character other than white space. */
const DAMAGED_CHARACTER = /\uFFFD|[^\P{Cc}\s]/u;
const FORMULA_ERROR = /^#(NAME\?|REF!|VALUE!|ERROR!|DIV\/0!|N\/A)$/;

export function isBlankCell(cell: Cell | undefined): boolean {
  return String(cell ?? '').trim() === '';
}

export function convertCellToText(cell: Cell | undefined): string {
  const text = typeof cell === 'boolean' ? String(cell).toUpperCase() : String(cell ?? '');
  // Word processors write a vertical tab for a line break.
  return unescapeFormula(text.trim())
    .replace(/\r\n?|\v/g, '\n')
    .normalize('NFC');
}

/** Returns a message if the text of `cell` would differ from what the user typed. */
export function findCellProblem(cell: Cell | undefined, column: Column): string | undefined {
  const subject = `The ${columnHeaders[column]} cell`;
  // A workbook stores "50%" as 0.5 and "1/2" as a date.
  const isFraction = typeof cell === 'number' && !Number.isSafeInteger(cell);
  if (cell instanceof Date || (isFraction && column !== 'version')) {
    return `${subject} holds a date or a number. Format it as Text and type it again.`;
  }
  if (typeof cell !== 'string') {
    return undefined;
  }
  if (DAMAGED_CHARACTER.test(cell)) {
    return `${subject} has a damaged or invisible character. Type it again.`;
  }
  return FORMULA_ERROR.test(cell.trim())
    ? `${subject} shows the formula error ${cell.trim()}. Format it as Text and type it again.`
    : undefined;
}

/** A workbook stores a repeated string once, so its cells can hold far more text than the file. */
export function exceedsTextLimit(rows: Cell[][]): boolean {
  const characterCount = rows
    .flat()
    .reduce<number>((sum, cell) => sum + (typeof cell === 'string' ? cell.length : 0), 0);
  return characterCount > 3 * limits.libraryTextBytes;
}
