import {sql} from 'drizzle-orm';
import {timestamp, uuid} from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives a round trip through a JavaScript `Date`. */
export const timestampOptions = {withTimezone: true, precision: 3} as const;

export const idColumn = uuid('id').primaryKey().defaultRandom();
export const createdAtColumn = timestamp('created_at', timestampOptions).notNull().defaultNow();

/** A version 7 UUID. It starts with the time, so inserts touch only the last pages of an index. */
export const TIME_ORDERED_ID_SQL =
  `(lpad(to_hex((date_part('epoch', now()) * 1000)::bigint), 12, '0')` +
  ` || '7' || substr(gen_random_uuid()::text, 16))::uuid`;

export const timeOrderedIdColumn = uuid('id').primaryKey().default(sql.raw(TIME_ORDERED_ID_SQL));

/** SQL that formats `columnName` as JSON would, which saves parsing and formatting a `Date`. */
export function formatIsoTimestamp(columnName: string): string {
  return `to_char(${columnName} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
