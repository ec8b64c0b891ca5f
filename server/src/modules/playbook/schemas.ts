import {z} from 'zod';
import {idSchema} from '../../http/validation.ts';
import {limits} from '../../limits.ts';

const playbookStepSchema = z
  .object({
    kind: z.enum(['item', 'links', 'keyboard', 'share']),
    itemId: z.uuid().nullable().describe('Null unless kind is item'),
    isDone: z.boolean(),
  })
  .meta({id: 'PlaybookStep'});

export const playbookSchema = z
  .object({
    steps: z.array(playbookStepSchema).describe("The leader's items, then the member's set-up"),
    ownerName: z.string().nullable(),
    isShownOnHome: z.boolean().describe('True for a new member with steps left'),
  })
  .meta({id: 'Playbook'});

export const playbookItemsSchema = z.object({
  itemIds: z
    .array(idSchema)
    .max(limits.playbookItems, `Start here can have at most ${limits.playbookItems} items.`)
    .refine(ids => new Set(ids).size === ids.length, 'An item can be in Start here only once.'),
});

export const progressUpdateSchema = z
  .object({
    openedItemId: idSchema,
    hasKeyboard: z.literal(true),
    isOnboarded: z.literal(true).describe('Hides the checklist from Home'),
  })
  .partial()
  .refine(update => Object.keys(update).length > 0, 'There is nothing to change.')
  .meta({id: 'PlaybookProgressUpdate'});

export type Playbook = z.output<typeof playbookSchema>;
export type PlaybookStep = z.output<typeof playbookStepSchema>;
export type ProgressUpdate = z.output<typeof progressUpdateSchema>;
