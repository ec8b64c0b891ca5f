import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {and, eq, notInArray, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {users} from '../../db/schema/accounts.ts';
import {items, versions, type ItemRow} from '../../db/schema/library.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import {itemTypes} from '../../itemTypes.ts';
import {listMemberFields} from '../memberFields/queries.ts';
import {prepareItemButtons} from '../teamPages/prepareButton.ts';
import {assertLibraryCapacity} from './capacity.ts';
import {assertCategoryExists} from './categories.ts';
import {editLibrary, type LibraryEditor} from './editLibrary.ts';
import {resolveItemPlaceholders} from './itemPlaceholders.ts';
import {getItem} from './queries.ts';
import type {Item, ItemInput, ItemUpdate, NewItem} from './schemas.ts';

type EditableColumns = Pick<
  ItemRow,
  'categoryId' | 'title' | 'recipientTitle' | 'url' | 'guideBody' | 'followUpItemId'
>;

/** Maps `input` to columns, without the fields that its type does not use. */
function getEditableColumns(input: ItemInput): EditableColumns {
  return {
    categoryId: input.categoryId,
    title: input.title,
    recipientTitle: input.recipientTitle || null,
    url: (input.type === 'link' && input.url) || null,
    guideBody: (input.type === 'guide' && input.guideBody) || null,
    followUpItemId: input.followUpItemId ?? null,
  };
}

function selectNextSortIndex(categoryId: string): SQL {
  return sql`(select coalesce(max(sort_index) + 1, 0) from items where category_id = ${categoryId})`;
}

async function assertReferencesExist(
  database: Database,
  teamId: string,
  input: ItemInput,
): Promise<void> {
  await assertCategoryExists(database, teamId, input.categoryId);
  if (!input.followUpItemId) {
    return;
  }
  const filter = and(
    eq(items.teamId, teamId),
    eq(items.id, input.followUpItemId),
    eq(items.type, 'script'),
  );
  if ((await database.$count(items, filter)) === 0) {
    const title = 'That follow-up script is no longer in the library.';
    throw new ApiError({
      status: 404,
      code: 'follow_up_script_not_found',
      title,
      detail: `body.followUpItemId ${input.followUpItemId} is not one of the team's scripts`,
      fieldErrors: [{field: 'followUpItemId', message: title}],
    });
  }
}

/** Replaces the item's versions. An input that names one of `currentVersions` keeps that ID. */
async function saveVersions(
  database: Database,
  itemId: string,
  inputs: ItemInput['versions'],
  currentVersions: Item['versions'],
): Promise<void> {
  const reusableIds = new Set(currentVersions.map(version => version.id));
  const rows = inputs.map(({id, ...version}, sortIndex) => {
    return {...version, id: id && reusableIds.delete(id) ? id : randomUUID(), itemId, sortIndex};
  });
  const savedIds = rows.map(row => row.id);
  await database
    .delete(versions)
    .where(and(eq(versions.itemId, itemId), notInArray(versions.id, savedIds)));
  for (const row of rows) {
    await database.insert(versions).values(row).onConflictDoUpdate({target: versions.id, set: row});
  }
}

export async function createItem(
  dependencies: Dependencies,
  editor: LibraryEditor,
  newItem: NewItem,
): Promise<Item> {
  const {teamId} = editor;
  const edit = await editLibrary(dependencies, editor, async transaction => {
    const fields = await listMemberFields(transaction, teamId);
    const input = resolveItemPlaceholders(newItem, fields);
    await assertReferencesExist(transaction, teamId, input);
    const id = input.id ?? randomUUID();
    const insertion = await transaction
      .insert(items)
      .values({
        ...getEditableColumns(input),
        buttons: prepareItemButtons(input.buttons, fields),
        id,
        teamId,
        editedById: editor.userId,
        type: input.type,
        status: itemTypes[input.type].hasFiles ? 'draft' : 'published',
        sortIndex: selectNextSortIndex(input.categoryId),
      })
      .onConflictDoNothing();
    if (insertion.rowCount === 1) {
      await saveVersions(transaction, id, input.versions, []);
      await assertLibraryCapacity(transaction, teamId);
    }
    return {items: [await getItem(transaction, teamId, id)]};
  });
  return getOnlyRow(edit.items);
}

function getContent(input: ItemInput): object {
  const versionTexts = input.versions.map(({label, body, language}) => [
    label,
    body,
    language ?? null,
  ]);
  return {
    ...getEditableColumns(input),
    type: input.type,
    buttons: input.buttons ?? null,
    versionTexts,
  };
}

/** Whether `update` repeats a save that succeeded, but whose reply the editor did not receive. */
function isRepeatedSave(item: Item, update: ItemUpdate): boolean {
  return (
    item.revision === update.revision + 1 && isDeepStrictEqual(getContent(item), getContent(update))
  );
}

/** The name of the other leader who saved the item last, if it was not `editor`. */
async function findOtherEditorName(
  database: Database,
  itemId: string,
  editor: LibraryEditor,
): Promise<string | null> {
  const [user] = await database
    .select({id: users.id, displayName: users.displayName})
    .from(items)
    .innerJoin(users, eq(users.id, items.editedById))
    .where(eq(items.id, itemId));
  return user && user.id !== editor.userId ? user.displayName : null;
}

async function assertItemIsEditable(
  database: Database,
  editor: LibraryEditor,
  item: Item,
  update: ItemUpdate,
): Promise<void> {
  if (item.revision !== update.revision) {
    const editorName = await findOtherEditorName(database, item.id, editor);
    throw new ApiError({
      status: 409,
      code: 'item_changed',
      title: editorName
        ? `${editorName} changed this item after you opened it.`
        : 'This item was changed somewhere else after you opened it.',
      detail: `body.revision is ${update.revision}; the current revision is ${item.revision}`,
    });
  }
  if (item.type !== update.type) {
    throw new ApiError({
      status: 400,
      code: 'item_type_fixed',
      title: "An item's type can't be changed. Add a new item instead.",
      detail: `body.type is "${update.type}"; expected "${item.type}"`,
    });
  }
}

export async function updateItem(
  dependencies: Dependencies,
  editor: LibraryEditor,
  itemId: string,
  input: ItemUpdate,
): Promise<Item> {
  const {teamId} = editor;
  const edit = await editLibrary(dependencies, editor, async transaction => {
    const item = await getItem(transaction, teamId, itemId);
    const fields = await listMemberFields(transaction, teamId);
    const buttons =
      input.buttons === undefined ? item.buttons : prepareItemButtons(input.buttons, fields);
    const update = {...resolveItemPlaceholders(input, fields), buttons};
    if (isRepeatedSave(item, update)) {
      return {items: [item]};
    }
    await assertItemIsEditable(transaction, editor, item, update);
    await assertReferencesExist(transaction, teamId, update);
    const keepsCategory = item.categoryId === update.categoryId;
    await transaction
      .update(items)
      .set({
        ...getEditableColumns(update),
        buttons: buttons ?? null,
        revision: item.revision + 1,
        editedById: editor.userId,
        sortIndex: keepsCategory ? item.sortIndex : selectNextSortIndex(update.categoryId),
        updatedAt: new Date(),
      })
      .where(eq(items.id, itemId));
    await saveVersions(transaction, itemId, update.versions, item.versions);
    await assertLibraryCapacity(transaction, teamId);
    return {items: [await getItem(transaction, teamId, itemId)]};
  });
  return getOnlyRow(edit.items);
}
