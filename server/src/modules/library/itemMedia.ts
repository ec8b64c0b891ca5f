import {and, eq} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {items, type ItemRow} from '../../db/schema/library.ts';

export type ItemMedia = Partial<
  Pick<
    ItemRow,
    | 'status'
    | 'mediaKey'
    | 'posterKey'
    | 'thumbnailKey'
    | 'durationSec'
    | 'videoWidth'
    | 'videoHeight'
    | 'smallVideoKey'
    | 'pageCount'
    | 'pageAspectRatios'
    | 'renderedPageCount'
  >
>;

/** Attaches converted files to the item, inside `editLibrary`. Returns the item's previous row. */
export async function setItemMedia(
  transaction: Database,
  itemId: string,
  media: ItemMedia,
): Promise<ItemRow> {
  const item = getOnlyRow(await transaction.select().from(items).where(eq(items.id, itemId)));
  await transaction
    .update(items)
    .set({...media, updatedAt: new Date()})
    .where(eq(items.id, itemId));
  return item;
}

/** Adds to the media of the file that `item` was read with. False if it has another file by now. */
export async function updateFileMedia(
  transaction: Database,
  item: {id: string; mediaKey: string},
  media: ItemMedia,
): Promise<boolean> {
  const {rowCount} = await transaction
    .update(items)
    .set(media)
    .where(and(eq(items.id, item.id), eq(items.mediaKey, item.mediaKey)));
  return rowCount === 1;
}
