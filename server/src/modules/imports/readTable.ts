import {isDeepStrictEqual} from 'node:util';
import {convertCellToText, findCellProblem, isBlankCell} from './cells.ts';
import type {ColumnMapping} from './columnMapping.ts';
import {columns, emptyValues, parseHeaderCell, type RowValues} from './columns.ts';
import {deriveTitle} from './notes.ts';
import type {ColumnRole} from './schemas.ts';
import type {Cell, ImportRow, Sheet} from './sheet.ts';

const SPLIT_CELL_PROBLEM =
  'This row has more cells than the first one. Put quotation marks around text that contains a comma or semicolon.';
const MULTILINE_ROLES: ColumnRole[] = ['message', 'guideText'];

/** The values of every column but the messages. */
function readValues(cells: Cell[], roles: ColumnRole[]): RowValues {
  const values = {...emptyValues};
  roles.forEach((role, index) => {
    if (role !== 'ignore' && role !== 'message') {
      const text = convertCellToText(cells[index]);
      values[role] = MULTILINE_ROLES.includes(role) ? text : text.split(/ *\n\s*/).join(' ');
    }
  });
  return values;
}

function findRowProblem(cells: Cell[], roles: ColumnRole[]): string | undefined {
  return roles
    .map((role, index) => (role === 'ignore' ? undefined : findCellProblem(cells[index], role)))
    .find(Boolean);
}

/** Of several message columns, one named "Friendly" or "Short" names its version. */
function listMessageColumns(header: Cell[], roles: ColumnRole[]): {index: number; label: string}[] {
  const indexes = roles.flatMap((role, index) => (role === 'message' ? index : []));
  // "Message 1" is the first version, wherever its column is.
  const getNumber = (index: number): number => Number(/\d+/.exec(String(header[index]))?.[0] ?? 1);
  if (indexes.every(index => parseHeaderCell(header[index]))) {
    indexes.sort((first, second) => getNumber(first) - getNumber(second));
  }
  return indexes.map(index => {
    const isLabel = indexes.length > 1 && !parseHeaderCell(header[index]);
    return {index, label: isLabel ? convertCellToText(header[index]).replace(/\s+/g, ' ') : ''};
  });
}

/** `defaultCategory` applies until a row names a category, and that one until the next does. */
export function readTable(
  sheet: Sheet,
  {firstRowIndex, hasHeader, roles}: ColumnMapping,
  defaultCategory: string,
): ImportRow[] {
  const firstRow = sheet.rows[firstRowIndex] ?? [];
  const header = hasHeader ? firstRow : [];
  const messageColumns = listMessageColumns(header, roles);
  const dataRows = sheet.rows
    .map((cells, index) => ({cells, rowNumber: index + 1}))
    .slice(firstRowIndex + Number(hasHeader))
    .filter(({cells}) => !cells.every(isBlankCell) && !isDeepStrictEqual(cells, header));
  // Some programs end every data row, but not the header, with a delimiter.
  const minWidth = dataRows.reduce((width, {cells}) => Math.min(width, cells.length), Infinity);
  let previousValues = {...emptyValues, category: defaultCategory};

  return dataRows.flatMap(({cells: allCells, rowNumber}) => {
    const hasSplitCell =
      allCells.length > Math.max(firstRow.length, minWidth) ||
      !allCells.slice(firstRow.length).every(isBlankCell);
    // The message was split, most likely. Without its other parts, the row still names its item.
    const cells = hasSplitCell
      ? allCells.toSpliced(roles.indexOf('message') + 1, allCells.length - firstRow.length)
      : allCells;
    const problem = hasSplitCell ? SPLIT_CELL_PROBLEM : findRowProblem(cells, roles);
    const values = readValues(cells, roles);
    const messages = messageColumns
      .map(({index, label}) => ({label, text: convertCellToText(cells[index])}))
      .filter(({text}) => text);
    const isCategoryHeading =
      messages.length === 0 && columns.every(column => column === 'category' || !values[column]);

    if (!values.category && !values.title && values.version) {
      // A named version below a merged title cell.
      values.title = previousValues.title;
    }
    values.category ||= previousValues.category;
    previousValues = values;
    if (isCategoryHeading && !problem) {
      return [];
    }
    const hasTitles = roles.includes('title');
    const title = hasTitles
      ? values.title
      : deriveTitle(messages[0]?.text ?? values.url + values.guideText);
    const location = {sheetName: sheet.name, rowNumber};
    return (messages.length > 0 ? messages : [{label: '', text: ''}]).map(
      ({label, text}, index) => ({
        location,
        values: {
          ...values,
          title,
          message: text,
          version: label || (index === 0 ? values.version : ''),
        },
        isStandalone: !hasTitles,
        problem,
      }),
    );
  });
}
