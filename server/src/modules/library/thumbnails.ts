import {and, eq} from 'drizzle-orm';
import {getOnlyRow} from '../../db/rows.ts';
import {items} from '../../db/schema/library.ts';
import {uploads} from '../../db/schema/uploads.ts';
import type {Dependencies} from '../../dependencies.ts';
import {deleteMedia, discardUploads} from '../media/service.ts';
import {editLibrary, type LibraryEditor} from './editLibrary.ts';
import {createItemNotFoundError} from './errors.ts';
import {getItem} from './queries.ts';
import type {Item} from './schemas.ts';

export async function deleteThumbnail(
  dependencies: Dependencies,
  editor: LibraryEditor,
  itemId: string,
): Promise<Item> {
  const {teamId} = editor;
  const edit = await editLibrary(dependencies, editor, async transaction => {
    const filter = and(eq(items.teamId, teamId), eq(items.id, itemId));
    const [item] = await transaction.select().from(items).where(filter);
    if (!item) {
      throw createItemNotFoundError(itemId);
    }
    await discardUploads(
      transaction,
      and(eq(uploads.itemId, itemId), eq(uploads.kind, 'thumbnail')),
    );
    if (item.thumbnailKey) {
      await transaction
        .update(items)
        .set({thumbnailKey: null, updatedAt: new Date()})
        .where(filter);
      await deleteMedia(transaction, item.thumbnailKey);
    }
    return {items: [await getItem(transaction, teamId, itemId)]};
  });
  return getOnlyRow(edit.items);
}
