import {limits} from '../../limits.ts';
import {fillText, normalizePlaceholders} from '../../placeholders.ts';
import {convertCellToText, findCellProblem} from './cells.ts';
import {emptyValues} from './columns.ts';
import type {ImportRow} from './sheet.ts';

/** A title for a message without one: its first line, with the next after a greeting's comma. */
export function deriveTitle(message: string): string {
  const text = fillText(normalizePlaceholders(message.slice(0, 1_000)), {});
  const characters = [...(text.replace(/,\s+/g, ', ').split('\n', 1)[0] ?? '').trim()];
  if (characters.length <= limits.titleLength) {
    return characters.join('') || 'Untitled';
  }
  const start = characters.slice(0, limits.titleLength - 1).join('');
  return `${start.replace(/[\s,]+\S*$/, '')}…`;
}

/** A first line that reads like the start of the message stays in it. */
function isHeading(line: string): boolean {
  return [...line].length <= limits.titleLength && !/\{|[,.!]$/.test(normalizePlaceholders(line));
}

function readNote(note: string, rowNumber: number, category: string): ImportRow {
  const text = convertCellToText(note);
  const [firstLine = '', ...otherLines] = text.split('\n');
  const hasHeading = otherLines.length > 0 && isHeading(firstLine.trim());
  return {
    location: {sheetName: null, rowNumber},
    values: {
      ...emptyValues,
      category,
      title: hasHeading ? firstLine.trim().replace(/^#+ +|:$/g, '') : deriveTitle(text),
      message: hasHeading ? otherLines.join('\n').trim() : text,
    },
    isStandalone: true,
    problem: findCellProblem(note, 'message'),
  };
}

/** Reads one script from each run of filled `lines`. */
export function readNotes(lines: string[], category: string): ImportRow[] {
  const rows: ImportRow[] = [];
  let startIndex = 0;
  for (const [index, line] of [...lines, ''].entries()) {
    if (line.trim() === '') {
      if (index > startIndex) {
        rows.push(readNote(lines.slice(startIndex, index).join('\n'), startIndex + 1, category));
      }
      startIndex = index + 1;
    }
  }
  return rows;
}
