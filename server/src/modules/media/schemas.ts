import {z} from 'zod';

/** Sent to those who edit the library, every few seconds during a conversion. */
export const conversionProgressSchema = z
  .object({uploadId: z.uuid(), progressPct: z.int()})
  .meta({id: 'ConversionProgress'});
