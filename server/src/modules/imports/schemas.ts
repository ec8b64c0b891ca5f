import {z} from 'zod';
import {itemTypeSchema} from '../library/schemas.ts';

export const importBodySchema = z
  .instanceof(Buffer, {error: 'Choose a file or paste some cells.'})
  .meta({type: 'string', format: 'binary', description: 'CSV or TSV in UTF-8, or XLSX'});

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
    versions: z.array(z.object({label: z.string(), body: z.string(), isNew: z.boolean()})),
  })
  .meta({id: 'ImportItem'});

const rowProblemSchema = rowLocationSchema.extend({message: z.string()}).meta({id: 'RowProblem'});

export const importPreviewSchema = z
  .object({
    items: z.array(importItemSchema),
    newCategoryNames: z.array(z.string()),
    validationErrors: z.array(rowProblemSchema).describe('An import skips these rows'),
    skippedSheetNames: z.array(z.string()).describe('Sheets with content but no header'),
  })
  .meta({id: 'ImportPreview'});

export const importResultSchema = z
  .object({addedCategoryCount: z.int(), addedItemCount: z.int(), extendedItemCount: z.int()})
  .meta({id: 'ImportResult'});

export type ImportItem = z.output<typeof importItemSchema>;
export type ImportPreview = z.output<typeof importPreviewSchema>;
export type ImportResult = z.output<typeof importResultSchema>;
export type RowLocation = z.output<typeof rowLocationSchema>;
export type RowProblem = z.output<typeof rowProblemSchema>;
