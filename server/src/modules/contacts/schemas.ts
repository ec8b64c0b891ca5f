import {z} from 'zod';
import {chatSchema} from '../../chatLinks.ts';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateTimeSchema,
  dateTimeTextSchema,
  idSchema,
} from '../../http/validation.ts';
import {limits} from '../../limits.ts';

const DATE_MESSAGE = 'Choose a day for the reminder.';

/** Enough to tell people with one name apart. */
export const contactSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    label: z.string().nullable().describe('Never sent to anybody'),
    lastSharedAt: dateTimeTextSchema.nullable(),
    createdAt: dateTimeTextSchema,
  })
  .meta({id: 'ContactSummary'});

export const contactSchema = z
  .object({
    ...contactSummarySchema.shape,
    lastSharedAt: dateTimeSchema.nullable(),
    createdAt: dateTimeSchema,
    note: z.string().nullable(),
    reminderDate: z.iso.date().nullable(),
    chat: z.object({app: chatSchema.shape.app, handle: z.string(), url: z.string()}).nullable(),
  })
  .meta({id: 'Contact'});

const reminderDateSchema = z.iso
  .date(DATE_MESSAGE)
  .regex(/^2/, DATE_MESSAGE)
  .nullable()
  .describe("A day in the phone's time zone");

export const reminderChangeSchema = z.object({reminderDate: reminderDateSchema});

const contactFieldsSchema = z.object({
  name: createRequiredTextSchema('The name', limits.nameLength),
  label: createTextSchema('The label', limits.nameLength).nullish(),
  note: createTextSchema('The note', limits.contactNoteLength).nullish(),
  reminderDate: reminderDateSchema.optional(),
  chat: chatSchema.nullish(),
});

export const newContactSchema = contactFieldsSchema
  .extend({
    id: idSchema
      .optional()
      .describe('Chosen by the client, so that a retry saves the same contact'),
  })
  .meta({id: 'NewContact'});

export const contactChangeSchema = contactFieldsSchema.partial().meta({id: 'ContactChange'});

export const contactListQuerySchema = z.object({
  search: createTextSchema('The search', limits.nameLength)
    .optional()
    .describe('The start of a name or label, or of its last word; case and accents are ignored'),
  cursor: z.string().max(100).optional(),
});

export const contactPageSchema = z
  .object({contacts: z.array(contactSchema), nextCursor: z.string().nullable()})
  .meta({id: 'ContactPage'});

export const reminderSchema = z
  .object({
    contactId: z.uuid(),
    name: z.string(),
    label: z.string().nullable(),
    reminderDate: z.iso.date(),
  })
  .meta({id: 'Reminder'});

export type Contact = z.output<typeof contactSchema>;
export type ContactSummary = z.output<typeof contactSummarySchema>;
export type NewContact = z.output<typeof newContactSchema>;
export type ContactChange = z.output<typeof contactChangeSchema>;
export type ContactListQuery = z.output<typeof contactListQuerySchema>;
export type ContactPage = z.output<typeof contactPageSchema>;
export type Reminder = z.output<typeof reminderSchema>;
