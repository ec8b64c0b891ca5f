import {eq} from 'drizzle-orm';
import {getOnlyRow} from '../../db/rows.ts';
import {items} from '../../db/schema/library.ts';
import type {Dependencies} from '../../dependencies.ts';
import {editLibrary, type LibraryEditor} from './editLibrary.ts';
import {getItem} from './queries.ts';
import type {Item} from './schemas.ts';

export async function renameItem(
  dependencies: Dependencies,
  editor: LibraryEditor,
  itemId: string,
  title: string,
): Promise<Item> {
  const {teamId} = editor;
  const edit = await editLibrary(dependencies, editor, async transaction => {
    const item = await getItem(transaction, teamId, itemId);
    if (item.title !== title) {
      // A new revision makes an open editor report a conflict, instead of restoring the old title.
      await transaction
        .update(items)
        .set({title, revision: item.revision + 1, updatedAt: new Date()})
        .where(eq(items.id, itemId));
    }
    return {items: [await getItem(transaction, teamId, itemId)]};
  });
  return getOnlyRow(edit.items);
}
