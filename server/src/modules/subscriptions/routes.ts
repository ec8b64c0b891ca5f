import {defineRoute} from '../../http/route.ts';
import {purchaseSchema, storeNotificationSchema, subscriptionSchema} from './schemas.ts';
import {recordNotification, recordPurchase} from './service.ts';

export const subscriptionRoutes = [
  defineRoute({
    operationId: 'verifyPurchase',
    summary: 'Verify a store purchase and attach it to the account',
    method: 'post',
    path: '/subscription/verify',
    access: 'signedIn',
    body: purchaseSchema,
    result: subscriptionSchema,
    handle: ({dependencies, caller, body}) => recordPurchase(dependencies, caller.user.id, body),
  }),
  defineRoute({
    operationId: 'receiveStoreNotification',
    summary: 'Receive an App Store Server Notification (version 2)',
    method: 'post',
    path: '/subscription/notifications',
    access: 'public',
    body: storeNotificationSchema,
    handle: ({dependencies, body}) => recordNotification(dependencies, body.signedPayload),
  }),
];
