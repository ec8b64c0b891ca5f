import {SQL, sql} from 'drizzle-orm';
import {timestamp, uuid, type PgColumn} from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives a round trip through a JavaScript `Date`. */
export const timestampOptions = {withTimezone: true, precision: 3} as const;

export const idColumn = uuid('id').primaryKey().defaultRandom();
export const createdAtColumn = timestamp('created_at', timestampOptions).notNull().defaultNow();

/** A version 7 UUID. It starts with the time, so inserts touch only the last pages of an index. */
export const timeOrderedIdColumn = uuid('id')
  .primaryKey()
  .default(
    sql`(lpad(to_hex((date_part('epoch', now()) * 1000)::bigint), 12, '0') || '7' || substr(gen_random_uuid()::text, 16))::uuid`,
  );

/** Selects `column` as JSON would format it, which saves parsing and formatting a `Date`. */
export function selectIsoTimestamp<Column extends PgColumn>(
  column: Column,
): SQL<Column['_']['notNull'] extends true ? string : string | null> {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * Matches `column` with the array in the placeholder `name`. The subquery hides the array's length,
 * so that PostgreSQL keeps one plan for every batch.
 */
export function filterByArray(column: PgColumn, name: string): SQL {
  const arrayType = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any((select ${sql.placeholder(name)}::${arrayType})::${arrayType})`;
}
