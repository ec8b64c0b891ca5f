import {z} from 'zod';
import {createTextSchema, idSchema} from '../../http/validation.ts';
import {limits} from '../../limits.ts';

export const reportReasons = ['spam', 'misleading', 'offensive', 'other'] as const;

export const reportContentSchema = z.object({
  reason: z.enum(reportReasons, 'Choose a reason.').meta({id: 'ReportReason'}),
  details: createTextSchema('The description', limits.reportDetailsLength).optional(),
});

export const reportSchema = z
  .object({kind: z.enum(['item', 'post']), id: idSchema, ...reportContentSchema.shape})
  .meta({id: 'Report'});

export type ReportContent = z.output<typeof reportContentSchema>;
export type Report = z.output<typeof reportSchema>;
