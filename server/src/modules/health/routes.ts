import {z} from 'zod';
import {ApiError} from '../../http/ApiError.ts';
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
      await dependencies.pool.query('select 1').catch(() => {
        throw new ApiError({
          status: 503,
          code: 'database_unavailable',
          title: 'Pitchkey is unavailable right now. Please try again.',
          detail: 'PostgreSQL did not answer "select 1"',
        });
      });
      return {status: 'ok' as const};
    },
  }),
];
