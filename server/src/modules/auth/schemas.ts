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
  .includes('.', EMAIL_MESSAGE);

export const codeRequestSchema = z.object({email: emailSchema}).meta({id: 'CodeRequest'});

export const codeVerificationSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .max(32)
      .overwrite(code => code.replace(/[\s-]/g, ''))
      .regex(/^\d{6}$/, 'Enter the six digits from the email.'),
  })
  .meta({id: 'CodeVerification'});

export const sessionSchema = z.object({token: z.string(), user: userSchema}).meta({id: 'Session'});

export type Session = z.output<typeof sessionSchema>;
