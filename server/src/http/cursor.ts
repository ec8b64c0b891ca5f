import {sql, type SQL} from 'drizzle-orm';
import type {PgColumn} from 'drizzle-orm/pg-core';
import {z} from 'zod';
import {parseInput} from './validation.ts';

const cursorSchema = z.tuple([z.iso.datetime().regex(/^[1-9]/), z.uuid()]);

export function parseCursor(cursor: string): [createdAt: string, id: string] {
  return parseInput(cursorSchema, cursor.split('_'), 'query.cursor');
}

/** Selects the rows after `cursor` in a list ordered by `createdAt` and `id`, both descending. */
export function filterByCursor(
  table: {createdAt: PgColumn; id: PgColumn},
  cursor: string | undefined,
): SQL | undefined {
  if (!cursor) {
    return undefined;
  }
  const [createdAt, id] = parseCursor(cursor);
  return sql`(${table.createdAt}, ${table.id}) < (${createdAt}::timestamptz, ${id}::uuid)`;
}

/** Splits the result of a query with `LIMIT pageSize + 1` into a page and the next cursor. */
export function splitPage<Row extends {createdAt: Date | string; id: string}>(
  rows: Row[],
  pageSize: number,
): {page: Row[]; nextCursor: string | null} {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    page: rows.slice(0, pageSize),
    nextCursor: lastRow ? `${new Date(lastRow.createdAt).toISOString()}_${lastRow.id}` : null,
  };
}
