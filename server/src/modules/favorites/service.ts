import {and, desc, eq} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {favorites} from '../../db/schema/favorites.ts';
import {items} from '../../db/schema/library.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {createItemNotFoundError} from '../library/errors.ts';

export async function listFavoriteItemIds(
  database: Database,
  caller: MemberCaller,
): Promise<string[]> {
  const rows = await database
    .select({itemId: favorites.itemId})
    .from(favorites)
    .where(eq(favorites.membershipId, caller.membership.id))
    .orderBy(desc(favorites.createdAt));
  return rows.map(row => row.itemId);
}

export async function addFavorite(
  database: Database,
  caller: MemberCaller,
  itemId: string,
): Promise<void> {
  await database.transaction(async transaction => {
    // The row lock keeps a concurrent deletion from violating the foreign key.
    const [item] = await transaction
      .select({id: items.id})
      .from(items)
      .where(
        and(eq(items.id, itemId), eq(items.teamId, caller.team.id), eq(items.status, 'published')),
      )
      .for('key share');
    if (!item) {
      throw createItemNotFoundError(itemId);
    }
    await transaction
      .insert(favorites)
      .values({membershipId: caller.membership.id, itemId})
      .onConflictDoNothing();
  });
}

export async function removeFavorite(
  database: Database,
  caller: MemberCaller,
  itemId: string,
): Promise<void> {
  await database
    .delete(favorites)
    .where(and(eq(favorites.membershipId, caller.membership.id), eq(favorites.itemId, itemId)));
}
