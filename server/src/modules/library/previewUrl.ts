import type {Dependencies} from '../../dependencies.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {signPath} from '../media/signedUrls.ts';
import {createItemNotFoundError} from './errors.ts';
import {getItem} from './queries.ts';

/** A signed URL of the item's recipient page as the caller would send it, without tracking. */
export async function createPreviewUrl(
  {config, database}: Dependencies,
  {user, team}: MemberCaller,
  itemId: string,
): Promise<{url: string}> {
  const item = await getItem(database, team.id, itemId);
  if (item.status !== 'published') {
    throw createItemNotFoundError(itemId);
  }
  const {signedPath} = signPath(config.SECRET_KEY, `/previews/${itemId}/${user.id}`);
  return {url: config.PUBLIC_URL + signedPath};
}
