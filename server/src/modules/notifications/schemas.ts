import {z} from 'zod';
import {devicePlatform} from '../../db/schema/notifications.ts';

export const deviceTokenSchema = z
  .object({
    token: z.string().regex(/^[\w:.-]{1,512}$/),
    platform: z.enum(devicePlatform.enumValues),
  })
  .meta({id: 'DeviceToken'});

export const pushMessageSchema = z
  .object({
    id: z.string().describe('The same on every delivery, so that a device shows the message once'),
    userId: z.uuid(),
    shareId: z.uuid(),
    title: z.string(),
    body: z.string(),
  })
  .meta({id: 'PushMessage'});

export const postMessageSchema = pushMessageSchema
  .pick({id: true, title: true, body: true})
  .extend({postId: z.uuid(), authorId: z.uuid().describe("This user's devices do not show it")})
  .meta({id: 'PostMessage'});

export const pushMessageListSchema = z
  .object({messages: z.array(pushMessageSchema), postMessages: z.array(postMessageSchema)})
  .meta({id: 'PushMessageList'});

export type DeviceToken = z.output<typeof deviceTokenSchema>;
export type PostMessage = z.output<typeof postMessageSchema>;
export type PushMessage = z.output<typeof pushMessageSchema>;
