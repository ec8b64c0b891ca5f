import {z} from 'zod';
import {chatSchema} from '../../chatLinks.ts';
import {limits} from '../../limits.ts';

const EMAIL_MESSAGE = 'Enter an email address like you@example.com.';

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(limits.emailLength, EMAIL_MESSAGE)
  .regex(z.regexes.html5Email, EMAIL_MESSAGE)
  .refine(email => /@.+\./.test(email), EMAIL_MESSAGE);

export const userSchema = z
  .object({id: z.uuid(), email: z.string(), displayName: z.string().nullable()})
  .meta({id: 'User'});

export const contactMethodSchema = chatSchema.meta({id: 'ContactMethod'});

export const profileSchema = z
  .object({
    ...userSchema.shape,
    photoPath: z.string().nullable().describe('Needs no signed URL'),
    contactMethod: z.union([contactMethodSchema, z.null()]),
  })
  .meta({id: 'Profile'});
