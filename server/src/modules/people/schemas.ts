import {z} from 'zod';
import {dateTimeSchema, idSchema} from '../../http/validation.ts';
import {contactSchema, contactSummarySchema} from '../contacts/schemas.ts';

const timelineEntrySchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(['sent', 'opened', 'watched', 'read', 'clicked', 'followed_up', 'converted']),
    shareId: z.uuid(),
    title: z.string().describe('Such as "Read 9 of 12 pages"'),
    subtitle: z.string().nullable(),
    createdAt: dateTimeSchema,
  })
  .meta({id: 'TimelineEntry'});

export const timelinePageSchema = z
  .object({
    timeline: z.array(timelineEntrySchema).describe('Newest first'),
    nextCursor: z.string().nullable(),
  })
  .meta({id: 'TimelinePage'});

export const contactDetailSchema = z
  .object({
    ...contactSchema.shape,
    ...timelinePageSchema.shape,
    shareCount: z.int(),
    namesakes: z.array(contactSummarySchema).describe('Other contacts with the same name'),
    followUpShareId: z.uuid().nullable().describe('The share that a follow-up would answer'),
    itemId: z.uuid().nullable().describe("That share's item"),
    followUpItemId: z.uuid().nullable().describe("That share's follow-up script"),
  })
  .meta({id: 'ContactDetail'});

export const timelineQuerySchema = z.object({cursor: z.string().max(100).optional()});

export const contactMergeSchema = z
  .object({sourceContactId: idSchema.describe('The duplicate, which is deleted')})
  .meta({id: 'ContactMerge'});

export type TimelineEntry = z.output<typeof timelineEntrySchema>;
export type TimelinePage = z.output<typeof timelinePageSchema>;
export type ContactDetail = z.output<typeof contactDetailSchema>;
