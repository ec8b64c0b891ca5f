import {z} from 'zod';
import {idSchema} from '../../http/validation.ts';
import {emailSchema, userSchema} from '../users/schemas.ts';

export const codeRequestSchema = z.object({email: emailSchema}).meta({id: 'CodeRequest'});

export const codeVerificationSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .overwrite(code => code.replace(/[\s\p{Dash}]/gu, ''))
      .describe('Six digits. Spaces and dashes are ignored, and any other text is a wrong code'),
    attemptId: idSchema
      .optional()
      .describe('Random and secret. A retry with the same one returns the same session'),
  })
  .meta({id: 'CodeVerification'});

export const sessionSchema = z.object({token: z.string(), user: userSchema}).meta({id: 'Session'});

export type CodeVerification = z.output<typeof codeVerificationSchema>;
export type Session = z.output<typeof sessionSchema>;
