import {inArray, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {insertManyRows} from '../../db/insertManyRows.ts';
import {categories, items, versions} from '../../db/schema/library.ts';

interface LibraryAddition {
  categoryRows: (typeof categories.$inferInsert)[];
  itemRows: (typeof items.$inferInsert)[];
  versionRows: (typeof versions.$inferInsert)[];
  /** The existing items that `versionRows` add to. */
  extendedItemIds: string[];
  editedById: string | undefined;
}

/** Inserts many rows at once, inside `editLibrary`. */
export async function appendLibraryRows(
  transaction: Database,
  {categoryRows, itemRows, versionRows, extendedItemIds, editedById}: LibraryAddition,
): Promise<void> {
  await insertManyRows(transaction, categories, categoryRows);
  await insertManyRows(transaction, items, itemRows);
  await insertManyRows(transaction, versions, versionRows);
  // A new revision makes an open editor report a conflict, instead of deleting the added versions.
  await transaction
    .update(items)
    .set({revision: sql`${items.revision} + 1`, editedById, updatedAt: new Date()})
    .where(inArray(items.id, extendedItemIds));
}
