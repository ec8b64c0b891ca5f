import {z} from 'zod';
import {timeZoneSchema} from '../../calendar.ts';
import {createTextSchema, dateTimeSchema, idSchema} from '../../http/validation.ts';
import {limits} from '../../limits.ts';
import {contactSummarySchema} from '../contacts/schemas.ts';

const followUpSchema = z
  .object({
    kind: z.enum(['clicked', 'reminder', 'opened', 'unopened']),
    contactId: z.uuid().nullable().describe('Null for a share without a name'),
    shareId: z.uuid().nullable().describe('The share to follow up; null if the contact has none'),
    recipientName: z.string().nullable(),
    label: z.string().nullable(),
    itemId: z.uuid().nullable(),
    itemTitle: z.string(),
    reason: z.string().describe('Such as "Watched 84%, opened twice"'),
    followUpItemId: z.uuid().nullable().describe("The item's script, or the team's default"),
    lastOpenedAt: dateTimeSchema.nullable(),
    clickedAt: dateTimeSchema.nullable(),
    dueDate: z.iso.date().nullable().describe("The contact's reminder, if it is due"),
  })
  .meta({id: 'FollowUp'});

export const suggestionsSchema = z
  .object({
    favoriteItemIds: z.array(z.uuid()).describe('Most recently added first'),
    recentItemIds: z.array(z.uuid()).describe('Most recently shared first'),
    recentRecipientNames: z.array(z.string()).describe('Most recent first'),
    recentContacts: z
      .array(contactSummarySchema)
      .describe('The 200 most recently sent to or added'),
    followUps: z.array(followUpSchema).describe('One row for each person, in the order of `kind`'),
  })
  .meta({id: 'Suggestions'});

export const lastShareSchema = z
  .object({id: z.uuid(), recipientName: z.string(), createdAt: dateTimeSchema})
  .meta({id: 'LastShare'});

export const lastShareQuerySchema = z.object({
  contactId: idSchema.optional(),
  recipientName: createTextSchema('The name', limits.nameLength).optional(),
});

export const suggestionsQuerySchema = z.object({timeZone: timeZoneSchema.optional()});

export type FollowUp = z.output<typeof followUpSchema>;
export type LastShare = z.output<typeof lastShareSchema>;
export type LastShareQuery = z.output<typeof lastShareQuerySchema>;
