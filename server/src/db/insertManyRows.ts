import {getTableColumns, is, SQL, sql} from 'drizzle-orm';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import type {Database} from './client.ts';

/** Small enough that serializing a statement does not delay other requests. */
const BATCH_SIZE = 2_000;

/** One value for each row, or the column's default if no row has one. */
function selectValues(column: PgColumn, values: unknown[]): SQL {
  const type = sql.raw(column.getSQLType());
  if (values.some(value => value !== undefined)) {
    return sql`unnest(${sql.param(values)}::${type}[])`;
  }
  return is(column.default, SQL)
    ? column.default
    : sql`${sql.param(column.default ?? null, column)}::${type}`;
}

/**
 * Inserts `rows`, whose values are scalars, with one array for each column. Drizzle's `values` takes
 * over a second to build the statements for 5,000 items.
 */
export async function insertManyRows<Table extends PgTable>(
  database: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const columns = Object.entries<PgColumn>(getTableColumns(table));
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
    const batch: Record<string, unknown>[] = rows.slice(startIndex, startIndex + BATCH_SIZE);
    const selections = columns.map(([key, column]) =>
      selectValues(
        column,
        batch.map(row => row[key]),
      ),
    );
    await database.insert(table).select(sql`select ${sql.join(selections, sql`, `)}`);
  }
}
