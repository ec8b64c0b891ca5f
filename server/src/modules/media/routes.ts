import {z} from 'zod';
import {defineRoute} from '../../http/route.ts';
import {dateTimeSchema} from '../../http/validation.ts';
import {createMediaUrl} from './service.ts';

export const mediaRoutes = [
  defineRoute({
    operationId: 'createMediaUrl',
    summary: "Exchange the stable path of one of the team's files for a signed URL",
    method: 'post',
    path: '/media-urls',
    access: 'subscribedMember',
    body: z.object({path: z.string().max(200)}).meta({id: 'MediaUrlRequest'}),
    result: z.object({url: z.string(), expiresAt: dateTimeSchema}).meta({id: 'MediaUrl'}),
    handle: async ({dependencies, caller, body}) =>
      createMediaUrl(dependencies.config, caller, body.path),
  }),
];
