import {and, asc, eq, sql} from 'drizzle-orm';
import {LRUCache} from 'lru-cache';
import type {Database} from '../../db/client.ts';
import {definePreparedQuery} from '../../db/definePreparedQuery.ts';
import {items, versions} from '../../db/schema/library.ts';
import type {TeamRow} from '../../db/schema/teams.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {createItemNotFoundError} from '../library/errors.ts';
import {createTeamOnlyError} from '../library/teamOnly.ts';
import {assertMemberFieldsFilled} from '../memberFields/values.ts';
import {createVersionNotFoundError} from './errors.ts';
import type {SelectedShare} from './presentShare.ts';
import {sharedItemColumns} from './queries.ts';
import type {NewShare} from './schemas.ts';

const {placeholder} = sql;

export type ShareContent = Pick<SelectedShare, 'item' | 'versionId' | 'body'>;

const getContentQuery = definePreparedQuery(database =>
  database
    .select({
      item: sharedItemColumns,
      isTeamOnly: items.isTeamOnly,
      linkUrl: items.url,
      guideBody: items.guideBody,
      versionId: versions.id,
      body: versions.body,
    })
    .from(items)
    .leftJoin(versions, eq(versions.itemId, items.id))
    .where(
      and(
        eq(items.id, placeholder('itemId')),
        eq(items.teamId, placeholder('teamId')),
        eq(items.status, 'published'),
      ),
    )
    .orderBy(asc(versions.sortIndex))
    .prepare('list_share_contents'),
);

const MAX_CACHED_CHARACTER_COUNT = 16_000_000;

type ContentRows = Awaited<ReturnType<ReturnType<typeof getContentQuery>['execute']>>;

const contentCache = new LRUCache<string, ContentRows>({
  maxSize: MAX_CACHED_CHARACTER_COUNT,
  sizeCalculation: rows => JSON.stringify(rows).length,
});

/** One row for each version. `team` comes from the request's access check, so an edit applies at once. */
async function listContents(
  database: Database,
  team: TeamRow,
  itemId: string,
): Promise<ContentRows> {
  const key = `${team.id} ${team.libraryRevision} ${itemId}`;
  const cachedRows = contentCache.get(key);
  if (cachedRows) {
    return cachedRows;
  }
  const rows = await getContentQuery(database).execute({teamId: team.id, itemId});
  contentCache.set(key, rows);
  return rows;
}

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
