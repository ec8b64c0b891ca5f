import {z} from 'zod';
import {createTextSchema, dateTimeSchema} from '../../http/validation.ts';
import {limits} from '../../limits.ts';

const followUpSchema = z
  .object({
    shareId: z.uuid().describe("The person's most engaged share"),
    recipientName: z.string().nullable(),
    itemTitle: z.string(),
    reason: z.string().describe('Such as "Watched 84%, opened twice"'),
    followUpItemId: z.uuid().nullable().describe('The script that the leader chose for the item'),
    lastOpenedAt: dateTimeSchema,
  })
  .meta({id: 'FollowUp'});

export const suggestionsSchema = z
  .object({
    favoriteItemIds: z.array(z.uuid()).describe('Most recently added first'),
    recentItemIds: z.array(z.uuid()).describe('Most recently shared first'),
    recentRecipientNames: z.array(z.string()).describe('Most recent first'),
    followUps: z.array(followUpSchema).describe('One row for each person, most engaged first'),
  })
  .meta({id: 'Suggestions'});

export const lastShareSchema = z
  .object({id: z.uuid(), recipientName: z.string(), createdAt: dateTimeSchema})
  .meta({id: 'LastShare'});

export const lastShareQuerySchema = z.object({
  recipientName: createTextSchema('The name', limits.nameLength),
});

export type FollowUp = z.output<typeof followUpSchema>;
export type LastShare = z.output<typeof lastShareSchema>;
export type Suggestions = z.output<typeof suggestionsSchema>;
