import {stringify} from 'csv-stringify/sync';
import {escapeFormula} from '../imports/formulaEscaping.ts';

/**
 * `headers` maps each exported property of `rows` to its column header. With `isContinuation`, the
 * result has rows only, to be appended to an earlier one.
 */
export function formatCsv<Row extends object>(
  rows: Row[],
  headers: Partial<Record<keyof Row, string>>,
  {isContinuation = false} = {},
): string {
  return stringify(rows, {
    // Excel reads a file without a byte-order mark in the system's legacy encoding.
    bom: !isContinuation,
    header: !isContinuation,
    columns: headers as Record<string, string>,
    record_delimiter: 'windows',
    quoted_string: true,
    cast: {string: escapeFormula},
  });
}
