import express from 'express';
import {z} from 'zod';
import {defineRoute} from '../../http/route.ts';
import {idSchema} from '../../http/validation.ts';
import {pageRoutes, slugParamsSchema} from './pageRoutes.ts';
import {refuseUnknownSlug} from './rateLimits.ts';
import {recordProgress} from './recordProgress.ts';

const progressReportSchema = z
  .object({
    watchedSec: z.number().min(0).describe('The distinct seconds played in this page load'),
    openId: idSchema.optional(),
  })
  .meta({id: 'ProgressReport'});

export const trackingRoutes = [
  defineRoute({
    operationId: 'reportProgress',
    summary: 'Report how much of a shared video was played',
    method: 'post',
    path: '/s/:slug/progress',
    access: 'public',
    params: slugParamsSchema,
    body: progressReportSchema,
    bodyParser: {
      contentType: 'application/json',
      // `sendBeacon` labels a string as text/plain.
      middleware: express.json({type: ['application/json', 'text/plain'], limit: 1024}),
    },
    async handle({dependencies, params, body, request}) {
      const isKnownSlug = await recordProgress(dependencies, {slug: params.slug, ...body});
      return isKnownSlug ? undefined : refuseUnknownSlug(dependencies, request);
    },
  }),
  ...pageRoutes,
];
