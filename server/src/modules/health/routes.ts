import {z} from 'zod';
import {defineRoute} from '../../http/route.ts';

export const healthRoutes = [
  defineRoute({
    operationId: 'getHealth',
    summary: 'Check that the database answers',
    method: 'get',
    path: '/health',
    access: 'public',
    result: z.object({status: z.literal('ok')}),
    async handle({dependencies}) {
      await dependencies.pool.query('select 1');
      return {status: 'ok' as const};
    },
  }),
];
