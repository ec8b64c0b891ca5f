import {z} from 'zod';
import {createTextSchema, dateTimeSchema, idSchema} from '../../http/validation.ts';
import {limits} from '../../limits.ts';

export const EMPTY_POST_MESSAGE = 'Write something or record a voice note.';

const postTextSchema = createTextSchema('A post', limits.postTextLength).nullish();

export const postSchema = z
  .object({
    id: z.uuid(),
    authorId: z.uuid(),
    authorName: z.string(),
    authorPhotoPath: z.string().nullable(),
    isByFormerLeader: z.boolean(),
    text: z.string().nullable(),
    audioPath: z.string().nullable().describe('Exchange it for a URL at POST /media-urls'),
    audioSec: z.int().nullable(),
    waveform: z.array(z.number()).nullable().describe('Loudness over time, each from 0 to 1'),
    itemId: z.uuid().nullable().describe('The attached library item'),
    isPinned: z.boolean(),
    createdAt: dateTimeSchema,
    editedAt: dateTimeSchema.nullable(),
  })
  .meta({id: 'Post'});

export const newPostSchema = z
  .object({
    id: idSchema.describe('Chosen by the client, so that a retry replaces the same post'),
    text: postTextSchema,
    itemId: idSchema.nullish(),
    uploadId: idSchema.nullish().describe("The caller's finished voice_note upload"),
  })
  .refine(post => Boolean(post.text || post.uploadId), {
    error: EMPTY_POST_MESSAGE,
    path: ['text'],
  })
  .meta({id: 'NewPost'});

export const postUpdateSchema = z
  .object({text: postTextSchema, itemId: idSchema.nullish(), isPinned: z.boolean().optional()})
  .refine(update => Object.keys(update).length > 0, 'There is nothing to change.')
  .meta({id: 'PostUpdate'});

export const postListQuerySchema = z.object({cursor: z.string().max(100).optional()});

export const postPageSchema = z
  .object({
    posts: z.array(postSchema),
    nextCursor: z.string().nullable(),
    pinnedPost: z.union([postSchema, z.null()]).describe('Whichever page holds it'),
    seenUntil: dateTimeSchema.describe('Later posts by others are new to the caller'),
    viewerCounts: z
      .record(z.string(), z.int())
      .describe('By post ID. Empty without the permission publishPosts'),
  })
  .meta({id: 'PostPage'});

export const postDeletionSchema = z.object({postId: z.uuid()}).meta({id: 'PostDeletion'});

export type Post = z.output<typeof postSchema>;
export type NewPost = z.output<typeof newPostSchema>;
export type PostUpdate = z.output<typeof postUpdateSchema>;
export type PostPage = z.output<typeof postPageSchema>;
