import {z} from 'zod';
import {postDeletionSchema, postSchema} from '../modules/feed/schemas.ts';
import {libraryChangeSchema} from '../modules/library/schemas.ts';
import {conversionProgressSchema} from '../modules/media/schemas.ts';
import {postMessageSchema, pushMessageSchema} from '../modules/notifications/schemas.ts';
import {shareProgressSchema} from '../modules/shares/schemas.ts';

/** Socket.IO events and their payloads. `openapi.json` publishes each payload as a component. */
export const serverEventSchemas = {
  'feed:deleted': postDeletionSchema,
  'feed:post': postSchema,
  'feed:updated': postSchema,
  'item:updated': libraryChangeSchema,
  'push:message': pushMessageSchema,
  'push:post': postMessageSchema,
  'share:clicked': z.object({shareId: z.uuid()}).meta({id: 'ShareClick'}),
  'share:opened': shareProgressSchema,
  'team:updated': z.object({teamId: z.uuid()}).meta({id: 'TeamChange'}),
  'upload:progress': conversionProgressSchema,
};

export type EventName = keyof typeof serverEventSchemas;
export type EventPayload<Name extends EventName> = z.output<(typeof serverEventSchemas)[Name]>;
