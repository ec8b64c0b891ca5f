import {defineRoute} from '../../http/route.ts';
import {purchaseSchema, subscriptionSchema} from './schemas.ts';
import {recordPurchase} from './service.ts';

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
];
