import express from 'express';
import {z} from 'zod';
import {defineRoute} from '../../http/route.ts';
import {idSchema} from '../../http/validation.ts';
import {confirmOpen} from '../shares/confirmOpen.ts';
import {isKnownBot} from './classifyRequest.ts';
import {clickReportSchema, trackClick} from './trackClick.ts';

export const slugParamsSchema = z.object({slug: z.string().regex(/^[A-Za-z0-9]{1,64}$/)});

const beaconParser = {
  contentType: 'application/json',
  // `sendBeacon` labels a string as text/plain.
  middleware: express.json({type: ['application/json', 'text/plain'], limit: 1024}),
};

/** What the script of every recipient page reports. */
export const pageRoutes = [
  defineRoute({
    operationId: 'reportClick',
    summary: "Report a tap on a recipient page's button. Only the first on each button is stored",
    method: 'post',
    path: '/s/:slug/clicks',
    access: 'public',
    params: slugParamsSchema,
    body: clickReportSchema,
    bodyParser: beaconParser,
    async handle({dependencies, params, body, request}) {
      await trackClick(dependencies, request, params.slug, body);
      return undefined;
    },
  }),
  defineRoute({
    operationId: 'confirmOpen',
    summary: 'Report that a page which a scanner may have requested is displayed',
    method: 'post',
    path: '/s/:slug/opens',
    access: 'public',
    params: slugParamsSchema,
    body: z.object({openId: idSchema}).meta({id: 'OpenConfirmation'}),
    bodyParser: beaconParser,
    async handle({dependencies, params, body, request}) {
      if (!isKnownBot(request.headers)) {
        await confirmOpen(dependencies, params.slug, body.openId);
      }
      return undefined;
    },
  }),
];
