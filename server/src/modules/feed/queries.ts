import {and, desc, eq, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {users} from '../../db/schema/accounts.ts';
import {posts} from '../../db/schema/posts.ts';
import {isActiveMembership, memberships} from '../../db/schema/teams.ts';
import {ApiError} from '../../http/ApiError.ts';
import {getPicturePath} from '../media/pictures.ts';
import {getMediaPath} from '../media/service.ts';
import type {Post} from './schemas.ts';

export function createPostNotFoundError(postId: string): ApiError {
  return new ApiError({
    status: 404,
    code: 'post_not_found',
    title: 'That post is no longer in the feed.',
    detail: `The team has no post with id ${postId}`,
  });
}

/** Returns the team's posts that match `filter`, newest first. */
export async function selectPosts(
  database: Database,
  teamId: string,
  filter: SQL | undefined,
  limit: number,
): Promise<Post[]> {
  const rows = await database
    .select({
      post: posts,
      authorName: sql<string>`coalesce(${users.displayName}, 'Team leader')`,
      authorPhotoKey: users.photoKey,
      authorRole: memberships.role,
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .leftJoin(
      memberships,
      and(eq(memberships.teamId, teamId), eq(memberships.userId, users.id), isActiveMembership),
    )
    .where(and(eq(posts.teamId, teamId), filter))
    .orderBy(desc(posts.createdAt), desc(posts.id))
    .limit(limit);
  // Socket events skip the response schema, so the row's other columns are left out here.
  return rows.map(({post, authorName, authorPhotoKey, authorRole}) => ({
    id: post.id,
    authorId: post.authorId,
    authorName,
    authorPhotoPath: getPicturePath(authorPhotoKey),
    isByFormerLeader: authorRole !== 'leader',
    text: post.text,
    audioPath: post.audioKey && getMediaPath(post.audioKey),
    audioSec: post.audioSec,
    waveform: post.waveform,
    itemId: post.itemId,
    isPinned: post.isPinned,
    createdAt: post.createdAt,
    editedAt: post.editedAt,
  }));
}

export async function getPost(database: Database, teamId: string, postId: string): Promise<Post> {
  const [post] = await selectPosts(database, teamId, eq(posts.id, postId), 1);
  if (!post) {
    throw createPostNotFoundError(postId);
  }
  return post;
}
