import {timestamp, uuid} from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives a round trip through a JavaScript `Date`. */
export const timestampOptions = {withTimezone: true, precision: 3} as const;

export const idColumn = uuid('id').primaryKey().defaultRandom();
export const createdAtColumn = timestamp('created_at', timestampOptions).notNull().defaultNow();
