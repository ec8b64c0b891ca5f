import {and, eq} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {getOnlyRow} from '../../db/rows.ts';
import {items, type ItemRow, type StoredPicture} from '../../db/schema/library.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {createUploadNotFoundError} from '../media/errors.ts';
import {enqueueDirectoryDeletion} from '../media/jobQueue.ts';
import {getUploadDirectory} from '../media/keys.ts';
import {claimUpload} from '../media/service.ts';
import {MAX_URL_LIFETIME_SEC} from '../media/signedUrls.ts';
import {editLibrary} from './editLibrary.ts';
import {createItemNotFoundError} from './errors.ts';
import {getPictureKey} from './pictureKeys.ts';
import {getItem} from './queries.ts';
import type {Item} from './schemas.ts';

async function getImageRow(database: Database, teamId: string, itemId: string): Promise<ItemRow> {
  const filter = and(eq(items.teamId, teamId), eq(items.id, itemId));
  const [item] = await database.select().from(items).where(filter);
  if (!item) {
    throw createItemNotFoundError(itemId);
  }
  if (item.type !== 'image') {
    throw new ApiError({
      status: 400,
      code: 'item_takes_no_pictures',
      title: 'Only a Photos item can have photos.',
      detail: `item.type is "${item.type}"; expected "image"`,
    });
  }
  return item;
}

async function claimPicture(
  transaction: Database,
  caller: MemberCaller,
  uploadId: string,
): Promise<StoredPicture> {
  const {id, width, height} = await claimUpload(transaction, caller, uploadId, 'picture');
  if (!width || !height) {
    throw createUploadNotFoundError(uploadId);
  }
  return {id, width, height};
}

/**
 * Replaces the item's pictures and publishes it. Each of `pictureIds` names one of its pictures or a
 * finished upload of the caller, so a repeated request changes nothing.
 */
export async function setItemPictures(
  dependencies: Dependencies,
  caller: MemberCaller,
  itemId: string,
  pictureIds: string[],
): Promise<Item> {
  const teamId = caller.team.id;
  const edit = await editLibrary(dependencies, caller.membership, async transaction => {
    const item = await getImageRow(transaction, teamId, itemId);
    const pictures: StoredPicture[] = [];
    for (const id of pictureIds) {
      const storedPicture = item.pictures.find(picture => picture.id === id);
      pictures.push(storedPicture ?? (await claimPicture(transaction, caller, id)));
    }
    const [posterKey] = pictures.map(({id}) => getPictureKey(teamId, id, 'medium'));
    await transaction
      .update(items)
      .set({pictures, posterKey, status: 'published', updatedAt: new Date()})
      .where(eq(items.id, itemId));
    // An open page may still load a removed picture, so it stays until its URLs have expired.
    for (const {id} of item.pictures.filter(picture => !pictureIds.includes(picture.id))) {
      const directory = getUploadDirectory({teamId, id});
      await enqueueDirectoryDeletion(transaction, directory, MAX_URL_LIFETIME_SEC);
    }
    return {items: [await getItem(transaction, teamId, itemId)]};
  });
  return getOnlyRow(edit.items);
}
