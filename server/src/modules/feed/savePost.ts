import {and, eq, ne} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {items} from '../../db/schema/library.ts';
import {posts, type PostRow} from '../../db/schema/posts.ts';
import type {Dependencies} from '../../dependencies.ts';
import {ApiError} from '../../http/ApiError.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {getTeamRoom} from '../../realtime/rooms.ts';
import {createItemNotFoundError} from '../library/errors.ts';
import {getOutputKey} from '../media/keys.ts';
import {claimVoiceNote, deleteMedia} from '../media/service.ts';
import {sendPostMessage} from '../notifications/postMessages.ts';
import {runWithPermission} from '../teams/lockTeam.ts';
import {getPost} from './queries.ts';
import {EMPTY_POST_MESSAGE, type NewPost, type Post, type PostUpdate} from './schemas.ts';

type VoiceNoteColumns = Pick<PostRow, 'audioKey' | 'audioSec' | 'waveform'>;

const NO_VOICE_NOTE: VoiceNoteColumns = {audioKey: null, audioSec: null, waveform: null};

async function assertItemIsPublished(
  database: Database,
  teamId: string,
  itemId: string | null | undefined,
): Promise<void> {
  if (!itemId) {
    return;
  }
  const filter = and(eq(items.teamId, teamId), eq(items.id, itemId), eq(items.status, 'published'));
  if ((await database.$count(items, filter)) === 0) {
    throw createItemNotFoundError(itemId);
  }
}

/** Undefined if `storedPost` has the recording of `uploadId` already, or neither has one. */
async function replaceVoiceNote(
  transaction: Database,
  caller: MemberCaller,
  storedPost: PostRow | undefined,
  uploadId: NewPost['uploadId'],
): Promise<VoiceNoteColumns | undefined> {
  const storedKey = storedPost?.audioKey ?? null;
  const key = uploadId ? getOutputKey({teamId: caller.team.id, id: uploadId}, 'audio.m4a') : null;
  if (key === storedKey) {
    return undefined;
  }
  if (storedKey) {
    await deleteMedia(transaction, storedKey);
  }
  return uploadId ? claimVoiceNote(transaction, caller, uploadId) : NO_VOICE_NOTE;
}

function createPostIdTakenError(postId: string): ApiError {
  return new ApiError({
    status: 409,
    code: 'post_id_taken',
    title: "We couldn't post that. Please try again.",
    detail: `body.id ${postId} belongs to a post of another user or team`,
  });
}

/** The team's lock serializes simultaneous retries, so only the first claims the upload. */
async function writePost(
  transaction: Database,
  caller: MemberCaller,
  input: NewPost,
): Promise<{post: Post; isNew: boolean}> {
  const {id} = input;
  const owner = {teamId: caller.team.id, authorId: caller.user.id};
  const [storedPost] = await transaction.select().from(posts).where(eq(posts.id, id));
  if (
    storedPost &&
    (storedPost.teamId !== owner.teamId || storedPost.authorId !== owner.authorId)
  ) {
    throw createPostIdTakenError(id);
  }
  await assertItemIsPublished(transaction, owner.teamId, input.itemId);
  const content = {
    text: input.text || null,
    itemId: input.itemId ?? null,
    ...(await replaceVoiceNote(transaction, caller, storedPost, input.uploadId)),
  };
  if (storedPost) {
    await transaction.update(posts).set(content).where(eq(posts.id, id));
  } else {
    await transaction
      .insert(posts)
      .values({id, ...owner, ...content})
      .onConflictDoNothing();
  }
  return {post: await getPost(transaction, owner.teamId, id), isNew: !storedPost};
}

/**
 * Creates and announces the post once. A repeated `input.id` replaces that post's content, because
 * the author may have edited it after a reply was lost.
 */
export async function createPost(
  dependencies: Dependencies,
  caller: MemberCaller,
  input: NewPost,
): Promise<Post> {
  const {database, publisher} = dependencies;
  const {post, isNew} = await runWithPermission(database, caller, 'publishPosts', transaction =>
    writePost(transaction, caller, input),
  );
  publisher.publishEvent(getTeamRoom(caller.team.id), isNew ? 'feed:post' : 'feed:updated', post);
  if (isNew) {
    sendPostMessage(dependencies, caller.team.id, post);
  }
  return post;
}

/** Pinning a post unpins the team's other one. An edit notifies nobody. */
export async function updatePost(
  {database, publisher}: Dependencies,
  caller: MemberCaller,
  postId: string,
  update: PostUpdate,
): Promise<Post> {
  const teamId = caller.team.id;
  const post = await runWithPermission(database, caller, 'publishPosts', async transaction => {
    const storedPost = await getPost(transaction, teamId, postId);
    const text = update.text === undefined ? storedPost.text : update.text || null;
    if (text === null && storedPost.audioPath === null) {
      throw new ApiError({
        status: 400,
        code: 'invalid_input',
        title: EMPTY_POST_MESSAGE,
        detail: `body.text is empty, and post ${postId} has no voice note`,
        fieldErrors: [{field: 'text', message: EMPTY_POST_MESSAGE}],
      });
    }
    await assertItemIsPublished(transaction, teamId, update.itemId);
    if (update.isPinned) {
      await transaction
        .update(posts)
        .set({isPinned: false})
        .where(and(eq(posts.teamId, teamId), eq(posts.isPinned, true), ne(posts.id, postId)));
    }
    const editedAt = text === storedPost.text ? storedPost.editedAt : new Date();
    await transaction
      .update(posts)
      .set({...update, text, editedAt})
      .where(eq(posts.id, postId));
    return getPost(transaction, teamId, postId);
  });
  publisher.publishEvent(getTeamRoom(teamId), 'feed:updated', post);
  return post;
}
