import express from 'express';
import {z} from 'zod';
import {defineRoute} from '../../http/route.ts';
import {idSchema} from '../../http/validation.ts';
import {limits} from '../../limits.ts';
import {pageRoutes, slugParamsSchema} from './pageRoutes.ts';
import {refuseUnknownSlug} from './rateLimits.ts';
import {recordProgress} from './recordProgress.ts';
import {recordReading} from './recordReading.ts';

const progressReportSchema = z
  .object({
    watchedSec: z.number().min(0).describe('The distinct seconds played in this page load'),
    durationSec: z.int32().min(1).optional().describe('Of the file that was played'),
    openId: idSchema.optional(),
  })
  .meta({id: 'ProgressReport'});

const readingReportSchema = z
  .object({
    pageNumbers: z
      .array(z.int().min(1).max(limits.inlinePdfPages))
      .min(1)
      .describe('The pages read in this page load'),
    pageCount: z.int32().describe('Of the file that was read'),
    openId: idSchema,
  })
  .refine(({pageNumbers, pageCount}) => Math.max(...pageNumbers) <= pageCount, {
    path: ['pageNumbers'],
    error: 'A page number exceeds pageCount.',
  })
  .meta({id: 'ReadingReport'});

const beaconParser = {
  contentType: 'application/json',
  // `sendBeacon` labels a string as text/plain. The limit fits the number of every inline page.
  middleware: express.json({type: ['application/json', 'text/plain'], limit: 8 * 1024}),
};

export const trackingRoutes = [
  defineRoute({
    operationId: 'reportProgress',
    summary: 'Report how much of a shared video was played',
    method: 'post',
    path: '/s/:slug/progress',
    access: 'public',
    params: slugParamsSchema,
    body: progressReportSchema,
    bodyParser: beaconParser,
    async handle({dependencies, params, body, request}) {
      const isKnownSlug = await recordProgress(dependencies, {slug: params.slug, ...body});
      return isKnownSlug ? undefined : refuseUnknownSlug(dependencies, request);
    },
  }),
  defineRoute({
    operationId: 'reportReading',
    summary: 'Report which pages of a shared PDF were read',
    method: 'post',
    path: '/s/:slug/pages',
    access: 'public',
    params: slugParamsSchema,
    body: readingReportSchema,
    bodyParser: beaconParser,
    async handle({dependencies, params, body, request}) {
      const isKnownSlug = await recordReading(dependencies, {slug: params.slug, ...body});
      return isKnownSlug ? undefined : refuseUnknownSlug(dependencies, request);
    },
  }),
  ...pageRoutes,
];
