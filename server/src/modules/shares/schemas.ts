import {z} from 'zod';
import {shareChannel} from '../../db/schema/shares.ts';
import {createTextSchema, dateTimeSchema, idSchema} from '../../http/validation.ts';
import {limits} from '../../limits.ts';
import {itemTypeSchema} from '../library/schemas.ts';

const channelSchema = z.enum(shareChannel.enumValues).meta({id: 'ShareChannel'});

/** The fields of a share that a recipient's open or playback changes. */
export const shareProgressSchema = z
  .object({
    id: z.uuid(),
    status: z.enum(['sent', 'opened', 'watched']),
    needsFollowUp: z.boolean(),
    openCount: z.int(),
    maxWatchPct: z.int(),
    firstOpenedAt: dateTimeSchema.nullable(),
    lastOpenedAt: dateTimeSchema.nullable(),
  })
  .meta({id: 'ShareProgress'});

export const shareSchema = z
  .object({
    ...shareProgressSchema.shape,
    itemId: z.uuid().nullable().describe('Null once the item is deleted'),
    versionId: z.uuid().nullable(),
    item: z
      .object({title: z.string(), type: itemTypeSchema, durationSec: z.int().nullable()})
      .nullable(),
    slug: z.string(),
    url: z.string(),
    text: z.string().describe('The message to send: the personalized body and the link'),
    recipientName: z.string().nullable(),
    channel: channelSchema,
    createdAt: dateTimeSchema,
    followedUpAt: dateTimeSchema.nullable(),
    convertedAt: dateTimeSchema.nullable(),
  })
  .meta({id: 'Share'});

export const newShareSchema = z
  .object({
    id: idSchema.describe('Chosen by the client, so that a retry returns the same share'),
    itemId: idSchema,
    versionId: idSchema.nullish().describe("Defaults to the item's first version"),
    recipientName: createTextSchema('The name', limits.nameLength).nullish(),
    channel: channelSchema,
  })
  .meta({id: 'NewShare'});

export const shareListQuerySchema = z.object({
  filter: z.enum(['all', 'opened', 'needs_follow_up']).default('all'),
  cursor: z.string().max(100).optional(),
});

export const sharePageSchema = z
  .object({shares: z.array(shareSchema), nextCursor: z.string().nullable()})
  .meta({id: 'SharePage'});

export type Share = z.output<typeof shareSchema>;
export type ShareProgress = z.output<typeof shareProgressSchema>;
export type NewShare = z.output<typeof newShareSchema>;
export type ShareListQuery = z.output<typeof shareListQuerySchema>;
export type SharePage = z.output<typeof sharePageSchema>;
