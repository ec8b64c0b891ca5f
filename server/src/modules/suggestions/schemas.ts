import {z} from 'zod';
import {createTextSchema, dateTimeSchema, idSchema} from '../../http/validation.ts';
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

const versionResultSchema = z
  .object({
    versionId: z.uuid(),
    label: z.string(),
    shareCount: z.int(),
    openedCount: z.int().describe('Shares that were opened at least once'),
    conversionCount: z.int(),
    isBest: z.boolean(),
  })
  .meta({id: 'VersionResult'});

export const itemResultsSchema = z
  .object({versions: z.array(versionResultSchema)})
  .meta({id: 'ItemResults'});

export const lastShareSchema = z
  .object({id: z.uuid(), recipientName: z.string(), createdAt: dateTimeSchema})
  .meta({id: 'LastShare'});

export const lastShareQuerySchema = z.object({
  recipientName: createTextSchema('The name', limits.nameLength),
});

export const favoriteParamsSchema = z.object({itemId: idSchema});

export type FollowUp = z.output<typeof followUpSchema>;
export type ItemResults = z.output<typeof itemResultsSchema>;
export type LastShare = z.output<typeof lastShareSchema>;
export type Suggestions = z.output<typeof suggestionsSchema>;
export type VersionResult = z.output<typeof versionResultSchema>;
