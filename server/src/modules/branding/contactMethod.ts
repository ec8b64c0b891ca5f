import {z} from 'zod';
import type {ContactMethod} from '../../db/schema/accounts.ts';
import {parseInput} from '../../http/validation.ts';
import {emailSchema} from '../users/schemas.ts';

/** Contacts apps add spaces, dashes, brackets and invisible direction marks. */
function normalizePhoneNumber(text: string): string {
  return text.replace(/[\s().\p{Dash}\p{Cf}]/gu, '').replace(/^00/, '+');
}

const phoneNumberSchema = z
  .string()
  .overwrite(normalizePhoneNumber)
  .regex(/^\+[1-9]\d{6,14}$/, 'Enter the number with its country code, like +1 415 555 0132.');

const addressSchemas: Record<ContactMethod['kind'], z.ZodString> = {
  whatsapp: phoneNumberSchema,
  sms: phoneNumberSchema,
  instagram: z
    .string()
    .overwrite(text =>
      text.replace(/^@|^(https?:\/\/)?(www\.)?instagram\.com\/|\/?\?.*$|\/$/gi, ''),
    )
    .regex(/^(?!\.)[\w.]{1,30}$/, 'Enter your Instagram username, like @maya.rivera.'),
  email: emailSchema,
};

/** Returns `input` with its address as a link needs it, or throws a 400 for the field `address`. */
export function normalizeContactMethod(input: ContactMethod): ContactMethod {
  const {address} = parseInput(z.object({address: addressSchemas[input.kind]}), input, 'body');
  return {kind: input.kind, address};
}
