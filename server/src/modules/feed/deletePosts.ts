import {and, eq, type SQL} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {posts} from '../../db/schema/posts.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {MemberCaller} from '../../http/caller.ts';
import type {Publisher} from '../../realtime/publisher.ts';
import {getTeamRoom} from '../../realtime/rooms.ts';
import {deleteMedia} from '../media/service.ts';
import {runWithPermission} from '../teams/lockTeam.ts';
import {createPostNotFoundError} from './queries.ts';

interface DeletedPost {
  id: string;
  teamId: string;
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
    throw createPostNotFoundError(postId);
  }
  publishPostDeletions(publisher, deletedPosts);
}

/** For the operator, whatever the post's team. Idempotent. */
export async function removePost(
  {database, publisher}: Dependencies,
  postId: string,
): Promise<void> {
  const deletedPosts = await database.transaction(transaction =>
    deletePosts(transaction, eq(posts.id, postId)),
  );
  publishPostDeletions(publisher, deletedPosts);
}

/** A former leader's words and voice are personal data, so account deletion erases them. */
export function deleteAuthorPosts(transaction: Database, authorId: string): Promise<DeletedPost[]> {
  return deletePosts(transaction, eq(posts.authorId, authorId));
}
