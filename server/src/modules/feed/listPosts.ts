import {sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {posts} from '../../db/schema/posts.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {filterByCursor, splitPage} from '../../http/cursor.ts';
import {selectPosts} from './queries.ts';
import type {PostPage} from './schemas.ts';
import {countViewers, getSeenUntil} from './views.ts';

const PAGE_SIZE = 30;

export async function listPosts(
  database: Database,
  caller: MemberCaller,
  cursor: string | undefined,
): Promise<PostPage> {
  const teamId = caller.team.id;
  const rows = await selectPosts(database, teamId, filterByCursor(posts, cursor), PAGE_SIZE + 1);
  const {page, nextCursor} = splitPage(rows, PAGE_SIZE);
  const pinnedPosts = await selectPosts(database, teamId, sql`${posts.isPinned}`, 1);
  return {
    posts: page,
    nextCursor,
    pinnedPost: pinnedPosts[0] ?? null,
    seenUntil: await getSeenUntil(database, caller),
    viewerCounts: caller.permissions.includes('publishPosts')
      ? await countViewers(database, teamId, [...pinnedPosts, ...page])
      : {},
  };
}
