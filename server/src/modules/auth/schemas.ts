import {z} from 'zod';
import {limits} from '../../limits.ts';
import {userSchema} from '../accounts/schemas.ts';

const EMAIL_MESSAGE = 'Enter an email address like you@example.com.';

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(limits.emailLength, EMAIL_MESSAGE)
  .regex(z.regexes.html5Email, EMAIL_MESSAGE)
  .refine(email => /@.+\./.test(email), EMAIL_MESSAGE);

export const codeRequestSchema = z.object({email: emailSchema}).meta({id: 'CodeRequest'});

export const codeVerificationSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .overwrite(code => code.replace(/[\s\p{Dash}]/gu, ''))
      .describe('Six digits. Spaces and dashes are ignored, and any other text is a wrong code'),
  })
  .meta({id: 'CodeVerification'});

export const sessionSchema = z.object({token: z.string(), user: userSchema}).meta({id: 'Session'});

export type Session = z.output<typeof sessionSchema>;
