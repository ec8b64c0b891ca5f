import express from 'express';
import {z} from 'zod';
import {ApiError} from '../../http/ApiError.ts';
import {defineRoute} from '../../http/route.ts';
import {idSchema} from '../../http/validation.ts';
import {notices} from './notices.ts';
import {unknownSlugsPerIpAddress} from './rateLimits.ts';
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
    params: z.object({slug: z.string().regex(/^[A-Za-z0-9]{1,64}$/)}),
    body: progressReportSchema,
    bodyParser: {
      contentType: 'application/json',
      // `sendBeacon` labels a string as text/plain.
      middleware: express.json({type: ['application/json', 'text/plain'], limit: 1024}),
    },
    async handle({dependencies, params, body, request}) {
      if (await recordProgress(dependencies, {slug: params.slug, ...body})) {
        return undefined;
      }
      await dependencies.rateLimiter.consume(unknownSlugsPerIpAddress, request.ip ?? '');
      throw new ApiError({
        status: 404,
        code: 'link_not_found',
        title: notices.linkNotFound.title,
        detail: 'No share has params.slug',
      });
    },
  }),
];
