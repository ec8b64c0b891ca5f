import {fillPlaceholders, type Query} from 'drizzle-orm';
import type pg from 'pg';
import {memoizeByOwner} from '../memoizeByOwner.ts';
import {createDatabase, type Database} from './client.ts';

interface FlatSelect<Row> {
  _: {result: Row[]; selectedFields: object};
  toSQL(): Query;
}

export type FlatQuery<Row> = (pool: pg.Pool, values: Record<string, unknown>) => Promise<Row[]>;

/**
 * Prepares a Drizzle select and runs it without Drizzle's row mapping, which takes a fifth of the
 * time of a page of shares. The selection must have no nested object, and only types that `pg`
 * decodes as Drizzle does: text, UUID, enum, integer, boolean, JSON and timestamp with time zone.
 */
export function defineFlatQuery<Row extends object>(
  name: string,
  buildSelect: (database: Database) => FlatSelect<Row>,
): FlatQuery<Row> {
  const getStatement = memoizeByOwner((pool: pg.Pool) => {
    const select = buildSelect(createDatabase(pool));
    const keys = Object.keys(select._.selectedFields);
    return {...select.toSQL(), keys, emptyRow: Object.fromEntries(keys.map(key => [key, null]))};
  });

  return async (pool, values) => {
    const {sql: text, params, keys, emptyRow} = getStatement(pool);
    const {rows} = await pool.query({
      name,
      text,
      values: fillPlaceholders(params, values),
      rowMode: 'array',
    });
    return rows.map(cells => {
      const row: Record<string, unknown> = {...emptyRow};
      keys.forEach((key, index) => (row[key] = cells[index]));
      return row as Row;
    });
  };
}
