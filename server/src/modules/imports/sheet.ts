export type Cell = string | number | boolean | Date | null;

/** `rows` includes empty rows, so that an index plus one is the row number that the user sees. */
export interface Sheet {
  /** Null for delimited text. */
  name: string | null;
  rows: Cell[][];
}
