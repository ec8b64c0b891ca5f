import {and, eq, inArray, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {items} from '../../db/schema/library.ts';
import {uploads} from '../../db/schema/uploads.ts';
import type {Dependencies} from '../../dependencies.ts';
import {deleteMedia, discardUploads} from '../media/service.ts';
import {editLibrary, type LibraryEditor} from './editLibrary.ts';
import {getPictureKey} from './pictureKeys.ts';
import {getItem, listItems} from './queries.ts';
import type {LibraryChange} from './schemas.ts';

/**
 * Deletes the team's items that match `filter`, with their files and uploads, inside `editLibrary`.
 * The returned `items` are those that lost their follow-up script.
 */
export async function deleteItemRows(
  transaction: Database,
  teamId: string,
  filter: SQL,
): Promise<Pick<LibraryChange, 'deletedItemIds' | 'items'>> {
  const {id, mediaKey, thumbnailKey, pictures} = items;
  const rows = await transaction
    .select({id, mediaKey, thumbnailKey, pictures})
    .from(items)
    .where(and(eq(items.teamId, teamId), filter));
  const deletedItemIds = rows.map(row => row.id);
  const referringRows = await transaction
    .select({id})
    .from(items)
    .where(inArray(items.followUpItemId, deletedItemIds));
  await discardUploads(transaction, inArray(uploads.itemId, deletedItemIds));
  await transaction.delete(items).where(inArray(items.id, deletedItemIds));
  const keys = rows.flatMap(row => [
    row.mediaKey,
    row.thumbnailKey,
    ...row.pictures.map(picture => getPictureKey(teamId, picture.id, 'large')),
  ]);
  for (const key of keys.filter(storedKey => storedKey !== null)) {
    await deleteMedia(transaction, key);
  }
  const referringIds = referringRows.map(row => row.id);
  return {
    deletedItemIds,
    items: await listItems(transaction, teamId, inArray(items.id, referringIds)),
  };
}

export async function deleteItem(
  dependencies: Dependencies,
  editor: LibraryEditor,
  itemId: string,
): Promise<void> {
  await editLibrary(dependencies, editor, async transaction => {
    await getItem(transaction, editor.teamId, itemId);
    return deleteItemRows(transaction, editor.teamId, eq(items.id, itemId));
  });
}

/** Ignores the IDs that name none of the team's items, so that a repeated request succeeds. */
export async function deleteItems(
  dependencies: Dependencies,
  editor: LibraryEditor,
  itemIds: string[],
): Promise<void> {
  await editLibrary(dependencies, editor, transaction =>
    deleteItemRows(transaction, editor.teamId, inArray(items.id, itemIds)),
  );
}
