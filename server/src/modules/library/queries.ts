import {and, asc, eq, getTableColumns, inArray, sql, type SQL} from 'drizzle-orm';
import {z} from 'zod';
import type {Database} from '../../db/client.ts';
import {categories, items} from '../../db/schema/library.ts';
import {teams} from '../../db/schema/teams.ts';
import {accessProblems} from '../../http/access.ts';
import {ApiError} from '../../http/ApiError.ts';
import {itemUploadKinds} from '../../itemTypes.ts';
import type {LibraryScope} from '../../permissions.ts';
import {getMediaPath} from '../media/service.ts';
import {createItemNotFoundError} from './errors.ts';
import {getPictureKey} from './pictureKeys.ts';
import {itemSchema, type Category, type Item, type Library} from './schemas.ts';

/** Small enough that parsing a batch does not delay other requests. */
const ITEMS_PER_BATCH = 250;

const compiledItemSchema = z.compile(itemSchema);

export function isItemInScope(item: Item, scope: LibraryScope): boolean {
  return scope === 'all' || item.status === 'published';
}

export function formatLibraryEtag(
  teamId: string,
  libraryRevision: number,
  scope: LibraryScope,
): string {
  return `"${teamId}.${libraryRevision}.${scope}"`;
}

export function listCategories(database: Database, teamId: string): Promise<Category[]> {
  const {id, name, icon, sortIndex} = categories;
  return database
    .select({id, name, icon, sortIndex})
    .from(categories)
    .where(eq(categories.teamId, teamId))
    .orderBy(asc(categories.sortIndex));
}

export async function listItems(database: Database, teamId: string, filter?: SQL): Promise<Item[]> {
  const rows = await database
    .select({
      ...getTableColumns(items),
      versions: sql<Item['versions']>`(
        select coalesce(
          json_agg(
            json_strip_nulls(json_build_object('id', id, 'label', label, 'body', body, 'language', language))
            order by sort_index),
          '[]')
        from versions where versions.item_id = items.id)`,
      upload: sql<Item['upload']>`(
        select json_build_object('id', id, 'status', status, 'errorMessage', error_message)
        from uploads where uploads.item_id = items.id and kind in ${itemUploadKinds})`,
    })
    .from(items)
    .where(and(eq(items.teamId, teamId), filter))
    .orderBy(asc(items.sortIndex));
  return rows.map(row => {
    const imageKey = row.thumbnailKey ?? row.posterKey;
    return compiledItemSchema.parse({
      ...row,
      mediaPath: row.mediaKey && getMediaPath(row.mediaKey),
      thumbnailPath: imageKey && getMediaPath(imageKey),
      buttons: row.buttons ?? undefined,
      hasCustomThumbnail: row.thumbnailKey !== null,
      pictures: row.pictures.map(picture => ({
        ...picture,
        path: getMediaPath(getPictureKey(teamId, picture.id, 'large')),
        thumbnailPath: getMediaPath(getPictureKey(teamId, picture.id, 'small')),
      })),
    });
  });
}

export async function getItem(database: Database, teamId: string, itemId: string): Promise<Item> {
  const [item] = await listItems(database, teamId, eq(items.id, itemId));
  if (!item) {
    throw createItemNotFoundError(itemId);
  }
  return item;
}

async function listItemsInBatches(transaction: Database, teamId: string): Promise<Item[]> {
  const rows = await transaction
    .select({id: items.id})
    .from(items)
    .where(eq(items.teamId, teamId))
    .orderBy(asc(items.sortIndex));
  const allItems: Item[] = [];
  for (let index = 0; index < rows.length; index += ITEMS_PER_BATCH) {
    const ids = rows.slice(index, index + ITEMS_PER_BATCH).map(row => row.id);
    allItems.push(...(await listItems(transaction, teamId, inArray(items.id, ids))));
  }
  return allItems;
}

/** Reads from one snapshot, so that the ETag matches the content. */
export function getLibrary(
  database: Database,
  teamId: string,
  scope: LibraryScope,
): Promise<Library> {
  return database.transaction(
    async transaction => {
      const [team] = await transaction.select().from(teams).where(eq(teams.id, teamId));
      if (!team) {
        throw new ApiError(accessProblems.membership);
      }
      return {
        etag: formatLibraryEtag(teamId, team.libraryRevision, scope),
        categories: await listCategories(transaction, teamId),
        items: (await listItemsInBatches(transaction, teamId)).filter(item =>
          isItemInScope(item, scope),
        ),
      };
    },
    {isolationLevel: 'repeatable read', accessMode: 'read only'},
  );
}
