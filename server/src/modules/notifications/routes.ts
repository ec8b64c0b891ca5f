import {defineRoute} from '../../http/route.ts';
import {listPostMessages} from './postMessages.ts';
import {deviceTokenSchema, pushMessageListSchema} from './schemas.ts';
import {listPushMessages, saveDeviceToken} from './service.ts';

export const notificationRoutes = [
  defineRoute({
    operationId: 'saveDeviceToken',
    summary: "Register the session's device for push messages",
    method: 'put',
    path: '/device-token',
    access: 'signedIn',
    body: deviceTokenSchema,
    handle: ({dependencies, caller, body}) =>
      saveDeviceToken(dependencies.database, caller.sessionId, body),
  }),
  defineRoute({
    operationId: 'listPushMessages',
    summary: "List the latest 20 push messages of the last day for the session's device",
    method: 'get',
    path: '/push-messages',
    access: 'subscribedMember',
    result: pushMessageListSchema,
    handle: async ({dependencies, caller}) => ({
      messages: await listPushMessages(dependencies.database, caller),
      postMessages: await listPostMessages(dependencies.database, caller),
    }),
  }),
];
