import {and, eq} from 'drizzle-orm';
import {getOnlyRow} from '../../db/rows.ts';
import {items} from '../../db/schema/library.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import {editLibrary, type LibraryEditor} from './editLibrary.ts';
import {getItem} from './queries.ts';
import type {Item} from './schemas.ts';

export function createTeamOnlyError(itemId: string): ApiError {
  return new ApiError({
    status: 409,
    code: 'item_team_only',
    title: "This item is for your team only, so it can't be shared.",
    detail: `Item ${itemId} has isTeamOnly set`,
  });
}

/** Keeps the item's `revision`, so that an open editor can still save. */
export async function setTeamOnly(
  dependencies: Dependencies,
  editor: LibraryEditor,
  itemId: string,
  isTeamOnly: boolean,
): Promise<Item> {
  const {teamId} = editor;
  const edit = await editLibrary(dependencies, editor, async transaction => {
    await transaction
      .update(items)
      .set({isTeamOnly})
      .where(and(eq(items.teamId, teamId), eq(items.id, itemId)));
    return {items: [await getItem(transaction, teamId, itemId)]};
  });
  return getOnlyRow(edit.items);
}
