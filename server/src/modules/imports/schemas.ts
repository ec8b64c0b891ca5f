import {z} from 'zod';
import {createTextSchema} from '../../http/validation.ts';
import {limits} from '../../limits.ts';
import {itemTypeSchema} from '../library/schemas.ts';
import {languageSchema} from '../teams/schemas.ts';
import {columns} from './columns.ts';

export const importBodySchema = z
  .instanceof(Buffer, {error: 'Choose a file or paste some cells.'})
  .meta({type: 'string', format: 'binary', description: 'CSV, TSV or notes in UTF-8, or XLSX'});

const columnRoleSchema = z.enum([...columns, 'ignore']).meta({id: 'ColumnRole'});
const layoutSchema = z
  .enum(['table', 'notes'])
  .meta({id: 'ImportLayout', description: 'Notes are scripts that blank lines separate'});

function hasNoRepeatedRole(roles: string[]): boolean {
  const singleRoles = roles.filter(role => role !== 'message' && role !== 'ignore');
  return new Set(singleRoles).size === singleRoles.length;
}

export const importQuerySchema = z.object({
  layout: layoutSchema.optional(),
  columns: z
    .string()
    .transform(text => text.split(','))
    .pipe(
      z
        .array(columnRoleSchema)
        .refine(hasNoRepeatedRole, 'Only messages can be in several columns.'),
    )
    .optional()
    .describe("Each column's role, separated by commas, as in `title,ignore,message`"),
  hasHeader: z
    .enum(['true', 'false'])
    .transform(text => text === 'true')
    .optional(),
  categoryName: createTextSchema('The category name', limits.categoryNameLength)
    .optional()
    .describe('For the rows without a category. An existing or a new one'),
});

export const starterQuerySchema = z.object({
  language: z.enum(['en', 'es']).optional().describe("Defaults to the team's, or else English"),
});

const importMappingSchema = z
  .object({
    layout: layoutSchema,
    needsConfirmation: z
      .boolean()
      .describe('`columns` is a suggestion. Nothing is read until the query has it'),
    hasHeader: z.boolean(),
    columns: z.array(columnRoleSchema),
    categoryName: z.string().nullable().describe('Of the rows without a category'),
    sampleRows: z.array(z.array(z.string())).describe('The first rows, the header included'),
  })
  .meta({id: 'ImportMapping'});

const rowLocationSchema = z.object({
  sheetName: z.string().nullable().describe('Null unless several sheets are imported'),
  rowNumber: z.int(),
});

const importItemSchema = z
  .object({
    ...rowLocationSchema.shape,
    status: z
      .enum(['new', 'extended', 'existing'])
      .describe('`extended` is an existing item that gains versions'),
    category: z.string(),
    title: z.string(),
    type: itemTypeSchema,
    recipientTitle: z.string().nullable(),
    url: z.string().nullable(),
    guideBody: z.string().nullable(),
    versions: z.array(
      z.object({
        label: z.string(),
        body: z.string(),
        language: languageSchema.optional(),
        isNew: z.boolean(),
      }),
    ),
  })
  .meta({id: 'ImportItem'});

const rowProblemSchema = rowLocationSchema.extend({message: z.string()}).meta({id: 'RowProblem'});

export const importPreviewSchema = z
  .object({
    items: z.array(importItemSchema),
    newCategoryNames: z.array(z.string()),
    validationErrors: z.array(rowProblemSchema).describe('An import skips the items of these rows'),
    mapping: importMappingSchema,
    skippedSheetNames: z.array(z.string()).describe('Sheets with content but unknown columns'),
  })
  .meta({id: 'ImportPreview'});

export const importResultSchema = z
  .object({addedCategoryCount: z.int(), addedItemCount: z.int(), extendedItemCount: z.int()})
  .meta({id: 'ImportResult'});

export type ColumnRole = z.output<typeof columnRoleSchema>;
export type ImportMapping = z.output<typeof importMappingSchema>;
export type ImportQuery = z.output<typeof importQuerySchema>;
export type StarterLanguage = NonNullable<z.output<typeof starterQuerySchema>['language']>;
export type ImportItem = z.output<typeof importItemSchema>;
export type ImportResult = z.output<typeof importResultSchema>;
export type RowLocation = z.output<typeof rowLocationSchema>;
export type RowProblem = z.output<typeof rowProblemSchema>;
