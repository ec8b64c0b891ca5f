import type {RowValues} from './columns.ts';
import type {RowLocation} from './schemas.ts';

export type Cell = string | number | boolean | Date | null;

/** `rows` includes empty rows, so that an index plus one is the row number that the user sees. */
export interface Sheet {
  /** Null for delimited text. */
  name: string | null;
  rows: Cell[][];
}

/** One message of an item, or an item without one. A sheet's row gives one for each message. */
export interface ImportRow {
  location: RowLocation;
  values: RowValues;
  /** The row is an item of its own, even if others have its title, because nobody chose that title. */
  isStandalone?: boolean;
  /** Set if `values` is not what the user typed. */
  problem?: string;
}
