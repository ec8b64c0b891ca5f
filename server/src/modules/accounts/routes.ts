import {defineRoute} from '../../http/route.ts';
import {deleteAccount} from './deletion.ts';
import {accountSchema, accountUpdateSchema} from './schemas.ts';
import {getAccount, updateDisplayName} from './service.ts';

export const accountRoutes = [
  defineRoute({
    operationId: 'getAccount',
    summary: "Get the user's profile, team and subscription",
    method: 'get',
    path: '/me',
    access: 'signedIn',
    result: accountSchema,
    handle: ({dependencies, caller}) => getAccount(dependencies, caller),
  }),
  defineRoute({
    operationId: 'updateAccount',
    summary: 'Set the display name',
    method: 'patch',
    path: '/me',
    access: 'signedIn',
    body: accountUpdateSchema,
    result: accountSchema,
    handle: ({dependencies, caller, body}) =>
      updateDisplayName(dependencies, caller, body.displayName),
  }),
  defineRoute({
    operationId: 'deleteAccount',
    summary: "Delete the account and erase the user's personal data",
    method: 'delete',
    path: '/me',
    access: 'signedIn',
    handle: ({dependencies, caller}) => deleteAccount(dependencies, caller.user),
  }),
];
