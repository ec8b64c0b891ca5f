import {inArray, sql} from 'drizzle-orm';
import type {PgInsertValue, PgTable} from 'drizzle-orm/pg-core';
import type {Database} from '../../db/client.ts';
import {categories, items, versions} from '../../db/schema/library.ts';

/** Small enough that building a statement does not delay other requests. */
const BATCH_SIZE = 250;

interface LibraryAddition {
  categoryRows: (typeof categories.$inferInsert)[];
  itemRows: (typeof items.$inferInsert)[];
  versionRows: (typeof versions.$inferInsert)[];
  /** The existing items that `versionRows` add to. */
  extendedItemIds: string[];
  editedById: string | undefined;
}

async function insertInBatches<Table extends PgTable>(
  transaction: Database,
  table: Table,
  rows: PgInsertValue<Table>[],
): Promise<void> {
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
    await transaction.insert(table).values(rows.slice(startIndex, startIndex + BATCH_SIZE));
  }
}

/** Inserts many rows at once, inside `editLibrary`. */
export async function appendLibraryRows(
  transaction: Database,
  {categoryRows, itemRows, versionRows, extendedItemIds, editedById}: LibraryAddition,
): Promise<void> {
  await insertInBatches(transaction, categories, categoryRows);
  await insertInBatches(transaction, items, itemRows);
  await insertInBatches(transaction, versions, versionRows);
  // A new revision makes an open editor report a conflict, instead of deleting the added versions.
  await transaction
    .update(items)
    .set({revision: sql`${items.revision} + 1`, editedById, updatedAt: new Date()})
    .where(inArray(items.id, extendedItemIds));
}
