import {z} from 'zod';
import {memberFieldKind} from '../../db/schema/memberFields.ts';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  refuseLineBreaks,
} from '../../http/validation.ts';
import {limits} from '../../limits.ts';

const memberFieldKindSchema = z.enum(memberFieldKind.enumValues).meta({id: 'MemberFieldKind'});

export const memberFieldSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    kind: memberFieldKindSchema,
    placeholder: z
      .string()
      .describe('Such as `{shop_link}`. Renaming the field does not change it'),
    value: z.string().nullable().describe("The caller's own value"),
  })
  .meta({id: 'MemberField'});

const nameSchema = refuseLineBreaks(
  'The name',
  createRequiredTextSchema('The name', limits.memberFieldNameLength),
);

export const newMemberFieldSchema = z
  .object({
    id: idSchema.optional().describe('Makes a retry return the same field'),
    name: nameSchema,
    kind: memberFieldKindSchema,
  })
  .meta({id: 'NewMemberField'});

export const memberFieldUpdateSchema = z.object({name: nameSchema}).meta({id: 'MemberFieldUpdate'});

export const memberFieldValueSchema = z
  .object({
    value: refuseLineBreaks('This', createTextSchema('This', limits.urlLength))
      .nullable()
      .describe('Empty clears the value'),
  })
  .meta({id: 'MemberFieldValue'});

export type MemberField = z.output<typeof memberFieldSchema>;
export type NewMemberField = z.output<typeof newMemberFieldSchema>;
