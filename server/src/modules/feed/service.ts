import {and, desc, eq, sql, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {users} from '../../db/schema/accounts.ts';
import {posts} from '../../db/schema/posts.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {filterByCursor, splitPage} from '../../http/cursor.ts';
import type {Publisher} from '../../realtime/publisher.ts';
import {getTeamRoom} from '../../realtime/rooms.ts';
import {claimVoiceNote, deleteMedia, getMediaPath} from '../media/service.ts';
import {runWithPermission} from '../teams/lockTeam.ts';
import type {NewPost, Post, PostPage} from './schemas.ts';

const PAGE_SIZE = 30;

interface DeletedPost {
  id: string;
  teamId: string;
}

/** Returns the team's posts that match `filter`, newest first. */
async function selectPosts(
  database: Database,
  teamId: string,
  filter: SQL | undefined,
  limit: number,
): Promise<Post[]> {
  const rows = await database
    .select({
      id: posts.id,
      authorId: posts.authorId,
      authorName: sql<string>`coalesce(${users.displayName}, 'Team leader')`,
      text: posts.text,
      audioKey: posts.audioKey,
      audioSec: posts.audioSec,
      waveform: posts.waveform,
      createdAt: posts.createdAt,
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(and(eq(posts.teamId, teamId), filter))
    .orderBy(desc(posts.createdAt), desc(posts.id))
    .limit(limit);
  return rows.map(({audioKey, ...post}) => ({
    ...post,
    audioPath: audioKey && getMediaPath(audioKey),
  }));
}

export async function listPosts(
  database: Database,
  teamId: string,
  cursor: string | undefined,
): Promise<PostPage> {
  const rows = await selectPosts(database, teamId, filterByCursor(posts, cursor), PAGE_SIZE + 1);
  const {page, nextCursor} = splitPage(rows, PAGE_SIZE);
  return {posts: page, nextCursor};
}

async function insertPost(
  transaction: Database,
  caller: MemberCaller,
  {id, text, uploadId}: NewPost,
): Promise<void> {
  const voiceNote = uploadId ? await claimVoiceNote(transaction, caller, uploadId) : undefined;
  await transaction
    .insert(posts)
    .values({
      id,
      teamId: caller.team.id,
      authorId: caller.user.id,
      text: text || null,
      ...voiceNote,
    })
    .onConflictDoNothing();
}

/** Creates and announces the post once: a repeated `input.id` returns the existing post. */
export async function createPost(
  {database, publisher}: Dependencies,
  caller: MemberCaller,
  input: NewPost,
): Promise<Post> {
  const teamId = caller.team.id;
  const hasInputId = eq(posts.id, input.id);
  // The team's lock serializes simultaneous retries, so only the first claims the upload.
  const {post, isNew} = await runWithPermission(
    database,
    caller,
    'publishPosts',
    async transaction => {
      const isUnusedId = (await transaction.$count(posts, hasInputId)) === 0;
      if (isUnusedId) {
        await insertPost(transaction, caller, input);
      }
      const [storedPost] = await selectPosts(transaction, teamId, hasInputId, 1);
      if (storedPost?.authorId !== caller.user.id) {
        throw new ApiError({
          status: 409,
          code: 'post_id_taken',
          title: "We couldn't post that. Please try again.",
          detail: `body.id ${input.id} belongs to a post of another user or team`,
        });
      }
      return {post: storedPost, isNew: isUnusedId};
    },
  );
  if (isNew) {
    publisher.publishEvent(getTeamRoom(teamId), 'feed:post', post);
  }
  return post;
}

/** Deletes the posts that match `filter` with their recordings, and returns them. */
async function deletePosts(transaction: Database, filter: SQL | undefined): Promise<DeletedPost[]> {
  const rows = await transaction
    .delete(posts)
    .where(filter)
    .returning({id: posts.id, teamId: posts.teamId, audioKey: posts.audioKey});
  for (const {audioKey} of rows) {
    if (audioKey) {
      await deleteMedia(transaction, audioKey);
    }
  }
  return rows;
}

export function publishPostDeletions(publisher: Publisher, deletedPosts: DeletedPost[]): void {
  for (const {id, teamId} of deletedPosts) {
    publisher.publishEvent(getTeamRoom(teamId), 'feed:deleted', {postId: id});
  }
}

export async function deletePost(
  {database, publisher}: Dependencies,
  caller: MemberCaller,
  postId: string,
): Promise<void> {
  const teamId = caller.team.id;
  const deletedPosts = await runWithPermission(database, caller, 'publishPosts', transaction =>
    deletePosts(transaction, and(eq(posts.teamId, teamId), eq(posts.id, postId))),
  );
  if (deletedPosts.length === 0) {
    throw new ApiError({
      status: 404,
      code: 'post_not_found',
      title: 'That post is no longer in the feed.',
      detail: `The team has no post with id ${postId}`,
    });
  }
  publishPostDeletions(publisher, deletedPosts);
}

/** A former leader's words and voice are personal data, so account deletion erases them. */
export function deleteAuthorPosts(transaction: Database, authorId: string): Promise<DeletedPost[]> {
  return deletePosts(transaction, eq(posts.authorId, authorId));
}
