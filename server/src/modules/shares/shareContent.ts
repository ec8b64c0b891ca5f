import type {Database} from '../../db/client.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {createItemNotFoundError} from '../library/errors.ts';
import {createTeamOnlyError} from '../library/teamOnly.ts';
import {assertMemberFieldsFilled} from '../memberFields/values.ts';
import {createVersionNotFoundError} from './errors.ts';
import {listContents} from './itemContents.ts';
import type {ShareContent} from './presentShare.ts';
import type {NewShare} from './schemas.ts';

/** The published item with the version that `input` names, or else its first. */
export async function getShareContent(
  database: Database,
  caller: MemberCaller,
  {itemId, versionId}: NewShare,
): Promise<ShareContent> {
  const contents = await listContents(database, caller.team, itemId);
  if (contents[0]?.isTeamOnly) {
    throw createTeamOnlyError(itemId);
  }
  const content = versionId ? contents.find(row => row.versionId === versionId) : contents[0];
  if (content) {
    const {item, body, linkUrl, guideBody} = content;
    const title = item.recipientTitle ?? item.title;
    await assertMemberFieldsFilled(database, caller, [title, body, linkUrl, guideBody]);
    return content;
  }
  throw versionId && contents.length > 0
    ? createVersionNotFoundError(itemId, versionId)
    : createItemNotFoundError(itemId);
}
