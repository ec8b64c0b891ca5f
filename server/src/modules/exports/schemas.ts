import {z} from 'zod';
import {weekQuerySchema} from '../stats/schemas.ts';

export const csvFileSchema = z
  .object({
    fileName: z.string(),
    content: z.string().describe('CSV with a byte-order mark and CRLF, to be saved as UTF-8'),
  })
  .meta({id: 'CsvFile'});

export const statsExportQuerySchema = weekQuerySchema.extend({table: z.enum(['members', 'items'])});

export type CsvFile = z.output<typeof csvFileSchema>;
export type StatsExportQuery = z.output<typeof statsExportQuerySchema>;
