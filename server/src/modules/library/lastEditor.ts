import {eq} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {items} from '../../db/schema/library.ts';

/** Apps never receive `editedById`, so this needs no new library revision. */
export async function clearLastEditor(transaction: Database, userId: string): Promise<void> {
  await transaction.update(items).set({editedById: null}).where(eq(items.editedById, userId));
}
