import {z} from 'zod';
import {createRequiredTextSchema, createTextSchema, idSchema} from '../../http/validation.ts';
import {languages} from '../../languages.ts';
import {limits} from '../../limits.ts';
import {teamColorNames} from '../../teamColors.ts';

const colorNameSchema = z.enum(teamColorNames).meta({id: 'TeamColorName'});

export const buttonInputSchema = z
  .object({
    id: idSchema.optional().describe('Chosen by the client, so that a retry adds no second button'),
    label: createRequiredTextSchema('The label', limits.buttonLabelLength),
    labels: z
      .partialRecord(z.enum(languages), createTextSchema('The label', limits.buttonLabelLength))
      .optional()
      .describe('By language. A page whose language has none shows `label`'),
    url: createRequiredTextSchema('The link', limits.urlLength).describe('May hold placeholders'),
  })
  .meta({id: 'PageButtonInput'});

export const buttonSchema = z
  .object({
    id: z.uuid(),
    label: z.string(),
    labels: z.partialRecord(z.enum(languages), z.string()),
    url: z.string(),
  })
  .meta({id: 'PageButton'});

export const BUTTON_LIMIT_MESSAGE = `A page can have at most ${limits.buttonsPerPage} buttons.`;

export const itemButtonsSchema = z
  .array(buttonInputSchema)
  .max(limits.buttonsPerPage, BUTTON_LIMIT_MESSAGE)
  .refine(
    buttons => new Set(buttons.map((button, index) => button.id ?? index)).size === buttons.length,
    'Each button needs its own ID.',
  );

export const teamPageSchema = z
  .object({
    color: colorNameSchema,
    colorChoices: z.array(z.object({name: colorNameSchema, primary: z.string(), tint: z.string()})),
    logoPath: z.string().nullable(),
    isInterestEnabled: z.boolean(),
    buttons: z.array(buttonSchema).describe('For every item that does not choose its own'),
  })
  .meta({id: 'TeamPage'});

export const teamPageUpdateSchema = z
  .object({color: colorNameSchema, isInterestEnabled: z.boolean()})
  .partial()
  .refine(update => Object.keys(update).length > 0, 'There is nothing to change.')
  .meta({id: 'TeamPageUpdate'});

export type ButtonInput = z.output<typeof buttonInputSchema>;
export type TeamPage = z.output<typeof teamPageSchema>;
