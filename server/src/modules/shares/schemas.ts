import {z} from 'zod';
import {timeZoneSchema} from '../../calendar.ts';
import {clickKind} from '../../db/schema/clicks.ts';
import {shareChannel, userAgentClass} from '../../db/schema/shares.ts';
import {
  createTextSchema,
  dateTimeSchema,
  dateTimeTextSchema,
  idSchema,
} from '../../http/validation.ts';
import {limits} from '../../limits.ts';
import {itemTypeSchema} from '../library/schemas.ts';

const channelSchema = z.enum(shareChannel.enumValues).meta({id: 'ShareChannel'});

const recipientNameSchema = createTextSchema('The name', limits.nameLength);

/** The fields of a share that a recipient's open or playback changes. */
export const shareProgressSchema = z
  .object({
    id: z.uuid(),
    status: z.enum(['sent', 'opened', 'watched']),
    needsFollowUp: z.boolean(),
    openCount: z.int(),
    maxWatchPct: z.int(),
    viewedPageCount: z.int().describe('The distinct pages of a PDF that were read'),
    pageCount: z
      .int()
      .nullable()
      .describe("Of the PDF that was read. Until then, a share has its item's, and an event null"),
    firstOpenedAt: dateTimeTextSchema.nullable(),
    lastOpenedAt: dateTimeTextSchema.nullable(),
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
    contactId: z.uuid().nullable().describe('Null for a share without a name'),
    recipientName: z.string().nullable(),
    channel: channelSchema,
    isSent: z.boolean(),
    createdAt: dateTimeTextSchema,
    followedUpAt: dateTimeTextSchema.nullable(),
    convertedAt: dateTimeTextSchema.nullable(),
  })
  .meta({id: 'Share'});

const openEventSchema = z
  .object({
    id: z.uuid(),
    openedAt: dateTimeSchema,
    userAgentClass: z.enum(userAgentClass.enumValues),
    watchPct: z.int().nullable(),
    viewedPageCount: z.int().nullable(),
  })
  .meta({id: 'OpenEvent'});

const clickSchema = z
  .object({kind: z.enum(clickKind.enumValues), label: z.string(), clickedAt: dateTimeSchema})
  .meta({id: 'Click'});

export const shareDetailSchema = z
  .object({
    ...shareSchema.shape,
    events: z.array(openEventSchema).describe('The latest 50 human opens, newest first'),
    clicks: z.array(clickSchema).describe('The first tap on each button, newest first'),
  })
  .meta({id: 'ShareDetail'});

export const newShareSchema = z
  .object({
    id: idSchema.describe('Chosen by the client, so that a retry returns the same share'),
    itemId: idSchema,
    versionId: idSchema.nullish().describe("Defaults to the item's first version"),
    contactId: idSchema
      .nullish()
      .describe('With `recipientName`, an ID that is not in use becomes that of a new contact'),
    recipientName: recipientNameSchema
      .nullish()
      .describe("Defaults to the contact's name. Without `contactId`, it creates a contact"),
    channel: channelSchema,
    isSent: z
      .boolean()
      .optional()
      .describe('False only reserves the link: nothing counts until `PUT /shares/{id}/sent`'),
    followUpShareId: idSchema.nullish().describe("The caller's share to mark as followed up"),
    isFollowUp: z.boolean().optional().describe('Follows up `contactId` without naming a share'),
  })
  .meta({id: 'NewShare'});

export const shareChangeSchema = z
  .object({
    contactId: idSchema.optional().describe('Moves the share to this contact'),
    recipientName: recipientNameSchema.nullish().describe('Moves it to a new contact, or to none'),
  })
  .refine(change => change.contactId || change.recipientName !== undefined, {
    path: ['recipientName'],
    error: 'The name is required.',
  })
  .meta({id: 'ShareChange'});

export const openEventParamsSchema = z.object({id: idSchema, eventId: idSchema});

export const conversionQuerySchema = z.object({timeZone: timeZoneSchema});

export const shareListQuerySchema = z.object({
  filter: z.enum(['all', 'opened', 'needs_follow_up']).default('all'),
  search: createTextSchema('The search', limits.nameLength)
    .optional()
    .describe("Part of the recipient's name; case and accents are ignored"),
  cursor: z.string().max(100).optional(),
});

export const sharePageSchema = z
  .object({shares: z.array(shareSchema), nextCursor: z.string().nullable()})
  .meta({id: 'SharePage'});

export const shareSummarySchema = z
  .object({
    recentOpens: z.array(shareSchema).describe('The most recently opened shares, latest first'),
    needsFollowUpCount: z.int().describe('Counting stops at 100'),
  })
  .meta({id: 'ShareSummary'});

export type Share = z.output<typeof shareSchema>;
export type ShareDetail = z.output<typeof shareDetailSchema>;
export type ShareSummary = z.output<typeof shareSummarySchema>;
export type ShareProgress = z.output<typeof shareProgressSchema>;
export type NewShare = z.output<typeof newShareSchema>;
export type ShareChange = z.output<typeof shareChangeSchema>;
export type ShareListQuery = z.output<typeof shareListQuerySchema>;
export type SharePage = z.output<typeof sharePageSchema>;
