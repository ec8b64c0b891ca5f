import {z} from 'zod';
import {createTextSchema, dateTimeSchema, idSchema} from '../../http/validation.ts';
import {limits} from '../../limits.ts';

export const postSchema = z
  .object({
    id: z.uuid(),
    authorId: z.uuid(),
    authorName: z.string(),
    text: z.string().nullable(),
    audioPath: z.string().nullable().describe('Exchange it for a URL at POST /media-urls'),
    audioSec: z.int().nullable(),
    waveform: z.array(z.number()).nullable().describe('Loudness over time, each from 0 to 1'),
    createdAt: dateTimeSchema,
  })
  .meta({id: 'Post'});

export const newPostSchema = z
  .object({
    id: idSchema.describe('Chosen by the client, so that a retry returns the same post'),
    text: createTextSchema('A post', limits.postTextLength).nullish(),
    uploadId: idSchema.nullish().describe("The caller's finished voice_note upload"),
  })
  .refine(post => Boolean(post.text || post.uploadId), {
    error: 'Write something or record a voice note.',
    path: ['text'],
  })
  .meta({id: 'NewPost'});

export const postListQuerySchema = z.object({cursor: z.string().max(100).optional()});

export const postPageSchema = z
  .object({posts: z.array(postSchema), nextCursor: z.string().nullable()})
  .meta({id: 'PostPage'});

export const postDeletionSchema = z.object({postId: z.uuid()}).meta({id: 'PostDeletion'});

export type Post = z.output<typeof postSchema>;
export type NewPost = z.output<typeof newPostSchema>;
export type PostPage = z.output<typeof postPageSchema>;
