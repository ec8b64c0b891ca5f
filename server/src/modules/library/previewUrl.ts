import {z} from 'zod';
import type {Dependencies} from '../../dependencies.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {createTextSchema, idSchema} from '../../http/validation.ts';
import {limits} from '../../limits.ts';
import {signPath} from '../media/signedUrls.ts';
import {createItemNotFoundError} from './errors.ts';
import {getItem} from './queries.ts';

export const previewChoicesSchema = z.object({
  versionId: idSchema.optional().describe("Defaults to the item's first version"),
  recipientName: createTextSchema('The name', limits.nameLength).optional(),
});

type PreviewChoices = z.output<typeof previewChoicesSchema>;

/** Reads the last segment of a preview's path, once its signature is verified. */
export function decodePreviewChoices(segment?: string): PreviewChoices {
  return segment ? JSON.parse(Buffer.from(segment, 'base64url').toString()) : {};
}

/** A signed URL of the item's recipient page as the caller would send it, without tracking. */
export async function createPreviewUrl(
  {config, database}: Dependencies,
  {user, team}: MemberCaller,
  itemId: string,
  choices: PreviewChoices,
): Promise<{url: string}> {
  const item = await getItem(database, team.id, itemId);
  if (item.status !== 'published') {
    throw createItemNotFoundError(itemId);
  }
  const segment = Buffer.from(JSON.stringify(choices)).toString('base64url');
  const {signedPath} = signPath(config.SECRET_KEY, `/previews/${itemId}/${user.id}/${segment}`);
  return {url: config.PUBLIC_URL + signedPath};
}
