import {z} from 'zod';
import {createTextSchema, idSchema} from '../../http/validation.ts';
import {limits} from '../../limits.ts';

export const reportReasons = ['spam', 'misleading', 'offensive', 'other'] as const;

export const complaintSchema = z.object({
  reason: z.enum(reportReasons, 'Choose a reason.').meta({id: 'ReportReason'}),
  details: createTextSchema('The description', limits.reportDetailsLength).optional(),
});

export const reportSchema = z
  .object({kind: z.enum(['item', 'post']), id: idSchema, ...complaintSchema.shape})
  .meta({id: 'Report'});

export type Complaint = z.output<typeof complaintSchema>;
export type Report = z.output<typeof reportSchema>;
